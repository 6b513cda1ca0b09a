import { type IssuedInvite, issuedInviteSchema } from '../../domain/family/family';
import { createRecordSchema } from '../../domain/validation/baseSchemas';
import type { Unsubscribe } from '../../ports/subscription';
import { subscribeWithRetry } from '../subscribeWithRetry';
import { runInBackground } from '../background';
import type { AccountScope } from '../scope';
import { openPersistedStore } from '../storage/persistedStore';
import type { ReadonlyStore } from '../store';

type InvitesByBabyId = Partial<Record<string, IssuedInvite>>;

export interface InviteService {
  /** The last unused invite created on this device for each baby. The server lists none. */
  store: ReadonlyStore<InvitesByBabyId>;
  createInvite(babyId: string): Promise<void>;
  /** Removes the invite `code` from `store` once the server reports that it was used. */
  watchInvite(code: string): Unsubscribe;
}

export async function openInviteService({
  storage,
  backend,
  clock,
}: Pick<AccountScope, 'storage' | 'backend' | 'clock'>): Promise<InviteService> {
  const store = await openPersistedStore<InvitesByBabyId>(storage, {
    key: 'invites',
    schema: createRecordSchema(issuedInviteSchema),
    defaultState: {},
  });

  function removeInvite(code: string): Promise<void> {
    return store.update((invites) =>
      Object.fromEntries(Object.entries(invites).filter(([, invite]) => invite?.code !== code)),
    );
  }

  return {
    store,
    async createInvite(babyId) {
      const invite = await backend.family.createInvite(babyId);
      await store.update((invites) => ({ ...invites, [babyId]: invite }));
    },
    watchInvite: (code) =>
      subscribeWithRetry<{ isUnused: boolean }>(
        clock,
        (observer) => backend.family.subscribeToInvite(code, observer),
        ({ isUnused }) => {
          if (!isUnused) runInBackground('remove the used invite', removeInvite(code));
        },
      ),
  };
}
