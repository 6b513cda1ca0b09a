import { type User, userSchema } from '../../domain/account/user';
import type { Ports } from '../../ports/ports';
import type { DocumentStorage } from '../storage/documentStorage';

const SESSION_KEY = 'session';

/** What this device stores about accounts: who is signed in, and each account's own data. */
export interface DeviceAccounts {
  readSignedInUser(): Promise<User | null>;
  saveSignedInUser(user: User): Promise<void>;
  clearSignedInUser(): Promise<void>;
  getStorage(userId: string): DocumentStorage;
  /** The marker outlives a kill, so data is wiped even if the server's response never arrives. */
  markForDeletion(userId: string): Promise<void>;
  clearDeletionMarker(userId: string): Promise<void>;
  listMarkedUserIds(): Promise<string[]>;
  /** Removes the account's records, settings and recordings, then its deletion marker. */
  wipeAccount(userId: string): Promise<void>;
}

export function createDeviceAccounts({
  storage,
  createSoundStore,
}: Pick<Ports, 'createSoundStore'> & { storage: DocumentStorage }): DeviceAccounts {
  const deletionMarkers = storage.createScope('deletions');
  // One instance per account, so that `destroy` also rejects the late writes of its services.
  const accountScopes = new Map<string, DocumentStorage>();

  function getStorage(userId: string): DocumentStorage {
    const scope = accountScopes.get(userId) ?? storage.createScope(`users/${userId}`);
    accountScopes.set(userId, scope);
    return scope;
  }

  async function wipeRecordings(userId: string): Promise<void> {
    const soundStore = createSoundStore?.(userId);
    if (!soundStore) return;
    for (const sound of await soundStore.list()) await soundStore.remove(sound.id);
  }

  // Full storage is reported by `storage` itself and must block neither sign-in nor deletion.
  function logWriteFailure(error: unknown): void {
    console.warn('Failed to store the session state:', error);
  }

  return {
    readSignedInUser: () => storage.read(SESSION_KEY, userSchema),
    saveSignedInUser: (user) => storage.write(SESSION_KEY, user).catch(logWriteFailure),
    clearSignedInUser: () => storage.remove(SESSION_KEY),
    getStorage,
    markForDeletion: (userId) => deletionMarkers.write(userId, true).catch(logWriteFailure),
    clearDeletionMarker: (userId) => deletionMarkers.remove(userId),
    listMarkedUserIds: () => deletionMarkers.listKeys(),
    async wipeAccount(userId) {
      await getStorage(userId).destroy();
      accountScopes.delete(userId);
      await wipeRecordings(userId);
      // A quarantined session can hold the user's name and email address.
      await storage.createScope(`damaged/${SESSION_KEY}`).destroy();
      await deletionMarkers.remove(userId);
    },
  };
}
