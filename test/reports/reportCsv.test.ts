import { formatISO } from "date-fns/formatISO";
import fc from "fast-check";

import { DAY_SECONDS } from "@/constants/time";
import { saveLiveReading } from "@/database/readings/readingWrites";
import {
  createReadings,
  getReadingTime,
  repeatValue,
} from "@/test/readings/seriesFixture";
import {
  buildAmbientReport,
  createReportApp,
} from "@/test/reports/reportFixture";
import { parseTime } from "@/test/support/databaseFixtures";
import { createTimestampFormatter } from "@/utils/report/timestampFormat";

afterEach(() => jest.restoreAllMocks());

test("is a byte order mark, a header and one CRLF-terminated row for each reading", async () => {
  const { csv } = await buildAmbientReport(
    createReadings([42.59], { tempC: 21.39 }),
    { nickname: "Pantry", serial: "A2-004417" },
  );
  expect(csv).toBe(
    "\uFEFFLocation,Logger,Serial,Channel,Time,Temperature (°C),RH (%),Interval (s),Flags\r\n" +
      "Kitchen,Pantry,A2-004417,Ambient,2026-01-04T19:00:00-05:00,21.39,42.59,900,\r\n",
  );
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\tx", " =1+1"])(
  "guards the text %j against evaluation as a formula",
  async (text) => {
    const { rows } = await buildAmbientReport(createReadings([45]), {
      nickname: text,
      serial: text,
    });
    expect(rows[0]).toMatchObject({ Logger: `'${text}`, Serial: `'${text}` });
  },
);

test("leaves a negative temperature a number", async () => {
  const { rows } = await buildAmbientReport(
    createReadings([45], { tempC: -5 }),
  );
  expect(rows[0]["Temperature (°C)"]).toBe("-5.0");
});

test("keeps a name with a comma, quotes, a line break and an emoji in one cell", async () => {
  const name = 'A,"B"\nKüche 🪵';
  const app = await createReportApp({ name });
  await app.seedHistory([createReadings([45])]);
  expect((await app.buildReport()).rows).toMatchObject([{ Location: name }]);
});

test("writes a decimal point under a German locale", async () => {
  jest.spyOn(Number.prototype, "toLocaleString").mockImplementation(function (
    this: number,
    locale = "de-DE",
  ) {
    return new Intl.NumberFormat(locale).format(this);
  });
  const { rows } = await buildAmbientReport(
    createReadings([45], { tempC: 21.5 }),
  );
  expect(rows[0]["Temperature (°C)"]).toBe("21.5");
});

test("converts the temperature to the chosen unit", async () => {
  const { rows } = await buildAmbientReport(
    createReadings([45], { tempC: 20 }),
    {},
    { tempUnit: "F" },
  );
  expect(rows[0]).toMatchObject({
    "Temperature (°F)": "68.0",
    "RH (%)": "45.0",
  });
});

test("leaves the cell of a missing value empty", async () => {
  const { rows } = await buildAmbientReport(createReadings([40, null, 50]));
  expect(rows.map((row) => row["RH (%)"])).toEqual(["40.0", "", "50.0"]);
});

test("flags suspect, error-code, time-estimated and live rows", async () => {
  const app = await createReportApp();
  const logger = await app.seedHistory([
    [
      ...createReadings([45, 104, 655.3]),
      ...createReadings([45, 104], {
        from: getReadingTime(3),
        isTimeEstimated: true,
      }),
    ],
  ]);
  const [liveReading] = createReadings([45], { from: getReadingTime(6) });
  await app.services.database.write((db) =>
    saveLiveReading(db, logger.seriesIds[0], liveReading, 900),
  );
  expect((await app.buildReport()).rows.map((row) => row.Flags)).toEqual([
    "",
    "suspect",
    "error-code",
    "time-estimated",
    "suspect time-estimated",
    "live",
  ]);
});

test("tells the repeated hour at the end of daylight saving time apart by its offset", async () => {
  const { rows } = await buildAmbientReport(
    createReadings([45, 45], {
      from: parseTime("2026-11-01T05:30:00Z"),
      intervalSeconds: 3600,
    }),
  );
  expect(rows.map((row) => row.Time)).toEqual([
    "2026-11-01T01:30:00-04:00",
    "2026-11-01T01:30:00-05:00",
  ]);
});

test.each([3, 9_000])(
  "neither loses nor doubles a reading at a chunk boundary when %i share a time",
  async (sharingCount) => {
    const readings = createReadings(repeatValue(45, 9_000)).map(
      (reading, index) => ({
        ...reading,
        recordedAt: getReadingTime(Math.floor(index / sharingCount)),
        rh: index / 100,
      }),
    );
    const { rows } = await buildAmbientReport(readings);
    expect(rows.map((row) => Number(row["RH (%)"]))).toEqual(
      readings.map((reading) => reading.rh),
    );
  },
);

test.each([
  "2026-03-08T07:00:00Z",
  "2026-11-01T06:00:00Z",
  "1970-01-01T00:00:00Z",
])(
  "the caching timestamp formatter equals date-fns for any sequence of times around %s",
  (isoTime) => {
    const timeArbitrary = fc
      .integer({ min: -DAY_SECONDS, max: DAY_SECONDS })
      .map((offsetSeconds) => parseTime(isoTime) + offsetSeconds);
    fc.assert(
      fc.property(fc.array(timeArbitrary, { minLength: 20 }), (times) => {
        expect(times.map(createTimestampFormatter())).toEqual(
          times.map((time) => formatISO(time * 1000)),
        );
      }),
      { seed: 20261101 },
    );
  },
);
