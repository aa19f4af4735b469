import { getReportSource } from "@/database/reports/reportSource";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { getFileSize } from "@/services/getFileSize";
import { readSectionFigures } from "@/services/reports/readSectionFigures";
import { writeCsv } from "@/services/reports/writeCsv";
import { getEpochSeconds, sleep } from "@/services/timers";
import type { JobOptions } from "@/types/job.types";
import type {
  Report,
  ReportContent,
  ReportOptions,
  ReportSelection,
  SectionFigures,
} from "@/types/report.types";
import { AppError } from "@/utils/errors";
import { renderDocument } from "@/utils/report/pdf/reportDocument";
import { NO_DATA_MESSAGE } from "@/utils/report/reportMessages";
import {
  createDefaultTitle,
  createReportPaths,
  createReportReference,
} from "@/utils/report/reportNames";

export type ReportFileDependencies = Pick<
  CoreDependencies,
  "database" | "files" | "printer" | "clock" | "device"
>;

// The rest of the progress is the PDF, whose printing reports none.
const CSV_PROGRESS_SHARE = 0.8;

export interface ReportJob extends JobOptions {
  reportId: string;
  selection: ReportSelection;
  options: ReportOptions;
}

/** The caller pauses database writes, so that the CSV and the returned figures describe the same readings. */
async function writeCsvAndReadContent(
  dependencies: ReportFileDependencies,
  { reportId, selection, options, signal, onProgress }: ReportJob,
): Promise<ReportContent> {
  const { database, clock, device } = dependencies;
  const createdAt = getEpochSeconds(clock);
  const source = await database.read((db) =>
    getReportSource(db, selection, createdAt),
  );
  if (source.readingCount === 0)
    throw new AppError(
      `No readings in [${source.period.from}, ${source.period.to}) for locationIds [${selection.locationIds}]`,
      NO_DATA_MESSAGE,
    );

  const identity = {
    id: reportId,
    reference: createReportReference(reportId),
    title: options.title || createDefaultTitle(source.sections),
    createdAt,
  };
  await writeCsv(dependencies, {
    path: createReportPaths(identity).csvPath,
    source,
    tempUnit: options.tempUnit,
    signal,
    onProgress: (fraction) => onProgress(fraction * CSV_PROGRESS_SHARE),
  });

  const sections: SectionFigures[] = [];
  for (const section of source.sections)
    sections.push(
      await readSectionFigures(
        database,
        section,
        source.period,
        options,
        signal,
      ),
    );
  const { timeZone, paperSize } = device.getRegionSettings();
  const { appVersion } = device;
  return {
    ...source,
    ...options,
    ...identity,
    sections,
    timeZone,
    paperSize,
    appVersion,
  };
}

/** Writes the CSV and the PDF into the report's directory, and returns the row that describes them. */
export async function writeReportFiles(
  dependencies: ReportFileDependencies,
  job: ReportJob,
): Promise<Report> {
  const { database, files, printer, clock } = dependencies;
  const content = await database.pauseWrites(() =>
    writeCsvAndReadContent(dependencies, job),
  );
  const { id, reference, title, createdAt, readingCount } = content;
  const { pdfPath, csvPath } = createReportPaths(content);
  const html = await renderDocument(content, () => sleep(clock, 0, job.signal));
  await printer.printToPdf(html, content.paperSize, pdfPath);
  return {
    id,
    reference,
    title,
    locationIds: content.sections.flatMap(({ location }) => location?.id ?? []),
    ...content.period,
    pdfPath,
    csvPath,
    readingCount,
    sizeBytes:
      (await getFileSize(files, pdfPath)) + (await getFileSize(files, csvPath)),
    createdAt,
  };
}
