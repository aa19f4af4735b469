// The opaque log position of a clock reading.
import type { EpochSeconds } from "@/types/common.types";
import type { ClockReading } from "@/types/transport.types";

export const EMPTY_LOG_KEY = "";

interface LogPosition {
  newestKey: string;
  /** 0 after a reboot. Null on builds that do not report it. */
  lastSetTime: EpochSeconds | null;
}

export function formatLogPosition({
  newestKey,
  lastSetTime,
}: LogPosition): string {
  return `${newestKey}:${lastSetTime ?? ""}`;
}

export function parseLogPosition(reading: ClockReading): LogPosition {
  const [newestKey, lastSetTime] = reading.logPosition.split(":");
  return { newestKey, lastSetTime: lastSetTime ? Number(lastSetTime) : null };
}

/** Whether the device proves that it neither rebooted nor had its clock set between two readings. */
export function isClockContinuous(
  before: ClockReading | null,
  after: ClockReading | null,
): boolean {
  if (!before || !after) return false;
  const { lastSetTime } = parseLogPosition(after);
  return (
    Boolean(lastSetTime) && lastSetTime === parseLogPosition(before).lastSetTime
  );
}
