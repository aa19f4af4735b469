import { LoggerError, type LoggerErrorCode } from "@/utils/loggerError";

const RADIO_FAILURE_CODES: LoggerErrorCode[] = [
  "bluetoothOff",
  "bluetoothUnsupported",
  "permissionDenied",
  "locationServicesOff",
  "pairingRequired",
];

/** Whether `error` needs a change on the phone, so that retrying alone cannot succeed. */
export function isRadioFailure(error: unknown): error is LoggerError {
  return (
    error instanceof LoggerError && RADIO_FAILURE_CODES.includes(error.code)
  );
}
