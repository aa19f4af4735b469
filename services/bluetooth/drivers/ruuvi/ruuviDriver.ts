// RuuviTag with firmware 3.x: github.com/ruuvi/docs, communication/bluetooth-connection.
import { MINUTE_SECONDS } from "@/constants/time";
import {
  decodeManufacturerData,
  decodePayload,
} from "@/services/bluetooth/drivers/ruuvi/advertisementCodec";
import {
  HistoryReader,
  RECORD_CAPACITY,
} from "@/services/bluetooth/drivers/ruuvi/HistoryReader";
import { UART_TX } from "@/services/bluetooth/drivers/ruuvi/logCodec";
import { takeLivePayload } from "@/services/bluetooth/drivers/ruuvi/logTransfer";
import {
  addSensorChannel,
  listAdvertisedMeasurements,
} from "@/services/bluetooth/drivers/shared/sensorChannel";
import { FrameStream } from "@/services/bluetooth/FrameStream";
import type {
  AdvertisedLogger,
  DriverContext,
  DriverSession,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import {
  FIRMWARE_REVISION,
  readOptionalString,
} from "@/services/bluetooth/standardGatt";
import type { Advertisement } from "@/types/radio.types";
import { LoggerError } from "@/utils/loggerError";

const MAC_PATTERN = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;
const OLD_FIRMWARE_MESSAGE =
  "This RuuviTag's firmware keeps no history. Install the current default firmware with the Ruuvi Station app.";

// The tag reports only a voltage; these bounds are an estimate for its CR2477 cell.
const EMPTY_BATTERY_MV = 2_400;
const FULL_BATTERY_MV = 3_000;

function estimateBatteryPct(batteryMv: number | null): number | null {
  if (batteryMv === null) return null;
  const fraction =
    (batteryMv - EMPTY_BATTERY_MV) / (FULL_BATTERY_MV - EMPTY_BATTERY_MV);
  return Math.round(100 * Math.min(1, Math.max(0, fraction)));
}

/** No command reads the interval; it is fixed by the firmware variant. */
function getIntervalMinutes(firmware: string | null): number {
  return firmware?.includes("+longmem") ? 30 : 5;
}

function decodeAdvertisement({
  manufacturerData,
  localName,
}: Advertisement): AdvertisedLogger | null {
  const payload = manufacturerData && decodeManufacturerData(manufacturerData);
  if (!payload) return null;
  return {
    model: "ruuviTag",
    serial: payload.mac ?? localName ?? "Unknown",
    isSerialProvisional: payload.mac === null,
    measurements: listAdvertisedMeasurements(payload.measurement),
    notice: payload.mac === null ? OLD_FIRMWARE_MESSAGE : null,
  };
}

/** The serial is the advertised MAC, which no characteristic repeats and data format 3 lacks. */
function assertSupported({ connection, requestedSerial }: DriverContext): void {
  if (
    connection.hasCharacteristic(UART_TX) &&
    MAC_PATTERN.test(requestedSerial)
  )
    return;
  throw new LoggerError(
    "unsupportedDevice",
    `Tag ${requestedSerial} lacks the UART service or an advertised MAC`,
    {
      userMessage: OLD_FIRMWARE_MESSAGE,
    },
  );
}

function assertIntervalUnchanged(minutes: number, fixedMinutes: number): void {
  if (minutes === fixedMinutes) return;
  throw new LoggerError(
    "writeRejected",
    `Interval is fixed at ${fixedMinutes} min; requested ${minutes}`,
    {
      userMessage: `A RuuviTag always records every ${fixedMinutes} minutes.`,
    },
  );
}

async function openSession(
  context: DriverContext,
  signal: AbortSignal,
): Promise<DriverSession> {
  assertSupported(context);
  const { connection, clock } = context;
  // Subscribe first: without a subscription the tag reboots after 12 s, which erases its log.
  const stream = new FrameStream(context, UART_TX);
  const { batteryMv, measurement } = await stream.runWithQueue(
    { signal, acceptsFrame: (frame) => decodePayload(frame) !== null },
    takeLivePayload,
  );
  const firmware = await readOptionalString(connection, FIRMWARE_REVISION);
  const intervalMinutes = getIntervalMinutes(firmware);
  const tag = {
    connection,
    clock,
    stream,
    intervalSeconds: intervalMinutes * MINUTE_SECONDS,
    hasHumiditySensor: measurement.rh !== null,
  };

  return {
    serial: context.requestedSerial,
    loggerClock: null,
    readCapabilities: async () => ({
      firmware: firmware && firmware.replace(/^Ruuvi FW v?/, ""),
      batteryPct: estimateBatteryPct(batteryMv),
      intervalMinutes,
      supportedIntervalMinutes: [],
      intervalChangeErasesLog: false,
      recordCount: null,
      recordCapacity: RECORD_CAPACITY,
    }),
    writeInterval: async (minutes) =>
      assertIntervalUnchanged(minutes, intervalMinutes),
    subscribeLive: (onMeasurement) =>
      stream.onFrame((frame) => {
        const payload = decodePayload(frame);
        if (payload) onMeasurement(addSensorChannel(payload.measurement));
      }),
    fetchHistory: (request) => new HistoryReader(tag, request).readNewRecords(),
  };
}

export const ruuviDriver: LoggerDriver = {
  models: ["ruuviTag"],
  decodeAdvertisement,
  openSession,
};
