import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from '../../ui/Notice';
import type { ServerAction } from './useServerAction';

function getMessage(state: ServerAction['state']): string | null {
  if (state.status === 'failed') return state.message;
  return state.status === 'slow' ? 'This is taking longer than usual. Still trying…' : null;
}

/** Says that `action` is slow or why it failed. `children` are the notice's actions. */
export function RequestFeedback({
  action,
  children,
}: PropsWithChildren<{ action: ServerAction }>): ReactElement | null {
  const message = getMessage(action.state);
  // The notice's role is enough for browsers; iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  const isSlow = action.state.status === 'slow';
  return (
    <Notice
      severity={isSlow ? 'info' : 'error'}
      icon={isSlow ? 'hourglass-outline' : undefined}
      message={message}
    >
      {children}
    </Notice>
  );
}
