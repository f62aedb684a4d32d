import type { ExpoConfig } from 'expo/config';
import firebaseFiles from './firebase.config';
import { version } from './package.json';

const APP_ID = process.env.DRILLOPS_APP_ID ?? 'org.drillops.app';
const BRAND = '#FF6B35';
const NIGHT_PAGE = '#11161B';

const hasFirebase = Boolean(firebaseFiles.android ?? firebaseFiles.ios);

const config: ExpoConfig = {
  name: 'DrillOps',
  slug: 'drillops',
  scheme: 'drillops',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    infoPlist: {
      NSLocalNetworkUsageDescription: "DrillOps connects to your organization's server on the rig network.",
      // A server on a rig's own network often has no certificate. Anything beyond it still needs https.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A restored copy would bring back an old outbox, and put well data in a personal cloud account.
    allowBackup: false,
    googleServicesFile: firebaseFiles.android,
    permissions: ['VIBRATE', 'POST_NOTIFICATIONS', 'WAKE_LOCK'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND },
  extra: { crashReports: { ios: Boolean(firebaseFiles.ios), android: Boolean(firebaseFiles.android) } },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: BRAND }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 260,
        backgroundColor: BRAND,
        dark: { image: './assets/mark-night.png', backgroundColor: NIGHT_PAGE },
      },
    ],
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: true }, ios: firebaseFiles.ios ? { useFrameworks: 'static' } : {} },
    ],
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ],
};

export default config;
