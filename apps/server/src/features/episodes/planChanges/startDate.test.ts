import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { redeem } from '#dev/people/invitee';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  gettingReady,
  gettingStronger,
  pain,
  painCheck,
  testPathway,
} from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

// Every test begins on 1 March.
const NEW_DATE = '2027-03-15';

const baseline = {
  ...painCheck,
  id: randomUUID(),
  stageId: gettingReady.id,
  title: 'Baseline',
  dueDayOffset: -3,
  repeat: null,
};
const pathway = { ...testPathway, assessments: [baseline, painCheck] };
const [yourFirstDays] = pathway.contentItems;

const libraryOf = async (patient) => titlesOf((await patient.get('/library')).body);
const travelToNewPreparation = () => server.travelTo('2027-03-11T15:00:00Z');

async function patientOnDay(stageDay, options = {}) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient({ stageDay, ...options });
  return { clinic, patient, postpone: () => clinic.nurse.changeStartDate(patient, NEW_DATE) };
}

it('Change of start date: the old plan’s work stops at once', async () => {
  const { patient, postpone } = await patientOnDay(1);

  await postpone();

  expect(await patient.today()).toMatchObject({ stageDay: -13, tasks: [], assessments: [] });
});

it('Change of start date: finished work stays, and withdrawn work is never missed', async () => {
  const { clinic, patient, postpone } = await patientOnDay(1);
  await patient.complete('Ankle pumps');

  await postpone();
  await clinic.daysLater(1);

  expect(await clinic.nurse.tasksOf(patient)).toMatchObject([
    { title: 'Ankle pumps', state: 'done' },
  ]);
});

it('Change of start date: preparation is asked for again', async () => {
  const { patient, postpone } = await patientOnDay(0);
  await patient.complete('Pack your bag');
  await patient.answer('Baseline', pain(2));

  await postpone();
  await travelToNewPreparation();

  expect(await patient.today()).toMatchObject({
    tasks: [{ title: 'Pack your bag', state: 'due' }],
    assessments: [{ title: 'Baseline' }],
  });
});

it('Change of start date: a date at short notice asks for the assessment again at once', async () => {
  const { clinic, patient } = await patientOnDay(0);
  await patient.answer('Baseline', pain(2));

  await clinic.nurse.changeStartDate(patient, '2027-03-03');

  expect(titlesOf((await patient.today()).assessments)).toEqual(['Baseline']);
});

it('Change of start date: preparation done offline for the old date is asked for again', async () => {
  const { patient, postpone } = await patientOnDay(-4);
  const [tomorrow] = (await patient.plan()).days;
  await postpone();
  await server.advance({ days: 1 });

  await patient.sync(
    await patient.taskRecord(tomorrow.tasks[0]),
    await patient.responseRecord(tomorrow.assessments[0], pain(2))
  );
  await travelToNewPreparation();

  expect(await patient.today()).toMatchObject({
    tasks: [{ title: 'Pack your bag', state: 'due' }],
    assessments: [{ title: 'Baseline' }],
  });
});

it('Change of start date: content for after the operation leaves the Library', async () => {
  const { patient, postpone } = await patientOnDay(1);

  await postpone();

  expect(await libraryOf(patient)).toEqual([]);
});

it('Change of start date: that content comes back on its new day', async () => {
  const { patient, postpone } = await patientOnDay(1);
  await postpone();

  await server.travelTo('2027-03-15T15:00:00Z');

  expect(await libraryOf(patient)).toEqual(['Your first days']);
});

it('Change of start date: an item stays while the patient’s question about it waits', async () => {
  const { patient, postpone } = await patientOnDay(1);
  const question = { kind: 'content_mark', contentItemId: yourFirstDays.id, mark: 'question' };
  await patient.sync({ ...(await patient.newChange()), ...question });

  await postpone();

  expect(await libraryOf(patient)).toEqual(['Your first days']);
});

it('Change of start date: a patient held in a stage returns to the schedule', async () => {
  const { clinic, patient, postpone } = await patientOnDay(1);
  await clinic.nurse.moveStage(patient, gettingStronger.id);

  await postpone();

  expect((await patient.today()).stage.name).toBe('Getting ready');
});

it('Change of start date: the patient is told by text, with no health details', async () => {
  const { patient, postpone } = await patientOnDay(0, { phone: '+12025550143' });

  await postpone();

  expect(await server.messagesTo(patient.phone)).toMatchObject([
    {
      body: 'Alder Clinic: Your care team has changed the plan in Mendalong. Open the app with an internet connection before following it again. Questions? Call (202) 555-0100.',
    },
  ]);
});

it('Change of start date: an app that is open is told at once', async () => {
  const { patient, postpone } = await patientOnDay(0);

  await postpone();

  expect(titlesOf(await server.messagesTo(patient.id))).toEqual([
    'The plan in Mendalong has changed',
  ]);
});

it('Change of start date: a carer who completes tasks is told too', async () => {
  const { clinic, patient, postpone } = await patientOnDay(0);
  const carer = await clinic.carer(patient, { canCompleteTasks: true });

  await postpone();

  expect(titlesOf(await server.messagesTo(carer.email))).toContain(
    'The plan in Mendalong has changed'
  );
});

it('Change of start date: a repeated request tells the patient once', async () => {
  const { patient, postpone } = await patientOnDay(0, { phone: '+12025550143' });
  await postpone();

  await postpone();

  expect(await server.messagesTo(patient.phone)).toHaveLength(1);
});

it('Change of start date: it works before the patient has joined', async () => {
  const clinic = await openClinic(server);
  const invitation = await clinic.invite();

  await clinic.nurse.changeStartDate(invitation, NEW_DATE);
  const patient = await (await redeem(server.url, invitation)).consent();

  expect(await patient.today()).toMatchObject({ stageDay: -13, tasks: [] });
});

it('Change of start date: the preview says what stops and what starts', async () => {
  const { clinic, patient } = await patientOnDay(1);

  const { body } = await clinic.nurse.get(`/enrolments/${patient.enrolmentId}/start-date/preview`, {
    startDate: NEW_DATE,
  });

  expect(titlesOf(body.stops)).toEqual(
    expect.arrayContaining(['Ankle pumps', 'Pain check', 'Your first days'])
  );
  expect(body.starts[0]).toMatchObject({ title: 'Pack your bag', date: '2027-03-11' });
});

it('Change of start date: the date of the patient’s other enrolment is refused', async () => {
  const { clinic, patient, postpone } = await patientOnDay(1);
  await clinic.invite({ email: patient.email, startDate: NEW_DATE });

  expect((await postpone()).body.code).toBe('already_enrolled');
});
