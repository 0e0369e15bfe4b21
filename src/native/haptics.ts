import { device } from '../../modules/apple-services';
import type { Haptics } from '../services/haptics';

export function createHaptics(): Haptics {
  return { playFeedback: (feedback) => device.playFeedback(feedback) };
}
