// index.ts with its real adapters. Only the native modules beneath them are replaced.
import "@/test/platform/fakeBlePlxModule";
import "@/index";

import { render, screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { registerRootComponent } from "expo";
import { NativeModules } from "react-native";

import { openSqlJsConnection } from "@/test/support/sqlJsConnection";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual(
    "@react-native-async-storage/async-storage/jest/async-storage-mock",
  ),
);
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
  getNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ status: "undetermined" }),
  setNotificationHandler() {},
}));
jest.mock("expo-splash-screen");
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

openDatabaseAsync.mockImplementation(async () => {
  const connection = await openSqlJsConnection();
  return {
    prepareAsync: async (sql) => ({
      executeForRawResultAsync: async (params) => ({
        getAllAsync: () => connection.execute(sql, params),
      }),
      finalizeAsync: async () => {},
    }),
  };
});

const [RootComponent] = registerRootComponent.mock.lastCall;

function waitForHomeScreen() {
  return screen.findByText("No locations yet", {}, { timeout: 30_000 });
}

test("hides the splash screen only after start-up", async () => {
  render(<RootComponent />);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await waitForHomeScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("creates no Bluetooth manager at launch", async () => {
  render(<RootComponent />);
  await waitForHomeScreen();

  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});

test("a remount reuses the running services", async () => {
  render(<RootComponent />);
  await waitForHomeScreen();
  screen.unmount();

  render(<RootComponent />);
  await waitForHomeScreen();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
