import type { DevicePorts } from '../../ports/ports';

/** A phone runs one instance of the app. */
export const acquireStorageLock: DevicePorts['acquireStorageLock'] = null;
