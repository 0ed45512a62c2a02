const path = require('node:path');
const amharic = require('./config/am.json');
const english = require('./config/en.json');
const { version } = require('./package.json');
const { backgroundColor, petalColor } = require('./src/theme/daisy.json');

const APPLICATION_ID = 'et.adey.app';

// Absolute, because the dev workspace loads this config from another directory.
const resolvePath = (relativePath) => path.join(__dirname, relativePath);
const notificationIcon = resolvePath('assets/notification-icon.png');

// This plugin only uploads source maps, and it fails a release build that has no Sentry project.
const { SENTRY_ORG: organization, SENTRY_PROJECT: project } = process.env;
const sentryPlugins =
  organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Adey',
  slug: 'adey',
  scheme: 'adey',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor,
  primaryColor: petalColor,
  icon: resolvePath('assets/icon.png'),
  locales: { am: amharic, en: english },
  experiments: { baseUrl: '/app' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy cached trips and addresses off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/monochrome-icon.png'),
      backgroundColor,
    },
    permissions: [
      // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // An inexact pre-order reminder can arrive after the claim has lapsed.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    favicon: resolvePath('assets/favicon.png'),
    themeColor: backgroundColor,
  },
  plugins: [
    resolvePath('config/without-unused-ios-capabilities.js'),
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['am', 'en'] }],
    [
      'expo-location',
      {
        // Tracking starts in the foreground, so neither platform needs the "always" permission.
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    [
      'expo-notifications',
      {
        icon: notificationIcon,
        color: petalColor,
        sounds: ['assets/sounds/offer.wav', 'assets/sounds/chime.wav'].map(resolvePath),
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: resolvePath('assets/splash-icon.png'), imageWidth: 120, backgroundColor },
    ],
    // Android's map view crashes without this key, although it shows only Mapbox tiles.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_SDK_KEY }],
    [
      resolvePath('config/with-release-settings-check.js'),
      ['ANDROID_MAPS_SDK_KEY', 'EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_MAPBOX_TOKEN'],
    ],
    ...sentryPlugins,
  ],
};
