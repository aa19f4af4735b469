import type { LoggerDriver } from "@/services/bluetooth/LoggerDriver";
import type { Unsubscribe } from "@/types/common.types";
import type { Advertisement, Radio } from "@/types/radio.types";
import type { DiscoveredLogger } from "@/types/transport.types";

function mergeAdvertisements(
  previous: Advertisement | undefined,
  packet: Advertisement,
): Advertisement {
  if (!previous) return packet;
  return {
    bluetoothId: packet.bluetoothId,
    rssi: packet.rssi ?? previous.rssi,
    localName: packet.localName ?? previous.localName,
    manufacturerData: packet.manufacturerData ?? previous.manufacturerData,
    serviceData: { ...previous.serviceData, ...packet.serviceData },
  };
}

/** Calls onFound for each packet of a recognized device, with all that its packets have carried so far. */
export function scanForLoggers(
  radio: Radio,
  drivers: readonly LoggerDriver[],
  onFound: (logger: DiscoveredLogger) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  const advertisementsById = new Map<string, Advertisement>();
  const loggersById = new Map<string, DiscoveredLogger>();

  function handlePacket(packet: Advertisement): void {
    const { bluetoothId } = packet;
    const advertisement = mergeAdvertisements(
      advertisementsById.get(bluetoothId),
      packet,
    );
    advertisementsById.set(bluetoothId, advertisement);
    const advertised = drivers
      .map((driver) => driver.decodeAdvertisement(advertisement))
      .find((result) => result !== null);
    if (!advertised) return;

    const logger = { ...advertised, bluetoothId, rssi: advertisement.rssi };
    if (logger.measurements.length === 0) {
      logger.measurements = loggersById.get(bluetoothId)?.measurements ?? [];
    }
    loggersById.set(bluetoothId, logger);
    onFound(logger);
  }

  return radio.scan(handlePacket, onError);
}
