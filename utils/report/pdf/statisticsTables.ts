import { METRICS, QUANTITY_LABELS } from "@/constants/channels";
import { QUANTITIES_IN_DISPLAY_ORDER } from "@/constants/quantities";
import type { TempUnit } from "@/types/preferences.types";
import type { SensorFigures } from "@/types/report.types";
import {
  formatBreachedLimit,
  formatLimits,
  formatShare,
} from "@/utils/report/pdf/figureFormat";
import {
  isUnfinished,
  listExcursionSummaries,
} from "@/utils/report/pdf/findings";
import {
  type Markup,
  markup,
  type MarkupValue,
} from "@/utils/report/pdf/markup";
import { type Column, renderFigureTable } from "@/utils/report/pdf/tables";
import { formatDateTime, formatDuration } from "@/utils/timeFormat";
import { formatValue, MISSING_VALUE_TEXT } from "@/utils/valueFormat";

const EXCURSIONS_PER_LIMIT = 3;

const STATISTICS_COLUMNS: Column[] = [
  ["Sensor", "text"],
  ["Measure", "fixed"],
  ["Minimum", "number"],
  ["First reached", "fixed"],
  ["Mean", "number"],
  ["Maximum", "number"],
  ["First reached", "fixed"],
];

const LIMIT_COLUMNS: Column[] = [
  ["Sensor", "text"],
  ["Measure", "fixed"],
  ["Limits", "fixed"],
  ["Below", "number"],
  ["Within", "number"],
  ["Above", "number"],
];

const EXCURSION_COLUMNS: Column[] = [
  ["Sensor", "text"],
  ["Excursion", "fixed"],
  ["From", "fixed"],
  ["To", "fixed"],
  ["Duration", "number"],
  ["Extreme", "number"],
  ["Reached", "fixed"],
];

function listStatisticsRows(
  { label, summary }: SensorFigures,
  tempUnit: TempUnit,
): MarkupValue[][] {
  return QUANTITIES_IN_DISPLAY_ORDER.flatMap((quantity) => {
    const statistics = summary.statistics[quantity];
    if (!statistics) return [];
    const { min, mean, max } = statistics;
    const [minCell, meanCell, maxCell] = [min.value, mean, max.value].map(
      (value) => markup`<b>${formatValue(value, quantity, tempUnit)}</b>`,
    );
    return [
      [
        label,
        QUANTITY_LABELS[quantity],
        minCell,
        formatDateTime(min.time),
        meanCell,
        maxCell,
        formatDateTime(max.time),
      ],
    ];
  });
}

function listLimitRows(
  { label, segment, summary, limitSummaries }: SensorFigures,
  tempUnit: TempUnit,
): MarkupValue[][] {
  return METRICS.flatMap((metric) => {
    const limits = segment.limits[metric];
    const times = limitSummaries[metric];
    const statistics = summary.statistics[metric];
    if (!limits || !times || !statistics) return [];
    const formatTimeShare = (seconds: number): string =>
      seconds === 0
        ? "None"
        : `${formatDuration(seconds)} (${formatShare(seconds, statistics.measuredSeconds)})`;
    return [
      [
        label,
        QUANTITY_LABELS[metric],
        formatLimits(limits, metric, tempUnit),
        limits.min === null
          ? MISSING_VALUE_TEXT
          : formatTimeShare(times.belowSeconds),
        formatTimeShare(times.withinSeconds),
        limits.max === null
          ? MISSING_VALUE_TEXT
          : formatTimeShare(times.aboveSeconds),
      ],
    ];
  });
}

function listExcursionRows(
  sensor: SensorFigures,
  tempUnit: TempUnit,
): MarkupValue[][] {
  return METRICS.flatMap((metric) =>
    listExcursionSummaries(sensor, metric)
      .flatMap(({ longest }) => longest.slice(0, EXCURSIONS_PER_LIMIT))
      .map((excursion) => [
        sensor.label,
        `${QUANTITY_LABELS[metric]} ${formatBreachedLimit(excursion, metric, tempUnit)}`,
        formatDateTime(excursion.from),
        isUnfinished(excursion, sensor, metric)
          ? "The last reading"
          : formatDateTime(excursion.to),
        markup`<b>${formatDuration(excursion.durationSeconds)}</b>`,
        markup`<b>${formatValue(excursion.peak.value, metric, tempUnit)}</b>`,
        formatDateTime(excursion.peak.time),
      ]),
  );
}

export function renderStatisticsTables(
  sensors: SensorFigures[],
  tempUnit: TempUnit,
): Markup[] {
  return [
    ...renderFigureTable(
      "Minimum, mean and maximum",
      STATISTICS_COLUMNS,
      sensors.flatMap((sensor) => listStatisticsRows(sensor, tempUnit)),
    ),
    ...renderFigureTable(
      "Time below, within and above the limits",
      LIMIT_COLUMNS,
      sensors.flatMap((sensor) => listLimitRows(sensor, tempUnit)),
    ),
    ...renderFigureTable(
      "Longest excursions beyond each limit",
      EXCURSION_COLUMNS,
      sensors.flatMap((sensor) => listExcursionRows(sensor, tempUnit)),
    ),
  ];
}
