import type { Observable } from './subscription';

export interface WindowMetrics {
  /** In points. */
  width: number;
  height: number;
  /** The Dynamic Type multiplier: 1 by default, 1.786 to 3.571 at the accessibility sizes. */
  fontScale: number;
}

export interface Display {
  windowMetrics: Observable<WindowMetrics>;
  isReduceMotionEnabled: Observable<boolean>;
  /** `true` while the screen is recorded or mirrored. */
  isCaptured: Observable<boolean>;
}
