import { DAY_MS, HOUR_MS } from '@mendalong/shared/rules/calendar';
import { roundTo } from '@mendalong/shared/rules/numbers';
import type { Member } from '../people/member';
import { log, type MeasurementFields } from '../people/readings';
import { chance } from './chance';
import type { DemoPatient } from './patients';
import { readingFor } from './taskReadings';

/** At up to six entries a day, a patient's history fits in one batch. */
const HISTORY_DAYS = 16;
const LEAST_DILIGENCE = 0.85;
/** The pathway asks for the bend from this day. Before it, a physiotherapist measures it. */
const FIRST_BEND_TASK_DAY = 15;

/** The days up to yesterday, for the knee patients who keep up with their plan. */
export async function logPastReadings(members: Map<DemoPatient, Member>): Promise<void> {
  const keen = [...members].filter(
    ([{ pathway, diligence }]) => pathway === 'kneeReplacement' && diligence >= LEAST_DILIGENCE
  );
  await Promise.all(
    keen.map(async ([patient, member]) => {
      const { startsAt } = await member.today();
      const entries: MeasurementFields[] = [];
      for (let daysAgo = HISTORY_DAYS; daysAgo >= 1; daysAgo--) {
        const midnight = Date.parse(startsAt) - daysAgo * DAY_MS;
        entries.push(...entriesOfDay(patient, patient.stageDay - daysAgo, midnight));
      }
      await log(member, ...entries);
    })
  );
}

/** Steps and sleep drop with the operation on day 1, and recover over the following weeks. */
function entriesOfDay(
  patient: DemoPatient,
  stageDay: number,
  midnight: number
): MeasurementFields[] {
  const { name, diligence, options = [] } = patient;
  const at = (hour: number): string => new Date(midnight + hour * HOUR_MS).toISOString();
  const around = (middle: number, spread: number): number =>
    middle + spread * (2 * chance(name, stageDay, spread) - 1);
  const soreness = stageDay < 1 ? 0 : Math.max(0, 1 - stageDay / 30);
  const hoursAsleep = Math.round(4 * around(7.5 - 2 * soreness, 0.7)) / 4;

  const entries: MeasurementFields[] = [
    {
      type: 'steps',
      value: Math.round(around(4800 - 4200 * soreness, 350)),
      start: at(1),
      source: 'health_store',
    },
    {
      type: 'sleep',
      value: hoursAsleep,
      start: at(7 - hoursAsleep),
      end: at(7),
      quality: Math.round(4 - 2 * soreness),
    },
    { type: 'heart_rate', value: Math.round(around(70 + 12 * soreness, 5)), start: at(8) },
    { type: 'heart_rate', value: Math.round(around(78 + 12 * soreness, 6)), start: at(18) },
    {
      type: 'blood_pressure',
      value: Math.round(around(132, 10)),
      value2: Math.round(around(81, 4)),
      start: at(8.25),
    },
    {
      type: 'weight',
      value: roundTo(around(64 + 24 * chance(name) + soreness, 0.3), 1),
      start: at(7.5),
    },
  ];
  const isPhysioDay = stageDay > 0 && stageDay < FIRST_BEND_TASK_DAY && stageDay % 2 === 0;
  const bend =
    isPhysioDay && options.includes('measuresBend') && readingFor(patient, 'joint_range', stageDay);
  if (bend) entries.push({ ...bend, start: at(11) });
  return entries.filter(({ type }) => chance(name, stageDay, type) < diligence);
}
