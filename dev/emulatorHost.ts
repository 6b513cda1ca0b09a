import { NativeModules } from 'react-native';

/**
 * The emulators run on the computer that serves the bundle. The bundle's URL names it in Expo Go and
 * in a local build, whereas `Constants.expoConfig.hostUri` exists only in Expo Go.
 */
export function getEmulatorHost(): string {
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}
