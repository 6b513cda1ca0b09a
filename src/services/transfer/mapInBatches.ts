import { splitIntoBatches } from '../../domain/sync/batches';
import type { Clock } from '../../ports/clock';
import { yieldToEventLoop } from '../sync/syncContext';

const BATCH_SIZE = 1000;

/** Returns the result of `mapBatch` for each batch of `items`, yielding between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result,
  clock: Clock,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    if (results.length > 0) await yieldToEventLoop(clock);
    results.push(mapBatch(batch));
  }
  return results;
}
