import { LOGGER_DRIVERS } from "@/services/bluetooth/drivers/driverTable";
import { locateLogger } from "@/services/bluetooth/locateLogger";
import type {
  LoggerClock,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import { scanForLoggers } from "@/services/bluetooth/scanForLoggers";
import { getEpochSeconds } from "@/services/timers";
import type { LoggerModel } from "@/types/logger.types";
import type { Clock } from "@/types/ports.types";
import type { Radio } from "@/types/radio.types";
import type { ConnectOptions, LoggerTransport } from "@/types/transport.types";
import { throwIfAborted } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

function getDriver(model: LoggerModel): LoggerDriver {
  const driver = LOGGER_DRIVERS.find(({ models }) => models.includes(model));
  if (driver) return driver;
  throw new LoggerError("unsupportedDevice", `No driver for model ${model}`);
}

/**
 * Setting the clock destroys its offset, so the first reading is stored before the write.
 * The second reading proves the write and is the origin of any later drift.
 */
async function synchronizeClock(
  loggerClock: LoggerClock,
  clock: Clock,
  { signal, onClockRead }: ConnectOptions,
): Promise<void> {
  await onClockRead(await loggerClock.readTime(signal));
  await loggerClock.writeTime(getEpochSeconds(clock), signal);
  await onClockRead(await loggerClock.readTime(signal));
}

export function createTransport(radio: Radio, clock: Clock): LoggerTransport {
  return {
    onStateChange: (listener) => radio.onStateChange(listener),
    requestPermission: () => radio.requestPermission(),
    scan: (onFound, onError) =>
      scanForLoggers(radio, LOGGER_DRIVERS, onFound, onError),

    async connect(address, options) {
      const { signal } = options;
      const driver = getDriver(address.model);
      const opened = await locateLogger({
        radio,
        clock,
        driver,
        address,
        signal,
      });
      try {
        throwIfAborted(signal);
        await options.onIdentified(opened.link);
        if (opened.loggerClock)
          await synchronizeClock(opened.loggerClock, clock, options);
        throwIfAborted(signal);
        return opened.link;
      } catch (error) {
        await opened.link.close();
        throw error;
      }
    },
  };
}
