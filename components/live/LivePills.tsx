import type { ReactNode } from "react";

import { StatusPill } from "@/components/shared/StatusPill";
import { usePreference } from "@/hooks/usePreference";
import type {
  NormalizedMeasurement,
  SeriesLimits,
} from "@/types/reading.types";
import { isWithinLimits, listBreachLabels } from "@/utils/live/liveStatus";

interface LivePillsProps {
  measurement: NormalizedMeasurement;
  limits: SeriesLimits;
  /** A value that is not current is not judged against `limits`. */
  isCurrent: boolean;
}

export function LivePills({
  measurement,
  limits,
  isCurrent,
}: LivePillsProps): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const { quality } = measurement;
  return (
    <>
      {quality === "errorCode" && (
        <StatusPill label="Sensor error" tone="caution" />
      )}
      {quality === "suspect" && (
        <StatusPill label="Suspect RH" tone="caution" />
      )}
      {!isCurrent && <StatusPill label="Not live" tone="neutral" />}
      {isCurrent && isWithinLimits(measurement, limits) && (
        <StatusPill label="In range" tone="good" />
      )}
      {isCurrent &&
        listBreachLabels(measurement, limits, tempUnit).map((label) => (
          <StatusPill key={label} label={label} tone="danger" />
        ))}
    </>
  );
}
