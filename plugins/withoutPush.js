// expo-notifications also sets up remote push, but the app raises only local notifications.
// Mods run in reverse order, so app.json must list this plugin before expo-notifications.
const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

const FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutFirebaseAutoInit(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS) {
      addMetaDataItemToMainApplication(application, flag, "false");
    }
    return modConfig;
  });
}

module.exports = function withoutPush(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutFirebaseAutoInit]);
};
