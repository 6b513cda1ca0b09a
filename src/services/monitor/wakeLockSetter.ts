import type { WakeLock } from '../../ports/wakeLock';
import { runInBackground } from '../background';
import { createSerialQueue } from '../serialQueue';

/** Returns a function that acquires or releases `wakeLock` whenever its argument changes. */
export function createWakeLockSetter(
  wakeLock: WakeLock,
  onResult: (isRefused: boolean) => void,
): (shouldHold: boolean) => void {
  const enqueue = createSerialQueue();
  let isRequested = false;

  return (shouldHold) => {
    if (shouldHold === isRequested) return;
    isRequested = shouldHold;
    if (shouldHold) {
      enqueue(() => wakeLock.acquire()).then(
        () => onResult(false),
        () => onResult(true),
      );
    } else {
      runInBackground(
        'release the wake lock',
        enqueue(() => wakeLock.release()),
      );
    }
  };
}
