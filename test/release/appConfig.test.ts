import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { COLORS } from '../../src/constants/tokens';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function introspectConfig(settings: Record<string, string>) {
  return JSON.parse(
    execFileSync('node_modules/.bin/expo', ['config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    }),
  );
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, permission]) => permission);
}

const config = introspectConfig({
  FIREBASE_PROJECT_ID: 'example-project',
  GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
});
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('both platforms have an application id', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.hushwren',
    'app.hushwren',
  ]);
});

test('the icons exist', () => {
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  const paths = [config.icon, foregroundImage, monochromeImage, config.web.favicon];
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test('the window is dark before the first frame', () => {
  expect([config.backgroundColor, ios.infoPlist.UIUserInterfaceStyle]).toEqual([
    COLORS.night,
    'Dark',
  ]);
});

test('Firebase settings come from the environment', () => {
  expect(config.extra.firebase.projectId).toBe('example-project');
});

test('iOS asks for the microphone only', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual(['NSMicrophoneUsageDescription']);
});

test('iOS runs only audio in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('iOS returns from Google sign-in through the reversed client id', () => {
  const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  expect(schemes).toContain('com.googleusercontent.apps.123');
});

test('the app and its libraries declare only the Android permissions that are used', () => {
  const declaredPermissions = new Set<string>([
    ...manifest['uses-permission'].map(({ $ }) => $['android:name']),
    ...listLibraryPermissions(),
  ]);
  const removedPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const permissions = [...declaredPermissions]
    .filter((permission) => !removedPermissions.includes(permission))
    .map((permission) => permission.replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('iOS needs no entitlement by default', () => {
  expect(ios.entitlements).toEqual({});
});

test('a right-to-left phone does not mirror the layout', () => {
  const androidSetting = android.strings.resources.string.find(
    ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
  );
  expect([ios.infoPlist.ExpoLocalization_supportsRTL, androidSetting._]).toEqual([false, 'false']);
});

test('Android dialogs use the accent colour of the app', () => {
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(theme.item).toContainEqual({ $: { name: 'colorAccent' }, _: COLORS.gold });
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the Android storage limit is raised', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});

test('.env.example lists every setting that the config reads', () => {
  const readNames = readFileSync('app.config.js', 'utf8').match(/(?<=env\.)[A-Z_]+/g);
  const listedNames = readFileSync('.env.example', 'utf8').match(/^[A-Z_]+(?==)/gm);
  expect(new Set(listedNames)).toEqual(new Set(readNames));
});

describe('with the optional settings', () => {
  const customConfig = introspectConfig({
    APPLICATION_ID: 'com.example.baby',
    APPLE_SIGN_IN: 'true',
    REMOTE_PUSH: 'true',
  });
  const { entitlements, infoPlist } = customConfig._internal.modResults.ios;

  test('APPLICATION_ID replaces the id on both platforms', () => {
    expect([customConfig.ios.bundleIdentifier, customConfig.android.package]).toEqual([
      'com.example.baby',
      'com.example.baby',
    ]);
  });

  test('APPLE_SIGN_IN adds its entitlement', () => {
    expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  });

  test('REMOTE_PUSH lets iOS receive silent push messages', () => {
    expect(entitlements).toHaveProperty('aps-environment');
    expect(infoPlist.UIBackgroundModes).toContain('remote-notification');
  });

  test('REMOTE_PUSH lets Android receive push messages', () => {
    expect(customConfig.android.blockedPermissions).not.toContain(
      'com.google.android.c2dm.permission.RECEIVE',
    );
  });
});
