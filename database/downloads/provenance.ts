// What downloads found out about a logger's history, for a report to disclose.
import { and, eq, gt, lt } from "drizzle-orm";

import type { DatabaseHandle } from "@/database/connection";
import { clockCorrections, recordLosses } from "@/database/schema";
import type { TimeRange } from "@/types/common.types";
import type {
  ClockCorrection,
  DownloadSummary,
  RecordLoss,
} from "@/types/download.types";
import { mergeClockCorrections } from "@/utils/clock/clockCorrections";
import { intersectRanges } from "@/utils/timeRange";

export async function insertProvenance(
  db: DatabaseHandle,
  loggerId: string,
  summary: Pick<DownloadSummary, "clockCorrections" | "losses">,
): Promise<void> {
  for (const { span, ...correction } of summary.clockCorrections) {
    await db.orm
      .insert(clockCorrections)
      .values({ loggerId, ...span, ...correction });
  }
  for (const { span, recordCount } of summary.losses) {
    await db.orm
      .insert(recordLosses)
      .values({ loggerId, ...span, recordCount });
  }
}

/** The corrections that overlap `range`, in log order. Their spans and counts are not clipped to it. */
export async function listClockCorrections(
  db: DatabaseHandle,
  loggerId: string,
  range: TimeRange,
): Promise<ClockCorrection[]> {
  const { kind, offsetSeconds, from, to, recordCount } = clockCorrections;
  const rows = await db.orm
    .select({ kind, offsetSeconds, span: { from, to }, recordCount })
    .from(clockCorrections)
    .where(eq(clockCorrections.loggerId, loggerId))
    .orderBy(clockCorrections.id);
  // Each batch stores its own part, so the parts are merged before the range is applied.
  return mergeClockCorrections(rows).filter(({ span }) =>
    intersectRanges(span, range),
  );
}

/** The losses that overlap `range`, in log order. Their spans and counts are not clipped to it. */
export async function listRecordLosses(
  db: DatabaseHandle,
  loggerId: string,
  range: TimeRange,
): Promise<RecordLoss[]> {
  const { from, to, recordCount } = recordLosses;
  return db.orm
    .select({ span: { from, to }, recordCount })
    .from(recordLosses)
    .where(
      and(
        eq(recordLosses.loggerId, loggerId),
        lt(from, range.to),
        gt(to, range.from),
      ),
    )
    .orderBy(recordLosses.id);
}
