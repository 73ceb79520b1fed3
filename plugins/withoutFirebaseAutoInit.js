const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const FIREBASE_FLAG_NAMES = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

/**
 * expo-notifications links Firebase Messaging, which local notifications do not use.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutFirebaseAutoInit(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flagName of FIREBASE_FLAG_NAMES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, "false");
    }
    return modConfig;
  });
};
