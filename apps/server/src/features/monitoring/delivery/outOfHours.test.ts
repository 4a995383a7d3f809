import { APP_VERSION_HEADER, OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import { beforeEach, describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { mondayToFriday, setOpeningHours } from '#dev/testing/openingHours';
import { startSecondServer } from '#dev/testing/secondServer';
import { serverForTests } from '#dev/testing/serverForTests';
import { openWard } from '#dev/testing/ward';
import { DeliveryRounds } from './deliveryRounds';

// The clinic is in New York, and closes at 17:00. Tests begin on a Monday at 10:00.
const BEFORE_CLOSING = '2027-03-01T21:55:00Z';
const CLOSING = '2027-03-01T22:00:00Z';
const EVENING = '2027-03-01T23:00:00Z';

const server = serverForTests();
let ward, admin, onCall;

async function openWithOnCall() {
  ward = await openWard(server);
  admin = await ward.clinic.addStaff({ role: 'admin', name: 'Samuel Adeyemi' });
  onCall = await ward.clinic.addStaff({ name: 'Priya Raman' });
  await setOpeningHours(admin, { onCallId: onCall.id });
}

/** Who has been told of the alert, in order, leaving escalations aside. */
async function told() {
  await server.messages();
  const rows = await server.sql(
    `select user_id, reason from dispatches where reason <> 'escalation' order by began_at`
  );
  return rows.map((row) => [row.user_id, row.reason]);
}

async function reportPainAt(instant) {
  await server.travelTo(instant);
  await ward.reportPain();
}

describe('Out of hours, a new high alert', () => {
  beforeEach(openWithOnCall);

  it('goes to the colleague on call alone, and says why', async () => {
    await reportPainAt(EVENING);

    const pushes = (await server.messages()).filter(({ channel }) => channel === 'push');
    expect(pushes).toMatchObject([
      { to: onCall.id, body: expect.stringContaining('out of hours') },
    ]);
  });

  it('goes to the patient’s own nurse until closing time', async () => {
    await reportPainAt(BEFORE_CLOSING);

    expect(await told()).toEqual([[ward.nurse.id, 'assigned']]);
  });

  it('goes to the patient’s own nurse when nobody is on call', async () => {
    await setOpeningHours(admin, { onCallId: null });

    await reportPainAt(EVENING);

    expect(await told()).toEqual([[ward.nurse.id, 'assigned']]);
  });

  it('goes to the cover of a colleague on call who is away', async () => {
    const cover = await ward.clinic.addStaff({});
    await onCall.put('/availability', { isAway: true, coverId: cover.id });

    await reportPainAt(EVENING);

    expect(await told()).toEqual([[cover.id, 'cover']]);
  });

  it('goes to the administrators when that colleague has named no cover', async () => {
    await onCall.put('/availability', { isAway: true, coverId: null });

    await reportPainAt(EVENING);

    expect(await told()).toEqual([[admin.id, 'stand_in']]);
  });

  it.each([
    ['on_call', 'its version', { [APP_VERSION_HEADER]: OLDEST_APP_VERSION }],
    ['cover', 'no version', {}],
  ])('gives its reason as %s to an app that sends %s', async (reason, _sent, headers) => {
    await reportPainAt(EVENING);

    const path = `/enrolments/${ward.patient.enrolmentId}/alerts`;
    const { body } = await onCall.withHeaders(headers).get(path);

    expect(body.items[0].calls).toMatchObject([{ name: 'Priya Raman', reason }]);
  });
});

describe('Out of hours, an unacknowledged alert', () => {
  beforeEach(async () => {
    await openWithOnCall();
    await reportPainAt(BEFORE_CLOSING);
  });

  const handedOver = () => [
    [ward.nurse.id, 'assigned'],
    [onCall.id, 'on_call'],
  ];

  it('passes to the colleague on call at closing time, and only once', async () => {
    await server.travelTo(CLOSING);
    await server.advance({ minutes: 2 });

    expect(await told()).toEqual(handedOver());
  });

  it('passes back at opening time', async () => {
    await server.travelTo(CLOSING);

    await server.travelTo('2027-03-02T13:00:00Z');

    expect(await told()).toEqual([...handedOver(), [ward.nurse.id, 'assigned']]);
  });

  it('passes on after an outage that spanned closing time, with no job', async () => {
    await server.setClock(EVENING);

    expect(await told()).toEqual(handedOver());
  });

  it('passes on once with two servers', async () => {
    const apps = [server.running.app, await startSecondServer(server.running)];
    await server.setClock(CLOSING);

    await Promise.all(apps.map((app) => app.get(DeliveryRounds).deliverAllDue()));

    expect(await told()).toEqual(handedOver());
  });

  it('passes on when the hours are shortened', async () => {
    await setOpeningHours(admin, { onCallId: onCall.id, spans: mondayToFriday('08:00', '16:00') });

    expect(await told()).toEqual(handedOver());
  });

  it('passes on when the clinic moves to a time zone where it is night', async () => {
    await admin.put('/provider/time-zone', { timeZone: 'Europe/London' });

    expect(await told()).toEqual(handedOver());
  });

  it('passes back when the hours are removed', async () => {
    await server.travelTo(EVENING);

    await setOpeningHours(admin, { onCallId: onCall.id, spans: [] });

    expect((await told()).at(-1)).toEqual([ward.nurse.id, 'assigned']);
  });

  it('passes to the successor of a colleague on call who is deactivated', async () => {
    const successor = await ward.clinic.addStaff({});
    await server.travelTo(EVENING);

    await admin.post(`/staff/${onCall.id}/deactivation`, { successorId: successor.id });

    expect((await told()).at(-1)).toEqual([successor.id, 'on_call']);
  });

  it('passes to an administrator when the colleague on call asks for deletion', async () => {
    await server.travelTo(EVENING);

    await onCall.post('/account/deletion');

    expect((await told()).at(-1)).toEqual([admin.id, 'on_call']);
  });

  it('stays where it is once acknowledged', async () => {
    await ward.nurse.acknowledge(ward.patient, await ward.alert());

    await server.travelTo(CLOSING);

    expect(await told()).toEqual([[ward.nurse.id, 'assigned']]);
  });
});

describe('Out of hours duty', () => {
  it('ends at 8 by the new time after the clocks go forward', async () => {
    await server.setClock('2027-03-13T15:00:00Z');
    await openWithOnCall();
    await ward.reportPain();

    await server.travelTo('2027-03-15T12:00:00Z');

    expect((await told()).at(-1)).toEqual([ward.nurse.id, 'assigned']);
  });

  it('refreshes open dashboards as it begins', async () => {
    await openWithOnCall();
    await server.travelTo(BEFORE_CLOSING);
    const phone = await LiveClient.connect(onCall);
    await phone.frame('ready');
    phone.frames.length = 0;

    await server.setClock(CLOSING);

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });

  it.each([
    ['no patient of a colleague in opening hours', BEFORE_CLOSING, 0],
    ['the patients of colleagues after closing', EVENING, 1],
  ])('lists under Mine %s', async (_what, instant, total) => {
    await openWithOnCall();

    await server.travelTo(instant);

    expect(await onCall.dashboard({ scope: 'mine' })).toHaveLength(total);
  });
});
