import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { RequestFeedback } from './RequestFeedback';
import { canRetry, type ServerAction } from './useServerAction';

interface RequestButtonProps {
  action: ServerAction;
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  onPress: () => Promise<void>;
}

/** The button of a server action: it shows progress and errors, and turns into the retry. */
export function RequestButton({
  action,
  label,
  variant = 'filled',
  icon,
  onPress,
}: RequestButtonProps): ReactElement {
  return (
    <>
      <RequestFeedback action={action} />
      <Button
        variant={variant}
        icon={icon}
        label={canRetry(action.state) ? 'Try again' : label}
        isBusy={action.state.status === 'pending'}
        onPress={() => void onPress()}
      />
    </>
  );
}
