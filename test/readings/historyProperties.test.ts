import fc from "fast-check";

import { METRICS } from "@/constants/channels";
import { QUANTITIES } from "@/constants/quantities";
import { summarizeLimits } from "@/database/readings/readingLimits";
import {
  getSegmentChunk,
  getReadingPage,
} from "@/database/readings/readingPages";
import { getSegmentPlots } from "@/database/readings/readingPlots";
import {
  getCoverage,
  summarizePeriods,
  summarizeReadings,
} from "@/database/readings/readingSummaries";
import {
  HISTORY_LIMITS,
  historyArbitrary,
  storeHistory,
} from "@/test/readings/historyArbitraries";
import {
  computePlainCoverage,
  computePlainLimitSummary,
  computePlainSummary,
  isPlainGap,
  listPlainSamples,
} from "@/test/support/plainFigures";
import {
  assertRollupsMatchReadings,
  getSegmentReadings,
} from "@/test/support/storedReadings";
import type { PlotLine, StoredReading } from "@/types/history.types";
import { splitWhere } from "@/utils/splitWhere";
import { formatTime } from "@/utils/timeFormat";

type StoredHistory = Awaited<ReturnType<typeof storeHistory>>;

function assertForHistories(
  checkHistory: (history: StoredHistory) => Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const storedHistory = await storeHistory(history);
      await checkHistory(storedHistory).finally(storedHistory.closeDatabase);
    }),
    { seed: 20260105, numRuns: 12 },
  );
}

/** Calls `checkLines` for each quantity of each segment, with the readings that have a value for it. */
function assertForPlots(
  checkLines: (
    lines: PlotLine[],
    samples: ReturnType<typeof listPlainSamples>,
  ) => void,
) {
  return assertForHistories(async ({ db, segments, range }) => {
    for (const { segment, lines } of await getSegmentPlots(
      db,
      segments,
      range,
      QUANTITIES,
    )) {
      const { readings } = await getSegmentReadings(db, segment, range);
      for (const quantity of QUANTITIES)
        checkLines(lines[quantity]!, listPlainSamples(readings, quantity));
    }
  });
}

function listSeqs(readings: { seq: number }[]) {
  return readings.map((reading) => reading.seq);
}

describe("for any history", () => {
  it("each downloaded reading is stored once", () =>
    assertForHistories(async ({ listReadings, downloadedReadings }) => {
      const storedReadings = (await listReadings())
        .filter(({ source }) => source === "download")
        .sort((first, second) => first.seq - second.seq);
      expect(storedReadings).toMatchObject(downloadedReadings);
    }));

  it("the rollups equal the raw rows", () =>
    assertForHistories(({ db }) => assertRollupsMatchReadings(db)));

  it("the summary of all segments equals the plain computation", () =>
    assertForHistories(async ({ db, segment, segments, range }) => {
      const { readings } = await getSegmentReadings(db, segment, range);
      expect(
        await summarizeReadings(db, segments.toReversed(), range, QUANTITIES),
      ).toEqual(computePlainSummary(readings, QUANTITIES));
    }));

  it("each month's summary equals the plain computation", () =>
    assertForHistories(async ({ db, segment, segments, range }) => {
      const { readings } = await getSegmentReadings(db, segment, range);
      const getMonth = (reading: StoredReading) =>
        formatTime(reading.recordedAt, "yyyy-MM");
      const monthlyReadings = splitWhere(
        readings,
        (first, second) => getMonth(first) !== getMonth(second),
      );
      const months = await summarizePeriods(
        db,
        segments,
        range,
        "month",
        QUANTITIES,
      );
      expect(months.filter((month) => month.readingCount > 0)).toEqual(
        monthlyReadings.map((group) => ({
          ...computePlainSummary(group, QUANTITIES),
          period: expect.anything(),
        })),
      );
    }));

  it("coverage and gaps equal the plain computation", () =>
    assertForHistories(async ({ db, segments, range }) => {
      for (const segment of segments) {
        const { readings, clippedRange } = await getSegmentReadings(
          db,
          segment,
          range,
        );
        expect(await getCoverage(db, [segment], range)).toEqual(
          computePlainCoverage(readings, clippedRange),
        );
      }
    }));

  it("time in band and excursions equal the plain computation", () =>
    assertForHistories(async ({ db, segments, range }) => {
      for (const segment of segments) {
        const { readings, clippedRange } = await getSegmentReadings(
          db,
          segment,
          range,
        );
        for (const metric of METRICS) {
          expect(await summarizeLimits(db, [segment], range, metric)).toEqual(
            computePlainLimitSummary(
              readings,
              metric,
              HISTORY_LIMITS[metric],
              clippedRange,
            ),
          );
        }
      }
    }));

  it("a series has at most 500 points", () =>
    assertForHistories(async ({ db, segments, range }) => {
      const plots = await getSegmentPlots(db, segments, range, ["rh"]);
      expect(
        plots.flatMap(({ lines }) => lines.rh!.flat()).length,
      ).toBeLessThanOrEqual(500);
    }));

  it("a plot includes the segment's minimum and maximum", () =>
    assertForPlots((lines, samples) => {
      const plottedValues = lines.flat().map(({ value }) => value);
      const values = samples.map(({ value }) => value);
      expect(Math.min(...plottedValues)).toBe(Math.min(...values));
      expect(Math.max(...plottedValues)).toBe(Math.max(...values));
    }));

  it("every plotted point is a stored reading", () =>
    assertForPlots((lines, samples) => {
      const sampleKeys = new Set(
        samples.map(({ recordedAt, value }) => `${recordedAt}:${value}`),
      );
      expect(
        lines
          .flat()
          .filter(({ time, value }) => !sampleKeys.has(`${time}:${value}`)),
      ).toEqual([]);
    }));

  it("lines run in time order and break at gaps only", () =>
    assertForPlots((lines, samples) => {
      const gapEnds = splitWhere(samples, isPlainGap).map(
        ([sample]) => sample.recordedAt,
      );
      const points = lines
        .flat()
        .sort((first, second) => first.time - second.time);
      expect(lines).toEqual(
        splitWhere(points, (first, second) =>
          gapEnds.some((time) => first.time < time && time <= second.time),
        ),
      );
    }));

  it("List pages hold each reading once, newest first", () =>
    assertForHistories(async ({ db, segment, segments, range }) => {
      const { readings } = await getSegmentReadings(db, segment, range);
      let page = await getReadingPage(db, segments, range, null, 61);
      const listedSeqs = listSeqs(page.readings);
      while (page.nextKey) {
        page = await getReadingPage(db, segments, range, page.nextKey, 61);
        listedSeqs.push(...listSeqs(page.readings));
      }
      expect(listedSeqs).toEqual(listSeqs(readings).reverse());
    }));

  it("export chunks hold each reading once, oldest first", () =>
    assertForHistories(async ({ db, segments: [segment], range }) => {
      const { readings } = await getSegmentReadings(db, segment, range);
      const exportedSeqs: number[] = [];
      let chunk = await getSegmentChunk(db, segment, range, null, 61);
      while (chunk.length > 0) {
        exportedSeqs.push(...listSeqs(chunk));
        chunk = await getSegmentChunk(
          db,
          segment,
          range,
          chunk[chunk.length - 1],
          61,
        );
      }
      expect(exportedSeqs).toEqual(listSeqs(readings));
    }));
});
