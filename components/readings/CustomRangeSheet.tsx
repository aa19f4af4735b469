import { endOfDay } from "date-fns/endOfDay";
import { fromUnixTime } from "date-fns/fromUnixTime";
import { type ReactNode, useState } from "react";
import type { DateType } from "react-native-ui-datepicker";

import { Calendar } from "@/components/shared/Calendar";
import { Sheet } from "@/components/shared/Sheet";
import { useNow } from "@/hooks/useNow";
import type { TimeRange } from "@/types/common.types";
import { formatDateRange } from "@/utils/timeFormat";
import { createDayRange } from "@/utils/timeRange";

interface CustomRangeSheetProps {
  initialRange: TimeRange | null;
  onSelect(range: TimeRange): void;
  onClose(): void;
}

interface DaySelection {
  firstDay?: Date;
  lastDay?: Date;
}

function toDate(value: DateType): Date | undefined {
  return value ? new Date(value.valueOf()) : undefined;
}

function toDaySelection(range: TimeRange | null): DaySelection {
  if (!range) return {};
  return {
    firstDay: fromUnixTime(range.from),
    lastDay: fromUnixTime(range.to - 1),
  };
}

/** Picks whole local days. Mount it only while it is open, so that it starts from initialRange. */
export function CustomRangeSheet({
  initialRange,
  onSelect,
  onClose,
}: CustomRangeSheetProps): ReactNode {
  const now = useNow();
  const [{ firstDay, lastDay }, setDays] = useState(() =>
    toDaySelection(initialRange),
  );
  const range = firstDay && createDayRange(firstDay, lastDay ?? firstDay);
  return (
    <Sheet
      isOpen
      title="Custom range"
      helpText={
        range
          ? formatDateRange(range, now)
          : "Tap the first day, then the last."
      }
      action={{
        label: "Apply range",
        isDisabled: !range,
        onPress: () => range && onSelect(range),
      }}
      onClose={onClose}
    >
      <Calendar
        mode="range"
        allowRangeReset
        startDate={firstDay}
        endDate={lastDay}
        maxDate={endOfDay(fromUnixTime(now)).getTime()}
        onChange={({ startDate, endDate }) =>
          setDays({ firstDay: toDate(startDate), lastDay: toDate(endDate) })
        }
      />
    </Sheet>
  );
}
