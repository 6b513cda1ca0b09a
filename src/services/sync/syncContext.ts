import { DAY_MS } from '../../domain/time/units';
import type { Clock } from '../../ports/clock';
import type { EventServer } from '../../ports/eventServer';
import type { BabyScope } from '../scope';
import type { CacheBudget } from './cacheBudget';
import { RECENT_DAY_COUNT } from './eventLog';

/** The number of documents in a request whose result the user is waiting for. */
export const PAGE_SIZE = 150;

/** What the parts of one event log have in common. */
export interface SyncContext extends Pick<
  BabyScope,
  'userId' | 'babyId' | 'storage' | 'clock' | 'lifecycle' | 'connectivity' | 'createId'
> {
  server: EventServer;
  cacheBudget: CacheBudget;
  /** Once true, background work must not write: a newer log can own the same storage keys. */
  isDisposed: () => boolean;
}

export function getRecentStart(clock: Clock): number {
  return Math.max(clock.getTime() - RECENT_DAY_COUNT * DAY_MS, 0);
}

/** Lets input and rendering run between two slices of long work. */
export function yieldToEventLoop(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.setTimer(resolve, 0));
}

/** Stores data that exists nowhere else, evicting cached events for as long as that can help. */
export async function writeWithPriority(
  { storage, cacheBudget, isDisposed }: SyncContext,
  key: string,
  value: unknown,
): Promise<void> {
  do {
    if (isDisposed()) throw new Error(`Cannot write "${key}": the event log was disposed`);
    if (await storage.tryWrite(key, value)) return;
  } while (await cacheBudget.releaseSpace());
  await storage.write(key, value);
}
