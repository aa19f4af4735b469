import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { MIN_AXIS_SECONDS } from "@/utils/chart/chartLayout";

export interface ZoomRequest {
  /** Above 1 zooms in; below 1 zooms out. */
  scale: number;
  anchorTime: EpochSeconds;
  /** Where anchorTime lies on the new axis, from 0 (left edge) to 1 (right edge). */
  anchorRatio: number;
}

const ZOOM_STEP_SCALE = 3;

/** One press of a zoom button or one double tap, centred on anchorTime. */
export function createZoomStep(
  direction: "in" | "out",
  anchorTime: EpochSeconds,
): ZoomRequest {
  const scale = direction === "in" ? ZOOM_STEP_SCALE : 1 / ZOOM_STEP_SCALE;
  return { scale, anchorTime, anchorRatio: 0.5 };
}

export function canZoomIn(range: TimeRange): boolean {
  return range.to - range.from > MIN_AXIS_SECONDS;
}

/** Returns a span inside fullRange, or null when the request zooms out to all of it. */
export function getZoomedRange(
  range: TimeRange,
  fullRange: TimeRange,
  { scale, anchorTime, anchorRatio }: ZoomRequest,
): TimeRange | null {
  // Rounding up lets a step out undo a step in.
  const durationSeconds = Math.max(
    MIN_AXIS_SECONDS,
    Math.ceil((range.to - range.from) / scale),
  );
  if (durationSeconds >= fullRange.to - fullRange.from) return null;
  const unclampedFrom = Math.round(anchorTime - anchorRatio * durationSeconds);
  const from = Math.min(
    Math.max(unclampedFrom, fullRange.from),
    fullRange.to - durationSeconds,
  );
  return { from, to: from + durationSeconds };
}
