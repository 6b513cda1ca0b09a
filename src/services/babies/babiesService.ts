import * as v from 'valibot';

import type { Baby, BabyProfile } from '../../domain/family/baby';
import type { Family } from '../../domain/family/family';
import { finiteNumberSchema } from '../../domain/validation/baseSchemas';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import { createSerialQueue } from '../serialQueue';
import type { Service } from '../service';
import { openPersistedStore } from '../storage/persistedStore';
import type { ReadonlyStore } from '../store';
import { type BabyRegistryDependencies, openBabyRegistry } from './babyRegistry';
import { type InviteService, openInviteService } from './inviteService';
import type { BabiesState, OpenBaby } from './openBaby';
import { countEditsLostByRemoval } from './unsentEdits';
import { watchFamilies } from './watchFamilies';

const removalSchema = v.object({
  babyId: v.string(),
  babyName: v.string(),
  unsentEditCount: finiteNumberSchema,
});
export type Removal = v.InferOutput<typeof removalSchema>;

/** The babies of one account. Requests need the server and change nothing when they reject. */
export interface BabiesService extends Service {
  store: ReadonlyStore<BabiesState>;
  /** Memberships that ended elsewhere, until the user dismisses the notice. */
  removals: ReadonlyStore<Removal[]>;
  invites: InviteService;
  selectBaby(babyId: string): void;
  /** Selects the new baby. A retry with the same `babyId` creates no second baby. */
  createBaby(babyId: string, profile: BabyProfile, displayName: string): Promise<Baby>;
  /** Selects the joined baby. */
  joinWithInvite(code: string, displayName: string): Promise<Baby>;
  updateBaby(babyId: string, profile: BabyProfile): Promise<void>;
  removeMember(babyId: string, userId: string): Promise<void>;
  leaveBaby(babyId: string): Promise<void>;
  /** For the owner: deletes the baby and its events for the whole family. */
  deleteBaby(babyId: string): Promise<void>;
  dismissRemoval(babyId: string): Promise<void>;
  /** Contacts the server now instead of after the client's backoff delay. */
  reconnect(): void;
}

export async function openBabiesService(
  dependencies: BabyRegistryDependencies,
): Promise<BabiesService> {
  const { backend, storage } = dependencies;
  const [registry, removals, invites] = await Promise.all([
    openBabyRegistry(dependencies),
    openPersistedStore(storage, {
      key: 'removals',
      schema: v.array(removalSchema),
      defaultState: [],
    }),
    openInviteService(dependencies),
  ]);
  const serialQueue = createSerialQueue();
  /** Added from a response and in no snapshot yet, so an older snapshot is not taken for a removal. */
  const unconfirmedBabyIds = new Set<string>();
  const leavingBabyIds = new Set<string>();
  let confirmedBabyIds: readonly string[] = [];
  let stopWatching: Unsubscribe | undefined;
  let isDisposed = false;

  /** Skips `task` after disposal, when the response to a request arrives late. */
  function enqueueUnlessDisposed(task: () => Promise<void>): Promise<void> {
    return serialQueue(async () => {
      if (!isDisposed) await task();
    });
  }

  function dismissRemoval(babyId: string): Promise<void> {
    return removals.update((current) =>
      current.some((removal) => removal.babyId === babyId)
        ? current.filter((removal) => removal.babyId !== babyId)
        : current,
    );
  }

  async function applyRemoval(openBaby: OpenBaby): Promise<void> {
    const { id: babyId, name: babyName } = openBaby.baby;
    const unsentEditCount = countEditsLostByRemoval(openBaby);
    const isVoluntary = leavingBabyIds.has(babyId);
    await registry.removeBaby(openBaby);
    if (isVoluntary) return;
    await removals.update((current) => [...current, { babyId, babyName, unsentEditCount }]);
  }

  async function applyBabyIds(babyIds: readonly string[]): Promise<void> {
    confirmedBabyIds = babyIds;
    babyIds.forEach((babyId) => unconfirmedBabyIds.delete(babyId));
    // After damage to the stored list, nothing else refers to the data of a former baby.
    if (!registry.store.getState().isKnown) await registry.removeStoredDataExcept(babyIds);
    if (babyIds.length === 0) registry.markKnown();
    for (const openBaby of registry.store.getState().babies) {
      const { id } = openBaby.baby;
      if (!babyIds.includes(id) && !unconfirmedBabyIds.has(id)) await applyRemoval(openBaby);
    }
    await Promise.all(babyIds.map(dismissRemoval));
  }

  async function applyFamily(family: Family): Promise<void> {
    // A snapshot that was in flight when the user left must not restore the baby.
    if (confirmedBabyIds.includes(family.baby.id)) await registry.saveFamily(family);
  }

  async function addAndSelect(family: Family): Promise<Baby> {
    const { id } = family.baby;
    await enqueueUnlessDisposed(async () => {
      if (!confirmedBabyIds.includes(id)) unconfirmedBabyIds.add(id);
      if (!registry.findBaby(id)) await registry.saveFamily(family);
      registry.selectBaby(id);
    });
    return family.baby;
  }

  /** Shows an accepted change at once, without waiting for its snapshot. */
  function patchFamily(babyId: string, getNextFamily: (family: Family) => Family): Promise<void> {
    return enqueueUnlessDisposed(async () => {
      const openBaby = registry.findBaby(babyId);
      if (openBaby) await registry.saveFamily(getNextFamily(openBaby));
    });
  }

  /** Removes the baby from this device, without a notice, once `sendRequest` has succeeded. */
  async function endMembership(babyId: string, sendRequest: () => Promise<void>): Promise<void> {
    leavingBabyIds.add(babyId);
    try {
      await sendRequest();
      await enqueueUnlessDisposed(async () => {
        const openBaby = registry.findBaby(babyId);
        confirmedBabyIds = confirmedBabyIds.filter((id) => id !== babyId);
        if (openBaby) await registry.removeBaby(openBaby);
      });
    } finally {
      leavingBabyIds.delete(babyId);
    }
  }

  return {
    store: registry.store,
    removals,
    invites,
    selectBaby: (babyId) => registry.selectBaby(babyId),
    createBaby: async (babyId, profile, displayName) =>
      addAndSelect(await backend.family.createBaby(babyId, profile, displayName)),
    joinWithInvite: async (code, displayName) =>
      addAndSelect(await backend.family.joinWithInvite(code, displayName)),
    async updateBaby(babyId, profile) {
      await backend.family.updateBaby(babyId, profile);
      await patchFamily(babyId, ({ baby, members }) => ({
        baby: { ...baby, ...profile },
        members,
      }));
    },
    async removeMember(babyId, userId) {
      await backend.family.removeMember(babyId, userId);
      await patchFamily(babyId, ({ baby, members }) => ({
        baby,
        members: members.filter((member) => member.userId !== userId),
      }));
    },
    leaveBaby: (babyId) => endMembership(babyId, () => backend.family.leaveBaby(babyId)),
    deleteBaby: (babyId) => endMembership(babyId, () => backend.family.deleteBaby(babyId)),
    dismissRemoval,
    reconnect: () => runInBackground('reset the connection', backend.events.resetConnection(0)),
    start() {
      registry.start();
      stopWatching = watchFamilies(dependencies, {
        onBabyIds: (babyIds) =>
          runInBackground(
            'apply the memberships',
            enqueueUnlessDisposed(() => applyBabyIds(babyIds)),
          ),
        onFamily: (family) =>
          runInBackground(
            'apply a family',
            enqueueUnlessDisposed(() => applyFamily(family)),
          ),
      });
    },
    async dispose() {
      isDisposed = true;
      stopWatching?.();
      await serialQueue(async () => registry.dispose());
    },
  };
}
