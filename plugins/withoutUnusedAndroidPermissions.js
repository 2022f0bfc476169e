const { AndroidConfig } = require('expo/config-plugins');

// Grouped by the manifest that declares them.
const UNUSED_PERMISSIONS = [
  // The project template and expo-file-system. Backups use the system's picker and share sheet.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-audio
  'android.permission.MODIFY_AUDIO_SETTINGS',
  // react-native-notify-kit
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.SCHEDULE_EXACT_ALARM',
  // Play Install Referrer, a dependency of expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging, a dependency of expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, a dependency of expo-notifications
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
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = function withoutUnusedAndroidPermissions(config) {
  return AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
};
