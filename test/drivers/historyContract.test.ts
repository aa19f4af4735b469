// What every driver promises about history, checked against every kind of simulated logger.
// Record counts are even, because the SHT43 stores its samples in pairs.
import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { MAX_BATCH_RECORD_COUNT } from "@/services/bluetooth/LoggerDriver";
import { createDriverFixture, listValues } from "@/test/drivers/driverFixtures";
import { CancelledError } from "@/utils/errors";

describe.each(Object.entries(SIMULATED_LOGGER_FACTORIES))(
  "%s",
  (loggerKind, createLogger) => {
    /** A logger with 20 saved records and `newCount` unsaved ones. */
    async function createResumedFixture(newCount: number, options = {}) {
      const fixture = createDriverFixture((clock) =>
        createLogger(clock, options),
      );
      await fixture.advanceIntervals(20);
      await fixture.downloadHistory();
      await fixture.advanceIntervals(newCount);
      const expectEachRecordSavedOnce = () =>
        expect(listValues(fixture.savedRecords)).toEqual(
          listValues(fixture.logger.log.listRecords()),
        );
      return { ...fixture, expectEachRecordSavedOnce };
    }

    test("an empty log yields no records", async () => {
      const { downloadHistory } = createDriverFixture(createLogger);

      expect(await downloadHistory()).toEqual([]);
    });

    test("a first download yields every record's values, oldest first", async () => {
      const { logger, downloadHistory } = createDriverFixture(createLogger);
      logger.holdRecords(1_200);

      const records = await downloadHistory();

      expect(listValues(records)).toEqual(listValues(logger.log.listRecords()));
    });

    test("records carry consecutive numbers, their time and their interval", async () => {
      const { logger, savedRecords, downloadHistory } =
        await createResumedFixture(10);

      await downloadHistory();

      expect(savedRecords).toMatchObject(
        logger.log
          .listRecords()
          .map(({ trueTime, intervalSeconds }, index) => ({
            seq: index + 1,
            time: trueTime,
            intervalSeconds,
          })),
      );
    });

    test("a repeated download yields nothing", async () => {
      const { downloadHistory } = await createResumedFixture(0);

      expect(await downloadHistory()).toEqual([]);
    });

    test("identical values are neither skipped nor doubled", async () => {
      const { logger, downloadHistory, advanceIntervals } =
        createDriverFixture(createLogger);
      logger.overrideValues({ tempC: 20, rh: 45 });
      await advanceIntervals(40);
      await downloadHistory();
      await advanceIntervals(30);

      expect(await downloadHistory()).toHaveLength(30);
    });

    test("no batch exceeds the maximum size", async () => {
      const { downloadHistory } = await createResumedFixture(
        MAX_BATCH_RECORD_COUNT + 200,
      );
      const batchSizes: number[] = [];

      await downloadHistory({
        beforeSave: ({ records }) => batchSizes.push(records.length),
      });

      // A pvvx saves each page of 500 by itself.
      const expectedSize = loggerKind === "pvvx" ? 500 : MAX_BATCH_RECORD_COUNT;
      expect(Math.max(...batchSizes)).toBe(expectedSize);
    });

    test("progress ends at the number of new records", async () => {
      const { progressReports, downloadHistory } =
        await createResumedFixture(1_200);

      await downloadHistory();

      expect(progressReports.at(-1)).toEqual({
        receivedCount: 1_200,
        expectedCount: 1_200,
      });
    });

    describe.each([
      ["drop", "linkDropped"],
      ["stall", "timeout"],
    ] as const)("after a %s", (kind, code) => {
      async function createInterruptedFixture() {
        const fixture = await createResumedFixture(1_200);
        fixture.radio.updateSettings({ recordsPerSecond: 2_000 });
        fixture.logger.armTransferFault({ kind, afterRecordCount: 700 });
        await expect(fixture.downloadHistory()).rejects.toMatchObject({ code });
        return fixture;
      }

      test("at least 500 of 700 received records are kept", async () => {
        const { savedRecords } = await createInterruptedFixture();

        expect(savedRecords.length).toBeGreaterThanOrEqual(20 + 500);
      });

      test("the next download completes the history", async () => {
        const { downloadHistory, expectEachRecordSavedOnce } =
          await createInterruptedFixture();

        await downloadHistory();

        expectEachRecordSavedOnce();
      });
    });

    test("a cancelled first download can be repeated at once on the same link", async () => {
      const { radio, logger, savedRecords, openLink, downloadHistory } =
        createDriverFixture(createLogger);
      radio.updateSettings({ recordsPerSecond: 200 });
      logger.holdRecords(1_000);
      const link = await openLink();
      await expect(
        downloadHistory({ link, cancelAfterCount: 400 }),
      ).rejects.toThrow(CancelledError);

      await downloadHistory({ link });

      expect(listValues(savedRecords)).toEqual(
        listValues(logger.log.listRecords()),
      );
    });

    test("a batch that fails to save is delivered again", async () => {
      const { downloadHistory, expectEachRecordSavedOnce } =
        await createResumedFixture(MAX_BATCH_RECORD_COUNT + 100);
      const beforeSave = jest
        .fn()
        .mockReturnValueOnce(undefined)
        .mockImplementation(() => {
          throw new Error("Disk full");
        });
      await expect(downloadHistory({ beforeSave })).rejects.toThrow(
        "Disk full",
      );

      await downloadHistory();

      expectEachRecordSavedOnce();
    });

    test.each([
      { kind: "lostFrame", frameCount: 1 },
      { kind: "lostFrame", frameCount: 30 },
      { kind: "repeatedFrame", frameCount: 1 },
      { kind: "truncatedFrame", frameCount: 1 },
      { kind: "unknownFrame", frameCount: 1 },
    ] as const)(
      "one download recovers from $frameCount $kind",
      async (fault) => {
        const { logger, downloadHistory, expectEachRecordSavedOnce } =
          await createResumedFixture(300);
        logger.armTransferFault({ ...fault, afterRecordCount: 100 });

        await downloadHistory();

        expectEachRecordSavedOnce();
      },
    );

    test("a log that wrapped but still holds the last saved record loses nothing", async () => {
      const { losses, downloadHistory } = await createResumedFixture(86, {
        capacity: 99,
        eraseBlockSize: 10,
      });

      expect(await downloadHistory()).toHaveLength(86);
      expect(losses).toEqual([]);
    });

    test("an overrun log yields every record that it still holds", async () => {
      const { logger, downloadHistory } = await createResumedFixture(246, {
        capacity: 99,
        eraseBlockSize: 10,
      });

      expect(listValues(await downloadHistory())).toEqual(
        listValues(logger.log.listRecords()),
      );
    });

    test("an overrun is reported as one loss", async () => {
      const { losses, downloadHistory } = await createResumedFixture(246, {
        capacity: 99,
        eraseBlockSize: 10,
      });

      await downloadHistory();

      expect(losses).toHaveLength(1);
    });

    test.each([10, 600])(
      "a log that was reset and holds %i records yields them all",
      async (recordCount) => {
        const { logger, downloadHistory, advanceIntervals } =
          await createResumedFixture(0);
        logger.resetLog();
        await advanceIntervals(recordCount);

        expect(await downloadHistory()).toHaveLength(recordCount);
      },
    );
  },
);
