import type { EpochSeconds } from "@/types/common.types";
import type { DownloadSummary, RecordLoss } from "@/types/download.types";
import type { HistoryBatch } from "@/types/transport.types";
import type { RecordTime } from "@/utils/clock/anchoredTime";
import {
  collectClockCorrections,
  mergeClockCorrections,
} from "@/utils/clock/clockCorrections";

export const EMPTY_SUMMARY: DownloadSummary = {
  savedCount: 0,
  span: null,
  breachCount: 0,
  estimatedTimeCount: 0,
  losses: [],
  clockCorrections: [],
};

function listLosses(
  { loss, records }: HistoryBatch,
  recordTimes: RecordTime[],
  previousTime: EpochSeconds | null,
): RecordLoss[] {
  if (!loss) return [];
  if (loss.kind === "span") return [{ span: loss.span, recordCount: null }];
  const { recordCount } = loss;
  const to = recordTimes[0].recordedAt;
  const from =
    previousTime === null
      ? to - recordCount * records[0].intervalSeconds
      : Math.min(previousTime + 1, to);
  return [{ span: { from, to }, recordCount }];
}

/** `previousTime` is that of the last record saved before the batch. The caller adds the breaches. */
export function summarizeBatch(
  batch: HistoryBatch,
  recordTimes: RecordTime[],
  previousTime: EpochSeconds | null,
): DownloadSummary {
  const times = recordTimes.map(({ recordedAt }) => recordedAt);
  return {
    savedCount: times.length,
    span:
      times.length > 0
        ? { from: Math.min(...times), to: Math.max(...times) + 1 }
        : null,
    breachCount: 0,
    estimatedTimeCount: recordTimes.filter(
      ({ isTimeEstimated }) => isTimeEstimated,
    ).length,
    losses: listLosses(batch, recordTimes, previousTime),
    clockCorrections: collectClockCorrections(recordTimes),
  };
}

export function addSummaries(
  first: DownloadSummary,
  second: DownloadSummary,
): DownloadSummary {
  return {
    savedCount: first.savedCount + second.savedCount,
    span:
      first.span && second.span
        ? {
            from: Math.min(first.span.from, second.span.from),
            to: Math.max(first.span.to, second.span.to),
          }
        : (first.span ?? second.span),
    breachCount: first.breachCount + second.breachCount,
    estimatedTimeCount: first.estimatedTimeCount + second.estimatedTimeCount,
    losses: [...first.losses, ...second.losses],
    clockCorrections: mergeClockCorrections([
      ...first.clockCorrections,
      ...second.clockCorrections,
    ]),
  };
}
