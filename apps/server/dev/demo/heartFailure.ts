import { roundTo } from '@mendalong/shared/rules/numbers';
import type { Member } from '../people/member';
import { log } from '../people/readings';
import { fromCuff, fromScale, pairScaleAndCuff } from './devices';
import { chance, liveOneDay } from './liveOneDay';
import type { DemoPatient } from './patients';

export interface HeartPatient extends DemoPatient {
  usualKg: number;
  /** Whether their readings come from a Bluetooth scale and cuff. */
  hasDevices?: boolean;
  /** For how many days they have been gaining weight, where fluid is building up. */
  gainingDays?: number;
  /** For how many days they have stayed off the scales, where they have. */
  unweighedDays?: number;
}

/** Invented people. */
export const heartPatients: HeartPatient[] = [
  {
    name: 'Harold Kinsella',
    stageDay: 9,
    diligence: 0.92,
    usualKg: 84,
    gainingDays: 3,
    hasDevices: true,
  },
  { name: 'Odette Laurent', stageDay: 7, diligence: 0.8, usualKg: 61, unweighedDays: 4 },
  { name: 'Ibrahim Saleh', stageDay: 12, diligence: 0.97, usualKg: 77, hasDevices: true },
  { name: 'Consuelo Marín', stageDay: 5, diligence: 0.9, usualKg: 68 },
  { name: 'Stanley Wojcik', stageDay: 4, diligence: 0.95, usualKg: 96 },
  { name: 'Pearl Whitaker', stageDay: 3, diligence: 1, usualKg: 58 },
  { name: 'Minh Truong', stageDay: 2, diligence: 1, usualKg: 66 },
  { name: 'Bernadette Quill', stageDay: 1, diligence: 0.9, usualKg: 73 },
];

const DAILY_GAIN_KG = 0.85;

/** This morning's readings are in already, and the rest of today is left for the user. */
export async function liveHeartDay(
  members: Map<HeartPatient, Member>,
  daysAgo: number
): Promise<void> {
  await Promise.all(
    [...members].map(async ([patient, member]) => {
      if (patient.hasDevices && daysAgo === patient.stageDay - 1) await pairScaleAndCuff(member);
      if (daysAgo >= (patient.unweighedDays ?? 0)) await takeReadings(member, patient, daysAgo);
      if (daysAgo > 0) await liveOneDay(member, patient);
    })
  );
}

async function takeReadings(
  member: Member,
  { name, usualKg, hasDevices, gainingDays = 0 }: HeartPatient,
  daysAgo: number
): Promise<void> {
  const wobble = chance(name, daysAgo) - 0.5;
  const gainedKg = Math.max(0, gainingDays - daysAgo) * DAILY_GAIN_KG;
  await log(
    member,
    {
      type: 'weight',
      value: roundTo(usualKg + gainedKg + 0.4 * wobble, 1),
      ...(hasDevices && fromScale),
    },
    {
      type: 'blood_pressure',
      value: Math.round(118 + 16 * wobble),
      value2: Math.round(72 + 8 * wobble),
      ...(hasDevices && fromCuff),
    }
  );
}
