import fc from 'fast-check';

import { getContrastRatio } from '../contrast';
import { DARK_GLYPH_COLOR, getTileColors, LIGHT_GLYPH_COLOR } from './tileColors';

test('keeps a brand color on which white has enough contrast', () => {
  expect(getTileColors('#5865F2')).toEqual({ tileColor: '#5865F2', glyphColor: LIGHT_GLYPH_COLOR });
});

test('darkens a brand color on which white narrowly lacks contrast', () => {
  expect(getTileColors('#999999')).toEqual({ tileColor: '#949494', glyphColor: LIGHT_GLYPH_COLOR });
});

test('uses a dark glyph on a bright brand color', () => {
  expect(getTileColors('#FFFC00')).toEqual({ tileColor: '#FFFC00', glyphColor: DARK_GLYPH_COLOR });
});

test('reaches a contrast of 3:1 for any brand color', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), (brandColor) => {
      const { glyphColor, tileColor } = getTileColors(brandColor);
      return getContrastRatio(glyphColor, tileColor) >= 3;
    }),
    { seed: 1411 },
  );
});
