import { AppError } from "@/utils/errors";

export function formatPairingMessage(loggerName: string): string {
  return `${loggerName} needs pairing. Accept the request on the phone, confirm it on the logger and try again.`;
}

const USER_MESSAGES = {
  bluetoothOff: "Turn on Bluetooth.",
  bluetoothUnsupported: "This phone does not support Bluetooth Low Energy.",
  permissionDenied:
    "Stillgrain needs Bluetooth permission to find your loggers. Allow it in Settings.",
  locationServicesOff:
    "Turn on Location. This version of Android needs it to find Bluetooth devices.",
  scanFailed: "The search could not start. Wait half a minute and try again.",
  outOfRange: "The logger did not answer. Move closer, wake it and try again.",
  linkDropped:
    "The connection to the logger was lost. Move closer and try again.",
  timeout: "The logger stopped sending. Move closer and try again.",
  pairingRequired: formatPairingMessage("The logger"),
  writeRejected: "The logger refused the change.",
  operationFailed: "The logger could not be read. Try again.",
  unsupportedDevice: "This device is not a logger that Stillgrain supports.",
  malformedData: "The logger sent data that could not be read. Try again.",
} as const;

export type LoggerErrorCode = keyof typeof USER_MESSAGES;

interface LoggerErrorOptions extends ErrorOptions {
  /** Replaces the code's default text with advice specific to a logger family. */
  userMessage?: string;
}

/** A failure of the radio, a connection or a logger's protocol. */
export class LoggerError extends AppError {
  readonly code: LoggerErrorCode;

  constructor(
    code: LoggerErrorCode,
    message: string,
    options: LoggerErrorOptions = {},
  ) {
    super(message, options.userMessage ?? USER_MESSAGES[code], options);
    this.name = "LoggerError";
    this.code = code;
  }
}
