import { describe, expect, it } from 'vitest';
import { LiveClient } from '#dev/people/liveClient';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

describe('reassigning', () => {
  it('moves the patient to the colleague’s list', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });

    await clinic.nurse.reassign(await clinic.invite(), colleague);

    expect(await colleague.dashboard({ scope: 'mine' })).toHaveLength(1);
  });

  it('tells the colleague of a high alert that nobody has acknowledged', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(9));

    await clinic.nurse.reassign(patient, colleague);

    expect(await server.messagesTo(colleague.id)).toContainEqual(
      expect.objectContaining({ title: 'High alert' })
    );
  });

  it('refreshes the colleague’s open list', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    const patient = await clinic.invite();
    const phone = await LiveClient.connect(colleague);

    await clinic.nurse.reassign(patient, colleague);

    expect(await phone.frame('changed')).toMatchObject({ kind: 'changed' });
  });

  it('gives the colleague a push that opens the patient', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    const patient = await clinic.invite();
    const phone = await LiveClient.connect(colleague);

    await clinic.nurse.reassign(patient, colleague);
    await server.messages();

    expect(await phone.pushAbout(patient.enrolmentId)).toMatchObject({
      title: 'You have a new patient',
    });
  });

  it('writes to the colleague once, however often it is sent', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    const patient = await clinic.invite();
    await clinic.nurse.reassign(patient, colleague);

    await clinic.nurse.reassign(patient, colleague);

    expect(await server.messagesTo(colleague.email)).toMatchObject([
      { title: 'You have a new patient' },
    ]);
  });

  it('does not write to a nurse who takes a patient on herself', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });

    await colleague.reassign(await clinic.invite(), colleague);

    expect(await server.messagesTo(colleague.email)).toEqual([]);
  });

  it('refuses anyone who is not on the provider’s staff', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();

    expect((await clinic.nurse.reassign(patient, patient)).status).toBe(404);
  });
});
