import { toStored } from '@mendalong/shared/readings/units';
import { isOutOfRange, isWithinLimits } from '@mendalong/shared/rules/measurementLimits';
import { addMinutes } from './deviceTime';
import { hasBit, PacketReader } from './packetReader';
import { PROFILES, shortUuid } from './profiles';
import type { Decoded, Reading } from './reading';

const PRESSURE_FLAG = { kilopascals: 0, time: 1, pulse: 2, user: 3, status: 4 };
const HEART_FLAG = { wideRate: 0, contact: 1, reportsContact: 2, energy: 3 };
const WEIGHT_FLAG = { pounds: 0, time: 1, user: 2, bmiAndHeight: 3 };
const GLUCOSE_FLAG = { timeOffset: 0, concentration: 1, moles: 2, status: 3 };
const GLUCOSE_STATUS = { aboveRange: 5, belowRange: 6, timeFault: 11 };

/** The sensor, the sample, the strip or the temperature. A low battery does not spoil a result. */
const GLUCOSE_FAULT_BITS = [1, 2, 3, 4, 7, 8, 9, 10];
const CONTROL_SOLUTION = { type: 10, location: 4 };
const FAILED_WEIGHING = 0xffff;
const MMHG_IN_A_KILOPASCAL = 7.50062;

/** Reads one measurement packet of a standard profile, in the units that the app stores. */
export function decodeReading(characteristicUuid: string, bytes: Uint8Array): Decoded {
  const packet = new PacketReader(bytes);
  const decoded = decodeFields(shortUuid(characteristicUuid), packet);
  return packet.isCutShort ? { problem: 'too-short' } : decoded;
}

function decodeFields(characteristic: string, packet: PacketReader): Decoded {
  switch (characteristic) {
    case PROFILES.blood_pressure.measurement:
      return decodeBloodPressure(packet);
    case PROFILES.heart_rate.measurement:
      return decodeHeartRate(packet);
    case PROFILES.weight.measurement:
      return decodeWeight(packet);
    case PROFILES.glucose.measurement:
      return decodeGlucose(packet);
    default:
      return { problem: 'unknown-characteristic' };
  }
}

function decodeBloodPressure(packet: PacketReader): Decoded {
  const flags = packet.uint8();
  const unitSize = hasBit(flags, PRESSURE_FLAG.kilopascals) ? MMHG_IN_A_KILOPASCAL : 1;
  const value = toStored(packet.sfloat() * unitSize, 'mmHg');
  const value2 = toStored(packet.sfloat() * unitSize, 'mmHg');
  packet.skip(2); // The mean pressure.
  const hasClock = hasBit(flags, PRESSURE_FLAG.time);
  const time = hasClock ? packet.time() : null;
  const sentPulse = hasBit(flags, PRESSURE_FLAG.pulse) ? packet.sfloat() : NaN;
  const user = hasBit(flags, PRESSURE_FLAG.user) ? packet.user() : null;
  if (hasBit(flags, PRESSURE_FLAG.status)) packet.skip(2);

  // Some cuffs swap the pulse's bytes, and their pressure is still good.
  const pulse = isWithinLimits('heart_rate', sentPulse) ? sentPulse : null;
  return checked({ type: 'blood_pressure', value, value2, hasClock, time, pulse, user });
}

function decodeHeartRate(packet: PacketReader): Decoded {
  const flags = packet.uint8();
  const value = hasBit(flags, HEART_FLAG.wideRate) ? packet.uint16() : packet.uint8();
  if (hasBit(flags, HEART_FLAG.energy)) packet.skip(2);

  const isLoose = hasBit(flags, HEART_FLAG.reportsContact) && !hasBit(flags, HEART_FLAG.contact);
  // A strap that cannot report contact sends zero until it finds a beat.
  if (isLoose || value === 0) return { problem: 'no-contact' };
  return checked({ type: 'heart_rate', value });
}

function decodeWeight(packet: PacketReader): Decoded {
  const flags = packet.uint8();
  const steps = packet.uint16();
  const hasClock = hasBit(flags, WEIGHT_FLAG.time);
  const time = hasClock ? packet.time() : null;
  const user = hasBit(flags, WEIGHT_FLAG.user) ? packet.user() : null;
  if (hasBit(flags, WEIGHT_FLAG.bmiAndHeight)) packet.skip(4);

  if (steps === FAILED_WEIGHING) return { problem: 'special-value' };
  const value = hasBit(flags, WEIGHT_FLAG.pounds)
    ? toStored(steps * 0.01, 'lb')
    : toStored(steps * 0.005, 'kg');
  return checked({ type: 'weight', value, hasClock, time, user });
}

function decodeGlucose(packet: PacketReader): Decoded {
  const flags = packet.uint8();
  const sequence = packet.uint16();
  const baseTime = packet.time();
  const offsetMinutes = hasBit(flags, GLUCOSE_FLAG.timeOffset) ? packet.int16() : 0;
  const hasConcentration = hasBit(flags, GLUCOSE_FLAG.concentration);
  const concentration = hasConcentration ? packet.sfloat() : NaN;
  const sample = hasConcentration ? packet.uint8() : 0;
  const status = hasBit(flags, GLUCOSE_FLAG.status) ? packet.uint16() : 0;

  const isTimeKnown = baseTime !== null && !hasBit(status, GLUCOSE_STATUS.timeFault);
  const time = isTimeKnown ? addMinutes(baseTime, offsetMinutes) : null;
  const stamp = { hasClock: true, time, user: null, sequence };

  if ((sample & 0xf) === CONTROL_SOLUTION.type || sample >> 4 === CONTROL_SOLUTION.location) {
    return { problem: 'control-solution' };
  }
  if (hasBit(status, GLUCOSE_STATUS.aboveRange) || concentration === Infinity) {
    return { problem: 'above-range', stamp };
  }
  if (hasBit(status, GLUCOSE_STATUS.belowRange) || concentration === -Infinity) {
    return { problem: 'below-range', stamp };
  }
  if (GLUCOSE_FAULT_BITS.some((bit) => hasBit(status, bit))) return { problem: 'device-fault' };

  // The packet has mol/L or kg/L, whatever the meter's own display shows.
  const value = hasBit(flags, GLUCOSE_FLAG.moles)
    ? toStored(concentration * 1000, 'mmol/L')
    : toStored(concentration * 100_000, 'mg/dL');
  return checked({ type: 'glucose', value, ...stamp });
}

/** Every reading passes through here, so none is a failed measurement or outside the limits. */
function checked(fields: Pick<Reading, 'type' | 'value'> & Partial<Reading>): Decoded {
  const reading = {
    value2: null,
    hasClock: false,
    time: null,
    user: null,
    pulse: null,
    sequence: null,
    ...fields,
  };
  const { value, value2 } = reading;
  if (!isMeasured(value) || (value2 !== null && !isMeasured(value2))) {
    return { problem: 'special-value' };
  }
  if (isOutOfRange(reading)) return { problem: 'outside-limits', refused: reading };
  if (value2 !== null && value <= value2) return { problem: 'device-fault' };
  return { reading };
}

function isMeasured(amount: number): boolean {
  return Number.isFinite(amount) && amount > 0;
}
