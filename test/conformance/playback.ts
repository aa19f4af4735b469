import assert from "node:assert/strict";

import { listSeries } from "@/database/loggers/loggers";
import { decodeHistoryCapture } from "@/dev/replay/captureDecoders";
import { getEpochSeconds } from "@/services/timers";
import { CAPTURE_PLAYERS } from "@/test/conformance/capturePlayers";
import type { Capture } from "@/test/conformance/captures";
import { listStoredReadings } from "@/test/support/storedReadings";
import { createTestServices } from "@/test/support/testServices";

function decodeHistory(capture: Capture) {
  const history = decodeHistoryCapture(capture.bytes);
  assert.ok(history, `No driver decodes ${capture.id}`);
  return history;
}

/** A minute after the newest record. Undefined when the records carry no time. */
function findCaptureTime(capture: Capture) {
  const times = decodeHistory(capture).records.flatMap(
    ({ time }) => time ?? [],
  );
  return times.length > 0 ? Math.max(...times) + 60 : undefined;
}

/** The real transport, download and storage over a simulated logger of firstCapture's family. */
export async function createPlayback(firstCapture: Capture) {
  const { model } = decodeHistory(firstCapture);
  const app = await createTestServices(findCaptureTime(firstCapture));
  const { clock, services } = app;
  const player = new CAPTURE_PLAYERS[model](clock, firstCapture);
  app.radio.loggers.splice(0, Infinity, player);
  const logger = await app.addLogger(player);

  /** Downloads at the capture's own time, or after elapsedSeconds when it has none. */
  async function downloadCapture(capture: Capture, elapsedSeconds = 0) {
    const now = getEpochSeconds(clock);
    const captureTime = findCaptureTime(capture) ?? now + elapsedSeconds;
    await clock.advance(Math.max(0, captureTime - now) * 1000);
    player.capture = capture;
    return clock.runUntilSettled(services.downloads.download(logger.id));
  }

  /** In the order in which they were saved. */
  async function listDownloadedReadings() {
    const readings = await services.database.read(async (db) => {
      const [series] = await listSeries(db, logger.id);
      return listStoredReadings(db, series.id);
    });
    return readings
      .filter(({ source }) => source === "download")
      .sort((first, second) => first.seq - second.seq);
  }

  return { app, logger, downloadCapture, listDownloadedReadings };
}
