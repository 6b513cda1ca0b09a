import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from '../../ui/dialog';
import { reportFailure } from '../../ui/toast';

export function confirmDiscardingChanges(
  message = 'What you entered here has not been saved.',
): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message,
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the screen closes while `isDirty`. Returns a function that closes it without asking. */
export function useDiscardGuard(
  isDirty: boolean,
  confirmLeaving: () => Promise<boolean> = confirmDiscardingChanges,
): () => void {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isClosingRef.current) navigation.dispatch(action);
    else
      reportFailure(confirmLeaving().then((mayLeave) => mayLeave && navigation.dispatch(action)));
  });

  return () => {
    isClosingRef.current = true;
    if (navigation.isFocused()) navigation.goBack();
  };
}
