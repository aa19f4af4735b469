// The driver's clock anchors, judged by the times that the real correction derives from them.
import fc from "fast-check";

import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import { HOUR_SECONDS } from "@/constants/time";
import { SimulatedPvvxThermometer } from "@/dev/simulator/pvvx/SimulatedPvvxThermometer";
import { getEpochSeconds } from "@/services/timers";
import { createDriverFixture, listValues } from "@/test/drivers/driverFixtures";
import { resolveRecordTimes } from "@/utils/clock/recordTimes";

function createFixture() {
  const fixture = createDriverFixture(
    (clock) => new SimulatedPvvxThermometer(clock),
  );
  const { clock, logger, savedRecords, openLink, downloadHistory } = fixture;

  async function connectBriefly() {
    await (await openLink()).close();
  }

  /** Downloads the remaining records, and compares each saved record's time with the true one. */
  async function evaluateTimes() {
    await downloadHistory();
    const context = {
      previousTime: null,
      laterRecordCount: 0,
      now: getEpochSeconds(clock),
    };
    const loggedRecords = logger.log.listRecords();
    return resolveRecordTimes(savedRecords, context).map(
      ({ recordedAt, isTimeEstimated }, index) => ({
        isCorrect:
          Math.abs(recordedAt - loggedRecords[index].trueTime) <=
          CLOCK_TOLERANCE_SECONDS + 2,
        isTimeEstimated,
      }),
    );
  }

  return { ...fixture, connectBriefly, evaluateTimes };
}

const EXACT = { isCorrect: true, isTimeEstimated: false };
const CORRECT_ESTIMATE = { isCorrect: true, isTimeEstimated: true };

test("an offset read on an earlier connection corrects only the records before it", async () => {
  const { logger, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  logger.setClockOffset(-3 * HOUR_SECONDS);
  await advanceIntervals(10);
  await connectBriefly();
  await advanceIntervals(10);

  // The first record could have been logged before the other phone set the clock.
  expect(await evaluateTimes()).toEqual([
    CORRECT_ESTIMATE,
    ...Array(19).fill(EXACT),
  ]);
});

test("records are exact although the reading after setting the clock was not stored", async () => {
  const { logger, cursor, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  logger.setClockOffset(3 * HOUR_SECONDS);
  await connectBriefly();
  cursor.clockReadings.pop();
  await advanceIntervals(10);

  expect(await evaluateTimes()).toEqual(Array(10).fill(EXACT));
});

test("drift since the clock was set is removed", async () => {
  const { logger, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  logger.setClockDrift(700);
  await connectBriefly();
  await advanceIntervals(960);

  expect(await evaluateTimes()).toEqual(Array(960).fill(EXACT));
});

test("records that share a timestamp after the clock is set back are all kept", async () => {
  const { logger, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  await connectBriefly();
  await advanceIntervals(5);
  logger.setClockOffset(-HOUR_SECONDS);
  await advanceIntervals(5);

  expect(await evaluateTimes()).toMatchObject(
    Array(10).fill({ isCorrect: true }),
  );
});

test("a record between two settings by another phone follows the preceding record", async () => {
  const { logger, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  await advanceIntervals(1);
  await connectBriefly();
  logger.setClockOffset(-3 * HOUR_SECONDS);
  await advanceIntervals(1);
  logger.setClockOffset(5 * HOUR_SECONDS);

  expect(await evaluateTimes()).toEqual([EXACT, CORRECT_ESTIMATE]);
});

test("after a battery change, only the later records are shifted, and all are marked estimated", async () => {
  const { logger, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  await connectBriefly();
  await advanceIntervals(10.5);
  logger.changeBattery();
  await advanceIntervals(10);

  expect(await evaluateTimes()).toEqual(Array(20).fill(CORRECT_ESTIMATE));
});

test("records logged after the connection that follows a battery change are exact", async () => {
  const { logger, advanceIntervals, connectBriefly, evaluateTimes } =
    createFixture();
  await advanceIntervals(10.5);
  logger.changeBattery();
  await connectBriefly();
  await advanceIntervals(10);

  expect((await evaluateTimes()).slice(10)).toEqual(Array(10).fill(EXACT));
});

test("a clock that was never set is corrected from 1970", async () => {
  const { logger, advanceIntervals, evaluateTimes } = createFixture();
  logger.changeBattery();
  await advanceIntervals(10);

  expect(await evaluateTimes()).toEqual(Array(10).fill(CORRECT_ESTIMATE));
});

test("in logs of several pages, drops and clock faults leave each record saved once, correct or estimated", async () => {
  const stepArbitrary = fc.record({
    intervalCount: fc.oneof(fc.nat(20), fc.nat(1_200)),
    event: fc.constantFrom(
      "connect",
      "download",
      "download",
      "batteryChange",
      "clockOffset",
    ),
    dropAfterCount: fc.integer({ min: 30, max: 1_500 }),
    offsetHours: fc.constantFrom(-100, -3, -0.2, 0.2, 5),
  });

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 6 }),
    async (steps) => {
      const {
        logger,
        savedRecords,
        downloadHistory,
        advanceIntervals,
        connectBriefly,
        evaluateTimes,
      } = createFixture();
      for (const {
        intervalCount,
        event,
        dropAfterCount,
        offsetHours,
      } of steps) {
        await advanceIntervals(intervalCount + 0.3);
        if (event === "connect") await connectBriefly();
        if (event === "batteryChange") logger.changeBattery();
        if (event === "clockOffset")
          logger.setClockOffset(offsetHours * HOUR_SECONDS);
        if (event === "download") {
          logger.armTransferFault({
            kind: "drop",
            afterRecordCount: dropAfterCount,
          });
          await downloadHistory().catch((error) =>
            expect(error.code).toBe("linkDropped"),
          );
          logger.armTransferFault(null);
        }
      }

      expect(await evaluateTimes()).not.toContainEqual({
        isCorrect: false,
        isTimeEstimated: false,
      });
      expect(listValues(savedRecords)).toEqual(
        listValues(logger.log.listRecords()),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 15 });
});
