import Constants from 'expo-constants';

import type { createSocialTokenProviders } from '../social/socialTokenProviders';

const FIREBASE_KEYS = ['apiKey', 'authDomain', 'projectId', 'appId'] as const;

interface ReleaseSettings {
  firebase: Partial<Record<(typeof FIREBASE_KEYS)[number], string>>;
  socialSignIn: Parameters<typeof createSocialTokenProviders>[0];
  missingFirebaseKeys: string[];
}

/** Reads the values that `app.config.js` put in `extra` at build time. */
export function readReleaseSettings(): ReleaseSettings {
  const { firebase = {}, socialSignIn = {} }: Partial<ReleaseSettings> =
    Constants.expoConfig?.extra ?? {};
  return {
    firebase,
    socialSignIn,
    missingFirebaseKeys: FIREBASE_KEYS.filter((key) => !firebase[key]),
  };
}
