import { beforeEach, describe, expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  chestPain,
  fever,
  reportSymptoms,
  symptomPathway,
  symptomRule,
} from '#dev/testing/symptoms';
import { pain, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

it('sums up a long alert by the choices that raised it, and not by their points', async () => {
  const clinic = await openClinic(server, { pathway: symptomPathway(symptomRule) });
  const patient = await clinic.patient();
  for (const symptom of [chestPain, ...Array(5).fill(fever)]) {
    await reportSymptoms(patient, symptom);
    await clinic.daysLater(1);
  }

  const pages = pagesOf(await summaryOf(clinic.nurse, patient));

  expect(pages.join(' ')).toContain('6 times in all: Chest pain · Fever');
});

describe('an alert in the summary', () => {
  let clinic, patient;

  beforeEach(async () => {
    clinic = await openClinic(server);
    patient = await clinic.patient();
  });

  const summaryText = async (reader = clinic.nurse) =>
    pagesOf(await summaryOf(reader, patient)).join(' ');

  async function reportPain() {
    await patient.answer('Pain check', pain(9));
    return (await clinic.nurse.alertsOf(patient))[0];
  }

  it('says who saw it first and how soon, and who resolved it later', async () => {
    const colleague = await clinic.addStaff({ name: 'Sam Reyes' });
    const alert = await reportPain();
    await server.advance({ minutes: 23 });
    await clinic.nurse.acknowledge(patient, alert);
    await server.advance({ minutes: 300 });
    await colleague.resolve(patient, alert);

    expect(await summaryText()).toMatch(
      /Acknowledged by Nora Lindqvist .* first seen, after 23 min Resolved by Sam Reyes/
    );
  });

  it('does not call a step the first where earlier ones may be missing', async () => {
    await clinic.nurse.resolve(patient, await reportPain());
    await server.sql('update alerts set has_whole_history = false');

    const text = await summaryText();

    expect(text).toContain('Any earlier steps were not recorded.');
    expect(text).not.toContain('first seen');
  });

  it('keeps an added note out of the patient’s copy', async () => {
    const { id } = await reportPain();
    await clinic.nurse.post(`/enrolments/${patient.enrolmentId}/alerts/${id}/notes`, {
      note: 'Sounded low.',
    });

    expect(await summaryText()).toContain('Sounded low.');
    expect(await summaryText(patient)).not.toMatch(/Note added|Sounded/);
  });

  it('gives each value its own threshold once that has changed', async () => {
    const painCheck = await patient.assessment('Pain check');
    await reportPain();
    await clinic.nurse.put(`/enrolments/${patient.enrolmentId}/thresholds/${painRule.id}`, {
      threshold: 4,
    });
    await patient.sync(await patient.responseRecord(painCheck, pain(5)));

    expect(await summaryText()).toMatch(
      /your pain\? Value: 5 · Threshold: above 4 · .* Value: 9 · Threshold: above 7 · /
    );
  });

  it('gives both numbers of a blood pressure', async () => {
    await log(patient, { type: 'blood_pressure', value: 190, value2: 125 });

    expect(await summaryText()).toContain('above 180 mmHg Value: 190/125 mmHg');
  });

  it('gives adherence now beside the figure that raised it', async () => {
    await patient.skip('Ankle pumps');
    await clinic.nurse.acknowledge(patient, (await clinic.nurse.alertsOf(patient))[0]);
    await patient.complete('Ankle pumps');

    expect(await summaryText()).toMatch(
      /Adherence, 14 days Value: 0% · Threshold: below 60% · .* Latest: 100%/
    );
  });
});
