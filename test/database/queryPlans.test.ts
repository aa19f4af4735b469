import { getGraphView } from "@/database/history/graphView";
import {
  appendNextPage,
  getReadingListView,
} from "@/database/history/readingListView";
import { saveLiveReading } from "@/database/readings/readingWrites";
import { listSeries } from "@/database/loggers/loggers";
import { getEpochSeconds } from "@/services/timers";
import { createDownloadFixture } from "@/test/downloads/downloadFixture";
import type { SqlConnection, SqlValue } from "@/types/ports.types";

/** A plan step that reads a whole history table, or all its rows of one series or level. */
const UNBOUNDED_STEP_PATTERN =
  /^(SCAN reading|SEARCH reading.*\(series_id=\?( AND level=\?)?\)$)/;

/** Returns the query plan steps of every statement that `work` runs on the readings or their rollups. */
async function listPlanSteps(
  connection: SqlConnection,
  work: () => Promise<unknown>,
) {
  const { execute } = connection;
  const paramsBySql = new Map<string, readonly SqlValue[]>();
  connection.execute = (sql, params) => {
    paramsBySql.set(sql, params);
    return execute(sql, params);
  };
  await work();
  const steps: { sql: string; detail: string }[] = [];
  for (const [sql, params] of paramsBySql) {
    const rows = await execute(`EXPLAIN QUERY PLAN ${sql}`, params);
    steps.push(...rows.map((row) => ({ sql, detail: String(row[3]) })));
  }
  return steps.filter(({ detail }) =>
    /\b(readings|reading_rollups)\b/.test(detail),
  );
}

function expectBoundedSteps(steps: { detail: string }[]) {
  expect(steps).not.toEqual([]);
  expect(
    steps.filter(({ detail }) => UNBOUNDED_STEP_PATTERN.test(detail)),
  ).toEqual([]);
}

test("a download that covers a live reading scans no whole series", async () => {
  const { app, logger, connect, download } = await createDownloadFixture();
  logger.holdRecords(200);
  const loggerId = await connect();
  await app.services.database.write(async (db) => {
    const [series] = await listSeries(db, loggerId);
    const recordedAt = getEpochSeconds(app.clock) - 3_600;
    await saveLiveReading(
      db,
      series.id,
      { recordedAt, tempC: 21, rh: 45, quality: "ok" },
      900,
    );
  });

  expectBoundedSteps(await listPlanSteps(app.ports.sqlConnection, download));
});

test.each(["24h", "7d", "30d", "all"] as const)(
  "Graph and List of %s scan no whole series",
  async (range) => {
    const { app, logger, connect, download } = await createDownloadFixture();
    logger.holdRecords(600);
    const filter = {
      scope: { kind: "logger", loggerId: await connect() },
      range,
    } as const;
    await download();
    const now = getEpochSeconds(app.clock);

    const steps = await listPlanSteps(app.ports.sqlConnection, () =>
      app.services.database.read(async (db) => {
        await getGraphView(db, filter, null, now);
        const view = await getReadingListView(db, filter, now);
        if (view.nextKey) await appendNextPage(db, view);
      }),
    );

    expectBoundedSteps(steps);
  },
);
