import type { ClockCorrection } from "@/types/download.types";
import type { RecordTime } from "@/utils/clock/anchoredTime";
import { MAX_STEP_SECONDS } from "@/utils/history/readingRuns";
import { splitWhere } from "@/utils/splitWhere";

function areDistinct(first: ClockCorrection, second: ClockCorrection): boolean {
  const stepSeconds = second.span.from - first.span.to;
  return (
    first.kind !== second.kind ||
    first.offsetSeconds !== second.offsetSeconds ||
    stepSeconds < 0 ||
    stepSeconds > MAX_STEP_SECONDS
  );
}

/** Joins consecutive parts of the same correction. */
export function mergeClockCorrections(
  corrections: ClockCorrection[],
): ClockCorrection[] {
  return splitWhere(corrections, areDistinct).map((parts) => ({
    ...parts[0],
    span: { from: parts[0].span.from, to: parts[parts.length - 1].span.to },
    recordCount: parts.reduce((sum, part) => sum + part.recordCount, 0),
  }));
}

export function collectClockCorrections(
  recordTimes: RecordTime[],
): ClockCorrection[] {
  return mergeClockCorrections(
    recordTimes.flatMap(({ recordedAt, correction }) =>
      correction
        ? [
            {
              ...correction,
              span: { from: recordedAt, to: recordedAt + 1 },
              recordCount: 1,
            },
          ]
        : [],
    ),
  );
}
