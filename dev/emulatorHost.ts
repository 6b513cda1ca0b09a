import Constants from 'expo-constants';

import { LOOPBACK_HOST } from './emulators';

/** The emulators run on the computer that serves the bundle. */
export function getEmulatorHost(): string {
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
}
