// Random phones, filled through the shipped write paths.
import fc from "fast-check";

import { LOGGER_MODELS } from "@/constants/loggerModels";
import { applyAlertRule } from "@/database/alerts/alertEvaluation";
import { saveHistoryBatch } from "@/database/downloads/historyBatches";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { saveLiveReading } from "@/database/readings/readingWrites";
import { getEpochSeconds } from "@/services/timers";
import { createSampleApp } from "@/test/backup/sampleData";
import { seedLocation, seedLogger } from "@/test/support/databaseFixtures";
import { createTestServices, type TestApp } from "@/test/support/testServices";
import type { LoggerModel } from "@/types/logger.types";
import { normalizeMeasurement } from "@/utils/readingIntake";

const textArbitrary = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1 }),
  fc.constantFrom(
    'a\n{"type":"rows"}',
    "'; DROP TABLE loggers; --",
    "\u2028\\",
  ),
);

const measurementArbitrary = fc.record({
  tempC: fc.option(
    fc.integer({ min: -4_000, max: 8_500 }).map((value) => value / 100),
  ),
  rh: fc.option(
    fc.integer({ min: -2_000, max: 13_000 }).map((value) => value / 100),
  ),
});

const loggerArbitrary = fc.record({
  model: fc.constantFrom(...(Object.keys(LOGGER_MODELS) as LoggerModel[])),
  nickname: fc.option(textArbitrary),
  bookmark: textArbitrary,
  /** The locations that the logger visits in turn. */
  locations: fc.array(
    fc.record({ name: textArbitrary, notes: fc.option(textArbitrary) }),
    { maxLength: 3 },
  ),
  maxRh: fc.integer({ min: 1, max: 99 }),
  /** Includes the counts around the size of one backup record. */
  recordCount: fc.oneof(fc.nat(300), fc.constantFrom(999, 1_000, 1_001)),
  /** A step of 0 repeats a time, and a negative one goes back. Cycled through, as are the measurements. */
  stepSeconds: fc.array(fc.constantFrom(0, 60, 900, -900, 20_000), {
    minLength: 1,
    maxLength: 3,
  }),
  measurements: fc.array(measurementArbitrary, { minLength: 1, maxLength: 12 }),
  isTimeEstimated: fc.boolean(),
  liveMeasurement: measurementArbitrary,
});

export const phoneArbitrary = fc.record({
  hasSampleData: fc.boolean(),
  loggers: fc.array(loggerArbitrary, { maxLength: 3 }),
  preferences: fc.record({
    tempUnit: fc.constantFrom("C", "F"),
    notificationsEnabled: fc.boolean(),
    reportAuthor: fc.record({
      name: textArbitrary,
      company: textArbitrary,
      contact: textArbitrary,
    }),
  }),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
type RandomLogger = ValueOf<typeof loggerArbitrary>;

function createRecords({
  model,
  recordCount,
  stepSeconds,
  measurements,
  isTimeEstimated,
}: RandomLogger) {
  let time = Date.parse("2025-01-01T00:00:00Z") / 1000;
  return Array.from({ length: recordCount }, (_, index) => {
    time += stepSeconds[index % stepSeconds.length];
    return {
      seq: index + 1,
      time,
      isTimeEstimated,
      intervalSeconds: 900,
      measurements: LOGGER_MODELS[model].channels.map(
        (channel, channelIndex) => ({
          channel,
          ...measurements[(index + channelIndex) % measurements.length],
        }),
      ),
    };
  });
}

async function addRandomLogger(
  { services, clock }: TestApp,
  logger: RandomLogger,
) {
  const { database, loggers } = services;
  const { model, nickname, bookmark } = logger;
  const { id: loggerId, seriesIds } = await seedLogger(database, {
    model,
    nickname,
  });
  const [channel] = LOGGER_MODELS[model].channels;
  await loggers.saveSettings(loggerId, {
    thresholdChanges: [{ channel, metric: "rh", max: logger.maxRh }],
  });
  for (const fields of logger.locations) {
    const { id: locationId } = await seedLocation(database, fields);
    await loggers.saveSettings(loggerId, { locationId });
    await clock.advance(60_000);
  }

  const now = getEpochSeconds(clock);
  const batch = { records: createRecords(logger), bookmark, loss: null };
  const liveReading = {
    ...normalizeMeasurement(logger.liveMeasurement),
    recordedAt: now,
  };
  await database.write(async (db) => {
    await saveHistoryBatch(db, batch, {
      loggerId,
      now,
      laterRecordCount: 0,
    });
    await saveLiveReading(db, seriesIds[0], liveReading, 900);
    const loggerSegments = await listSeriesSegments(db, {
      kind: "logger",
      loggerId,
    });
    await applyAlertRule(
      db,
      { seriesId: seriesIds[0], loggerSegments },
      "live",
      [liveReading],
    );
  });
}

export async function createRandomApp(phone: ValueOf<typeof phoneArbitrary>) {
  const app = await (phone.hasSampleData
    ? createSampleApp()
    : createTestServices());
  for (const logger of phone.loggers) await addRandomLogger(app, logger);
  await app.services.preferences.update(phone.preferences);
  return app;
}
