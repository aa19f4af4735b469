import { useServices } from "@/contexts/ServicesContext";
import { useFocusedStore } from "@/hooks/useFocusedStore";
import type { LiveValue } from "@/types/link.types";
import type { SeriesSegment } from "@/types/reading.types";
import { isInRange } from "@/utils/timeRange";

/**
 * The segment's newest live value, which outlasts its link; null if none falls in its span.
 * Re-renders the caller on every value, so call it in the leaf that shows it.
 */
export function useLiveValue({
  seriesId,
  span,
}: Pick<SeriesSegment, "seriesId" | "span">): LiveValue | null {
  const { live } = useServices();
  return useFocusedStore(live.store, (values) => {
    const value = values[seriesId];
    return value && isInRange(value.recordedAt, span) ? value : null;
  });
}
