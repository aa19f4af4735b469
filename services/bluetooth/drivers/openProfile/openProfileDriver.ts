// The floor, ambient V1 and ambient V2 loggers; see docs/open-profile.md.
import {
  decodeAdvertisement,
  decodeInfo,
  decodeMeasurements,
} from "@/services/bluetooth/drivers/openProfile/codec";
import {
  createLoggerClock,
  readCapabilities,
  writeInterval,
} from "@/services/bluetooth/drivers/openProfile/commands";
import { HistoryReader } from "@/services/bluetooth/drivers/openProfile/HistoryReader";
import {
  CHARACTERISTICS,
  PROFILE_MODELS,
} from "@/services/bluetooth/drivers/openProfile/profile";
import { FrameStream } from "@/services/bluetooth/FrameStream";
import type {
  DriverContext,
  DriverSession,
  HistoryRequest,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import { LoggerError } from "@/utils/loggerError";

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
