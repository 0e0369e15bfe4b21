import { getContrastRatio, parseHexColor } from '../contrast';

export interface TileColors {
  readonly tileColor: string;
  readonly glyphColor: string;
}

export const LIGHT_GLYPH_COLOR = '#FFFFFF';
export const DARK_GLYPH_COLOR = '#12141A';

/** WCAG 2 success criterion 1.4.11, non-text contrast. */
const MIN_GLYPH_CONTRAST = 3;
/** A tile that is darkened further no longer reads as the brand color. */
const MAX_DARKENING_PERCENT = 16;

function darkenColor(hexColor: string, percent: number): string {
  const hexChannels = parseHexColor(hexColor)
    .map((channel) => Math.round(channel * (1 - percent / 100)))
    .map((channel) => channel.toString(16).padStart(2, '0'));
  return `#${hexChannels.join('').toUpperCase()}`;
}

/**
 * Returns a white glyph on `brandColor`, darkened as little as a 3:1 contrast requires, or a dark
 * glyph on the unchanged `brandColor` if that exceeds `MAX_DARKENING_PERCENT`.
 */
export function getTileColors(brandColor: string): TileColors {
  for (let percent = 0; percent <= MAX_DARKENING_PERCENT; percent += 1) {
    const tileColor = darkenColor(brandColor, percent);
    if (getContrastRatio(LIGHT_GLYPH_COLOR, tileColor) >= MIN_GLYPH_CONTRAST) {
      return { tileColor, glyphColor: LIGHT_GLYPH_COLOR };
    }
  }
  return { tileColor: brandColor, glyphColor: DARK_GLYPH_COLOR };
}
