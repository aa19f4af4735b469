// The profile's reads and writes, other than the history transfer.
import {
  decodeIntervalMinutes,
  decodeStatus,
  encodeCurrentTime,
  type LoggerInfo,
  type LogStatus,
} from "@/services/bluetooth/drivers/openProfile/codec";
import { formatLogPosition } from "@/services/bluetooth/drivers/openProfile/logPosition";
import {
  CHARACTERISTICS,
  INTERVAL_MINUTES_BY_CODE,
} from "@/services/bluetooth/drivers/openProfile/profile";
import { assertIntervalApplied } from "@/services/bluetooth/drivers/shared/errorHandling";
import type {
  DriverContext,
  LoggerClock,
} from "@/services/bluetooth/LoggerDriver";
import {
  FIRMWARE_REVISION,
  readBatteryPct,
  readOptionalString,
} from "@/services/bluetooth/standardGatt";
import { getEpochSeconds } from "@/services/timers";
import type { LoggerCapabilities } from "@/types/logger.types";
import type { RadioConnection } from "@/types/radio.types";
import { LoggerError } from "@/utils/loggerError";

export async function readStatus(
  connection: RadioConnection,
): Promise<LogStatus> {
  return decodeStatus(await connection.read(CHARACTERISTICS.status));
}

async function readIntervalMinutes(
  connection: RadioConnection,
): Promise<number> {
  return decodeIntervalMinutes(await connection.read(CHARACTERISTICS.interval));
}

export async function readCapabilities(
  connection: RadioConnection,
  info: LoggerInfo,
): Promise<LoggerCapabilities> {
  const status = await readStatus(connection);
  return {
    firmware: await readOptionalString(connection, FIRMWARE_REVISION),
    batteryPct: await readBatteryPct(connection),
    intervalMinutes: await readIntervalMinutes(connection),
    supportedIntervalMinutes: info.supportedIntervalMinutes,
    intervalChangeErasesLog: false,
    recordCount: status.newestSeq - status.oldestSeq + 1,
    recordCapacity: info.recordCapacity,
  };
}

export async function writeInterval(
  connection: RadioConnection,
  info: LoggerInfo,
  minutes: number,
): Promise<void> {
  if (!info.supportedIntervalMinutes.includes(minutes)) {
    throw new LoggerError(
      "writeRejected",
      `Model ${info.model} does not support an interval of ${minutes} min`,
    );
  }
  const code = INTERVAL_MINUTES_BY_CODE.indexOf(minutes);
  await connection.write(
    CHARACTERISTICS.interval,
    Uint8Array.of(code),
    "withResponse",
  );
  assertIntervalApplied(await readIntervalMinutes(connection), minutes);
}

export function createLoggerClock({
  connection,
  clock,
}: DriverContext): LoggerClock {
  return {
    async readTime() {
      const status = await readStatus(connection);
      return {
        phoneTime: getEpochSeconds(clock),
        loggerTime: status.time,
        logPosition: formatLogPosition(status),
      };
    },
    writeTime: (time) =>
      connection.write(
        CHARACTERISTICS.currentTime,
        encodeCurrentTime(time),
        "withResponse",
      ),
  };
}
