const { version } = require('./package.json');
const deviceTexts = require('./src/shared/i18n/en/device.json');
const { colors } = require('./src/shared/theme/tokens');

const APPLICATION_ID = 'app.treadline';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const ios = {
  bundleIdentifier: APPLICATION_ID,
  config: { usesNonExemptEncryption: false },
  // For voice cues with the screen locked. expo-location adds the location mode.
  infoPlist: { UIBackgroundModes: ['audio'] },
};

const android = {
  package: APPLICATION_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
    backgroundColor: colors.background,
  },
  permissions: [
    // expo-task-manager delivers fixes through persisted jobs, which crash without it.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    // Android 14 requires a sensor permission for a health service; this one has no dialog.
    'android.permission.HIGH_SAMPLING_RATE_SENSORS',
  ],
};

const locationOptions = {
  locationWhenInUsePermission: deviceTexts.permissions.location,
  locationAlwaysAndWhenInUsePermission: deviceTexts.permissions.backgroundLocation,
  locationAlwaysPermission: false,
  motionUsagePermission: false,
  isIosBackgroundLocationEnabled: true,
  isAndroidBackgroundLocationEnabled: true,
  isAndroidForegroundServiceEnabled: true,
  androidForegroundServiceIcon: NOTIFICATION_ICON,
};

const widgetOptions = {
  fonts: [
    './node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
    './node_modules/@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf',
    './node_modules/@expo-google-fonts/chivo-mono/400Regular/ChivoMono_400Regular.ttf',
  ],
  widgets: [
    {
      name: 'WeeklyProgress',
      label: deviceTexts.widget.label,
      description: deviceTexts.widget.description,
      previewImage: './assets/widget-preview.png',
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Android's minimum. This update starts the new week on Monday without the app being opened.
      updatePeriodMillis: 1_800_000,
    },
  ],
};

module.exports = {
  name: deviceTexts.appName,
  slug: 'treadline',
  version,
  scheme: 'treadline',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.brand,
  icon: './assets/icon.png',
  ios,
  android,
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  plugins: [
    './plugins/withoutUnusedIosCapabilities',
    './plugins/withoutUnusedAndroidPermissions',
    './plugins/withoutICloudBackup',
    './plugins/withAccentColor',
    './plugins/withMoveTaskToBack',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-location', locationOptions],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: colors.brand }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.background },
    ],
    ['react-native-android-widget', widgetOptions],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['health'] } } }],
  ],
};
