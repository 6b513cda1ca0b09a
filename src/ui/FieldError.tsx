import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  // The alert role is enough for browsers; phones need an explicit announcement.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText variant="small" tone="danger" role="alert" className="pb-2">
      {message}
    </AppText>
  );
}
