import { ALL_TIME } from "@/constants/time";
import { saveThresholds } from "@/database/alerts/thresholds";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getLogger, updateLogger } from "@/database/loggers/loggers";
import { getLatestReadings } from "@/database/readings/readingLookups";
import { summarizeReadings } from "@/database/readings/readingSummaries";
import { getEpochSeconds } from "@/services/timers";
import { createAppWithLogger } from "@/test/links/linkFixtures";
import type { SeriesSegment } from "@/types/reading.types";

const MINUTE_MS = 60_000;

let app: Awaited<ReturnType<typeof createAppWithLogger>>;
let segments: SeriesSegment[];

beforeEach(async () => {
  app = await createAppWithLogger();
  app.simulatedLogger.overrideValues({ tempC: 21, rh: 45 });
  segments = await listSegments(app.loggerId);
});

function listSegments(loggerId: string) {
  return app.services.database.read((db) =>
    listSeriesSegments(db, { kind: "logger", loggerId }),
  );
}

function getLiveValue({ seriesId } = segments[0]) {
  return app.services.live.store.getState()[seriesId];
}

function summarizeStoredReadings() {
  return app.services.database.read((db) =>
    summarizeReadings(db, segments, ALL_TIME, ["rh"]),
  );
}

async function sendRhValues(...rhValues: number[]) {
  for (const rh of rhValues) {
    app.simulatedLogger.overrideValues({ rh });
    await app.clock.advance(0);
  }
}

function saveMaxRh(max: number) {
  return app.services.database.write((db) =>
    saveThresholds(
      db,
      app.loggerId,
      [{ channel: "ambient", metric: "rh", max }],
      getEpochSeconds(app.clock),
    ),
  );
}

function makeDatabaseReadOnly() {
  return app.ports.sqlConnection.execute("PRAGMA query_only = ON", []);
}

/** Returns the number of records saved. */
async function downloadHistory() {
  const { summary } = await app.clock.runUntilSettled(
    app.services.downloads.download(app.loggerId),
  );
  return summary.savedCount;
}

describe("the live store", () => {
  test("receives every value", async () => {
    await app.holdLink();
    const rhValues: unknown[] = [];
    app.services.live.store.subscribe(() => rhValues.push(getLiveValue()?.rh));
    await sendRhValues(46, 47, 48);
    expect(rhValues).toEqual([46, 47, 48]);
  });

  test("holds a floor logger's two channels apart", async () => {
    const { floor } = app.simulated;
    floor.overrideValues({ rh: 48 }, "floor");
    floor.overrideValues({ rh: 62 }, "subfloor");
    const { id } = await app.addLogger(floor);
    app.links.holdLinks([id], "single");
    await app.clock.advance(2_000);
    const floorSegments = await listSegments(id);
    expect(floorSegments.map((segment) => getLiveValue(segment)?.rh)).toEqual([
      48, 62,
    ]);
  });

  test("takes the trend from the last five values", async () => {
    await app.holdLink();
    await sendRhValues(40, 50, 50, 50, 50);
    expect(getLiveValue()?.trends.rh).toBe("rising");
    await sendRhValues(50);
    expect(getLiveValue()?.trends.rh).toBe("steady");
  });

  test("clamps and flags a suspect value", async () => {
    await app.holdLink();
    await sendRhValues(104);
    expect(getLiveValue()).toMatchObject({ rh: 100, quality: "suspect" });
  });

  test("holds no metric of an error code", async () => {
    await app.holdLink();
    await sendRhValues(300);
    expect(getLiveValue()).toMatchObject({
      rh: null,
      tempC: null,
      quality: "errorCode",
    });
  });

  test("is cleared after work that can replace the loggers", async () => {
    await app.holdLink();
    await sendRhValues(46);
    app.ports.device.setForeground(false);
    await app.links.runDisconnected("all", async () => {});
    expect(getLiveValue()).toBeUndefined();
  });

  test("still receives a value whose save fails and is reported", async () => {
    await saveMaxRh(60);
    await app.holdLink();
    await makeDatabaseReadOnly();
    await sendRhValues(62);
    expect(getLiveValue()?.rh).toBe(62);
    expect(app.services.backgroundErrors.getState().error).not.toBeNull();
  });
});

describe("alerts", () => {
  beforeEach(async () => {
    await saveMaxRh(60);
    await app.holdLink();
    await sendRhValues(45);
  });

  test("a breach between two stored values notifies once", async () => {
    await sendRhValues(62, 63, 45);
    expect(app.ports.notifier.notifications).toHaveLength(1);
  });

  test("a breach that is not committed does not notify", async () => {
    await makeDatabaseReadOnly();
    await sendRhValues(62);
    expect(app.ports.notifier.notifications).toEqual([]);
  });

  test("an error code does not notify", async () => {
    await sendRhValues(300);
    expect(app.ports.notifier.notifications).toEqual([]);
  });
});

describe("storage", () => {
  test("keeps one value a recording interval", async () => {
    await app.holdLink();
    await app.services.database.write((db) =>
      updateLogger(db, app.loggerId, { intervalMinutes: 1 }),
    );
    await app.clock.advance(2.5 * MINUTE_MS);
    expect((await summarizeStoredReadings()).readingCount).toBe(3);
  });

  test("a live value does not move lastSeq", async () => {
    await app.holdLink();
    await sendRhValues(46);
    const logger = await app.services.database.read((db) =>
      getLogger(db, app.loggerId),
    );
    expect(logger.lastSeq).toBe(0);
  });

  test("after 30 live values a download saves all 1,000 records once", async () => {
    app.simulatedLogger.holdRecords(1_000);
    await app.holdLink();
    await app.clock.advance(MINUTE_MS);
    expect(await downloadHistory()).toBe(1_000);
    expect(await downloadHistory()).toBe(0);
  });

  test("a live value does not hide the records logged while disconnected", async () => {
    app.simulatedLogger.holdRecords(100);
    await downloadHistory();
    await app.clock.advance(100 * 15 * MINUTE_MS);
    await app.holdLink();
    await sendRhValues(46);
    expect(await downloadHistory()).toBe(100);
  });

  test("30 min of live values weigh 30 min in a week's mean", async () => {
    app.simulatedLogger.holdRecords(7 * 96);
    await downloadHistory();
    await app.holdLink();
    await sendRhValues(70);
    await app.clock.advance(30 * MINUTE_MS);
    const { statistics } = await summarizeStoredReadings();
    expect(statistics.rh?.mean).toBeCloseTo(45.1, 1);
  });

  test("a live value stays the latest after a download that ends before it", async () => {
    app.simulatedLogger.holdRecords(10);
    await app.clock.advance(7 * MINUTE_MS);
    await sendRhValues(52);
    await app.holdLink();
    await app.clock.advance(2_000);
    await downloadHistory();
    const [latestReading] = await app.services.database.read((db) =>
      getLatestReadings(db, segments),
    );
    expect(latestReading).toMatchObject({ rh: 52, source: "live" });
  });
});
