import { beforeEach, describe, expect, it } from 'vitest';
import { answerQuestion, educationOf, libraryOf, markRecord, sendMark } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { testPathway } from '#dev/testing/testPathway';
import { VersionsRepository } from '#features/pathways/versions.repository';

const server = serverForTests();

const [firstDays] = testPathway.contentItems;

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

async function ask(words = 'May I shower?') {
  const { clientId } = await sendMark(patient, firstDays, 'question', words);
  return { id: clientId };
}

async function publishWithoutContent({ pathwayId }) {
  const { app, database, clock } = server.running;
  const definition = { ...testPathway, contentItems: [] };
  await app.get(VersionsRepository).publish(database, pathwayId, definition, clock.now());
}

describe('a question', () => {
  const waitingPatients = (nurse) => nurse.dashboard({ tile: 'unanswered' });

  it('reaches staff once, with its words, however often it is sent', async () => {
    const record = await markRecord(patient, firstDays, 'question', 'May I shower?');

    await Promise.all([patient.sync(record), patient.sync(record)]);

    const [{ questions }] = await educationOf(nurse, patient);
    expect(questions).toMatchObject([{ words: 'May I shower?', answer: null }]);
  });

  it('still waits after the patient presses "I understand"', async () => {
    await ask();

    await sendMark(patient, firstDays, 'understood');

    expect(await waitingPatients(nurse)).toHaveLength(1);
  });

  it('still waits when another about the same item is answered', async () => {
    const first = await ask();
    await ask('And a bath?');

    await answerQuestion(nurse, patient, first);

    expect(await waitingPatients(nurse)).toHaveLength(1);
  });

  it('is still listed after its item has left the pathway', async () => {
    patient = await clinic.patient({ stageDay: 5 });
    await publishWithoutContent(clinic);

    await ask();

    expect(await educationOf(nurse, patient)).toMatchObject([
      { title: 'Your first days', isInLibrary: false },
    ]);
  });

  it('leaves the dashboard once answered', async () => {
    await answerQuestion(nurse, patient, await ask());

    expect(await waitingPatients(nurse)).toEqual([]);
  });

  it('does not count as understood once answered', async () => {
    await answerQuestion(nurse, patient, await ask());

    expect(await educationOf(nurse, patient)).toMatchObject([{ status: 'opened' }]);
  });

  it('comes back to the patient as unread, with its answer', async () => {
    await sendMark(patient, firstDays, 'opened');

    await answerQuestion(nurse, patient, await ask(), 'From day 3.');

    expect(await libraryOf(patient)).toMatchObject([
      { isRead: false, questions: [{ answer: { words: 'From day 3.', staffName: nurse.name } }] },
    ]);
  });

  it('takes the same answer again after a lost reply', async () => {
    const question = await ask();
    await answerQuestion(nurse, patient, question, 'From day 3.');

    const reply = await answerQuestion(nurse, patient, question, 'From day 3.');

    expect(reply.status).toBe(204);
  });

  it("keeps a colleague's answer when a second one arrives", async () => {
    const question = await ask();
    await answerQuestion(nurse, patient, question, 'From day 3.');

    const reply = await answerQuestion(nurse, patient, question, 'Not yet.');

    expect(reply.body.code).toBe('already_answered');
  });
});
