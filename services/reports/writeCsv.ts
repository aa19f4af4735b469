import {
  getReadingColumns,
  type ReadingColumns,
  type ReadingCursor,
} from "@/database/readings/readingColumns";
import { clipToSegment } from "@/database/readings/readingRows";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { createCsvRowFormatter } from "@/services/reports/csvRows";
import type { JobOptions } from "@/types/job.types";
import type { TempUnit } from "@/types/preferences.types";
import type {
  ReportSection,
  ReportSensor,
  ReportSource,
} from "@/types/report.types";
import { throwIfAborted } from "@/utils/errors";
import { formatCsvHeader, formatSensorCells } from "@/utils/report/csvFormat";

// About 175 kB of text. The query for each chunk runs off the JavaScript thread, which yields it between chunks.
const ROWS_PER_CHUNK = 2_000;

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

  function readChunk(cursor: ReadingCursor): Promise<ReadingColumns> {
    return database.read((db) => getReadingColumns(db, cursor, ROWS_PER_CHUNK));
  }

  async function writeSensorRows(
    section: ReportSection,
    sensor: ReportSensor,
  ): Promise<void> {
    const sensorCells = formatSensorCells(section, sensor);
    let cursor: ReadingCursor | null = {
      ...clipToSegment(period, sensor.segment),
      skipCount: 0,
    };
    while (cursor) {
      const columns = await readChunk(cursor);
      await writer.write(encoder.encode(formatRows(sensorCells, columns)));
      throwIfAborted(signal);
      writtenCount += columns.times.length;
      onProgress(writtenCount / readingCount);
      cursor = columns.nextCursor;
    }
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
