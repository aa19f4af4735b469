import { findScannedLogger } from "@/database/loggers/scannedLoggers";
import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import { LoggerError } from "@/utils/loggerError";

let app: TestApp;

beforeEach(async () => {
  app = await createTestServices();
});

async function startScan() {
  const stopScan = app.services.scan.startScan();
  await app.clock.advance(1_000);
  return stopScan;
}

function getScanState() {
  return app.services.scan.store.getState();
}

function listResults() {
  const state = getScanState();
  return state.status === "scanning" ? state.results : [];
}

function listSerials() {
  return listResults().map(({ serial }) => serial);
}

async function countUpdates(durationMs: number) {
  const listener = jest.fn();
  app.services.scan.store.subscribe(listener);
  await app.clock.advance(durationMs);
  return listener.mock.calls.length;
}

test("a result has the logger's model, serial and signal strength", async () => {
  await startScan();
  expect(listResults()[0]).toMatchObject({
    model: "floor",
    serial: app.simulated.floor.serial,
    rssi: -48,
  });
});

test("a logger found later is listed last, whatever its signal", async () => {
  app.simulated.floor.setHidden(true);
  await startScan();
  const earlierSerials = listSerials();
  app.simulated.floor.setHidden(false);
  await app.clock.advance(2_000);
  expect(listSerials()).toEqual([
    ...earlierSerials,
    app.simulated.floor.serial,
  ]);
});

test("results are published once a second", async () => {
  await startScan();
  expect(await countUpdates(10_000)).toBe(10);
});

test("times out after 20 s without a result", async () => {
  app.radio.updateSettings({ areLoggersHidden: true });
  app.services.scan.startScan();
  await app.clock.advance(19_999);
  expect(getScanState().status).toBe("scanning");
  await app.clock.advance(1);
  expect(getScanState().status).toBe("timedOut");
});

test("does not time out once a logger is found", async () => {
  await startScan();
  await app.clock.advance(30_000);
  expect(getScanState().status).toBe("scanning");
});

test("a retry after the timeout finds a logger", async () => {
  app.radio.updateSettings({ areLoggersHidden: true });
  await startScan();
  await app.clock.advance(20_000);
  app.radio.updateSettings({ areLoggersHidden: false });
  app.services.scan.retryScan();
  await app.clock.advance(1_000);
  expect(listSerials()).toContain(app.simulated.floor.serial);
});

test.each([
  ["bluetoothOff", { isPoweredOn: false }],
  ["permissionDenied", { isPermissionGranted: false }],
])("fails with %s", async (code, settings) => {
  app.radio.updateSettings(settings);
  await startScan();
  await app.clock.advance(30_000);
  expect(getScanState()).toMatchObject({ status: "failed", error: { code } });
});

test("fails with an error that the radio reports during the scan", async () => {
  const scanSpy = jest.spyOn(app.radio, "scan");
  await startScan();
  const [[, reportScanError]] = scanSpy.mock.calls;
  const error = new LoggerError("scanFailed", "Injected failure");
  reportScanError(error);
  await app.clock.advance(2_000);
  expect(getScanState()).toEqual({ status: "failed", error });
});

test("restarts when Bluetooth is turned on", async () => {
  app.radio.updateSettings({ isPoweredOn: false });
  await startScan();
  app.radio.updateSettings({ isPoweredOn: true });
  await app.clock.advance(1_000);
  expect(listSerials()).toContain(app.simulated.floor.serial);
});

test("a retry requests a denied permission again", async () => {
  jest.spyOn(app.radio, "requestPermission").mockResolvedValueOnce(false);
  await startScan();
  app.services.scan.retryScan();
  await app.clock.advance(1_000);
  expect(listSerials()).toContain(app.simulated.floor.serial);
});

test("a stopped scan does not restart on a return to the foreground", async () => {
  const stopScan = await startScan();
  stopScan();
  app.ports.device.setForeground(false);
  app.ports.device.setForeground(true);
  expect(await countUpdates(30_000)).toBe(0);
});

test("pauses while the app is in the background", async () => {
  await startScan();
  app.ports.device.setForeground(false);
  expect(await countUpdates(30_000)).toBe(0);
  app.ports.device.setForeground(true);
  expect(await countUpdates(2_000)).toBeGreaterThan(0);
});

describe.each(Object.entries(SIMULATED_LOGGER_FACTORIES))(
  "a scanned %s logger, once added,",
  (_kind, createLogger) => {
    async function addScanResult() {
      app.radio.loggers.splice(0, Infinity, createLogger(app.clock));
      const stopScan = await startScan();
      const [result] = listResults();
      stopScan();
      const logger = await app.clock.runUntilSettled(
        app.services.links.addLogger(result, new AbortController().signal),
      );
      return { result, logger };
    }

    test("is matched to its scan result", async () => {
      const { result, logger } = await addScanResult();
      expect(
        await app.services.database.read((db) => findScannedLogger(db, result)),
      ).toEqual(logger);
    });

    test("delivers live values", async () => {
      const { logger } = await addScanResult();
      app.services.links.holdLinks([logger.id], "single");
      await app.clock.advance(15_000);
      const [liveValue] = Object.values(app.services.live.store.getState());
      expect(liveValue).toMatchObject({
        rh: expect.any(Number),
        tempC: expect.any(Number),
      });
    });
  },
);
