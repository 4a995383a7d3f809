import { expect, it } from 'vitest';
import { summaryOf } from '#dev/people/exports';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { fastHeartRule, pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const manyStepsRule = { ...fastHeartRule, watch: { kind: 'reading', field: 'steps' } };

async function summaryAfter(rule, entry) {
  const clinic = await openClinic(server, { pathway: pathwayWatching(rule) });
  const patient = await clinic.patient();
  await log(patient, { ...entry, date: '2027-03-01' });
  return pagesOf(await summaryOf(clinic.nurse, patient)).join(' ');
}

it('dates the breach of a pulse taken in Tokyo as its chart does', async () => {
  const pulse = { type: 'heart_rate', value: 140, start: '2027-02-28T22:00:00Z' };

  expect(await summaryAfter(fastHeartRule, pulse)).toMatch(
    /140 bpm · Mar 1, 2027 where measured \(5:00\sPM at the clinic\)/
  );
});

it('dates the breach of a day’s steps in Tokyo by that day, with no time', async () => {
  const steps = { type: 'steps', value: 900, start: '2027-02-28T15:00:00Z' };

  expect(await summaryAfter(manyStepsRule, steps)).toMatch(/900 steps · Mar 1, 2027 (?!where)/);
});
