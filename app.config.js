const { join, relative } = require('node:path');

const { listBlockedPermissions } = require('./config/blockedPermissions');
const { description, version } = require('./package.json');

const DEFAULT_APPLICATION_ID = 'app.hushwren';
const NIGHT_COLOR = '#070D24';
const DUSK_COLOR = '#101A3F';
const GOLD_COLOR = '#C9A566';

const MICROPHONE_PURPOSE =
  'Hushwren uses the microphone to hear crying and to record your voice. Audio never leaves this phone.';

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

/** Installed libraries add both unconditionally, and a free Apple account can sign neither. */
function listUnusedEntitlements({ isAppleSignInEnabled, isRemotePushEnabled }) {
  return [
    ...(isAppleSignInEnabled ? [] : ['com.apple.developer.applesignin']),
    ...(isRemotePushEnabled ? [] : ['aps-environment']),
  ];
}

module.exports = ({ projectRoot }) => {
  const settings = readSettings();
  const { isAppleSignInEnabled } = settings.socialSignIn;
  const isRemotePushEnabled = process.env.REMOTE_PUSH === 'true';
  const applicationId = process.env.APPLICATION_ID || DEFAULT_APPLICATION_ID;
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
      bundleIdentifier: applicationId,
      supportsTablet: true,
      usesAppleSignIn: isAppleSignInEnabled,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('monochrome-icon.png'),
        backgroundColor: DUSK_COLOR,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: listBlockedPermissions({ isRemotePushEnabled }),
    },
    web: { output: 'single', favicon: getImagePath('favicon.png'), themeColor: NIGHT_COLOR },
    plugins: [
      [
        require('./config/withoutEntitlements'),
        { keys: listUnusedEntitlements({ isAppleSignInEnabled, isRemotePushEnabled }) },
      ],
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
          enableBackgroundRemoteNotifications: isRemotePushEnabled,
        },
      ],
      [
        'expo-splash-screen',
        { image: getImagePath('splash-icon.png'), imageWidth: 288, backgroundColor: NIGHT_COLOR },
      ],
      // The app is in English, so a right-to-left phone must not mirror its layout.
      ['expo-localization', { supportsRTL: false }],
      [require('./config/withAccentColor'), { color: GOLD_COLOR }],
      [require('./config/withStorageSize'), { megabytes: 64 }],
      ...listSignInPlugins(settings.socialSignIn),
    ],
    extra: settings,
  };
};
