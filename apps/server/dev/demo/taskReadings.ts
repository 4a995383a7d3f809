import type { MeasurementType } from '@mendalong/shared/contracts/measurements';
import { roundTo } from '@mendalong/shared/rules/numbers';
import type { MeasurementFields } from '../people/readings';
import { chance } from './chance';
import { fromCuff, fromScale } from './devices';
import type { DemoPatient } from './patients';

const DAILY_GAIN_KG = 0.85;

/** What the patient enters for a reading task on that stage day. Null where they do not measure. */
export function readingFor(
  patient: DemoPatient,
  type: MeasurementType,
  stageDay: number,
  slot = 0
): MeasurementFields | null {
  const { name, dryKg = 70, hasDevices, gainingDays = 0, unweighedDays = 0 } = patient;
  const daysAgo = patient.stageDay - stageDay;
  const wobble = chance(name, stageDay, slot, type) - 0.5;
  switch (type) {
    case 'weight': {
      if (daysAgo < unweighedDays) return null;
      const gainedKg = Math.max(0, gainingDays - daysAgo) * DAILY_GAIN_KG;
      return {
        type,
        value: roundTo(dryKg + gainedKg + 0.4 * wobble, 1),
        ...(hasDevices && fromScale),
      };
    }
    case 'blood_pressure':
      return {
        type,
        value: Math.round(118 + 16 * wobble),
        value2: Math.round(72 + 8 * wobble),
        ...(hasDevices && fromCuff),
      };
    case 'temperature':
      return { type, value: roundTo(36.9 + 0.8 * wobble, 1) };
    case 'joint_range':
      return { type, value: 5 * Math.round((usualBendOn(stageDay) + 4 * wobble) / 5) };
    case 'glucose':
      return { type, value: Math.round(120 + 40 * wobble) };
    case 'fluid_in':
      return { type, value: 50 * Math.round(31 + 8 * wobble) };
    default:
      return null;
  }
}

/** In degrees. It comes quickly at first, and reaches 90 after two weeks. */
function usualBendOn(stageDay: number): number {
  return 57 + 9 * Math.sqrt(stageDay);
}
