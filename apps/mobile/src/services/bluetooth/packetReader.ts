import { deviceTimeOf } from './deviceTime';

const UNKNOWN_USER = 255;

const SPECIAL_FLOATS = new Map([
  [0x07fe, Infinity],
  [0x07ff, NaN],
  [0x0800, NaN],
  [0x0801, NaN],
  [0x0802, -Infinity],
]);

export function hasBit(flags: number, bit: number): boolean {
  return (flags & (1 << bit)) !== 0;
}

/** Reads a packet's little-endian fields in order. Past the end it gives zero, and `isCutShort` is true. */
export class PacketReader {
  private position = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get isCutShort(): boolean {
    return this.position > this.bytes.length;
  }

  skip(byteCount: number): void {
    this.position += byteCount;
  }

  uint8(): number {
    return this.bytes[this.position++] ?? 0;
  }

  uint16(): number {
    return this.uint8() + (this.uint8() << 8);
  }

  int16(): number {
    return signed(this.uint16(), 16);
  }

  /** IEEE 11073's SFLOAT: a 4-bit decimal exponent above a 12-bit mantissa. */
  sfloat(): number {
    const raw = this.uint16();
    return SPECIAL_FLOATS.get(raw) ?? Number(`${signed(raw & 0xfff, 12)}e${signed(raw >> 12, 4)}`);
  }

  time(): string | null {
    const [year, month, day] = [this.uint16(), this.uint8(), this.uint8()];
    const [hour, minute, second] = [this.uint8(), this.uint8(), this.uint8()];
    return deviceTimeOf([year, month, day, hour, minute, second]);
  }

  user(): number | null {
    const user = this.uint8();
    return user === UNKNOWN_USER ? null : user;
  }
}

function signed(value: number, bitCount: number): number {
  return hasBit(value, bitCount - 1) ? value - (1 << bitCount) : value;
}
