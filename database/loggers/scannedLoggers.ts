import { eq } from "drizzle-orm";

import type { DatabaseHandle } from "@/database/connection";
import { findLoggerBySerial } from "@/database/loggers/loggers";
import { loggers } from "@/database/schema";
import type { Logger } from "@/types/logger.types";
import type { DiscoveredLogger } from "@/types/transport.types";

/** The stored logger behind a scan result. A provisional serial matches none, so the Bluetooth id decides. */
export async function findScannedLogger(
  db: DatabaseHandle,
  { serial, isSerialProvisional, bluetoothId }: DiscoveredLogger,
): Promise<Logger | null> {
  if (!isSerialProvisional) return findLoggerBySerial(db, serial);
  const [logger] = await db.orm
    .select()
    .from(loggers)
    .where(eq(loggers.bluetoothId, bluetoothId));
  return logger ?? null;
}
