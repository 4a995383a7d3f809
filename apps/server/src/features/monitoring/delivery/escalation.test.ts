import { describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { showPushTo, wardWithAlert } from '#dev/testing/ward';
import { AlertDeliveryService } from './alertDelivery.service';

const server = serverForTests();

/** Each escalation is followed as far as its SMS and e-mail. */
async function letEscalate(times) {
  for (let time = 0; time < times; time += 1) {
    await server.advance({ minutes: 15 });
    await server.advance({ seconds: 45 });
  }
}

describe('Alert escalation', () => {
  it('does not wait for an alert that is being deleted', async () => {
    const { admin } = await wardWithAlert(server);
    await server.messages();

    await server.running.database.transaction(async (tx) => {
      await tx.run('select from alerts for update');
      await server.setClock('2027-03-01T15:16:00Z');
      await server.running.app.get(AlertDeliveryService).escalateDue();
    });

    await server.advance({ seconds: 1 });
    expect(await server.messagesTo(admin.id)).toHaveLength(1);
  });

  it('tells the admins after 15 minutes unacknowledged', async () => {
    const { admin } = await wardWithAlert(server);

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toMatchObject([
      { title: 'High alert not acknowledged' },
    ]);
  });

  it('e-mails an admin whose phone showed the push while nobody looked', async () => {
    const { admin } = await wardWithAlert(server);
    await server.advance({ minutes: 15 });
    await showPushTo(server, admin);

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(admin.email)).toHaveLength(1);
  });

  it('e-mails the nurse whose phone showed the first push while nobody looked', async () => {
    const { nurse } = await wardWithAlert(server);
    await showPushTo(server, nurse);

    await server.advance({ minutes: 15 });
    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.email)).toMatchObject([
      { title: 'High alert not acknowledged' },
    ]);
  });

  it('tells an admin who is also on duty once', async () => {
    const { admin, nurse } = await wardWithAlert(server);
    await nurse.put('/availability', { isAway: true, coverId: admin.id });

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toMatchObject([
      { title: 'High alert' },
      { title: 'High alert not acknowledged' },
    ]);
  });

  it('is not put off by a further breach', async () => {
    const { admin, reportPain } = await wardWithAlert(server);
    await server.advance({ minutes: 10 });
    await reportPain();

    await server.advance({ minutes: 5 });

    expect(await server.messagesTo(admin.id)).toHaveLength(1);
  });

  it.each([
    ['is not waited for by a further breach, which is pushed at once', 61, 2],
    ['comes after one push for breaches that arrive together', 30, 1],
  ])('%s', async (_idea, seconds, pushes) => {
    const { nurse, reportPain } = await wardWithAlert(server);
    await server.advance({ seconds });

    await reportPain();

    expect(await server.messagesTo(nurse.id)).toHaveLength(pushes);
  });

  it('has not begun after 14 minutes', async () => {
    const { admin } = await wardWithAlert(server);

    await server.advance({ minutes: 14 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it.each([
    ['admin', 3],
    ['nurse', 4],
  ])('has, after 45 minutes, pushed to the %s %i times', async (person, total) => {
    const ward = await wardWithAlert(server);

    await letEscalate(3);

    expect(await server.messagesTo(ward[person].id)).toHaveLength(total);
  });

  it('e-mails the admins again each time', async () => {
    const { admin } = await wardWithAlert(server);

    await letEscalate(3);

    expect(await server.messagesTo(admin.email)).toHaveLength(3);
  });

  it.each([
    [14, 1],
    [15, 2],
  ])('has, %i minutes after the first, happened %i times', async (minutes, total) => {
    const { admin } = await wardWithAlert(server);
    await server.advance({ minutes: 15 });

    await server.advance({ minutes });

    expect(await server.messagesTo(admin.id)).toHaveLength(total);
  });

  it('happens once for all the times that an outage passed over', async () => {
    const { admin } = await wardWithAlert(server);
    await server.advance({ minutes: 120 });

    await server.advance({ minutes: 1 });

    expect(await server.messagesTo(admin.id)).toHaveLength(1);
  });

  it('goes to the cover who has come on duty since the last time', async () => {
    const { clinic, nurse } = await wardWithAlert(server);
    const cover = await clinic.addStaff({ name: 'Priya Raman' });
    await letEscalate(1);
    await nurse.put('/availability', { isAway: true, coverId: cover.id });

    await letEscalate(1);

    expect((await server.messagesTo(cover.id)).at(-1).title).toBe('High alert not acknowledged');
  });

  it('stops repeating at an acknowledgement', async () => {
    const { admin, nurse, patient, alert } = await wardWithAlert(server);
    await letEscalate(2);
    await nurse.acknowledge(patient, await alert());

    await letEscalate(1);

    expect(await server.messagesTo(admin.id)).toHaveLength(2);
  });

  it('is not put off by a breach that pushes again', async () => {
    const { admin, reportPain } = await wardWithAlert(server);
    await server.advance({ minutes: 15 });
    await server.advance({ minutes: 10 });
    await reportPain();

    await server.advance({ minutes: 5 });

    expect(await server.messagesTo(admin.id)).toHaveLength(2);
  });

  it('gives a phone that connects late only the alert’s latest push', async () => {
    const { nurse } = await wardWithAlert(server);
    await letEscalate(2);

    const phone = await LiveClient.connect(nurse);

    expect(phone.pushes).toMatchObject([{ title: 'High alert not acknowledged' }]);
  });

  it('leaves only each person’s first and latest dispatch on the alert', async () => {
    const { alert } = await wardWithAlert(server);

    await letEscalate(4);

    const { calls } = await alert();
    expect(calls.map(({ name, attempt }) => `${name} ${attempt}`).sort()).toEqual([
      'Nora Lindqvist 1',
      'Nora Lindqvist 5',
      'Samuel Adeyemi 1',
      'Samuel Adeyemi 4',
    ]);
  });

  it('is called off by an acknowledgement', async () => {
    const { admin, nurse, patient, alert } = await wardWithAlert(server);
    await nurse.acknowledge(patient, await alert());

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it('counts afresh from a reopening', async () => {
    const { admin, nurse, patient, alert, reportPain } = await wardWithAlert(server);
    await nurse.acknowledge(patient, await alert());
    await server.advance({ minutes: 10 });
    await reportPain();

    await server.advance({ minutes: 10 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it('leaves out another provider’s admins', async () => {
    await wardWithAlert(server);
    const outsider = await (await openClinic(server)).addStaff({ role: 'admin' });

    await server.advance({ minutes: 15 });

    expect(await server.messagesTo(outsider.id)).toEqual([]);
  });

  it('shows on the alert, with who was told and how', async () => {
    const { alert } = await wardWithAlert(server);
    await server.advance({ seconds: 45 });

    await letEscalate(1);

    const steps = [{ outcome: 'push_sent' }, { outcome: 'email' }];
    const { calls } = await alert();
    expect(calls.toSorted((one, other) => one.name.localeCompare(other.name))).toMatchObject([
      { name: 'Nora Lindqvist', reason: 'assigned', steps },
      { name: 'Nora Lindqvist', reason: 'escalation', steps },
      { name: 'Samuel Adeyemi', reason: 'escalation', steps },
    ]);
  });
});
