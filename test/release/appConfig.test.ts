import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { COLORS } from '../../src/constants/tokens';

const config = JSON.parse(
  execFileSync('node_modules/.bin/expo', ['config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      FIREBASE_PROJECT_ID: 'example-project',
      GOOGLE_IOS_CLIENT_ID: '123.apps.googleusercontent.com',
    },
  }),
);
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

test('Android declares only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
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
