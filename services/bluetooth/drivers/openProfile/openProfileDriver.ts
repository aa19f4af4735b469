// The floor, ambient V1 and ambient V2 loggers; see docs/open-profile.md.
import {
  decodeAdvertisement,
  decodeInfo,
  decodeIntervalMinutes,
  decodeMeasurements,
  decodeStatus,
  encodeCurrentTime,
  type LoggerInfo,
} from "@/services/bluetooth/drivers/openProfile/codec";
import { HistoryReader } from "@/services/bluetooth/drivers/openProfile/HistoryReader";
import { formatLogPosition } from "@/services/bluetooth/drivers/openProfile/logPosition";
import {
  CHARACTERISTICS,
  INTERVAL_MINUTES_BY_CODE,
  PROFILE_MODELS,
} from "@/services/bluetooth/drivers/openProfile/profile";
import { FrameStream } from "@/services/bluetooth/FrameStream";
import type {
  DriverContext,
  DriverSession,
  HistoryRequest,
  LoggerClock,
  LoggerDriver,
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

async function readIntervalMinutes(
  connection: RadioConnection,
): Promise<number> {
  return decodeIntervalMinutes(await connection.read(CHARACTERISTICS.interval));
}

async function readCapabilities(
  connection: RadioConnection,
  info: LoggerInfo,
): Promise<LoggerCapabilities> {
  const status = decodeStatus(await connection.read(CHARACTERISTICS.status));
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

async function writeInterval(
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
  const actualMinutes = await readIntervalMinutes(connection);
  if (actualMinutes !== minutes) {
    throw new LoggerError(
      "writeRejected",
      `Interval reads back as ${actualMinutes} min; expected ${minutes}`,
    );
  }
}

function createLoggerClock({ connection, clock }: DriverContext): LoggerClock {
  return {
    async readTime() {
      const status = decodeStatus(
        await connection.read(CHARACTERISTICS.status),
      );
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

async function fetchHistory(
  context: DriverContext,
  request: HistoryRequest,
): Promise<void> {
  const stream = new FrameStream(context, CHARACTERISTICS.historyData);
  try {
    await stream.runWithQueue({ signal: request.signal }, (queue) =>
      new HistoryReader(context, request, queue).readAllPages(),
    );
  } finally {
    // Unsubscribing also stops a transfer that is still running.
    stream.close();
  }
}

async function openSession(context: DriverContext): Promise<DriverSession> {
  const { connection } = context;
  if (!connection.hasCharacteristic(CHARACTERISTICS.info)) {
    throw new LoggerError(
      "unsupportedDevice",
      "Device lacks the open profile's Info characteristic",
    );
  }
  const info = decodeInfo(await connection.read(CHARACTERISTICS.info));
  return {
    serial: info.serial,
    loggerClock: createLoggerClock(context),
    readCapabilities: () => readCapabilities(connection, info),
    writeInterval: (minutes) => writeInterval(connection, info, minutes),
    subscribeLive: (onMeasurement) =>
      connection.monitor(
        CHARACTERISTICS.live,
        (bytes) => {
          for (const measurement of decodeMeasurements(bytes, info.model))
            onMeasurement(measurement);
        },
        context.dropLink,
      ),
    fetchHistory: (request) => fetchHistory(context, request),
  };
}

export const openProfileDriver: LoggerDriver = {
  models: PROFILE_MODELS.map(({ model }) => model),
  decodeAdvertisement,
  openSession,
};
