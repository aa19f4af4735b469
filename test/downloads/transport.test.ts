import { SimulatedOpenLogger } from "@/dev/simulator/openProfile/SimulatedOpenLogger";
import { SimulatedRadio } from "@/dev/simulator/SimulatedRadio";
import { createTransport } from "@/services/bluetooth/createTransport";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { VirtualClock } from "@/test/support/VirtualClock";
import type { DiscoveredLogger, LoggerAddress } from "@/types/transport.types";

function createFixture() {
  const clock = new VirtualClock(TEST_START_TIME * 1000);
  const logger = new SimulatedOpenLogger(clock, "ambientV1");
  const neighbor = new SimulatedOpenLogger(clock, "ambientV1", {
    serial: "A1-000002",
  });
  const radio = new SimulatedRadio(clock, [neighbor, logger]);
  const transport = createTransport(radio, clock);
  const abortController = new AbortController();

  function connect(address: LoggerAddress = logger.getAddress()) {
    return clock.runUntilSettled(
      transport.connect(address, {
        signal: abortController.signal,
        onIdentified: async () => {},
        onClockRead: async () => {},
      }),
    );
  }

  return {
    clock,
    logger,
    neighbor,
    radio,
    transport,
    abortController,
    connect,
  };
}

test("a scan keeps a logger's identity and values when a packet carries only its name", async () => {
  const { clock, logger, transport } = createFixture();
  const packets = [
    ...logger.getAdvertisementPackets(),
    { localName: "Ambient" },
  ];
  logger.getAdvertisementPackets = () => packets;
  const found: DiscoveredLogger[] = [];

  transport.scan((discovered) => found.push(discovered), jest.fn());
  await clock.advance(0);

  const expected = {
    ...logger.getAddress(),
    measurements: logger.getLiveMeasurements(),
  };
  expect(found.slice(1)).toMatchObject([expected, expected]);
});

test("without a Bluetooth id, the logger is found by its serial", async () => {
  const { logger, connect } = createFixture();

  const link = await connect({ ...logger.getAddress(), bluetoothId: null });

  expect(link.bluetoothId).toBe(logger.getAddress().bluetoothId);
});

test("another logger under the stored Bluetooth id is disconnected with its clock untouched", async () => {
  const { logger, neighbor, connect } = createFixture();
  neighbor.setClockOffset(500);

  const link = await connect({
    ...logger.getAddress(),
    bluetoothId: neighbor.getAddress().bluetoothId,
  });

  expect(link.serial).toBe(logger.serial);
  expect(neighbor.isConnected()).toBe(false);
  expect(neighbor.getLoggerTime()).toBe(TEST_START_TIME + 500);
});

test("a provisional serial is replaced by the one that the logger reports", async () => {
  const { logger, connect } = createFixture();

  const link = await connect({
    ...logger.getAddress(),
    serial: "1592",
    isSerialProvisional: true,
  });

  expect(link.serial).toBe("A1-031592");
});

test("an abort ends the scan for a serial", async () => {
  const { clock, logger, abortController, connect } = createFixture();
  logger.setHidden(true);
  clock.startTimer(1_000, () => abortController.abort());

  await expect(connect()).rejects.toMatchObject({ name: "CancelledError" });
});

test("with Bluetooth off, connect reports that and not the range", async () => {
  const { radio, connect } = createFixture();
  radio.updateSettings({ isPoweredOn: false });

  await expect(connect()).rejects.toMatchObject({ code: "bluetoothOff" });
});

test("a drop listener added after the drop is still called", async () => {
  const { clock, logger, connect } = createFixture();
  const link = await connect();
  const onDrop = jest.fn();

  logger.dropLink();
  link.onDrop(onDrop);
  await clock.advance(0);

  expect(onDrop).toHaveBeenCalledTimes(1);
});

test("ambient V1 refuses an interval outside its shorter list", async () => {
  const link = await createFixture().connect();

  expect((await link.readCapabilities()).supportedIntervalMinutes).toEqual([
    15, 30, 60, 360, 1440,
  ]);
  await expect(link.writeInterval(5)).rejects.toMatchObject({
    code: "writeRejected",
  });
});

test("a simulated radio restored from JSON holds the same records", async () => {
  const { clock, logger, radio } = createFixture();
  logger.holdRecords(100);
  logger.overrideValues({ rh: 70 });
  logger.changeBattery();
  const restoredLogger = new SimulatedOpenLogger(clock, "ambientV1");

  new SimulatedRadio(clock, [restoredLogger]).restoreSnapshot(
    JSON.parse(JSON.stringify(radio.getSnapshot())),
  );
  await clock.advance(3_600_000);

  expect(restoredLogger.log.listRecords()).toHaveLength(104);
  expect(restoredLogger.log.listRecords()).toEqual(logger.log.listRecords());
});
