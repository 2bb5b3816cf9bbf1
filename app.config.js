import { createRequire } from 'node:module';

import { refusePublicSecrets } from './plugins/secretKeys.js';

const readJson = createRequire(import.meta.url);
const locales = { es: './plugins/locales/es.json', en: './plugins/locales/en.json' };

/** The libraries declare every iOS permission that they could use, unless its text is `false`. */
const textFor = (permission) => readJson(locales.en).ios[`NS${permission}UsageDescription`] ?? false;
const androidPermissions = (...names) => names.map((name) => `android.permission.${name}`);

const config = {
  name: 'Rodavía',
  slug: 'rodavia',
  version: readJson('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: 'app.rodavia',
    buildNumber: '2',
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.rodavia',
    versionCode: 2,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#2C7B76' },
    permissions: androidPermissions(
      'CAMERA',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'VIBRATE',
    ),
    // Expo's template and the libraries' own manifests add these. The system photo picker needs no permission.
    blockedPermissions: androidPermissions(
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
    ),
  },
  experiments: { reactCompiler: true },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    // Built with Xcode 27, an app without UIKit's scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: '#2C7B76' },
    ],
    [
      'expo-camera',
      {
        cameraPermission: textFor('Camera'),
        microphonePermission: textFor('Microphone'),
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: textFor('PhotoLibrary'),
        cameraPermission: textFor('Camera'),
        microphonePermission: textFor('Microphone'),
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: textFor('LocationWhenInUse'),
        locationAlwaysPermission: textFor('LocationAlways'),
        locationAlwaysAndWhenInUsePermission: textFor('LocationAlwaysAndWhenInUse'),
        // expo-location always links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: textFor('Motion'),
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    'expo-font',
    'expo-image',
    'expo-sqlite',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    './plugins/withoutAndroidBackup.js',
    './plugins/withoutICloudBackup.js',
    './plugins/withoutMlKitUploader.js',
  ],
};

// `expo export` first reads this file before it loads .env, so the check runs on every read.
export default function checkedConfig() {
  refusePublicSecrets(process.env);
  return structuredClone(config);
}
