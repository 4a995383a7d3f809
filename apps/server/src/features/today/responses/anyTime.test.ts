import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { anyTimeCheck, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

async function patientOn(pathway = pathwayAsking(anyTimeCheck)) {
  const clinic = await openClinic(server, { pathway });
  return { nurse: clinic.nurse, patient: await clinic.patient() };
}

async function report(patient, level) {
  const { anyTime } = await patient.today();
  await patient.sync(await patient.responseRecord(anyTime, pain(level)));
}

describe('the any-time assessment', () => {
  it('is never due', async () => {
    const { patient } = await patientOn();

    const days = [await patient.today(), ...(await patient.plan()).days];

    expect(days.flatMap(({ assessments }) => assessments)).toEqual([]);
  });

  it('can be answered twice in a day', async () => {
    const { nurse, patient } = await patientOn();

    await report(patient, 2);
    await server.advance({ minutes: 5 });
    await report(patient, 5);

    expect(await nurse.responsesOf(patient)).toMatchObject([{ score: 5 }, { score: 2 }]);
  });

  it('raises its alert during a pause', async () => {
    const { nurse, patient } = await patientOn();
    await nurse.pause(patient);

    await report(patient, 9);

    expect(await nurse.alertsOf(patient)).toMatchObject([{ rule: { severity: 'high' } }]);
  });

  it('is not offered after a discharge', async () => {
    const { nurse, patient } = await patientOn();

    await nurse.discharge(patient);

    expect((await patient.today()).anyTime).toBeNull();
  });

  it('is absent from a pathway that has none', async () => {
    const { patient } = await patientOn(testPathway);

    expect((await patient.today()).anyTime).toBeNull();
  });

  it('is the one that fits the patient’s options', async () => {
    const stoma = { id: randomUUID(), label: 'Has a stoma' };
    const assessments = [
      { ...anyTimeCheck, onlyFor: { match: 'none', optionIds: [stoma.id] } },
      {
        ...anyTimeCheck,
        id: randomUUID(),
        title: 'Stoma trouble',
        onlyFor: { match: 'any', optionIds: [stoma.id] },
      },
    ];
    const { nurse, patient } = await patientOn({ ...testPathway, options: [stoma], assessments });

    await nurse.decide(patient, { action: 'answer_options', answers: { [stoma.id]: true } });

    expect((await patient.today()).anyTime.title).toBe('Stoma trouble');
  });
});
