import { beforeEach, describe, expect, it } from 'vitest';
import { acceptAsCarer } from '#dev/people/circle';
import { sendUpdate } from '#dev/people/correspondence';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const PHONE = '+12025550142';

let clinic, nurse, patient, carer;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient({ channel: 'sms', phone: PHONE });
  carer = await clinic.carer(patient, { canCompleteTasks: true });
});

/** Everything that anyone is sent in the four days from the death, with every channel working. */
async function sentAfter(recordDeath) {
  const { length } = await server.messages();
  expect((await recordDeath()).status).toBe(204);
  await server.setChannelsDown([]);
  await server.advance({ minutes: 61 });
  await server.advance({ days: 4 });
  return (await server.messages()).slice(length);
}

async function carersOtherPatient() {
  const other = await clinic.patient({ name: 'Ines Duarte' });
  const invitation = await clinic.carerInvite(other, {
    email: carer.email,
    canCompleteTasks: true,
  });
  await acceptAsCarer(carer, invitation);
  return other;
}

const dischargeAsDied = () => nurse.discharge(patient, 'died');
const takeChannelsDown = () => server.setChannelsDown(['push', 'sms', 'email']);

describe('after a death', () => {
  it('no discharge notice or nudge goes', async () => {
    expect(await sentAfter(dischargeAsDied)).toEqual([]);
  });

  it('nothing that was being retried goes', async () => {
    await takeChannelsDown();
    await clinic.nurse.changeStartDate(patient, '2027-03-15');
    await sendUpdate(nurse, patient, { isUrgent: true });

    expect(await sentAfter(dischargeAsDied)).toEqual([]);
  });

  it('an earlier discharge notice is not tried again', async () => {
    await takeChannelsDown();
    await nurse.discharge(patient);

    expect(await sentAfter(() => nurse.correctReason(patient, 'died'))).toEqual([]);
  });

  it('no unread update or unused invite is followed up', async () => {
    await clinic.carerInvite(patient);
    await sendUpdate(nurse, patient);

    expect(await sentAfter(dischargeAsDied)).toEqual([]);
  });

  it('a phone that connects gets no push about them, but gets those about another patient', async () => {
    const other = await carersOtherPatient();
    await nurse.pause(patient);
    await server.advance({ minutes: 1 });
    await nurse.pause(other);
    await server.messages();
    await dischargeAsDied();

    const phone = await LiveClient.connect(carer);

    expect((await phone.firstPush()).target.enrolmentId).toBe(other.enrolmentId);
    phone.socket.close();
  });

  it('staff are no longer asked to call', async () => {
    const listed = () => nurse.dashboard({ scope: 'mine', tile: 'unreached' });
    await takeChannelsDown();
    await nurse.changeStartDate(patient, '2027-03-15');
    await sendUpdate(nurse, patient, { isUrgent: true });
    await server.advance({ minutes: 2 });
    expect(await listed()).toHaveLength(1);

    await dischargeAsDied();

    expect(await listed()).toEqual([]);
  });

  it('a code that someone asks for still goes', async () => {
    await dischargeAsDied();
    const { length } = await server.messagesTo(PHONE);

    await server.visitor.post('/auth/sms-code', { phone: PHONE });

    expect(await server.messagesTo(PHONE)).toHaveLength(length + 1);
  });

  it('a carer still hears of their other patient', async () => {
    const other = await carersOtherPatient();
    await dischargeAsDied();

    await nurse.discharge(other);

    expect((await server.messagesTo(carer.email)).at(-1).body).toContain('nobody is monitoring');
  });
});
