import type { HistorySource } from "@/database/history/historySource";
import { useNow } from "@/hooks/useNow";
import type { TimeRange } from "@/types/common.types";
import { formatSelectedRange } from "@/utils/historyFilter";
import { truncateText } from "@/utils/truncateText";
import { joinMetadata } from "@/utils/valueFormat";

// Leaves room for the dates in the two lines of a narrow header.
const MAX_NAME_LENGTH = 24;

/** "Kitchen · 31 Dec – 7 Jan" */
export function useHistorySubtitle(
  source: HistorySource | undefined,
  zoomRange: TimeRange | null = null,
): string | undefined {
  const now = useNow();
  if (!source) return undefined;
  const range = zoomRange ?? source.range;
  return joinMetadata(
    truncateText(source.scopeName, MAX_NAME_LENGTH),
    range && formatSelectedRange(zoomRange ?? source.filter.range, range, now),
  );
}
