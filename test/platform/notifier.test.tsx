import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { createNotifier } from "@/services/platform/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function createTestNotifier(
  status,
  { channel = null, lastResponse = null } = {},
) {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain: true,
  });
  Notifications.getNotificationChannelAsync.mockImplementation(
    async () => channel,
  );
  Notifications.setNotificationChannelAsync.mockImplementation(
    async (_id, newChannel) => (channel ??= newChannel),
  );
  Notifications.getLastNotificationResponse.mockImplementation(
    () => lastResponse,
  );
  Notifications.clearLastNotificationResponse.mockImplementation(
    () => (lastResponse = null),
  );
  return createNotifier(new ForegroundMonitor());
}

test("shows a banner in the foreground", async () => {
  createTestNotifier("granted");

  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("posts at once on the alerts channel", async () => {
  await createTestNotifier("granted").notify("Kitchen", "62.0 % RH");

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Kitchen", body: "62.0 % RH", sound: true },
    trigger: { channelId: "alerts" },
  });
});

test("posts nothing without permission", async () => {
  await createTestNotifier("denied").notify("Kitchen", "62.0 % RH");

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("reports denied after a refused prompt", async () => {
  expect(await createTestNotifier("denied").requestPermission()).toBe("denied");
});

test("reports a press while the app runs", () => {
  const listener = jest.fn();
  createTestNotifier("granted").onNotificationPress(listener);
  const [emitResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports the press that launched the app to the first subscriber only", () => {
  const notifier = createTestNotifier("granted", { lastResponse: {} });
  const listener = jest.fn();

  notifier.onNotificationPress(listener);
  notifier.onNotificationPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("reports undetermined before Android's first prompt", async () => {
    expect(await createTestNotifier("denied").getPermission()).toBe(
      "undetermined",
    );
  });

  test("reports denied when the user has blocked the channel", async () => {
    const channel = { importance: Notifications.AndroidImportance.NONE };

    expect(
      await createTestNotifier("granted", { channel }).getPermission(),
    ).toBe("denied");
  });
}
