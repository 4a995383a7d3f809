import { builtInLimitsFor } from '@mendalong/shared/rules/builtInLimits';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  chestPain,
  fever,
  reportSymptoms,
  symptomPathway,
  symptomPointsRule,
  tiredness,
} from '#dev/testing/symptoms';

const server = serverForTests();

async function patientOn(pathway, rule) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  const path = `/enrolments/${patient.enrolmentId}/thresholds`;
  return {
    clinic,
    patient,
    set: (request) => clinic.nurse.put(`${path}/${rule.id}`, request),
    listed: async () => (await clinic.nurse.get(path)).body,
  };
}

const heartPatient = () => patientOn(pathwayWatching(fastHeartRule), fastHeartRule);

describe('a threshold for one patient', () => {
  it('judges their readings in place of the pathway’s', async () => {
    const { clinic, patient, set } = await heartPatient();
    await set({ threshold: 100 });

    await log(patient, { type: 'heart_rate', value: 110 });

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ rule: { threshold: 100 } }]);
  });

  it('leaves other patients with the pathway’s', async () => {
    const { clinic, set } = await heartPatient();
    const other = await clinic.patient();

    await set({ threshold: 100 });

    expect((await other.today()).rules[0].threshold).toBe(120);
  });

  it('can be returned to the pathway’s', async () => {
    const { patient, set } = await heartPatient();
    await set({ threshold: 100 });

    await set({ threshold: null });

    expect((await patient.today()).rules[0].threshold).toBe(120);
  });

  it('is refused where no reading could ever break it', async () => {
    const { set } = await heartPatient();

    expect((await set({ threshold: 1000 })).status).toBe(400);
  });

  it('takes no choices for a reading', async () => {
    const { set } = await heartPatient();

    expect((await set({ optionIds: [fever.id] })).body.fields).toMatchObject([
      { path: 'threshold' },
    ]);
  });
});

describe('a built-in limit', () => {
  const [slowPulse] = builtInLimitsFor([]);

  it('is listed unless a high rule of the pathway replaces it', async () => {
    const { listed } = await heartPatient();

    const onPulse = (await listed()).filter(({ rule }) => rule.watch.field === 'heart_rate');

    expect(onPulse).toMatchObject([{ rule: fastHeartRule }, { rule: slowPulse }]);
  });

  it('can be moved for one patient', async () => {
    const { clinic, patient, set } = await patientOn(pathwayWatching(), slowPulse);
    await set({ threshold: 35 });

    await log(patient, { type: 'heart_rate', value: 38 }, { type: 'heart_rate', value: 34 });

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ breaches: [{ value: 34 }] }]);
  });
});

describe('one patient’s rule on a question with choices', () => {
  const symptomPatient = () => patientOn(symptomPathway(symptomPointsRule), symptomPointsRule);

  it('refuses a bare number', async () => {
    const { set } = await symptomPatient();

    const reply = await set({ threshold: 1 });

    expect(reply.body.fields[0].reason).toMatch(/a number cannot be used/);
  });

  it.each([
    ['no choices', []],
    ['a choice that the question lacks', [randomUUID()]],
  ])('refuses %s', async (_name, optionIds) => {
    const { set } = await symptomPatient();

    expect((await set({ optionIds })).body.fields).toMatchObject([{ path: 'optionIds' }]);
  });

  it('alerts on a choice that staff ticked, whatever its points', async () => {
    const { clinic, patient, set } = await symptomPatient();
    await set({ optionIds: [tiredness.id, chestPain.id] });

    await reportSymptoms(patient, tiredness);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('raises nothing for a choice that staff unticked', async () => {
    const { clinic, patient, set } = await symptomPatient();
    await set({ optionIds: [chestPain.id] });

    await reportSymptoms(patient, fever);

    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('reaches their phone with the nearest comparison', async () => {
    const { patient, set } = await symptomPatient();
    const optionIds = [tiredness.id, chestPain.id];

    await set({ optionIds });

    expect((await patient.today()).rules[0]).toMatchObject({ optionIds, threshold: -1 });
  });

  it('can be returned to the pathway’s', async () => {
    const { set, listed } = await symptomPatient();
    await set({ optionIds: [chestPain.id] });

    await set({ optionIds: null });

    expect((await listed())[0].choices).toEqual(['Fever', 'Chest pain']);
  });
});
