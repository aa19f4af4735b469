import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";
import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { createDriverFixture } from "@/test/drivers/driverFixtures";

/** Every sample has the same values, so the anchor's keys match anywhere. The interval is 10 min. */
async function createDownloadedFixture(kind: "sensirion" | "sensirionDiy") {
  const fixture = createDriverFixture<SimulatedLogger>(
    SIMULATED_LOGGER_FACTORIES[kind],
  );
  fixture.logger.overrideValues({ tempC: 21, rh: 45 });
  fixture.logger.holdRecords(30);
  fixture.radio.updateSettings({ recordsPerSecond: 400 });
  await fixture.downloadHistory();
  return {
    ...fixture,
    async changeInterval(minutes: number) {
      const link = await fixture.openLink();
      await link.writeInterval(minutes);
      await link.close();
    },
  };
}

test("after a battery change, samples that equal the saved ones are all saved", async () => {
  const { logger, downloadHistory, advanceIntervals } =
    await createDownloadedFixture("sensirion");
  logger.changeBattery();
  await advanceIntervals(1_100);

  expect((await downloadHistory()).length).toBe(1_100);
});

describe.each(["sensirion", "sensirionDiy"] as const)(
  "after an interval change on %s",
  (kind) => {
    test("samples that equal the saved ones are all saved", async () => {
      const { downloadHistory, advanceIntervals, changeInterval } =
        await createDownloadedFixture(kind);
      await changeInterval(1);
      await advanceIntervals(100);

      expect((await downloadHistory()).length).toBe(100);
    });

    test("an interrupted download keeps the samples that arrived", async () => {
      const {
        logger,
        savedRecords,
        downloadHistory,
        advanceIntervals,
        changeInterval,
      } = await createDownloadedFixture(kind);
      await changeInterval(15);
      logger.clearOverrides();
      await advanceIntervals(600);
      logger.armTransferFault({ kind: "drop", afterRecordCount: 400 });

      await expect(downloadHistory()).rejects.toMatchObject({
        code: "linkDropped",
      });

      expect(savedRecords.length).toBe(30 + 400);
    });

    test("the pause before the first new sample is not reported as a loss", async () => {
      const {
        logger,
        losses,
        downloadHistory,
        advanceIntervals,
        changeInterval,
      } = await createDownloadedFixture(kind);
      await advanceIntervals(0.9);
      await changeInterval(15);
      logger.clearOverrides();
      await advanceIntervals(10);

      await downloadHistory();

      expect(losses).toEqual([]);
    });
  },
);

describe.each(["an interval change", "a battery change"])(
  "with a fast clock, after %s",
  (cause) => {
    async function downloadErasedLog() {
      const fixture = await createDownloadedFixture("sensirionDiy");
      const lastSavedTime = fixture.savedRecords.at(-1)!.time;
      if (cause === "an interval change") await fixture.changeInterval(15);
      else fixture.logger.changeBattery();
      fixture.logger.clearOverrides();
      fixture.logger.setClockDrift(15_000);
      await fixture.advanceIntervals(600);
      return { lastSavedTime, records: await fixture.downloadHistory() };
    }

    test("new samples are dated after the saved ones", async () => {
      const { lastSavedTime, records } = await downloadErasedLog();

      expect(records[0].time).toBeGreaterThan(lastSavedTime);
    });

    test("only the older new samples are marked estimated", async () => {
      const { records } = await downloadErasedLog();

      expect([
        records[0].isTimeEstimated,
        records.at(-1)!.isTimeEstimated,
      ]).toEqual([true, false]);
    });
  },
);
