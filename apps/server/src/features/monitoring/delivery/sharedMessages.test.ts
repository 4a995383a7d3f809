import { describe, expect, it } from 'vitest';
import { startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { titlesOf } from '#dev/testing/titles';
import { openHighAlerts, openWard } from '#dev/testing/ward';
import { DeliveryRounds } from './deliveryRounds';

const server = serverForTests();

async function wardWithAlerts(total) {
  const ward = await openWard(server, '+12025550142');
  await openHighAlerts(server.running, ward.patient, total);
  return ward;
}

async function nurseWhoWasJustTold() {
  const ward = await wardWithAlerts(1);
  await server.advance({ seconds: 45 });
  return ward;
}

const mailTo = async (person) => titlesOf(await server.messagesTo(person.email));

describe('Alerts that wait for one person', () => {
  it('share one SMS, which says only how many they are', async () => {
    const { nurse } = await wardWithAlerts(3);

    await server.advance({ seconds: 45 });

    expect(await server.messagesTo(nurse.phone)).toMatchObject([
      { body: 'Alder Clinic: 3 high alerts need your attention. Open Mendalong to see them.' },
    ]);
  });

  it('share one e-mail, although two servers find them due', async () => {
    const { nurse } = await wardWithAlerts(60);
    const apps = [server.running.app, await startSecondServer(server.running)];
    await server.setClock(server.running.clock.after(45_000).toISOString());

    await Promise.all(apps.map((app) => app.get(DeliveryRounds).deliverAllDue()));

    expect(await mailTo(nurse)).toEqual(['60 high alerts']);
  });

  it('count once each, however many dispatches they have had', async () => {
    const { nurse } = await wardWithAlerts(2);
    await server.setChannelsDown(['email']);
    await server.advance({ minutes: 15 });
    await server.setChannelsDown([]);

    await server.advance({ seconds: 45 });

    expect(await mailTo(nurse)).toEqual(['2 high alerts']);
  });
});

describe('An alert that opens just after a message', () => {
  it('is pushed at once', async () => {
    const { nurse, reportPain } = await nurseWhoWasJustTold();

    await reportPain();

    expect(await server.messagesTo(nurse.id)).toHaveLength(2);
  });

  it.each([
    [100, 1],
    [120, 2],
  ])('brings the texts, after %i seconds, to %i', async (seconds, total) => {
    const { nurse, reportPain } = await nurseWhoWasJustTold();
    await reportPain();

    await server.advance({ seconds });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(total);
  });

  it('sends nothing if it is acknowledged while it waits', async () => {
    const { nurse, patient, reportPain } = await nurseWhoWasJustTold();
    await reportPain();
    await server.advance({ minutes: 1 });
    const [, later] = await nurse.alertsOf(patient);
    await nurse.acknowledge(patient, later);

    await server.advance({ minutes: 1 });

    expect(await server.messagesTo(nurse.phone)).toHaveLength(1);
  });

  it('does not wait for a colleague’s turn', async () => {
    const { clinic, nurse } = await nurseWhoWasJustTold();
    const admin = await clinic.addStaff({ role: 'admin' });
    await nurse.put('/availability', { isAway: true, coverId: null });

    await server.advance({ seconds: 45 });

    expect(await mailTo(admin)).toEqual(['High alert']);
  });
});

describe('A test alert', () => {
  it('does not delay the message about a real one', async () => {
    const { nurse, reportPain } = await openWard(server);
    await nurse.post('/availability/test-alert');
    await server.advance({ seconds: 45 });
    await reportPain();

    await server.advance({ seconds: 45 });

    expect(await mailTo(nurse)).toEqual(['Test alert', 'High alert']);
  });

  it('never says that all is well in a message that a real one shares', async () => {
    const { nurse } = await wardWithAlerts(1);
    await nurse.post('/availability/test-alert');

    await server.advance({ seconds: 45 });

    expect(await mailTo(nurse)).toEqual(['High alert']);
  });
});

it('After an outage with 200 alerts, an admin gets every push, one SMS and one e-mail', async () => {
  const { clinic } = await wardWithAlerts(200);
  const admin = await clinic.addStaff({ role: 'admin', phone: '+12025550143' });
  await server.advance({ minutes: 60 });

  await server.advance({ seconds: 45 });

  expect(await server.messagesTo(admin.id)).toHaveLength(200);
  expect(await server.messagesTo(admin.phone)).toHaveLength(1);
  expect(await mailTo(admin)).toEqual(['200 high alerts']);
});
