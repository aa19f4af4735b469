import { and, eq, inArray } from "drizzle-orm";

import { METRICS } from "@/constants/channels";
import { MAX_TIME } from "@/constants/time";
import type { DatabaseHandle } from "@/database/connection";
import { listSeries } from "@/database/loggers/loggers";
import { alertEvents, thresholds } from "@/database/schema";
import type { Threshold, ThresholdChange } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import { applyThresholdChange } from "@/utils/alerts/thresholdRules";

interface SeriesThreshold extends Threshold {
  seriesId: number;
}

/** One threshold for each channel and metric of the logger. One that was never saved has no limits. */
export async function listThresholds(
  db: DatabaseHandle,
  loggerId: string,
): Promise<SeriesThreshold[]> {
  const seriesRows = await listSeries(db, loggerId);
  const rows = await db.orm
    .select()
    .from(thresholds)
    .where(
      inArray(
        thresholds.seriesId,
        seriesRows.map(({ id }) => id),
      ),
    );
  return seriesRows.flatMap(({ id: seriesId, channel }) =>
    METRICS.map((metric) => ({
      seriesId,
      channel,
      metric,
      min: null,
      max: null,
      enabled: true,
      ...rows.find((row) => row.seriesId === seriesId && row.metric === metric),
    })),
  );
}

/** Ends the open breach if its limit no longer applies. A change of the other limit leaves it open. */
async function endObsoleteBreach(
  db: DatabaseHandle,
  threshold: SeriesThreshold,
  now: EpochSeconds,
): Promise<void> {
  const isOpenBreach = and(
    eq(alertEvents.seriesId, threshold.seriesId),
    eq(alertEvents.metric, threshold.metric),
    eq(alertEvents.endedAt, MAX_TIME),
  );
  const [breach] = await db.orm.select().from(alertEvents).where(isOpenBreach);
  if (!breach) return;
  if (threshold.enabled && threshold[breach.bound] === breach.limit) return;
  await db.orm
    .update(alertEvents)
    .set({
      endedAt: Math.max(now, breach.occurredAt),
      endReason: "limitChange",
    })
    .where(isOpenBreach);
}

/** Throws AppError when a resulting threshold is invalid. */
export async function saveThresholds(
  db: DatabaseHandle,
  loggerId: string,
  changes: readonly ThresholdChange[],
  now: EpochSeconds,
): Promise<void> {
  for (const storedThreshold of await listThresholds(db, loggerId)) {
    const { seriesId, channel, metric } = storedThreshold;
    const change = changes.find(
      (candidate) =>
        candidate.channel === channel && candidate.metric === metric,
    );
    if (!change) continue;
    const { min, max, enabled } = applyThresholdChange(storedThreshold, change);
    await db.orm
      .insert(thresholds)
      .values({ seriesId, metric, min, max, enabled })
      .onConflictDoUpdate({
        target: [thresholds.seriesId, thresholds.metric],
        set: { min, max, enabled },
      });
    await endObsoleteBreach(db, { ...storedThreshold, min, max, enabled }, now);
  }
}
