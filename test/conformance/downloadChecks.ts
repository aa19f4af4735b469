// Plays entire captures through the real transport, download and storage.
import assert from "node:assert/strict";

import { fromUnixTime } from "date-fns/fromUnixTime";
import { getUnixTime } from "date-fns/getUnixTime";

import type { Capture, Check } from "@/test/conformance/captures";
import { createPlayback } from "@/test/conformance/playback";
import { parseReportCsv } from "@/test/support/reportCsv";
import type { DownloadResult } from "@/types/download.types";
import { createDayRange } from "@/utils/timeRange";

const REAL_CAPTURE_ID = "ruuvi-docs-real-capture";
const PAGE_FULL_CAPTURE_ID = "sensirion-sht43-history-page-full-fault";
/** Half a stored hundredth, plus the resolution of Sensirion's ticks. */
const STORED_VALUE_TOLERANCE = 0.007;

const RESUME_CASES = [
  { firstId: REAL_CAPTURE_ID, secondId: REAL_CAPTURE_ID, expectedCount: 0 },
  {
    firstId: "ruuvi-history-small",
    secondId: "ruuvi-history-small-again",
    expectedCount: 0,
  },
  {
    firstId: "ruuvi-history-small",
    secondId: "ruuvi-history-resume-overlap",
    expectedCount: 20,
  },
  {
    firstId: "sensirion-diy-history-small",
    secondId: "sensirion-diy-history-resume",
    expectedCount: 19,
    elapsedSeconds: 19 * 600,
  },
  {
    firstId: "pvvx-history-small",
    secondId: "pvvx-history-resume",
    expectedCount: 20,
  },
];

function assertSavedCount(result: DownloadResult, expectedCount: number) {
  if (result.status === "failed") throw result.error;
  assert.equal(result.summary.savedCount, expectedCount);
}

async function checkAllRecordsSaved(capture: Capture) {
  const { logger, downloadCapture, listDownloadedReadings } =
    await createPlayback(capture);
  const records = [...capture.expected.records!];
  if (logger.model === "pvvx") records.reverse();
  if (logger.model === "ruuviTag")
    records.sort((first, second) => Number(first.time) - Number(second.time));

  assertSavedCount(await downloadCapture(capture), records.length);

  (await listDownloadedReadings()).forEach((reading, index) => {
    const record = records[index];
    for (const metric of ["tempC", "rh"] as const) {
      assert.ok(
        Math.abs(Number(reading[metric]) - Number(record[metric])) <=
          STORED_VALUE_TOLERANCE,
        `Reading ${index} has ${metric} ${reading[metric]}; expected ${record[metric]}`,
      );
    }
    if ("time" in record && !reading.isTimeEstimated)
      assert.equal(reading.recordedAt, record.time);
  });
}

async function checkRealCapture(capture: Capture) {
  const { downloadCapture, listDownloadedReadings } =
    await createPlayback(capture);

  assertSavedCount(await downloadCapture(capture), 1_023);

  const values = (await listDownloadedReadings()).map(({ tempC, rh }) => [
    tempC,
    rh,
  ]);
  assert.equal(values.length, 1_023);
  assert.deepEqual(values.at(0), [21.39, 42.59]);
  assert.deepEqual(values.at(-1), [21.31, 40.59]);
}

async function checkCsvOfCaptureDay(capture: Capture) {
  const { app, logger, downloadCapture, listDownloadedReadings } =
    await createPlayback(capture);
  const { locations, loggers, reports } = app.services;
  const location = await locations.createLocation({ name: "Capture" });
  await loggers.saveSettings(logger.id, { locationId: location.id });
  await downloadCapture(capture);
  const readings = await listDownloadedReadings();
  const range = createDayRange(
    fromUnixTime(readings[0].recordedAt),
    new Date(app.clock.getTimeMs()),
  );

  const report = await app.clock.runUntilSettled(
    reports.buildReport({ locationIds: [location.id], range, tempUnit: "C" }),
  );

  const downloadedRows = parseReportCsv(
    app.ports.files.readBytes(report.csvPath),
  )
    .filter((row) => !row.Flags.includes("live"))
    .map((row) => [
      getUnixTime(row.Time),
      Number(row["Temperature (°C)"]),
      Number(row["RH (%)"]),
    ]);
  assert.equal(downloadedRows.length, 1_023);
  assert.deepEqual(
    downloadedRows,
    readings.map(({ recordedAt, tempC, rh }) => [recordedAt, tempC, rh]),
  );
}

async function checkNothingSaved(capture: Capture) {
  const { downloadCapture, listDownloadedReadings } =
    await createPlayback(capture);

  const result = await downloadCapture(capture);

  assert.equal(result.status, "failed");
  assert.deepEqual(await listDownloadedReadings(), []);
}

export function listDownloadChecks(captures: Capture[]): Check[] {
  function getCapture(id: string) {
    const capture = captures.find((candidate) => candidate.id === id);
    assert.ok(capture, `No capture with id ${id}`);
    return capture;
  }

  return [
    ...captures
      .filter(({ expected }) => expected.complete && expected.records)
      .map((capture) => ({
        title: `${capture.id} saves ${capture.expected.records!.length}, oldest first`,
        run: () => checkAllRecordsSaved(capture),
      })),
    ...captures
      .filter(({ expected }) => expected.complete === false)
      .map((capture) => ({
        title: `${capture.id} saves none`,
        run: () => checkNothingSaved(capture),
      })),
    {
      title: `${PAGE_FULL_CAPTURE_ID} saves none`,
      run: () => checkNothingSaved(getCapture(PAGE_FULL_CAPTURE_ID)),
    },
    {
      title: `${REAL_CAPTURE_ID} saves 1023`,
      run: () => checkRealCapture(getCapture(REAL_CAPTURE_ID)),
    },
    {
      title: `${REAL_CAPTURE_ID} has 1023 downloaded rows in that day's CSV`,
      run: () => checkCsvOfCaptureDay(getCapture(REAL_CAPTURE_ID)),
    },
    ...RESUME_CASES.map(
      ({ firstId, secondId, expectedCount, elapsedSeconds }) => ({
        title: `${secondId} adds ${expectedCount} after ${firstId}`,
        async run() {
          const { downloadCapture } = await createPlayback(getCapture(firstId));
          await downloadCapture(getCapture(firstId));
          assertSavedCount(
            await downloadCapture(getCapture(secondId), elapsedSeconds),
            expectedCount,
          );
        },
      }),
    ),
  ];
}
