import { ALL_TIME } from "@/constants/time";
import { getLogger, listSeries } from "@/database/loggers/loggers";
import { scanReadings } from "@/database/readings/readingRows";
import {
  type OpenProfileModel,
  SimulatedOpenLogger,
} from "@/dev/simulator/openProfile/SimulatedOpenLogger";
import type { SimulatedLoggerOptions } from "@/dev/simulator/SimulatedLogger";
import { createTestServices } from "@/test/support/testServices";

interface FixtureOptions extends Partial<
  Pick<SimulatedLoggerOptions, "capacity" | "intervalMinutes">
> {
  model?: OpenProfileModel;
  startTime?: number;
}

/** The real services with one open-profile logger in range. The app learns of it on the first connect() or download(). */
export async function createDownloadFixture({
  model = "ambientV2",
  startTime,
  ...options
}: FixtureOptions = {}) {
  const app = await createTestServices(startTime);
  const { clock } = app;
  const logger = new SimulatedOpenLogger(clock, model, options);
  app.radio.loggers.splice(0, Infinity, logger);
  let loggerId = "";

  async function connect() {
    loggerId = (await app.addLogger(logger)).id;
    return loggerId;
  }

  async function download() {
    if (!loggerId) await connect();
    return clock.runUntilSettled(app.services.downloads.download(loggerId));
  }

  /** The downloaded readings of each channel, in log order. */
  function readChannels() {
    return app.services.database.read(async (db) => {
      const ranges = (await listSeries(db, loggerId)).map(({ id }) => ({
        seriesId: id,
        ...ALL_TIME,
      }));
      const channels = await scanReadings(db, ranges);
      return channels.map((readings) =>
        readings
          .filter(({ source }) => source === "download")
          .sort((first, second) => first.seq - second.seq),
      );
    });
  }

  return {
    app,
    clock,
    logger,
    connect,
    download,
    readChannels,
    downloadCount: async () => (await download()).summary.savedCount,
    readReadings: async () => (await readChannels())[0],
    readTimes: async () =>
      (await readChannels())[0].map(({ recordedAt }) => recordedAt),
    readLogger: () =>
      app.services.database.read((db) => getLogger(db, loggerId)),
    listTrueTimes: () =>
      logger.log.listRecords().map(({ trueTime }) => Math.round(trueTime)),
    /** Advances the clock until the logger has logged `recordCount` more records. */
    logRecords: (recordCount: number) =>
      clock.advance(recordCount * logger.getIntervalMinutes() * 60_000),
  };
}
