const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const projectRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);
config.watchFolders = [projectRoot];
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = withNativeWind(config, {
  input: path.join(projectRoot, "app/global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
