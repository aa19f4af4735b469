import { ALL_TIME, DAY_SECONDS, MAX_TIME } from "@/constants/time";
import type { SeriesSegment, TimedMeasurement } from "@/types/reading.types";
import {
  applyLiveValue,
  getDefaultRange,
  getLocationStatus,
  getSharedReadingTime,
  selectCardSensors,
} from "@/utils/locations/locationStatus";

const NOW = 1_800_000_000;
const WEEK_AGO = NOW - 7 * DAY_SECONDS;

function createReading(fields: Partial<TimedMeasurement>): TimedMeasurement {
  return { recordedAt: NOW, tempC: 21, rh: 45, quality: "ok", ...fields };
}

function createSensor(
  reading: Partial<TimedMeasurement> | null,
  segment: Partial<SeriesSegment> = {},
) {
  return {
    reading: reading && createReading(reading),
    segment: {
      seriesId: 1,
      loggerId: "logger",
      loggerName: "Pantry wall",
      channel: "ambient" as const,
      locationId: "kitchen",
      span: ALL_TIME,
      limits: { rh: { min: null, max: 60 } },
      ...segment,
    },
  };
}

const recentSensor = createSensor({});
const staleSensor = createSensor({ recordedAt: WEEK_AGO });
const futureSensor = createSensor({ recordedAt: NOW + DAY_SECONDS });
const breachedSensor = createSensor({ rh: 62, recordedAt: NOW - 600 });

test.each([
  ["a recent reading within its limits", [recentSensor], "inRange"],
  ["a week-old reading within its limits", [staleSensor], "notRecent"],
  [
    "one recent and one stale sensor",
    [recentSensor, staleSensor],
    "incomplete",
  ],
  [
    "one sensor that was never read",
    [recentSensor, createSensor(null)],
    "incomplete",
  ],
  [
    "a breach beside a stale sensor",
    [staleSensor, breachedSensor],
    "outOfRange",
  ],
  ["a reading dated in the future", [futureSensor], "notRecent"],
  ["no thresholds", [createSensor({}, { limits: {} })], "noThresholds"],
  ["no value for a threshold", [createSensor({ rh: null })], "incomplete"],
  ["no reading", [createSensor(null)], "noReadings"],
])("status of a location with %s", (_, sensors, expectedStatus) => {
  expect(getLocationStatus(sensors, NOW)).toBe(expectedStatus);
});

describe("a live value", () => {
  const liveValue = createReading({ recordedAt: NOW - 420, rh: 50 });

  test("replaces an older stored reading", () => {
    expect(applyLiveValue(staleSensor, liveValue, NOW).reading).toBe(liveValue);
  });

  test("does not replace a newer stored reading", () => {
    expect(applyLiveValue(recentSensor, liveValue, NOW)).toBe(recentSensor);
  });

  test("replaces a reading stored while the phone's clock was ahead", () => {
    expect(applyLiveValue(futureSensor, liveValue, NOW).reading).toBe(
      liveValue,
    );
  });

  test("from before the placement began is ignored", () => {
    const sensor = createSensor(null, { span: { from: NOW, to: MAX_TIME } });
    expect(applyLiveValue(sensor, liveValue, NOW).reading).toBeNull();
  });
});

describe("a card with several sensors", () => {
  test("shows the newest reading of each channel, in channel order", () => {
    const floorSensor = createSensor({}, { channel: "floor" });
    expect(
      selectCardSensors([floorSensor, staleSensor, recentSensor], NOW),
    ).toEqual([recentSensor, floorSensor]);
  });

  test("prefers a breach to a newer reading", () => {
    expect(selectCardSensors([recentSensor, breachedSensor], NOW)).toEqual([
      breachedSensor,
    ]);
  });

  test("gives readings within an hour the age of the oldest", () => {
    expect(getSharedReadingTime([recentSensor, breachedSensor])).toBe(
      NOW - 600,
    );
  });

  test("has no single age for readings days apart", () => {
    expect(getSharedReadingTime([recentSensor, staleSensor])).toBeNull();
  });
});

test("history opens on the last week only when that week has readings", () => {
  expect(getDefaultRange([recentSensor], NOW)).toBe("7d");
  expect(getDefaultRange([staleSensor], NOW)).toBe("all");
});
