import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import type { StandInDevice } from './bluetooth';
import { glucosePacket, heartRatePacket, pressurePacket, weightPacket } from './packets';

const around = (middle: number, spread: number): number =>
  Math.round(middle + spread * (2 * Math.random() - 1));

const hoursAgo = (hours: number): Date => new Date(Date.now() - hours * HOUR_MS);

/** The preview's devices, of invented makes. Each has a new reading at every connection. */
export const householdDevices: StandInDevice[] = [
  {
    bleId: 'cuff',
    name: 'Alder BP 300',
    kind: 'blood_pressure',
    // Somebody else in the house is its user 2.
    memory: [pressurePacket(152, 94, { at: hoursAgo(3), user: 2 })],
    measure: (memory) => [
      ...memory,
      pressurePacket(around(124, 8), around(78, 5), { at: new Date(), user: 1 }),
    ],
  },
  {
    bleId: 'scale',
    name: 'Larch Scale 20',
    kind: 'weight',
    memory: [],
    measure: () => [weightPacket(around(772, 3) / 10, { at: new Date() })],
  },
  {
    bleId: 'strap',
    name: 'Rowan HR',
    kind: 'heart_rate',
    memory: [],
    measure: () => Array.from({ length: 30 }, () => heartRatePacket(around(74, 6))),
  },
  {
    bleId: 'meter',
    name: 'Hazel Gluco 5',
    kind: 'glucose',
    memory: [glucosePacket(104, 0, hoursAgo(9)), glucosePacket(141, 1, hoursAgo(4))],
    // Its third new test is too high for it to measure.
    measure: (memory) => [
      ...memory,
      glucosePacket(memory.length === 4 ? 'high' : around(118, 20), memory.length, new Date()),
    ],
  },
];
