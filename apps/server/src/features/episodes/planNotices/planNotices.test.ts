import { beforeEach, describe, expect, it } from 'vitest';
import { removeCarer } from '#dev/people/circle';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const PLEASE_CALL = { title: 'A patient needs a call' };

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

async function unreached() {
  await server.messages();
  const rows = await nurse.dashboard({ scope: 'mine', tile: 'unreached' });
  return rows.map(({ enrolmentId }) => enrolmentId);
}

async function postponeWithMailDown() {
  await server.setChannelsDown(['email']);
  await nurse.changeStartDate(patient, '2027-03-15');
  await server.messages();
}

async function bringMailBack() {
  await server.setChannelsDown([]);
  await server.advance({ minutes: 1 });
}

it('tells even a carer who only follows that monitoring has ended', async () => {
  const carer = await clinic.carer(patient);

  await nurse.discharge(patient);

  expect((await server.messagesTo(carer.email)).at(-1).body).toContain('nobody is monitoring');
});

describe('a patient with a proven number and an e-mail address', () => {
  beforeEach(async () => {
    patient = await clinic.patient({ channel: 'sms', phone: '+12025550142' });
  });

  it.each(['phone', 'email'])('is told at their %s', async (address) => {
    await nurse.discharge(patient);

    expect((await server.messagesTo(patient[address])).at(-1).body).toContain(
      'nobody is monitoring'
    );
  });

  it.each(['sms', 'email'])('needs no call when only %s fails', async (channel) => {
    await server.setChannelsDown([channel]);

    await nurse.discharge(patient);

    expect(await server.messagesTo(nurse.id)).toEqual([]);
  });

  it('needs a call when both fail', async () => {
    await server.setChannelsDown(['sms', 'email']);

    await nurse.discharge(patient);

    expect(await server.messagesTo(nurse.id)).toMatchObject([PLEASE_CALL]);
  });

  it('gets an e-mail that failed at first, although the gateway took the text', async () => {
    await postponeWithMailDown();

    await bringMailBack();

    expect(await server.messagesTo(patient.email)).toMatchObject([
      { title: 'The plan in Mendalong has changed' },
    ]);
  });
});

describe('a change of plan that cannot be sent', () => {
  it('lists the patient for their nurse at the first failure', async () => {
    await postponeWithMailDown();

    expect(await unreached()).toEqual([patient.enrolmentId]);
  });

  it('is pushed to the nurse once, however often it fails', async () => {
    await postponeWithMailDown();

    await server.advance({ minutes: 1 });

    expect(await server.messagesTo(nurse.id)).toMatchObject([PLEASE_CALL]);
  });

  it('is pushed to the administrators while the nurse is away with no cover', async () => {
    const admin = await clinic.addStaff({ role: 'admin' });
    await nurse.put('/availability', { isAway: true, coverId: null });

    await postponeWithMailDown();

    expect(await server.messagesTo(admin.id)).toMatchObject([PLEASE_CALL]);
  });

  it('leaves the list when a later try gets through', async () => {
    await postponeWithMailDown();

    await bringMailBack();

    expect(await unreached()).toEqual([]);
  });

  it('stays off the list once the nurse has told the patient', async () => {
    await postponeWithMailDown();

    await nurse.post(`/enrolments/${patient.enrolmentId}/mark-told`);
    await server.advance({ minutes: 1 });

    expect(await unreached()).toEqual([]);
  });

  it('leaves the list when the patient asks for deletion', async () => {
    await postponeWithMailDown();

    await patient.requestDeletion();

    expect(await unreached()).toEqual([]);
  });

  it('is not sent later to a carer who has been revoked', async () => {
    const carer = await clinic.carer(patient, { canCompleteTasks: true });
    await postponeWithMailDown();
    await removeCarer(patient, carer);

    await bringMailBack();

    expect(await server.messagesTo(carer.email)).toMatchObject([
      { title: 'Your invite to Mendalong' },
    ]);
  });
});

it('lists a patient who could not be told of their discharge', async () => {
  await server.setChannelsDown(['email']);

  await nurse.discharge(patient);

  expect(await unreached()).toEqual([patient.enrolmentId]);
});

it('lists a patient whose invite could not be sent', async () => {
  await server.setChannelsDown(['email']);

  const { enrolmentId } = await bodyOf(nurse.post('/enrolments', await clinic.enrolRequest()));

  expect(await unreached()).toEqual([enrolmentId]);
});
