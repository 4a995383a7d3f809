import { indexStructureDefinitionBundle, validateResource } from '@medplum/core';
import { readJson } from '@medplum/definitions';
import { beforeEach, describe, expect, it } from 'vitest';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { kneeAnswers, kneeSurvey, surveyPathway } from '#dev/testing/scoredSurvey';
import { serverForTests } from '#dev/testing/serverForTests';

indexStructureDefinitionBundle(readJson('fhir/r4/profiles-types.json'));
indexStructureDefinitionBundle(readJson('fhir/r4/profiles-resources.json'));

const server = serverForTests();

let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: surveyPathway });
  patient = await clinic.patient();
});

const [painLevel, stiffness] = kneeSurvey.questions;
const faultyAnswers = { [painLevel.id]: 3.5, [stiffness.id]: 'quite' };

const answer = (answers) => patient.answer('Knee survey', answers);

describe('the summary', () => {
  const summary = async () =>
    pagesOf(await summaryOf(clinic.nurse, patient))
      .join(' ')
      .replace(/\s+/g, ' ');

  it('gives each time point’s change from the first', async () => {
    await answer(kneeAnswers(6));
    await clinic.daysLater(4);
    await answer(kneeAnswers(2));

    expect(await summary()).toContain('First week Mar 5, 2027 80 +40');
  });

  it('prints free text under its question', async () => {
    await answer(kneeAnswers(6, 'Behind the kneecap'));

    expect(await summary()).toContain('Where does it hurt? Behind the kneecap');
  });

  it.each([
    [faultyAnswers, 'Pain · No score: an answer that it needs is missing or has a fault'],
    [{ [painLevel.id]: 3 }, 'Stiffness · No score: too few of its questions were answered'],
  ])('says why a score was withheld', async (answers, why) => {
    await answer(answers);

    expect(await summary()).toContain(why);
  });
});

describe('the bundle', () => {
  async function exported(type) {
    const { entry } = await fhirBundleOf(clinic.nurse, patient);
    return entry
      .map(({ resource }) => resource)
      .filter(({ resourceType }) => resourceType === type);
  }

  it('has an Observation for each scale, with its time point', async () => {
    await answer(kneeAnswers(6));
    const component = [{ valueString: 'First days' }];

    expect(await exported('Observation')).toMatchObject([
      { code: { text: 'Knee survey: Pain' }, valueQuantity: { value: 40 }, component },
      { code: { text: 'Knee survey: Stiffness' }, valueQuantity: { value: 6 }, component },
    ]);
  });

  it('has free text as a string', async () => {
    await answer(kneeAnswers(6, 'Behind the kneecap'));

    const [{ item }] = await exported('QuestionnaireResponse');
    expect(item[2].answer).toEqual([{ valueString: 'Behind the kneecap' }]);
  });

  it('leaves out a question that was not asked', async () => {
    await answer(kneeAnswers(2));

    const [{ item }] = await exported('QuestionnaireResponse');
    expect(item.map(({ linkId }) => linkId)).toEqual([painLevel.id, stiffness.id]);
  });

  it('has faulty answers as they came', async () => {
    await answer(faultyAnswers);

    expect(await exported('QuestionnaireResponse')).toMatchObject([
      { item: [{ answer: [{ valueDecimal: 3.5 }] }, { answer: [{ valueString: 'quite' }] }] },
    ]);
  });

  it.each([
    ['sound', kneeAnswers(6, 'Behind the kneecap')],
    ['faulty', faultyAnswers],
  ])('is valid with %s answers', async (_kind, answers) => {
    await answer(answers);
    const resources = [
      ...(await exported('QuestionnaireResponse')),
      ...(await exported('Observation')),
    ];

    const issues = resources.flatMap((resource) => validateResource(resource));

    expect(issues.filter(({ severity }) => severity === 'error')).toEqual([]);
  });
});
