import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import type { ColorName } from "@/constants/theme";

// Three cells fit a 320 pt screen at the default text size and wrap at larger sizes.
const MIN_CELL_WIDTH = 84;
// In a narrower window, "62.4 % ↑" in the heading size does not fit one of three cells.
const MIN_WINDOW_WIDTH_FOR_HEADING = 360;

export interface StripCell {
  label: string;
  value: string;
  valueColor?: ColorName;
  detail?: string;
  detailColor?: ColorName;
}

/** An inset block of equal cells, each a label over a value. */
export function ReadingsStrip({
  cells,
}: {
  cells: readonly StripCell[];
}): ReactNode {
  const { fontScale, width } = useWindowDimensions();
  const valueVariant =
    width < MIN_WINDOW_WIDTH_FOR_HEADING ? "body" : "heading";
  return (
    <View className="flex-row flex-wrap gap-px overflow-hidden rounded-control bg-divider">
      {cells.map((cell, index) => (
        <View
          key={index}
          accessible
          className="grow bg-inset py-2 pl-2.5"
          style={{ flexBasis: MIN_CELL_WIDTH * fontScale }}
        >
          <AppText variant="label" color="muted">
            {cell.label}
          </AppText>
          <AppText
            variant={valueVariant}
            weight="bold"
            color={cell.valueColor}
            isNumeric
          >
            {cell.value}
          </AppText>
          {!!cell.detail && (
            <AppText
              variant="caption"
              color={cell.detailColor ?? "muted"}
              isNumeric
            >
              {cell.detail}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
