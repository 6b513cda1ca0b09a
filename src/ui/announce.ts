import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
