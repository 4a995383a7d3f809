import { BluetoothError, type BluetoothFault, type Packet } from './bluetooth';

/** Holds packets as they arrive, so that a transfer can take them one at a time. */
export class PacketQueue {
  private readonly packets: Packet[] = [];
  private ending?: BluetoothFault;
  private wake?: () => void;

  add(packet: Packet): void {
    this.packets.push(packet);
    this.wake?.();
  }

  end(fault: BluetoothFault): void {
    this.ending ??= fault;
    this.wake?.();
  }

  /** Undefined once the device has hung up or gone quiet, and all that it sent has been taken. */
  async next(waitMs: number): Promise<Packet | undefined> {
    if (this.packets.length === 0 && this.ending === undefined) await this.nextEvent(waitMs);
    return this.packets.shift();
  }

  /** For a packet that has to come. Rejects with the reason why it did not. */
  async require(waitMs: number): Promise<Packet> {
    const packet = await this.next(waitMs);
    if (!packet) throw new BluetoothError(this.ending ?? 'silent');
    return packet;
  }

  private nextEvent(waitMs: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, waitMs);
      this.wake = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
