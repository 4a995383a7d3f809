import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { feedOf, replyRecord } from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const MEDICINE = 'Take your medicine';
const BLEEDING = 'Stopped it, my stools are black';

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

const addCarer = () => clinic.carer(patient, { canCompleteTasks: true });
const unanswered = () => clinic.nurse.dashboard({ tile: 'unanswered' });

async function waitingNote(author = patient) {
  await author.skip(MEDICINE, BLEEDING);
  return (await clinic.nurse.notesOf(patient))[0];
}

function answer(note, clientId = randomUUID()) {
  const path = `/enrolments/${patient.enrolmentId}/task-notes/${note.id}/answer`;
  return clinic.nurse.post(path, { clientId, body: 'Please come in today.' });
}

describe('marking a note as seen', () => {
  it('takes the patient off the unanswered', async () => {
    await clinic.nurse.markSeen(patient, await waitingNote());

    expect(await unanswered()).toEqual([]);
  });

  it('leaves a later note on the same task waiting', async () => {
    const note = await waitingNote();
    await patient.skip(MEDICINE, 'Now I am dizzy too');

    await clinic.nurse.markSeen(patient, note);

    expect(await unanswered()).toHaveLength(1);
  });

  it('keeps the name of the first who saw it', async () => {
    const note = await waitingNote();
    const colleague = await clinic.addStaff({ name: 'Samuel Adeyemi' });
    await clinic.nurse.markSeen(patient, note);

    await colleague.markSeen(patient, note);

    expect(await colleague.notesOf(patient)).toMatchObject([{ seenByName: 'Nora Lindqvist' }]);
  });

  it('works after the patient has asked for deletion', async () => {
    const note = await waitingNote();
    await patient.requestDeletion();

    await clinic.nurse.markSeen(patient, note);

    expect(await unanswered()).toEqual([]);
  });

  it('does not find the note under another patient', async () => {
    const other = await clinic.patient({ name: 'Walter Brandt' });

    const reply = await clinic.nurse.markSeen(other, await waitingNote());

    expect(reply.status).toBe(404);
  });
});

describe('an answer to a note', () => {
  it('takes the patient off the unanswered', async () => {
    await answer(await waitingNote());

    expect(await unanswered()).toEqual([]);
  });

  it('of the patient’s reaches no carer', async () => {
    const carer = await addCarer();

    await answer(await waitingNote());

    expect(await feedOf(patient, patient)).toMatchObject([{ carerName: null }]);
    expect(await feedOf(carer, patient)).toEqual([]);
  });

  it('of a carer’s reaches them and the patient, and no other carer', async () => {
    const [carer, otherCarer] = [await addCarer(), await addCarer()];

    await answer(await waitingNote(carer));

    const feeds = [carer, patient, otherCarer].map((reader) => feedOf(reader, patient));
    expect((await Promise.all(feeds)).map((feed) => feed.length)).toEqual([1, 1, 0]);
  });

  it('is pushed to the carer who wrote the note', async () => {
    const carer = await addCarer();

    await answer(await waitingNote(carer));

    await server.messages();
    expect(await server.sql('select user_id as id from pushes')).toContainEqual({ id: carer.id });
  });

  it('takes a reply from the carer who wrote the note', async () => {
    const carer = await addCarer();
    await answer(await waitingNote(carer));
    const [update] = await feedOf(carer, patient);

    const results = await carer.sync(await replyRecord(carer, update));

    expect(results).toMatchObject([{ status: 'saved' }]);
  });

  it('is sent once when the request is repeated', async () => {
    const [note, clientId] = [await waitingNote(), randomUUID()];
    await answer(note, clientId);

    await answer(note, clientId);

    expect(await feedOf(patient, patient)).toHaveLength(1);
  });

  it('is refused after a discharge, and the note goes on waiting', async () => {
    const note = await waitingNote();
    await clinic.nurse.discharge(patient);

    const reply = await answer(note);

    expect(reply.body.code).toBe('episode_ended');
    expect(await unanswered()).toHaveLength(1);
  });
});
