import { beforeEach, describe, expect, it } from 'vitest';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { log, progressOf } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const drink = (value, start = '2027-03-01T14:00:00Z') => ({ type: 'fluid_in', value, start });

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

it('gives the phone every entry of a day that has more than it usually keeps', async () => {
  await log(patient, ...Array(16).fill(drink(100)), drink(300, '2027-02-28T14:00:00Z'));

  expect((await progressOf(patient)).recent).toHaveLength(16);
});

describe('with two drinks yesterday and one today', () => {
  beforeEach(async () => {
    await log(
      patient,
      drink(250, '2027-02-28T14:00:00Z'),
      drink(1200, '2027-02-28T20:00:00Z'),
      drink(300)
    );
  });

  async function observationsCoded(code) {
    const { entry } = await fhirBundleOf(clinic.nurse, patient);
    return entry
      .map(({ resource }) => resource)
      .filter((one) => one.code?.coding?.[0].code === code);
  }

  it('charts each day’s sum', async () => {
    expect((await progressOf(patient)).readings.fluid_in).toMatchObject([
      { last: 1450 },
      { last: 300 },
    ]);
  });

  it('counts days in the summary, since that is what it charts', async () => {
    const text = pagesOf(await summaryOf(clinic.nurse, patient)).join(' ');

    expect(text).toMatch(/Fluid in \(mL each day\)\s+Today so far 300 .* 2 days/);
  });

  it('exports each entry with its time', async () => {
    expect(await observationsCoded('9103-3')).toMatchObject([
      { effectiveDateTime: '2027-02-28T14:00:00.000Z', valueQuantity: { value: 250, code: 'mL' } },
      { valueQuantity: { value: 1200 } },
      { valueQuantity: { value: 300 } },
    ]);
  });

  it('exports each day’s total, and today’s as preliminary', async () => {
    expect(await observationsCoded('9108-2')).toMatchObject([
      { effectiveDateTime: '2027-02-28', status: 'final', valueQuantity: { value: 1450 } },
      { effectiveDateTime: '2027-03-01', status: 'preliminary', valueQuantity: { value: 300 } },
    ]);
  });
});
