import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import {
  answerReply,
  feedOf,
  markRead,
  sendReply,
  sendUpdate,
  updateRequest,
} from '#dev/people/correspondence';
import { answerQuestion, libraryOf, markRecord, sendMark } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { channelsTo, daysLater, PHONE, sentTo, UNREAD, URGENT } from '#dev/testing/followUps';
import { serverForTests } from '#dev/testing/serverForTests';

// The clock starts on Monday 1 March at 10:00 in New York, which is 15:00 UTC.
const server = serverForTests();

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const textedPatient = () => clinic.patient({ channel: 'sms', phone: PHONE });
const anHourLater = () => server.advance({ minutes: 61 });

async function outcomes() {
  await server.messages();
  const [update] = await feedOf(nurse, patient);
  return update.followUps.map(({ outcome }) => outcome).sort();
}

describe('an unread update', () => {
  it('is not followed within the hour', async () => {
    await sendUpdate(nurse, patient);
    await server.advance({ minutes: 59 });

    expect(await sentTo(server, patient, UNREAD)).toEqual([]);
  });

  it('is followed after an hour by a link, with no name or health details', async () => {
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await sentTo(server, patient, UNREAD)).toMatchObject([
      {
        body: `The care team has written to you in Mendalong. Read it in the app:\nhttps://care.mendalong.test/open/updates-${patient.enrolmentId.slice(0, 8)}`,
      },
    ]);
  });

  it('is followed in the reader’s language', async () => {
    patient = await clinic.patient({ language: 'es' });
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await sentTo(server, patient, /le ha escrito/)).toHaveLength(1);
  });

  it('is followed only once, however long it stays unread', async () => {
    await sendUpdate(nurse, patient);
    await anHourLater();
    await daysLater(server, 2);

    expect(await sentTo(server, patient, UNREAD)).toHaveLength(1);
  });

  it('is not followed once it has been read', async () => {
    await markRead(patient, await sendUpdate(nurse, patient));
    await anHourLater();

    expect(await sentTo(server, patient, UNREAD)).toEqual([]);
  });

  it('shares its message with a later one', async () => {
    await sendUpdate(nurse, patient);
    await server.advance({ minutes: 30 });
    await sendUpdate(nurse, patient, { body: 'And your bloods.' });
    await server.advance({ minutes: 31 });
    await daysLater(server, 1);

    expect(await sentTo(server, patient, UNREAD)).toHaveLength(1);
  });

  it('is followed when it went to a whole list', async () => {
    const other = await clinic.patient({ name: 'Henry Walsh' });
    await bodyOf(nurse.post('/broadcasts', { ...updateRequest(), patients: 2, filter: {} }));
    await anHourLater();

    expect([
      ...(await sentTo(server, patient, UNREAD)),
      ...(await sentTo(server, other, UNREAD)),
    ]).toHaveLength(2);
  });

  it.each([
    ['circle', 1],
    ['patient', 0],
  ])('to the %s sends a carer %i', async (audience, count) => {
    const carer = await clinic.carer(patient);
    await sendUpdate(nurse, patient, { audience });
    await anHourLater();

    expect(await sentTo(server, carer, UNREAD)).toHaveLength(count);
  });

  it('is followed by a text alone where the number is proven', async () => {
    patient = await textedPatient();
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await channelsTo(server, patient, UNREAD)).toEqual(['sms']);
  });

  it('is followed by an e-mail if the text fails', async () => {
    patient = await textedPatient();
    await server.setChannelsDown(['sms']);
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await channelsTo(server, patient, UNREAD)).toEqual(['email']);
  });

  it('is followed an hour later if both fail', async () => {
    await server.setChannelsDown(['sms', 'email']);
    await sendUpdate(nurse, patient);
    await anHourLater();
    await server.setChannelsDown([]);
    await anHourLater();

    expect(await sentTo(server, patient, UNREAD)).toHaveLength(1);
  });

  it('shows staff what was sent', async () => {
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await outcomes()).toEqual(['emailed']);
  });

  it('does not show a carer what was sent to others', async () => {
    const carer = await clinic.carer(patient);
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await feedOf(carer, patient)).toMatchObject([{ followUps: [] }]);
  });
});

describe('an answer', () => {
  async function answerCarer(fields) {
    const carer = await clinic.carer(patient);
    const update = await sendUpdate(nurse, patient);
    await markRead(patient, update);
    await markRead(carer, update);
    await answerReply(nurse, await sendReply(carer, update), fields);
    return carer;
  }

  async function answerLibraryQuestion() {
    const [article] = await libraryOf(patient);
    const [{ clientId }] = await patient.sync(await markRecord(patient, article, 'question'));
    await answerQuestion(nurse, patient, { id: clientId }, 'From day 3.');
    return article;
  }

  it('to a reply is followed for its author alone', async () => {
    const carer = await answerCarer();
    await anHourLater();

    expect([
      await channelsTo(server, carer, UNREAD),
      await channelsTo(server, patient, UNREAD),
    ]).toEqual([['email'], []]);
  });

  it('to a reply is not followed once it has been read', async () => {
    const carer = await answerCarer();
    await markRead(carer, (await feedOf(carer, patient))[0]);
    await anHourLater();

    expect(await sentTo(server, carer, UNREAD)).toEqual([]);
  });

  it('that is urgent goes at once to the carer who asked, and to the patient', async () => {
    const carer = await answerCarer({ isUrgent: true });

    expect([
      await channelsTo(server, carer, URGENT),
      await channelsTo(server, patient, URGENT),
    ]).toEqual([['email'], ['email']]);
  });

  it('to a note is followed', async () => {
    await patient.skip('Ankle pumps');
    const notes = `/enrolments/${patient.enrolmentId}/task-notes`;
    const [{ id }] = await nurse.firstPage(notes);
    await bodyOf(nurse.post(`${notes}/${id}/answer`, { clientId: randomUUID(), body: 'Rest.' }));
    await anHourLater();

    expect(await sentTo(server, patient, UNREAD)).toHaveLength(1);
  });

  it('about the library is followed by a link to Today, where it is shown', async () => {
    await answerLibraryQuestion();
    await anHourLater();

    expect(await sentTo(server, patient, /\/open\/today-/)).toHaveLength(1);
  });

  it('about the library is not followed once the item has been opened', async () => {
    await sendMark(patient, await answerLibraryQuestion(), 'opened');
    await anHourLater();

    expect(await sentTo(server, patient, UNREAD)).toEqual([]);
  });
});

it('offers to open the app from a link that a browser has opened', async () => {
  const { body } = await server.visitor.get('/open/updates-0123abcd');

  expect(body).toContain('href="mendalong://open/updates-0123abcd"');
});
