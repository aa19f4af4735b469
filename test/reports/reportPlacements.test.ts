import { HOUR_SECONDS } from "@/constants/time";
import { updateLogger } from "@/database/loggers/loggers";
import { getReportBuilderView } from "@/database/reports/reportBuilderView";
import { createReadings, repeatValue } from "@/test/readings/seriesFixture";
import { createReportApp } from "@/test/reports/reportFixture";
import { parseTime, seedLocation } from "@/test/support/databaseFixtures";
import { TEST_START_TIME } from "@/test/support/testPorts";
import type { HistoryFilter } from "@/types/routes.types";
import { describePendingDownloads } from "@/utils/report/reportMessages";
import { toHistoryFilter } from "@/utils/report/reportSelection";

function getMarchMidnight(day: number) {
  return parseTime(`2026-03-0${day}T00:00:00-05:00`);
}

/** An hourly logger: two days in Kitchen at 55 %, a day at no location at 90 %, then a day in Gym at 35 %. */
async function createAppWithMove() {
  const app = await createReportApp();
  const { database, loggers } = app.services;
  const gym = await seedLocation(database, { name: "Gym" });
  const readings = createReadings(
    [...repeatValue(55, 48), ...repeatValue(90, 24), ...repeatValue(35, 24)],
    {
      from: getMarchMidnight(1),
      intervalSeconds: HOUR_SECONDS,
    },
  );
  const { id: loggerId } = await app.seedHistory([readings], {
    nickname: "Pantry",
    rhLimits: { max: 50 },
  });
  await loggers.saveSettings(loggerId, {
    locationId: null,
    moveTime: getMarchMidnight(3),
  });
  await loggers.saveSettings(loggerId, {
    locationId: gym.id,
    moveTime: getMarchMidnight(4),
    nickname: "Scoreboard",
    thresholdChanges: [{ channel: "ambient", metric: "rh", max: 70 }],
  });
  const getView = (filter?: HistoryFilter) =>
    database.read((db) =>
      getReportBuilderView(db, filter, {}, TEST_START_TIME),
    );
  return { app, gym, loggerId, getView };
}

describe("after a move", () => {
  it("each location's report holds only what was recorded there", async () => {
    const { app, gym } = await createAppWithMove();
    const listRhValues = ({ rows }) => rows.map((row) => Number(row["RH (%)"]));
    expect(listRhValues(await app.buildReport())).toEqual(repeatValue(55, 48));
    expect(
      listRhValues(await app.buildReport({ locationIds: [gym.id] })),
    ).toEqual(repeatValue(35, 24));
  });

  it("the first location's report has the nickname and limits that held there", async () => {
    const { app } = await createAppWithMove();
    expect((await app.buildReport()).text).toContain(
      "Ambient Pantry RH was above 50 % for 2 d (100 % of the time)",
    );
  });

  it("the first location's report names nothing of the next job", async () => {
    const { app } = await createAppWithMove();
    const { html, csv } = await app.buildReport();
    expect(html + csv).not.toMatch(/Gym|Scoreboard/);
  });

  it("a report of a longer period says when the logger was there", async () => {
    const { app } = await createAppWithMove();
    const { text } = await app.buildReport({
      range: { from: getMarchMidnight(1), to: getMarchMidnight(6) },
    });
    expect(text).toContain(
      "here for part of the period: 1 Mar 2026, 00:00 to 3 Mar 2026, 00:00.",
    );
  });

  it("readings from between the jobs have an empty location", async () => {
    const { app, loggerId } = await createAppWithMove();
    const { rows } = await app.buildReport({
      locationIds: [],
      unplacedLoggerId: loggerId,
    });
    expect(rows).toMatchObject(
      new Array(24).fill({ Location: "", "RH (%)": "90.0" }),
    );
  });
});

describe("Report Builder's selection", () => {
  it("is empty when nothing is chosen and there are several locations", async () => {
    const { getView } = await createAppWithMove();
    expect((await getView()).source.sections).toEqual([]);
  });

  it("holds all of a logger's readings and no other logger's", async () => {
    const { app, loggerId, getView } = await createAppWithMove();
    await app.seedHistory([createReadings([45])]);
    const { source } = await getView({
      scope: { kind: "logger", loggerId },
      range: "all",
    });
    expect(source.readingCount).toBe(96);
  });

  it("leaves out the locations at which a logger recorded nothing in the range", async () => {
    const { gym, loggerId, getView } = await createAppWithMove();
    const { source } = await getView({
      scope: { kind: "logger", loggerId },
      range: { from: getMarchMidnight(4), to: getMarchMidnight(6) },
    });
    expect(source.sections).toMatchObject([{ location: gym }]);
  });

  it("converts back to a location's filter", async () => {
    const { app, loggerId, getView } = await createAppWithMove();
    await app.seedHistory([createReadings([45])]);
    const filter: HistoryFilter = {
      scope: { kind: "location", locationId: app.location.id },
      range: "all",
      loggerId,
      hiddenChannels: ["floor"],
    };
    const { selection, source } = await getView(filter);
    expect(toHistoryFilter(selection, source)).toEqual(filter);
  });

  it("converts back to a logger's filter", async () => {
    const { loggerId, getView } = await createAppWithMove();
    const filter: HistoryFilter = {
      scope: { kind: "logger", loggerId },
      range: "all",
    };
    const { selection, source } = await getView(filter);
    expect(toHistoryFilter(selection, source)).toEqual(filter);
  });

  it.each([
    [1, expect.stringContaining("waiting on Pantry")],
    [3, null],
  ])(
    "warns of readings that may be waiting, after a download on %i March: %s",
    async (day, expectedMessage) => {
      const { app, loggerId, getView } = await createAppWithMove();
      await app.services.database.write((db) =>
        updateLogger(db, loggerId, { lastDownloadAt: getMarchMidnight(day) }),
      );
      const { source } = await getView({
        scope: { kind: "location", locationId: app.location.id },
        range: "all",
      });
      expect(describePendingDownloads(source)).toEqual(expectedMessage);
    },
  );
});
