import { parseHex } from "@/dev/simulator/byteEncoding";
import { SimulatedRuuviTag } from "@/dev/simulator/ruuvi/SimulatedRuuviTag";
import { decodeLogFrame } from "@/services/bluetooth/drivers/ruuvi/logCodec";
import { createDriverFixture, listValues } from "@/test/drivers/driverFixtures";

function createFixture(options = {}) {
  return createDriverFixture((clock) => new SimulatedRuuviTag(clock, options));
}

test.each([
  [5, "3.34.1+default"],
  [30, "3.34.1+longmem"],
])(
  "the fixed interval of %i min follows from firmware %s",
  async (intervalMinutes, firmware) => {
    const link = await createFixture({ intervalMinutes }).openLink();

    expect(await link.readCapabilities()).toMatchObject({
      firmware,
      intervalMinutes,
      supportedIntervalMinutes: [],
    });
  },
);

test("the battery percentage is estimated from the voltage", async () => {
  const { logger, openLink } = createFixture();
  logger.setBatteryPct(15);

  const link = await openLink();

  expect((await link.readCapabilities()).batteryPct).toBe(15);
});

test("a tag that advertises format 3 is refused with the advice to update it", async () => {
  const { logger, scanLoggers, openLink } = createFixture();
  logger.getAdvertisementPackets = () => [
    { manufacturerData: parseHex("9904 03 5b 134b c350 0000 0000 03e8 0af0") },
  ];
  const [found] = await scanLoggers();

  await expect(openLink(found)).rejects.toMatchObject({
    userMessage: expect.stringContaining("Ruuvi Station"),
  });
});

test("a wrapped log, which arrives in slot order, is saved in time order", async () => {
  const { logger, downloadHistory } = createFixture();
  logger.wrapLog();

  expect(listValues(await downloadHistory())).toEqual(
    listValues(logger.log.listRecords()),
  );
});

test("an interrupted first download saves nothing, since older samples may still be due", async () => {
  const { logger, savedRecords, downloadHistory } = createFixture();
  logger.wrapLog();
  logger.armTransferFault({ kind: "drop", afterRecordCount: 400 });

  await expect(downloadHistory()).rejects.toMatchObject({
    code: "linkDropped",
  });

  expect(savedRecords).toEqual([]);
});

test("an interrupted transfer of a wrapped log saves only the run after the anchor", async () => {
  const { logger, savedRecords, downloadHistory, advanceIntervals } =
    createFixture({ capacity: 59, eraseBlockSize: 10 });
  await advanceIntervals(35);
  await downloadHistory();
  await advanceIntervals(30);
  // Samples 50–59 arrive first, then the overlap 26–34, then 35–39.
  logger.armTransferFault({ kind: "drop", afterRecordCount: 24 });

  await expect(downloadHistory()).rejects.toMatchObject({
    code: "linkDropped",
  });

  expect(savedRecords).toHaveLength(40);
});

test.each([
  ["oldest", 0],
  ["newest", 99],
])(
  "losing all frames of the %s sample is detected by a second read",
  async (_position, afterRecordCount) => {
    const { logger, downloadHistory } = createFixture();
    logger.holdRecords(100);
    logger.armTransferFault({
      kind: "lostFrame",
      afterRecordCount,
      frameCount: 3,
    });

    expect(await downloadHistory()).toHaveLength(100);
  },
);

test("a sample whose RH frame the tag never sends is saved without RH", async () => {
  class TagWithOmittedFrame extends SimulatedRuuviTag {
    protected override *generateFrames(request) {
      const { trueTime } = this.log.getRecord(3);
      for (const frame of super.generateFrames(request)) {
        const logFrame = decodeLogFrame(frame.bytes);
        const sample = logFrame?.kind === "value" ? logFrame.sample : null;
        if (sample?.time !== trueTime || !("rh" in sample)) yield frame;
      }
    }
  }
  const { logger, downloadHistory } = createDriverFixture(
    (clock) => new TagWithOmittedFrame(clock),
  );
  logger.overrideValues({ rh: 45 });
  logger.holdRecords(5);

  const records = await downloadHistory();

  expect(records.map(({ measurements }) => measurements[0].rh)).toEqual([
    45,
    45,
    45,
    null,
    45,
  ]);
});

test("a later download is one request with a short overlap", async () => {
  const { logger, downloadHistory, advanceIntervals } = createFixture();
  logger.holdRecords(500);
  const newestTime = (await downloadHistory()).at(-1)!.time;
  await advanceIntervals(3);
  logger.logRequests.length = 0;

  await downloadHistory();

  expect(logger.logRequests.map(({ since }) => since)).toEqual([
    newestTime - 9.5 * 300,
  ]);
});

test("when the tag gives up on a slow link, temperature and RH are read separately", async () => {
  const { radio, logger, downloadHistory } = createFixture();
  radio.updateSettings({ recordsPerSecond: 300 });
  logger.holdRecords(1_000);
  logger.maxTransferFrameCount = 1_500;

  expect(listValues(await downloadHistory())).toEqual(
    listValues(logger.log.listRecords()),
  );
});

test("when the tag also gives up on a separate read, the download times out", async () => {
  const { logger, downloadHistory } = createFixture();
  logger.holdRecords(100);
  logger.maxTransferFrameCount = 50;

  await expect(downloadHistory()).rejects.toMatchObject({ code: "timeout" });
});

test("an overrun is reported as the span between the saved and the oldest held sample", async () => {
  const { losses, downloadHistory, advanceIntervals } = createFixture({
    capacity: 59,
    eraseBlockSize: 10,
  });
  await advanceIntervals(10);
  const earlierRecords = await downloadHistory();
  await advanceIntervals(100);

  const [oldestHeld] = await downloadHistory();

  expect(losses).toEqual([
    {
      kind: "span",
      span: { from: earlierRecords.at(-1)!.time, to: oldestHeld.time },
    },
  ]);
});
