// Keeps the database and the reports out of iCloud backup, Android cloud backup and Android device transfer.
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
} = require("expo/config-plugins");

const withAndroidXmlFile = require("./withAndroidXmlFile");

const ANDROID_DATA_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
];

// Documents holds both the database and the reports. No Expo module sets this flag.
const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents failed: %@", error.localizedDescription)
    }`;

// From Android 12, allowBackup="false" no longer stops device transfer.
function withDataExtractionRules(config) {
  const exclusions = {
    exclude: ANDROID_DATA_DOMAINS.map((domain) => ({
      $: { domain, path: "." },
    })),
  };
  return withAndroidXmlFile(config, {
    filePath: "main/res/xml/data_extraction_rules.xml",
    xml: {
      "data-extraction-rules": {
        "cloud-backup": exclusions,
        "device-transfer": exclusions,
      },
    },
  });
}

function withDataExtractionAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

function withoutICloudBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: "exclude-documents-from-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}

module.exports = function withoutSystemBackup(config) {
  return withPlugins(config, [
    withDataExtractionRules,
    withDataExtractionAttribute,
    withoutICloudBackup,
  ]);
};
