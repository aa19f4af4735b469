// What every driver promises apart from history, checked against every kind of simulated logger.
import { LOGGER_MODELS } from "@/constants/loggerModels";
import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { createDriverFixture } from "@/test/drivers/driverFixtures";
import type { LiveSample } from "@/types/transport.types";

test("every model has a simulated logger", () => {
  const simulatedModels = Object.values(SIMULATED_LOGGER_FACTORIES).map(
    (createLogger) => createDriverFixture(createLogger).logger.model,
  );

  expect(new Set(simulatedModels)).toEqual(new Set(Object.keys(LOGGER_MODELS)));
});

describe.each(Object.entries(SIMULATED_LOGGER_FACTORIES))(
  "%s",
  (_kind, createLogger) => {
    test("a scan reports the model and the current values", async () => {
      const { logger, scanLoggers } = createDriverFixture(createLogger);
      logger.overrideValues({ tempC: -4.25, rh: 61.5 });

      const [found] = await scanLoggers();

      expect(found.model).toBe(logger.model);
      expect(found.measurements[0]).toMatchObject({
        tempC: expect.closeTo(-4.25),
        rh: expect.closeTo(61.5),
      });
    });

    test("connecting to a scan result yields the final serial", async () => {
      const { logger, scanLoggers, openLink } =
        createDriverFixture(createLogger);
      const [found] = await scanLoggers();

      const link = await openLink(found);

      expect(link.serial).toBe(logger.serial);
    });

    test("the logger is found by its serial under a new Bluetooth id", async () => {
      const { logger, openLink } = createDriverFixture(createLogger);
      const staleAddress = logger.getAddress();
      logger.changeBluetoothId();

      const link = await openLink(staleAddress);

      expect(link.bluetoothId).toBe(logger.getAddress().bluetoothId);
    });

    test("capabilities report the interval in force", async () => {
      const { clock, logger, openLink } = createDriverFixture(createLogger);
      const link = await openLink();

      const capabilities = await clock.runUntilSettled(link.readCapabilities());

      expect(capabilities.intervalMinutes).toBe(logger.getIntervalMinutes());
    });

    test("a full log's record count is within the reported capacity", async () => {
      const { clock, logger, openLink } = createDriverFixture(createLogger);
      logger.fillMemory();
      const link = await openLink();

      const { recordCount, recordCapacity } = await clock.runUntilSettled(
        link.readCapabilities(),
      );

      expect(recordCapacity).toBeGreaterThanOrEqual(recordCount ?? 1);
    });

    test("each supported interval reaches the logger", async () => {
      const { clock, logger, openLink } = createDriverFixture(createLogger);
      const link = await openLink();
      const { supportedIntervalMinutes } = await clock.runUntilSettled(
        link.readCapabilities(),
      );

      const appliedMinutes = [];
      for (const minutes of supportedIntervalMinutes) {
        await clock.runUntilSettled(link.writeInterval(minutes));
        appliedMinutes.push(logger.getIntervalMinutes());
      }

      expect(appliedMinutes).toEqual(supportedIntervalMinutes);
    });

    test("an interval that the logger does not apply rejects with writeRejected", async () => {
      const { clock, logger, openLink } = createDriverFixture(createLogger);
      const link = await openLink();
      logger.rejectNextWrite();

      await expect(
        clock.runUntilSettled(link.writeInterval(60)),
      ).rejects.toMatchObject({ code: "writeRejected" });
    });

    test("live values arrive unclamped on each channel", async () => {
      const { clock, logger, openLink } = createDriverFixture(createLogger);
      logger.overrideValues({ tempC: 19.5, rh: 104 });
      const samples: LiveSample[] = [];

      (await openLink()).subscribeLive((sample) => samples.push(sample));
      await clock.advance(3_000);

      const { channels } = LOGGER_MODELS[logger.model];
      expect(samples.slice(-channels.length)).toMatchObject(
        channels.map((channel) => ({
          channel,
          tempC: expect.closeTo(19.5),
          rh: expect.closeTo(104),
        })),
      );
    });

    test("live values stop after unsubscribing", async () => {
      const { clock, openLink } = createDriverFixture(createLogger);
      const onSample = jest.fn();
      const unsubscribe = (await openLink()).subscribeLive(onSample);

      unsubscribe();
      await clock.advance(5_000);

      expect(onSample).not.toHaveBeenCalled();
    });

    test("a dropped link is reported once", async () => {
      const { clock, logger, openLink } = createDriverFixture(createLogger);
      const link = await openLink();
      const onDrop = jest.fn();
      link.subscribeLive(() => {});
      link.onDrop(onDrop);

      logger.dropLink();
      await clock.advance(1_000);

      expect(onDrop).toHaveBeenCalledTimes(1);
    });
  },
);
