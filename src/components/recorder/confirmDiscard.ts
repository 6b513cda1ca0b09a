import { requestConfirmation } from '../../ui/dialog';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard this recording?',
    message: 'It has not been saved.',
    confirmLabel: 'Discard recording',
    cancelLabel: 'Keep it',
    isDestructive: true,
  });
}
