import { type Permission, PermissionsAndroid, Platform } from "react-native";

const ANDROID_12_API_LEVEL = 31;

// From Android 12 no location permission is needed, because app.json sets neverForLocation.
function getRequiredPermissions(): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map((permission) =>
      PermissionsAndroid.check(permission),
    ),
  );
  return results.every(Boolean);
}

export async function requestAndroidPermissions(): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple(
    getRequiredPermissions(),
  );
  return Object.values(results).every((result) => result === "granted");
}
