import { describe, expect, it, onTestFinished } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWard, showPushTo } from '#dev/testing/ward';
import { JobRunner } from '#jobs/jobRunner';
import { DeliveryRounds } from './deliveryRounds';

const server = serverForTests();

const NURSE_PHONE = '+12025550142';

async function outcomesOf(alert) {
  await server.messages();
  const { calls } = await alert();
  return calls.flatMap((dispatch) => dispatch.steps.map((step) => step.outcome));
}

/** The server goes on taking requests, but sends no more alerts. */
async function stopSending() {
  await server.running.app.get(DeliveryRounds).onModuleDestroy();
}

async function stopJobs() {
  await server.running.app.get(JobRunner).onModuleDestroy();
  onTestFinished(() => server.restart());
}

describe('High alert delivery', () => {
  it('reaches a real connected client, with the patient as its target', async () => {
    const { nurse, patient, reportPain } = await openWard(server, NURSE_PHONE);
    const phone = await LiveClient.connect(nurse);

    await reportPain();

    expect(await phone.firstPush()).toMatchObject({
      title: 'High alert',
      target: { screen: 'patient', enrolmentId: patient.enrolmentId },
    });
  });

  it('happens after a restart between commit and send', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await stopSending();
    await reportPain();

    await server.restart();

    const phone = await LiveClient.connect(nurse, server.url);
    expect(await phone.firstPush()).toMatchObject({ title: 'High alert' });
  });

  it('pushes although no job runs, as when the queue is long', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    const phone = await LiveClient.connect(nurse);
    await stopJobs();

    await reportPain();

    expect(await phone.firstPush()).toMatchObject({ title: 'High alert' });
  });

  it('escalates although no job runs', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await reportPain();
    await server.advance({ minutes: 14 });
    await stopJobs();

    await server.setClock(server.running.clock.after(60_000).toISOString());

    const pushes = () => server.running.inbox.messages.filter(({ to }) => to === nurse.id);
    await expect.poll(pushes, { timeout: 20_000 }).toHaveLength(2);
  });

  it('falls back although no job runs, as when a killed process left it locked', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await stopJobs();
    await reportPain();

    await server.setClock(server.running.clock.after(45_000).toISOString());

    const sentTo = () => server.running.inbox.messages.map((message) => message.to);
    await expect.poll(sentTo, { timeout: 20_000 }).toContain(nurse.phone);
  });

  it('is tried again when the sender fails', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown(['push']);
    await reportPain();
    await server.setChannelsDown([]);

    await server.advance({ seconds: 10 });

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('leaves the alert open on the dashboard when the sender fails', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown(['push']);
    await reportPain();

    await server.advance({ minutes: 1 });

    expect(await nurse.dashboard()).toMatchObject([{ openAlerts: { high: 1 } }]);
  });

  it('stops pushing once the sender has failed for a minute', async () => {
    const { alert, reportPain } = await openWard(server);
    await server.setChannelsDown(['push']);
    await reportPain();
    await server.advance({ minutes: 1 });
    await server.setChannelsDown([]);

    await server.advance({ minutes: 1 });

    // The last push and the e-mail fall due in the same step of the clock, in either order.
    expect((await outcomesOf(alert)).sort()).toEqual(['email', 'push_failed']);
  });

  it.each([
    [30, 0],
    [45, 1],
    [300, 1],
  ])('has, %i seconds after an unconfirmed push, sent %i SMS', async (seconds, count) => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await LiveClient.connect(nurse);
    await reportPain();

    await server.advance({ seconds });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(count);
  });

  it('needs no SMS once a phone has shown the push', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await reportPain();
    await showPushTo(server, nurse);

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.phone)).toEqual([]);
  });

  it('says on the alert that a phone has shown the push', async () => {
    const { nurse, alert, reportPain } = await openWard(server, NURSE_PHONE);
    await reportPain();

    await showPushTo(server, nurse);

    expect(await outcomesOf(alert)).toEqual(['push_shown']);
  });

  it('gives a phone that connects late no push for an alert acknowledged since', async () => {
    const { nurse, patient, alert, reportPain } = await openWard(server, NURSE_PHONE);
    await reportPain();
    await server.messages();
    await nurse.acknowledge(patient, await alert());

    const phone = await LiveClient.connect(nurse);

    expect(phone.pushes).toEqual([]);
  });

  it('goes on while the plan is paused', async () => {
    const { nurse, patient, reportPain } = await openWard(server, NURSE_PHONE);
    await nurse.pause(patient);

    await reportPain();

    expect(await server.messagesTo(nurse.id)).toMatchObject([{ title: 'High alert' }]);
  });

  it('needs no SMS once the alert is acknowledged', async () => {
    const { nurse, patient, alert, reportPain } = await openWard(server, NURSE_PHONE);
    await reportPain();
    await nurse.acknowledge(patient, await alert());

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.phone)).toEqual([]);
  });

  it('also goes by e-mail when the gateway has accepted the text to a proven number', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await server.sql('update users set proven_addresses = array[phone] where id = $1', [nurse.id]);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it.each([
    [[], ['email', 'push_sent', 'sms']],
    [['sms'], ['email', 'push_sent']],
    [['email'], ['push_sent', 'sms']],
  ])('with %j down, says %j on the alert', async (channelsDown, outcomes) => {
    const { alert, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown(channelsDown);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect((await outcomesOf(alert)).sort()).toEqual(outcomes);
  });

  it('does not repeat the SMS when only the e-mail fails', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown(['email']);
    await reportPain();
    await server.advance({ seconds: 45 });

    await server.advance({ seconds: 30 });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(1);
  });

  it('keeps the patient and their answer out of the SMS', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await reportPain();

    await server.advance({ seconds: 45 });

    const [{ body }] = await server.messagesTo(nurse.phone);
    expect(body).not.toMatch(/Margaret|pain|9/);
  });

  it('falls back to e-mail for a nurse with no phone number', async () => {
    const { nurse, reportPain } = await openWard(server);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('falls back to e-mail when the SMS fails', async () => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown(['sms']);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([{ title: 'High alert' }]);
  });

  it('says so on the alert when both SMS and e-mail fail', async () => {
    const { alert, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown(['sms', 'email']);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await outcomesOf(alert)).toEqual(['push_sent', 'fallback_failed']);
  });

  it.each([
    ['sms', 'phone'],
    ['email', 'email'],
  ])('tries a failed %s again in 30 seconds, although the other went', async (channel, address) => {
    const { nurse, reportPain } = await openWard(server, NURSE_PHONE);
    await server.setChannelsDown([channel]);
    await reportPain();
    await server.advance({ seconds: 45 });
    await server.setChannelsDown([]);

    await server.advance({ seconds: 30 });

    expect(await server.messagesTo(nurse[address])).toHaveLength(1);
  });

  it('does not keep trying to text a nurse with no phone number', async () => {
    const { reportPain } = await openWard(server);
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await server.sql('select from alert_messages where due_at is not null')).toEqual([]);
  });
});
