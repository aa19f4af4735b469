import { ALL_TIME, DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { listClockReadings } from "@/database/downloads/clockReadings";
import { listClockCorrections } from "@/database/downloads/provenance";
import { createDownloadFixture } from "@/test/downloads/downloadFixture";
import { parseTime } from "@/test/support/databaseFixtures";
import { injectSqlFaults } from "@/test/support/sqlFaults";
import { TEST_START_TIME } from "@/test/support/testPorts";

const THREE_HOURS = 3 * HOUR_SECONDS;

async function createSlowLogger(slowSeconds: number, recordCount = 10) {
  const fixture = await createDownloadFixture();
  fixture.logger.setClockOffset(-slowSeconds);
  fixture.logger.holdRecords(recordCount);
  return fixture;
}

/** Stored time minus logger timestamp, for each record. */
async function readShifts({
  logger,
  readTimes,
}: Awaited<ReturnType<typeof createDownloadFixture>>) {
  const records = logger.log.listRecords();
  return (await readTimes()).map(
    (time, index) => time - records[index].loggerTime,
  );
}

test.each([
  [120, 0],
  [121, 121],
  [-120, 0],
  [-121, -121],
])(
  "on first contact a clock that is %i s slow is corrected by %i s",
  async (slowSeconds, expectedShift) => {
    const fixture = await createSlowLogger(slowSeconds, 3);

    await fixture.download();

    expect(await readShifts(fixture)).toEqual(Array(3).fill(expectedShift));
  },
);

test("connecting sets the logger's clock", async () => {
  const { logger, connect } = await createSlowLogger(THREE_HOURS);

  await connect();

  expect(logger.getLoggerTime()).toBe(TEST_START_TIME);
});

test("the clock is not set when its reading cannot be stored", async () => {
  const { app, logger, connect } = await createSlowLogger(THREE_HOURS);
  injectSqlFaults(app.ports.sqlConnection, (sql) =>
    sql.includes("clock_readings"),
  );

  await expect(connect()).rejects.toThrow();

  expect(logger.getLoggerTime()).toBe(TEST_START_TIME - THREE_HOURS);
  expect(logger.isConnected()).toBe(false);
});

test("an offset from an earlier connection shifts only the records logged before it", async () => {
  const fixture = await createSlowLogger(THREE_HOURS, 2);
  await fixture.connect();
  await fixture.logRecords(2);

  await fixture.download();

  expect(await readShifts(fixture)).toEqual([THREE_HOURS, THREE_HOURS, 0, 0]);
});

test("an offset that was stored before a failed clock write is applied once", async () => {
  const fixture = await createSlowLogger(THREE_HOURS, 2);
  fixture.logger.rejectNextWrite("clock");
  await expect(fixture.connect()).rejects.toMatchObject({
    code: "writeRejected",
  });
  await fixture.logRecords(2);

  await fixture.download();

  expect(await readShifts(fixture)).toEqual(Array(4).fill(THREE_HOURS));
});

test("a resumed download still applies the offset", async () => {
  const { logger, download, readTimes, listTrueTimes } =
    await createSlowLogger(THREE_HOURS);
  logger.armTransferFault({ kind: "drop", afterRecordCount: 4 });

  await download();
  await download();

  expect(await readTimes()).toEqual(listTrueTimes());
});

test("20 min of drift in 20 days moves days 0, 10 and 20 by 0, -10 and -20 min", async () => {
  const fixture = await createDownloadFixture({ intervalMinutes: 60 });
  await fixture.connect();
  fixture.logger.setClockDrift((1e6 * 1200) / (20 * DAY_SECONDS));
  await fixture.logRecords(20 * 24);

  const { summary } = await fixture.download();

  const shifts = await readShifts(fixture);
  // The first record is logged one hour into day 0.
  expect(shifts[0] / 60).toBeCloseTo(0, 0);
  expect(shifts[10 * 24 - 1] / 60).toBeCloseTo(-10, 1);
  expect(shifts[20 * 24 - 1] / 60).toBeCloseTo(-20, 1);
  expect(summary).toMatchObject({
    estimatedTimeCount: 0,
    clockCorrections: [{ kind: "drift", recordCount: 480 }],
  });
});

test("after the clock restarts at 0, only the later records are shifted", async () => {
  const fixture = await createDownloadFixture({
    startTime: parseTime("2026-06-15T11:00:00Z") - 100 * 900,
  });
  await fixture.connect();
  await fixture.logRecords(100);
  fixture.logger.changeBattery();
  await fixture.logRecords(4);

  const { summary } = await fixture.download();

  expect(fixture.logger.log.getRecord(100).loggerTime).toBe(900);
  expect((await fixture.readTimes())[100]).toBe(
    parseTime("2026-06-15T11:15:00Z"),
  );
  expect((await readShifts(fixture)).slice(0, 100)).toEqual(Array(100).fill(0));
  expect(summary.estimatedTimeCount).toBe(0);
});

test("records between two restarts follow the preceding run and are marked estimated", async () => {
  const { logger, connect, download, logRecords, readReadings } =
    await createDownloadFixture();
  await connect();
  await logRecords(1);
  logger.changeBattery();
  await logRecords(2);
  logger.changeBattery();
  await logRecords(1);

  await download();

  expect(await readReadings()).toMatchObject([
    { recordedAt: TEST_START_TIME + 900, isTimeEstimated: false },
    { recordedAt: TEST_START_TIME + 1800, isTimeEstimated: true },
    { recordedAt: TEST_START_TIME + 2700, isTimeEstimated: true },
    { recordedAt: TEST_START_TIME + 3600, isTimeEstimated: false },
  ]);
});

test("a log that starts with an unanchored run from 1970 is placed before the rest", async () => {
  const { logger, download, logRecords, readTimes } =
    await createDownloadFixture();
  logger.changeBattery();
  await logRecords(2);
  logger.changeBattery();
  await logRecords(1);

  await download();

  expect(await readTimes()).toEqual(
    [0, 900, 2700].map((seconds) => TEST_START_TIME + seconds),
  );
});

test("an unanchored run from a fast clock is placed before the run that follows it", async () => {
  const { logger, download, logRecords, readTimes, listTrueTimes } =
    await createSlowLogger(-5 * HOUR_SECONDS, 40);
  logger.changeBattery();
  await logRecords(2);

  await download();

  const errorSeconds = (await readTimes()).map(
    (time, index) => time - listTrueTimes()[index],
  );
  expect(errorSeconds).toEqual([...Array(40).fill(-900), 0, 0]);
});

test("two records that share a timestamp after the clock is set back are both kept", async () => {
  const { logger, connect, download, logRecords, readTimes, listTrueTimes } =
    await createDownloadFixture();
  await connect();
  await logRecords(1);
  logger.setClockOffset(-900);
  await logRecords(1);

  await download();

  const [first, second] = logger.log.listRecords();
  expect(first.loggerTime).toBe(second.loggerTime);
  expect(await readTimes()).toEqual(listTrueTimes());
});

test("a correction that spans several batches is listed once, and only for its period", async () => {
  const { app, connect, download } = await createSlowLogger(THREE_HOURS, 1200);
  const loggerId = await connect();
  const listCorrections = (range = ALL_TIME) =>
    app.services.database.read((db) =>
      listClockCorrections(db, loggerId, range),
    );

  await download();

  const span = { from: TEST_START_TIME - 1199 * 900, to: TEST_START_TIME + 1 };
  expect(await listCorrections()).toEqual([
    { kind: "offset", offsetSeconds: THREE_HOURS, recordCount: 1200, span },
  ]);
  expect(await listCorrections({ from: 0, to: span.from })).toEqual([]);
});

test("a complete download keeps only the latest clock reading", async () => {
  const { app, connect, download } = await createSlowLogger(THREE_HOURS);
  const loggerId = await connect();

  await download();

  expect(
    await app.services.database.read((db) => listClockReadings(db, loggerId)),
  ).toMatchObject([
    { phoneTime: TEST_START_TIME, loggerTime: TEST_START_TIME },
  ]);
});
