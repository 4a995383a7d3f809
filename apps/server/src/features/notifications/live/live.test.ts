import { NOT_SIGNED_IN } from '@mendalong/shared/contracts/live';
import { describe, expect, it } from 'vitest';
import { removeCarer } from '#dev/people/circle';
import { sendUpdate } from '#dev/people/correspondence';
import { LiveClient } from '#dev/people/liveClient';
import { libraryOf, markRecord } from '#dev/people/reading';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';
import { MessagingService } from '../messaging/messaging.service';
import { LiveService } from './live.service';

const server = serverForTests();

function pushTo(person, title = 'Hello') {
  const words = { title, body: 'Open Mendalong.' };
  const messaging = server.running.app.get(MessagingService);
  return messaging.push(person.id, { en: words, es: words }, { screen: 'availability' });
}

async function connectedNurse() {
  const clinic = await openClinic(server);
  return { clinic, nurse: clinic.nurse, phone: await LiveClient.connect(clinic.nurse) };
}

function cutListener() {
  return server.running.database.one(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = 'listen live'`
  );
}

it('sends a push to its own user alone', async () => {
  const { clinic, nurse, phone } = await connectedNurse();
  await pushTo(await clinic.addStaff({}), 'For a colleague');

  await pushTo(nurse, 'For the nurse');

  expect(await phone.firstPush()).toMatchObject({ title: 'For the nurse' });
});

it.each([
  [59, 1],
  [61, 0],
])('gives a phone that connects %i minutes late %i push', async (minutes, count) => {
  const { nurse } = await openClinic(server);
  await pushTo(nurse);
  await server.advance({ minutes });

  const phone = await LiveClient.connect(nurse);

  expect(phone.pushes).toHaveLength(count);
});

it('delivers a push that was sent while its database connection was down', async () => {
  const { nurse, phone } = await connectedNurse();
  await cutListener();

  await pushTo(nurse);

  expect(await phone.firstPush()).toMatchObject({ title: 'Hello' });
});

it('signals an alert of any severity to all of the provider’s staff, silently', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const colleague = await LiveClient.connect(await clinic.addStaff({}));

  await patient.skip('Ankle pumps');

  await colleague.frame('changed');
  expect(colleague.pushes).toEqual([]);
});

it('signals to staff that a patient has joined', async () => {
  const clinic = await openClinic(server);
  const invitation = await clinic.invite();
  const phone = await LiveClient.connect(clinic.nurse);

  await server.visitor.post('/invites/redeem', invitation);

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('signals a new day to staff, whose open screens still show yesterday', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  for (const { title } of (await patient.today()).tasks) await patient.complete(title);
  await server.travelTo('2027-03-01T23:58:00-05:00');
  const phone = await LiveClient.connect(await clinic.addStaff({}));

  await server.advance({ minutes: 3 });

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('signals a question about an article to staff', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const [article] = await libraryOf(patient);
  const phone = await LiveClient.connect(clinic.nurse);

  await patient.sync(await markRecord(patient, article, 'question'));

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('signals the correction of a reading to staff', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const [weight] = await log(patient, { type: 'weight', value: 171 });
  const phone = await LiveClient.connect(clinic.nurse);

  await revise(patient, weight, { value: 71 });

  expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
});

it('signals an alert to no patient, and to no other provider', async () => {
  const { clinic, phone } = await connectedNurse();
  const patient = await clinic.patient();
  const others = [await LiveClient.connect(patient), (await connectedNurse()).phone];

  await patient.skip('Ankle pumps');

  await phone.frame('changed');
  await server.running.app.get(LiveService).sendHeartbeats();
  await Promise.all(others.map((other) => other.frame('heartbeat')));
  expect(others.flatMap((other) => other.frames)).not.toContainEqual({ kind: 'changed' });
});

describe('within a space', () => {
  async function family() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    return { clinic, patient, carer: await clinic.carer(patient, { canCompleteTasks: true }) };
  }

  it.each([
    ['a carer’s tick', ({ carer }) => carer.complete('Take your medicine')],
    ['a carer’s answer', ({ carer }) => carer.answer('Pain check', pain(2))],
    ['a carer’s joining', ({ clinic, patient }) => clinic.carer(patient)],
  ])('signals %s to the patient', async (_change, makeChange) => {
    const household = await family();
    const phone = await LiveClient.connect(household.patient);

    await makeChange(household);

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });

  it.each([
    ['the patient’s tick', ({ patient }) => patient.complete('Take your medicine')],
    ['the patient’s deletion request', ({ patient }) => patient.requestDeletion()],
    ['a revocation', ({ patient, carer }) => removeCarer(patient, carer)],
  ])('signals %s to the carer', async (_change, makeChange) => {
    const household = await family();
    const phone = await LiveClient.connect(household.carer);

    await makeChange(household);

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });

  it.each([
    ['their own tick', ({ patient }) => patient.complete('Take your medicine')],
    ['a carer’s reading', ({ carer }) => log(carer, { type: 'weight', value: 71 })],
  ])('does not signal %s to the patient', async (_change, makeChange) => {
    const household = await family();
    const phone = await LiveClient.connect(household.patient);

    await makeChange(household);

    await pushTo(household.patient);
    await phone.firstPush();
    expect(phone.frames).not.toContainEqual({ kind: 'changed' });
  });

  it('signals a tick that was made while its database connection was down', async () => {
    const { patient, carer } = await family();
    const phone = await LiveClient.connect(patient);
    await cutListener();

    await carer.complete('Take your medicine');

    expect(await phone.frame('changed')).toEqual({ kind: 'changed' });
  });
});

it.each([
  ['has signed out', (nurse) => nurse.post('/auth/logout')],
  ['has been signed in for 12 hours', () => server.advance({ minutes: 12 * 60 })],
  ['has been deactivated', () => server.sql(`update users set status = 'deactivated'`)],
])('sends nothing more to a nurse who %s', async (_ending, endSignIn) => {
  const { nurse, phone } = await connectedNurse();
  await endSignIn(nurse);

  await pushTo(nurse);

  expect(await phone.closed).toBe(NOT_SIGNED_IN);
  expect(phone.pushes).toEqual([]);
});

it.each([
  ['a token that is not signed in', '{"kind":"hello","token":"made-up"}', NOT_SIGNED_IN],
  ['a frame that is not JSON', 'hello', 1008],
  ['a confirmation before hello', `{"kind":"shown","pushId":"${crypto.randomUUID()}"}`, 1008],
  ['an oversized frame', 'x'.repeat(2000), 1009],
])('closes the connection on %s', async (_fault, frame, code) => {
  const phone = await LiveClient.open(server.url);

  phone.socket.send(frame);

  expect(await phone.closed).toBe(code);
});

it('does not let one user confirm another’s push', async () => {
  const clinic = await openClinic(server);
  const { user } = (await clinic.addStaff({})).signedIn.profile;
  const pushId = await pushTo(clinic.nurse);

  await server.running.app.get(LiveService).noteShown(user, pushId);

  expect((await LiveClient.connect(clinic.nurse)).pushes).toHaveLength(1);
});

it('keeps no record of a patient’s push once it is too old to deliver', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await sendUpdate(clinic.nurse, patient);
  await (await LiveClient.connect(patient)).firstPush();

  await server.advance({ minutes: 61 });

  expect(await server.sql('select id from pushes')).toEqual([]);
});
