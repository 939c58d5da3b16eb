import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withoutPushNotifications } from './plugins/withoutPushNotifications';
import { withoutReleaseNetworkAccess } from './plugins/withoutReleaseNetworkAccess';
import { darkColors, lightColors } from './src/design-system/tokens/colors';
import { CHIME_SOUNDS } from './src/domain/settings';

const APPLICATION_ID = 'app.lessonarc';

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Lesson Arc',
  slug: 'lesson-arc',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icons/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets a segment's notification through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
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
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: lightColors.primary,
    },
    // Without an exact alarm, Android may deliver a segment's notification minutes late.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      {
        // ML Kit's Gemini Nano client needs API 26, and finds this class by reflection.
        android: {
          minSdkVersion: 26,
          extraProguardRules:
            '-keep class com.google.mlkit.common.internal.CommonComponentRegistrar { *; }',
        },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: lightColors.primary,
        sounds: CHIME_SOUNDS.map((sound) => `./assets/sounds/${sound}.wav`),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 200,
        backgroundColor: lightColors.background,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: darkColors.background },
      },
    ],
  ],
};

export default withoutPushNotifications(withoutReleaseNetworkAccess(config));
