import type {ExpoConfig} from 'expo/config';

import {manifestHasMapsKey} from './tools/manifestHasMapsKey';

const ACCENT = '#1F3A8A';
const appId = process.env.APP_ID || 'org.covidhealthservices.app';
const androidMapsKey = process.env.ANDROID_MAPS_KEY || undefined;
const buildNumber = process.env.BUILD_NUMBER?.trim() || '1';
// Google Play's limit is 2,100,000,000.
if (!/^[1-9]\d*$/.test(buildNumber) || Number(buildNumber) > 2.1e9) {
  throw new Error('BUILD_NUMBER must be a whole number from 1 to 2100000000.');
}
// Gradle resolves this from android/app.
const NOTIFEE_MAVEN_FOLDER = '../../../node_modules/@notifee/react-native/android/libs';

// Without a token, Sentry's build step for uploading source maps fails the release build.
const sentryPlugin = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

const config: ExpoConfig = {
  name: 'Covid Health Services',
  slug: 'covid-health-services',
  scheme: 'covidhealth',
  version: '0.1.0',
  platforms: ['android', 'ios', 'web'],
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  userInterfaceStyle: 'automatic',
  updates: {enabled: false},
  locales: {hi: './assets/ios-hi.json'},
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
    permissions: ['POST_NOTIFICATIONS'],
    // Expo's template and the libraries' own manifests would merge these in.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ].map(name => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: {usesNonExemptEncryption: false},
  },
  web: {output: 'single', favicon: './assets/favicon.png'},
  experiments: {baseUrl: '/app'},
  extra: {hasAndroidMapsKey: manifestHasMapsKey()},
  plugins: [
    'expo-dev-client',
    'expo-background-task',
    './tools/withAndroidExtras',
    ...sentryPlugin,
    ['expo-build-properties', {android: {extraMavenRepos: [NOTIFEE_MAVEN_FOLDER]}}],
    [
      'expo-image-picker',
      {
        photosPermission: 'Attach a photo to a complaint or question.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', {supportedLocales: ['en', 'hi']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find the centres nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    [
      'expo-splash-screen',
      {image: './assets/splash.png', imageWidth: 128, backgroundColor: ACCENT},
    ],
    ['react-native-maps', {androidGoogleMapsApiKey: androidMapsKey}],
  ],
};

export default config;
