import { beforeEach, describe, expect, it } from 'vitest';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let nurse, patient;
beforeEach(async () => {
  const clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
});

const summaryFor = async (reader) =>
  pagesOf(await summaryOf(reader, patient))
    .join(' ')
    .replace(/\s+/g, ' ');

async function resourceFor(reader, type) {
  const { entry } = await fhirBundleOf(reader, patient);
  return entry.find(({ resource }) => resource.resourceType === type).resource;
}

describe('a discharge reason', () => {
  it('can be given later, and the history has each step once', async () => {
    await nurse.discharge(patient);

    await nurse.correctReason(patient, 'withdrew');
    await nurse.correctReason(patient, 'withdrew');

    expect((await nurse.detailOf(patient)).dischargeReason).toBe('withdrew');
    expect((await nurse.historyOf(patient)).slice(-2).map(({ event }) => event)).toEqual([
      { kind: 'discharged' },
      { kind: 'discharge_reason_changed', reason: 'withdrew' },
    ]);
  });

  it('is refused while the episode is running', async () => {
    expect((await nurse.correctReason(patient, 'died')).body.code).toBe('not_discharged');
  });

  it('is in the summary, with any readmission', async () => {
    await nurse.recordReadmission(patient, '2027-03-01');
    await nurse.discharge(patient, 'transferred');

    const summary = await summaryFor(nurse);

    expect(summary).toMatch(/Reason for discharge.*Transferred/i);
    expect(summary).toContain('Readmitted to hospital on Mar 1, 2027');
  });

  it.each([
    ['completed', 'completed'],
    ['withdrew', 'revoked'],
  ])('of %s makes the FHIR care plan %s', async (reason, status) => {
    await nurse.discharge(patient, reason);

    expect((await resourceFor(nurse, 'CarePlan')).status).toBe(status);
  });
});

describe('a death', () => {
  beforeEach(() => nurse.discharge(patient, 'died'));

  it('marks the FHIR patient as deceased', async () => {
    expect((await resourceFor(nurse, 'Patient')).deceasedBoolean).toBe(true);
  });

  it('is not told by the copies that the patient’s account can take', async () => {
    const copies = [
      await summaryFor(patient),
      JSON.stringify(await fhirBundleOf(patient, patient)),
    ];

    expect(copies.join(' ')).not.toMatch(/died|deceased/i);
  });
});
