// These loggers have no clock, so changing the phone's clock moves the computed time of every record.
import { HOUR_SECONDS } from "@/constants/time";
import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";
import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { createDriverFixture, listValues } from "@/test/drivers/driverFixtures";

describe.each(["ruuviTag", "sensirion"] as const)("%s", (kind) => {
  test.each([-24, -2, 2])(
    "a change of %i h neither skips nor doubles a record",
    async (hours) => {
      const { phone, logger, savedRecords, downloadHistory, advanceIntervals } =
        createDriverFixture<SimulatedLogger>(SIMULATED_LOGGER_FACTORIES[kind]);
      logger.holdRecords(100);
      await downloadHistory();
      await advanceIntervals(50);
      phone.clockOffsetSeconds = hours * HOUR_SECONDS;

      await downloadHistory();

      expect(listValues(savedRecords)).toEqual(
        listValues(logger.log.listRecords()),
      );
    },
  );
});

test("correcting the phone's clock by 1 h is not taken for an SHT43's drift", async () => {
  const { phone, logger, downloadHistory, advanceIntervals } =
    createDriverFixture(SIMULATED_LOGGER_FACTORIES.sensirion);
  phone.clockOffsetSeconds = -HOUR_SECONDS;
  logger.holdRecords(100);
  await downloadHistory();
  phone.clockOffsetSeconds = 0;
  await advanceIntervals(600);

  const [firstNewRecord] = await downloadHistory();

  expect(firstNewRecord.time).toBe(logger.log.getRecord(100).trueTime);
});
