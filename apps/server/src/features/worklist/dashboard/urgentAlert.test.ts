import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painCheck, painQuestion, testPathway } from '#dev/testing/testPathway';
import { randomUUID } from 'node:crypto';

const server = serverForTests();

const namesFor = async (staff) => (await staff.dashboard()).map((row) => row.name);
const urgentAlertFor = async (staff) => (await staff.dashboard())[0].urgentAlert;

async function patientInPain(clinic, name = 'Ada Byron') {
  const patient = await clinic.patient({ name });
  await patient.answer('Pain check', pain(9));
  return patient;
}

async function acknowledge({ nurse }, patient) {
  await nurse.acknowledge(patient, (await nurse.alertsOf(patient))[0]);
}

describe('among unacknowledged high alerts', () => {
  it('the longest wait comes first, even before a patient with more alerts', async () => {
    const clinic = await openClinic(server);
    await patientInPain(clinic, 'Ada Byron');
    await server.advance({ minutes: 5 });

    await (await patientInPain(clinic, 'Ben Ito')).skip('Ankle pumps');

    expect(await namesFor(clinic.nurse)).toEqual(['Ada Byron', 'Ben Ito']);
  });

  it('one that reopens goes behind those that are already waiting', async () => {
    const clinic = await openClinic(server);
    const ada = await patientInPain(clinic, 'Ada Byron');
    await acknowledge(clinic, ada);
    await patientInPain(clinic, 'Ben Ito');
    await clinic.daysLater(1);

    await ada.answer('Pain check', pain(10));

    expect(await namesFor(clinic.nurse)).toEqual(['Ben Ito', 'Ada Byron']);
  });
});

describe('a row’s alert', () => {
  it('is the most severe, though another is older and unacknowledged', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    await patient.skip('Ankle pumps');
    await patient.answer('Pain check', pain(9));

    await acknowledge(clinic, patient);

    expect(await urgentAlertFor(clinic.nurse)).toMatchObject({
      rule: { severity: 'high' },
      state: 'acknowledged',
    });
  });

  it('is the one that the patient’s own list of alerts begins with', async () => {
    const clinic = await openClinic(server);
    const patient = await patientInPain(clinic);
    await server.advance({ minutes: 5 });

    await log(patient, { type: 'blood_pressure', value: 190, value2: 90 });

    const [first, second] = await clinic.nurse.alertsOf(patient);
    expect(second.rule.severity).toBe('high');
    expect((await urgentAlertFor(clinic.nurse)).rule).toEqual(first.rule);
  });

  it('gives the latest breach, and has waited since the first', async () => {
    const clinic = await openClinic(server);
    const patient = await patientInPain(clinic);
    const [{ createdAt }] = await clinic.nurse.alertsOf(patient);
    await clinic.daysLater(1);

    await patient.answer('Pain check', pain(10));

    const { breaches, waitingSince } = await urgentAlertFor(clinic.nurse);
    expect(breaches).toMatchObject([{ value: 10 }]);
    expect(new Date(waitingSince)).toEqual(new Date(createdAt));
  });

  it('has waited only since it reopened', async () => {
    const clinic = await openClinic(server);
    const patient = await patientInPain(clinic);
    await acknowledge(clinic, patient);
    await clinic.daysLater(1);

    await patient.answer('Pain check', pain(10));

    const [{ history }] = await clinic.nurse.alertsOf(patient);
    const { waitingSince } = await urgentAlertFor(clinic.nurse);
    expect(Date.parse(waitingSince)).toBeCloseTo(Date.parse(history.at(-1).at), -4);
  });

  it('calls a question by the name of its key measure', async () => {
    const questions = [{ assessmentId: painCheck.id, questionId: painQuestion.id }];
    const keyMeasures = [{ id: randomUUID(), kind: 'question', name: 'Pain', questions }];
    const clinic = await openClinic(server, { pathway: { ...testPathway, keyMeasures } });

    await patientInPain(clinic);

    expect(await urgentAlertFor(clinic.nurse)).toMatchObject({ shortName: 'Pain' });
  });

  it('is left out once it is resolved', async () => {
    const clinic = await openClinic(server);
    const patient = await patientInPain(clinic);

    await clinic.nurse.resolve(patient, (await clinic.nurse.alertsOf(patient))[0]);

    expect(await urgentAlertFor(clinic.nurse)).toBeUndefined();
  });
});
