import type { Stopwatch } from '../../domain/stopwatch/stopwatch';
import { formatStopwatchCaption } from '../../domain/stopwatch/stopwatchCaption';
import { createDateFormatter } from '../../domain/time/dateFormatter';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';
import type { BabyScope } from '../scope';
import { createSerialQueue } from '../serialQueue';
import type { ReadonlyStore } from '../store';

export type NotificationDependencies = Pick<BabyScope, 'babyId' | 'notifier' | 'getLocale'> & {
  getBabyName: () => string;
};

/** Mirrors `store` in a silent notification until the returned function is called. */
export function mirrorInNotification(
  store: ReadonlyStore<Stopwatch | null>,
  { babyId, notifier, getLocale, getBabyName }: NotificationDependencies,
): Unsubscribe {
  const id = `stopwatch-${babyId}`;
  const enqueue = createSerialQueue();
  let displayedBody: string | null = null;

  async function updateNotification(stopwatch: Stopwatch | null): Promise<void> {
    const body = stopwatch && formatStopwatchCaption(stopwatch, createDateFormatter(getLocale()));
    if (!stopwatch || !body) {
      await notifier.cancel(id);
    } else if (body !== displayedBody) {
      const target = { screen: 'editor', babyId, kind: stopwatch.kind } as const;
      await notifier.show({
        id,
        channel: 'status',
        title: `Stopwatch for ${getBabyName()}`,
        body,
        target,
      });
    }
    displayedBody = body;
  }

  function enqueueUpdate(stopwatch: Stopwatch | null): void {
    runInBackground(
      'update the stopwatch notification',
      enqueue(() => updateNotification(stopwatch)),
    );
  }

  enqueueUpdate(store.getState());
  const unsubscribe = store.subscribe(enqueueUpdate);
  return () => {
    unsubscribe();
    enqueueUpdate(null);
  };
}
