import {
  type SimulatedCharacteristic,
  SimulatedConnection,
} from "@/dev/simulator/SimulatedConnection";
import {
  SimulatedTransmitter,
  type TransferFrame,
} from "@/dev/simulator/SimulatedTransmitter";
import type { Clock } from "@/types/ports.types";
import type {
  Advertisement,
  CharacteristicAddress,
  RadioConnection,
} from "@/types/radio.types";

export type AdvertisementPacket = Partial<
  Omit<Advertisement, "bluetoothId" | "rssi">
>;

/** The Bluetooth side of a simulated logger: advertisements and a GATT server for one phone at a time. */
export abstract class SimulatedPeripheral {
  readonly transmitter: SimulatedTransmitter;
  protected connection: SimulatedConnection | null = null;

  constructor(protected readonly clock: Clock) {
    this.transmitter = new SimulatedTransmitter(clock);
  }

  /** The packets of one advertising event, such as an advertisement and its scan response. */
  abstract getAdvertisementPackets(): AdvertisementPacket[];

  /** Called once per connection. */
  protected abstract createCharacteristics(): SimulatedCharacteristic[];

  /** As on Android, connecting to a connected device drops the earlier link. */
  acceptConnection(): RadioConnection {
    this.dropLink();
    this.connection = new SimulatedConnection(
      this.clock,
      this.createCharacteristics(),
      () => {
        this.connection = null;
        this.transmitter.stopTransfer();
      },
    );
    return this.connection;
  }

  isConnected(): boolean {
    return this.connection !== null;
  }

  dropLink(): void {
    this.connection?.dropLink();
  }

  /** What the unknownFrame fault inserts. */
  protected createUnknownFrame(): Uint8Array {
    return Uint8Array.of(0x7e, 0x7e, 1, 2, 3, 4, 5, 6, 7, 8, 9);
  }

  protected startTransfer(
    address: CharacteristicAddress,
    frames: Iterable<TransferFrame>,
  ): void {
    this.transmitter.startTransfer(frames, {
      sendFrame: (bytes) => this.connection?.sendNotification(address, bytes),
      createUnknownFrame: () => this.createUnknownFrame(),
      dropLink: () => this.dropLink(),
    });
  }
}
