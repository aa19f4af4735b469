import { openProfileDriver } from "@/services/bluetooth/drivers/openProfile/openProfileDriver";
import type { LoggerDriver } from "@/services/bluetooth/LoggerDriver";

/** One row per logger family. */
export const LOGGER_DRIVERS: readonly LoggerDriver[] = [openProfileDriver];
