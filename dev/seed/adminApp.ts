import { type App, getApps, initializeApp } from 'firebase-admin/app';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../emulators';

/** Returns an Admin SDK app that reaches the local emulators only. */
export function getAdminApp(projectId: string = PROJECT_ID): App {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  return (
    getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId)
  );
}
