import type { Family } from '../../domain/family/family';
import type { Unsubscribe } from '../../ports/subscription';
import { subscribeWithRetry } from '../subscribeWithRetry';
import type { AccountScope } from '../scope';

interface FamilyListeners {
  onBabyIds: (babyIds: readonly string[]) => void;
  onFamily: (family: Family) => void;
}

/** Follows the account's memberships, and the family of each baby among them. */
export function watchFamilies(
  { clock, backend }: Pick<AccountScope, 'clock' | 'backend'>,
  { onBabyIds, onFamily }: FamilyListeners,
): Unsubscribe {
  const familySubscriptions = new Map<string, Unsubscribe>();

  function handleBabyIds(babyIds: readonly string[]): void {
    onBabyIds(babyIds);
    for (const [babyId, unsubscribe] of familySubscriptions) {
      if (babyIds.includes(babyId)) continue;
      unsubscribe();
      familySubscriptions.delete(babyId);
    }
    for (const babyId of babyIds) {
      if (familySubscriptions.has(babyId)) continue;
      familySubscriptions.set(
        babyId,
        subscribeWithRetry(
          clock,
          (observer) => backend.family.subscribeToFamily(babyId, observer),
          onFamily,
        ),
      );
    }
  }

  const unsubscribeFromIds = subscribeWithRetry(
    clock,
    (observer) => backend.family.subscribeToBabyIds(observer),
    handleBabyIds,
  );
  return () => {
    unsubscribeFromIds();
    familySubscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
