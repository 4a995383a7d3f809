import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { feedOf, markRead, sendUpdate, updateRequest } from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { channelsTo, PHONE, sentTo, turnOff, UNREAD, URGENT } from '#dev/testing/followUps';
import { serverForTests } from '#dev/testing/serverForTests';
import { FollowUpsService } from './followUps.service';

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

async function listed() {
  const rows = await nurse.dashboard({ scope: 'mine', tile: 'unreached' });
  return rows.map(({ enrolmentId }) => enrolmentId);
}

async function outcomes() {
  await server.messages();
  const [update] = await feedOf(nurse, patient);
  return update.followUps.map(({ outcome }) => outcome).sort();
}

describe('an urgent update', () => {
  const sendUrgent = () => sendUpdate(nurse, patient, { isUrgent: true });

  it('goes at once on both channels, at night, to someone who has turned notices off', async () => {
    patient = await textedPatient();
    await turnOff(patient);
    await server.travelTo('2027-03-02T02:30:00Z');

    await sendUrgent();

    expect(await channelsTo(server, patient, URGENT)).toEqual(['email', 'sms']);
  });

  it('goes at once to a whole list', async () => {
    await clinic.patient({ name: 'Henry Walsh' });

    await bodyOf(
      nurse.post('/broadcasts', { ...updateRequest({ isUrgent: true }), patients: 2, filter: {} })
    );

    expect(await sentTo(server, patient, URGENT)).toHaveLength(1);
  });

  it('goes once for a request that is repeated', async () => {
    const request = updateRequest({ isUrgent: true });
    await sendUpdate(nurse, patient, request);
    await sendUpdate(nurse, patient, request);

    expect(await sentTo(server, patient, URGENT)).toHaveLength(1);
  });

  it('is sent again if the server died while sending it', async () => {
    await sendUrgent();
    await server.messages();
    const [claimed] = await server.sql(
      `update owed_notices set state = 'sending' where is_urgent and channel = 'email'
       returning id as "noticeId", channel`
    );

    await server.running.app.get(FollowUpsService).send(claimed);

    expect(await sentTo(server, patient, URGENT)).toHaveLength(2);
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
    expect(await sentTo(server, { email: 'henry@example.test' }, URGENT)).toEqual([]);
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

    expect(await sentTo(server, patient, UNREAD)).toHaveLength(1);
  });
});
