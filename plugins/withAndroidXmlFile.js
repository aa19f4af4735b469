const path = require("node:path");

const { withDangerousMod, XML } = require("expo/config-plugins");

/** Writes `xml`, an xml2js object, to `filePath` under android/app/src. */
module.exports = function withAndroidXmlFile(config, { filePath, xml }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, "app/src", filePath),
        xml,
      });
      return modConfig;
    },
  ]);
};
