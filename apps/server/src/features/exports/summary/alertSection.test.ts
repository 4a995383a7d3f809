import { expect, it } from 'vitest';
import { summaryOf } from '../../../../dev/people/exports';
import { openClinic } from '../../../../dev/testing/clinic';
import { pagesOf } from '../../../../dev/testing/pdfText';
import { serverForTests } from '../../../../dev/testing/serverForTests';
import {
  chestPain,
  fever,
  reportSymptoms,
  symptomPathway,
  symptomRule,
} from '../../../../dev/testing/symptoms';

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
