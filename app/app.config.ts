import type { ExpoConfig } from 'expo/config';
import {
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import english from './locales/en.json';
import { version } from './package.json';

const BRAND = '#0D4C92';
const APP_ID = 'org.carehomemessaging.staff';

const config: ExpoConfig = {
  name: 'Care Home Messaging',
  slug: 'care-home-messaging',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './src/assets/icon.png',
  updates: { enabled: false },
  locales: { en: './locales/en.json', de: './locales/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription:
        english.ios.NSLocalNetworkUsageDescription,
      // Plain http is for the development server alone.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/mark.png',
      backgroundColor: BRAND,
    },
    // The template or a library declares these. The system's photo picker needs no permission.
    // DETECT_SCREEN_CAPTURE must stay: expo-screen-capture uses it at every start on Android 14 and later.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './src/assets/icon.png' },
  experiments: {
    // The server shows the browser app below this path.
    baseUrl: process.env.BROWSER_APP_PATH,
    reactCompiler: true,
  },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: english.ios.NSCameraUsageDescription,
        photosPermission: english.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/mark.png',
        imageWidth: 200,
        backgroundColor: BRAND,
      },
    ],
    'expo-background-task',
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};

/** expo-notifications asks for remote push, though the app uses it for the icon badge only. */
const withoutRemotePush: ConfigPlugin = base =>
  withEntitlementsPlist(base, entitlements => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** The picker's camera insists on this permission up to Android 9. The template declares it up to 12. */
const withStorageForOldCamerasOnly: ConfigPlugin = base =>
  withAndroidManifest(base, android => {
    for (const { $ } of android.modResults.manifest['uses-permission'] ?? [])
      if ($['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        Object.assign($, { 'android:maxSdkVersion': '28' });
    return android;
  });

export default withoutRemotePush(withStorageForOldCamerasOnly(config));
