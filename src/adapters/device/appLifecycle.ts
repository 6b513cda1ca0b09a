import { AppState } from 'react-native';

import type { AppLifecycle } from '../../ports/appLifecycle';

/** iOS reports `inactive` under a permission prompt or Control Centre, while the app still runs. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground,
    subscribe(listener) {
      let wasForeground = isForeground();
      const subscription = AppState.addEventListener('change', () => {
        if (isForeground() === wasForeground) return;
        wasForeground = isForeground();
        listener(wasForeground);
      });
      return () => subscription.remove();
    },
  };
}
