import type { SimulatedCharacteristic } from "@/dev/simulator/SimulatedConnection";
import { LoggerError } from "@/utils/loggerError";

/** The characteristic as an unpaired phone sees it: discoverable, but refusing every operation. */
export function protectCharacteristic({
  address,
}: SimulatedCharacteristic): SimulatedCharacteristic {
  const refuseOperation = (): never => {
    throw new LoggerError(
      "pairingRequired",
      `${address.characteristicUuid} requires authentication`,
    );
  };
  return {
    address,
    read: refuseOperation,
    write: refuseOperation,
    onSubscribe: refuseOperation,
  };
}
