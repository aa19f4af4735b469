import { parseHex } from "@/dev/simulator/byteEncoding";
import { SimulatedDiyGadget } from "@/dev/simulator/sensirion/SimulatedDiyGadget";
import { SimulatedSht43 } from "@/dev/simulator/sensirion/SimulatedSht43";
import { CHARACTERISTICS } from "@/services/bluetooth/drivers/sensirion/gatt";
import { createDriverFixture, listValues } from "@/test/drivers/driverFixtures";

const createSht43Fixture = () =>
  createDriverFixture((clock) => new SimulatedSht43(clock));
const createDiyFixture = () =>
  createDriverFixture((clock) => new SimulatedDiyGadget(clock));

describe("connecting", () => {
  test("two boards with the same device id are told apart by their sensor serial", async () => {
    const { clock, radio, openLink } = createSht43Fixture();
    const secondBoard = new SimulatedSht43(clock, { serial: "00000001-9E47" });
    radio.loggers.push(secondBoard);

    const link = await openLink({
      ...secondBoard.getAddress(),
      bluetoothId: null,
    });

    expect(link.bluetoothId).toBe(secondBoard.getAddress().bluetoothId);
  });

  test("a Smart Gadget's serial starts with its System ID", async () => {
    class SmartGadget extends SimulatedDiyGadget {
      protected override createCharacteristics() {
        const systemId = {
          address: CHARACTERISTICS.systemId,
          read: () => parseHex("215d030201f0"),
        };
        return [...super.createCharacteristics(), systemId];
      }
    }
    const { scanLoggers, openLink } = createDriverFixture(
      (clock) => new SmartGadget(clock),
    );
    const [found] = await scanLoggers();

    const link = await openLink(found);

    expect(link.serial).toBe("F00102035D21-5D21");
  });

  test("a device without the Data Logger service is refused with advice", async () => {
    class DeviceWithoutLog extends SimulatedDiyGadget {
      protected override createCharacteristics() {
        return [];
      }
    }
    const { openLink } = createDriverFixture(
      (clock) => new DeviceWithoutLog(clock),
    );

    await expect(openLink()).rejects.toMatchObject({
      code: "unsupportedDevice",
      userMessage: expect.stringContaining("keeps no history"),
    });
  });

  test("an unpaired board tells the user to press its button", async () => {
    const { logger, openLink } = createSht43Fixture();
    logger.isPaired = false;

    await expect(openLink()).rejects.toMatchObject({
      code: "pairingRequired",
      userMessage: expect.stringContaining("press the logger's button"),
    });
  });
});

describe("interval", () => {
  test("capabilities warn that a change erases the log", async () => {
    const link = await createSht43Fixture().openLink();

    expect((await link.readCapabilities()).intervalChangeErasesLog).toBe(true);
  });

  test("an unchanged value is not written, since that would erase a DIY gadget's log", async () => {
    const { logger, openLink } = createDiyFixture();
    logger.holdRecords(100);
    const link = await openLink();

    await link.writeInterval(logger.getIntervalMinutes());

    expect(logger.log.getRecordCount()).toBe(100);
  });

  test("after a change, every sample of the new log is saved with the new interval", async () => {
    const { logger, openLink, downloadHistory, advanceIntervals } =
      createSht43Fixture();
    logger.holdRecords(100);
    await downloadHistory();
    await (await openLink()).writeInterval(1);
    logger.dropLink();
    await advanceIntervals(60);

    const records = await downloadHistory();

    expect(records.map(({ intervalSeconds }) => intervalSeconds)).toEqual(
      Array(60).fill(60),
    );
  });
});

describe("the SHT43's page-full fault", () => {
  test.each([1_020, 1_021, 2_040])(
    "nothing is saved while it holds %i samples",
    async (sampleCount) => {
      const { logger, savedRecords, downloadHistory } = createSht43Fixture();
      logger.holdRecords(sampleCount);

      await expect(downloadHistory()).rejects.toThrow(
        "multiple of the page size",
      );

      expect(savedRecords).toEqual([]);
    },
  );

  test("a page that fills between the request and the header is detected", async () => {
    const { clock, radio, logger, downloadHistory } = createSht43Fixture();
    radio.updateSettings({ recordsPerSecond: 1_000 });
    logger.holdRecords(1_019);
    await clock.advance(600_000 - 10);

    await expect(downloadHistory()).rejects.toThrow(
      "multiple of the page size",
    );

    expect(logger.requestedCounts).toHaveLength(1);
  });

  test("two intervals later every sample is saved", async () => {
    const { logger, downloadHistory, advanceIntervals } = createSht43Fixture();
    logger.holdRecords(1_020);
    await advanceIntervals(2);

    expect(listValues(await downloadHistory())).toEqual(
      listValues(logger.log.listRecords()),
    );
  });
});

describe("resuming", () => {
  test("a later download requests an even count of the due samples plus an overlap", async () => {
    const { logger, downloadHistory, advanceIntervals } = createSht43Fixture();
    logger.holdRecords(500);
    await downloadHistory();
    await advanceIntervals(20);

    await downloadHistory();

    expect(logger.requestedCounts).toEqual([65_534, 32]);
  });

  test("a sample that waits for its pair arrives with the next download", async () => {
    const { logger, savedRecords, downloadHistory, advanceIntervals } =
      createSht43Fixture();
    logger.holdRecords(21);
    await downloadHistory();
    await advanceIntervals(1);

    await downloadHistory();

    expect(listValues(savedRecords)).toEqual(
      listValues(logger.log.listRecords()),
    );
  });
});

describe("a DIY gadget whose spacing is 1.5 % long", () => {
  function createDriftingFixture() {
    const fixture = createDiyFixture();
    fixture.logger.setClockDrift(-15_000);
    fixture.logger.holdRecords(100);
    return fixture;
  }

  test("a first download marks old times estimated, and recent ones not", async () => {
    const records = await createDriftingFixture().downloadHistory();

    expect([records[0].isTimeEstimated, records[99].isTimeEstimated]).toEqual([
      true,
      false,
    ]);
  });

  test("a later download measures the drift against the anchor and removes it", async () => {
    const { logger, downloadHistory, advanceIntervals } =
      createDriftingFixture();
    await downloadHistory();
    await advanceIntervals(1_100);

    const records = await downloadHistory();

    const loggedRecords = logger.log.listRecords().slice(100);
    expect(records).toMatchObject(
      loggedRecords.map(({ trueTime }) => ({
        time: expect.closeTo(trueTime, -1),
        isTimeEstimated: false,
      })),
    );
  });
});
