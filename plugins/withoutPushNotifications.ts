import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const DISABLED_FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/**
 * Undoes the push set-up that expo-notifications adds; the app's notifications are local. Mods run
 * in reverse order of registration, so this must be applied before that library's plugin.
 */
export const withoutPushNotifications: ConfigPlugin = (config) => {
  const iosConfig = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of DISABLED_FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return modConfig;
  });
};
