// A logger's placements never overlap, and none starts or ends in the future.
import { MAX_TIME, MIN_TIME, MINUTE_SECONDS } from "@/constants/time";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { NamedPlacement } from "@/types/location.types";
import { formatDateTime } from "@/utils/timeFormat";
import { intersectRanges, isInRange } from "@/utils/timeRange";

const FUTURE_TIME_MESSAGE = "Choose a time that is not in the future.";

export function isOpenPlacement(span: TimeRange): boolean {
  return span.to === MAX_TIME;
}

/** "since 3 Mar, 09:00", "until 5 Mar, 17:00" or "from 3 Mar, 09:00 to 5 Mar, 17:00". */
export function formatPlacementSpan(
  span: TimeRange,
  now: EpochSeconds,
): string {
  const start = span.from === MIN_TIME ? null : formatDateTime(span.from, now);
  if (isOpenPlacement(span)) return `since ${start ?? "its oldest record"}`;
  const end = formatDateTime(span.to, now);
  return start ? `from ${start} to ${end}` : `until ${end}`;
}

function describeOverlap(placement: NamedPlacement, now: EpochSeconds): string {
  return `This overlaps the logger's time at ${placement.locationName}, ${formatPlacementSpan(placement, now)}.`;
}

/** A move at this time replaces the open placement, or follows the last closed one without a gap. */
export function getEarliestMoveTime(
  lastPlacement: TimeRange | undefined,
): EpochSeconds {
  if (!lastPlacement) return MIN_TIME;
  return isOpenPlacement(lastPlacement) ? lastPlacement.from : lastPlacement.to;
}

/** Returns the user-facing reason why a move at `time` is invalid, or null. */
export function validateMoveTime(
  time: EpochSeconds,
  lastPlacement: NamedPlacement | undefined,
  now: EpochSeconds,
): string | null {
  if (time > now) return FUTURE_TIME_MESSAGE;
  if (lastPlacement && time < getEarliestMoveTime(lastPlacement))
    return describeOverlap(lastPlacement, now);
  return null;
}

/** Returns the user-facing reason why a placement cannot cover `span`, or null. */
export function validatePlacementSpan(
  span: TimeRange,
  otherPlacements: NamedPlacement[],
  now: EpochSeconds,
): string | null {
  const latestTime = isOpenPlacement(span) ? span.from : span.to;
  if (latestTime > now) return FUTURE_TIME_MESSAGE;
  if (span.from >= span.to) return "The start must be before the end.";
  const overlapped = otherPlacements.find((other) =>
    intersectRanges(other, span),
  );
  return overlapped ? describeOverlap(overlapped, now) : null;
}

/** Times are typed to the minute but stored to the second, so a typed time means the boundary within its minute. */
export function snapToBoundary(
  typedTime: EpochSeconds,
  placements: TimeRange[],
): EpochSeconds {
  const typedMinute = { from: typedTime, to: typedTime + MINUTE_SECONDS };
  const boundaries = placements.flatMap(({ from, to }) => [from, to]);
  return boundaries.find((time) => isInRange(time, typedMinute)) ?? typedTime;
}

/** Names each location that loses history when the placements' logger is forgotten. */
export function describeHistoryLoss(placements: NamedPlacement[]): string {
  const namesById = new Map(
    placements.map(({ locationId, locationName }) => [
      locationId,
      locationName,
    ]),
  );
  return `Its history at ${[...namesById.values()].join(" and at ")} goes too.`;
}
