import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { insertProvenance } from "@/database/downloads/provenance";
import {
  createReadings,
  getReadingTime,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import {
  buildAmbientReport,
  createReportApp,
} from "@/test/reports/reportFixture";

/** Returns the points of each unbroken line in the first chart, which shows RH. */
function listRhLines(html: string) {
  const [, pathData] = html.match(/class="series-line" d="([^"]*)"/)!;
  return pathData
    .split("M")
    .slice(1)
    .map((line) =>
      line.split("L").map((point) => point.split(",").map(Number)),
    );
}

async function buildReportWithText(text: string) {
  const app = await createReportApp({ name: text });
  const logger = { nickname: text, serial: text, firmware: text };
  await app.seedHistory([createReadings([45, 62])], {
    ...logger,
    rhLimits: { max: 60 },
  });
  await app.seedHistory([createReadings([45, 46])], { rhLimits: { max: 50 } });
  const author = { name: text, company: text, contact: text };
  return app.buildReport({ title: text, client: text, notes: text, author });
}

describe.each(["<img src=x>", "</text>", "$&", '"><script>', "&lt;"])(
  "the text %s in every field",
  (typedText) => {
    it("adds no element", async () => {
      const listTags = ({ html }) => html.match(/<\/?\w+/g);
      expect(listTags(await buildReportWithText(typedText))).toEqual(
        listTags(await buildReportWithText("Plain")),
      );
    });

    it("is shown as typed", async () => {
      const { text } = await buildReportWithText(typedText);
      expect(text).toContain(`Prepared for ${typedText} Location ${typedText}`);
      expect(text).toContain(`Notes from the author ${typedText}`);
      expect(text).toContain(`Ambient V2 ${typedText} ${typedText} 15 min`);
    });
  },
);

describe("the document", () => {
  it("refers to no external resource", async () => {
    const { html } = await buildAmbientReport(createReadings([45, 46]));
    expect(html).not.toMatch(/src=|href=|url\(|@import|https?:/);
  });

  it("names the time zone", async () => {
    const { text } = await buildAmbientReport(createReadings([45]));
    expect(text).toContain("Time zone America/New_York");
  });

  it.each(["letter", "a4"] as const)(
    "is printed on the region's paper, %s",
    async (paperSize) => {
      const app = await createReportApp();
      await app.seedHistory([createReadings([45])]);
      app.ports.device.regionSettings.paperSize = paperSize;
      const printToPdf = jest.spyOn(app.ports.printer, "printToPdf");
      const { report } = await app.buildReport();
      expect(printToPdf).toHaveBeenCalledWith(
        expect.stringContaining(`size: ${paperSize};`),
        paperSize,
        report.pdfPath,
      );
    },
  );

  it("leaves out the location's own notes", async () => {
    const app = await createReportApp({ notes: "Door code 4417" });
    await app.seedHistory([createReadings([45])]);
    expect((await app.buildReport()).html).not.toContain("Door code");
  });

  it("gives no wood moisture for a concrete subfloor", async () => {
    const app = await createReportApp({ subfloorMaterial: "concrete" });
    await app.seedHistory([createReadings([45]), createReadings([70])]);
    const { text } = await app.buildReport();
    expect(text.match(/\w+ Wood MC, est\./g)).toEqual(["Floor Wood MC, est."]);
  });

  it("assesses acclimation at the last reading of the period", async () => {
    const range = { from: START_TIME, to: START_TIME + 7 * DAY_SECONDS };
    const { text } = await buildAmbientReport(
      createReadings([...repeatValue(45, 7 * 96), 90]),
      {},
      { range },
    );
    expect(text).toContain(
      "Acclimation on 11 Jan 2026, 18:45 Room The room has been in range for 6 days",
    );
  });

  it("does not count the future part of a range as a gap", async () => {
    const app = await createReportApp({}, getReadingTime(4));
    await app.seedHistory([createReadings(repeatValue(45, 4))]);
    const { text } = await app.buildReport({
      range: { from: START_TIME, to: START_TIME + DAY_SECONDS },
    });
    expect(text).toContain("15 min 4 100 % 0");
  });

  it("weighs each reading by its interval", async () => {
    const { text } = await buildAmbientReport(
      [
        ...createReadings(repeatValue(40, 6 * 24), {
          intervalSeconds: HOUR_SECONDS,
        }),
        ...createReadings(repeatValue(70, 24 * 60), {
          from: START_TIME + 6 * DAY_SECONDS,
          intervalSeconds: 60,
        }),
      ],
      { rhLimits: { max: 60 } },
    );
    expect(text).toContain("Ambient RH 40.0 % 4 Jan 2026, 19:00 44.3 % 70.0 %");
    expect(text).toContain("above 60 % for 1 d (14 % of the time)");
  });

  it.each([
    [95, "By day"],
    [96, "By month"],
  ])("tabulates %i daily readings under %s", async (dayCount, title) => {
    const { text } = await buildAmbientReport(
      createReadings(repeatValue(45, dayCount), {
        intervalSeconds: DAY_SECONDS,
      }),
    );
    expect(text.match(/By \w+/)?.[0]).toBe(title);
  });
});

describe("the provenance", () => {
  const span = { from: START_TIME - DAY_SECONDS, to: getReadingTime(2) };

  async function buildReportWithProvenance(provenance) {
    const app = await createReportApp();
    const logger = await app.seedHistory([createReadings(repeatValue(45, 8))]);
    await app.services.database.write((db) =>
      insertProvenance(db, logger.id, {
        clockCorrections: [],
        losses: [],
        ...provenance,
      }),
    );
    return app.buildReport();
  }

  it("discloses a clock correction, clipped to the period", async () => {
    const { text } = await buildReportWithProvenance({
      clockCorrections: [
        {
          kind: "offset",
          offsetSeconds: 3 * HOUR_SECONDS,
          span,
          recordCount: 98,
        },
      ],
    });
    expect(text).toContain(
      "The logger's clock was 3 h slow. Times from 4 Jan 2026, 19:00 to 4 Jan 2026, 19:30 were shifted",
    );
  });

  it("discloses lost records", async () => {
    const { text } = await buildReportWithProvenance({
      losses: [{ span, recordCount: 98 }],
    });
    expect(text).toContain("to 4 Jan 2026, 19:30 were overwritten or erased");
  });

  it("adds up the gaps that it does not list", async () => {
    const readings = Array.from({ length: 9 }, (_, hour) =>
      createReadings([45], { from: START_TIME + hour * HOUR_SECONDS }),
    );
    const { text } = await buildAmbientReport(readings.flat());
    expect(text).toContain("Ambient 3 other gaps 2 h 15 min");
  });
});

describe("the graph", () => {
  it("keeps both extremes of 35,040 readings in at most 500 points", async () => {
    const rhValues = repeatValue(40, 35_040).with(9_000, 85).with(20_000, 12);
    const { html } = await buildAmbientReport(createReadings(rhValues));
    const [points] = listRhLines(html);
    const [y85, y40, y12] = [...new Set(points.map(([, y]) => y))].sort(
      (first, second) => first - second,
    );
    expect(points.length).toBeLessThanOrEqual(500);
    expect((y40 - y85) / (y12 - y40)).toBeCloseTo((85 - 40) / (40 - 12), 2);
  });

  it("breaks its line at a gap", async () => {
    const { html } = await buildAmbientReport([
      ...createReadings(repeatValue(40, 96)),
      ...createReadings(repeatValue(60, 96), {
        from: START_TIME + 9 * DAY_SECONDS,
      }),
    ]);
    expect(listRhLines(html)).toHaveLength(2);
  });

  it("draws a limit that lies beyond the values", async () => {
    const { html } = await buildAmbientReport(createReadings([40, 45]), {
      rhLimits: { max: 60 },
    });
    expect(html).toMatch(/class="threshold-label"[^>]*>Max 60 %</);
  });

  it("is left out on request", async () => {
    const { html } = await buildAmbientReport(
      createReadings([40, 45]),
      {},
      { includesGraphs: false },
    );
    expect(html).not.toContain('class="chart"');
  });
});
