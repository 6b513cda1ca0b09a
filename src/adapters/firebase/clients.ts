import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { createLazyGetter } from '../lazyGetter';
import { getAuthPersistence } from './authPersistence';

export interface FirebaseClientFactory {
  createAuth: () => Auth;
  createFunctions: () => Functions;
  /** Called once per signed-in account, after the previous instance was terminated. */
  createFirestore: () => Firestore;
}

export function createFirebaseClientFactory(options: FirebaseOptions): FirebaseClientFactory {
  const getApp = createLazyGetter(() => initializeApp(options));
  return {
    createAuth: () => initializeAuth(getApp(), { persistence: getAuthPersistence() }),
    createFunctions: () => getFunctions(getApp()),
    createFirestore: () => initializeFirestore(getApp(), {}),
  };
}
