import { createNativeError } from "@/test/platform/fakeBlePlxModule";

import { DeviceEventEmitter, PermissionsAndroid, Platform } from "react-native";
import { ScanMode } from "react-native-ble-plx";

import { emitAppState } from "@/test/platform/appState";
import { createTestRadio } from "@/test/platform/testRadio";

function startScan(radio) {
  const advertisements = [];
  const errorCodes = [];
  const stopScan = radio.scan(
    (advertisement) => advertisements.push(advertisement),
    (error) => errorCodes.push(error.code),
  );
  return { advertisements, errorCodes, stopScan };
}

function emitScanError(errorCode) {
  DeviceEventEmitter.emit("ScanEvent", [
    createNativeError({ errorCode }).message,
    null,
  ]);
}

describe("scan", () => {
  test("concurrent callers share one unfiltered native scan", async () => {
    const { radio, clock, nativeModule } = createTestRadio();

    startScan(radio);
    startScan(radio);
    await clock.advance(0);

    expect(nativeModule.startDeviceScan.mock.calls).toEqual([
      [null, { allowDuplicates: true, scanMode: ScanMode.LowLatency }],
    ]);
  });

  test("decodes base64 and expands service UUIDs", async () => {
    const { radio, clock } = createTestRadio();
    const { advertisements } = startScan(radio);
    await clock.advance(0);

    DeviceEventEmitter.emit("ScanEvent", [
      null,
      { id: "A", manufacturerData: "mQQF", serviceData: { FCD2: "QA==" } },
    ]);

    expect(advertisements.at(-1)).toMatchObject({
      manufacturerData: Uint8Array.of(0x99, 0x04, 0x05),
      serviceData: {
        "0000fcd2-0000-1000-8000-00805f9b34fb": Uint8Array.of(0x40),
      },
    });
  });

  test("restarting every second starts at most 5 native scans in 30 s", async () => {
    const { radio, clock, nativeModule } = createTestRadio();

    for (let index = 0; index < 30; index++) {
      const { stopScan } = startScan(radio);
      await clock.advance(100);
      stopScan();
      await clock.advance(900);
    }

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(5);
  });

  test("stops an unused native scan at once in the background", async () => {
    const { radio, clock, nativeModule } = createTestRadio();
    const { stopScan } = startScan(radio);
    await clock.advance(0);
    stopScan();
    await clock.advance(0);
    nativeModule.stopDeviceScan.mockClear();

    emitAppState("background");
    await clock.advance(0);

    expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  test("waits while the state is unknown", async () => {
    const { radio, clock, nativeModule } = createTestRadio();
    nativeModule.state.mockResolvedValue("Unknown");
    startScan(radio);
    await clock.advance(1000);
    expect(nativeModule.startDeviceScan).not.toHaveBeenCalled();

    DeviceEventEmitter.emit("StateChangeEvent", "PoweredOn");
    await clock.advance(0);

    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  test("fails when Bluetooth is off", async () => {
    const { radio, clock, simulatedRadio } = createTestRadio();
    simulatedRadio.updateSettings({ isPoweredOn: false });

    const { errorCodes } = startScan(radio);
    await clock.advance(0);

    expect(errorCodes).toEqual(["bluetoothOff"]);
  });

  test.each([
    [0, "scanFailed"],
    [100, "bluetoothUnsupported"],
    [101, "permissionDenied"],
    [102, "bluetoothOff"],
    [600, "scanFailed"],
    [601, "locationServicesOff"],
  ])("maps error %i to %s", async (errorCode, expectedCode) => {
    const { radio, clock } = createTestRadio();
    const { errorCodes } = startScan(radio);
    await clock.advance(0);

    emitScanError(errorCode);

    expect(errorCodes).toEqual([expectedCode]);
  });

  test("a restart after an error leaves one native listener", async () => {
    const { radio, clock } = createTestRadio();
    startScan(radio);
    await clock.advance(0);
    emitScanError(600);

    startScan(radio);
    await clock.advance(0);

    expect(DeviceEventEmitter.listenerCount("ScanEvent")).toBe(1);
  });
});

test("reports a resetting adapter as unknown, not as off", async () => {
  const { radio, clock } = createTestRadio();
  const states = [];
  radio.onStateChange((state) => states.push(state));
  await clock.advance(0);

  DeviceEventEmitter.emit("StateChangeEvent", "Resetting");

  expect(states).toEqual(["on", "unknown"]);
});

if (Platform.OS === "ios") {
  test.each([true, false])(
    "derives permission %s from the state",
    async (isPermissionGranted) => {
      const { radio, simulatedRadio } = createTestRadio();
      simulatedRadio.updateSettings({ isPermissionGranted });

      expect(await radio.requestPermission()).toBe(isPermissionGranted);
    },
  );
}

if (Platform.OS === "android") {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;

  test.each([
    [30, [ACCESS_FINE_LOCATION]],
    [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ])("API level %i requests %j", async (apiLevel, expectedPermissions) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);

    await createTestRadio().radio.requestPermission();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(
      expectedPermissions,
    );
  });

  test("one refused permission denies access", async () => {
    const { radio } = createTestRadio();
    PermissionsAndroid.requestMultiple.mockResolvedValue({
      [BLUETOOTH_SCAN]: "granted",
      [BLUETOOTH_CONNECT]: "never_ask_again",
    });

    expect(await radio.requestPermission()).toBe(false);
  });

  test("connect fails without permission although the adapter is on", async () => {
    const { connectFloorLogger } = createTestRadio();
    PermissionsAndroid.check.mockResolvedValue(false);

    await expect(connectFloorLogger()).rejects.toMatchObject({
      code: "permissionDenied",
    });
  });
}
