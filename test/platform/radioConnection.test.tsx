import { createNativeError } from "@/test/platform/fakeBlePlxModule";

import { DeviceEventEmitter } from "react-native";
import { fullUUID } from "react-native-ble-plx";

import { emitAppState } from "@/test/platform/appState";
import { createTestRadio } from "@/test/platform/testRadio";
import { CancelledError } from "@/utils/errors";

const BATTERY_LEVEL = {
  serviceUuid: fullUUID("180f"),
  characteristicUuid: fullUUID("2a19"),
};
const GATT_133_ERROR = createNativeError({
  errorCode: 201,
  androidErrorCode: 133,
});

async function createTestConnection() {
  const testRadio = createTestRadio();
  const connection = await testRadio.connectFloorLogger();
  const onDrop = jest.fn();
  connection.onDrop(onDrop);
  return { ...testRadio, connection, onDrop };
}

describe("connect", () => {
  test("passes a timeout", async () => {
    const { nativeModule } = await createTestConnection();

    expect(nativeModule.connectToDevice.mock.lastCall[1]).toEqual({
      timeout: 25_000,
    });
  });

  test("succeeds after GATT status 133", async () => {
    const { nativeModule, connectFloorLogger } = createTestRadio();
    nativeModule.connectToDevice.mockRejectedValueOnce(GATT_133_ERROR);

    const connection = await connectFloorLogger();

    expect(connection.hasCharacteristic(BATTERY_LEVEL)).toBe(true);
  });

  test("fails after three attempts", async () => {
    const { nativeModule, connectFloorLogger } = createTestRadio();
    nativeModule.connectToDevice.mockRejectedValue(GATT_133_ERROR);

    await expect(connectFloorLogger()).rejects.toMatchObject({
      code: "outOfRange",
    });
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(3);
  });

  test.each([0, 2, 3, 5, 200, 204])(
    "maps error %i to outOfRange",
    async (errorCode) => {
      const { nativeModule, connectFloorLogger } = createTestRadio();
      nativeModule.connectToDevice.mockRejectedValue(
        createNativeError({ errorCode }),
      );

      await expect(connectFloorLogger()).rejects.toMatchObject({
        code: "outOfRange",
      });
    },
  );

  test("an abort ends a pending attempt without waiting", async () => {
    const { radio, clock, simulatedRadio } = createTestRadio();
    simulatedRadio.updateSettings({ connectDelayMs: 20_000 });
    const controller = new AbortController();
    const attempt = radio.connect("A", controller.signal);
    await clock.advance(1000);

    controller.abort();

    await expect(attempt).rejects.toBeInstanceOf(CancelledError);
  });

  test("runs one attempt per device at a time", async () => {
    const { radio, clock, nativeModule, simulatedRadio } = createTestRadio();
    simulatedRadio.updateSettings({ connectDelayMs: 20_000 });

    void Promise.allSettled(
      ["A", "A", "B"].map((id) =>
        radio.connect(id, new AbortController().signal),
      ),
    );
    await clock.advance(1000);

    expect(nativeModule.connectToDevice.mock.calls.map(([id]) => id)).toEqual([
      "A",
      "B",
    ]);
  });
});

describe("read and write", () => {
  test.each([
    [{ errorCode: 3 }, "timeout"],
    [{ errorCode: 205 }, "linkDropped"],
    [{ errorCode: 402 }, "operationFailed"],
    [{ errorCode: 402, attErrorCode: 5 }, "pairingRequired"],
    [{ errorCode: 402, attErrorCode: 15 }, "pairingRequired"],
    [{ errorCode: 402, androidErrorCode: 137 }, "pairingRequired"],
    [{ errorCode: 404 }, "unsupportedDevice"],
  ])("maps %j to %s", async (fields, code) => {
    const { nativeModule, connection } = await createTestConnection();
    nativeModule.readCharacteristicForDevice.mockRejectedValue(
      createNativeError(fields),
    );

    await expect(connection.read(BATTERY_LEVEL)).rejects.toMatchObject({
      code,
    });
  });

  test("retries a read that timed out", async () => {
    const { nativeModule, connection, simulated } =
      await createTestConnection();
    simulated.floor.setBatteryPct(42);
    nativeModule.readCharacteristicForDevice.mockRejectedValueOnce(
      createNativeError({ errorCode: 3 }),
    );

    expect([...(await connection.read(BATTERY_LEVEL))]).toEqual([42]);
  });

  test("a pairing prompt during a read keeps the app in the foreground", async () => {
    const { nativeModule, connection, clock, foreground } =
      await createTestConnection();
    nativeModule.readCharacteristicForDevice.mockReturnValue(
      new Promise(() => {}),
    );
    void Promise.allSettled([connection.read(BATTERY_LEVEL)]);
    await clock.advance(0);

    emitAppState("background");

    expect(foreground.isForeground).toBe(true);
  });

  test("writes only the bytes of a view", async () => {
    const { nativeModule, connection } = await createTestConnection();
    nativeModule.writeCharacteristicForDevice.mockResolvedValue({});

    await connection.write(
      BATTERY_LEVEL,
      Uint8Array.of(9, 1, 2, 9).subarray(1, 3),
      "withResponse",
    );

    expect(nativeModule.writeCharacteristicForDevice.mock.lastCall).toContain(
      "AQI=",
    );
  });
});

describe("monitor", () => {
  test("reports no error after its removal", async () => {
    const { connection, clock } = await createTestConnection();
    const onError = jest.fn();
    const unsubscribe = connection.monitor(BATTERY_LEVEL, jest.fn(), onError);
    await clock.advance(0);

    unsubscribe();
    await clock.advance(1000);

    expect(onError).not.toHaveBeenCalled();
  });

  test("starts 300 ms after the previous one was removed", async () => {
    const { connection, clock, nativeModule } = await createTestConnection();
    const unsubscribe = connection.monitor(BATTERY_LEVEL, jest.fn(), jest.fn());
    await clock.advance(0);
    unsubscribe();

    connection.monitor(BATTERY_LEVEL, jest.fn(), jest.fn());

    await clock.advance(299);
    expect(nativeModule.monitorCharacteristicForDevice).toHaveBeenCalledTimes(
      1,
    );
    await clock.advance(1);
    expect(nativeModule.monitorCharacteristicForDevice).toHaveBeenCalledTimes(
      2,
    );
  });
});

describe("drop", () => {
  test("is reported once when both the state and the disconnect event arrive", async () => {
    const { simulatedRadio, onDrop } = await createTestConnection();

    simulatedRadio.updateSettings({ isPoweredOn: false });

    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test("is reported when Bluetooth turns off without a disconnect event", async () => {
    const { onDrop } = await createTestConnection();

    DeviceEventEmitter.emit("StateChangeEvent", "PoweredOff");

    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test("is not reported after close", async () => {
    const { connection, onDrop } = await createTestConnection();

    await connection.close();

    expect(onDrop).not.toHaveBeenCalled();
  });

  test("closing a dropped connection leaves its successor open", async () => {
    const { connection, simulated, connectFloorLogger } =
      await createTestConnection();
    simulated.floor.dropLink();
    const nextConnection = await connectFloorLogger();

    await connection.close();

    expect(await nextConnection.read(BATTERY_LEVEL)).toHaveLength(1);
  });
});
