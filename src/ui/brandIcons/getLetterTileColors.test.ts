import { getContrastRatio } from '../contrast';
import { EMOJI_TILE_COLORS, getLetterTileColors, LETTER_TILE_COLORS } from './getLetterTileColors';
import { LIGHT_GLYPH_COLOR } from './tileColors';

test.each(LETTER_TILE_COLORS)(
  'gives the letter a contrast of at least 4.5:1 on %s',
  (tileColor) => {
    expect(getContrastRatio(LIGHT_GLYPH_COLOR, tileColor)).toBeGreaterThanOrEqual(4.5);
  },
);

test('returns the same colors regardless of case and outer spaces', () => {
  expect(getLetterTileColors(' HOME SERVER ')).toEqual(getLetterTileColors('Home server'));
});

test('distributes similar names over the whole palette', () => {
  const names = Array.from({ length: 100 }, (_, index) => `Server ${index}`);

  const tileColors = names.map((name) => getLetterTileColors(name).tileColor);

  expect(new Set(tileColors)).toEqual(new Set(LETTER_TILE_COLORS));
});

test.each(['❤️ Home', '🇩🇪 Bank', '1️⃣ Server'])('returns the neutral tile for %s', (name) => {
  expect(getLetterTileColors(name)).toEqual(EMOJI_TILE_COLORS);
});

test('returns a colored tile if the emoji is not the initial', () => {
  expect(LETTER_TILE_COLORS).toContain(getLetterTileColors('Home ❤️').tileColor);
});

test('gives a monochrome pictograph a contrast of at least 4.5:1', () => {
  const { glyphColor, tileColor } = getLetterTileColors('© Studio');

  expect(getContrastRatio(glyphColor, tileColor)).toBeGreaterThanOrEqual(4.5);
});
