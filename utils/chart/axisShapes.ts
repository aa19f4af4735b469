import { scaleTime } from "d3-scale";
import { format } from "date-fns/format";
import { getUnixTime } from "date-fns/getUnixTime";
import { isSameMonth } from "date-fns/isSameMonth";
import { isSameYear } from "date-fns/isSameYear";
import { startOfDay } from "date-fns/startOfDay";

import {
  type ChartLayout,
  type ChartOptions,
  VALUE_LABEL_GAP,
} from "@/utils/chart/chartLayout";
import {
  type ChartLabel,
  type ChartShapes,
  getLabelBounds,
} from "@/utils/chart/chartShapes";

const MAX_TIME_TICK_COUNT = 8;
const DAY_TICK_SPACING_EM = 2.7;
const HOUR_TICK_SPACING_EM = 3.8;
const TICK_MARK_LENGTH = 4;
const MIN_LABEL_GAP = 5;

function isMidnight(date: Date): boolean {
  return date.getTime() === startOfDay(date).getTime();
}

/** d3 aligns ticks to local time but treats the count as a hint, so it is lowered until the labels fit. */
function getTimeTicks(
  { axisRange, plotArea }: ChartLayout,
  fontSize: number,
): Date[] {
  const scale = scaleTime().domain([
    axisRange.from * 1000,
    (axisRange.to - 1) * 1000,
  ]);
  const widthEm = (plotArea.right - plotArea.left) / fontSize;
  for (let count = MAX_TIME_TICK_COUNT; count > 1; count--) {
    const ticks = scale.ticks(count);
    const spacingEm = ticks.every(isMidnight)
      ? DAY_TICK_SPACING_EM
      : HOUR_TICK_SPACING_EM;
    if (ticks.length * spacingEm <= widthEm) return ticks;
  }
  return scale.ticks(1);
}

/** Names the larger unit where it changes: "30 Dec", "31", "1 Jan", "2". */
function getTickPattern(ticks: Date[], index: number): string {
  const tick = ticks[index];
  if (!ticks.every(isMidnight)) return isMidnight(tick) ? "d MMM" : "HH:mm";
  if (ticks.some((date) => date.getDate() !== 1))
    return index > 0 && isSameMonth(tick, ticks[index - 1]) ? "d" : "d MMM";
  if (ticks.some((date) => date.getMonth() !== 0))
    return index > 0 && !isSameYear(tick, ticks[index - 1]) ? "yyyy" : "MMM";
  return "yyyy";
}

/** Of two neighbours that are too close, keeps the longer, which names the month. */
function removeCrowdedLabels(
  labels: ChartLabel[],
  fontSize: number,
): ChartLabel[] {
  const crowdedLabels = labels.slice(1).flatMap((label, previousIndex) => {
    const previous = labels[previousIndex];
    const gap =
      getLabelBounds(label, fontSize).left -
      getLabelBounds(previous, fontSize).right;
    if (gap >= MIN_LABEL_GAP) return [];
    return label.text.length > previous.text.length ? previous : label;
  });
  return labels.filter((label) => !crowdedLabels.includes(label));
}

function createTimeLabels(
  ticks: Date[],
  layout: ChartLayout,
  { width, fontSize }: ChartOptions,
): ChartLabel[] {
  const labels = ticks
    .map((tick, index): ChartLabel => ({
      kind: "time-tick",
      text: format(tick, getTickPattern(ticks, index)),
      x: layout.getX(getUnixTime(tick)),
      y: layout.plotArea.bottom + 1.5 * fontSize,
      textAnchor: "middle",
      fill: "muted",
    }))
    .filter((label) => getLabelBounds(label, fontSize).right <= width);
  return removeCrowdedLabels(labels, fontSize);
}

/** The grid, the tick marks and the labels of both axes. */
export function createAxisShapes(
  layout: ChartLayout,
  options: ChartOptions,
): ChartShapes {
  const { left, right, bottom } = layout.plotArea;
  const timeTicks = getTimeTicks(layout, options.fontSize);
  const gridLines = [bottom, ...layout.valueTicks.map((tick) => tick.y)].map(
    (y) => `M${left},${y}H${right}`,
  );
  const tickMarks = timeTicks.map(
    (tick) =>
      `M${layout.getX(getUnixTime(tick))},${bottom}v${TICK_MARK_LENGTH}`,
  );
  const valueLabels = layout.valueTicks.map(({ text, y }): ChartLabel => ({
    kind: "value-tick",
    text,
    x: left - VALUE_LABEL_GAP,
    y: y + options.fontSize / 3,
    textAnchor: "end",
    fill: "muted",
  }));
  return {
    paths: [
      {
        kind: "grid",
        d: gridLines.join(""),
        stroke: "divider",
        strokeWidth: 1,
      },
      {
        kind: "grid",
        d: tickMarks.join(""),
        stroke: "outline",
        strokeWidth: 1,
      },
    ],
    labels: [...valueLabels, ...createTimeLabels(timeTicks, layout, options)],
  };
}
