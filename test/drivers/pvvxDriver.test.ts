import { SimulatedPvvxThermometer } from "@/dev/simulator/pvvx/SimulatedPvvxThermometer";
import { formatHex } from "@/services/bluetooth/bytes";
import { createDriverFixture, listValues } from "@/test/drivers/driverFixtures";
import { CancelledError } from "@/utils/errors";

/** Lengths matter: 10 00 erases the MAC. Commands 36 and 56 erase the log and the config. */
const ALLOWED_COMMANDS = {
  readDeviceInfo: /^00$/,
  readMac: /^10$/,
  readClock: /^23$/,
  setClock: /^23.{8}$/,
  startLive: /^33ff$/,
  readLog: /^35.{8}$/,
  stopLog: /^350000$/,
  readConfig: /^55$/,
  writeConfig: /^55.{22}$/,
};

const createFixture = () =>
  createDriverFixture((clock) => new SimulatedPvvxThermometer(clock));

function getCommandName(command: Uint8Array) {
  const hex = formatHex(command);
  return (
    Object.entries(ALLOWED_COMMANDS).find(([, pattern]) =>
      pattern.test(hex),
    )?.[0] ?? hex
  );
}

test("all operations together send exactly the allowed commands", async () => {
  const { clock, logger, openLink, downloadHistory } = createFixture();
  logger.holdRecords(700);

  const link = await openLink();
  link.subscribeLive(() => {})();
  await clock.runUntilSettled(link.readCapabilities());
  await clock.runUntilSettled(link.writeInterval(15));
  await expect(downloadHistory({ link, cancelAfterCount: 50 })).rejects.toThrow(
    CancelledError,
  );
  logger.armTransferFault({ kind: "lostFrame", afterRecordCount: 100 });
  await downloadHistory({ link });
  await link.close();

  expect(new Set(logger.receivedCommands.map(getCommandName))).toEqual(
    new Set(Object.keys(ALLOWED_COMMANDS)),
  );
});

test("an unchanged interval is not written to flash", async () => {
  const { clock, logger, openLink } = createFixture();
  const link = await openLink();

  await clock.runUntilSettled(link.writeInterval(logger.getIntervalMinutes()));

  expect(logger.receivedCommands.map(getCommandName)).not.toContain(
    "writeConfig",
  );
});

test("an interval of 24 h, which the firmware cannot keep, is refused", async () => {
  const link = await createFixture().openLink();

  await expect(link.writeInterval(1_440)).rejects.toMatchObject({
    code: "writeRejected",
  });
});

test.each([0, 1, 777, 21_267])(
  "the record count of %i is found by bisection",
  async (recordCount) => {
    const { clock, logger, openLink } = createFixture();
    logger.holdRecords(recordCount);
    const link = await openLink();

    expect(await clock.runUntilSettled(link.readCapabilities())).toMatchObject({
      recordCount,
    });
  },
);

test("a command that overtakes the subscription is repeated", async () => {
  const { logger, openLink } = createFixture();
  logger.lostReplyCount = 1;

  expect((await openLink()).serial).toBe(logger.serial);
});

test("a renamed thermometer is found by its MAC among others", async () => {
  const { clock, radio, logger, openLink } = createFixture();
  const secondLogger = new SimulatedPvvxThermometer(clock, {
    serial: "A4:C1:38:00:00:01",
  });
  logger.localName = "Hall";
  secondLogger.localName = "Kitchen";
  radio.loggers.push(secondLogger);

  const link = await openLink({
    ...secondLogger.getAddress(),
    bluetoothId: null,
  });

  expect(link.bluetoothId).toBe(secondLogger.getAddress().bluetoothId);
});

test("a build without history is refused with the advice to install the firmware", async () => {
  const { logger, openLink } = createFixture();
  logger.hasHistory = false;

  await expect(openLink()).rejects.toMatchObject({
    code: "unsupportedDevice",
    userMessage: expect.stringContaining("install the current version"),
  });
});

test("a thermometer with a PIN tells the user to enter it", async () => {
  const { logger, openLink } = createFixture();
  logger.isPaired = false;

  await expect(openLink()).rejects.toMatchObject({
    code: "pairingRequired",
    userMessage: expect.stringContaining("enter the PIN"),
  });
});

test("indexes that move between pages neither skip nor double a record", async () => {
  const { radio, logger, savedRecords, downloadHistory, advanceIntervals } =
    createFixture();
  logger.setIntervalMinutes(1);
  await downloadHistory();
  await advanceIntervals(2_600);
  radio.updateSettings({ recordsPerSecond: 20 });

  await downloadHistory();

  expect(savedRecords.length).toBeGreaterThan(2_600);
  expect(listValues(savedRecords)).toEqual(
    listValues(logger.log.listRecords()),
  );
});

test("records keep the interval at which they were logged", async () => {
  const { logger, downloadHistory, advanceIntervals } = createFixture();
  logger.holdRecords(3);
  logger.setIntervalMinutes(5);
  await advanceIntervals(3);

  const records = await downloadHistory();

  expect(records.map(({ intervalSeconds }) => intervalSeconds)).toEqual([
    1800, 1800, 1800, 300, 300, 300,
  ]);
});
