import type { CareEvent } from '../../domain/events/careEvent';
import { type Cursor, getCoverageStart, getHistoryCursor } from '../../domain/sync/checkpoint';
import { isFirstEventCandidate } from '../../domain/sync/eventIndex';
import type { Unsubscribe } from '../../ports/subscription';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { getRecentStart, PAGE_SIZE } from './syncContext';

/** The client decodes a page in one task, so a larger one would delay taps. */
const BACKGROUND_PAGE_SIZE = 50;
const OLDEST_PAGE_SIZE = 10;

async function fetchFirstEvents(replica: Replica, after: Cursor): Promise<CareEvent[]> {
  const { server, babyId } = replica;
  const page = await server.fetchOldestEvents({ babyId, after, limit: OLDEST_PAGE_SIZE });
  const last = page.at(-1);
  if (!last || page.some(isFirstEventCandidate)) return page;
  return fetchFirstEvents(replica, { value: last.startAt, eventId: last.id });
}

async function downloadPinnedEvents(replica: Replica): Promise<void> {
  const { cache, server, babyId } = replica;
  const generation = cache.getGeneration();
  const pages = await Promise.all([
    server.fetchGrowthEvents(babyId),
    fetchFirstEvents(replica, { value: 0, eventId: null }),
  ]);
  if (cache.getGeneration() === generation) cache.merge(pages.flat(), { hasPinnedEvents: true });
}

async function downloadHistoryPage({ cache, server, babyId }: Replica): Promise<void> {
  const { historyCursor: after, hasRecentEvents } = cache.getProgress();
  const limit = hasRecentEvents ? BACKGROUND_PAGE_SIZE : PAGE_SIZE;
  const page = await server.fetchHistory({ babyId, after, minStartAt: 0, limit });
  // A reload, an eviction or a damaged chunk can move the cursor during the request.
  if (cache.getProgress().historyCursor !== after) return;
  cache.merge(page, { historyCursor: getHistoryCursor(page) });
}

function getHistoryStart({ cache }: Replica): number {
  return getCoverageStart(cache.getProgress().historyCursor);
}

export function hasRecentCoverage(replica: Replica): boolean {
  return getHistoryStart(replica) <= getRecentStart(replica.clock);
}

/** Returns the most urgent download: the recent days, the pinned events, then older history. */
function findNextDownload(replica: Replica): typeof downloadHistoryPage | null {
  const { cache } = replica;
  if (!hasRecentCoverage(replica)) return downloadHistoryPage;
  if (!cache.getProgress().hasPinnedEvents) return downloadPinnedEvents;
  return getHistoryStart(replica) > cache.getStorageStart() ? downloadHistoryPage : null;
}

async function runBackfillStep(replica: Replica): Promise<boolean> {
  const { cache } = replica;
  const { checkpoint, hasRecentEvents } = cache.getProgress();
  // Without a checkpoint, a change made after a download would never arrive.
  if (!checkpoint) return false;
  const download = findNextDownload(replica);
  if (!hasRecentEvents && hasRecentCoverage(replica)) {
    cache.merge([], { hasRecentEvents: true });
  } else if (download) {
    await download(replica);
  } else {
    return false;
  }
  await cache.flush();
  return true;
}

export function isBackfilling(replica: Replica): boolean {
  return findNextDownload(replica) !== null;
}

/** Downloads history page by page, newest first, until it is complete or the cache is full. */
export function startBackfill(replica: Replica): Unsubscribe {
  return startRetryLoop(replica, {
    description: 'download history',
    runStep: () => runBackfillStep(replica),
    triggers: [replica.cache],
  });
}
