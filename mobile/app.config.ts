import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.ministryrecords.app';
const BRAND_COLOR = '#4338CA';

const apiUrl = process.env.API_URL;

// A native build reads this file again through expo-constants' script. One started from an IDE has
// none of the shell's variables, and would make an app that can reach no server.
if (process.argv[1]?.endsWith('getAppConfig.js') && !/^https?:\/\/./.test(apiUrl ?? '')) {
  throw new Error('Put a line such as API_URL=https://records.example.org/api in mobile/.env.');
}

export default {
  name: 'Ministry Records',
  slug: 'ministry-records',
  scheme: 'ministry-records',
  version: '0.3.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ko: { ios: { CFBundleDisplayName: '사역기록' }, android: { app_name: '사역기록' } },
    en: {
      ios: { CFBundleDisplayName: 'Ministry Records' },
      android: { app_name: 'Ministry Records' },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/glyph.png', backgroundColor: BRAND_COLOR },
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/glyph.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
  ],
  extra: { apiUrl },
} satisfies ExpoConfig;
