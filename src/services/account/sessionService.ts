import type { User } from '../../domain/account/user';
import type { AccountRecord } from '../../ports/accountServer';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import { createSerialQueue } from '../serialQueue';
import type { DocumentStorage } from '../storage/documentStorage';
import { type AccountHostDependencies, createAccountHost, type OpenAccount } from './accountHost';
import { createDeviceAccounts } from './deviceAccounts';
import { revokeAppleAccess } from './revokeAppleAccess';
import type { SessionEnd, SessionService } from './session';

/** Opens the last signed-in account from local storage. `start` has Auth confirm it afterwards. */
export async function openSessionService(
  dependencies: AccountHostDependencies & { storage: DocumentStorage },
): Promise<SessionService> {
  const { auth } = dependencies;
  const enqueue = createSerialQueue();
  const deviceAccounts = createDeviceAccounts(dependencies);
  const host = createAccountHost(dependencies, deviceAccounts, (account, record) =>
    runInBackground(
      'apply the account record',
      enqueueFor(account, () => applyRecord(account, record)),
    ),
  );
  let unsubscribeFromAuth: Unsubscribe | undefined;
  let pendingSignInCount = 0;
  let pendingDeletionCount = 0;

  function requireAccount(): OpenAccount {
    const account = host.getAccount();
    if (!account) throw new Error('No account is signed in');
    return account;
  }

  /** Skips `task` if `account` has closed before the task is dequeued. */
  function enqueueFor(account: OpenAccount, task: () => Promise<void>): Promise<void> {
    return enqueue(async () => {
      if (host.getAccount() === account) await task();
    });
  }

  async function endSession(userId: string, end: SessionEnd | null): Promise<void> {
    const isDeleted = end?.reason === 'deleted';
    if (isDeleted) await deviceAccounts.markForDeletion(userId);
    else await deviceAccounts.clearDeletionMarker(userId);
    if (end?.reason !== 'expired') await auth.signOut();
    await deviceAccounts.clearSignedInUser();
    try {
      await host.close(end);
    } finally {
      if (isDeleted) await deviceAccounts.wipeAccount(userId);
    }
  }

  function endDeletedSession({ user, hasAppleRevocationFailed }: OpenAccount): Promise<void> {
    return endSession(user.id, { reason: 'deleted', hasAppleRevocationFailed });
  }

  async function reconcileWithAuth(authUser: User | null): Promise<void> {
    const user = host.getAccount()?.user;
    if (user?.id === authUser?.id) return;
    if (user) {
      const isDeleted = !authUser && (await deviceAccounts.listMarkedUserIds()).includes(user.id);
      await endSession(
        user.id,
        isDeleted ? { reason: 'deleted' } : { reason: 'expired', email: user.email },
      );
    }
    if (authUser) {
      await deviceAccounts.saveSignedInUser(authUser);
      await host.open(authUser);
    }
  }

  function handleAuthChange(): void {
    // Auth reports a new user before sign-up has stored their name; `signIn` opens that account.
    if (pendingSignInCount > 0 && !host.getAccount()) return;
    runInBackground(
      'follow the sign-in state',
      enqueue(async () => {
        await reconcileWithAuth(auth.getCurrentUser());
        // Not earlier: with a damaged session key, only Auth knows that an account is signed in.
        await resumeInterruptedWipes();
      }),
    );
  }

  async function signIn(requestSignIn: () => Promise<User>): Promise<void> {
    pendingSignInCount += 1;
    try {
      const user = await requestSignIn();
      await enqueue(() => reconcileWithAuth(user));
    } finally {
      pendingSignInCount -= 1;
    }
  }

  async function saveDisplayName({ user }: OpenAccount, displayName: string): Promise<void> {
    if (user.displayName === displayName) return;
    const renamedUser = { ...user, displayName };
    await deviceAccounts.saveSignedInUser(renamedUser);
    host.updateUser(renamedUser);
  }

  async function applyRecord(account: OpenAccount, record: AccountRecord): Promise<void> {
    const { user, backend } = account;
    if (record.status === 'deleted') return endDeletedSession(account);
    if (record.status === 'missing') {
      return runInBackground('create the profile', backend.account.createProfile(user.displayName));
    }
    if (pendingDeletionCount === 0) await deviceAccounts.clearDeletionMarker(user.id);
    await saveDisplayName(account, record.displayName);
  }

  async function deleteAccount(): Promise<void> {
    const account = requireAccount();
    const revocation = await revokeAppleAccess(dependencies);
    if (revocation === 'cancelled' || host.getAccount() !== account) return;
    account.hasAppleRevocationFailed = revocation === 'failed';
    pendingDeletionCount += 1;
    try {
      await deviceAccounts.markForDeletion(account.user.id);
      await account.backend.account.requestDeletion();
      await enqueueFor(account, () => endDeletedSession(account));
    } finally {
      pendingDeletionCount -= 1;
    }
  }

  async function resumeInterruptedWipes(): Promise<void> {
    for (const userId of await deviceAccounts.listMarkedUserIds()) {
      if (userId !== host.getAccount()?.user.id) await deviceAccounts.wipeAccount(userId);
    }
  }

  const storedUser = await deviceAccounts.readSignedInUser();
  if (storedUser) await host.open(storedUser);

  return {
    store: host.store,
    signInWithPassword: (credentials) => signIn(() => auth.signInWithPassword(credentials)),
    async signInWithProvider(provider) {
      const token = await provider.requestToken();
      if (token) await signIn(() => auth.signInWithToken(token));
    },
    signUp: (details) => signIn(() => auth.signUp(details)),
    sendPasswordReset: (email) => auth.sendPasswordReset(email),
    async updateDisplayName(displayName) {
      const account = requireAccount();
      await account.backend.account.updateDisplayName(displayName);
      await enqueueFor(account, () => saveDisplayName(account, displayName));
    },
    async signOut() {
      const account = host.getAccount();
      if (account) await enqueueFor(account, () => endSession(account.user.id, null));
    },
    deleteAccount,
    start() {
      unsubscribeFromAuth = auth.subscribe(handleAuthChange);
      host.start();
    },
    async dispose() {
      unsubscribeFromAuth?.();
      await enqueue(async () => host.dispose());
    },
  };
}
