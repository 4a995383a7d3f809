import { describe, expect, it } from 'vitest';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { showPushTo, wardWithAlert } from '../../../dev/testing/ward';

const server = serverForTests();

describe('Alert escalation', () => {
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

  it('that went unanswered is followed by a new push at the next breach', async () => {
    const { nurse, reportPain } = await wardWithAlert(server);
    await server.advance({ minutes: 15 });

    await reportPain();

    expect((await server.messagesTo(nurse.id)).map((push) => push.title)).toEqual([
      'High alert',
      'High alert not acknowledged',
      'High alert',
    ]);
  });

  it('has not begun after 14 minutes', async () => {
    const { admin } = await wardWithAlert(server);

    await server.advance({ minutes: 14 });

    expect(await server.messagesTo(admin.id)).toEqual([]);
  });

  it('happens once', async () => {
    const { admin } = await wardWithAlert(server);
    await server.advance({ minutes: 15 });

    await server.advance({ minutes: 30 });

    expect(await server.messagesTo(admin.id)).toHaveLength(1);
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
