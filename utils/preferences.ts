import * as z from "zod/mini";

import type { Preferences, TempUnit } from "@/types/preferences.types";

/** Validates untrusted preferences. Each missing or invalid field takes its default. */
export function parsePreferences(
  value: unknown,
  defaultTempUnit: TempUnit,
): Preferences {
  const schema = z.object({
    tempUnit: z.catch(z.enum(["C", "F"]), defaultTempUnit),
    notificationsEnabled: z.catch(z.boolean(), true),
    reportAuthor: z.catch(
      z.object({ name: z.string(), company: z.string(), contact: z.string() }),
      { name: "", company: "", contact: "" },
    ),
    lastBackupAt: z.catch(z.nullable(z.int()), null),
  });
  return z.catch(schema, schema.parse({})).parse(value);
}
