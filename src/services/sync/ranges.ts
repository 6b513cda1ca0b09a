import { createStore } from 'zustand/vanilla';

import { type Cursor, getCoverageStart, getHistoryCursor } from '../../domain/sync/checkpoint';
import { getSearchInterval } from '../../domain/sync/chunks';
import { reuseEqualList } from '../../domain/sync/eventIndex';
import type { TimeInterval } from '../../domain/time/interval';
import type { EventRange, RangeQuery } from './eventLog';
import type { Replica } from './replica';
import { startRetryLoop } from './retryLoop';
import { combineCleanups, subscribeToAll } from './subscriptions';
import { PAGE_SIZE } from './syncContext';

/** Downloads the newest part of `gap`: about one page, so that an abandoned range stops soon. */
async function narrowGap(replica: Replica, gap: TimeInterval, after: Cursor): Promise<void> {
  const { cache, server, babyId } = replica;
  const generation = cache.getGeneration();
  const page = await server.fetchHistory({
    babyId,
    after,
    minStartAt: gap.startAt,
    limit: PAGE_SIZE,
  });
  if (cache.getGeneration() !== generation) return;
  cache.merge(page);
  const cursor = getHistoryCursor(page);
  const startAt = Math.max(getCoverageStart(cursor), gap.startAt);
  const isNearEnd = page.length > 0 && page.length < PAGE_SIZE;
  if (isNearEnd || startAt >= gap.endAt) return narrowGap(replica, gap, cursor);
  cache.markFetched({ startAt, endAt: gap.endAt });
}

/**
 * Brings more of the events that start in `interval` into memory, from disk or else from the
 * server. Resolves to false when there is nothing more to do, or the first sync has yet to run.
 */
export async function loadNextPart(replica: Replica, interval: TimeInterval): Promise<boolean> {
  const { cache } = replica;
  await cache.loadFrom(interval.startAt);
  const gap = cache.findGaps(interval).at(-1);
  if (!gap || !cache.getProgress().checkpoint) return false;
  await narrowGap(replica, gap, { value: gap.endAt, eventId: null });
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
      const hasMore = !isDisposed() && (await loadNextPart(replica, searchInterval));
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
