import { createStore } from 'zustand/vanilla';

import { type Cursor, getCoverageStart, getHistoryCursor } from '../../domain/sync/checkpoint';
import { getSearchInterval } from '../../domain/sync/chunks';
import { reuseEqualList } from '../../domain/sync/eventIndex';
import type { TimeInterval } from '../../domain/time/interval';
import type { EventRange, RangeQuery } from './eventLog';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { combineCleanups, subscribeToAll } from '../subscriptions';
import { PAGE_SIZE } from './syncContext';

/** Downloads the newest part of `gap`: about one page, so that an abandoned range stops soon. */
async function narrowGap(
  { cache, server, babyId }: Replica,
  gap: TimeInterval,
  limit: number,
): Promise<void> {
  const generation = cache.getGeneration();
  let after: Cursor = { value: gap.endAt, eventId: null };
  let isShortPage: boolean;
  do {
    const page = await server.fetchHistory({ babyId, after, minStartAt: gap.startAt, limit });
    if (cache.getGeneration() !== generation) return;
    cache.merge(page);
    after = getHistoryCursor(page);
    isShortPage = page.length > 0 && page.length < limit;
  } while (isShortPage || getCoverageStart(after) >= gap.endAt);
  cache.markFetched({ startAt: Math.max(getCoverageStart(after), gap.startAt), endAt: gap.endAt });
}

/**
 * Brings more of the events that start in `interval` into memory, from disk or else from the
 * server. Resolves to false when there is nothing more to do, or the first sync has yet to run.
 */
export async function loadNextPart(
  replica: Replica,
  interval: TimeInterval,
  pageSize: number,
): Promise<boolean> {
  const { cache } = replica;
  await cache.loadFrom(interval.startAt);
  const gap = cache.findGaps(interval).at(-1);
  if (!gap || !cache.getProgress().checkpoint) return false;
  await narrowGap(replica, gap, pageSize);
  return true;
}

export function createRangeQuery(replica: Replica, interval: TimeInterval): RangeQuery {
  const { cache, view, connection, isDisposed } = replica;
  const searchInterval = getSearchInterval(interval);
  const hasFailed = createStore(() => false);
  let state: EventRange = { events: [], status: 'loading' };
  let stateRevision: number | null = null;

  function getStatus(): EventRange['status'] {
    if (cache.findGaps(searchInterval).length === 0) return 'complete';
    const isUnreachable = hasFailed.getState() || connection.state.getState() === 'offline';
    return isUnreachable && cache.isLoadedFrom(searchInterval.startAt) ? 'incomplete' : 'loading';
  }

  async function runStep(): Promise<boolean> {
    try {
      const hasMore = !isDisposed() && (await loadNextPart(replica, searchInterval, PAGE_SIZE));
      hasFailed.setState(false);
      return hasMore;
    } catch (error) {
      hasFailed.setState(connection.state.getState() === 'online');
      throw error;
    }
  }

  return {
    getState() {
      const revision = view.revision.getState();
      const events =
        revision === stateRevision
          ? state.events
          : reuseEqualList(state.events, view.listOverlapping(interval));
      const status = getStatus();
      stateRevision = revision;
      if (events !== state.events || status !== state.status) state = { events, status };
      return state;
    },
    subscribe: (listener) =>
      combineCleanups([
        subscribeToAll([view.revision, cache, connection.state, hasFailed], listener),
        startRetryLoop(replica, {
          description: 'load a range of events',
          runStep,
          triggers: [cache],
        }),
      ]),
  };
}
