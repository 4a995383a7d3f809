import { addDays } from '@mendalong/shared/rules/calendar';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

async function patientOnDayFive() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: 5 });
  return { nurse: clinic.nurse, patient, today: await clinic.today() };
}

describe('a readmission', () => {
  it('is recorded without ending or pausing the episode', async () => {
    const { nurse, patient, today } = await patientOnDayFive();

    await nurse.recordReadmission(patient, today);

    expect(await nurse.detailOf(patient)).toMatchObject({
      readmittedOn: [today],
      status: 'active',
      isPaused: false,
    });
  });

  it('can be recorded after a discharge', async () => {
    const { nurse, patient, today } = await patientOnDayFive();
    await nurse.discharge(patient, 'completed');

    await nurse.recordReadmission(patient, today);

    expect((await nurse.detailOf(patient)).readmittedOn).toEqual([today]);
  });

  it('is not added by a discharge for that reason', async () => {
    const { nurse, patient } = await patientOnDayFive();

    await nurse.discharge(patient, 'readmitted');

    expect(await nurse.detailOf(patient)).toMatchObject({
      dischargeReason: 'readmitted',
      readmittedOn: [],
    });
  });

  it('is stored once when it is sent twice', async () => {
    const { nurse, patient, today } = await patientOnDayFive();

    await Promise.all([1, 2].map(() => nurse.recordReadmission(patient, today)));

    const history = await nurse.historyOf(patient);
    expect(history.filter(({ event }) => event.kind === 'readmitted')).toHaveLength(1);
  });

  it.each([
    [1, 'readmission_in_future'],
    [-5, 'readmission_before_start'],
  ])('is refused %i days from today, as %s', async (days, code) => {
    const { nurse, patient, today } = await patientOnDayFive();

    const reply = await nurse.recordReadmission(patient, addDays(today, days));

    expect(reply.body.code).toBe(code);
  });

  it('can be taken back, and the history keeps both steps', async () => {
    const { nurse, patient, today } = await patientOnDayFive();
    const admittedOn = addDays(today, -4);
    await nurse.recordReadmission(patient, admittedOn);

    await nurse.takeBackReadmission(patient, admittedOn);
    await nurse.takeBackReadmission(patient, admittedOn);

    expect((await nurse.detailOf(patient)).readmittedOn).toEqual([]);
    expect((await nurse.historyOf(patient)).slice(-2)).toMatchObject([
      { event: { kind: 'readmitted', admittedOn }, actorName: 'Nora Lindqvist' },
      { event: { kind: 'readmission_taken_back', admittedOn } },
    ]);
  });
});
