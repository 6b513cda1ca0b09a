import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
} from 'expo-haptics';

import type { Haptics } from '../../ports/haptics';

/** A device without a vibrator rejects; the action that the feedback accompanies is unaffected. */
function ignoreError(): void {}

export function createHaptics(): Haptics {
  return {
    playTap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  };
}
