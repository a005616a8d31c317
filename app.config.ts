import type { ExpoConfig } from 'expo/config';

import english from './assets/locales/en.json';
import { version } from './package.json';

const APP_ID = 'app.keeplight';
const LIGHT_BACKGROUND = '#FAFAF9';
const DARK_BACKGROUND = '#1A1A19';

const permissionText = english.ios;
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

/** The required-reason APIs that React Native, SQLite and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Keeplight',
  slug: 'keeplight',
  scheme: 'keeplight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', 'zh-Hans': './assets/locales/zh-Hans.json' },
  // Mounting a Google map without a key crashes the app.
  extra: { hasGoogleMapsKey: googleMapsApiKey !== undefined },

  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // Lets system dialogs and smart album titles follow the user's language.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },

  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // The project template and the libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },

  plugins: [
    'expo-router',
    // Below API 30, Android deletes media without a system confirmation.
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'zh-Hans'] }, supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: permissionText.NSPhotoLibraryUsageDescription,
        savePhotosPermission: permissionText.NSPhotoLibraryAddUsageDescription,
        granularPermissions: ['photo', 'video'],
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionText.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-sensors', { motionPermission: permissionText.NSMotionUsageDescription }],
    [
      // Only the geocoder is used, and on iOS it needs no permission.
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission: false,
        motionUsagePermission: permissionText.NSMotionUsageDescription,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    './plugins/withoutBarcodeDownload',
    './plugins/withoutDataExtraction',
    './plugins/withoutMlKitMetrics',
  ],
};

export default config;
