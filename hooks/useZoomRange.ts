import { useState } from "react";

import type { RangeSelection, TimeRange } from "@/types/common.types";

/** The zoomed span, or null. It resets when `selection` changes. */
export function useZoomRange(
  selection: RangeSelection,
): [TimeRange | null, (zoomRange: TimeRange | null) => void] {
  const [zoomRange, setZoomRange] = useState<TimeRange | null>(null);
  const [previousSelection, setPreviousSelection] = useState(selection);
  if (selection !== previousSelection) {
    setPreviousSelection(selection);
    setZoomRange(null);
  }
  return [zoomRange, setZoomRange];
}
