// Removes from Android release builds the permissions that Expo's template and the libraries declare
// but the app does not use. Debug builds keep them, because they load JavaScript over the network.
const withAndroidXmlFile = require("./withAndroidXmlFile");

const UNUSED_PERMISSIONS = [
  // Expo's template and expo-file-system
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-notifications: scheduling, Firebase and the install referrer
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications: launcher badges
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

module.exports = function withoutUnusedPermissions(config) {
  return withAndroidXmlFile(config, {
    filePath: "release/AndroidManifest.xml",
    xml: {
      manifest: {
        $: {
          "xmlns:android": "http://schemas.android.com/apk/res/android",
          "xmlns:tools": "http://schemas.android.com/tools",
        },
        "uses-permission": UNUSED_PERMISSIONS.map((name) => ({
          $: { "android:name": name, "tools:node": "remove" },
        })),
      },
    },
  });
};
