const { join, relative } = require('node:path');

const { description, version } = require('./package.json');

const APPLICATION_ID = 'app.hushwren';
const NIGHT_COLOR = '#070D24';
const DUSK_COLOR = '#101A3F';
const GOLD_COLOR = '#C9A566';

const MICROPHONE_PURPOSE =
  'Hushwren uses the microphone to hear crying and to record your voice. Audio never leaves this phone.';

/** Added by libraries and Expo's template for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function readSettings() {
  const { env } = process;
  return {
    firebase: {
      apiKey: env.FIREBASE_API_KEY,
      authDomain: env.FIREBASE_AUTH_DOMAIN,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
    socialSignIn: {
      googleWebClientId: env.GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: env.GOOGLE_IOS_CLIENT_ID,
      isAppleSignInEnabled: env.APPLE_SIGN_IN === 'true',
    },
  };
}

function listSignInPlugins({ googleIosClientId }) {
  if (!googleIosClientId) return [];
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

module.exports = ({ projectRoot }) => {
  const settings = readSettings();
  const getImagePath = (name) => relative(projectRoot, join(__dirname, 'assets/images', name));

  return {
    name: 'Hushwren',
    slug: 'hushwren',
    description,
    version,
    platforms: ['ios', 'android', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: NIGHT_COLOR,
    primaryColor: GOLD_COLOR,
    icon: getImagePath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      usesAppleSignIn: settings.socialSignIn.isAppleSignInEnabled,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('monochrome-icon.png'),
        backgroundColor: DUSK_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    web: { output: 'single', favicon: getImagePath('favicon.png'), themeColor: NIGHT_COLOR },
    plugins: [
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PURPOSE,
          enableBackgroundPlayback: true,
          enableBackgroundRecording: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: getImagePath('notification-icon.png'),
          color: GOLD_COLOR,
          defaultChannel: 'reminders',
        },
      ],
      [
        'expo-splash-screen',
        { image: getImagePath('splash-icon.png'), imageWidth: 288, backgroundColor: NIGHT_COLOR },
      ],
      'expo-localization',
      [require('./config/withStorageSize'), { megabytes: 64 }],
      ...listSignInPlugins(settings.socialSignIn),
    ],
    extra: settings,
  };
};
