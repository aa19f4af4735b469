import type { Preferences } from "@/types/preferences.types";
import type { ReportOptions } from "@/types/report.types";
import { parseTextField } from "@/utils/textFields";

/** Trims the typed text and applies the defaults. Throws AppError for a text that is too long. */
export function parseReportOptions(
  input: Partial<ReportOptions>,
  preferences: Preferences,
): ReportOptions {
  const { name, company, contact } = input.author ?? preferences.reportAuthor;
  return {
    title: parseTextField("reportTitle", input.title ?? ""),
    client: parseTextField("reportClient", input.client ?? ""),
    notes: parseTextField("reportNotes", input.notes ?? ""),
    author: {
      name: parseTextField("authorName", name),
      company: parseTextField("authorCompany", company),
      contact: parseTextField("authorContact", contact),
    },
    tempUnit: input.tempUnit ?? preferences.tempUnit,
    includesGraphs: input.includesGraphs ?? true,
  };
}
