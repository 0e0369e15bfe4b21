export type HapticFeedback = 'success' | 'error' | 'impact';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
