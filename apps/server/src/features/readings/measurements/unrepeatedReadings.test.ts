import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '#dev/testing/readingRules';
import { tablesHolding } from '#dev/testing/searchDatabase';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, patient, fastPulse;

const pulse = (value) => ({ type: 'heart_rate', value });
const listed = () => clinic.nurse.dashboard({ plan: 'unrepeated' });

async function nextDay(value) {
  await clinic.daysLater(1);
  const [reading] = await log(patient, pulse(value));
  return reading;
}

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayWatching({ ...fastHeartRule, inARow: 2 }) });
  patient = await clinic.patient();
  [fastPulse] = await log(patient, pulse(125));
});

it('lists a patient who has not measured again', async () => {
  await clinic.patient({ name: 'Walter Brandt' });

  expect(await listed()).toMatchObject([
    { enrolmentId: patient.enrolmentId, hasUnrepeatedReading: true },
  ]);
});

it('shows the reading on their page', async () => {
  expect((await clinic.nurse.detailOf(patient)).unrepeatedReadings).toMatchObject([{ value: 125 }]);
});

it.each([
  ['the next reading is fine', () => nextDay(80)],
  ['the next reading opens the alert', () => nextDay(126)],
  ['the reading is deleted', () => revise(patient, fastPulse, { isDeleted: true })],
  ['more than a week has passed', () => clinic.daysLater(8)],
])('stops listing them once %s', async (_case, happen) => {
  await happen();

  expect(await listed()).toEqual([]);
});

it('lists them again if the fine reading is deleted', async () => {
  await revise(patient, await nextDay(80), { isDeleted: true });

  expect(await listed()).toHaveLength(1);
});

it('is purged with the patient', async () => {
  await bodyOf(patient.requestDeletion());

  await clinic.daysLater(28);

  expect(await tablesHolding(server, [fastPulse.id])).toEqual([]);
});
