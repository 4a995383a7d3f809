import { describe, expect, it } from 'vitest';
import { LiveClient } from '../../../dev/people/liveClient';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { pain } from '../../../dev/testing/testPathway';
import { JobRunner } from '../../jobs/jobRunner';
import { DeliveryRounds } from './deliveryRounds';

const server = serverForTests();

async function openWard({ phone = '+12025550142' } = {}) {
  const clinic = await openClinic(server);
  if (phone) clinic.nurse = await clinic.addStaff({ phone });
  const { nurse } = clinic;
  const patient = await clinic.patient();
  const painCheck = await patient.assessment('Pain check');
  const alert = async () => (await nurse.alertsOf(patient))[0];
  const reportPain = async () => patient.sync(await patient.responseRecord(painCheck, pain(9)));
  return { clinic, nurse, patient, alert, reportPain };
}

async function outcomesOf(alert) {
  await server.messages();
  const { calls } = await alert();
  return calls.flatMap((call) => call.steps.map((step) => step.outcome));
}

/** Their phone shows the push and says so, whether or not anyone looks. */
async function showPushTo(staff) {
  const phone = await LiveClient.connect(staff);
  const { id } = await phone.firstPush();
  phone.send({ kind: 'shown', pushId: id });
  const shown = () => server.sql('select from pushes where id = $1 and shown_at is not null', [id]);
  await expect.poll(shown, { timeout: 20_000 }).toHaveLength(1);
}

/** The server goes on taking requests, but sends nothing more. */
async function stopSending() {
  await server.running.app.get(JobRunner).onModuleDestroy();
  await server.running.app.get(DeliveryRounds).onModuleDestroy();
}

describe('High alert delivery', () => {
  it('reaches a real connected client, with the patient as its target', async () => {
    const { nurse, patient, reportPain } = await openWard();
    const phone = await LiveClient.connect(nurse);

    await reportPain();

    expect(await phone.firstPush()).toMatchObject({
      title: 'High alert',
      target: { screen: 'patient', enrolmentId: patient.enrolmentId },
    });
  });

  it('happens after a restart between commit and send', async () => {
    const { nurse, reportPain } = await openWard();
    await stopSending();
    await reportPain();

    await server.restart();

    const phone = await LiveClient.connect(nurse, server.url);
    expect(await phone.firstPush()).toMatchObject({ title: 'High alert' });
  });

  it('falls back although no job runs, as when a killed process left it locked', async ({
    onTestFinished,
  }) => {
    const { nurse, reportPain } = await openWard();
    await server.running.app.get(JobRunner).onModuleDestroy();
    onTestFinished(() => server.restart());
    await reportPain();

    await server.setClock(server.running.clock.after(45_000).toISOString());

    const sentTo = () => server.running.inbox.messages.map((message) => message.to);
    await expect.poll(sentTo, { timeout: 20_000 }).toContain(nurse.phone);
  });

  it('is tried again when the sender fails', async () => {
    const { nurse, reportPain } = await openWard();
    await server.setChannelsDown(['push']);
    await reportPain();
    await server.setChannelsDown([]);

    await server.advance({ seconds: 10 });

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('leaves the alert open on the dashboard when the sender fails', async () => {
    const { nurse, reportPain } = await openWard();
    await server.setChannelsDown(['push']);
    await reportPain();

    await server.advance({ minutes: 1 });

    expect(await nurse.dashboard()).toMatchObject([{ openAlerts: { high: 1 } }]);
  });

  it('stops pushing once the sender has failed for a minute', async () => {
    const { alert, reportPain } = await openWard();
    await server.setChannelsDown(['push']);
    await reportPain();
    await server.advance({ minutes: 1 });
    await server.setChannelsDown([]);

    await server.advance({ minutes: 1 });

    expect(await outcomesOf(alert)).toEqual(['push_failed', 'sms']);
  });

  it.each([
    [30, 0],
    [45, 1],
    [300, 1],
  ])('has, %i seconds after an unconfirmed push, sent %i SMS', async (seconds, count) => {
    const { nurse, reportPain } = await openWard();
    await LiveClient.connect(nurse);
    await reportPain();

    await server.advance({ seconds });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(count);
  });

  it('needs no SMS once a phone has shown the push', async () => {
    const { nurse, reportPain } = await openWard();
    await reportPain();
    await showPushTo(nurse);

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.phone)).toEqual([]);
  });

  it('says on the alert that a phone has shown the push', async () => {
    const { nurse, alert, reportPain } = await openWard();
    await reportPain();

    await showPushTo(nurse);

    expect(await outcomesOf(alert)).toEqual(['push_shown']);
  });

  it('gives a phone that connects late no push for an alert acknowledged since', async () => {
    const { nurse, patient, alert, reportPain } = await openWard();
    await reportPain();
    await server.messages();
    await nurse.acknowledge(patient, await alert());

    const phone = await LiveClient.connect(nurse);

    expect(phone.pushes).toEqual([]);
  });

  it('goes on while the plan is paused', async () => {
    const { nurse, patient, reportPain } = await openWard();
    await nurse.pause(patient);

    await reportPain();

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('needs no SMS once the alert is acknowledged', async () => {
    const { nurse, patient, alert, reportPain } = await openWard();
    await reportPain();
    await nurse.acknowledge(patient, await alert());

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.phone)).toEqual([]);
  });

  it('also goes by e-mail where the nurse’s number may have been mistyped', async () => {
    const { nurse, reportPain } = await openWard();
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('needs no e-mail where the nurse has proved their number', async () => {
    const { nurse, reportPain } = await openWard();
    await server.sql('update users set proven_addresses = array[phone] where id = $1', [nurse.id]);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toEqual([]);
  });

  it('does not repeat the SMS when only its copy by e-mail fails', async () => {
    const { nurse, reportPain } = await openWard();
    await server.setChannelsDown(['email']);
    await reportPain();
    await server.advance({ seconds: 45 });

    await server.advance({ seconds: 30 });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(1);
  });

  it('keeps the patient and their answer out of the SMS', async () => {
    const { nurse, reportPain } = await openWard();
    await reportPain();

    await server.advance({ seconds: 45 });

    const [{ body }] = await server.messagesTo(nurse.phone);
    expect(body).not.toMatch(/Margaret|pain|9/);
  });

  it('falls back to e-mail for a nurse with no phone number', async () => {
    const { nurse, reportPain } = await openWard({ phone: null });
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('falls back to e-mail when the SMS fails', async () => {
    const { nurse, reportPain } = await openWard();
    await server.setChannelsDown(['sms']);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('says so on the alert when both SMS and e-mail fail', async () => {
    const { alert, reportPain } = await openWard();
    await server.setChannelsDown(['sms', 'email']);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await outcomesOf(alert)).toEqual(['push_sent', 'fallback_failed']);
  });

  it('tries a failed fallback again', async () => {
    const { nurse, reportPain } = await openWard();
    await server.setChannelsDown(['sms', 'email']);
    await reportPain();
    await server.advance({ seconds: 45 });
    await server.setChannelsDown([]);

    await server.advance({ seconds: 30 });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(1);
  });
});

describe('High alert delivery while the nurse is away', () => {
  async function wardWithCover() {
    const ward = await openWard({ phone: null });
    const cover = await ward.clinic.addStaff({ name: 'Priya Raman' });
    await ward.clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
    await ward.nurse.put('/availability', { isAway: true, coverId: cover.id });
    return { ...ward, cover };
  }

  it('goes to the cover alone', async () => {
    const { cover, reportPain } = await wardWithCover();

    await reportPain();

    const pushes = (await server.messages()).filter(({ channel }) => channel === 'push');
    expect(pushes).toMatchObject([{ to: cover.id }]);
  });

  it('goes to the admins when no cover is named', async () => {
    const { nurse, alert, reportPain } = await wardWithCover();
    await nurse.put('/availability', { isAway: true, coverId: null });

    await reportPain();

    expect((await alert()).calls).toMatchObject([{ name: 'Samuel Adeyemi', reason: 'stand_in' }]);
  });

  it('goes to the admins when the cover has gone away too', async () => {
    const { cover, alert, reportPain } = await wardWithCover();
    await cover.put('/availability', { isAway: true, coverId: null });

    await reportPain();

    expect((await alert()).calls).toMatchObject([{ name: 'Samuel Adeyemi', reason: 'stand_in' }]);
  });
});

async function unacknowledgedAlert() {
  const ward = await openWard({ phone: null });
  const admin = await ward.clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  await ward.reportPain();
  return { ...ward, admin };
}

describe('High alert delivery when duty changes before it is acknowledged', () => {
  async function alertLeftToCover() {
    const ward = await unacknowledgedAlert();
    const cover = await ward.clinic.addStaff({ name: 'Priya Raman' });
    await ward.nurse.put('/availability', { isAway: true, coverId: cover.id });
    return { ...ward, cover };
  }

  it('tells the cover of a nurse who goes away', async () => {
    const { cover } = await alertLeftToCover();

    expect(await server.messagesTo(cover.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells the admins when that cover goes away', async () => {
    const { admin, cover } = await alertLeftToCover();

    await cover.put('/availability', { isAway: true, coverId: null });

    expect(await server.messagesTo(admin.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells the admins when that cover is deactivated', async () => {
    const { admin, cover } = await alertLeftToCover();

    await admin.post(`/staff/${cover.id}/deactivation`, { successorId: admin.id });

    expect(await server.messagesTo(admin.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('tells nobody again when the change leaves the same person on duty', async () => {
    const { admin, alert } = await alertLeftToCover();

    await admin.put('/availability', { isAway: true, coverId: null });

    expect((await alert()).calls).toMatchObject([{ reason: 'assigned' }, { reason: 'cover' }]);
  });
});

describe('Alert escalation', () => {
  it('tells the admins after 15 minutes unacknowledged', async () => {
    const { admin } = await unacknowledgedAlert();

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toMatchObject([
      { title: 'High alert not acknowledged' },
    ]);
  });

  it('e-mails an admin whose phone showed the push while nobody looked', async () => {
    const { admin } = await unacknowledgedAlert();
    await server.advance({ minutes: 15 });
    await showPushTo(admin);

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(admin.email)).toHaveLength(1);
  });

  it('e-mails the nurse whose phone showed the first push while nobody looked', async () => {
    const { nurse } = await unacknowledgedAlert();
    await showPushTo(nurse);

    await server.advance({ minutes: 15 });
    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([
      { title: 'High alert not acknowledged' },
    ]);
  });

  it('tells an admin who is also on duty once', async () => {
    const { admin, nurse } = await unacknowledgedAlert();
    await nurse.put('/availability', { isAway: true, coverId: admin.id });

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toMatchObject([
      { title: 'High alert' },
      { title: 'High alert not acknowledged' },
    ]);
  });

  it('is not put off by a further breach', async () => {
    const { admin, reportPain } = await unacknowledgedAlert();
    await server.advance({ minutes: 10 });
    await reportPain();

    await server.advance({ minutes: 5 });

    expect(await server.messagesTo(admin.id)).toHaveLength(1);
  });

  it('that went unanswered is followed by a new push at the next breach', async () => {
    const { nurse, reportPain } = await unacknowledgedAlert();
    await server.advance({ minutes: 15 });

    await reportPain();

    expect((await server.messagesTo(nurse.id)).map((push) => push.title)).toEqual([
      'High alert',
      'High alert not acknowledged',
      'High alert',
    ]);
  });

  it('has not begun after 14 minutes', async () => {
    const { admin } = await unacknowledgedAlert();

    await server.advance({ minutes: 14 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it('happens once', async () => {
    const { admin } = await unacknowledgedAlert();
    await server.advance({ minutes: 15 });

    await server.advance({ minutes: 30 });

    expect(await server.messagesTo(admin.id)).toHaveLength(1);
  });

  it('is called off by an acknowledgement', async () => {
    const { admin, nurse, patient, alert } = await unacknowledgedAlert();
    await nurse.acknowledge(patient, await alert());

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it('counts afresh from a reopening', async () => {
    const { admin, nurse, patient, alert, reportPain } = await unacknowledgedAlert();
    await nurse.acknowledge(patient, await alert());
    await server.advance({ minutes: 10 });
    await reportPain();

    await server.advance({ minutes: 10 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it('leaves out another provider’s admins', async () => {
    await unacknowledgedAlert();
    const outsider = await (await openClinic(server)).addStaff({ role: 'admin' });

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(outsider.id)).toEqual([]);
  });

  it('shows on the alert, with who was told and how', async () => {
    const { alert } = await unacknowledgedAlert();
    await server.advance({ minutes: 15 });

    await server.advance({ seconds: 45 });

    const steps = [{ outcome: 'push_sent' }, { outcome: 'email' }];
    const { calls } = await alert();
    expect(calls.toSorted((one, other) => one.name.localeCompare(other.name))).toMatchObject([
      { name: 'Nora Lindqvist', reason: 'assigned', steps },
      { name: 'Nora Lindqvist', reason: 'escalation', steps },
      { name: 'Samuel Adeyemi', reason: 'escalation', steps },
    ]);
  });
});
