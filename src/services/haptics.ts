export type HapticFeedback = 'success' | 'error' | 'impact' | 'selection';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
