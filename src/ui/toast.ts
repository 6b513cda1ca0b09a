import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useVisibleToast = create<Toast | null>(() => null);

let hideTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows and announces `toast`, replacing any visible one. */
export function showToast(toast: Toast): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(
    hideToast,
    toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  );
  useVisibleToast.setState(toast, true);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  clearTimeout(hideTimer);
  useVisibleToast.setState(null, true);
}

/** Hides a confirmation that no longer fits the screen. An error stays for its full duration. */
export function hideConfirmationToast(): void {
  if (!useVisibleToast.getState()?.isError) hideToast();
}

/** Shows `message` as an error toast if `task` rejects. */
export function reportFailure(
  task: Promise<unknown>,
  message = 'That could not be saved. Please try again.',
): void {
  task.catch(() => showToast({ message, isError: true }));
}
