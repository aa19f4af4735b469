import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Calendar } from "@/components/shared/Calendar";
import { PickerField } from "@/components/shared/PickerField";
import { TextField } from "@/components/shared/TextField";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import { snapToBoundary } from "@/utils/locations/placementRules";
import { formatDate, formatTime } from "@/utils/timeFormat";
import { parseTimeOfDay } from "@/utils/timeInput";

interface PlacementTimeFieldProps {
  /** Prefixes "date" and "time" in the two labels. */
  label: string;
  initialTime: EpochSeconds;
  placements: TimeRange[];
  /** `time` is null while the typed time of day is invalid. */
  onChange(time: EpochSeconds | null): void;
}

/** A date, picked from an inline calendar, and a typed time of day. */
export function PlacementTimeField({
  label,
  initialTime,
  placements,
  onChange,
}: PlacementTimeFieldProps): ReactNode {
  const [day, setDay] = useState(fromUnixTime(initialTime));
  const [timeText, setTimeText] = useState(formatTime(initialTime, "HH:mm"));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isTimeValid = parseTimeOfDay(day, timeText) !== null;

  function changeTime(nextDay: Date, nextTimeText: string): void {
    setDay(nextDay);
    setTimeText(nextTimeText);
    setIsCalendarOpen(false);
    const time = parseTimeOfDay(nextDay, nextTimeText);
    onChange(time === null ? null : snapToBoundary(time, placements));
  }

  return (
    <>
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <PickerField
            label={`${label} date`}
            valueText={formatDate(getUnixTime(day))}
            onPress={() => setIsCalendarOpen(!isCalendarOpen)}
          />
        </View>
        <View className="flex-[2]">
          <TextField
            label={`${label} time`}
            value={timeText}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            errorMessage={isTimeValid ? null : "Type a time such as 14:30."}
            onChangeText={(text) => changeTime(day, text)}
          />
        </View>
      </View>
      {isCalendarOpen && (
        <Calendar
          mode="single"
          date={day}
          onChange={({ date }) => changeTime(new Date(Number(date)), timeText)}
        />
      )}
    </>
  );
}
