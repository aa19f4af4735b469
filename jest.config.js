// A zone with daylight saving time, so that local-midnight logic is exercised.
process.env.TZ = "America/New_York";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

// Suites without React skip the React Native preset, which takes 40 s on a cold cache.
const nodeProject = {
  displayName: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  moduleNameMapper,
  transform: {
    "\\.m?[jt]s$": [
      "babel-jest",
      {
        configFile: false,
        presets: ["@babel/preset-typescript"],
        plugins: ["@babel/plugin-transform-modules-commonjs"],
      },
    ],
  },
  transformIgnorePatterns: ["/node_modules/(?!d3-|internmap)"],
};

function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.tsx"],
    moduleNameMapper: {
      ...moduleNameMapper,
      // The source that Metro bundles. Babel does not find the worklets in the CommonJS build.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/support/nativeViewMocks.ts",
    ],
    transform: {
      "\\.mjs$": transform["\\.[jt]sx?$"],
      // Only Metro compiles global.css; Jest treats it as an asset.
      "\\.css$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
      "/node_modules/(?!.*(react-native|expo|react-navigation|nativewind|flash-list|d3-|internmap))",
    ],
  };
}

module.exports = {
  // On a cold cache, the first screen test also transforms React Native.
  testTimeout: 180_000,
  projects: [
    nodeProject,
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
