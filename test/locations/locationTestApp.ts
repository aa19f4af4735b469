import { ALL_TIME } from "@/constants/time";
import { getHomeSummary } from "@/database/locations/locationSummaries";
import { listLoggerPlacements } from "@/database/locations/placements";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { findLogger } from "@/database/loggers/loggers";
import { countReadings } from "@/database/readings/readingSummaries";
import type { SimulatedLoggerKind } from "@/dev/simulator/simulatedLoggerTable";
import type { LoggerSettings } from "@/services/LoggerService";
import { parseTime } from "@/test/support/databaseFixtures";
import { createTestServices } from "@/test/support/testServices";
import type { Location } from "@/types/location.types";
import type { ReadingScope } from "@/types/reading.types";

/** Local midnight at the start of a day in March 2026. */
export function getMarchTime(day: number) {
  return parseTime(`2026-03-0${day}T00:00:00-05:00`);
}

export function createRhMaxChange(max: number) {
  return [{ channel: "ambient" as const, metric: "rh" as const, max }];
}

/** Two locations, and an unassigned logger that holds 96 hourly records from 1 to 4 March. */
export async function createLocationTestApp(
  kind: SimulatedLoggerKind = "ambientV2",
) {
  const app = await createTestServices(getMarchTime(5) - 600);
  const { database, locations, loggers, downloads } = app.services;
  const simulatedLogger = app.simulated[kind];
  simulatedLogger.setIntervalMinutes(60);
  simulatedLogger.holdRecords(96);
  const logger = await app.addLogger(simulatedLogger);

  function countInScope(scope: ReadingScope, range = ALL_TIME) {
    return database.read(async (db) =>
      countReadings(db, await listSeriesSegments(db, scope), range),
    );
  }

  return {
    ...app,
    logger,
    simulatedLogger,
    kitchen: await locations.createLocation({ name: "Kitchen" }),
    gym: await locations.createLocation({ name: "Gym" }),
    saveSettings: (settings: LoggerSettings) =>
      loggers.saveSettings(logger.id, settings),
    changeInterval: (minutes: number, signal?: AbortSignal) =>
      app.clock.runUntilSettled(
        loggers.changeInterval(logger.id, minutes, signal),
      ),
    downloadHistory: (loggerId = logger.id) =>
      app.clock.runUntilSettled(downloads.download(loggerId)),
    findLogger: () => database.read((db) => findLogger(db, logger.id)),
    listPlacements: () =>
      database.read((db) => listLoggerPlacements(db, logger.id)),
    listSegmentsAt: ({ id }: Location) =>
      database.read((db) =>
        listSeriesSegments(db, { kind: "location", locationId: id }),
      ),
    countReadingsAt: ({ id }: Location, range = ALL_TIME) =>
      countInScope({ kind: "location", locationId: id }, range),
    countLoggerReadings: () =>
      countInScope({ kind: "logger", loggerId: logger.id }),
    async getSummary({ id }: Location) {
      const { summaries } = await database.read(getHomeSummary);
      return summaries.find(({ location }) => location.id === id)!;
    },
  };
}

/** The logger is in the kitchen on 1 and 2 March, unassigned on 3 March, and in the gym from 4 March. */
export async function createMovedLoggerApp() {
  const app = await createLocationTestApp();
  await app.saveSettings({ locationId: app.kitchen.id });
  await app.saveSettings({ locationId: null, moveTime: getMarchTime(3) });
  await app.saveSettings({ locationId: app.gym.id, moveTime: getMarchTime(4) });
  await app.downloadHistory();
  return app;
}
