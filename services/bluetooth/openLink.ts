import type {
  DriverContext,
  DriverSession,
  LoggerClock,
  LoggerDriver,
} from "@/services/bluetooth/LoggerDriver";
import { OneShotEvent } from "@/services/bluetooth/OneShotEvent";
import { getEpochSeconds } from "@/services/timers";
import type { Clock } from "@/types/ports.types";
import type { Radio, RadioConnection } from "@/types/radio.types";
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

type LinkLifecycle = Pick<LoggerLink, "onDrop" | "close"> &
  Pick<DriverContext, "onLinkEnd" | "dropLink">;

function createLifecycle(connection: RadioConnection): LinkLifecycle {
  const endEvent = new OneShotEvent();
  const dropEvent = new OneShotEvent();
  let wasClosed = false;

  function handleDrop(): void {
    endEvent.emit();
    if (!wasClosed) dropEvent.emit();
  }
  connection.onDrop(handleDrop);

  return {
    onLinkEnd: (listener) => endEvent.addListener(listener),
    onDrop: (listener) => dropEvent.addListener(listener),
    dropLink: () => void connection.close().then(handleDrop, handleDrop),
    close: () => {
      wasClosed = true;
      endEvent.emit();
      return connection.close();
    },
  };
}

function createLink(
  session: DriverSession,
  { onDrop, close }: LinkLifecycle,
  bluetoothId: string,
  clock: Clock,
): LoggerLink {
  return {
    serial: session.serial,
    bluetoothId,
    readCapabilities: () => session.readCapabilities(),
    writeInterval: (minutes) => session.writeInterval(minutes),
    subscribeLive: (onSample) =>
      session.subscribeLive((measurement) =>
        onSample({ ...measurement, at: getEpochSeconds(clock) }),
      ),
    fetchAfter: createFetchAfter(session),
    onDrop,
    close,
  };
}

/** Connects to one device and verifies that it is the requested logger. Leaves its clock untouched. */
export async function openLink(
  { radio, clock, driver, address, signal }: LinkRequest,
  bluetoothId: string,
): Promise<OpenedLink> {
  const connection = await radio.connect(bluetoothId, signal);
  const lifecycle = createLifecycle(connection);
  const context: DriverContext = {
    connection,
    clock,
    model: address.model,
    requestedSerial: address.serial,
    onLinkEnd: lifecycle.onLinkEnd,
    dropLink: lifecycle.dropLink,
    subscribeAdvertisements: (onAdvertisement, onError) => {
      const stopScan = radio.scan((packet) => {
        if (packet.bluetoothId === bluetoothId) onAdvertisement(packet);
      }, onError);
      lifecycle.onLinkEnd(stopScan);
      return stopScan;
    },
  };
  try {
    const session = await driver.openSession(context, signal);
    verifySerial(address, session.serial);
    const link = createLink(session, lifecycle, bluetoothId, clock);
    return { link, loggerClock: session.loggerClock };
  } catch (error) {
    await lifecycle.close();
    throw error;
  }
}
