// Compares the printed text of a report, row by row, with plain computations over the raw readings.
import fc from "fast-check";

import { METRICS, QUANTITY_LABELS } from "@/constants/channels";
import { QUANTITIES } from "@/constants/quantities";
import {
  HISTORY_LIMITS,
  historyArbitrary,
  storeHistory,
} from "@/test/readings/historyArbitraries";
import { createReportApp, extractText } from "@/test/reports/reportFixture";
import {
  parseTime,
  seedLocation,
  seedPlacement,
} from "@/test/support/databaseFixtures";
import {
  computePlainCoverage,
  computePlainLimitSummary,
  computePlainSummary,
} from "@/test/support/plainFigures";
import { getSegmentReadings } from "@/test/support/storedReadings";
import type { TempUnit } from "@/types/preferences.types";
import { formatShare } from "@/utils/report/pdf/figureFormat";
import { splitWhere } from "@/utils/splitWhere";
import { formatDateTime, formatDuration, formatTime } from "@/utils/timeFormat";
import { formatInteger, formatNumber, formatValue } from "@/utils/valueFormat";

const TIME_AFTER_EVERY_HISTORY = parseTime("2045-01-01T00:00:00Z");

type PlacedReadings = Awaited<ReturnType<typeof getSegmentReadings>>;

/** Texts that one row of the report must all contain. */
type ExpectedRow = string[];

/** Moves one logger back and forth between Kitchen and Gym, and returns the readings of each stay in Kitchen. */
async function createAppWithMoves(history) {
  const { downloadedReadings, segments, range } = await storeHistory(history);
  const app = await createReportApp({}, TIME_AFTER_EVERY_HISTORY);
  const { database } = app.services;
  const gym = await seedLocation(database, { name: "Gym" });
  const { id: loggerId, seriesIds } = await app.seedHistory(
    [downloadedReadings],
    { locationId: null },
  );
  const snapshot = { nickname: null, limits: { ambient: HISTORY_LIMITS } };
  const kitchenPlacements: PlacedReadings[] = [];
  for (const [index, segment] of segments.entries()) {
    const location = index % 2 === 0 ? app.location : gym;
    await seedPlacement(database, {
      loggerId,
      locationId: location.id,
      snapshot,
      ...segment.span,
    });
    const placed = await database.read((db) =>
      getSegmentReadings(db, { ...segment, seriesId: seriesIds[0] }, range),
    );
    if (location !== gym && placed.clippedRange.from < placed.clippedRange.to)
      kitchenPlacements.push(placed);
  }
  return { app, range, kitchenPlacements };
}

function listStatisticsRows(
  { readings }: PlacedReadings,
  label: string,
  tempUnit: TempUnit,
): ExpectedRow[] {
  const { statistics } = computePlainSummary(readings, QUANTITIES);
  return QUANTITIES.filter((quantity) => statistics[quantity]).map(
    (quantity) => {
      const { min, mean, max } = statistics[quantity]!;
      const [minText, meanText, maxText] = [min.value, mean, max.value].map(
        (value) => formatValue(value, quantity, tempUnit),
      );
      return [
        `${label} ${QUANTITY_LABELS[quantity]} ${minText} ${formatDateTime(min.time)} ${meanText} ${maxText} ${formatDateTime(max.time)}`,
      ];
    },
  );
}

function listLimitRows(
  { readings, clippedRange }: PlacedReadings,
  label: string,
  tempUnit: TempUnit,
): ExpectedRow[] {
  const rows: ExpectedRow[] = [];
  for (const metric of METRICS) {
    const { belowSeconds, withinSeconds, aboveSeconds, excursions } =
      computePlainLimitSummary(
        readings,
        metric,
        HISTORY_LIMITS[metric],
        clippedRange,
      );
    const totalSeconds = belowSeconds + withinSeconds + aboveSeconds;
    if (totalSeconds === 0) continue;
    const formatTimeShare = (seconds: number) =>
      `${formatDuration(seconds)} (${formatShare(seconds, totalSeconds)}`;
    const formatPeak = ({ value, time }, separator: string) =>
      formatValue(value, metric, tempUnit) + separator + formatDateTime(time);
    rows.push([
      `${label} ${QUANTITY_LABELS[metric]}`,
      ...[belowSeconds, withinSeconds, aboveSeconds]
        .filter(Boolean)
        .map(formatTimeShare),
    ]);

    for (const [summary, seconds] of [
      [excursions.min, belowSeconds],
      [excursions.max, aboveSeconds],
    ] as const) {
      if (!summary) continue;
      rows.push([
        label,
        `for ${formatTimeShare(seconds)} of the time)`,
        formatPeak(summary.peak, " on "),
        `on ${formatDateTime(summary.first.from)}`,
      ]);
      for (const { from, durationSeconds, peak } of summary.longest.slice(0, 3))
        rows.push([
          label,
          formatDateTime(from),
          `${formatDuration(durationSeconds)} ${formatPeak(peak, " ")}`,
        ]);
    }
  }
  return rows;
}

function listCalendarRows(
  { readings }: PlacedReadings,
  datePattern: string,
  tempUnit: TempUnit,
): ExpectedRow[] {
  const getDateText = ({ recordedAt }) => formatTime(recordedAt, datePattern);
  return splitWhere(
    readings,
    (first, second) => getDateText(first) !== getDateText(second),
  ).map((group) => {
    const { rh, tempC, woodMoisture } = computePlainSummary(
      group,
      QUANTITIES,
    ).statistics;
    const cells = [
      ...[rh?.min.value, rh?.mean, rh?.max.value].map((value) =>
        formatNumber(value ?? null, "rh", tempUnit),
      ),
      formatNumber(tempC?.mean ?? null, "tempC", tempUnit),
      formatNumber(woodMoisture?.mean ?? null, "woodMoisture", tempUnit),
    ];
    return [getDateText(group[0]), cells.join(" ")];
  });
}

function listProvenanceRows(
  { readings, clippedRange }: PlacedReadings,
  label: string,
): ExpectedRow[] {
  const { readingCount, suspectCount, errorCodeCount } = computePlainSummary(
    readings,
    [],
  );
  const { coveredSeconds, totalSeconds, gaps } = computePlainCoverage(
    readings,
    clippedRange,
  );
  const counts = [gaps.length, suspectCount, errorCodeCount]
    .map(formatInteger)
    .join(" ");
  const longestGaps = gaps
    .toSorted(
      (first, second) => second.to - second.from - (first.to - first.from),
    )
    .slice(0, 5);
  return [
    [
      label,
      `${formatInteger(readingCount)} ${formatShare(coveredSeconds, totalSeconds)} ${counts}`,
    ],
    ...longestGaps.map(({ from, to }) => [
      `${label} ${formatDateTime(from)} ${formatDateTime(to)} ${formatDuration(to - from)}`,
    ]),
  ];
}

async function assertReportMatchesReadings(history, tempUnit: TempUnit) {
  const { app, range, kitchenPlacements } = await createAppWithMoves(history);
  const readings = kitchenPlacements.flatMap((placed) => placed.readings);
  fc.pre(readings.length > 0);
  const {
    html,
    text,
    rows: csvRows,
  } = await app.buildReport({ range, tempUnit, includesGraphs: false });

  const datePattern = text.includes("By day") ? "EEE d MMM yyyy" : "MMMM yyyy";
  const expectedRows = kitchenPlacements.flatMap((placed, index) => {
    const label =
      kitchenPlacements.length > 1 ? `Ambient ${index + 1}` : "Ambient";
    return [
      ...listStatisticsRows(placed, label, tempUnit),
      ...listLimitRows(placed, label, tempUnit),
      ...listCalendarRows(placed, datePattern, tempUnit),
      ...listProvenanceRows(placed, label),
    ];
  });
  const printedRows = html.match(/<tr>.*?<\/tr>/gs)!.map(extractText);
  const missingRows = expectedRows.filter(
    (parts) =>
      !printedRows.some((row) =>
        parts.every((part) => row.includes(` ${part}`)),
      ),
  );

  expect(missingRows).toEqual([]);
  expect(text).toContain(`Data ${formatInteger(readings.length)} reading`);
  expect(
    csvRows.map((row) => [
      parseTime(row.Time),
      row["RH (%)"] ? Number(row["RH (%)"]) : null,
    ]),
  ).toEqual(readings.map(({ recordedAt, rh }) => [recordedAt, rh]));
}

test("every figure in a report equals the plain computation, for any history", () =>
  fc.assert(
    fc.asyncProperty(
      historyArbitrary,
      fc.constantFrom("C", "F"),
      assertReportMatchesReadings,
    ),
    { seed: 20260301, numRuns: 15 },
  ));
