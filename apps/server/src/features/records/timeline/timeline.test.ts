import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { answerReply, sendMessage, sendUpdate } from '#dev/people/correspondence';
import { answerQuestion, sendMark } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';
import { threeAlertsPathway } from '#dev/testing/threeAlerts';
import { VersionsRepository } from '#features/pathways/versions.repository';

const server = serverForTests();

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: threeAlertsPathway });
  patient = await clinic.patient();
});

const itemsOf = async (wanted) =>
  (await clinic.nurse.timelineOf(patient)).filter(({ kind }) => kind === wanted);
const pageAt = (offset) =>
  bodyOf(clinic.nurse.get(`/enrolments/${patient.enrolmentId}/timeline`, { offset }));

it('lists what happened and what staff did, newest first', async () => {
  await patient.complete('Ankle pumps', 'Felt dizzy');
  await server.advance({ minutes: 1 });
  await patient.answer('Pain check', pain(4));
  await server.advance({ minutes: 1 });
  await clinic.nurse.noteContact(patient, { words: 'She is resting.' });
  await server.advance({ minutes: 1 });
  await clinic.nurse.resolve(patient, (await clinic.nurse.alertsOf(patient))[0], 'Phoned her.');
  await server.advance({ minutes: 1 });
  await sendUpdate(clinic.nurse, patient, { body: 'Keep the leg up.' });

  expect(await clinic.nurse.timelineOf(patient)).toMatchObject([
    { message: { words: 'Keep the leg up.', isFromStaff: true } },
    { step: { kind: 'resolved', name: 'Nora Lindqvist', note: 'Phoned her.' } },
    { kind: 'contact', note: { words: 'She is resting.' } },
    { breach: { value: 4 }, alert: { subject: 'How bad is your pain?' } },
    { response: { title: 'Pain check' } },
    { note: { taskTitle: 'Ankle pumps', words: 'Felt dizzy' } },
    { entry: { event: { kind: 'joined' } } },
    { entry: { event: { kind: 'enrolled' } } },
  ]);
});

it('reads one note that resolved three alerts as one step', async () => {
  await patient.answer('Pain check', pain(9));
  const alerts = await clinic.nurse.alertsOf(patient);

  await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/alerts/resolve`, {
    note: 'Phoned her.',
    alerts: alerts.map(({ id }) => ({ alertId: id, seenBreaches: 1 })),
  });

  expect(await itemsOf('alert_step')).toMatchObject([{ alerts: [{}, {}, {}] }]);
});

it('gives each day of an alert its last breach, and how many there were', async () => {
  const painCheck = await patient.assessment('Pain check');
  await patient.answer('Pain check', pain(4));
  await server.advance({ minutes: 1 });
  await patient.sync(await patient.responseRecord(painCheck, pain(5)));
  await clinic.daysLater(1);
  await patient.sync(await patient.responseRecord(painCheck, pain(4)));

  const breaches = await itemsOf('breach');

  expect(breaches.filter(({ alert }) => alert.rule.watch.kind === 'answer')).toMatchObject([
    { date: '2027-03-02', breach: { value: 4 }, timesThatDay: 1 },
    { date: '2027-03-01', breach: { value: 5 }, timesThatDay: 2 },
  ]);
});

it('keeps a day’s alert medium, though its rule was made high later', async () => {
  const medium = threeAlertsPathway.alertRules[1];
  await patient.answer('Pain check', pain(6));
  const { app, database, clock } = server.running;
  const stricter = { ...threeAlertsPathway, alertRules: [{ ...medium, severity: 'high' }] };
  await app.get(VersionsRepository).publish(database, clinic.pathwayId, stricter, clock.now());
  await clinic.daysLater(1);

  await patient.answer('Pain check', pain(6));

  const items = await clinic.nurse.timelineOf(patient);
  expect(items.filter(({ alert }) => alert?.rule.id === medium.id)).toMatchObject([
    { date: '2027-03-02', alert: { rule: { severity: 'high' } } },
    { date: '2027-03-01', alert: { rule: { severity: 'medium' } } },
  ]);
});

it('puts an event with no time into its own day, and gives it none', async () => {
  await clinic.nurse.noteContact(patient);
  await clinic.daysLater(1);
  await clinic.nurse.pause(patient);
  await clinic.daysLater(1);
  await clinic.nurse.noteContact(patient);

  const items = await clinic.nurse.timelineOf(patient);

  expect(items.filter(({ kind }) => kind !== 'breach').slice(0, 3)).toMatchObject([
    { date: '2027-03-03', kind: 'contact' },
    { date: '2027-03-02', at: null, entry: { event: { kind: 'paused' } } },
    { date: '2027-03-01', kind: 'contact' },
  ]);
});

it('dates a late evening by the clinic’s clock', async () => {
  await server.setClock('2027-03-02T04:30:00Z');
  await clinic.signNurseIn();

  await clinic.nurse.noteContact(patient);

  expect(await itemsOf('contact')).toMatchObject([{ date: '2027-03-01' }]);
});

it('shows a patient’s message once, with the answer in the same thread', async () => {
  const message = await sendMessage(patient);
  await server.advance({ minutes: 1 });

  await answerReply(clinic.nurse, message);

  const updateId = message.clientId;
  expect(await itemsOf('message')).toMatchObject([
    { message: { updateId, isFromStaff: true, authorName: 'Nora Lindqvist' } },
    { message: { updateId, isFromStaff: false, words: 'My calf is swollen.' } },
  ]);
});

it('lists a question about the library, and its answer above it', async () => {
  const [article] = threeAlertsPathway.contentItems;
  const { clientId } = await sendMark(patient, article, 'question', 'May I shower?');

  await answerQuestion(clinic.nurse, patient, { id: clientId }, 'From day three.');

  expect((await clinic.nurse.timelineOf(patient)).slice(0, 2)).toMatchObject([
    { kind: 'question_answer', question: { answer: { words: 'From day three.' } } },
    { kind: 'question', itemTitle: article.title, question: { words: 'May I shower?' } },
  ]);
});

it('gives every item once across its pages', async () => {
  for (let round = 0; round < 30; round++) {
    await clinic.nurse.noteContact(patient);
    await sendUpdate(clinic.nurse, patient);
  }

  const first = await pageAt(0);
  const second = await pageAt(first.nextOffset);

  expect(new Set([...first.items, ...second.items].map(({ key }) => key)).size).toBe(62);
  expect(second.nextOffset).toBeNull();
});

it('is logged as a reading of the timeline', async () => {
  await clinic.nurse.timelineOf(patient);

  const { items } = await bodyOf(patient.get('/account/viewers'));

  expect(items.flatMap(({ activities }) => activities)).toContainEqual(
    expect.objectContaining({ action: 'read', subject: 'timeline' })
  );
});
