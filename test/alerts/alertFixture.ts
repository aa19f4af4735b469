// One ambient logger on real SQLite, with readings saved as the live and download services save them.
import { MIN_TIME } from "@/constants/time";
import { applyAlertRule } from "@/database/alerts/alertEvaluation";
import {
  acknowledgeAllAlerts,
  listAlerts,
} from "@/database/alerts/alertEvents";
import { realignAlerts } from "@/database/alerts/alertRealignment";
import { listBreaches } from "@/database/alerts/breaches";
import { saveThresholds } from "@/database/alerts/thresholds";
import { Database } from "@/database/Database";
import { moveLogger } from "@/database/locations/placements";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import {
  saveDownloadedReadings,
  saveLiveReading,
} from "@/database/readings/readingWrites";
import { parseTime, seedLogger } from "@/test/support/databaseFixtures";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";
import type { BreachNotice, Threshold } from "@/types/alert.types";
import type { Measurement } from "@/types/reading.types";
import { normalizeMeasurement } from "@/utils/readingIntake";

export const INTERVAL_SECONDS = 900;
const MAX_ALERT_COUNT = 100_000;

/** A number is an RH value at 21 °C. */
export type TestValue = number | Measurement;

/** Converts "10:07" on a day of June 2026 to epoch seconds. */
export function getTime(timeOfDay: string, dayOfMonth = 15) {
  return parseTime(
    `2026-06-${String(dayOfMonth).padStart(2, "0")}T${timeOfDay}Z`,
  );
}

function createMeasurement(value: TestValue, recordedAt: number) {
  const measurement =
    typeof value === "number" ? { tempC: 21, rh: value } : value;
  return { ...normalizeMeasurement(measurement), recordedAt };
}

export async function createAlertFixture(
  threshold: Partial<Threshold> = { max: 60 },
) {
  let connection = await openSqlJsConnection();
  const database = await Database.open(connection);
  const logger = await seedLogger(database, { nickname: "Pantry wall" });
  const [seriesId] = logger.seriesIds;
  let lastSeq = 0;

  async function getAlertSeries(db) {
    const loggerSegments = await listSeriesSegments(db, {
      kind: "logger",
      loggerId: logger.id,
    });
    return { seriesId, loggerSegments };
  }

  const fixture = {
    database,
    logger,
    seriesId,
    notices: [] as BreachNotice[],

    saveThreshold(change: Partial<Threshold>, now = 0) {
      return fixture.database.write((db) =>
        saveThresholds(
          db,
          logger.id,
          [{ channel: "ambient", metric: "rh", ...change }],
          now,
        ),
      );
    },

    /** Sends one live value every 2 s from startTime. */
    async sendLive(startTime: number, values: TestValue[]) {
      for (const [index, value] of values.entries()) {
        const measurement = createMeasurement(value, startTime + index * 2);
        const { notices } = await fixture.database.write(async (db) => {
          await saveLiveReading(db, seriesId, measurement, INTERVAL_SECONDS);
          return applyAlertRule(db, await getAlertSeries(db), "live", [
            measurement,
          ]);
        });
        fixture.notices.push(...notices);
      }
    },

    /** Saves one record every 15 min from startTime, and returns the number of breaches found. */
    async download(
      startTime: number,
      values: TestValue[],
      batchSize = values.length,
    ) {
      const readings = values.map((value, index) => ({
        ...createMeasurement(value, startTime + index * INTERVAL_SECONDS),
        seq: ++lastSeq,
        intervalSeconds: INTERVAL_SECONDS,
        isTimeEstimated: false,
      }));
      let totalBreachCount = 0;
      for (let start = 0; start < readings.length; start += batchSize) {
        const batch = readings.slice(start, start + batchSize);
        const { breachCount } = await fixture.database.write(async (db) => {
          await saveDownloadedReadings(db, seriesId, batch);
          return applyAlertRule(
            db,
            await getAlertSeries(db),
            "download",
            batch,
          );
        });
        totalBreachCount += breachCount;
      }
      return totalBreachCount;
    },

    /** Without a time, a first placement starts at the oldest record. */
    moveLogger(locationId: string | null, time?: number) {
      return fixture.database.write(async (db) => {
        const move = {
          loggerId: logger.id,
          locationId,
          channelLabel: null,
          time,
        };
        await moveLogger(db, move, getTime("00:00", 30));
        await realignAlerts(db, logger.id);
      });
    },

    acknowledgeAll(now: number) {
      return fixture.database.write((db) =>
        acknowledgeAllAlerts(db, undefined, now),
      );
    },

    /** Acknowledged or not, oldest first. */
    listAlerts(locationId?: string) {
      return fixture.database.read(async (db) => {
        const alerts = [];
        for (const acknowledged of [false, true])
          alerts.push(
            ...(await listAlerts(
              db,
              { acknowledged, locationId },
              null,
              MAX_ALERT_COUNT,
            )),
          );
        return alerts.sort(
          (first, second) =>
            first.occurredAt - second.occurredAt || first.id - second.id,
        );
      });
    },

    listBreaches() {
      return fixture.database.read((db) =>
        listBreaches(db, seriesId, MIN_TIME),
      );
    },

    /** Reopens the database from the bytes of its file. */
    async restartApp() {
      const fileBytes = connection.sqlite.export();
      connection.sqlite.close();
      connection = await openSqlJsConnection(fileBytes);
      fixture.database = await Database.open(connection);
    },
  };
  await fixture.saveThreshold(threshold);
  return fixture;
}

export type AlertFixture = Awaited<ReturnType<typeof createAlertFixture>>;
