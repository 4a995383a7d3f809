import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { kneeAnswers, surveyPathway } from '#dev/testing/scoredSurvey';
import { tablesHolding } from '#dev/testing/searchDatabase';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: surveyPathway });
  patient = await clinic.patient();
});

const WORDS = 'Behind the "kneecap", says Grace Okafor';

const write = (author = patient) => author.answer('Knee survey', kneeAnswers(6, WORDS));
const waitingPatients = () => clinic.nurse.dashboard({ tile: 'unanswered' });

async function purge(person) {
  await bodyOf(person.requestDeletion());
  await clinic.daysLater(28);
}

it('lists free text as a note, with the question that it answers', async () => {
  await write();

  expect(await clinic.nurse.notesOf(patient)).toMatchObject([
    {
      taskTitle: 'Knee survey',
      author: { id: patient.id },
      writtenAnswers: [{ question: 'Where does it hurt?', words: WORDS }],
      needsAnswer: true,
    },
  ]);
});

it('puts the patient on the dashboard’s waiting list', async () => {
  await write();

  expect(await waitingPatients()).toMatchObject([{ needsAnswer: true }]);
});

it.each([
  ['left empty', kneeAnswers(6, '  ')],
  ['hidden by an earlier answer', kneeAnswers(2, WORDS)],
])('lists nothing where the question was %s', async (_how, answers) => {
  await patient.answer('Knee survey', answers);

  expect(await clinic.nurse.notesOf(patient)).toEqual([]);
});

it('waits no longer once it is marked as seen', async () => {
  await write();
  const [note] = await clinic.nurse.notesOf(patient);

  await bodyOf(clinic.nurse.markSeen(patient, note));

  expect(await waitingPatients()).toEqual([]);
});

it('waits no longer once it is answered', async () => {
  await write();
  const [{ id }] = await clinic.nurse.notesOf(patient);

  const path = `/enrolments/${patient.enrolmentId}/task-notes/${id}/answer`;
  await bodyOf(clinic.nurse.post(path, { clientId: randomUUID(), body: 'Try ice.' }));

  expect(await waitingPatients()).toEqual([]);
});

it('keeps the words in the response alone', async () => {
  await write();

  expect(await tablesHolding(server, ['kneecap'])).toEqual(['assessment_responses']);
});

it('shows a carer nothing that the patient wrote', async () => {
  const carer = await clinic.carer(patient);
  await write();

  const progress = await bodyOf(carer.get('/progress', { enrolmentId: patient.enrolmentId }));

  expect(JSON.stringify([await carer.today(), await carer.plan(), progress])).not.toContain(
    'kneecap'
  );
});

it('blanks the name of a carer who is purged, and keeps the other answers', async () => {
  const carer = await clinic.carer(patient, { name: 'Grace Okafor' });
  await write();

  await purge(carer);

  const [{ answers }] = await clinic.nurse.responsesOf(patient);
  expect(answers).toEqual(kneeAnswers(6, 'Behind the "kneecap", says […]'));
});

it('leaves nothing once the patient is purged', async () => {
  await write();

  await purge(patient);

  expect(await tablesHolding(server, ['kneecap'])).toEqual([]);
});
