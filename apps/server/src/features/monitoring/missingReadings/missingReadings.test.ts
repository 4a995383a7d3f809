import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { noWeightRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { firstWeek } from '#dev/testing/testPathway';

const server = serverForTests();

/** They join on Monday 1 March. */
async function watchedPatient(options = {}) {
  const clinic = await openClinic(server, { pathway: pathwayWatching(noWeightRule) });
  return { clinic, patient: await clinic.patient(options) };
}

describe('a rule about 3 days with no reading', () => {
  it('waits until the third day is over', async () => {
    const { clinic, patient } = await watchedPatient();

    await clinic.daysLater(3);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('opens an alert for a patient who has never sent one', async () => {
    const { clinic, patient } = await watchedPatient();

    await clinic.daysLater(4);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('counts from when the last reading was measured, not from when it arrived', async () => {
    const { clinic, patient } = await watchedPatient();
    await clinic.daysLater(3);
    await log(patient, { type: 'weight', value: 70, start: '2027-03-02T12:00:00Z' });

    await clinic.daysLater(2);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('does not come back the morning after it was resolved', async () => {
    const { clinic, patient } = await watchedPatient();
    await clinic.daysLater(4);
    await clinic.nurse.resolve(patient, (await clinic.nurse.alertsOf(patient))[0]);

    await clinic.daysLater(1);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ state: 'resolved' }]);
  });

  it('expects nothing before the first stage', async () => {
    const { clinic, patient } = await watchedPatient({ stageDay: -30 });

    await clinic.daysLater(4);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('does not count the wait for a start that is then brought forward', async () => {
    const { clinic, patient } = await watchedPatient({ stageDay: -30 });
    await clinic.daysLater(10);
    await clinic.nurse.changeStartDate(patient, '2027-03-12');

    await clinic.daysLater(1);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('counts from a stage move that came before the first stage was due', async () => {
    const { clinic, patient } = await watchedPatient({ stageDay: -30 });
    await clinic.nurse.moveStage(patient, firstWeek.id);

    await clinic.daysLater(4);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 3 }] }]);
  });

  it('does not count the days of a pause', async () => {
    const { clinic, patient } = await watchedPatient();
    await clinic.nurse.pause(patient);
    await clinic.daysLater(5);
    await clinic.nurse.resume(patient);

    await clinic.daysLater(1);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });
});
