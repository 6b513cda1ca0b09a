/** A `demo-` project id makes the Firebase tools refuse to reach any hosted service. */
export const PROJECT_ID = 'demo-hushwren';

export const LOOPBACK_HOST = '127.0.0.1';

export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
} as const;
