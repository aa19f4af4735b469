import { LOGGER_MODELS } from "@/constants/loggerModels";
import type { Logger } from "@/types/logger.types";

const SERIAL_SUFFIX_LENGTH = 4;

/** The nickname, else the model and the end of the serial, as in "Ambient V2 4417". */
export function getLoggerName(
  logger: Pick<Logger, "nickname" | "model" | "serial">,
): string {
  if (logger.nickname) return logger.nickname;
  const serialSuffix = logger.serial
    .replace(/[:-]/g, "")
    .slice(-SERIAL_SUFFIX_LENGTH);
  return `${LOGGER_MODELS[logger.model].label} ${serialSuffix}`;
}
