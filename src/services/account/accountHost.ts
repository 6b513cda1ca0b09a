import { createStore } from 'zustand/vanilla';

import type { User } from '../../domain/account/user';
import type { AccountRecord } from '../../ports/accountServer';
import type { Backend } from '../../ports/backend';
import type { Ports } from '../../ports/ports';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { AccountServices } from '../composition/accountServices';
import type { AccountScope } from '../scope';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';
import type { DeviceAccounts } from './deviceAccounts';
import { subscribeWithRetry } from '../subscribeWithRetry';
import type { SessionEnd, SessionState } from './session';

export interface OpenAccount {
  user: User;
  backend: Backend;
  services: AccountServices;
  unsubscribe?: Unsubscribe;
  /** Set by a deletion attempt on this device. */
  hasAppleRevocationFailed?: boolean;
}

/** Holds at most one open account. The caller serialises `open`, `updateUser` and `close`. */
interface AccountHost extends Service {
  store: ReadonlyStore<SessionState>;
  getAccount(): OpenAccount | null;
  open(user: User): Promise<void>;
  updateUser(user: User): void;
  close(end: SessionEnd | null): Promise<void>;
}

export interface AccountHostDependencies extends Ports {
  openAccountServices: (scope: AccountScope) => Promise<AccountServices>;
}

export function createAccountHost(
  dependencies: AccountHostDependencies,
  deviceAccounts: DeviceAccounts,
  onRecord: (account: OpenAccount, record: AccountRecord) => void,
): AccountHost {
  const { clock, notifier, openBackend, openAccountServices } = dependencies;
  const store = createStore<SessionState>(() => ({ status: 'signedOut', end: null }));
  let current: OpenAccount | null = null;
  let isStarted = false;

  function publishAccount({ user, services }: OpenAccount): void {
    store.setState({ status: 'signedIn', user, services }, true);
  }

  function startAccount(account: OpenAccount): void {
    account.services.start();
    account.unsubscribe = subscribeWithRetry<AccountRecord>(
      clock,
      (observer) => account.backend.account.subscribeToAccount(observer),
      (record) => onRecord(account, record),
    );
  }

  async function disposeAccount(): Promise<void> {
    if (!current) return;
    const { services, backend, unsubscribe } = current;
    current = null;
    unsubscribe?.();
    try {
      await services.dispose();
    } finally {
      await backend.close();
    }
  }

  return {
    store,
    getAccount: () => current,
    async open(user) {
      const backend = openBackend(user.id);
      const storage = deviceAccounts.getStorage(user.id);
      const services = await openAccountServices({
        ...dependencies,
        userId: user.id,
        storage,
        backend,
      });
      current = { user, backend, services };
      publishAccount(current);
      if (isStarted) startAccount(current);
    },
    updateUser(user) {
      if (!current) return;
      current.user = user;
      publishAccount(current);
    },
    async close(end) {
      store.setState({ status: 'signedOut', end }, true);
      try {
        await disposeAccount();
      } finally {
        await notifier.cancelAll();
      }
    },
    start() {
      isStarted = true;
      if (current) startAccount(current);
      // A kill during sign-out can leave the previous account's reminders scheduled.
      else runInBackground('cancel notifications', notifier.cancelAll());
    },
    dispose: disposeAccount,
  };
}
