import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../../ports/wakeLock';

const LOCK_TAG = 'cry-monitor';

export function createWakeLock(): WakeLock {
  let isHeld = false;
  return {
    async acquire() {
      await activateKeepAwakeAsync(LOCK_TAG);
      isHeld = true;
    },
    async release() {
      if (!isHeld) return;
      isHeld = false;
      await deactivateKeepAwake(LOCK_TAG);
    },
  };
}
