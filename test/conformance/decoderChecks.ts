// Compares what the codecs decode from each capture with its `expected` values.
import assert from "node:assert/strict";

import {
  decodeAdvertisementCapture,
  decodeHistoryCapture,
} from "@/dev/replay/captureDecoders";
import * as pvvx from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { decodePayload } from "@/services/bluetooth/drivers/ruuvi/advertisementCodec";
import { encodeLogRequest } from "@/services/bluetooth/drivers/ruuvi/logCodec";
import { decodeIntervalMs } from "@/services/bluetooth/drivers/sensirion/codec";
import type { Capture, Check } from "@/test/conformance/captures";

const DEFAULT_TOLERANCE = 1e-6;
/** Any other expected field is compared only where the app decodes it. */
const REQUIRED_FIELDS = ["tempC", "rh", "time", "ageMs", "complete"];

type Fields = Record<string, unknown>;

function assertFields(
  actual: Fields,
  expected: Fields,
  tolerances: Capture["tolerance"] = {},
) {
  for (const [name, expectedValue] of Object.entries(expected)) {
    if (!(name in actual) && !REQUIRED_FIELDS.includes(name)) continue;
    const actualValue = actual[name];
    const isEqual =
      typeof actualValue === "number" && typeof expectedValue === "number"
        ? Math.abs(actualValue - expectedValue) <=
          (tolerances[name] ?? DEFAULT_TOLERANCE)
        : actualValue === expectedValue;
    assert.ok(isEqual, `${name} is ${actualValue}; expected ${expectedValue}`);
  }
}

function checkAdvertisement({ bytes, expected, tolerance }: Capture) {
  const decoded = decodeAdvertisementCapture(bytes);
  assert.ok(decoded, "No driver decodes the advertisement");
  const encrypted = "isEncrypted" in decoded && decoded.isEncrypted;
  assertFields(
    { ...decoded, ...decoded.measurement, encrypted },
    expected,
    tolerance,
  );
}

function checkLiveFrame({ bytes, expected, tolerance }: Capture) {
  const [frame] = bytes.frames;
  const measurement =
    decodePayload(frame)?.measurement ?? pvvx.decodeLiveFrame(frame);
  assertFields({ ...measurement }, expected, tolerance);
}

function checkHistory({ bytes, expected, tolerance }: Capture) {
  const decoded = decodeHistoryCapture(bytes);
  assert.ok(decoded, "No driver decodes the frames");
  assertFields({ complete: decoded.isComplete }, expected);
  if (!expected.records) return;
  assert.equal(decoded.records.length, expected.records.length);
  expected.records.forEach((record, index) =>
    assertFields({ ...decoded.records[index] }, record, tolerance),
  );
}

function checkPvvxConfig(reply: Uint8Array, expected: Fields) {
  const { firmware, intervalMinutes } = pvvx.decodeConfigReply(reply);
  const expectedIntervalMs =
    62.5 *
    Number(expected.advertisingInterval) *
    Number(expected.measureInterval) *
    Number(expected.averagingMeasurements);
  assert.equal(firmware, expected.firmware);
  assert.equal(intervalMinutes, expectedIntervalMs / 60_000 || null);
}

/** The expected fields identify the command. Its request must equal what the driver would send. */
function checkCommand({ bytes, expected }: Capture) {
  const { request, frames } = bytes;
  if ("since" in expected) {
    assert.deepEqual(
      encodeLogRequest("all", Number(expected.now), Number(expected.since)),
      request,
    );
  } else if ("intervalMs" in expected) {
    assert.equal(decodeIntervalMs(frames[0]), expected.intervalMs);
  } else if ("time" in expected) {
    const command =
      request?.length === 1
        ? pvvx.COMMANDS.readClock
        : pvvx.encodeSetClock(Number(expected.time));
    assert.deepEqual(command, request);
    assertFields({ ...pvvx.decodeClockReply(frames[0]) }, expected);
  } else if ("notifyCount" in expected) {
    assert.deepEqual(pvvx.COMMANDS.startLive, request);
    assert.equal(pvvx.decodeLiveFrame(frames[0]), null);
  } else if ("firmware" in expected) {
    checkPvvxConfig(frames[0], expected);
  } else {
    assert.fail(`No check for a command with fields ${Object.keys(expected)}`);
  }
}

const CHECKS_BY_KIND = {
  advert: checkAdvertisement,
  live: checkLiveFrame,
  history: checkHistory,
  command: checkCommand,
};

export function listDecoderChecks(captures: Capture[]): Check[] {
  return captures.map((capture) => ({
    title: `${capture.id} decodes as expected`,
    run: () => CHECKS_BY_KIND[capture.kind](capture),
  }));
}
