// SHT4x Smart Gadget, SHT43 DemoBoard and DIY gadgets: github.com/Sensirion/ble-services.
import { METRICS } from "@/constants/channels";
import { INTERVAL_CHOICES_MINUTES } from "@/constants/intervals";
import { MINUTE_SECONDS } from "@/constants/time";
import { formatHex } from "@/services/bluetooth/bytes";
import {
  decodeIntervalMs,
  decodeLiveValue,
  decodeManufacturerData,
  decodeSampleCount,
  encodeUnsigned,
} from "@/services/bluetooth/drivers/sensirion/codec";
import {
  CHARACTERISTICS,
  detectVariant,
  type DeviceVariant,
} from "@/services/bluetooth/drivers/sensirion/gatt";
import { HistoryReader } from "@/services/bluetooth/drivers/sensirion/HistoryReader";
import {
  assertIntervalApplied,
  runWithPairingAdvice,
} from "@/services/bluetooth/drivers/shared/errorHandling";
import {
  addSensorChannel,
  listAdvertisedMeasurements,
} from "@/services/bluetooth/drivers/shared/sensorChannel";
import type {
  AdvertisedLogger,
  DriverContext,
  DriverSession,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import {
  FIRMWARE_REVISION,
  readBatteryPct,
  readOptionalString,
} from "@/services/bluetooth/standardGatt";
import type { Unsubscribe } from "@/types/common.types";
import type { LoggerCapabilities } from "@/types/logger.types";
import type { Advertisement, RadioConnection } from "@/types/radio.types";
import type { Measurement, Metric } from "@/types/reading.types";
import type { ChannelMeasurement } from "@/types/transport.types";
import { LoggerError } from "@/utils/loggerError";

const MINUTE_MS = MINUTE_SECONDS * 1000;
const DEVICE_ID_LENGTH = 4;
const PAIRING_MESSAGE =
  "This logger needs pairing. Try again, accept the code on the phone, and press the logger's button briefly within 30 seconds.";

type MeasurementListener = (measurement: ChannelMeasurement) => void;

function decodeAdvertisement({
  manufacturerData,
}: Advertisement): AdvertisedLogger | null {
  const advertised =
    manufacturerData && decodeManufacturerData(manufacturerData);
  if (!advertised) return null;
  return {
    model: "sensirion",
    serial: advertised.deviceId,
    isSerialProvisional: true,
    measurements: listAdvertisedMeasurements(advertised.measurement),
    notice: null,
  };
}

/** The 16-bit device id can clash, so a longer id precedes it where the device has one. */
async function readSerial(
  { connection, requestedSerial }: DriverContext,
  variant: DeviceVariant,
): Promise<string> {
  const deviceId = requestedSerial.slice(-DEVICE_ID_LENGTH);
  if (!variant.serialCharacteristic) return deviceId;
  const littleEndianId = await connection.read(variant.serialCharacteristic);
  return `${formatHex(littleEndianId.slice().reverse()).toUpperCase()}-${deviceId}`;
}

async function readIntervalMinutes(
  connection: RadioConnection,
): Promise<number> {
  return (
    decodeIntervalMs(await connection.read(CHARACTERISTICS.interval)) /
    MINUTE_MS
  );
}

async function readCapabilities(
  connection: RadioConnection,
  variant: DeviceVariant,
): Promise<LoggerCapabilities> {
  const recordCount = decodeSampleCount(
    await connection.read(CHARACTERISTICS.availableSamples),
  );
  return {
    firmware: await readOptionalString(connection, FIRMWARE_REVISION),
    batteryPct: await readBatteryPct(connection),
    intervalMinutes: (await readIntervalMinutes(connection)) || null,
    supportedIntervalMinutes: [...INTERVAL_CHOICES_MINUTES],
    intervalChangeErasesLog: true,
    recordCount,
    recordCapacity:
      variant.recordCapacity && Math.max(variant.recordCapacity, recordCount),
  };
}

async function writeInterval(
  connection: RadioConnection,
  minutes: number,
): Promise<void> {
  // A DIY gadget erases its log even when the value written is the one it has.
  if ((await readIntervalMinutes(connection)) === minutes) return;
  await connection.write(
    CHARACTERISTICS.interval,
    encodeUnsigned(minutes * MINUTE_MS, 4),
    "withResponse",
  );
  assertIntervalApplied(await readIntervalMinutes(connection), minutes);
}

/** Temperature and RH are notified separately; a measurement is emitted once both have arrived. */
function monitorLiveCharacteristics(
  { connection, dropLink }: DriverContext,
  onMeasurement: MeasurementListener,
): Unsubscribe {
  let pendingValues: Partial<Measurement> = {};

  function handleValue(metric: Metric, bytes: Uint8Array): void {
    pendingValues[metric] = decodeLiveValue(bytes);
    const { tempC, rh } = pendingValues;
    if (tempC === undefined || rh === undefined) return;
    pendingValues = {};
    onMeasurement(addSensorChannel({ tempC, rh }));
  }

  const subscriptions = METRICS.map((metric) =>
    connection.monitor(
      CHARACTERISTICS[metric],
      (bytes) => handleValue(metric, bytes),
      dropLink,
    ),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** A DIY gadget has no live characteristics, but keeps advertising while connected. */
function subscribeLive(
  context: DriverContext,
  onMeasurement: MeasurementListener,
): Unsubscribe {
  if (
    METRICS.every((metric) =>
      context.connection.hasCharacteristic(CHARACTERISTICS[metric]),
    )
  ) {
    return monitorLiveCharacteristics(context, onMeasurement);
  }
  return context.subscribeAdvertisements(
    (advertisement) =>
      decodeAdvertisement(advertisement)?.measurements.forEach(onMeasurement),
    context.dropLink,
  );
}

async function openSession(context: DriverContext): Promise<DriverSession> {
  const { connection } = context;
  if (!connection.hasCharacteristic(CHARACTERISTICS.transfer)) {
    throw new LoggerError(
      "unsupportedDevice",
      "Device lacks the Data Logger service",
      {
        userMessage:
          "This Sensirion device keeps no history. Use an SHT4x Smart Gadget or an SHT43 DemoBoard.",
      },
    );
  }
  const variant = detectVariant(connection);
  return {
    // On an SHT43 this first read starts the pairing.
    serial: await runWithPairingAdvice(PAIRING_MESSAGE, () =>
      readSerial(context, variant),
    ),
    loggerClock: null,
    readCapabilities: () => readCapabilities(connection, variant),
    writeInterval: (minutes) => writeInterval(connection, minutes),
    subscribeLive: (onMeasurement) => subscribeLive(context, onMeasurement),
    fetchHistory: (request) =>
      new HistoryReader(context, variant, request).readNewRecords(),
  };
}

export const sensirionDriver: LoggerDriver = {
  models: ["sensirion"],
  decodeAdvertisement,
  isSerialCandidate: (deviceId, serial) => serial.endsWith(deviceId),
  openSession,
};
