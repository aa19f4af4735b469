// The only place where react-native-ble-plx's errors become LoggerErrors.
import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleError,
  BleErrorCode,
} from "react-native-ble-plx";

import { AppError } from "@/utils/errors";
import { LoggerError, type LoggerErrorCode } from "@/utils/loggerError";

type RadioOperation = "scan" | "connect" | "read" | "write" | "monitor";

const LOGGER_ERROR_CODES: Partial<Record<BleErrorCode, LoggerErrorCode>> = {
  // A disconnect cancels the pending operations. Our own aborts become CancelledError instead.
  [BleErrorCode.OperationCancelled]: "linkDropped",
  [BleErrorCode.OperationTimedOut]: "timeout",
  [BleErrorCode.BluetoothUnsupported]: "bluetoothUnsupported",
  [BleErrorCode.BluetoothUnauthorized]: "permissionDenied",
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.DeviceDisconnected]: "linkDropped",
  [BleErrorCode.DeviceNotConnected]: "linkDropped",
  [BleErrorCode.ServiceNotFound]: "unsupportedDevice",
  [BleErrorCode.CharacteristicWriteFailed]: "writeRejected",
  [BleErrorCode.CharacteristicNotFound]: "unsupportedDevice",
  [BleErrorCode.ScanStartFailed]: "scanFailed",
  [BleErrorCode.LocationServicesDisabled]: "locationServicesOff",
};

// While connecting, each of these means that no device answers to the Bluetooth id.
const UNREACHABLE_DEVICE_CODES = [
  // Android's result for an id that is not a MAC address.
  BleErrorCode.UnknownError,
  // Android can report its connect timeout as a cancellation.
  BleErrorCode.OperationCancelled,
  BleErrorCode.OperationTimedOut,
  BleErrorCode.InvalidIdentifiers,
  BleErrorCode.DeviceConnectionFailed,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceNotFound,
  BleErrorCode.DeviceNotConnected,
];

const TRANSIENT_CONNECT_CODES = [
  BleErrorCode.OperationStartFailed,
  // Includes Android's catch-all GATT status 133.
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceAlreadyConnected,
  BleErrorCode.ServicesDiscoveryFailed,
  BleErrorCode.ServicesNotDiscovered,
  BleErrorCode.CharacteristicsDiscoveryFailed,
  BleErrorCode.CharacteristicsNotDiscovered,
];

const TRANSIENT_READ_CODES = [
  // Android times out a read after 30 s, which pairing can exceed.
  BleErrorCode.OperationTimedOut,
  BleErrorCode.OperationStartFailed,
];

export function isTransientConnectError(error: unknown): boolean {
  return (
    error instanceof BleError &&
    TRANSIENT_CONNECT_CODES.includes(error.errorCode)
  );
}

export function isTransientReadError(error: unknown): boolean {
  return (
    error instanceof BleError && TRANSIENT_READ_CODES.includes(error.errorCode)
  );
}

function isPairingError({ attErrorCode, androidErrorCode }: BleError): boolean {
  return (
    attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    androidErrorCode === BleAndroidErrorCode.AuthFail
  );
}

function getLoggerErrorCode(
  error: BleError,
  operation: RadioOperation,
): LoggerErrorCode {
  if (isPairingError(error)) return "pairingRequired";
  if (
    operation === "connect" &&
    UNREACHABLE_DEVICE_CODES.includes(error.errorCode)
  ) {
    return "outOfRange";
  }
  const defaultCode = operation === "scan" ? "scanFailed" : "operationFailed";
  return LOGGER_ERROR_CODES[error.errorCode] ?? defaultCode;
}

export function mapBleError(
  error: unknown,
  operation: RadioOperation,
): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof BleError)) {
    return new LoggerError(
      "operationFailed",
      `Bluetooth ${operation} failed: ${String(error)}`,
      { cause: error },
    );
  }
  const { errorCode, attErrorCode, androidErrorCode, iosErrorCode, reason } =
    error;
  const details = JSON.stringify({
    errorCode,
    attErrorCode,
    androidErrorCode,
    iosErrorCode,
    reason,
  });
  return new LoggerError(
    getLoggerErrorCode(error, operation),
    `Bluetooth ${operation} failed: ${details}`,
    { cause: error },
  );
}
