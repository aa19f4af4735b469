import {
  BTHOME_UUID,
  decodeServiceData,
} from "@/services/bluetooth/drivers/pvvx/advertisementCodec";
import { formatMacDigits } from "@/services/bluetooth/drivers/shared/macAddress";
import { listAdvertisedMeasurements } from "@/services/bluetooth/drivers/shared/sensorChannel";
import type { AdvertisedLogger } from "@/services/bluetooth/LoggerDriver";
import type { Advertisement } from "@/types/radio.types";

/** A model prefix and the last three bytes of the MAC, as in "ATC_1A2B3C". */
const DEFAULT_NAME_PATTERN = /^[0-9A-Z]{3}[_-]([0-9A-F]{6})$/;
const MAC_SUFFIX_PATTERN = /^([0-9A-F]{2}:){2}[0-9A-F]{2}$/;
const ENCRYPTED_NOTICE =
  "Its broadcasts are encrypted, so values show only after connecting. To see them here, turn encryption off on the pvvx settings page.";

export function decodeAdvertisement({
  serviceData,
  localName,
}: Advertisement): AdvertisedLogger | null {
  const advertised = decodeServiceData(serviceData);
  if (!advertised) return null;
  const { mac, measurement, isEncrypted } = advertised;
  const macDigits = localName?.match(DEFAULT_NAME_PATTERN)?.[1];
  // Buttons and door sensors use BTHome too, so a renamed device must show both values.
  const hasBothValues = measurement.tempC !== null && measurement.rh !== null;
  if (BTHOME_UUID in serviceData && !macDigits && !hasBothValues) return null;

  const provisionalSerial = macDigits ? formatMacDigits(macDigits) : localName;
  return {
    model: "pvvx",
    serial: mac ?? provisionalSerial ?? "Unknown",
    isSerialProvisional: mac === null,
    measurements: listAdvertisedMeasurements(measurement),
    notice: isEncrypted ? ENCRYPTED_NOTICE : null,
  };
}

/** A renamed device advertises nothing of its MAC, so only connecting can rule it out. */
export function isSerialCandidate(
  provisionalSerial: string,
  serial: string,
): boolean {
  return (
    !MAC_SUFFIX_PATTERN.test(provisionalSerial) ||
    serial.endsWith(provisionalSerial)
  );
}
