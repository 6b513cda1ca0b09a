import { create } from 'zustand';

import type { ButtonVariant } from './Button';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ChoiceRequest<Value extends string> extends DialogText {
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

interface OpenDialog extends ChoiceRequest<string> {
  /** `choiceIndex` is null when the dialog is cancelled. */
  close: (choiceIndex: number | null) => void;
}

export const useOpenDialog = create<OpenDialog | null>(() => null);

/** Shows a dialog, cancelling any open one. Resolves to the chosen value, or null if cancelled. */
export function requestChoice<Value extends string>(
  request: ChoiceRequest<Value>,
): Promise<Value | null> {
  useOpenDialog.getState()?.close(null);
  return new Promise((resolve) => {
    function close(choiceIndex: number | null): void {
      useOpenDialog.setState(null, true);
      resolve(choiceIndex === null ? null : request.choices[choiceIndex].value);
    }
    useOpenDialog.setState({ ...request, close }, true);
  });
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive = false,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'filled';
  const choice = await requestChoice({
    ...text,
    choices: [{ value: 'confirm', label: confirmLabel, variant }],
  });
  return choice !== null;
}
