import type { HistorySource } from "@/database/historySource";
import { useNow } from "@/hooks/useNow";
import type { TimeRange } from "@/types/common.types";
import { formatSelectedRange } from "@/utils/historyFilter";
import { joinMetadata } from "@/utils/valueFormat";

/** "Kitchen · 31 Dec – 7 Jan" */
export function useHistorySubtitle(
  source: HistorySource | undefined,
  zoomRange: TimeRange | null = null,
): string | undefined {
  const now = useNow();
  if (!source) return undefined;
  const range = zoomRange ?? source.range;
  return joinMetadata(
    source.scopeName,
    range && formatSelectedRange(zoomRange ?? source.filter.range, range, now),
  );
}
