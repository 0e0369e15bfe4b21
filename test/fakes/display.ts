import type { Display, WindowMetrics } from '../../src/services/display';
import { createObservable, type MutableObservable } from './observable';

const IPHONE_METRICS: WindowMetrics = { width: 393, height: 852, fontScale: 1 };

export interface FakeDisplay extends Display {
  isReduceMotionEnabled: MutableObservable<boolean>;
  isCaptured: MutableObservable<boolean>;
  setWindowMetrics: (changes: Partial<WindowMetrics>) => void;
}

export function createFakeDisplay(): FakeDisplay {
  const windowMetrics = createObservable(IPHONE_METRICS);
  return {
    windowMetrics,
    isReduceMotionEnabled: createObservable(false),
    isCaptured: createObservable(false),
    setWindowMetrics: (changes) =>
      windowMetrics.setValue({ ...windowMetrics.getValue(), ...changes }),
  };
}
