/** From Expo's template and expo-file-system. The app uses the system's file picker instead. */
const TEMPLATE_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** From ShortcutBadger, which expo-notifications links. The app sets no badge. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Lists the Android permissions that libraries merge in for features that the app does not use. */
function listBlockedPermissions({ isRemotePushEnabled }) {
  return [
    ...TEMPLATE_PERMISSIONS,
    ...BADGE_PERMISSIONS,
    // NetInfo reads Wi-Fi details only when it has this one.
    'android.permission.ACCESS_WIFI_STATE',
    // From expo-application, a dependency of expo-notifications.
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ...(isRemotePushEnabled ? [] : ['com.google.android.c2dm.permission.RECEIVE']),
  ];
}

module.exports = { listBlockedPermissions };
