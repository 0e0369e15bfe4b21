import { getContrastRatio } from '../contrast';
import { DARK_COLORS, LIGHT_COLORS } from '../tokens';

const SURFACES = {
  light: { surfaceColor: LIGHT_COLORS.surface, borderColor: 'rgba(0, 0, 0, 0.2)' },
  dark: { surfaceColor: DARK_COLORS.surface, borderColor: 'rgba(255, 255, 255, 0.24)' },
};

/** Below this contrast ratio, the edge of a tile is hard to distinguish from the surface. */
const MIN_BORDERLESS_CONTRAST = 1.5;

/** Returns `null` if `tileColor` needs no border on the surface of `colorScheme`. */
export function getTileBorderColor(
  tileColor: string,
  colorScheme: 'light' | 'dark',
): string | null {
  const { surfaceColor, borderColor } = SURFACES[colorScheme];
  return getContrastRatio(tileColor, surfaceColor) < MIN_BORDERLESS_CONTRAST ? borderColor : null;
}
