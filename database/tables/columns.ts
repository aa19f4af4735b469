import { customType } from "drizzle-orm/sqlite-core";

import { fromHundredths, toHundredths } from "@/utils/units";

/** A value in °C or %, stored as integer hundredths. */
export const hundredths = customType<{ data: number; driverData: number }>({
  dataType: () => "integer",
  toDriver: toHundredths,
  fromDriver: fromHundredths,
});
