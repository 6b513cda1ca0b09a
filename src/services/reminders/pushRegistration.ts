import type { AppLifecycle } from '../../ports/appLifecycle';
import type { PushGateway } from '../../ports/pushGateway';
import type { Unsubscribe } from '../../ports/subscription';
import { runInBackground } from '../background';

/** Registers now and on each foregrounding, which retries a failure and finds a renewed token. */
export function startPushRegistration(
  pushGateway: PushGateway,
  lifecycle: AppLifecycle,
  onToken: (token: string) => void,
): Unsubscribe {
  function registerDevice(): void {
    runInBackground('register for push', pushGateway.registerDevice().then(onToken));
  }

  registerDevice();
  return lifecycle.subscribe((isForeground) => {
    if (isForeground) registerDevice();
  });
}
