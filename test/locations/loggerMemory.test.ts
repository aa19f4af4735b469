import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import {
  openTestDatabase,
  parseTime,
  seedLogger,
} from "@/test/support/databaseFixtures";
import type { Logger } from "@/types/logger.types";
import {
  createIntervalUpdate,
  describeMemory,
  estimateMemoryUsedPct,
  estimatePendingCount,
  formatMemoryDuration,
  listLoggerWarnings,
} from "@/utils/loggers/loggerMemory";

const NOW = parseTime("2026-03-14T17:00:00Z");

/** Records hourly into a memory of 40 days, and is half full. */
let logger: Logger;

beforeAll(async () => {
  logger = await seedLogger(await openTestDatabase(), {
    intervalMinutes: 60,
    recordCount: 480,
    recordCapacity: 960,
    capabilitiesReadAt: NOW,
  });
});

describe("memory used", () => {
  test.each([
    [0, 50],
    [10, 75],
    [100, 100],
  ])("%i days after it was read is %i %%", (dayCount, expectedPct) => {
    expect(estimateMemoryUsedPct(logger, NOW + dayCount * DAY_SECONDS)).toBe(
      expectedPct,
    );
  });

  test("is unknown without a record count", () => {
    expect(
      estimateMemoryUsedPct({ ...logger, recordCount: null }, NOW),
    ).toBeNull();
  });
});

describe("pending records", () => {
  test("are counted from the last download, also without a record count", () => {
    const lastDownloadAt = NOW - DAY_SECONDS;
    expect(
      estimatePendingCount(
        { ...logger, recordCount: null, lastDownloadAt },
        NOW,
      ),
    ).toBe(24);
  });

  test("never exceed the records held", () => {
    const lastDownloadAt = NOW - 30 * DAY_SECONDS;
    expect(estimatePendingCount({ ...logger, lastDownloadAt }, NOW)).toBe(480);
  });

  test("from before an interval change are counted at the previous interval", () => {
    const downloadedLogger = { ...logger, lastDownloadAt: NOW - DAY_SECONDS };
    const update = createIntervalUpdate(downloadedLogger, 1, NOW);
    expect(
      estimatePendingCount(
        { ...downloadedLogger, ...update },
        NOW + HOUR_SECONDS,
      ),
    ).toBe(24 + 60);
  });
});

describe("memory duration", () => {
  test.each([
    [60, "until about 3 April"],
    [15, "until about 19 March"],
    [1440, "until about 7 July 2027"],
  ])("at %i min is %s", (intervalMinutes, expectedText) => {
    expect(formatMemoryDuration(logger, NOW, intervalMinutes)).toBe(
      expectedText,
    );
  });

  test("counts downloaded records as free memory", () => {
    expect(formatMemoryDuration({ ...logger, lastDownloadAt: NOW }, NOW)).toBe(
      "until about 23 April",
    );
  });

  test("starts from an empty memory when the new interval erases the log", () => {
    expect(
      formatMemoryDuration(
        { ...logger, intervalChangeErasesLog: true },
        NOW,
        15,
      ),
    ).toBe("until about 24 March");
  });

  test("gives no date beyond two years", () => {
    expect(
      formatMemoryDuration({ ...logger, recordCapacity: 32_000 }, NOW),
    ).toBe("over 2 years");
  });

  test("falls back to the memory's span when the pending count is unknown", () => {
    expect(describeMemory({ ...logger, recordCount: null }, NOW, 60)).toBe(
      "Memory holds 40 d of readings",
    );
  });

  test("is absent once the memory is full", () => {
    expect(
      formatMemoryDuration({ ...logger, recordCount: 960 }, NOW),
    ).toBeNull();
  });
});

test.each([
  [{ recordCount: 767 }, []],
  [{ recordCount: 768 }, ["memoryNearlyFull"]],
  [{ recordCount: 960 }, ["memoryFull"]],
  [{ recordCount: 960, lastDownloadAt: NOW }, []],
  [{ capabilitiesReadAt: NOW - 20 * DAY_SECONDS }, ["memoryFull"]],
  [{ recordCount: null, addedAt: NOW }, []],
  [
    { recordCount: null, addedAt: NOW - 32 * DAY_SECONDS },
    ["memoryNearlyFull"],
  ],
  [{ intervalMinutes: null }, ["loggingOff"]],
  [{ batteryPct: 21 }, []],
  [{ batteryPct: 20 }, ["batteryLow"]],
  [{ batteryPct: 0 }, ["batteryLow"]],
])("a logger with %j has the warnings %j", (fields, expectedWarnings) => {
  expect(listLoggerWarnings({ ...logger, ...fields }, NOW)).toEqual(
    expectedWarnings,
  );
});
