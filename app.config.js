const tsx = require('tsx/cjs/api');
const { parseBuildSettings } = require('./config/buildSettings');
const { version } = require('./package.json');

const { PALETTES } = tsx.require('./lib/theme/palette.ts', __filename);

const settings = parseBuildSettings(process.env);

/** Each variant has its own ID, so that all three can be installed side by side. */
const VARIANTS = {
  development: { name: 'Youngflood Dev', appId: `${settings.APP_ID}.dev` },
  preview: { name: 'Youngflood Preview', appId: `${settings.APP_ID}.preview` },
  production: { name: 'Youngflood', appId: settings.APP_ID },
};

const { name, appId } = VARIANTS[settings.APP_VARIANT];

module.exports = {
  name,
  slug: 'youngflood',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: settings.BUILD_NUMBER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's Save Image runs in the app's process, which iOS terminates without this text.
      NSPhotoLibraryAddUsageDescription:
        'Youngflood adds a picture to your photos, only when you tap “Save Image”.',
    },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: appId,
    versionCode: Number(settings.BUILD_NUMBER),
    // Marks stay on the device. On iOS, AsyncStorage is excluded from backups by default.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
    // Blocking also removes a permission that a library's manifest adds at build time.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Youngflood uses your location to put a mark where you are, only when you tap “Use my location”.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, and Apple rejects an upload that lacks this text.
        motionUsagePermission: 'Youngflood doesn’t use motion data and won’t ask for it.',
      },
    ],
    // <NavigationBar style> requires `enforceContrast: false`.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: PALETTES.light.primary },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: settings.ANDROID_MAPS_API_KEY }],
    './plugins/withAsyncStorageLimit',
  ],
  experiments: { reactCompiler: true },
  // Read by services/buildConfig.ts.
  extra: {
    backendUrl: settings.BACKEND_URL.replace(/\/+$/, ''),
    hasAndroidMapKey: settings.ANDROID_MAPS_API_KEY !== undefined,
    shareUrl: settings.SHARE_URL,
  },
};
