import path from 'node:path';
import type { ExpoConfig } from 'expo/config';

/** Set `APP_ID` to an identifier of your own to sign a build. */
const appId = process.env.APP_ID ?? 'org.example.homesafety';

// notifee ships its Android core as a Maven folder, which Gradle finds from android/app.
const notifeeRepository = path.relative(
  path.join(__dirname, 'android/app'),
  path.join(path.dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs'),
);

// Sentry's plugin is left out: it only uploads source maps, and would make every build need an account.
const config: ExpoConfig = {
  name: 'Home Safety',
  slug: 'home-safety',
  scheme: 'homesafety',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a medicine reminder through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { LSApplicationQueriesSchemes: ['tel', 'maps'] },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#6B21A8',
    },
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.USE_FULL_SCREEN_INTENT',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#F6F4F9',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0D0A14' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of a room or a fix. Nobody else sees it unless you share it.',
        photosPermission: 'Choose a photo of a room or a fix. Nobody else sees it unless you share it.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Send where you are, once, to the people you choose. You are never tracked.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository] } }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['./plugins/withLargeStorage', { megabytes: 256 }],
    ['./plugins/withLinkQueries', { schemes: ['tel', 'geo'] }],
    './plugins/withNotificationIcon',
  ],
};

export default config;
