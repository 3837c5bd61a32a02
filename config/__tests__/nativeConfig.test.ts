import { execFileSync } from 'node:child_process';
import { buildConfigSchema } from '~/services/buildConfig';
import storageLimits from '~/services/storageLimits.json';

function generateNativeConfig(variables) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables } },
  );
  return JSON.parse(output.toString());
}

const config = generateNativeConfig({
  BACKEND_URL: 'https://api.example.com/',
  ANDROID_MAPS_API_KEY: 'map-key',
  SHARE_URL: 'https://example.com/app',
});
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = manifest['uses-permission'].map(({ $: attributes }) => attributes);

it('asks Android only for the network, vibration and foreground location', () => {
  const requested = permissions.filter(permission => permission['tools:node'] !== 'remove');
  expect(requested.map(permission => permission['android:name']).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

it.each([
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'com.google.android.gms.permission.AD_ID',
])('removes %s even if a library adds it', name => {
  expect(permissions).toContainEqual({ 'android:name': name, 'tools:node': 'remove' });
});

it('has no iOS permission text for background location or tracking', () => {
  const keys = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

it('has the iOS permission text that the share sheet’s Save Image requires', () => {
  expect(ios.infoPlist.NSPhotoLibraryAddUsageDescription).toContain('Save Image');
});

it('lets the app set the style of Android’s navigation bar', () => {
  const appTheme = android.styles.resources.style.find(style => style.$.name === 'AppTheme');
  const contrast = appTheme.item.find(
    item => item.$.name === 'android:enforceNavigationBarContrast',
  );
  expect(contrast._).toBe('false');
});

it('has no iOS background modes', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it('keeps marks out of Android’s cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('supports iPads in every orientation', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

it('raises AsyncStorage’s limit on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: String(storageLimits.androidDatabaseMb),
  });
});

it('puts the map key in the Android manifest', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'map-key' },
  });
});

it('passes exactly the settings that the app reads', () => {
  // The plugin copies its options into `extra` for Expo Go.
  const settings = { ...config.extra };
  delete settings['expo-navigation-bar'];
  expect(buildConfigSchema.required().strict().parse(settings)).toEqual({
    backendUrl: 'https://api.example.com',
    hasAndroidMapKey: true,
    shareUrl: 'https://example.com/app',
  });
});
