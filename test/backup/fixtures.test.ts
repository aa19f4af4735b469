// Every later release must open these files. Never regenerate or remove the fixture of a released version.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ALL_TIME } from "@/constants/time";
import { listAlerts } from "@/database/alerts/alertEvents";
import { listThresholds } from "@/database/alerts/thresholds";
import type { DatabaseHandle } from "@/database/connection";
import { Database } from "@/database/Database";
import {
  listClockCorrections,
  listRecordLosses,
} from "@/database/downloads/provenance";
import { listLocations } from "@/database/locations/locations";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { findLoggerBySerial } from "@/database/loggers/loggers";
import { summarizeReadings } from "@/database/readings/readingSummaries";
import { listReports } from "@/database/reports/reports";
import { forgottenLoggers } from "@/database/schema";
import { restoreOnNewPhone } from "@/test/backup/backupTestApp";
import {
  BACKUP_FIXTURE_NAME,
  DATABASE_FIXTURE_NAME,
  FIXTURES_DIRECTORY,
} from "@/test/fixtures/fixtureNames";
import { parseTime } from "@/test/support/databaseFixtures";
import { openSqlJsConnection } from "@/test/support/sqlJsConnection";
import {
  assertRollupsMatchReadings,
  listStoredReadings,
} from "@/test/support/storedReadings";

const fileNames = readdirSync(FIXTURES_DIRECTORY);
const backupNames = fileNames.filter((name) => name.endsWith(".stillgrain"));
const databaseNames = fileNames.filter((name) => name.endsWith(".sqlite"));

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(FIXTURES_DIRECTORY, fileName)));
}

async function openFixture(fileName: string) {
  const bytes = readFixture(fileName);
  return backupNames.includes(fileName)
    ? (await restoreOnNewPhone(bytes)).services.database
    : Database.open(await openSqlJsConnection(bytes));
}

test("the current versions have fixtures (npm run fixtures adds them)", () => {
  expect(fileNames).toEqual(
    expect.arrayContaining([BACKUP_FIXTURE_NAME, DATABASE_FIXTURE_NAME]),
  );
});

describe.each([...backupNames, ...databaseNames])("%s holds", (fileName) => {
  let db: DatabaseHandle;
  let loggerId: string;

  beforeAll(async () => {
    // The tests run one query at a time, so the handle can outlive the read lock.
    db = await (await openFixture(fileName)).read(async (handle) => handle);
    loggerId = (await findLoggerBySerial(db, "FL-204817"))!.id;
  });

  async function getKitchenSubfloor() {
    const [, kitchen] = await listLocations(db);
    const segments = await listSeriesSegments(db, {
      kind: "location",
      locationId: kitchen.id,
    });
    return segments.find(({ channel }) => channel === "subfloor")!;
  }

  test("the locations", async () => {
    expect(await listLocations(db)).toMatchObject([
      { name: "Gym", notes: null },
      {
        name: "Küche 🏠",
        notes: 'White oak, 5"\nover plywood',
        flooringType: "plank",
        subfloorMaterial: "wood",
      },
    ]);
  });

  test("the logger with its resume position", async () => {
    expect(await findLoggerBySerial(db, "FL-204817")).toMatchObject({
      model: "floor",
      nickname: "Centre circle",
      intervalMinutes: 60,
      lastSeq: 8,
      bookmark: "1:8",
    });
  });

  test("the forgotten logger", async () => {
    expect(await db.orm.select().from(forgottenLoggers)).toMatchObject([
      { serial: "A2-118364" },
    ]);
  });

  test("the closed placement with its nickname and limits", async () => {
    expect(await getKitchenSubfloor()).toMatchObject({
      loggerName: "By the sink",
      span: { to: parseTime("2026-06-15T21:00:00Z") },
      limits: { rh: { min: null, max: 60 } },
    });
  });

  test("the readings", async () => {
    const { seriesId } = await getKitchenSubfloor();

    expect(await listStoredReadings(db, seriesId)).toMatchObject(
      [45, 45, 62.5, 62.5, 100, 100, 41.25, 41.25].map((rh, index) => ({
        recordedAt: parseTime("2026-06-15T13:00:00Z") + index * 3_600,
        seq: index + 1,
        tempC: 21.5,
        rh,
        quality: rh === 100 ? "suspect" : "ok",
      })),
    );
  });

  test("rollups that give the readings' statistics", async () => {
    const summary = await summarizeReadings(
      db,
      [await getKitchenSubfloor()],
      ALL_TIME,
      ["rh"],
    );

    expect(summary).toMatchObject({
      statistics: {
        rh: { min: { value: 41.25 }, max: { value: 100 }, mean: 62.1875 },
      },
    });
  });

  test("rollups of the current levels", async () => {
    await expect(assertRollupsMatchReadings(db)).resolves.toBeUndefined();
  });

  test("the threshold", async () => {
    expect(await listThresholds(db, loggerId)).toContainEqual(
      expect.objectContaining({
        channel: "subfloor",
        metric: "rh",
        min: null,
        max: 60,
        enabled: true,
      }),
    );
  });

  test("the alert", async () => {
    expect(
      await listAlerts(db, { acknowledged: false }, null, 10),
    ).toMatchObject([
      {
        locationName: "Küche 🏠",
        limit: 60,
        value: 62.5,
        peak: 100,
        occurredAt: parseTime("2026-06-15T15:00:00Z"),
        endedAt: parseTime("2026-06-15T19:00:00Z"),
      },
    ]);
  });

  test("the clock correction", async () => {
    expect(await listClockCorrections(db, loggerId, ALL_TIME)).toMatchObject([
      { kind: "offset", offsetSeconds: 600, recordCount: 8 },
    ]);
  });

  test("the record loss", async () => {
    expect(await listRecordLosses(db, loggerId, ALL_TIME)).toMatchObject([
      { recordCount: 24 },
    ]);
  });

  test("the report's row", async () => {
    expect(await listReports(db)).toMatchObject([
      { title: "Kitchen claim", readingCount: 16 },
    ]);
  });
});

describe.each(backupNames)("%s also holds", (fileName) => {
  test("the preferences", async () => {
    const { services } = await restoreOnNewPhone(readFixture(fileName));

    expect(services.preferences.store.getState()).toMatchObject({
      tempUnit: "F",
      notificationsEnabled: false,
      reportAuthor: { name: "Inspector", company: "Flooring Ltd" },
    });
  });

  test("the report's files", async () => {
    const { services, ports } = await restoreOnNewPhone(readFixture(fileName));
    const [{ pdfPath, csvPath }] = await services.database.read(listReports);
    const readText = (filePath: string) =>
      Buffer.from(ports.files.readBytes(filePath)).toString();

    expect(readText(pdfPath)).toContain("Kitchen claim");
    expect(readText(csvPath).match(/FL-204817/g)).toHaveLength(16);
  });
});
