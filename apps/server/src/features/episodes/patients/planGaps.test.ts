import { beforeEach, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { allAnswered, stoma, tailoredPathway } from '#dev/testing/tailoredPathway';

const server = serverForTests();

let clinic;

const gapsOf = async (patient) => (await clinic.nurse.detailOf(patient)).gaps;
const flagged = () => clinic.nurse.dashboard({ plan: 'gaps' });

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: tailoredPathway });
});

it('names all that was left open on enrolling', async () => {
  const patient = await clinic.invite({ stageDay: -3 });

  expect(await gapsOf(patient)).toEqual([
    { kind: 'start_time', names: ['Last drink'] },
    { kind: 'options', names: ['Has a stoma'] },
    { kind: 'targets', names: ['Dry weight'] },
  ]);
});

it('filters the dashboard to the patients with a gap', async () => {
  await clinic.invite(allAnswered);
  const { enrolmentId } = await clinic.invite({ ...allAnswered, targets: {} });

  expect(await flagged()).toMatchObject([{ enrolmentId, hasPlanGaps: true }]);
});

it('clears the flag once the option is answered', async () => {
  const patient = await clinic.patient({ ...allAnswered, options: {} });

  await clinic.nurse.decide(patient, { action: 'answer_options', answers: { [stoma.id]: true } });

  expect(await flagged()).toEqual([]);
});

it('flags a task that a new time has left in the past', async () => {
  const patient = await clinic.patient(allAnswered);

  await clinic.nurse.changeStartDate(patient, '2027-03-01', '12:00');

  expect(await gapsOf(patient)).toEqual([{ kind: 'call', names: ['Last drink'] }]);
  expect(await flagged()).toHaveLength(1);
});

it('clears that flag once the task is settled', async () => {
  const patient = await clinic.patient({ ...allAnswered, startTime: '12:00' });

  await patient.skip('Last drink', 'The nurse said to leave it');

  expect(await flagged()).toEqual([]);
});

it('stops asking for a time on the day after the procedure', async () => {
  await clinic.patient({ ...allAnswered, startTime: undefined });

  await clinic.daysLater(1);

  expect(await flagged()).toEqual([]);
});

it('flags nobody who is discharged', async () => {
  const patient = await clinic.patient();

  await clinic.nurse.discharge(patient);

  expect(await clinic.nurse.dashboard({ scope: 'discharged' })).toMatchObject([
    { hasPlanGaps: false },
  ]);
});
