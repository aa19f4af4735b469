import type {
  Acclimation,
  AcclimationCheck,
  AcclimationSensors,
  AcclimationStatus,
} from "@/types/acclimation.types";
import type { EpochSeconds } from "@/types/common.types";
import type { SegmentReading } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import {
  checkFloorDifference,
  checkFloorTrend,
  type FloorConstruction,
} from "@/utils/acclimation/floorChecks";
import { checkRoom } from "@/utils/acclimation/roomCheck";
import { hasRecentReading } from "@/utils/locations/locationStatus";
import { hasWoodMoisture } from "@/utils/locations/subfloor";
import { formatDuration } from "@/utils/timeFormat";

export const ACCLIMATION_STATUS_LABELS: Record<AcclimationStatus, string> = {
  met: "Settled",
  notMet: "Not yet",
  stale: "Not recent",
  incomplete: "Too little data",
};

const STATUSES_BY_PRECEDENCE = ["notMet", "stale", "incomplete"] as const;

const CONCRETE_CHECK: AcclimationCheck = {
  status: "notApplicable",
  text: "Wood moisture is not estimated for a concrete subfloor. The slab needs its own moisture test.",
};

/** `subject` begins the sentence. Null when every sensor has a recent reading. */
function findStaleCheck(
  subject: string,
  sensors: { latestReading: SegmentReading }[],
  asOf: EpochSeconds,
): AcclimationCheck | null {
  const staleReading = sensors
    .map((sensor) => sensor.latestReading)
    .find(
      (reading) =>
        !hasRecentReading({ segment: reading.segment, reading }, asOf),
    );
  if (!staleReading) return null;
  const ageText = formatDuration(asOf - staleReading.recordedAt);
  return {
    status: "stale",
    text: `${subject} is not known: the last reading from ${staleReading.segment.loggerName} is ${ageText} old.`,
  };
}

export function assessAcclimation(
  sensors: AcclimationSensors,
  construction: FloorConstruction,
  asOf: EpochSeconds,
  tempUnit: TempUnit,
): Acclimation {
  const room =
    findStaleCheck("The room's climate", sensors.room, asOf) ??
    checkRoom(sensors.room, tempUnit);
  const floorTrend =
    findStaleCheck("The floor's moisture", sensors.floor, asOf) ??
    checkFloorTrend(sensors.floor);
  const inFloorSensors = [...sensors.floor, ...sensors.subfloor];
  const floorDifference = hasWoodMoisture(
    "subfloor",
    construction.subfloorMaterial,
  )
    ? (findStaleCheck(
        "The difference from the subfloor",
        inFloorSensors,
        asOf,
      ) ?? checkFloorDifference(sensors, construction))
    : CONCRETE_CHECK;

  const checks = [room, floorTrend, floorDifference];
  const status = STATUSES_BY_PRECEDENCE.find((candidate) =>
    checks.some((check) => check.status === candidate),
  );
  return { status: status ?? "met", room, floorTrend, floorDifference };
}
