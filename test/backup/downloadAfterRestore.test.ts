// The old phone keeps using the logger after the backup, so the new phone knows neither its newest records nor its clock.
import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { listSeries } from "@/database/loggers/loggers";
import {
  SIMULATED_LOGGER_FACTORIES,
  type SimulatedLoggerKind,
} from "@/dev/simulator/simulatedLoggerTable";
import { createBackup, restoreBackup } from "@/test/backup/backupTestApp";
import { listStoredReadings } from "@/test/support/storedReadings";
import { createTestServices } from "@/test/support/testServices";

const DAY_MS = 86_400_000;
const KINDS = Object.keys(SIMULATED_LOGGER_FACTORIES) as SimulatedLoggerKind[];

/** Downloads one day of records, then backs up. */
async function createBackedUpLogger(kind: SimulatedLoggerKind) {
  const app = await createTestServices();
  const { clock, services } = app;
  const logger = app.simulated[kind];
  const { id: loggerId } = await app.addLogger(logger);

  async function downloadAfterDays(dayCount: number) {
    await services.links.runDisconnected("all", () =>
      clock.advance(dayCount * DAY_MS),
    );
    const result = await clock.runUntilSettled(
      services.downloads.download(loggerId),
    );
    expect(result).toMatchObject({ status: "completed" });
    return result.summary.savedCount;
  }

  /** Each record is stored once, at its true time or marked as estimated. */
  async function expectLogStored() {
    const storedReadings = await services.database.read(async (db) =>
      listStoredReadings(db, (await listSeries(db, loggerId))[0].id),
    );
    const readings = storedReadings
      .filter(({ source }) => source === "download")
      .sort((first, second) => first.seq - second.seq);
    const records = logger.log
      .listRecords()
      .slice(0, logger.getDownloadableEndIndex());
    expect(readings).toHaveLength(records.length);
    const misdatedReadings = readings.filter(
      ({ recordedAt, isTimeEstimated }, index) =>
        !isTimeEstimated &&
        Math.abs(recordedAt - records[index].trueTime) >
          CLOCK_TOLERANCE_SECONDS,
    );
    expect(misdatedReadings.length).toBe(0);
  }

  await downloadAfterDays(1.01);
  const backup = await createBackup(app);
  return {
    logger,
    downloadAfterDays,
    expectLogStored,
    restoreBackup: () => restoreBackup(app, backup),
  };
}

describe.each(KINDS)("after a restore, a download from %s", (kind) => {
  test("adds nothing when nothing was logged since the backup", async () => {
    const fixture = await createBackedUpLogger(kind);

    await fixture.restoreBackup();

    expect(await fixture.downloadAfterDays(0)).toBe(0);
  });

  test("finds the logger by serial and adds the records since the backup", async () => {
    const fixture = await createBackedUpLogger(kind);
    await fixture.downloadAfterDays(1);
    fixture.logger.changeBluetoothId();

    await fixture.restoreBackup();
    await fixture.downloadAfterDays(1);

    await fixture.expectLogStored();
  });
});

describe.each(["ambientV2", "pvvx"] as const)(
  "when the old phone set the clock of %s after the backup",
  (kind) => {
    test("drifted records are marked as estimated, not misdated", async () => {
      const fixture = await createBackedUpLogger(kind);
      fixture.logger.setClockDrift(fixture.logger.maxDriftPpm);
      await fixture.downloadAfterDays(40);
      await fixture.downloadAfterDays(40);

      await fixture.restoreBackup();
      await fixture.downloadAfterDays(1);

      await fixture.expectLogStored();
    });

    test("records from after a battery change are marked as estimated, not misdated", async () => {
      const fixture = await createBackedUpLogger(kind);
      fixture.logger.changeBattery();
      await fixture.downloadAfterDays(1);

      await fixture.restoreBackup();
      await fixture.downloadAfterDays(1);

      await fixture.expectLogStored();
    });
  },
);
