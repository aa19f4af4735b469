import type { UseQueryResult } from "@tanstack/react-query";

import {
  type LinkedLoggers,
  listLinkedLoggers,
} from "@/database/locations/locationDeletion";
import { findLocation } from "@/database/locations/locations";
import {
  findLocationDetail,
  getHomeSummary,
  type HomeSummary,
  type LocationDetail,
} from "@/database/locations/locationSummaries";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { AlertEvent } from "@/types/alert.types";
import type { Location } from "@/types/location.types";

interface EditableLocation {
  location: Location;
  linkedLoggers: LinkedLoggers;
}

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useStoredQuery(["homeSummary"], getHomeSummary);
}

function useLocationDetailPart<T>(
  locationId: string,
  selectPart: (detail: LocationDetail) => T,
): UseQueryResult<T | null> {
  return useStoredQuery(
    ["locationDetail", locationId],
    (db) => findLocationDetail(db, locationId),
    (detail) => detail && selectPart(detail),
  );
}

/** Leaves out the open alerts, which change with every live value of a breach. */
export function useLocationDetail(
  locationId: string,
): UseQueryResult<Omit<LocationDetail, "openAlerts"> | null> {
  return useLocationDetailPart(
    locationId,
    ({ openAlerts, ...otherFields }) => otherFields,
  );
}

export function useOpenAlerts(locationId: string): AlertEvent[] {
  const { data } = useLocationDetailPart(
    locationId,
    ({ openAlerts }) => openAlerts,
  );
  return data ?? [];
}

export function useEditableLocation(
  locationId: string,
): UseQueryResult<EditableLocation | null> {
  return useStoredQuery(["editableLocation", locationId], async (db) => {
    const location = await findLocation(db, locationId);
    if (!location) return null;
    return { location, linkedLoggers: await listLinkedLoggers(db, locationId) };
  });
}
