import type {
  DriverSession,
  LoggerClock,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import { getEpochSeconds } from "@/services/timers";
import type { Clock } from "@/types/ports.types";
import type { Radio } from "@/types/radio.types";
import type { LoggerAddress, LoggerLink } from "@/types/transport.types";
import { LoggerError } from "@/utils/loggerError";

export interface LinkRequest {
  radio: Radio;
  clock: Clock;
  driver: LoggerDriver;
  address: LoggerAddress;
  signal: AbortSignal;
}

export interface OpenedLink {
  link: LoggerLink;
  loggerClock: LoggerClock | null;
}

function verifySerial(address: LoggerAddress, serial: string): void {
  if (address.isSerialProvisional || serial === address.serial) return;
  throw new LoggerError(
    "outOfRange",
    `Device has serial ${serial}; expected ${address.serial}`,
  );
}

function createFetchAfter(session: DriverSession): LoggerLink["fetchAfter"] {
  return ({ lastSeq, ...cursor }, onBatch, options) => {
    let seq = lastSeq;
    return session.fetchHistory({
      ...cursor,
      ...options,
      onBatch: (batch) =>
        onBatch({
          ...batch,
          records: batch.records.map((record) => ({ ...record, seq: ++seq })),
        }),
    });
  };
}

/** Connects to one device and verifies that it is the requested logger. Leaves its clock untouched. */
export async function openLink(
  { radio, clock, driver, address, signal }: LinkRequest,
  bluetoothId: string,
): Promise<OpenedLink> {
  const connection = await radio.connect(bluetoothId, signal);
  const dropListeners = new Set<() => void>();

  function notifyDrop(): void {
    const listeners = [...dropListeners];
    dropListeners.clear();
    for (const listener of listeners) listener();
  }
  connection.onDrop(notifyDrop);

  try {
    const session = await driver.openSession(
      {
        connection,
        clock,
        model: address.model,
        requestedSerial: address.serial,
        dropLink: () => void connection.close().then(notifyDrop, notifyDrop),
        subscribeAdvertisements: (onAdvertisement, onError) =>
          radio.scan((packet) => {
            if (packet.bluetoothId === bluetoothId) onAdvertisement(packet);
          }, onError),
      },
      signal,
    );
    verifySerial(address, session.serial);
    const link: LoggerLink = {
      serial: session.serial,
      bluetoothId,
      readCapabilities: () => session.readCapabilities(),
      writeInterval: (minutes) => session.writeInterval(minutes),
      subscribeLive: (onSample) =>
        session.subscribeLive((measurement) =>
          onSample({ ...measurement, at: getEpochSeconds(clock) }),
        ),
      fetchAfter: createFetchAfter(session),
      onDrop: (listener) => {
        dropListeners.add(listener);
        return () => dropListeners.delete(listener);
      },
      close: () => {
        dropListeners.clear();
        return connection.close();
      },
    };
    return { link, loggerClock: session.loggerClock };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
