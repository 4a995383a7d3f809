import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

describe('adherence below 60%', () => {
  async function afterSkipping() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.skip('Ankle pumps');
    const [alert] = await clinic.nurse.alertsOf(patient);
    return { clinic, patient, alert };
  }

  it('raises one low alert, however long it lasts', async () => {
    const { clinic, patient } = await afterSkipping();

    await clinic.daysLater(2);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ rule: { severity: 'low' } }]);
  });

  it.each([
    [6, 1],
    [7, 2],
  ])('leaves, %i days after a resolve, %i in the history', async (days, total) => {
    const { clinic, patient, alert } = await afterSkipping();
    await clinic.nurse.resolve(patient, alert);

    await clinic.daysLater(days);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(total);
  });
});
