import type { TileColors } from './tileColors';

export interface BrandIcon extends TileColors {
  readonly title: string;
  /** The normalized names and domains that select this icon; see `normalizeBrandKey`. */
  readonly keys: readonly string[];
  /** Whether the glyph is one line of lettering, which is drawn wider than a symbol. */
  readonly isWordmark: boolean;
  readonly viewBox: string;
  readonly path: string;
}
