const { version } = require('./package.json');

const IDENTIFIER = 'org.cemeteryplotrecords.app';
const PAGE = '#F0E6D2';
const OLIVE = '#656E55';

/** Plain http is allowed only in a build that is pointed at such a server, on a home network say. */
const allowHttp = (process.env.EXPO_PUBLIC_API_URL ?? '').startsWith('http://');

/** Libraries ask for these, for features that we never call. Before Android 10 the camera needs to write to storage. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Cemetery Plot Records',
  slug: 'cemetery-plot-records',
  version,
  scheme: 'cemeteryrecords',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: allowHttp, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'To reach your cemetery’s server when it is on the same network as this device.',
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: OLIVE },
    // Android's backup would copy the records to a third party, and restore a queue that is stale.
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-build-properties', { android: { usesCleartextTraffic: allowHttp } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: PAGE },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'To photograph headstones for the burial records.',
        photosPermission: 'To add a headstone photo that you took earlier.',
        microphonePermission: false,
      },
    ],
  ],
};
