import { Database } from "@/database/Database";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import {
  saveDownloadedReadings,
  saveLiveReading,
} from "@/database/readings/readingWrites";
import { parseTime, seedLogger } from "@/test/support/databaseFixtures";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";
import { listStoredReadings } from "@/test/support/storedReadings";
import type { LoggerModel } from "@/types/logger.types";
import type { NewReading } from "@/types/reading.types";
import { normalizeMeasurement } from "@/utils/readingIntake";

export const START_TIME = parseTime("2026-01-05T00:00:00Z");
const DEFAULT_INTERVAL_SECONDS = 900;

let lastSeq = 0;

export function repeatValue(value: number | null, count: number) {
  return new Array<number | null>(count).fill(value);
}

/** One reading for each RH value, at regular intervals and with new seqs. */
export function createReadings(
  rhValues: (number | null)[],
  {
    from = START_TIME,
    intervalSeconds = DEFAULT_INTERVAL_SECONDS,
    tempC = 21,
    isTimeEstimated = false,
  } = {},
): NewReading[] {
  return rhValues.map((rh, index) => ({
    ...normalizeMeasurement({ tempC, rh }),
    recordedAt: from + index * intervalSeconds,
    seq: ++lastSeq,
    intervalSeconds,
    isTimeEstimated,
  }));
}

/** The time of the reading at `index` of a default createReadings call. */
export function getReadingTime(index: number) {
  return START_TIME + index * DEFAULT_INTERVAL_SECONDS;
}

/** Opens a database with one logger, and returns a fixture for each of its series. */
export async function openLoggerSeries(model: LoggerModel = "ambientV2") {
  const connection = await openSqlJsConnection();
  const database = await Database.open(connection);
  const { id: loggerId } = await seedLogger(database, { model });
  // Tests run one query at a time, so the handle can outlive the read lock.
  const db = await database.read(async (handle) => handle);
  const segments = await listSeriesSegments(db, { kind: "logger", loggerId });
  return segments.map((segment) => ({
    db,
    segment,
    saveDownload: (readings: NewReading[]) =>
      database.write(() =>
        saveDownloadedReadings(db, segment.seriesId, readings),
      ),
    saveLive: (recordedAt: number, rh: number) => {
      const measurement = {
        ...normalizeMeasurement({ tempC: 21, rh }),
        recordedAt,
      };
      return database.write(() =>
        saveLiveReading(
          db,
          segment.seriesId,
          measurement,
          DEFAULT_INTERVAL_SECONDS,
        ),
      );
    },
    listReadings: () => listStoredReadings(db, segment.seriesId),
    closeDatabase: () => connection.sqlite.close(),
  }));
}

/** Opens a database with one series that holds `readings`. */
export async function openSeries(readings: NewReading[] = []) {
  const [series] = await openLoggerSeries();
  await series.saveDownload(readings);
  return series;
}
