import { describe, expect, it } from 'vitest';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { pain } from '../../../dev/testing/testPathway';

const server = serverForTests();

const reassign = (clinic, { enrolmentId }, { id }) =>
  clinic.nurse.put(`/enrolments/${enrolmentId}/assignment`, { staffId: id });

describe('reassigning', () => {
  it('moves the patient to the colleague’s list', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });

    await reassign(clinic, await clinic.invite(), colleague);

    expect(await colleague.dashboard({ scope: 'mine' })).toHaveLength(1);
  });

  it('tells the colleague of a high alert that nobody has acknowledged', async () => {
    const clinic = await openClinic(server);
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(9));

    await reassign(clinic, patient, colleague);

    expect(await server.messagesTo(colleague.id)).toMatchObject([{ channel: 'push' }]);
  });

  it('refuses anyone who is not on the provider’s staff', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();

    expect((await reassign(clinic, patient, patient)).status).toBe(404);
  });
});
