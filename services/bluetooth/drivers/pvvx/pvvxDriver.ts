// Thermometers with the open pvvx firmware: github.com/pvvx/ATC_MiThermometer.
import { MINUTE_SECONDS } from "@/constants/time";
import { CommandChannel } from "@/services/bluetooth/drivers/pvvx/CommandChannel";
import {
  COMMAND_CHARACTERISTIC,
  COMMANDS,
  type Config,
  decodeClockReply,
  decodeConfigReply,
  decodeHasHistory,
  decodeLiveFrame,
  decodeMacReply,
  encodeSetClock,
  encodeSetInterval,
  SUPPORTED_INTERVAL_MINUTES,
} from "@/services/bluetooth/drivers/pvvx/commandCodec";
import { DeviceLog } from "@/services/bluetooth/drivers/pvvx/DeviceLog";
import { HistoryReader } from "@/services/bluetooth/drivers/pvvx/HistoryReader";
import {
  EMPTY_LOG_KEY,
  formatLogPosition,
} from "@/services/bluetooth/drivers/pvvx/logPosition";
import {
  decodeAdvertisement,
  isSerialCandidate,
} from "@/services/bluetooth/drivers/pvvx/recognition";
import {
  assertIntervalApplied,
  runWithPairingAdvice,
} from "@/services/bluetooth/drivers/shared/errorHandling";
import { addSensorChannel } from "@/services/bluetooth/drivers/shared/sensorChannel";
import type {
  DriverContext,
  DriverSession,
  LoggerClock,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import { readBatteryPct } from "@/services/bluetooth/standardGatt";
import { getEpochSeconds } from "@/services/timers";
import type { LoggerCapabilities } from "@/types/logger.types";
import type { Clock } from "@/types/ports.types";
import type { RadioConnection } from "@/types/radio.types";
import { LoggerError } from "@/utils/loggerError";

/** What a wrapped log holds just after erasing a sector, on a board with 512 kB of flash. */
const MIN_RECORD_CAPACITY = 20_859;
const FIRMWARE_DEFAULT_INTERVAL_MINUTES = 30;
const NO_HISTORY_MESSAGE =
  "This sensor keeps no history that Stillgrain can read. If it is a thermometer that can run the pvvx firmware, install the current version.";
const PAIRING_MESSAGE =
  "This thermometer is protected by a PIN. Try again and enter the PIN when the phone asks, or remove it on the pvvx settings page.";

function createNoHistoryError(message: string): LoggerError {
  return new LoggerError("unsupportedDevice", message, {
    userMessage: NO_HISTORY_MESSAGE,
  });
}

async function readConfig(
  channel: CommandChannel,
  signal?: AbortSignal,
): Promise<Config> {
  return decodeConfigReply(
    await channel.requestReply(COMMANDS.readConfig, signal),
  );
}

async function readCapabilities(
  connection: RadioConnection,
  channel: CommandChannel,
  log: DeviceLog,
): Promise<LoggerCapabilities> {
  const { firmware, intervalMinutes } = await readConfig(channel);
  const recordCount = await log.countEntries();
  return {
    firmware,
    batteryPct: await readBatteryPct(connection),
    intervalMinutes,
    supportedIntervalMinutes: SUPPORTED_INTERVAL_MINUTES,
    intervalChangeErasesLog: false,
    recordCount,
    recordCapacity: Math.max(MIN_RECORD_CAPACITY, recordCount),
  };
}

async function writeInterval(
  channel: CommandChannel,
  minutes: number,
): Promise<void> {
  if (!SUPPORTED_INTERVAL_MINUTES.includes(minutes)) {
    throw new LoggerError(
      "writeRejected",
      `Interval of ${minutes} min is not supported`,
    );
  }
  const config = await readConfig(channel);
  if (config.intervalMinutes === minutes) return;
  const reply = await channel.requestReply(encodeSetInterval(config, minutes));
  assertIntervalApplied(decodeConfigReply(reply).intervalMinutes, minutes);
}

function createLoggerClock(
  clock: Clock,
  channel: CommandChannel,
  log: DeviceLog,
): LoggerClock {
  return {
    async readTime(signal) {
      const { time, lastSetTime } = decodeClockReply(
        await channel.requestReply(COMMANDS.readClock, signal),
      );
      const phoneTime = getEpochSeconds(clock);
      // A lost frame looks like an empty log, so an empty result is confirmed.
      const newestEntry =
        (await log.readEntry(1, signal)) ?? (await log.readEntry(1, signal));
      const newestKey = newestEntry?.key ?? EMPTY_LOG_KEY;
      return {
        phoneTime,
        loggerTime: time,
        logPosition: formatLogPosition({ newestKey, lastSetTime }),
      };
    },
    async writeTime(time, signal) {
      await channel.requestReply(encodeSetClock(time), signal);
    },
  };
}

async function openSession(
  context: DriverContext,
  signal: AbortSignal,
): Promise<DriverSession> {
  const { connection, clock } = context;
  if (!connection.hasCharacteristic(COMMAND_CHARACTERISTIC)) {
    throw createNoHistoryError("Device lacks service 0x1F10");
  }
  const channel = new CommandChannel(context);
  const deviceInfo = await runWithPairingAdvice(PAIRING_MESSAGE, () =>
    channel.requestReply(COMMANDS.readDeviceInfo, signal),
  );
  if (!decodeHasHistory(deviceInfo))
    throw createNoHistoryError("Device info lacks the history feature bit");
  const log = new DeviceLog(channel);

  return {
    serial: decodeMacReply(
      await channel.requestReply(COMMANDS.readMac, signal),
    ),
    loggerClock: createLoggerClock(clock, channel, log),
    readCapabilities: () => readCapabilities(connection, channel, log),
    writeInterval: (minutes) => writeInterval(channel, minutes),
    subscribeLive(onMeasurement) {
      channel.sendCommandInBackground(COMMANDS.startLive);
      return channel.stream.onFrame((frame) => {
        const measurement = decodeLiveFrame(frame);
        if (measurement) onMeasurement(addSensorChannel(measurement));
      });
    },
    async fetchHistory(request) {
      const { intervalMinutes } = await readConfig(channel, request.signal);
      const intervalSeconds =
        (intervalMinutes ?? FIRMWARE_DEFAULT_INTERVAL_MINUTES) * MINUTE_SECONDS;
      await new HistoryReader(
        log,
        clock,
        intervalSeconds,
        request,
      ).readNewRecords();
    },
  };
}

export const pvvxDriver: LoggerDriver = {
  models: ["pvvx"],
  decodeAdvertisement,
  isSerialCandidate,
  openSession,
};
