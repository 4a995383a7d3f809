import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  answerReply,
  feedOf,
  replyRecord,
  sendReply,
  sendUpdate,
} from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const bodies = (messages) => messages.map(({ body }) => body);
const threadSeenBy = async (reader) => (await feedOf(reader, patient))[0].replies;
const unanswered = async () => (await threadSeenBy(nurse)).filter((reply) => reply.needsAnswer);

describe('a reply', () => {
  it('stays among the unanswered after a discharge', async () => {
    await sendReply(patient, await sendUpdate(nurse, patient));

    await nurse.discharge(patient);

    expect(await nurse.dashboard({ scope: 'mine', tile: 'unanswered' })).toHaveLength(1);
  });

  it('from a carer is seen, with its answer, by them, the patient and staff alone', async () => {
    const [carer, otherCarer] = [await clinic.carer(patient), await clinic.carer(patient)];

    await answerReply(nurse, await sendReply(carer, await sendUpdate(nurse, patient)));

    const threads = await Promise.all([carer, patient, nurse, otherCarer].map(threadSeenBy));
    expect(threads.map((thread) => thread.length)).toEqual([2, 2, 2, 0]);
  });

  it('from the patient is hidden from carers', async () => {
    const carer = await clinic.carer(patient);

    await sendReply(patient, await sendUpdate(nurse, patient));

    expect(await threadSeenBy(carer)).toEqual([]);
  });

  it('from a carer to the patient’s private update is refused', async () => {
    const carer = await clinic.carer(patient);
    const update = await sendUpdate(nurse, patient, { audience: 'patient' });

    const results = await carer.sync(await replyRecord(carer, update));

    expect(results).toMatchObject([{ code: 'not_found' }]);
  });

  it('to another patient’s update is refused', async () => {
    const update = await sendUpdate(nurse, await clinic.patient());

    const results = await patient.sync(await replyRecord(patient, update));

    expect(results).toMatchObject([{ code: 'not_found' }]);
  });

  it('past the hundredth in one thread is refused', async () => {
    const record = await replyRecord(patient, await sendUpdate(nurse, patient));
    await patient.sync(
      ...Array.from({ length: 100 }, () => ({ ...record, clientId: randomUUID() }))
    );

    expect(await patient.sync(record)).toMatchObject([{ code: 'too_many_replies' }]);
  });

  it('puts its update first for staff, ahead of newer ones', async () => {
    await sendReply(patient, await sendUpdate(nurse, patient, { body: 'Older' }));

    await sendUpdate(nurse, patient, { body: 'Newer' });

    expect(bodies(await feedOf(nurse, patient))).toEqual(['Older', 'Newer']);
    expect(bodies(await feedOf(patient, patient))).toEqual(['Newer', 'Older']);
  });

  it('lists the patient on the dashboard until it is answered', async () => {
    const reply = await sendReply(patient, await sendUpdate(nurse, patient));
    expect(await nurse.dashboard({ tile: 'unanswered' })).toHaveLength(1);

    await answerReply(nurse, reply);

    expect(await nurse.dashboard({ tile: 'unanswered' })).toEqual([]);
  });

  it('can be marked as needing no answer', async () => {
    const { clientId } = await sendReply(patient, await sendUpdate(nurse, patient), 'Thank you');

    await nurse.post(`/enrolments/${patient.enrolmentId}/replies/${clientId}/mark-answered`);

    expect(await threadSeenBy(nurse)).toMatchObject([{ needsAnswer: false }]);
  });
});

describe('an answer', () => {
  it('covers that person’s earlier replies, and not one that came later', async () => {
    const update = await sendUpdate(nurse, patient);
    await sendReply(patient, update, 'First');
    const second = await sendReply(patient, update, 'Second');
    await sendReply(patient, update, 'Third');

    await answerReply(nurse, second);

    expect(bodies(await unanswered())).toEqual(['Third']);
  });

  it('leaves someone else’s reply waiting', async () => {
    const update = await sendUpdate(nurse, patient);
    await sendReply(await clinic.carer(patient), update, 'From the carer');

    await answerReply(nurse, await sendReply(patient, update));

    expect(bodies(await unanswered())).toEqual(['From the carer']);
  });

  it('is stored once when its request is repeated', async () => {
    const reply = await sendReply(patient, await sendUpdate(nurse, patient), 'May I drive?');
    const answer = { clientId: randomUUID(), body: 'Not yet.' };

    await Promise.all([answerReply(nurse, reply, answer), answerReply(nurse, reply, answer)]);

    expect(bodies(await threadSeenBy(patient))).toEqual(['May I drive?', 'Not yet.']);
  });
});
