import { openProfileDriver } from "@/services/bluetooth/drivers/openProfile/openProfileDriver";
import { pvvxDriver } from "@/services/bluetooth/drivers/pvvx/pvvxDriver";
import { ruuviDriver } from "@/services/bluetooth/drivers/ruuvi/ruuviDriver";
import { sensirionDriver } from "@/services/bluetooth/drivers/sensirion/sensirionDriver";
import type { LoggerDriver } from "@/services/bluetooth/LoggerDriver";

/** One row per logger family. */
export const LOGGER_DRIVERS: readonly LoggerDriver[] = [
  openProfileDriver,
  ruuviDriver,
  sensirionDriver,
  pvvxDriver,
];
