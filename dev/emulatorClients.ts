import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseClientFactory,
  type FirebaseClientFactory,
} from '../src/adapters/firebase/clients';
import { EMULATOR_PORTS, PROJECT_ID } from './emulators';

export function createEmulatorClientFactory(host: string): FirebaseClientFactory {
  const factory = createFirebaseClientFactory({ projectId: PROJECT_ID, apiKey: 'emulator' });
  return {
    createAuth() {
      const auth = factory.createAuth();
      connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
      return auth;
    },
    createFunctions() {
      const functions = factory.createFunctions();
      connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
      return functions;
    },
    createFirestore() {
      const firestore = factory.createFirestore();
      connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
      return firestore;
    },
  };
}
