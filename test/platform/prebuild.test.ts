// Generates the native projects in a temporary copy and reads them. Nothing is compiled.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { XML } from "expo/config-plugins";

import { LIGHT_COLORS } from "@/constants/theme";
import { runExpo } from "@/scripts/runExpo";

const projectDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), "stillgrain-prebuild-"),
);

beforeAll(() => {
  for (const entryName of ["app.json", "package.json", "assets", "plugins"]) {
    fs.cpSync(entryName, path.join(projectDirectory, entryName), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runExpo(["prebuild", "--no-install"], projectDirectory);
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readAndroidFile(filePath) {
  return fs.readFileSync(
    path.join(projectDirectory, "android/app/src", filePath),
    "utf8",
  );
}

function readIosFile(filePath) {
  return fs.readFileSync(
    path.join(projectDirectory, "ios/Stillgrain", filePath),
    "utf8",
  );
}

async function readManifest(sourceSet) {
  const { manifest } = await XML.parseXMLAsync(
    readAndroidFile(`${sourceSet}/AndroidManifest.xml`),
  );
  return manifest;
}

function getAttributesByName(elements) {
  return Object.fromEntries(
    elements.map(({ $ }) => [
      $["android:name"].replace("android.permission.", ""),
      $,
    ]),
  );
}

async function readPermissions(sourceSet, tagName = "uses-permission") {
  return getAttributesByName((await readManifest(sourceSet))[tagName]);
}

describe("Android", () => {
  test("removes INTERNET from release builds only", async () => {
    expect((await readPermissions("release")).INTERNET["tools:node"]).toBe(
      "remove",
    );
    expect(
      (await readPermissions("main")).INTERNET["tools:node"],
    ).toBeUndefined();
  });

  test("keeps only the permissions that the app uses, counting those of Expo's modules", async () => {
    const moduleManifests = fs
      .readdirSync("node_modules")
      .filter((packageName) => packageName.startsWith("expo"))
      .map(
        (packageName) =>
          `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
      )
      .filter((manifestPath) => fs.existsSync(manifestPath));
    const declared = await readPermissions("main");
    for (const manifestPath of moduleManifests) {
      const { manifest } = await XML.parseXMLAsync(
        fs.readFileSync(manifestPath, "utf8"),
      );
      Object.assign(
        declared,
        getAttributesByName(manifest["uses-permission"] ?? []),
      );
    }
    const removed = await readPermissions("release");

    expect(
      Object.keys(declared)
        .filter((name) => !removed[name])
        .sort(),
    ).toEqual([
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "POST_NOTIFICATIONS",
      "VIBRATE",
    ]);
  });

  test("needs no location permission from Android 12", async () => {
    const { BLUETOOTH_SCAN } = await readPermissions("main");

    expect(BLUETOOTH_SCAN["android:usesPermissionFlags"]).toBe(
      "neverForLocation",
    );
    expect(
      await readPermissions("main", "uses-permission-sdk-23"),
    ).toMatchObject({
      ACCESS_COARSE_LOCATION: { "android:maxSdkVersion": "30" },
      ACCESS_FINE_LOCATION: { "android:maxSdkVersion": "30" },
    });
  });

  test("disables backup in the manifest", async () => {
    expect((await readManifest("main")).application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])(
    "excludes the files directory from %s",
    async (section) => {
      const rules = await XML.parseXMLAsync(
        readAndroidFile("main/res/xml/data_extraction_rules.xml"),
      );

      expect(rules["data-extraction-rules"][section][0].exclude).toContainEqual(
        { $: { domain: "file", path: "." } },
      );
    },
  );

  test("disables Firebase auto-init", async () => {
    const [application] = (await readManifest("main")).application;

    expect(getAttributesByName(application["meta-data"])).toMatchObject({
      firebase_messaging_auto_init_enabled: { "android:value": "false" },
      firebase_analytics_collection_enabled: { "android:value": "false" },
    });
  });

  test("has a monochrome launcher icon", () => {
    expect(
      readAndroidFile("main/res/mipmap-anydpi-v26/ic_launcher.xml"),
    ).toContain("<monochrome");
  });

  test.each([
    ["splashscreen_background", "band"],
    ["iconBackground", "band"],
    ["activityBackground", "band"],
    ["notification_icon_color", "accent"],
  ])("%s equals the theme's %s colour", (resourceName, colorName) => {
    expect(readAndroidFile("main/res/values/colors.xml")).toContain(
      `"${resourceName}">${LIGHT_COLORS[colorName]}<`,
    );
  });
});

// Expo does not generate an iOS project on Windows.
const describeIos = process.platform === "win32" ? describe.skip : describe;

describeIos("iOS", () => {
  test("has no entitlement, push included", () => {
    expect(readIosFile("Stillgrain.entitlements")).not.toContain("<key>");
  });

  test("declares only Bluetooth and the development client's local network permission", () => {
    expect(readIosFile("Info.plist").match(/NS\w+UsageDescription/g)).toEqual([
      "NSBluetoothAlwaysUsageDescription",
      "NSLocalNetworkUsageDescription",
    ]);
  });

  test("declares no background mode", () => {
    expect(readIosFile("Info.plist")).not.toContain("UIBackgroundModes");
  });

  test("excludes Documents from iCloud backup at launch", () => {
    expect(readIosFile("AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*startReactNative/s,
    );
  });
});
