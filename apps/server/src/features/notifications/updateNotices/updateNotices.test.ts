import { beforeEach, describe, expect, it } from 'vitest';
import { removeCarer } from '#dev/people/circle';
import { answerReply, sendReply, sendUpdate } from '#dev/people/correspondence';
import { answerQuestion, libraryOf, markRecord } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
let nurse, patient, carer;

beforeEach(async () => {
  const clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
  carer = await clinic.carer(patient);
});

const pushesTo = async (person) => (await server.messagesTo(person.id)).map(({ title }) => title);
const setTold = (person, isToldOfUpdates) =>
  person.put('/account/notifications', { isToldOfUpdates });

it('tells the whole circle of an update to the circle', async () => {
  await sendUpdate(nurse, patient, { audience: 'circle' });

  expect([await pushesTo(patient), await pushesTo(carer)]).toEqual([
    ['New update'],
    ['New update'],
  ]);
});

it('tells no carer of an update to the patient', async () => {
  await sendUpdate(nurse, patient, { audience: 'patient' });

  expect([await pushesTo(patient), await pushesTo(carer)]).toEqual([['New update'], []]);
});

it('keeps the update and the patient out of the push', async () => {
  await sendUpdate(nurse, patient, { body: 'Your wound swab was clear.' });

  const [{ title, body }] = await server.messagesTo(carer.id);

  expect(title + body).not.toMatch(/Margaret|wound/);
});

it('tells of an answer only the person who was answered', async () => {
  await answerReply(nurse, await sendReply(carer, await sendUpdate(nurse, patient)));

  expect(await pushesTo(carer)).toContain('New answer');
  expect(await pushesTo(patient)).not.toContain('New answer');
});

describe('an answer to a question about the library', () => {
  async function askAndAnswer(words) {
    const [article] = await libraryOf(patient);
    const [{ clientId }] = await patient.sync(await markRecord(patient, article, 'question'));
    await answerQuestion(nurse, patient, { id: clientId }, words);
  }

  it('is told to the patient alone', async () => {
    await askAndAnswer('From day 3.');

    expect([await pushesTo(patient), await pushesTo(carer)]).toEqual([['New answer'], []]);
  });

  it('is not told when it has no words to read', async () => {
    await askAndAnswer('');

    expect(await pushesTo(patient)).toEqual([]);
  });

  it('is not told to a patient who has turned that off', async () => {
    await setTold(patient, false);

    await askAndAnswer('From day 3.');

    expect(await pushesTo(patient)).toEqual([]);
  });
});

it('leaves alone someone who has turned it off', async () => {
  await setTold(patient, false);

  await answerReply(nurse, await sendReply(patient, await sendUpdate(nurse, patient)));

  expect([await pushesTo(patient), await pushesTo(carer)]).toEqual([[], ['New update']]);
});

it('tells someone who has turned it on again', async () => {
  await setTold(patient, false);
  await setTold(patient, true);

  await sendUpdate(nurse, patient);

  expect(await pushesTo(patient)).toEqual(['New update']);
});

it('retries after an outage, except to a carer who was revoked meanwhile', async () => {
  await server.setChannelsDown(['push']);
  await sendUpdate(nurse, patient);
  await removeCarer(patient, carer);
  await server.messages();

  await server.setChannelsDown([]);
  await server.advance({ seconds: 10 });

  expect([await pushesTo(patient), await pushesTo(carer)]).toEqual([['New update'], []]);
});
