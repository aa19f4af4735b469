// A Bluetooth id is only a hint: iOS assigns its own, and it differs on every phone.
import { hasErrorCode } from "@/services/bluetooth/drivers/shared/errorHandling";
import { FrameQueue } from "@/services/bluetooth/FrameQueue";
import {
  type LinkRequest,
  type OpenedLink,
  openLink,
} from "@/services/bluetooth/openLink";
import { scanForLoggers } from "@/services/bluetooth/scanForLoggers";
import type { DiscoveredLogger } from "@/types/transport.types";
import { LoggerError } from "@/utils/loggerError";

// Two advertising periods of the slowest supported logger.
const SCAN_TIMEOUT_MS = 12_000;

function isCandidate(
  { driver, address }: LinkRequest,
  found: DiscoveredLogger,
): boolean {
  if (found.serial === address.serial) return true;
  if (!found.isSerialProvisional) return false;
  return driver.isSerialCandidate?.(found.serial, address.serial) ?? false;
}

/** Null when the device is absent or is not the requested logger. */
async function tryOpenLink(
  request: LinkRequest,
  bluetoothId: string,
): Promise<OpenedLink | null> {
  try {
    return await openLink(request, bluetoothId);
  } catch (error) {
    if (
      hasErrorCode(error, "outOfRange") ||
      hasErrorCode(error, "unsupportedDevice")
    )
      return null;
    throw error;
  }
}

async function scanForSerial(request: LinkRequest): Promise<OpenedLink> {
  const { radio, clock, driver, address, signal } = request;
  const candidateIds = new FrameQueue<string>(clock, signal);
  const seenIds = new Set<string>();
  const stopScan = scanForLoggers(
    radio,
    [driver],
    (found) => {
      if (seenIds.has(found.bluetoothId) || !isCandidate(request, found))
        return;
      seenIds.add(found.bluetoothId);
      candidateIds.pushFrame(found.bluetoothId);
    },
    (error) => candidateIds.pushError(error),
  );
  try {
    for (;;) {
      const bluetoothId = await candidateIds.takeFrame(SCAN_TIMEOUT_MS);
      const opened = await tryOpenLink(request, bluetoothId);
      if (opened) return opened;
    }
  } catch (error) {
    if (!hasErrorCode(error, "timeout")) throw error;
    throw new LoggerError(
      "outOfRange",
      `No device with serial ${address.serial} found within ${SCAN_TIMEOUT_MS} ms`,
      { cause: error },
    );
  } finally {
    stopScan();
  }
}

/** Connects by the address's Bluetooth id, and scans for its serial when that id is stale. */
export async function locateLogger(request: LinkRequest): Promise<OpenedLink> {
  const { bluetoothId, isSerialProvisional } = request.address;
  if (bluetoothId === null) return scanForSerial(request);
  try {
    return await openLink(request, bluetoothId);
  } catch (error) {
    // A provisional serial cannot be verified, so no other device may stand in for it.
    if (isSerialProvisional || !hasErrorCode(error, "outOfRange")) throw error;
    return scanForSerial(request);
  }
}
