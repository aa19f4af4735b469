const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// Each layer may import only from the layers after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "contexts",
  "services",
  "database",
  "utils",
  "constants",
  "types",
];
const UNSHIPPED_DIRECTORIES = ["dev", "test", "bench", "scripts"];
const DEVICE_PACKAGES = [
  "@react-native-async-storage/async-storage",
  "expo-crypto",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-keep-awake",
  "expo-linking",
  "expo-localization",
  "expo-mail-composer",
  "expo-notifications",
  "expo-print",
  "expo-sharing",
  "expo-sqlite",
  "react-native-ble-plx",
];

const devicePackageRestriction = {
  group: DEVICE_PACKAGES,
  message: "Only services/platform imports device packages.",
};
const iconBarrelRestriction = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>; the barrel adds 2.6 MB.",
};
const zodEntryRestriction = {
  regex: "^zod(?!/v3$)",
  message: "Import zod/v3; each other entry point adds 0.55 MB of locales.",
};
const reactRestriction = {
  group: ["react", "react-native"],
  message: "This layer is plain TypeScript and must run in Node.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc checks these; the rules would parse every imported package again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-empty": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["index.ts", ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
            })),
            { target: ["index.ts", ...LAYERS], from: UNSHIPPED_DIRECTORIES },
            {
              target: [
                "{app,components,hooks,contexts}/**",
                "services/*.ts",
                "services/!(platform)/**",
              ],
              from: "services/platform",
              message: "Only entry points import services/platform.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{app,components,hooks,contexts}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            devicePackageRestriction,
            iconBarrelRestriction,
            zodEntryRestriction,
          ],
        },
      ],
    },
  },
  {
    files: ["{services,database,utils,constants}/**/*.ts"],
    ignores: ["services/platform/**"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            devicePackageRestriction,
            reactRestriction,
            zodEntryRestriction,
          ],
        },
      ],
    },
  },
]);
