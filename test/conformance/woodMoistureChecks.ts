import assert from "node:assert/strict";

import { z } from "zod";

import { readJsonFile } from "@/dev/replay/captureFile";
import type { Check } from "@/test/conformance/captures";
import { fromDisplayValue } from "@/utils/units";
import { equilibriumMoisture } from "@/utils/woodMoisture";

const TOLERANCE = 0.1;

const tableSchema = z.object({
  rhPercent: z.number().array().nonempty(),
  rows: z
    .object({ tempF: z.number(), emc: z.number().array() })
    .array()
    .nonempty(),
});

export function listWoodMoistureChecks(tablePath: string): Check[] {
  const { rhPercent, rows } = readJsonFile(tablePath, tableSchema);
  return rows.map(({ tempF, emc }) => ({
    title: `wood moisture at ${tempF} °F is within ${TOLERANCE} of the table`,
    run: () =>
      rhPercent.forEach((rh, index) => {
        const moisture = equilibriumMoisture(
          fromDisplayValue(tempF, "tempC", "F"),
          rh,
        );
        assert.ok(
          Math.abs(moisture - emc[index]) <= TOLERANCE,
          `Moisture at rh ${rh} is ${moisture}; expected ${emc[index]}`,
        );
      }),
  }));
}
