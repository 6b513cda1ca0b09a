import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useVisibleToast = create<Toast | null>(() => null);

/** Shows and announces `toast`, replacing any visible one. */
export function showToast(toast: Toast): void {
  useVisibleToast.setState(toast, true);
}

export function hideToast(): void {
  useVisibleToast.setState(null, true);
}

/** Shows `message` as an error toast if `task` rejects. */
export function reportFailure(
  task: Promise<unknown>,
  message = 'That could not be saved. Please try again.',
): void {
  task.catch(() => showToast({ message, isError: true }));
}
