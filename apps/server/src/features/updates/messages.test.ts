import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import {
  answerReply,
  feedOf,
  messageRecord,
  replyRecord,
  sendMessage,
  sendReply,
  sendUpdate,
  updateRequest,
} from '#dev/people/correspondence';
import { photoPath, uploadPhoto } from '#dev/people/photos';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const pushesTo = async (person) => (await server.messagesTo(person.id)).map(({ title }) => title);
const wordsSeenBy = async (reader) =>
  (await feedOf(reader, patient)).flatMap(({ replies }) => replies.map(({ body }) => body));
const WHOLE_THREAD = ['My calf is swollen.', 'Yes, from tomorrow.'];

describe('a message', () => {
  it('puts the patient among the unanswered', async () => {
    await sendMessage(patient);

    expect(await nurse.dashboard({ scope: 'mine', tile: 'unanswered' })).toHaveLength(1);
  });

  it('begins one thread when it is sent twice', async () => {
    await patient.sync(await sendMessage(patient));

    expect(await feedOf(nurse, patient)).toHaveLength(1);
  });

  it('from the patient is hidden from carers, with its answer', async () => {
    const carer = await clinic.carer(patient);

    await answerReply(nurse, await sendMessage(patient));

    expect([await wordsSeenBy(patient), await feedOf(carer, patient)]).toEqual([WHOLE_THREAD, []]);
  });

  it('from a carer is seen, with its answer, by them, the patient and staff alone', async () => {
    const [carer, otherCarer] = [await clinic.carer(patient), await clinic.carer(patient)];

    await answerReply(nurse, await sendMessage(carer));

    for (const reader of [carer, patient, nurse]) {
      expect(await wordsSeenBy(reader)).toEqual(WHOLE_THREAD);
    }
    expect(await feedOf(otherCarer, patient)).toEqual([]);
  });

  it('from a carer takes no reply from another carer', async () => {
    const [carer, otherCarer] = [await clinic.carer(patient), await clinic.carer(patient)];
    const { clientId } = await sendMessage(carer);

    const results = await otherCarer.sync(await replyRecord(otherCarer, { id: clientId }));

    expect(results).toMatchObject([{ code: 'not_found' }]);
  });

  it('from a carer does not show them what the patient adds to it', async () => {
    const carer = await clinic.carer(patient);
    const { clientId } = await sendMessage(carer);

    await answerReply(nurse, await sendReply(patient, { id: clientId }));

    expect(await wordsSeenBy(carer)).toEqual(['My calf is swollen.']);
  });

  it('from a carer has its answer told to them alone', async () => {
    const carer = await clinic.carer(patient);

    await answerReply(nurse, await sendMessage(carer));

    expect([await pushesTo(carer), await pushesTo(patient)]).toEqual([['New answer'], []]);
  });

  it('takes a reply that follows it in a batch that began with another reply', async () => {
    const earlier = await replyRecord(patient, await sendUpdate(nurse, patient));
    const message = await messageRecord(patient);
    const later = await replyRecord(patient, { id: message.clientId });

    const results = await patient.sync(earlier, message, later);

    expect(results.map(({ status }) => status)).toEqual(['saved', 'saved', 'saved']);
  });

  it('is refused if it names a photo of an earlier one', async () => {
    const { photoIds } = await sendMessage(patient, { photoIds: [randomUUID()] });

    const results = await patient.sync(await messageRecord(patient, { photoIds }));

    expect(results).toMatchObject([{ status: 'refused' }]);
  });

  it('past the thirtieth in a day is refused', async () => {
    const results = await patient.sync(...(await atOnce(31, () => messageRecord(patient))));

    expect(results.flatMap(({ code }) => code ?? [])).toEqual(['too_many_messages']);
  });
});

describe('the push to staff', () => {
  it('opens the thread', async () => {
    const { clientId } = await sendMessage(patient);
    await server.messages();

    expect(await server.sql('select target from pushes where user_id = $1', [nurse.id])).toEqual([
      { target: { screen: 'update', enrolmentId: patient.enrolmentId, updateId: clientId } },
    ]);
  });

  it('names neither the patient nor what they wrote', async () => {
    await sendMessage(patient);

    const [{ title, body }] = await server.messagesTo(nurse.id);

    expect(title + body).not.toMatch(/Margaret|calf/);
  });

  it('goes to the cover of a nurse who is away', async () => {
    const cover = await clinic.addStaff({ role: 'staff' });
    await nurse.put('/availability', { isAway: true, coverId: cover.id });

    await sendMessage(patient);

    expect([await pushesTo(cover), await pushesTo(nurse)]).toEqual([['New message'], []]);
  });

  it('is sent for a reply', async () => {
    await sendReply(patient, await sendUpdate(nurse, patient));

    expect(await pushesTo(nurse)).toEqual(['New reply']);
  });

  it('is sent once for a burst of messages', async () => {
    await atOnce(3, () => sendMessage(patient));

    expect(await pushesTo(nurse)).toEqual(['New message']);
  });

  it('is sent again for a message a quarter of an hour later', async () => {
    await sendMessage(patient);
    await server.advance({ minutes: 16 });

    await sendMessage(patient);

    expect(await pushesTo(nurse)).toHaveLength(2);
  });

  it('is sent again at once after staff have answered', async () => {
    await answerReply(nurse, await sendMessage(patient));

    await sendMessage(patient);

    expect(await pushesTo(nurse)).toHaveLength(2);
  });

  it('is sent for a photo that arrives soon after staff have answered', async () => {
    const photoId = randomUUID();
    await answerReply(nurse, await sendMessage(patient, { photoIds: [photoId] }));

    await uploadPhoto(patient, photoPath(patient, photoId));

    expect(await pushesTo(nurse)).toContain('New photo');
  });
});

describe('after twenty-one replies in an hour to an update to a list', () => {
  let listUpdate;
  beforeEach(async () => {
    await clinic.patient();
    await bodyOf(nurse.post('/broadcasts', { ...updateRequest(), filter: {}, patients: 2 }));
    [listUpdate] = await feedOf(patient, patient);
    for (let turn = 0; turn < 21; turn++) {
      await answerReply(nurse, await sendReply(patient, listUpdate));
    }
  });

  it('staff have had twenty pushes', async () => {
    expect(await pushesTo(nurse)).toHaveLength(20);
  });

  it('a reply in another thread is still pushed, even just after one more to the list', async () => {
    await sendReply(patient, listUpdate);

    await sendReply(patient, await sendUpdate(nurse, patient, { body: 'How is the calf?' }));

    expect(await pushesTo(nurse)).toHaveLength(21);
  });
});
