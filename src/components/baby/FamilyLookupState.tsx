import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useEffect, useState } from 'react';

import { useAccount } from '../../context/account';
import { usePorts } from '../../context/app';
import { SECOND_MS } from '../../domain/time/units';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { useIsOffline } from '../request/useIsOffline';

const ONLINE_TIMEOUT_MS = 12 * SECOND_MS;
const OFFLINE_TIMEOUT_MS = 2 * SECOND_MS;

/** Shown on a new device until the server says which babies the account has. */
export function FamilyLookupState(): ReactElement {
  const { clock } = usePorts();
  const { babies } = useAccount();
  const isOffline = useIsOffline();
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (hasTimedOut) return undefined;
    return clock.setTimer(
      () => setHasTimedOut(true),
      isOffline ? OFFLINE_TIMEOUT_MS : ONLINE_TIMEOUT_MS,
    );
  }, [clock, hasTimedOut, isOffline]);

  function retryLookup(): void {
    setHasTimedOut(false);
    babies.reconnect();
  }

  if (!hasTimedOut) return <LoadingState message="Looking for your family…" />;
  return (
    <EmptyState
      icon={CloudOff}
      title={isOffline ? 'You are offline' : 'No answer from the server'}
      message="This phone needs a connection once to find your family. After that, you can log offline too."
    >
      <Button variant="filled" label="Try again" onPress={retryLookup} />
    </EmptyState>
  );
}
