import { type PropsWithChildren, type ReactElement, useEffect, useReducer, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../../constants/tokens';
import { useActiveBaby } from '../../context/activeBaby';
import { usePorts } from '../../context/app';
import { useSyncStatus } from '../../context/events';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';

function UncheckedWarning({ children }: PropsWithChildren): ReactElement {
  return (
    <Notice
      severity="warning"
      icon="cloud-offline-outline"
      title="Could not check for recent doses"
      message="Someone may have given a dose that isn’t shown here. Ask your family before you give one."
    >
      {children}
    </Notice>
  );
}

/** Asks the server once, on mounting, whether the log is current. */
function DoseCheck({ onRetry }: { onRetry: () => void }): ReactElement {
  const { eventLog } = useActiveBaby().services;
  const [isUpToDate, setIsUpToDate] = useState<boolean | null>(null);
  useEffect(() => void eventLog.confirmUpToDate().then(setIsUpToDate), [eventLog]);

  if (isUpToDate === false) {
    return (
      <UncheckedWarning>
        <Button isCompact label="Check again" onPress={onRetry} />
      </UncheckedWarning>
    );
  }

  return (
    <View role="status" aria-live="polite" className="min-h-6 flex-row items-center gap-2 px-1">
      {isUpToDate ? (
        <Icon name="cloud-done-outline" tone="diaper" />
      ) : (
        <ActivityIndicator color={COLORS.muted} aria-hidden />
      )}
      <AppText variant="small" tone="muted" className="flex-1">
        {isUpToDate ? 'Up to date with the family’s log' : 'Checking for recent doses…'}
      </AppText>
    </View>
  );
}

/** Says whether other members' doses are known. Checks again on foregrounding and reconnection. */
export function DoseCheckStatus(): ReactElement {
  const { lifecycle } = usePorts();
  const { connection } = useSyncStatus();
  const [attemptCount, startAttempt] = useReducer((count) => count + 1, 0);
  useEffect(
    () => lifecycle.subscribe((isForeground) => isForeground && startAttempt()),
    [lifecycle],
  );

  if (connection === 'offline') return <UncheckedWarning />;
  return <DoseCheck key={attemptCount} onRetry={startAttempt} />;
}
