import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '../context/account';
import { ActiveBabyContext } from '../context/activeBaby';
import { AppContext } from '../context/app';
import { DateFormatProvider } from '../context/dateFormat';
import type { AccountServices } from '../services/composition/accountServices';
import type { AppServices } from '../services/composition/appServices';
import { CrashBoundary } from './CrashBoundary';
import { MainNavigator, SetupNavigator, SignInNavigator } from './navigators';
import { NavigationRoot } from './NavigationRoot';

function SignedInApp({ account }: { account: AccountServices }): ReactElement {
  const activeBaby = useStore(account.babies.store, ({ babies, activeBabyId }) =>
    babies.find(({ baby }) => baby.id === activeBabyId),
  );
  return (
    <AccountContext value={account}>
      {activeBaby ? (
        <ActiveBabyContext value={activeBaby}>
          <NavigationRoot>
            <MainNavigator />
          </NavigationRoot>
        </ActiveBabyContext>
      ) : (
        <NavigationRoot>
          <SetupNavigator />
        </NavigationRoot>
      )}
    </AccountContext>
  );
}

export function RunningApp({ services }: { services: AppServices }): ReactElement {
  const account = useStore(services.session.store, (state) =>
    state.status === 'signedIn' ? state.services : null,
  );

  // Starting loads the Firebase SDK. A timer set from a frame callback runs after that frame is drawn.
  useEffect(() => {
    requestAnimationFrame(() => setTimeout(services.ensureStarted, 0));
  }, [services]);

  return (
    <AppContext value={services}>
      <DateFormatProvider>
        <CrashBoundary>
          {account ? (
            <SignedInApp key={account.userId} account={account} />
          ) : (
            <NavigationRoot>
              <SignInNavigator />
            </NavigationRoot>
          )}
        </CrashBoundary>
      </DateFormatProvider>
    </AppContext>
  );
}
