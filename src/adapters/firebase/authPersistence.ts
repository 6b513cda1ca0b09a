import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

// Exported by the SDK's React Native build, but missing from its default type declarations.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function getAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
