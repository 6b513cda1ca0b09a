import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { type Family, familySchema } from '../../domain/family/family';
import { parseValue } from '../../domain/validation/parseValue';
import { runInBackground } from '../background';
import type { BabyServices } from '../composition/babyServices';
import type { AccountScope, BabyScope } from '../scope';
import { createSerialQueue } from '../serialQueue';
import type { Service } from '../service';
import type { DocumentStorage } from '../storage/documentStorage';
import type { ReadonlyStore } from '../store';
import type { BabiesState, OpenBaby } from './openBaby';

const STORAGE_KEY = 'families';
const storedFamiliesSchema = v.object({
  families: v.array(familySchema),
  activeBabyId: v.nullable(v.string()),
});

export interface BabyRegistryDependencies extends AccountScope {
  openBabyServices: (scope: BabyScope & { getBabyName: () => string }) => Promise<BabyServices>;
}

/** The babies on this device. The caller serialises `saveFamily`, `removeBaby` and `dispose`. */
interface BabyRegistry extends Service {
  store: ReadonlyStore<BabiesState>;
  findBaby(babyId: string): OpenBaby | undefined;
  markKnown(): void;
  selectBaby(babyId: string): void;
  /** Updates the baby, or opens its services if it is new. */
  saveFamily(family: Family): Promise<void>;
  /** Disposes of the baby's services and destroys its stored data and notifications. */
  removeBaby(openBaby: OpenBaby): Promise<void>;
  /** `babyIds` must include every open baby. */
  removeStoredDataExcept(babyIds: readonly string[]): Promise<void>;
}

/** Returns `previous` when `next` has the same content, so subscribers do not re-render. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}

export async function openBabyRegistry(
  dependencies: BabyRegistryDependencies,
): Promise<BabyRegistry> {
  const { userId, storage, notifier, openBabyServices } = dependencies;
  const store = createStore<BabiesState>(() => ({
    isKnown: false,
    babies: [],
    activeBabyId: null,
  }));
  const babiesStorage = storage.createScope('babies');
  const babyScopes = new Map<string, DocumentStorage>();
  const enqueueWrite = createSerialQueue();
  let isStarted = false;

  function findBaby(babyId: string): OpenBaby | undefined {
    return store.getState().babies.find(({ baby }) => baby.id === babyId);
  }

  function toOpenBaby({ baby, members }: Family, services: BabyServices): OpenBaby {
    return { baby, members, services, role: baby.ownerId === userId ? 'owner' : 'member' };
  }

  async function openFamily(family: Family): Promise<OpenBaby> {
    const babyId = family.baby.id;
    const babyScope = babiesStorage.createScope(babyId);
    babyScopes.set(babyId, babyScope);
    const getBabyName = (): string => (findBaby(babyId) ?? family).baby.name;
    return toOpenBaby(
      family,
      await openBabyServices({ ...dependencies, babyId, storage: babyScope, getBabyName }),
    );
  }

  function publishBabies(
    babies: readonly OpenBaby[],
    preferredId: string | null = store.getState().activeBabyId,
  ): void {
    const active = babies.find(({ baby }) => baby.id === preferredId) ?? babies.at(0);
    store.setState({ isKnown: true, babies, activeBabyId: active?.baby.id ?? null });
  }

  // The stored copy is a cache of the server's, so a failed write must not hide the new state.
  function persistFamilies(): void {
    const { babies, activeBabyId } = store.getState();
    const families = babies.map(({ baby, members }) => ({ baby, members }));
    runInBackground(
      'store the families',
      enqueueWrite(() => storage.write(STORAGE_KEY, { families, activeBabyId })),
    );
  }

  async function addFamily(family: Family): Promise<void> {
    const added = await openFamily(family);
    publishBabies(
      [...store.getState().babies, added].sort(
        (first, second) => first.baby.createdAt - second.baby.createdAt,
      ),
    );
    persistFamilies();
    if (isStarted) added.services.start();
  }

  function updateFamily(existing: OpenBaby, family: Family): void {
    const baby = reuseIfEqual(existing.baby, family.baby);
    const members = reuseIfEqual(existing.members, family.members);
    if (baby === existing.baby && members === existing.members) return;
    const updated = toOpenBaby({ baby, members }, existing.services);
    publishBabies(
      store.getState().babies.map((openBaby) => (openBaby === existing ? updated : openBaby)),
    );
    persistFamilies();
  }

  async function cancelNotifications(babyId: string): Promise<void> {
    const ids = await notifier.listScheduledIds();
    await Promise.all(ids.filter((id) => id.includes(babyId)).map((id) => notifier.cancel(id)));
  }

  const stored = await storage.read(STORAGE_KEY, storedFamiliesSchema);
  if (stored)
    publishBabies(await Promise.all(stored.families.map(openFamily)), stored.activeBabyId);

  return {
    store,
    findBaby,
    markKnown() {
      if (store.getState().isKnown) return;
      publishBabies(store.getState().babies);
      persistFamilies();
    },
    selectBaby(babyId) {
      if (babyId === store.getState().activeBabyId || !findBaby(babyId)) return;
      publishBabies(store.getState().babies, babyId);
      persistFamilies();
    },
    async saveFamily(unorderedFamily) {
      // Parsing gives the key order of the stored copy, which `reuseIfEqual` depends on.
      const family = parseValue(familySchema, unorderedFamily);
      const existing = findBaby(family.baby.id);
      if (existing) updateFamily(existing, family);
      else await addFamily(family);
    },
    async removeBaby({ baby, services }) {
      publishBabies(store.getState().babies.filter((openBaby) => openBaby.baby.id !== baby.id));
      await services.dispose();
      await babyScopes.get(baby.id)?.destroy();
      await cancelNotifications(baby.id);
      // Stored last: after a kill the baby reopens, and the next snapshot repeats the removal.
      persistFamilies();
    },
    async removeStoredDataExcept(babyIds) {
      for (const key of await babiesStorage.listKeys()) {
        const [babyId] = key.split('/');
        if (!babyIds.includes(babyId)) await babiesStorage.remove(key);
      }
    },
    start() {
      isStarted = true;
      store.getState().babies.forEach(({ services }) => services.start());
    },
    async dispose() {
      for (const { services } of store.getState().babies) await services.dispose();
      await enqueueWrite(() => Promise.resolve());
    },
  };
}
