import { getUnixTime } from "date-fns/getUnixTime";
import { set } from "date-fns/set";

import type { EpochSeconds } from "@/types/common.types";

const TIME_OF_DAY_PATTERN = /^(\d{1,2})(?:[:.,]?([0-5]\d))?(am|pm)?$/;

/** Combines a local day with a time typed as "14:30", "14.30", "1430" or "2:30 pm". Null when timeText is invalid. */
export function parseTimeOfDay(
  day: Date,
  timeText: string,
): EpochSeconds | null {
  const match = TIME_OF_DAY_PATTERN.exec(
    timeText.replace(/\s/g, "").toLowerCase(),
  );
  if (!match) return null;
  const [, hourText, minuteText = "0", meridiem] = match;
  let hours = Number(hourText);
  if (hours > (meridiem ? 12 : 23)) return null;
  if (meridiem) hours = (hours % 12) + (meridiem === "pm" ? 12 : 0);
  return getUnixTime(
    set(day, { hours, minutes: Number(minuteText), seconds: 0 }),
  );
}
