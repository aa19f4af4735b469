import type { LocationSummary } from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import { getLoggerName } from "@/utils/loggers/loggerName";

const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
// iOS types a curly apostrophe where Android types a straight one.
const APOSTROPHES_PATTERN = /['’]/g;

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(COMBINING_MARKS_PATTERN, "")
    .replace(APOSTROPHES_PATTERN, "")
    .toLowerCase();
}

/** Whether `texts` contain every word of searchText, ignoring case, accents and apostrophes. */
function matchesSearch(texts: string[], searchText: string): boolean {
  const normalizedText = normalizeText(texts.join(" "));
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

function listLoggerTexts(logger: Logger): string[] {
  return [getLoggerName(logger), logger.serial];
}

export function searchLoggers(loggers: Logger[], searchText: string): Logger[] {
  return loggers.filter((logger) =>
    matchesSearch(listLoggerTexts(logger), searchText),
  );
}

/** Searches each location's name and notes, and its loggers' names and serials. */
export function searchLocations(
  summaries: LocationSummary[],
  searchText: string,
): LocationSummary[] {
  return summaries.filter(({ location, loggers }) =>
    matchesSearch(
      [
        location.name,
        location.notes ?? "",
        ...loggers.flatMap(listLoggerTexts),
      ],
      searchText,
    ),
  );
}
