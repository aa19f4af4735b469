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
