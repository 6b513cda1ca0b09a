import { LOOPBACK_HOST } from './emulators';

export function getEmulatorHost(): string {
  return location.hostname === 'localhost' ? LOOPBACK_HOST : location.hostname;
}
