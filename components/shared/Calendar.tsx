import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import DateTimePicker from "react-native-ui-datepicker";

import { Icon } from "@/components/shared/Icon";
import { FONT_FAMILIES, RADII, TYPE_SCALE } from "@/constants/theme";
import { useThemeColors } from "@/hooks/useThemeColors";

const MAX_FONT_SCALE = 1.3;
// Extends into the sheet's padding, so that a day is 44 pt wide on a 320 pt screen.
const CONTAINER_STYLE = { marginHorizontal: -10 };
const TOUCH_TARGET = {
  minWidth: 44,
  minHeight: 44,
  alignItems: "center",
  justifyContent: "center",
} as const;

/** react-native-ui-datepicker in the app's theme. */
export function Calendar(
  props: ComponentProps<typeof DateTimePicker>,
): ReactNode {
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  // The grid has a fixed size, and the library offers no maxFontSizeMultiplier.
  const fontSizeFactor = Math.min(1, MAX_FONT_SCALE / fontScale);
  const label = {
    color: colors.ink,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize * fontSizeFactor,
  };
  const strongLabel = { ...label, fontFamily: FONT_FAMILIES.semibold };
  const selectedCell = {
    backgroundColor: colors.action,
    borderRadius: RADII.control,
  };
  const selectedLabel = { ...strongLabel, color: colors.onAction };
  return (
    <DateTimePicker
      {...props}
      style={CONTAINER_STYLE}
      components={{
        IconPrev: <Icon icon={ChevronLeft} color="ink" />,
        IconNext: <Icon icon={ChevronRight} color="ink" />,
      }}
      styles={{
        button_prev: TOUCH_TARGET,
        button_next: TOUCH_TARGET,
        month_selector: TOUCH_TARGET,
        year_selector: TOUCH_TARGET,
        month_selector_label: strongLabel,
        year_selector_label: strongLabel,
        weekday_label: {
          ...label,
          color: colors.muted,
          fontSize: TYPE_SCALE.caption.fontSize * fontSizeFactor,
        },
        day_label: label,
        month_label: label,
        year_label: label,
        today_label: { ...strongLabel, color: colors.accent },
        disabled_label: { color: colors.outline },
        range_fill: { backgroundColor: colors.goodWash },
        range_middle: { backgroundColor: colors.goodWash },
        range_middle_label: label,
        selected: selectedCell,
        selected_label: selectedLabel,
        selected_month: selectedCell,
        selected_month_label: selectedLabel,
        selected_year: selectedCell,
        selected_year_label: selectedLabel,
      }}
    />
  );
}
