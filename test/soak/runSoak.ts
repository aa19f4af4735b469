import assert from "node:assert/strict";
import { inspect } from "node:util";

import fc from "fast-check";

import { ALL_TIME, MIN_TIME } from "@/constants/time";
import { listBreaches } from "@/database/alerts/breaches";
import type { DatabaseHandle } from "@/database/connection";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { listSeries } from "@/database/loggers/loggers";
import { getSegmentChunk } from "@/database/readings/readingPages";
import type { SimulatedLoggerKind } from "@/dev/simulator/simulatedLoggerTable";
import { assertBreaches } from "@/test/soak/breachOracle";
import {
  assertEstimatesHaveCause,
  assertRecordsStoredOnce,
} from "@/test/soak/recordOracle";
import {
  createSchedulesArbitrary,
  LOCATION_IDS,
  type Schedule,
} from "@/test/soak/schedule";
import { ScheduleRunner } from "@/test/soak/ScheduleRunner";
import type { SoakModel } from "@/test/soak/SoakModel";
import {
  assertRollupsMatchReadings,
  listStoredReadings,
} from "@/test/support/storedReadings";
import { createTestServices } from "@/test/support/testServices";
import type { StoredReading } from "@/types/history.types";

/** Each location must export exactly the readings whose stored time falls in one of its stays. */
async function assertReadingsInTheirJobs(
  db: DatabaseHandle,
  model: SoakModel,
  seriesId: number,
  readings: StoredReading[],
) {
  for (const locationId of LOCATION_IDS) {
    const exportedSeqs = [];
    for (const segment of await listSeriesSegments(db, {
      kind: "location",
      locationId,
    })) {
      if (segment.seriesId !== seriesId) continue;
      const chunk = await getSegmentChunk(
        db,
        segment,
        ALL_TIME,
        null,
        readings.length + 1,
      );
      exportedSeqs.push(...chunk.map(({ seq }) => seq));
    }
    const expectedSeqs = readings
      .filter(
        ({ recordedAt }) =>
          model.getStayAt(recordedAt).locationId === locationId,
      )
      .map(({ seq }) => seq);
    assert.deepEqual(exportedSeqs, expectedSeqs);
  }
}

async function assertStoredHistory(db: DatabaseHandle, runner: ScheduleRunner) {
  await assertRollupsMatchReadings(db);
  for (const [channelIndex, { id }] of (
    await listSeries(db, runner.loggerId)
  ).entries()) {
    const readings = await listStoredReadings(db, id);
    const downloadedReadings = readings
      .filter(({ source }) => source === "download")
      .sort((first, second) => first.seq - second.seq);
    assertRecordsStoredOnce(runner, downloadedReadings, channelIndex);
    assertEstimatesHaveCause(runner, downloadedReadings);
    assertBreaches(
      runner.model,
      id,
      downloadedReadings,
      await listBreaches(db, id, MIN_TIME),
    );
    await assertReadingsInTheirJobs(db, runner.model, id, readings);
  }
}

export async function checkSchedule(schedule: Schedule) {
  const app = await createTestServices();
  try {
    const runner = new ScheduleRunner(app, schedule);
    await runner.runSchedule();
    await app.services.database.read((db) => assertStoredHistory(db, runner));
  } finally {
    app.ports.device.setForeground(false);
    await app.clock.advance(0);
    // WebAssembly memory is not garbage collected.
    app.ports.sqlConnection.sqlite.close();
  }
}

/** Resolves to the number of schedules run and, after a failure, a report with the shrunk schedule. */
export async function runSoak(
  loggerKinds: SimulatedLoggerKind[],
  seed: number,
  runCount: number,
  firstRunIndex = 0,
) {
  const property = fc.asyncProperty(
    createSchedulesArbitrary(loggerKinds),
    checkSchedule,
  );
  const details = await fc.check(property, {
    seed,
    numRuns: runCount,
    path: String(firstRunIndex),
  });
  const failureReport = details.failed
    ? `${fc.defaultReportMessage(details)}\n${inspect(details.errorInstance)}`
    : null;
  return { scheduleCount: details.numRuns, failureReport };
}
