import type { ReportSelection, ReportSource } from "@/types/report.types";
import type { HistoryFilter } from "@/types/routes.types";

/** Returns the filter with which Graph and List show the selection, or null when it has no single location or logger. */
export function toHistoryFilter(
  { range, hiddenChannels, excludedLoggerIds = [] }: ReportSelection,
  { sections }: ReportSource,
): HistoryFilter | null {
  const loggerIds = new Set(
    sections.flatMap(({ sensors }) => sensors.map(({ logger }) => logger.id)),
  );
  const [loggerId] = loggerIds.size === 1 ? loggerIds : [];
  const location = sections.length === 1 ? sections[0].location : null;
  if (location) {
    return {
      scope: { kind: "location", locationId: location.id },
      range,
      hiddenChannels,
      loggerId: excludedLoggerIds.length > 0 ? loggerId : undefined,
    };
  }
  return loggerId
    ? { scope: { kind: "logger", loggerId }, range, hiddenChannels }
    : null;
}
