import { CHANNEL_LABELS } from "@/constants/channels";
import type { ChartLine } from "@/types/chart.types";
import type { TimeRange } from "@/types/common.types";
import type { Limits, Quantity, SeriesSegment } from "@/types/reading.types";
import type { ChartOptions } from "@/utils/chart/chartLayout";
import { intersectRanges } from "@/utils/timeRange";
import { formatLimit, joinMetadata } from "@/utils/valueFormat";

/** One limit, shared by every line and placement that has the same bound and value. */
export interface ChartThreshold {
  bound: keyof Limits;
  value: number;
  /** The periods in which the limit held: ordered, disjoint and inside the chart's range. */
  spans: TimeRange[];
  /** Alternative labels, the most informative first. */
  labelTexts: string[];
}

interface SegmentLimit {
  bound: keyof Limits;
  value: number;
  span: TimeRange;
  line: ChartLine;
}

const BOUND_LABELS = { max: "Max", min: "Min" } as const;

/** A derived quantity has no limits. */
export function getQuantityLimits(
  { limits }: SeriesSegment,
  quantity: Quantity,
): Limits | undefined {
  return quantity === "rh" || quantity === "tempC"
    ? limits[quantity]
    : undefined;
}

function listSegmentLimits({
  lines,
  quantity,
  range,
}: ChartOptions): SegmentLimit[] {
  return lines.flatMap((line) =>
    line.segments.flatMap((segment) =>
      (["max", "min"] as const).flatMap((bound) => {
        const value = getQuantityLimits(segment, quantity)?.[bound] ?? null;
        const span = intersectRanges(segment.span, range);
        return value !== null && span ? [{ bound, value, span, line }] : [];
      }),
    ),
  );
}

function mergeSpans(spans: TimeRange[]): TimeRange[] {
  const orderedSpans = [...spans].sort(
    (first, second) => first.from - second.from,
  );
  const mergedSpans: TimeRange[] = [];
  for (const span of orderedSpans) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan && span.from <= lastSpan.to)
      lastSpan.to = Math.max(lastSpan.to, span.to);
    else mergedSpans.push({ ...span });
  }
  return mergedSpans;
}

/** Names a channel when all its lines have the limit, else the logger. Empty when every line has it. */
function formatOwners(owners: ChartLine[], lines: ChartLine[]): string {
  const otherLines = lines.filter((line) => !owners.includes(line));
  if (otherLines.length === 0) return "";
  const names = owners.map(({ channel, loggerName }) =>
    otherLines.some((line) => line.channel === channel)
      ? loggerName
      : CHANNEL_LABELS[channel],
  );
  return Array.from(new Set(names)).join(", ");
}

export function listChartThresholds(options: ChartOptions): ChartThreshold[] {
  const groups = new Map<string, SegmentLimit[]>();
  for (const limit of listSegmentLimits(options)) {
    const key = `${limit.bound} ${limit.value}`;
    groups.set(key, [...(groups.get(key) ?? []), limit]);
  }
  return Array.from(groups.values(), (limits) => {
    const [{ bound, value }] = limits;
    const limitText = `${BOUND_LABELS[bound]} ${formatLimit(value, options.quantity, options.tempUnit)}`;
    const ownerText = formatOwners(
      limits.map((limit) => limit.line),
      options.lines,
    );
    return {
      bound,
      value,
      spans: mergeSpans(limits.map((limit) => limit.span)),
      labelTexts: [joinMetadata(limitText, ownerText), limitText],
    };
  });
}
