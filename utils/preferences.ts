import { z } from "zod/v3";

import type { Preferences, TempUnit } from "@/types/preferences.types";

/** Validates untrusted preferences. Each missing or invalid field takes its default. */
export function parsePreferences(
  value: unknown,
  defaultTempUnit: TempUnit,
): Preferences {
  const schema = z.object({
    tempUnit: z.enum(["C", "F"]).catch(defaultTempUnit),
    notificationsEnabled: z.boolean().catch(true),
    reportAuthor: z
      .object({ name: z.string(), company: z.string(), contact: z.string() })
      .catch({ name: "", company: "", contact: "" }),
    lastBackupAt: z.number().int().nullable().catch(null),
  });
  return schema.catch(schema.parse({})).parse(value);
}
