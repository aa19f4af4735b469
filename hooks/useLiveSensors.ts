import { useShallow } from "zustand/shallow";

import { useServices } from "@/contexts/ServicesContext";
import { useFocusedStore } from "@/hooks/useFocusedStore";
import { useNow } from "@/hooks/useNow";
import type { Sensor } from "@/types/location.types";
import { applyLiveValue } from "@/utils/locations/locationStatus";

/** Each sensor with the newer of its live and stored value. Re-renders the caller on their live values. */
export function useLiveSensors(storedSensors: Sensor[]): Sensor[] {
  const { live } = useServices();
  const now = useNow();
  const liveValues = useFocusedStore(
    live.store,
    useShallow((values) =>
      storedSensors.map(({ segment }) => values[segment.seriesId]),
    ),
  );
  return storedSensors.map((sensor, index) =>
    applyLiveValue(sensor, liveValues[index], now),
  );
}
