import { type Checkpoint, type Digest, EMPTY_DIGEST, type EventChange } from './checkpoint';

/**
 * The received changes among which a write can still appear late. Those of earlier launches are
 * known by their digest only.
 */
interface ChangeWindow {
  getVerifiedUntil(): number;
  getDigest(): Digest;
  addChanges(changes: readonly EventChange[]): void;
  /** Call after the whole window was read again and passed to `addChanges`. */
  dropStoredDigest(): void;
  /** Moves the start of the window to `syncedAt`, unless that would split the stored digest. */
  advanceTo(syncedAt: number): void;
}

export function createChangeWindow(checkpoint: Checkpoint): ChangeWindow {
  const changesById = new Map<string, EventChange>();
  let { verifiedUntil, digest: storedDigest } = checkpoint;
  let updatedAtSum = BigInt(0);

  function removeChange({ event }: EventChange): void {
    changesById.delete(event.id);
    updatedAtSum -= BigInt(event.updatedAt);
  }

  function addChange(change: EventChange): void {
    const previous = changesById.get(change.event.id);
    if (change.syncedAt <= verifiedUntil) return;
    if (previous && change.event.updatedAt < previous.event.updatedAt) return;
    if (previous) removeChange(previous);
    changesById.set(change.event.id, change);
    updatedAtSum += BigInt(change.event.updatedAt);
  }

  return {
    getVerifiedUntil: () => verifiedUntil,
    getDigest: () => ({
      count: storedDigest.count + changesById.size,
      updatedAtSum: String(BigInt(storedDigest.updatedAtSum) + updatedAtSum),
    }),
    addChanges: (changes) => changes.forEach(addChange),
    dropStoredDigest() {
      storedDigest = EMPTY_DIGEST;
    },
    advanceTo(syncedAt) {
      if (syncedAt <= verifiedUntil) return;
      if (storedDigest.count > 0 && syncedAt < checkpoint.cursor.value) return;
      verifiedUntil = syncedAt;
      storedDigest = EMPTY_DIGEST;
      [...changesById.values()]
        .filter((change) => change.syncedAt <= syncedAt)
        .forEach(removeChange);
    },
  };
}
