import Constants from 'expo-constants';

import type { createSocialTokenProviders } from '../social/socialTokenProviders';

const FIREBASE_SETTINGS = [
  { option: 'apiKey', variableName: 'FIREBASE_API_KEY' },
  { option: 'authDomain', variableName: 'FIREBASE_AUTH_DOMAIN' },
  { option: 'projectId', variableName: 'FIREBASE_PROJECT_ID' },
  { option: 'appId', variableName: 'FIREBASE_APP_ID' },
] as const;

interface ReleaseSettings {
  firebase: Partial<Record<(typeof FIREBASE_SETTINGS)[number]['option'], string>>;
  socialSignIn: Parameters<typeof createSocialTokenProviders>[0];
  /** Named as in `.env`. */
  missingFirebaseKeys: string[];
}

/** Reads the values that `app.config.js` put in `extra` at build time. */
export function readReleaseSettings(): ReleaseSettings {
  const { firebase = {}, socialSignIn = {} }: Partial<ReleaseSettings> =
    Constants.expoConfig?.extra ?? {};
  return {
    firebase,
    socialSignIn,
    missingFirebaseKeys: FIREBASE_SETTINGS.filter(({ option }) => !firebase[option]).map(
      ({ variableName }) => variableName,
    ),
  };
}
