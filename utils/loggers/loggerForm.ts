import { DEFAULT_INTERVAL_MINUTES } from "@/constants/intervals";
import { LOGGER_MODELS } from "@/constants/loggerModels";
import type { Placement } from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import type { Channel } from "@/types/reading.types";
import { isOpenPlacement } from "@/utils/locations/placementRules";

export interface LoggerFields {
  nickname: string;
  locationId: string | null;
  /** Null unless the logger has a single sensor and a location. */
  channelLabel: Channel | null;
  intervalMinutes: number | null;
}

/** The stored settings with `edits` applied. */
export function resolveLoggerFields(
  logger: Logger,
  placements: Placement[],
  edits: Partial<LoggerFields> = {},
): LoggerFields {
  const placement = placements.find(isOpenPlacement);
  const fields: LoggerFields = {
    nickname: logger.nickname ?? "",
    locationId: placement?.locationId ?? null,
    channelLabel: placement?.channelLabel ?? "ambient",
    intervalMinutes: logger.intervalMinutes,
    ...edits,
  };
  const hasChannelLabel =
    LOGGER_MODELS[logger.model].hasChannelLabel && fields.locationId !== null;
  return hasChannelLabel ? fields : { ...fields, channelLabel: null };
}

/** The edits that put a just-scanned logger to work: its location and, if logging is off, the default interval. */
export function createScanEdits(
  logger: Logger,
  locationId: string,
): Partial<LoggerFields> {
  const needsInterval =
    logger.intervalMinutes === null &&
    logger.supportedIntervalMinutes.includes(DEFAULT_INTERVAL_MINUTES);
  return needsInterval
    ? { locationId, intervalMinutes: DEFAULT_INTERVAL_MINUTES }
    : { locationId };
}
