import type { TileColors } from './tileColors';

export interface BrandIcon extends TileColors {
  readonly title: string;
  /** The normalized names and domains that select this icon; see `normalizeBrandKey`. */
  readonly keys: readonly string[];
  readonly viewBox: string;
  readonly path: string;
}
