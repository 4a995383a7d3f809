import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { acceptAsCarer, removeCarer } from '#dev/people/circle';
import { bodyOf } from '#dev/people/client';
import {
  answerReply,
  feedOf,
  markRead,
  sendReply,
  sendUpdate,
  updateRequest,
} from '#dev/people/correspondence';
import { inviteCodeIn, redeem } from '#dev/people/invitee';
import { answerQuestion, libraryOf, markRecord, sendMark } from '#dev/people/reading';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { hangChannel } from '#dev/testing/hangChannel';
import { startUpgradedServer } from '#dev/testing/releasedDatabase';
import { startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { testPathway } from '#dev/testing/testPathway';
import { TestServer } from '#dev/testing/testServer';
import { openHighAlerts } from '#dev/testing/ward';
import { FollowUpsService } from './followUps.service';

// The clock starts on Monday 1 March at 10:00 in New York, which is 15:00 UTC.
const server = serverForTests();
const PHONE = '+12025550142';
const UNREAD = /has written to you/;
const URGENT = /urgent message/;
const NUDGE = /not heard from you/;
const EXPIRING = /expires soon/;

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const textedPatient = () => clinic.patient({ channel: 'sms', phone: PHONE });
const turnOff = (person) => person.put('/account/notifications', { isToldOfUpdates: false });
const anHourLater = () => server.advance({ minutes: 61 });

async function sent(words, person = patient) {
  const addresses = [person.email, person.phone];
  return (await server.messages()).filter(
    ({ to, body }) => addresses.includes(to) && words.test(body)
  );
}
const channelsOf = async (words, person) =>
  (await sent(words, person)).map(({ channel }) => channel).sort();

/** The second step sends what the new day's planning has found. */
async function daysLater(days) {
  await server.advance({ days });
  await server.advance({ minutes: 1 });
}

async function listed() {
  const rows = await nurse.dashboard({ scope: 'mine', tile: 'unreached' });
  return rows.map(({ enrolmentId }) => enrolmentId);
}

async function outcomes() {
  await server.messages();
  const [update] = await feedOf(nurse, patient);
  return update.followUps.map(({ outcome }) => outcome).sort();
}

describe('an unread update', () => {
  it('is not followed within the hour', async () => {
    await sendUpdate(nurse, patient);
    await server.advance({ minutes: 59 });

    expect(await sent(UNREAD)).toEqual([]);
  });

  it('is followed after an hour by a link, with no name or health details', async () => {
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await sent(UNREAD)).toMatchObject([
      {
        body: `The care team has written to you in Mendalong. Read it in the app:\nhttps://care.mendalong.test/open/updates-${patient.enrolmentId.slice(0, 8)}`,
      },
    ]);
  });

  it('is followed in the reader’s language', async () => {
    patient = await clinic.patient({ language: 'es' });
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await sent(/le ha escrito/)).toHaveLength(1);
  });

  it('is followed only once, however long it stays unread', async () => {
    await sendUpdate(nurse, patient);
    await anHourLater();
    await daysLater(2);

    expect(await sent(UNREAD)).toHaveLength(1);
  });

  it('is not followed once it has been read', async () => {
    await markRead(patient, await sendUpdate(nurse, patient));
    await anHourLater();

    expect(await sent(UNREAD)).toEqual([]);
  });

  it('shares its message with a later one', async () => {
    await sendUpdate(nurse, patient);
    await server.advance({ minutes: 30 });
    await sendUpdate(nurse, patient, { body: 'And your bloods.' });
    await server.advance({ minutes: 31 });
    await daysLater(1);

    expect(await sent(UNREAD)).toHaveLength(1);
  });

  it('is followed when it went to a whole list', async () => {
    const other = await clinic.patient({ name: 'Henry Walsh' });
    await bodyOf(nurse.post('/broadcasts', { ...updateRequest(), patients: 2, filter: {} }));
    await anHourLater();

    expect([...(await sent(UNREAD)), ...(await sent(UNREAD, other))]).toHaveLength(2);
  });

  it.each([
    ['circle', 1],
    ['patient', 0],
  ])('to the %s sends a carer %i', async (audience, count) => {
    const carer = await clinic.carer(patient);
    await sendUpdate(nurse, patient, { audience });
    await anHourLater();

    expect(await sent(UNREAD, carer)).toHaveLength(count);
  });

  it('is followed by a text alone where the number is proven', async () => {
    patient = await textedPatient();
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await channelsOf(UNREAD)).toEqual(['sms']);
  });

  it('is followed by an e-mail if the text fails', async () => {
    patient = await textedPatient();
    await server.setChannelsDown(['sms']);
    await sendUpdate(nurse, patient);
    await anHourLater();

    expect(await channelsOf(UNREAD)).toEqual(['email']);
  });

  it('is followed an hour later if both fail', async () => {
    await server.setChannelsDown(['sms', 'email']);
    await sendUpdate(nurse, patient);
    await anHourLater();
    await server.setChannelsDown([]);
    await anHourLater();

    expect(await sent(UNREAD)).toHaveLength(1);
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

    expect([await channelsOf(UNREAD, carer), await channelsOf(UNREAD)]).toEqual([['email'], []]);
  });

  it('to a reply is not followed once it has been read', async () => {
    const carer = await answerCarer();
    await markRead(carer, (await feedOf(carer, patient))[0]);
    await anHourLater();

    expect(await sent(UNREAD, carer)).toEqual([]);
  });

  it('that is urgent goes at once to the carer who asked, and to the patient', async () => {
    const carer = await answerCarer({ isUrgent: true });

    expect([await channelsOf(URGENT, carer), await channelsOf(URGENT)]).toEqual([
      ['email'],
      ['email'],
    ]);
  });

  it('to a note is followed', async () => {
    await patient.skip('Ankle pumps');
    const notes = `/enrolments/${patient.enrolmentId}/task-notes`;
    const [{ id }] = await nurse.firstPage(notes);
    await bodyOf(nurse.post(`${notes}/${id}/answer`, { clientId: randomUUID(), body: 'Rest.' }));
    await anHourLater();

    expect(await sent(UNREAD)).toHaveLength(1);
  });

  it('about the library is followed by a link to Today, where it is shown', async () => {
    await answerLibraryQuestion();
    await anHourLater();

    expect(await sent(/\/open\/today-/)).toHaveLength(1);
  });

  it('about the library is not followed once the item has been opened', async () => {
    await sendMark(patient, await answerLibraryQuestion(), 'opened');
    await anHourLater();

    expect(await sent(UNREAD)).toEqual([]);
  });
});

describe('an urgent update', () => {
  const sendUrgent = () => sendUpdate(nurse, patient, { isUrgent: true });

  it('goes at once on both channels, at night, to someone who has turned notices off', async () => {
    patient = await textedPatient();
    await turnOff(patient);
    await server.travelTo('2027-03-02T02:30:00Z');

    await sendUrgent();

    expect(await channelsOf(URGENT)).toEqual(['email', 'sms']);
  });

  it('goes at once to a whole list', async () => {
    await clinic.patient({ name: 'Henry Walsh' });

    await bodyOf(
      nurse.post('/broadcasts', { ...updateRequest({ isUrgent: true }), patients: 2, filter: {} })
    );

    expect(await sent(URGENT)).toHaveLength(1);
  });

  it('goes once for a request that is repeated', async () => {
    const request = updateRequest({ isUrgent: true });
    await sendUpdate(nurse, patient, request);
    await sendUpdate(nurse, patient, request);

    expect(await sent(URGENT)).toHaveLength(1);
  });

  it('is sent again if the server died while sending it', async () => {
    await sendUrgent();
    await server.messages();
    const [claimed] = await server.sql(
      `update owed_notices set state = 'sending' where is_urgent and channel = 'email'
       returning id as "noticeId", channel`
    );

    await server.running.app.get(FollowUpsService).send(claimed);

    expect(await sent(URGENT)).toHaveLength(2);
  });

  it('is marked for its reader', async () => {
    await sendUrgent();

    expect(await feedOf(patient, patient)).toMatchObject([{ isUrgent: true }]);
  });

  it('lists nobody within the hour', async () => {
    await sendUrgent();
    await server.advance({ minutes: 59 });

    expect(await listed()).toEqual([]);
  });

  it('lists the patient after an hour', async () => {
    await sendUrgent();
    await anHourLater();

    expect(await listed()).toEqual([patient.enrolmentId]);
  });

  it('says on the patient’s page why they are listed', async () => {
    await sendUrgent();
    await anHourLater();

    expect(await bodyOf(nurse.get(`/enrolments/${patient.enrolmentId}`))).toMatchObject({
      needsTelling: false,
      unreadUrgentAt: expect.stringContaining('2027-03-01T15:0'),
    });
  });

  it('tells the nurse once, however many of her patients have not read it', async () => {
    await clinic.patient({ name: 'Henry Walsh' });
    await bodyOf(
      nurse.post('/broadcasts', { ...updateRequest({ isUrgent: true }), patients: 2, filter: {} })
    );
    await anHourLater();

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'A patient needs a call' }]);
  });

  it('lists the patient within a minute if it cannot be sent', async () => {
    await server.setChannelsDown(['email']);
    await sendUrgent();
    await server.advance({ seconds: 30 });

    expect(await listed()).toEqual([patient.enrolmentId]);
  });

  it('lists a patient who has not joined, and sends them nothing', async () => {
    patient = await clinic.invite({ email: 'henry@example.test' });
    await sendUrgent();
    await server.advance({ seconds: 30 });

    expect(await listed()).toEqual([patient.enrolmentId]);
    expect(await sent(URGENT, { email: 'henry@example.test' })).toEqual([]);
  });

  it('shows staff which channel failed', async () => {
    patient = await textedPatient();
    await server.setChannelsDown(['sms']);

    await sendUrgent();

    expect(await outcomes()).toEqual(['emailed', 'textFailed']);
  });

  it('takes the patient off the list when they read it', async () => {
    const update = await sendUrgent();
    await anHourLater();

    await markRead(patient, update);

    expect(await listed()).toEqual([]);
  });

  it('takes the patient off the list when staff have told them', async () => {
    await sendUrgent();
    await anHourLater();

    await bodyOf(nurse.post(`/enrolments/${patient.enrolmentId}/mark-told`));

    expect([await listed(), await outcomes()]).toEqual([[], ['emailed', 'told']]);
  });

  it('does not use up the day’s one message', async () => {
    await sendUrgent();
    await sendUpdate(nurse, patient, { body: 'And your bloods.' });
    await anHourLater();

    expect(await sent(UNREAD)).toHaveLength(1);
  });
});

describe('an unused invite', () => {
  const henry = { email: 'henry@example.test' };

  it('is followed up once', async () => {
    await clinic.invite(henry);
    for (const days of [3, 1, 1]) await daysLater(days);

    expect(await sent(EXPIRING, henry)).toHaveLength(1);
  });

  it('still opens by its first link', async () => {
    const invitation = await clinic.invite(henry);
    await daysLater(3);

    await expect(redeem(server.url, invitation)).resolves.toBeDefined();
  });

  it('opens by the follow-up’s link', async () => {
    const invitation = await clinic.invite(henry);
    await daysLater(3);
    const code = inviteCodeIn(await sent(EXPIRING, henry), henry.email);

    await expect(redeem(server.url, { ...invitation, code })).resolves.toBeDefined();
  });

  it('is followed up for a carer', async () => {
    await clinic.carerInvite(patient, henry);
    await daysLater(3);

    expect(await sent(EXPIRING, henry)).toHaveLength(1);
  });

  it('is not followed up once it is used', async () => {
    await daysLater(3);

    expect(await sent(EXPIRING)).toEqual([]);
  });

  it('is not followed up after an outage that outlasts it', async () => {
    await clinic.invite(henry);
    await daysLater(8);

    expect(await sent(EXPIRING, henry)).toEqual([]);
  });
});

describe('a silent patient', () => {
  it('is not nudged after two days', async () => {
    await daysLater(2);

    expect(await sent(NUDGE)).toEqual([]);
  });

  it('is nudged once, from the third day', async () => {
    for (const days of [3, 1, 3]) await daysLater(days);

    expect(await sent(NUDGE)).toHaveLength(1);
  });

  it('is nudged again for a second spell', async () => {
    await daysLater(3);
    await patient.complete('Ankle pumps');
    await daysLater(3);

    expect(await sent(NUDGE)).toHaveLength(2);
  });

  it('is not nudged if heard from before the morning', async () => {
    await server.travelTo('2027-03-04T12:00:00Z');
    await patient.complete('Ankle pumps');
    await anHourLater();

    expect(await sent(NUDGE)).toEqual([]);
  });

  it('is not nudged during a pause', async () => {
    await nurse.pause(patient);
    await daysLater(4);

    expect(await sent(NUDGE)).toEqual([]);
  });

  it('is not nudged when nothing was asked', async () => {
    const pathway = { ...testPathway, taskTemplates: [], assessments: [], alertRules: [] };
    patient = await (await openClinic(server, { pathway })).patient();
    await daysLater(4);

    expect(await sent(NUDGE)).toEqual([]);
  });
});

describe('a notice that is not urgent', () => {
  it.each([
    ['an ordinary night', '2027-03-02T01:00:00Z', '2027-03-02T13:00:00Z'],
    ['the night that the clocks go forward', '2027-03-14T01:00:00Z', '2027-03-14T12:00:00Z'],
    ['the night that the clocks go back', '2027-11-07T00:00:00Z', '2027-11-07T13:00:00Z'],
  ])('waits from 21:00 until 08:00 on %s', async (_night, eightPm, eightAm) => {
    await server.setClock(eightPm);
    clinic = await openClinic(server);
    patient = await clinic.patient();
    await sendUpdate(clinic.nurse, patient);
    await anHourLater();

    await server.travelTo(new Date(Date.parse(eightAm) - 60_000).toISOString());
    const before = await sent(UNREAD);
    await server.travelTo(eightAm);

    expect([before.length, (await sent(UNREAD)).length]).toEqual([0, 1]);
  });

  it('is dropped if the update is read during the night', async () => {
    await server.travelTo('2027-03-02T01:30:00Z');
    const update = await sendUpdate(nurse, patient);
    await anHourLater();
    await markRead(patient, update);
    await server.travelTo('2027-03-02T13:00:00Z');

    expect(await sent(UNREAD)).toEqual([]);
  });

  it('waits for the next morning if its reader has had one today, about any patient', async () => {
    const carer = await clinic.carer(patient);
    const other = await clinic.patient({ name: 'Henry Walsh' });
    await acceptAsCarer(carer, await clinic.carerInvite(other, { email: carer.email }));
    await sendUpdate(nurse, patient);
    await anHourLater();
    await sendUpdate(nurse, other);
    await anHourLater();

    const today = await sent(UNREAD, carer);
    await server.travelTo('2027-03-02T13:00:00Z');

    expect([today.length, (await sent(UNREAD, carer)).length]).toEqual([1, 2]);
  });

  it.each([
    ['turning notices off', () => turnOff(patient)],
    ['a discharge', () => nurse.discharge(patient)],
    ['a deletion request', () => patient.post('/account/deletion', { password: PASSWORD })],
  ])('is not sent after %s', async (_event, happen) => {
    await sendUpdate(nurse, patient);
    await bodyOf(happen());
    await anHourLater();
    await daysLater(4);

    expect(await sent(/\/open\//)).toEqual([]);
  });

  it('is not sent to a carer who has been revoked', async () => {
    const carer = await clinic.carer(patient);
    await sendUpdate(nurse, patient);
    await removeCarer(patient, carer);
    await anHourLater();

    expect(await sent(UNREAD, carer)).toEqual([]);
  });

  it('is one message after an outage of days, for an update and a silence together', async () => {
    await sendUpdate(nurse, patient);
    await server.messages();
    await server.setClock('2027-03-06T08:00:00Z');
    await server.restart();
    await server.advance({ minutes: 61 });
    await server.travelTo('2027-03-06T13:00:00Z');
    await daysLater(1);

    expect(await sent(/\/open\//)).toHaveLength(1);
  });

  it('is sent once when two servers reach a reader’s notices together', async () => {
    await sendUpdate(nurse, patient);
    await sendUpdate(nurse, patient, { body: 'And your bloods.' });
    const apps = [server.running.app, await startSecondServer(server.running)];
    const notices = await server.sql(
      `select id as "noticeId", channel from owed_notices where topic = 'update'`
    );
    await server.setClock('2027-03-01T16:30:00Z');

    await Promise.all(
      apps.flatMap((app) => notices.map((notice) => app.get(FollowUpsService).send(notice)))
    );

    expect(await sent(UNREAD)).toHaveLength(1);
  });
});

it('texts a nurse about an alert while every worker is held up by a broadcast’s texts', async () => {
  const onCall = await clinic.addStaff({ phone: '+12025550199' });
  await nurse.reassign(patient, onCall);
  for (const digit of [1, 2, 3, 4, 5, 6]) {
    await clinic.patient({ channel: 'sms', phone: `+1202555015${digit}` });
  }
  await server.setChannelsDown(['push']);
  await server.messages();
  const taken = hangChannel(server.running.inbox, 'sms');
  await bodyOf(
    nurse.post('/broadcasts', { ...updateRequest({ isUrgent: true }), patients: 7, filter: {} })
  );
  await expect.poll(() => taken.length, { timeout: 20_000 }).toBe(5);

  await openHighAlerts(server.running, patient, 1);
  await server.setClock('2027-03-01T15:03:00Z');

  await expect.poll(() => taken.map(({ to }) => to), { timeout: 20_000 }).toContain(onCall.phone);
});

it('sends nothing about an update, an invite or a silence from before the upgrade', async () => {
  const running = await startUpgradedServer();
  onTestFinished(() => running.stop());
  const upgraded = new TestServer();
  upgraded.url = running.url;

  for (const days of [1, 3, 1]) await upgraded.advance({ days });

  const bodies = (await upgraded.messages()).map(({ body }) => body);
  expect(bodies.filter((body) => /\/open\/|expires soon/.test(body))).toEqual([]);
});

it('offers to open the app from a link that a browser has opened', async () => {
  const { body } = await server.visitor.get('/open/updates-0123abcd');

  expect(body).toContain('href="mendalong://open/updates-0123abcd"');
});
