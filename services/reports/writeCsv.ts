import { getExportChunk } from "@/database/readingPages";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { JobOptions } from "@/types/job.types";
import type { StoredReading } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type {
  ReportSection,
  ReportSensor,
  ReportSource,
} from "@/types/report.types";
import { throwIfAborted } from "@/utils/errors";
import {
  createCsvRowFormatter,
  formatCsvHeader,
  formatSensorCells,
} from "@/utils/report/csvFormat";

// About 200 kB of text. The query for each chunk runs off the JavaScript thread, which yields it between chunks.
const ROWS_PER_CHUNK = 2_500;

interface CsvExport extends JobOptions {
  path: string;
  source: ReportSource;
  tempUnit: TempUnit;
}

/** Writes every reading of `source`, sensor by sensor and oldest first. Holds one chunk in memory at a time. */
export async function writeCsv(
  { database, files }: Pick<CoreDependencies, "database" | "files">,
  { path, source, tempUnit, signal, onProgress }: CsvExport,
): Promise<void> {
  const { sections, period, readingCount } = source;
  const formatRows = createCsvRowFormatter(tempUnit);
  const encoder = new TextEncoder();
  const writer = await files.openWriter(path);
  let writtenCount = 0;

  async function writeSensorRows(
    section: ReportSection,
    sensor: ReportSensor,
  ): Promise<void> {
    const sensorCells = formatSensorCells(section, sensor);
    let readings: StoredReading[] = [];
    do {
      const afterKey = readings.at(-1) ?? null;
      readings = await database.read((db) =>
        getExportChunk(db, sensor.segment, period, afterKey, ROWS_PER_CHUNK),
      );
      await writer.write(encoder.encode(formatRows(sensorCells, readings)));
      throwIfAborted(signal);
      writtenCount += readings.length;
      onProgress(writtenCount / readingCount);
    } while (readings.length === ROWS_PER_CHUNK);
  }

  try {
    await writer.write(encoder.encode(formatCsvHeader(tempUnit)));
    for (const section of sections) {
      for (const sensor of section.sensors)
        await writeSensorRows(section, sensor);
    }
  } finally {
    await writer.close();
  }
}
