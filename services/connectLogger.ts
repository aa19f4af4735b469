import { insertClockReading } from "@/database/clockReadings";
import type { DatabaseHandle } from "@/database/connection";
import {
  findLoggerBySerial,
  insertLogger,
  updateLogger,
} from "@/database/loggers";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { getEpochSeconds } from "@/services/timers";
import type { Logger, LoggerModel } from "@/types/logger.types";
import type { LoggerAddress, LoggerLink } from "@/types/transport.types";
import { AppError, throwIfAborted } from "@/utils/errors";

type Dependencies = Pick<
  CoreDependencies,
  "transport" | "database" | "clock" | "device"
>;

async function getLoggerBySerial(
  db: DatabaseHandle,
  serial: string,
): Promise<Logger> {
  const logger = await findLoggerBySerial(db, serial);
  if (logger) return logger;
  throw new AppError(
    `Logger with serial ${serial} was deleted while connecting`,
    "This logger has been forgotten.",
  );
}

async function upsertLogger(
  { database, clock, device }: Dependencies,
  link: LoggerLink,
  model: LoggerModel,
  signal: AbortSignal,
): Promise<void> {
  const { serial, bluetoothId } = link;
  const capabilities = await link.readCapabilities();
  const now = getEpochSeconds(clock);
  const fields = { ...capabilities, bluetoothId, capabilitiesReadAt: now };
  await database.write(async (db) => {
    // Forgetting a logger aborts its connection attempt, which must not insert it again.
    throwIfAborted(signal);
    const logger = await findLoggerBySerial(db, serial);
    if (logger) return updateLogger(db, logger.id, fields);
    await insertLogger(db, {
      ...fields,
      id: device.createId(),
      serial,
      model,
      addedAt: now,
    });
  });
}

/** Connects, inserts or updates the logger by its serial, and stores its clock readings. The caller closes the link. */
export async function connectLogger(
  dependencies: Dependencies,
  address: LoggerAddress,
  signal: AbortSignal,
): Promise<{ link: LoggerLink; logger: Logger }> {
  const { transport, database } = dependencies;
  const link = await transport.connect(address, {
    signal,
    onIdentified: (identifiedLink) =>
      upsertLogger(dependencies, identifiedLink, address.model, signal),
    onClockRead: (serial, reading) =>
      database.write(async (db) => {
        const logger = await getLoggerBySerial(db, serial);
        await insertClockReading(db, logger.id, reading);
      }),
  });
  try {
    const logger = await database.read((db) =>
      getLoggerBySerial(db, link.serial),
    );
    return { link, logger };
  } catch (error) {
    await link.close();
    throw error;
  }
}
