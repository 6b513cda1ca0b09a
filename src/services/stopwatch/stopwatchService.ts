import { hasSection } from '../../domain/editor/editorLayouts';
import type { EventContent, NursingSide } from '../../domain/events/careEvent';
import type { TimedKind } from '../../domain/events/eventKinds';
import { suggestNursingSide } from '../../domain/stopwatch/nursingSides';
import { isImplausiblyLong } from '../../domain/stopwatch/plausibleDuration';
import {
  createStopwatch,
  moveStopwatchStart,
  pauseStopwatch,
  resumeStopwatch,
  stopStopwatch,
  type Stopwatch,
} from '../../domain/stopwatch/stopwatch';
import { getStopwatchContent } from '../../domain/stopwatch/stopwatchContent';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { BabyScope } from '../scope';
import { createSerialQueue } from '../serialQueue';
import type { Service } from '../service';
import type { ReadonlyStore } from '../store';
import type { EventLog } from '../sync/eventLog';
import { mirrorInNotification, type NotificationDependencies } from './stopwatchNotification';
import { openStopwatchStore } from './stopwatchStore';
import { combineCleanups } from '../subscriptions';

export interface TimingOptions {
  /** Defaults to now. */
  startAt?: number;
  /** For nursing. Defaults to the side on which the last session did not end. */
  side?: NursingSide;
}

/** Deletes the saved event and restores its stopwatch, replacing one that was started since. */
type UndoSave = () => Promise<void>;

type FinishResult =
  | { status: 'saved'; kind: TimedKind; content: EventContent; undo: UndoSave }
  /** The stopwatch is stopped and kept: it needs an amount, or the real end if it was forgotten. */
  | { status: 'needsInput'; kind: TimedKind }
  | { status: 'idle' };

/** One baby's stopwatch. Each change is on disk before it shows; a failed write rejects. */
export interface StopwatchService extends Service {
  store: ReadonlyStore<Stopwatch | null>;
  /** Resolves to false, changing nothing, when the baby already has a stopwatch. */
  startTiming(kind: TimedKind, options?: TimingOptions): Promise<boolean>;
  pauseTiming(): Promise<void>;
  /** Also switches a running nursing stopwatch to `side`. */
  resumeTiming(side?: NursingSide): Promise<void>;
  /** Fixes the end and keeps the stopwatch until it is saved or discarded. */
  stopTiming(): Promise<void>;
  moveStart(startAt: number): Promise<void>;
  setNote(note: string | null): Promise<void>;
  discardTiming(): Promise<void>;
  /** Saves `content` as the event of `stopwatch`, then clears that stopwatch. */
  saveTiming(stopwatch: Stopwatch, content: EventContent): Promise<UndoSave>;
  /** Stops, and saves when no input is needed. */
  finishTiming(): Promise<FinishResult>;
}

type StopwatchDependencies = NotificationDependencies &
  Pick<BabyScope, 'storage' | 'clock' | 'lifecycle' | 'createId'> & {
    eventLog: Pick<EventLog, 'recentEvents' | 'findEvent' | 'saveEvent' | 'deleteEvent'>;
  };

export async function openStopwatchService(
  dependencies: StopwatchDependencies,
): Promise<StopwatchService> {
  const { clock, createId, eventLog } = dependencies;
  const store = await openStopwatchStore(dependencies);
  const enqueueFinish = createSerialQueue();
  let unsubscribe: Unsubscribe | undefined;

  function clearStopwatch({ eventId }: Stopwatch): Promise<void> {
    return store.update((current) => (current?.eventId === eventId ? null : current));
  }

  async function startTiming(kind: TimedKind, options: TimingOptions = {}): Promise<boolean> {
    const now = clock.getTime();
    const stopwatch = createStopwatch({
      eventId: createId(),
      kind,
      startAt: Math.min(options.startAt ?? now, now),
      side:
        kind === 'nursing'
          ? (options.side ?? suggestNursingSide(eventLog.recentEvents.getState()))
          : null,
    });
    await store.update((current) => current ?? stopwatch);
    return store.getState()?.eventId === stopwatch.eventId;
  }

  async function saveTiming(stopwatch: Stopwatch, content: EventContent): Promise<UndoSave> {
    await eventLog.saveEvent(stopwatch.eventId, content);
    await clearStopwatch(stopwatch);
    return async () => {
      await store.update(() => ({ ...stopwatch, note: content.note }));
      await eventLog.deleteEvent(stopwatch.eventId);
    };
  }

  async function finishTiming(): Promise<FinishResult> {
    const beforeStop = store.getState();
    await store.applyTransition(stopStopwatch);
    const stopped = store.getState();
    if (!beforeStop || !stopped) return { status: 'idle' };
    const { kind } = stopped;
    const content = getStopwatchContent(stopped, clock.getTime());
    if (hasSection(kind, 'amount') || isImplausiblyLong(kind, content))
      return { status: 'needsInput', kind };
    const undo = await saveTiming({ ...stopped, state: beforeStop.state }, content);
    return { status: 'saved', kind, content, undo };
  }

  // The app was killed after it saved the event and before it cleared the stopwatch.
  const restored = store.getState();
  if (restored && eventLog.findEvent(restored.eventId)) {
    runInBackground('clear the saved stopwatch', clearStopwatch(restored));
  }

  return {
    store,
    startTiming,
    pauseTiming: () => store.applyTransition(pauseStopwatch),
    resumeTiming: (side) =>
      store.applyTransition((current, now) => resumeStopwatch(current, now, side)),
    stopTiming: () => store.applyTransition(stopStopwatch),
    moveStart: (startAt) =>
      store.applyTransition((current, now) => moveStopwatchStart(current, now, startAt)),
    setNote: (note) => store.applyTransition((current) => ({ ...current, note })),
    discardTiming: () => store.update(() => null),
    saveTiming,
    finishTiming: () => enqueueFinish(finishTiming),
    start() {
      unsubscribe = combineCleanups([
        store.watchClock(),
        mirrorInNotification(store, dependencies),
      ]);
    },
    dispose: () => unsubscribe?.(),
  };
}
