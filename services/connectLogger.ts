import { insertClockReading } from "@/database/downloads/clockReadings";
import {
  findLoggerBySerial,
  getLogger,
  insertLogger,
  updateLogger,
} from "@/database/loggers/loggers";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { getEpochSeconds } from "@/services/timers";
import type { Logger, LoggerModel } from "@/types/logger.types";
import type { LoggerAddress, LoggerLink } from "@/types/transport.types";
import { throwIfAborted } from "@/utils/errors";

type Dependencies = Pick<
  CoreDependencies,
  "transport" | "database" | "clock" | "device"
>;

/** Returns the logger's id. */
async function upsertLogger(
  { database, clock, device }: Dependencies,
  link: LoggerLink,
  model: LoggerModel,
  signal: AbortSignal,
): Promise<string> {
  const { serial, bluetoothId } = link;
  const capabilities = await link.readCapabilities();
  const now = getEpochSeconds(clock);
  const fields = { ...capabilities, bluetoothId, capabilitiesReadAt: now };
  return database.write(async (db) => {
    // Forgetting a logger aborts its connection attempt, which must not insert it again.
    throwIfAborted(signal);
    const storedLogger = await findLoggerBySerial(db, serial);
    const id = storedLogger?.id ?? device.createId();
    if (storedLogger) await updateLogger(db, id, fields);
    else await insertLogger(db, { ...fields, id, serial, model, addedAt: now });
    return id;
  });
}

/** Connects, inserts or updates the logger by its serial, and stores its clock readings. The caller closes the link. */
export async function connectLogger(
  dependencies: Dependencies,
  address: LoggerAddress,
  signal: AbortSignal,
): Promise<{ link: LoggerLink; logger: Logger }> {
  const { transport, database } = dependencies;
  let loggerId: string;
  const link = await transport.connect(address, {
    signal,
    onIdentified: async (identifiedLink) => {
      loggerId = await upsertLogger(
        dependencies,
        identifiedLink,
        address.model,
        signal,
      );
    },
    onClockRead: (reading) =>
      database.write((db) => insertClockReading(db, loggerId, reading)),
  });
  try {
    return {
      link,
      logger: await database.read((db) => getLogger(db, loggerId)),
    };
  } catch (error) {
    await link.close();
    throw error;
  }
}
