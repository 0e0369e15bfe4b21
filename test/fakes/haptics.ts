import type { HapticFeedback, Haptics } from '../../src/services/haptics';

export interface FakeHaptics extends Haptics {
  /** Oldest first. */
  playedFeedback: readonly HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, playFeedback: (feedback) => playedFeedback.push(feedback) };
}
