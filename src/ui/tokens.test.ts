import { getContrastRatio } from './contrast';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS, TILE_COLORS, type ColorName } from './tokens';

// WCAG 2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GLYPH_CONTRAST = 3;

/** A row shows any of these: a countdown is `danger`, and a copied code is `success`. */
const ROW_TEXT_COLORS: ColorName[] = ['text', 'secondaryText', 'danger', 'success'];

const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
  ['background', ['text', 'secondaryText', 'accent', 'danger', 'warning']],
  ['surface', [...ROW_TEXT_COLORS, 'accent']],
  ['hoveredFill', ROW_TEXT_COLORS],
  ['pressedFill', [...ROW_TEXT_COLORS, 'accent']],
  // A new row, a secondary button, a notice, the trial banner and the sidebar's selection.
  ['accentTint', [...ROW_TEXT_COLORS, 'accent']],
  ['dangerTint', ['text', 'danger']],
  ['warningTint', ['text', 'warning']],
  ['inputFill', ['text', 'secondaryText']],
  ['raisedFill', ['text']],
  ['accent', ['onAccent']],
  ['danger', ['onAccent']],
  // The toast.
  ['text', ['background']],
];

const TEXT_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, foregrounds]) =>
  foregrounds.map((foreground) => ({ foreground, background })),
);

describe.each([
  { colorScheme: 'light', colors: LIGHT_COLORS },
  { colorScheme: 'dark', colors: DARK_COLORS },
])('in $colorScheme', ({ colors }) => {
  test.each(TEXT_PAIRS)('$foreground on $background has 4.5:1', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each(Object.entries(TILE_COLORS))('a white glyph on the %s tile has 3:1', (_name, color) => {
  expect(getContrastRatio(FIXED_COLORS.white, color)).toBeGreaterThanOrEqual(MIN_GLYPH_CONTRAST);
});
