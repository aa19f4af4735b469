import type { UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { getAcclimationSensors } from "@/database/locations/acclimationSensors";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import { getEpochSeconds } from "@/services/timers";
import type { AcclimationSensors } from "@/types/acclimation.types";

export function useAcclimationSensors(
  locationId: string,
): UseQueryResult<AcclimationSensors> {
  const { clock } = useServices();
  return useStoredQuery(["acclimationSensors", locationId], (db) =>
    getAcclimationSensors(db, locationId, getEpochSeconds(clock)),
  );
}
