import { type ReactNode, useState } from "react";

import { CustomRangeSheet } from "@/components/readings/CustomRangeSheet";
import { BandFilters } from "@/components/shared/BandFilters";
import type { RangeSelection } from "@/types/common.types";

const RANGE_OPTIONS = [
  { value: "24h", label: "24 h" },
  { value: "7d", label: "7 d" },
  { value: "30d", label: "30 d" },
  { value: "all", label: "All" },
  { value: "custom", label: "Custom" },
] as const;

interface RangeFiltersProps {
  selection: RangeSelection;
  onChange(selection: RangeSelection): void;
}

/** The range control of Graph, List and Report Builder, for a Screen's `filters`. */
export function RangeFilters({
  selection,
  onChange,
}: RangeFiltersProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPreset = typeof selection === "string";
  return (
    <>
      <BandFilters
        options={RANGE_OPTIONS}
        selectedValue={isPreset ? selection : "custom"}
        onSelect={(value) =>
          value === "custom" ? setIsSheetOpen(true) : onChange(value)
        }
      />
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={isPreset ? null : selection}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
