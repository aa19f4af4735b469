import { and, eq, sql } from "drizzle-orm";

import { applyAlertRule } from "@/database/alerts/alertEvaluation";
import type { DatabaseHandle } from "@/database/connection";
import { insertProvenance } from "@/database/downloads/provenance";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getLogger, listSeries, type Series } from "@/database/loggers/loggers";
import { definePreparedQuery } from "@/database/preparedQuery";
import { saveDownloadedReadings } from "@/database/readings/readingWrites";
import { loggers, readings } from "@/database/schema";
import type { EpochSeconds } from "@/types/common.types";
import type { DownloadSummary } from "@/types/download.types";
import type { NewReading } from "@/types/reading.types";
import type { HistoryBatch, HistoryRecord } from "@/types/transport.types";
import type { RecordTime } from "@/utils/clock/anchoredTime";
import { resolveRecordTimes } from "@/utils/clock/recordTimes";
import { summarizeBatch } from "@/utils/downloads/downloadSummary";
import { normalizeMeasurement } from "@/utils/readingIntake";

interface BatchContext {
  loggerId: string;
  now: EpochSeconds;
  /** The number of records in the log after this batch. */
  laterRecordCount: number;
}

const selectRecordTime = definePreparedQuery((orm) =>
  orm
    .select({ recordedAt: readings.recordedAt })
    .from(readings)
    .where(
      and(
        eq(readings.seriesId, sql.placeholder("seriesId")),
        eq(readings.seq, sql.placeholder("seq")),
      ),
    ),
);

const updateResumePosition = definePreparedQuery((orm) =>
  orm
    .update(loggers)
    .set({
      lastSeq: sql`${sql.placeholder("lastSeq")}`,
      bookmark: sql`${sql.placeholder("bookmark")}`,
    })
    .where(eq(loggers.id, sql.placeholder("loggerId"))),
);

async function findRecordTime(
  db: DatabaseHandle,
  seriesId: number,
  seq: number,
): Promise<EpochSeconds | null> {
  const [row] = await selectRecordTime(db, { seriesId, seq });
  return row?.recordedAt ?? null;
}

function createReadings(
  series: Series,
  records: HistoryRecord[],
  recordTimes: RecordTime[],
): NewReading[] {
  return records.map(({ seq, intervalSeconds, measurements }, index) => {
    const { recordedAt, isTimeEstimated } = recordTimes[index];
    const measurement = measurements.find(
      ({ channel }) => channel === series.channel,
    );
    const { tempC, rh, quality } = normalizeMeasurement(
      measurement ?? { tempC: null, rh: null },
    );
    return {
      seq,
      recordedAt,
      tempC,
      rh,
      quality,
      intervalSeconds,
      isTimeEstimated,
    };
  });
}

/** Saves all channels' rows, their rollups and alerts, and the resume position. Call it inside one transaction. */
export async function saveHistoryBatch(
  db: DatabaseHandle,
  batch: HistoryBatch,
  { loggerId, now, laterRecordCount }: BatchContext,
): Promise<DownloadSummary> {
  const { records, bookmark } = batch;
  const { lastSeq } = await getLogger(db, loggerId);
  const seriesRows = await listSeries(db, loggerId);
  const loggerSegments = await listSeriesSegments(db, {
    kind: "logger",
    loggerId,
  });
  const previousTime = await findRecordTime(db, seriesRows[0].id, lastSeq);
  const recordTimes = resolveRecordTimes(records, {
    previousTime,
    laterRecordCount,
    now,
  });

  const summary = summarizeBatch(batch, recordTimes, previousTime);
  for (const series of seriesRows) {
    const newReadings = createReadings(series, records, recordTimes);
    await saveDownloadedReadings(db, series.id, newReadings);
    const { breachCount } = await applyAlertRule(
      db,
      { seriesId: series.id, loggerSegments },
      "download",
      newReadings,
    );
    summary.breachCount += breachCount;
  }
  await insertProvenance(db, loggerId, summary);
  await updateResumePosition(db, {
    loggerId,
    lastSeq: records.at(-1)?.seq ?? lastSeq,
    bookmark,
  });
  return summary;
}
