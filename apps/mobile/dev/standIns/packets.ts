import { encodeTime } from '../../src/services/bluetooth/deviceTime';

// Packets as the standard profiles lay them out. A whole number under 2,046 is its own SFLOAT.
const TEN_TO_THE_MINUS_FIVE = 0xb000;
const CAPILLARY_BLOOD_FROM_A_FINGER = 0x11;
const OFF_THE_SCALE = {
  high: { concentration: 0x07fe, status: 0x20 },
  low: { concentration: 0x0802, status: 0x40 },
};

interface Extras {
  at?: Date;
  user?: number;
}

export function pressurePacket(
  systolic: number,
  diastolic: number,
  { at, user }: Extras = {}
): Uint8Array {
  const flags = (at ? 0x02 : 0) | (user === undefined ? 0 : 0x08);
  const mean = Math.round((systolic + 2 * diastolic) / 3);
  const pressures = [systolic, diastolic, mean].flatMap(twoBytes);
  return Uint8Array.of(flags, ...pressures, ...extraBytes({ at, user }));
}

export function weightPacket(kilograms: number, { at, user }: Extras = {}): Uint8Array {
  const flags = (at ? 0x02 : 0) | (user === undefined ? 0 : 0x04);
  const steps = Math.round(kilograms / 0.005);
  return Uint8Array.of(flags, ...twoBytes(steps), ...extraBytes({ at, user }));
}

/** Zero stands for a strap that has lost contact with the skin. */
export function heartRatePacket(rate: number): Uint8Array {
  return Uint8Array.of(rate === 0 ? 0x04 : 0x06, rate);
}

export function glucosePacket(
  result: number | 'high' | 'low',
  sequence: number,
  at: Date
): Uint8Array {
  const { concentration, status } =
    typeof result === 'number'
      ? { concentration: TEN_TO_THE_MINUS_FIVE | result, status: 0 }
      : OFF_THE_SCALE[result];
  return Uint8Array.of(
    0x0a,
    ...twoBytes(sequence),
    ...encodeTime(at),
    ...twoBytes(concentration),
    CAPILLARY_BLOOD_FROM_A_FINGER,
    ...twoBytes(status)
  );
}

function extraBytes({ at, user }: Extras): number[] {
  return [...(at ? encodeTime(at) : []), ...(user === undefined ? [] : [user])];
}

function twoBytes(value: number): number[] {
  return [value & 0xff, value >> 8];
}
