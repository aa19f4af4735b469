import { LINGER_MS } from "@/services/links/ConnectionPool";
import { createAppWithLogger } from "@/test/links/linkFixtures";
import { createTestServices } from "@/test/support/testServices";
import { LoggerError } from "@/utils/loggerError";

const CONNECTED = { state: "connected", failure: null };

let app: Awaited<ReturnType<typeof createAppWithLogger>>;

beforeEach(async () => {
  app = await createAppWithLogger();
});

describe("holding a link", () => {
  test("reports connecting, then connected", async () => {
    app.radio.updateSettings({ connectDelayMs: 500 });
    await app.holdLink();
    expect(app.getStatus()?.state).toBe("connecting");
    await app.clock.advance(500);
    expect(app.getStatus()).toEqual(CONNECTED);
  });

  test("two holds share one attempt", async () => {
    app.radio.updateSettings({ connectDelayMs: 500 });
    await app.holdLink();
    await app.holdLink();
    await app.clock.advance(500);
    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test("a hold within the linger reuses the link", async () => {
    const releaseLink = await app.holdLink();
    releaseLink();
    await app.clock.advance(LINGER_MS - 1);
    await app.holdLink();
    await app.clock.advance(LINGER_MS);
    expect(app.getStatus()).toEqual(CONNECTED);
    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test("a released link closes after the linger", async () => {
    const releaseLink = await app.holdLink();
    releaseLink();
    await app.clock.advance(LINGER_MS);
    expect(app.simulatedLogger.isConnected()).toBe(false);
  });
});

describe("reconnecting", () => {
  test("a drop is published as the failure", async () => {
    await app.holdLink();
    app.simulatedLogger.dropLink();
    await app.clock.advance(0);
    expect(app.getStatus()).toMatchObject({
      state: "disconnected",
      failure: { code: "linkDropped" },
    });
  });

  test("a dropped link reopens after a second", async () => {
    await app.holdLink();
    app.simulatedLogger.dropLink();
    await app.clock.advance(1_000);
    expect(app.getStatus()).toEqual(CONNECTED);
  });

  test("the retry delay doubles up to 15 s", async () => {
    const startTimeMs = app.clock.getTimeMs();
    const attemptSeconds: number[] = [];
    app.connectSpy.mockImplementation(async () => {
      attemptSeconds.push((app.clock.getTimeMs() - startTimeMs) / 1000);
      throw new LoggerError("outOfRange", "Injected failure");
    });
    await app.holdLink();
    await app.clock.advance(45_000);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 30, 45]);
  });

  test("turning Bluetooth off is published as the failure", async () => {
    await app.holdLink();
    app.radio.updateSettings({ isPoweredOn: false });
    await app.clock.advance(0);
    expect(app.getStatus()?.failure).toMatchObject({ code: "bluetoothOff" });
  });

  test("turning Bluetooth on skips the backoff", async () => {
    app.radio.updateSettings({ isPoweredOn: false });
    await app.holdLink();
    await app.clock.advance(31_000);
    app.radio.updateSettings({ isPoweredOn: true });
    await app.clock.advance(0);
    expect(app.getStatus()).toEqual(CONNECTED);
  });
});

describe("the background", () => {
  test("closes a held link without waiting for a timer", async () => {
    await app.holdLink();
    app.ports.device.setForeground(false);
    await app.clock.advance(0);
    expect(app.simulatedLogger.isConnected()).toBe(false);
  });

  test("aborts an attempt and starts no other", async () => {
    app.radio.updateSettings({ connectDelayMs: 500 });
    await app.holdLink();
    app.ports.device.setForeground(false);
    await app.clock.advance(60_000);
    expect(app.simulatedLogger.isConnected()).toBe(false);
    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test("a held link reopens on return", async () => {
    await app.holdLink();
    app.ports.device.setForeground(false);
    await app.clock.advance(60_000);
    app.ports.device.setForeground(true);
    await app.clock.advance(0);
    expect(app.getStatus()).toEqual(CONNECTED);
  });
});

describe("permission", () => {
  test("launching and holding no logger does not touch the radio", async () => {
    const { radio, restartApp, clock } = await createTestServices();
    const stateSpy = jest.spyOn(radio, "onStateChange");
    const permissionSpy = jest.spyOn(radio, "requestPermission");
    const { links } = await restartApp();
    links.holdLinks([], "combined");
    await clock.advance(60_000);
    expect(stateSpy).not.toHaveBeenCalled();
    expect(permissionSpy).not.toHaveBeenCalled();
  });

  test("is requested by the first hold and not by its retries", async () => {
    const permissionSpy = jest.spyOn(app.radio, "requestPermission");
    app.radio.updateSettings({ isPermissionGranted: false });
    await app.holdLink();
    await app.clock.advance(60_000);
    expect(permissionSpy).toHaveBeenCalledTimes(1);
  });

  test("a denial is published as the failure", async () => {
    app.radio.updateSettings({ isPermissionGranted: false });
    await app.holdLink();
    expect(app.getStatus()?.failure).toMatchObject({
      code: "permissionDenied",
    });
  });

  test("a grant in Android's settings, which changes no radio state, applies on return", async () => {
    jest.spyOn(app.radio, "requestPermission").mockResolvedValueOnce(false);
    await app.holdLink();
    app.ports.device.setForeground(false);
    app.ports.device.setForeground(true);
    await app.clock.advance(0);
    expect(app.getStatus()).toEqual(CONNECTED);
  });
});
