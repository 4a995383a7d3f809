import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { acceptAsCarer, removeCarer } from '#dev/people/circle';
import { bodyOf } from '#dev/people/client';
import { markRead, sendUpdate, updateRequest } from '#dev/people/correspondence';
import { openClinic, PASSWORD } from '#dev/testing/clinic';
import { daysLater, sentTo, turnOff, UNREAD } from '#dev/testing/followUps';
import { hangChannel } from '#dev/testing/hangChannel';
import { startUpgradedServer } from '#dev/testing/releasedDatabase';
import { startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { TestServer } from '#dev/testing/testServer';
import { openHighAlerts } from '#dev/testing/ward';
import { FollowUpsService } from './followUps.service';

// The clock starts on Monday 1 March at 10:00 in New York, which is 15:00 UTC.
const server = serverForTests();

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const anHourLater = () => server.advance({ minutes: 61 });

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
    const before = await sentTo(server, patient, UNREAD);
    await server.travelTo(eightAm);

    expect([before.length, (await sentTo(server, patient, UNREAD)).length]).toEqual([0, 1]);
  });

  it('is dropped if the update is read during the night', async () => {
    await server.travelTo('2027-03-02T01:30:00Z');
    const update = await sendUpdate(nurse, patient);
    await anHourLater();
    await markRead(patient, update);
    await server.travelTo('2027-03-02T13:00:00Z');

    expect(await sentTo(server, patient, UNREAD)).toEqual([]);
  });

  it('waits for the next morning if its reader has had one today, about any patient', async () => {
    const carer = await clinic.carer(patient);
    const other = await clinic.patient({ name: 'Henry Walsh' });
    await acceptAsCarer(carer, await clinic.carerInvite(other, { email: carer.email }));
    await sendUpdate(nurse, patient);
    await anHourLater();
    await sendUpdate(nurse, other);
    await anHourLater();

    const today = await sentTo(server, carer, UNREAD);
    await server.travelTo('2027-03-02T13:00:00Z');

    expect([today.length, (await sentTo(server, carer, UNREAD)).length]).toEqual([1, 2]);
  });

  it.each([
    ['turning notices off', () => turnOff(patient)],
    ['a discharge', () => nurse.discharge(patient)],
    ['a deletion request', () => patient.post('/account/deletion', { password: PASSWORD })],
  ])('is not sent after %s', async (_event, happen) => {
    await sendUpdate(nurse, patient);
    await bodyOf(happen());
    await anHourLater();
    await daysLater(server, 4);

    expect(await sentTo(server, patient, /\/open\//)).toEqual([]);
  });

  it('is not sent to a carer who has been revoked', async () => {
    const carer = await clinic.carer(patient);
    await sendUpdate(nurse, patient);
    await removeCarer(patient, carer);
    await anHourLater();

    expect(await sentTo(server, carer, UNREAD)).toEqual([]);
  });

  it('is one message after an outage of days, for an update and a silence together', async () => {
    await sendUpdate(nurse, patient);
    await server.messages();
    await server.setClock('2027-03-06T08:00:00Z');
    await server.restart();
    await server.advance({ minutes: 61 });
    await server.travelTo('2027-03-06T13:00:00Z');
    await daysLater(server, 1);

    expect(await sentTo(server, patient, /\/open\//)).toHaveLength(1);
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

    expect(await sentTo(server, patient, UNREAD)).toHaveLength(1);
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
