import { beforeEach, describe, expect, it } from 'vitest';
import { fhirBundleOf } from '#dev/people/exports';
import { log, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

const night = { start: '2027-03-01T03:00:00.000Z', end: '2027-03-01T10:30:00.000Z', quality: 4 };

let clinic;
let patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

async function exported(resourceType) {
  const { entry } = await fhirBundleOf(clinic.nurse, patient);
  return entry.map(({ resource }) => resource).filter((one) => one.resourceType === resourceType);
}

const loinc = (code) => ({ coding: [{ system: 'http://loinc.org', code }] });
const ucum = (value, code) => ({ value, system: 'http://unitsofmeasure.org', code });

describe('FHIR export of observations', () => {
  it.each([
    ['oxygen', 97, '%', [{ code: '2708-6' }, { code: '59408-5' }]],
    ['joint_range', -5, 'deg', [{ system: 'http://snomed.info/sct', code: '364564000' }]],
  ])('codes %s of %d %s', async (type, value, unit, coding) => {
    await log(patient, { type, value });

    expect(await exported('Observation')).toMatchObject([
      { code: { coding }, valueQuantity: ucum(value, unit) },
    ]);
  });

  it.each([
    ['steps', { value: 6000 }, '41950-7', '/d', 'activity'],
    ['sleep', { value: 7.5, ...night }, '93832-4', 'h', 'activity'],
    ['heart_rate', { value: 72 }, '8867-4', '/min', 'vital-signs'],
    ['weight', { value: 71.4 }, '29463-7', 'kg', 'vital-signs'],
    ['glucose', { value: 101 }, '41653-7', 'mg/dL', 'laboratory'],
    ['temperature', { value: 37.5 }, '8310-5', 'Cel', 'vital-signs'],
  ])('codes %s with LOINC and UCUM', async (type, fields, code, unit, category) => {
    await log(patient, { type, ...fields });

    expect(await exported('Observation')).toMatchObject([
      {
        status: 'final',
        category: [{ coding: [{ code: category }] }],
        code: loinc(code),
        valueQuantity: ucum(fields.value, unit),
      },
    ]);
  });

  it('codes blood pressure as a panel of two components', async () => {
    await log(patient, { type: 'blood_pressure', value: 128, value2: 82 });

    expect(await exported('Observation')).toMatchObject([
      {
        code: loinc('85354-9'),
        component: [
          { code: loinc('8480-6'), valueQuantity: ucum(128, 'mm[Hg]') },
          { code: loinc('8462-4'), valueQuantity: ucum(82, 'mm[Hg]') },
        ],
      },
    ]);
  });

  it('calls an edited reading amended', async () => {
    const [weight] = await log(patient, { type: 'weight', value: 171.4 });
    await revise(patient, weight, { value: 71.4 });

    expect(await exported('Observation')).toMatchObject([{ status: 'amended' }]);
  });

  it('calls a reading final that was only saved again', async () => {
    const [weight] = await log(patient, { type: 'weight', value: 71.4 });
    await revise(patient, weight);

    expect(await exported('Observation')).toMatchObject([{ status: 'final' }]);
  });

  it('leaves out a deleted reading', async () => {
    const [weight] = await log(patient, { type: 'weight', value: 171.4 });
    await revise(patient, weight, { isDeleted: true });

    expect(await exported('Observation')).toEqual([]);
  });

  it('has a weighing once, though it came by Bluetooth and from a health store', async () => {
    await log(patient, { type: 'weight', value: 71.4, source: 'health_store' });
    await log(patient, { type: 'weight', value: 71.35, source: 'device' });

    expect(await exported('Observation')).toMatchObject([{ valueQuantity: { value: 71.35 } }]);
  });

  it('has one step total a day, so that the receiver cannot add two', async () => {
    await log(
      patient,
      { type: 'steps', value: 6000 },
      { type: 'steps', value: 4200, source: 'health_store' }
    );

    expect(await exported('Observation')).toMatchObject([
      { effectiveDateTime: '2027-03-01', valueQuantity: { value: 6000 } },
    ]);
  });

  it('gives a score as an observation derived from its response', async () => {
    await patient.answer('Pain check', pain(4));

    const [response] = await exported('QuestionnaireResponse');

    expect(await exported('Observation')).toMatchObject([
      {
        valueQuantity: ucum(4, '{score}'),
        derivedFrom: [{ reference: `QuestionnaireResponse/${response.id}` }],
      },
    ]);
  });
});
