import { LOGGER_MODELS } from "@/constants/loggerModels";
import { saveThresholds } from "@/database/alerts/thresholds";
import type { NewLogger } from "@/database/loggers/loggers";
import { saveDownloadedReadings } from "@/database/readings/readingWrites";
import {
  seedLocation,
  seedLogger,
  seedPlacement,
} from "@/test/support/databaseFixtures";
import { parseReportCsv } from "@/test/support/reportCsv";
import { createTestServices } from "@/test/support/testServices";
import type { Limits, NewReading } from "@/types/reading.types";
import type { Report, ReportRequest } from "@/types/report.types";

interface LoggerOptions extends Partial<NewLogger> {
  /** Null leaves the logger unassigned. */
  locationId?: string | null;
  rhLimits?: Partial<Limits>;
}

/** Returns the text that a reader sees, on one line. */
export function extractText(html: string) {
  return html
    .replace(/<head>.*<\/head>/s, "")
    .replace(/<[^>]*>/g, " ")
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, " ");
}

/** The real services with one location, "Kitchen" unless overridden. */
export async function createReportApp(
  locationOverrides = {},
  startTime?: number,
) {
  const app = await createTestServices(startTime);
  const { database, reports } = app.services;
  const { files } = app.ports;
  const location = await seedLocation(database, locationOverrides);
  const defaultRequest: ReportRequest = {
    locationIds: [location.id],
    range: "all",
  };

  /** One list of readings adds an ambient logger; two lists add a floor logger. */
  async function seedHistory(
    readingsBySeries: NewReading[][],
    { locationId = location.id, rhLimits, ...overrides }: LoggerOptions = {},
  ) {
    const model = readingsBySeries.length === 1 ? "ambientV2" : "floor";
    const logger = await seedLogger(database, { model, ...overrides });
    if (locationId)
      await seedPlacement(database, { loggerId: logger.id, locationId });
    const thresholds = LOGGER_MODELS[model].channels.map((channel) => ({
      channel,
      metric: "rh" as const,
      ...rhLimits,
    }));
    await database.write(async (db) => {
      if (rhLimits) await saveThresholds(db, logger.id, thresholds, 0);
      for (const [index, readings] of readingsBySeries.entries())
        await saveDownloadedReadings(db, logger.seriesIds[index], readings);
    });
    return logger;
  }

  function readReport(report: Report) {
    const csvBytes = files.readBytes(report.csvPath);
    const html = Buffer.from(files.readBytes(report.pdfPath)).toString();
    return {
      report,
      html,
      text: extractText(html),
      csv: Buffer.from(csvBytes).toString(),
      rows: parseReportCsv(csvBytes),
    };
  }

  async function buildReport(overrides: Partial<ReportRequest> = {}) {
    return readReport(
      await reports.buildReport({ ...defaultRequest, ...overrides }),
    );
  }

  return Object.assign(app, {
    location,
    defaultRequest,
    seedHistory,
    readReport,
    buildReport,
  });
}

export type ReportApp = Awaited<ReturnType<typeof createReportApp>>;

/** Builds the report of one ambient logger. */
export async function buildAmbientReport(
  readings: NewReading[],
  loggerOptions: LoggerOptions = {},
  request: Partial<ReportRequest> = {},
) {
  const app = await createReportApp();
  await app.seedHistory([readings], loggerOptions);
  return app.buildReport(request);
}
