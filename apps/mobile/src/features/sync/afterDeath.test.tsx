import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

/** The app is closed throughout, so only a background run can learn of the death. */
async function remindersAroundDeath(owner) {
  const phone = await newPhone(server, owner);
  const { reminders } = await phone.openStores();
  await reminders.getState().choose({ isOnAsCarer: true });
  await phone.runInBackground();
  phone.kill();
  const before = phone.device.reminders.byId.size;

  await clinic.nurse.discharge(patient, 'died');
  await server.advance({ minutes: 61 });
  phone.setClock(await server.visitor.serverTime());
  await phone.runInBackground();

  return { hadSome: before > 0, left: phone.device.reminders.byId.size };
}

describe('a background run after a death', () => {
  it('cancels the patient’s reminders', async () => {
    expect(await remindersAroundDeath(patient)).toEqual({ hadSome: true, left: 0 });
  });

  it('cancels their carer’s', async () => {
    const carer = await clinic.carer(patient, { canCompleteTasks: true });

    expect(await remindersAroundDeath(carer)).toEqual({ hadSome: true, left: 0 });
  });

  it('cancels those for someone whom the patient cared for', async () => {
    const wife = await clinic.patient({ name: 'Ines Duarte' });
    const invitation = await clinic.carerInvite(wife, {
      email: patient.email,
      canCompleteTasks: true,
    });
    await acceptAsCarer(patient, invitation);

    expect(await remindersAroundDeath(patient)).toEqual({ hadSome: true, left: 0 });
  });
});
