// Projects a logger's memory use from what it last reported, so that it is known while out of range.
import { isSameYear } from "date-fns/isSameYear";

import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds } from "@/types/common.types";
import type { Logger, RecordBacklog } from "@/types/logger.types";
import { formatDuration, formatTime } from "@/utils/timeFormat";

const NEARLY_FULL_FRACTION = 0.8;
const LOW_BATTERY_PCT = 20;
// A date further away than a battery lasts would be false precision.
const TWO_YEARS_SECONDS = 730 * DAY_SECONDS;

export type LoggerWarning =
  "memoryFull" | "memoryNearlyFull" | "loggingOff" | "batteryLow";

function projectRecordCount(
  logger: Logger,
  start: RecordBacklog,
  now: EpochSeconds,
): number {
  const { intervalMinutes, recordCapacity } = logger;
  const elapsedMinutes = Math.max(0, now - start.time) / MINUTE_SECONDS;
  const addedCount = intervalMinutes
    ? Math.floor(elapsedMinutes / intervalMinutes)
    : 0;
  return Math.min(start.recordCount + addedCount, recordCapacity ?? Infinity);
}

function estimateHeldCount(logger: Logger, now: EpochSeconds): number | null {
  const { recordCount, capabilitiesReadAt } = logger;
  if (recordCount === null) return null;
  const start = { time: capabilitiesReadAt, recordCount };
  return projectRecordCount(logger, start, now);
}

/** Records on the logger that are not yet downloaded; null when unknown. */
export function estimatePendingCount(
  logger: Logger,
  now: EpochSeconds,
): number | null {
  const { lastDownloadAt, backlogAtIntervalChange: backlog } = logger;
  const heldCount = estimateHeldCount(logger, now);
  if (lastDownloadAt === null) return heldCount;
  const start =
    backlog && backlog.time > lastDownloadAt
      ? backlog
      : { time: lastDownloadAt, recordCount: 0 };
  return Math.min(
    projectRecordCount(logger, start, now),
    heldCount ?? Infinity,
  );
}

/** The fields to store when the interval changes, so that later estimates do not apply it to earlier records. */
export function createIntervalUpdate(
  logger: Logger,
  intervalMinutes: number,
  now: EpochSeconds,
): Partial<Logger> {
  const isLogErased = logger.intervalChangeErasesLog;
  const pendingCount = isLogErased ? 0 : estimatePendingCount(logger, now);
  return {
    intervalMinutes,
    recordCount: isLogErased ? 0 : estimateHeldCount(logger, now),
    capabilitiesReadAt: now,
    backlogAtIntervalChange:
      pendingCount === null ? null : { time: now, recordCount: pendingCount },
  };
}

/** Includes downloaded records, which stay on the logger. Null when unknown. */
export function estimateMemoryUsedPct(
  logger: Logger,
  now: EpochSeconds,
): number | null {
  const heldCount = estimateHeldCount(logger, now);
  if (heldCount === null || !logger.recordCapacity) return null;
  return Math.floor((heldCount * 100) / logger.recordCapacity);
}

/**
 * "until about 3 April": when recording at intervalMinutes starts to overwrite
 * records that are not yet downloaded. Null when unknown or already reached.
 */
export function formatMemoryDuration(
  logger: Logger,
  now: EpochSeconds,
  intervalMinutes: number | null = logger.intervalMinutes,
): string | null {
  const isLogErased =
    logger.intervalChangeErasesLog &&
    intervalMinutes !== logger.intervalMinutes;
  const pendingCount = isLogErased ? 0 : estimatePendingCount(logger, now);
  if (pendingCount === null || !logger.recordCapacity || !intervalMinutes)
    return null;
  const freeCount = logger.recordCapacity - pendingCount;
  if (freeCount === 0) return null;
  const fullAt = now + freeCount * intervalMinutes * MINUTE_SECONDS;
  if (fullAt - now > TWO_YEARS_SECONDS) return "over 2 years";
  const isCurrentYear = isSameYear(fullAt * 1000, now * 1000);
  return `until about ${formatTime(fullAt, isCurrentYear ? "d MMMM" : "d MMMM yyyy")}`;
}

/** How long the memory lasts or, when that is unknown or already reached, the span that it holds. */
export function describeMemory(
  logger: Logger,
  now: EpochSeconds,
  intervalMinutes: number | null,
): string | undefined {
  if (!logger.recordCapacity || !intervalMinutes) return undefined;
  const duration = formatMemoryDuration(logger, now, intervalMinutes);
  if (duration) return `Memory lasts ${duration}`;
  const spanSeconds = logger.recordCapacity * intervalMinutes * MINUTE_SECONDS;
  return `Memory holds ${spanSeconds > TWO_YEARS_SECONDS ? "over 2 years" : formatDuration(spanSeconds)} of readings`;
}

/** Conditions under which readings are, or soon will be, lost. Most urgent first. */
export function listLoggerWarnings(
  logger: Logger,
  now: EpochSeconds,
): LoggerWarning[] {
  const { recordCapacity, intervalMinutes, batteryPct } = logger;
  // Without a record count or a download, at least the records since the logger was added are pending.
  const pendingCount =
    estimatePendingCount(logger, now) ??
    projectRecordCount(logger, { time: logger.addedAt, recordCount: 0 }, now);
  const pendingFraction = recordCapacity ? pendingCount / recordCapacity : 0;
  const warnings: LoggerWarning[] = [];
  if (pendingFraction >= 1) warnings.push("memoryFull");
  else if (pendingFraction >= NEARLY_FULL_FRACTION)
    warnings.push("memoryNearlyFull");
  if (intervalMinutes === null) warnings.push("loggingOff");
  if (batteryPct !== null && batteryPct <= LOW_BATTERY_PCT)
    warnings.push("batteryLow");
  return warnings;
}
