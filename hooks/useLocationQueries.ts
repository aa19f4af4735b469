import type { UseQueryResult } from "@tanstack/react-query";

import {
  type LinkedLoggers,
  listLinkedLoggers,
} from "@/database/locationDeletion";
import { findLocation } from "@/database/locations";
import {
  findLocationDetail,
  getHomeSummary,
  type HomeSummary,
  type LocationDetail,
} from "@/database/locationSummaries";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { Location } from "@/types/location.types";

interface EditableLocation {
  location: Location;
  linkedLoggers: LinkedLoggers;
}

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  return useStoredQuery(["homeSummary"], getHomeSummary);
}

export function useLocationDetail(
  locationId: string,
): UseQueryResult<LocationDetail | null> {
  return useStoredQuery(["locationDetail", locationId], (db) =>
    findLocationDetail(db, locationId),
  );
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
