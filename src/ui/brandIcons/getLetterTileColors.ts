import { getInitial } from './getInitial';
import { DARK_GLYPH_COLOR, LIGHT_GLYPH_COLOR, type TileColors } from './tileColors';

/** Each has a contrast of at least 4.5:1 with white. A change recolors existing entries. */
export const LETTER_TILE_COLORS = [
  '#C93A40',
  '#C2510F',
  '#96690A',
  '#4A7F1E',
  '#12805C',
  '#0B7C8C',
  '#1A6FC9',
  '#4F55D6',
  '#7D47CF',
  '#AD3AAE',
  '#C7367A',
  '#5B6780',
] as const;

/** An emoji has colors of its own, so its tile is neutral: a red heart is invisible on red. */
export const EMOJI_TILE_COLORS: TileColors = { tileColor: '#E6E8EF', glyphColor: DARK_GLYPH_COLOR };
const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;

const HASH_MULTIPLIER = 31;
/** A prime that keeps the intermediate values within the safe integer range. */
const HASH_MODULUS = 1_000_003;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}

/** Returns the same colors for `name` on every device and launch, ignoring case. */
export function getLetterTileColors(name: string): TileColors {
  if (EMOJI.test(getInitial(name))) return EMOJI_TILE_COLORS;
  const colorIndex = hashText(name.trim().toLowerCase()) % LETTER_TILE_COLORS.length;
  return {
    tileColor: LETTER_TILE_COLORS[colorIndex] ?? LETTER_TILE_COLORS[0],
    glyphColor: LIGHT_GLYPH_COLOR,
  };
}
