import { DAY_SECONDS, HOUR_SECONDS } from "@/constants/time";
import { TEST_START_TIME } from "@/test/support/testPorts";
import type { ClockAnchors } from "@/types/transport.types";
import { resolveRecordTimes } from "@/utils/clock/recordTimes";

function getDayTime(day: number) {
  return TEST_START_TIME + day * DAY_SECONDS;
}

function createReading(day: number, slowSeconds: number) {
  return {
    phoneTime: getDayTime(day),
    loggerTime: getDayTime(day) - slowSeconds,
    logPosition: "",
  };
}

function resolveTime(time: number, anchors: Partial<ClockAnchors>) {
  const clockAnchors = {
    before: null,
    after: null,
    hasUnlocatedJump: false,
    maxDriftPpm: 50,
    ...anchors,
  };
  const [recordTime] = resolveRecordTimes(
    [{ time, intervalSeconds: 900, clockAnchors }],
    {
      previousTime: getDayTime(0),
      laterRecordCount: 0,
      now: getDayTime(100),
    },
  );
  return recordTime;
}

test("an offset of exactly 0.2 % of the elapsed time is drift, and one second more is a jump", () => {
  const limitSeconds = 0.002 * 10 * DAY_SECONDS;
  const getKind = (slowSeconds: number) =>
    resolveTime(getDayTime(5), {
      before: createReading(0, 0),
      after: createReading(10, slowSeconds),
    }).correction?.kind;

  expect([getKind(limitSeconds), getKind(limitSeconds + 1)]).toEqual([
    "drift",
    "offset",
  ]);
});

test("after a jump at an unknown point, the recorded offset is applied and marked estimated", () => {
  const anchors = {
    before: createReading(0, 0),
    after: createReading(10, DAY_SECONDS),
  };

  expect(resolveTime(getDayTime(5), anchors)).toMatchObject({
    recordedAt: getDayTime(6),
    isTimeEstimated: true,
  });
});

test("a record logged between reading the clock and setting it takes the earlier offset", () => {
  const before = createReading(1, HOUR_SECONDS);
  const after = {
    phoneTime: getDayTime(1) + 2,
    loggerTime: getDayTime(1) + 2,
    logPosition: "",
  };

  expect(resolveTime(before.loggerTime + 1, { before, after })).toMatchObject({
    recordedAt: getDayTime(1) + 1,
    isTimeEstimated: false,
  });
});

test.each([
  ["before", 27, false],
  ["before", 28, true],
  ["after", 73, false],
  ["after", 72, true],
] as const)(
  "with only an anchor %s it, a record on day %i has isTimeEstimated %s",
  (side, day, expected) => {
    const anchors = {
      before: createReading(0, 0),
      after: createReading(100, HOUR_SECONDS),
    };

    expect(
      resolveTime(getDayTime(day), { [side]: anchors[side] }).isTimeEstimated,
    ).toBe(expected);
  },
);

test("a clock that is correct at first contact dates old records exactly", () => {
  expect(resolveTime(getDayTime(1), { after: createReading(100, 30) })).toEqual(
    {
      recordedAt: getDayTime(1),
      isTimeEstimated: false,
      correction: null,
    },
  );
});

test("a jump that the driver cannot locate marks the time estimated", () => {
  const anchors = { after: createReading(10, 0), hasUnlocatedJump: true };

  expect(resolveTime(getDayTime(5), anchors)).toMatchObject({
    recordedAt: getDayTime(5),
    isTimeEstimated: true,
  });
});

test("an unanchored but plausible timestamp is kept and marked estimated", () => {
  expect(resolveTime(getDayTime(5), {})).toMatchObject({
    recordedAt: getDayTime(5),
    isTimeEstimated: true,
  });
});

test("a timestamp in the future is placed after the preceding record", () => {
  expect(
    resolveTime(getDayTime(500), { after: createReading(100, 0) }),
  ).toMatchObject({
    recordedAt: getDayTime(0) + 900,
    isTimeEstimated: true,
  });
});

test("an uncertain offset that would move a record before the preceding one is not applied", () => {
  const anchors = {
    after: createReading(10, -30 * DAY_SECONDS),
    hasUnlocatedJump: true,
  };

  expect(resolveTime(getDayTime(5), anchors)).toEqual({
    recordedAt: getDayTime(5),
    isTimeEstimated: true,
    correction: null,
  });
});
