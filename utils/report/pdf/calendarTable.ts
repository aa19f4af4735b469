// One row for each day or month, with the sensors side by side.
import type { EpochSeconds } from "@/types/common.types";
import type { CalendarUnit } from "@/types/history.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Quantity } from "@/types/reading.types";
import type { SectionFigures, SensorFigures } from "@/types/report.types";
import { getBreachedBound } from "@/utils/limits";
import { type Markup, markup } from "@/utils/report/pdf/markup";
import { renderTableBlocks, splitEvenly } from "@/utils/report/pdf/tables";
import { formatTime } from "@/utils/timeFormat";
import { formatNumber, getUnitSymbol } from "@/utils/valueFormat";

const MAX_SENSORS_PER_TABLE = 3;
const DATE_PATTERNS: Record<CalendarUnit, string> = {
  day: "EEE d MMM yyyy",
  month: "MMMM yyyy",
};

interface SensorColumn {
  heading: string;
  quantity: Exclude<Quantity, "dewPointC">;
  statistic: "min" | "mean" | "max";
}

const SENSOR_COLUMNS: SensorColumn[] = [
  { heading: "RH", quantity: "rh", statistic: "min" },
  { heading: "RH", quantity: "rh", statistic: "mean" },
  { heading: "RH", quantity: "rh", statistic: "max" },
  { heading: "Temp", quantity: "tempC", statistic: "mean" },
  { heading: "MC", quantity: "woodMoisture", statistic: "mean" },
];

function getCellClass(columnIndex: number): string {
  return columnIndex === 0 ? "number group-start" : "number";
}

function renderSensorCells(
  { periodSummaries, segment }: SensorFigures,
  startTime: EpochSeconds,
  tempUnit: TempUnit,
): Markup[] {
  const summary = periodSummaries.find(
    ({ period }) => period.from === startTime,
  );
  return SENSOR_COLUMNS.map(({ quantity, statistic }, index) => {
    const statistics = summary?.statistics[quantity];
    const value =
      (statistic === "mean"
        ? statistics?.mean
        : statistics?.[statistic].value) ?? null;
    const isBreach =
      quantity !== "woodMoisture" &&
      getBreachedBound(value, segment.limits[quantity]) !== null;
    return markup`<td class="${getCellClass(index)}${isBreach && " breach"}">${formatNumber(value, quantity, tempUnit)}</td>`;
  });
}

function renderHead(sensors: SensorFigures[]): Markup {
  const sensorHeadings = sensors.map(
    ({ label }) =>
      markup`<th class="group-start" colspan="${SENSOR_COLUMNS.length}">${label}</th>`,
  );
  const columnHeadings = SENSOR_COLUMNS.map(
    ({ heading, statistic }, index) =>
      markup`<th class="${getCellClass(index)}">${heading}<br><small>${statistic}</small></th>`,
  );
  return markup`<thead>
    <tr><th class="date" rowspan="2">Date</th>${sensorHeadings}</tr>
    <tr>${sensors.map(() => columnHeadings)}</tr>
  </thead>`;
}

function renderRows(
  sensors: SensorFigures[],
  calendarUnit: CalendarUnit,
  tempUnit: TempUnit,
): Markup[] {
  const startTimes = sensors.flatMap(({ periodSummaries }) =>
    periodSummaries.map(({ period }) => period.from),
  );
  return [...new Set(startTimes)]
    .sort((first, second) => first - second)
    .map((startTime) => {
      const cells = sensors.map((sensor) =>
        renderSensorCells(sensor, startTime, tempUnit),
      );
      return markup`<tr><td class="fixed">${formatTime(startTime, DATE_PATTERNS[calendarUnit])}</td>${cells}</tr>`;
    });
}

export function renderCalendarTables(
  { sensors, calendarUnit }: SectionFigures,
  tempUnit: TempUnit,
): Markup[] {
  const sensorsWithReadings = sensors.filter(
    ({ readingCount }) => readingCount > 0,
  );
  const legend = `RH and estimated wood moisture content (MC) in %, temperature in ${getUnitSymbol("tempC", tempUnit)}. Bold, shaded values are beyond a limit.`;
  return splitEvenly(sensorsWithReadings, MAX_SENSORS_PER_TABLE).flatMap(
    (tableSensors) =>
      renderTableBlocks(
        `By ${calendarUnit}`,
        renderRows(tableSensors, calendarUnit, tempUnit),
        (rows) =>
          markup`<table class="figures calendar">${renderHead(tableSensors)}<tbody>${rows}</tbody></table><small>${legend}</small>`,
      ),
  );
}
