// Jest has no layout engine, so the libraries that measure views get fixed sizes.
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList 2.0.2's own jestSetup refers to an export that no longer exists.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual(
    "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Android's sheet calls getMaterialColors, which jest-expo's mock of the native module lacks.
jest.mock(
  "../../node_modules/@expo/ui/src/jetpack-compose/ExpoUIModule",
  () => ({
    ExpoUIModule: { getMaterialColors: () => ({}) },
  }),
);
