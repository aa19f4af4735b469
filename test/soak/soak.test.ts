import { checkSchedule, runSoak } from "@/test/soak/runSoak";
import { LOGGER_KINDS, type Schedule } from "@/test/soak/schedule";

test.each(LOGGER_KINDS)(
  "random fault schedules keep the history of %s intact",
  async (loggerKind) => {
    const { failureReport } = await runSoak([loggerKind], 1, 10);

    expect(failureReport).toBeNull();
  },
);

test("a Ruuvi sample logged during a read does not mask a lost one", async () => {
  const schedule: Schedule = {
    loggerKind: "ruuviTag",
    climateSeed: 0,
    driftPpm: 0,
    earlierSteps: [],
    steps: [
      { kind: "waitIntervals", intervalCount: 1, extraSeconds: 298 },
      {
        kind: "download",
        fault: { kind: "lostFrame", afterRecordCount: 0, frameCount: 3 },
      },
    ],
  };

  await expect(checkSchedule(schedule)).resolves.toBeUndefined();
});

test("a Ruuvi block erased between two reads does not mask a lost sample", async () => {
  const schedule: Schedule = {
    loggerKind: "ruuviTag",
    climateSeed: 0,
    driftPpm: 0,
    earlierSteps: [
      { kind: "waitIntervals", intervalCount: 67, extraSeconds: 296 },
    ],
    steps: [
      { kind: "waitDays", dayCount: 19 },
      {
        kind: "download",
        fault: { kind: "lostFrame", afterRecordCount: 0, frameCount: 3 },
      },
    ],
  };

  await expect(checkSchedule(schedule)).resolves.toBeUndefined();
});
