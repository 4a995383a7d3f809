import { beforeEach, describe, expect, it } from 'vitest';
import {
  answerReply,
  feedOf,
  markRead,
  sendReply,
  sendUpdate,
  updateRequest,
} from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
let clinic, nurse, patient, updatesPath;

beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
  updatesPath = `/enrolments/${patient.enrolmentId}/updates`;
});

const bodies = (messages) => messages.map(({ body }) => body);

describe('an update', () => {
  it('reaches the patient unread, with its author', async () => {
    await sendUpdate(nurse, patient, { body: 'Your X-ray looks good.' });

    expect(await feedOf(patient, patient)).toMatchObject([
      { body: 'Your X-ray looks good.', authorName: 'Nora Lindqvist', seenAnswers: null },
    ]);
  });

  it('reaches a carer only when it is for the circle', async () => {
    const carer = await clinic.carer(patient);

    await sendUpdate(nurse, patient, { audience: 'circle', body: 'For everyone' });
    await sendUpdate(nurse, patient, { audience: 'patient', body: 'Private' });

    expect(bodies(await feedOf(carer, patient))).toEqual(['For everyone']);
  });

  it('is stored once when its request is repeated', async () => {
    const request = updateRequest();

    await Promise.all([nurse.post(updatesPath, request), nurse.post(updatesPath, request)]);

    expect(await feedOf(patient, patient)).toHaveLength(1);
  });

  it('cannot be blank', async () => {
    const reply = await nurse.post(updatesPath, updateRequest({ body: ' \n' }));

    expect(reply.body.fields).toEqual([{ path: 'body', reason: 'Please fill this in.' }]);
  });

  it('cannot be sent by a patient', async () => {
    expect((await patient.post(updatesPath, updateRequest())).status).toBe(403);
  });

  it('cannot be sent after discharge', async () => {
    await nurse.discharge(patient);

    expect((await nurse.post(updatesPath, updateRequest())).body.code).toBe('episode_ended');
  });

  it('is hidden from another patient', async () => {
    const stranger = await clinic.patient();

    expect((await stranger.get(updatesPath)).status).toBe(404);
  });
});

describe('reading', () => {
  it('is kept for each reader', async () => {
    const carer = await clinic.carer(patient);

    await markRead(carer, await sendUpdate(nurse, patient));

    expect(await feedOf(carer, patient)).toMatchObject([{ seenAnswers: 0 }]);
    expect(await feedOf(patient, patient)).toMatchObject([{ seenAnswers: null }]);
  });

  it('is shown to staff by name', async () => {
    await markRead(patient, await sendUpdate(nurse, patient));

    expect(await feedOf(nurse, patient)).toMatchObject([{ readBy: [{ name: patient.name }] }]);
  });

  it('is not undone by a late mark from an older copy', async () => {
    const update = await sendUpdate(nurse, patient);
    await answerReply(nurse, await sendReply(patient, update));
    await markRead(patient, (await feedOf(patient, patient))[0]);

    await markRead(patient, update);

    expect(await feedOf(patient, patient)).toMatchObject([{ seenAnswers: 1 }]);
  });

  it('is still recorded after discharge', async () => {
    const update = await sendUpdate(nurse, patient);
    await nurse.discharge(patient);

    expect(await markRead(patient, update)).toMatchObject([{ status: 'saved' }]);
  });
});
