import { textsOf } from '@mendalong/shared/rules/translations';
import { describe, expect, it } from 'vitest';
import { adviceOf } from '#dev/people/advice';
import { bodyOf } from '#dev/people/client';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { PathwayAuthor } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { liveWholeDay, originalsIn } from '#dev/testing/languages';
import { pagesOf } from '#dev/testing/pdfText';
import { serverForTests } from '#dev/testing/serverForTests';
import { colonoscopy } from './colonoscopy/pathway';
import { heartFailure } from './heartFailure/pathway';
import { kneeReplacement } from './kneeReplacement/pathway';

const server = serverForTests();

async function createFrom(starter, { name, treatment }) {
  const clinic = await openClinic(server);
  const admin = await clinic.addStaff({ role: 'admin' });
  // Retiring the clinic's own pathway frees its name.
  await admin.put(`/pathways/${clinic.pathwayId}/retirement`, { isRetired: true });
  return { clinic, author: await PathwayAuthor.create(admin, { starter, name, treatment }) };
}

// The test clock stands on 1 March 2027, so these are days 9, 9 and 1.
describe.each([
  ['kneeReplacement', kneeReplacement, '2027-02-21'],
  ['heartFailure', heartFailure, '2027-02-21'],
  ['colonoscopy', colonoscopy, '2027-03-01'],
])('a Spanish reader on %s', (starter, sample, startDate) => {
  const { name, definition } = sample;
  const wordsIn = (text, wordsOf) =>
    textsOf(sample)
      .map(wordsOf)
      .filter((words) => text.includes(words));

  async function liveOneDay() {
    const { clinic, author } = await createFrom(starter, sample);
    await bodyOf(author.publish({ isReviewed: true }));
    const patient = await clinic.patient({
      pathwayId: author.pathwayId,
      language: 'es',
      startDate,
      options: Object.fromEntries(definition.options.map(({ id }) => [id, true])),
    });
    return { nurse: clinic.nurse, patient, replies: await liveWholeDay(patient) };
  }

  it('gets no English in a whole day, advice included', async () => {
    const { patient, replies } = await liveOneDay();

    expect(await adviceOf(patient)).not.toHaveLength(0);
    expect(originalsIn(replies, name, definition)).toEqual([]);
  });

  it('gets no English in their own summary', async () => {
    const { patient } = await liveOneDay();

    const summary = await summaryOf(patient.withHeaders({ 'accept-language': 'es' }), patient);

    expect(wordsIn(pagesOf(summary).join(' '), ({ original }) => original)).toEqual([]);
  });

  it('leaves no Spanish in what the nurse reads', async () => {
    const { nurse, patient } = await liveOneDay();

    const replies = await Promise.all([
      nurse.dashboard(),
      nurse.detailOf(patient),
      nurse.historyOf(patient),
      nurse.alertsOf(patient),
      nurse.tasksOf(patient),
      nurse.notesOf(patient),
      nurse.responsesOf(patient),
      fhirBundleOf(nurse, patient),
    ]);

    expect(wordsIn(JSON.stringify(replies), ({ translation }) => translation.text)).toEqual([]);
  });
});

describe('a new pathway from a starter', () => {
  const untranslatedKeys = (draft) =>
    textsOf(draft).flatMap(({ key, translation }) => (translation ? [] : key));

  it('keeps both languages when it is created under the suggested Spanish words', async () => {
    const { author } = await createFrom('kneeReplacement', {
      name: 'Prótesis de rodilla',
      treatment: 'Artroplastia total de rodilla',
    });

    const draft = await author.draft();

    expect(draft).toMatchObject({ name: 'Knee replacement', treatment: 'Total knee replacement' });
    expect(untranslatedKeys(draft)).toEqual([]);
  });

  it('has a name and a treatment of its own still to translate', async () => {
    const { author } = await createFrom('kneeReplacement', { name: 'Hip', treatment: 'New hip' });

    expect(untranslatedKeys(await author.draft())).toEqual(['name', 'treatment']);
  });
});
