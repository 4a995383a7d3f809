import { mostUrgentFirst } from '@mendalong/shared/rules/advice';
import { hasChoices } from '@mendalong/shared/rules/choices';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { isUpToDate, textsOf } from '@mendalong/shared/rules/translations';
import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { tidyDefinition } from '../drafts/tidyDefinition';
import { colonoscopy } from './colonoscopy/pathway';
import { heartFailure } from './heartFailure/pathway';
import { kneeReplacement } from './kneeReplacement/pathway';
import { idOf } from './parts';

const server = serverForTests();

async function patientOn(pathway) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  const brokenRules = async () =>
    mostUrgentFirst(await clinic.nurse.alertsOf(patient)).map(({ rule }) => rule);
  return { patient, brokenRules };
}

describe.each([kneeReplacement, heartFailure, colonoscopy])(
  'the starter $name',
  ({ name, treatment, definition: starter }) => {
    it('has Spanish words for every text', () => {
      const untranslated = textsOf({ name, treatment, definition: starter }).filter(
        ({ original, translation }) =>
          !isUpToDate(translation, original) || translation.text === original
      );

      expect(untranslated).toEqual([]);
    });

    it('has one assessment for any time', () => {
      expect(starter.assessments.filter(({ isAnyTime }) => isAnyTime)).toHaveLength(1);
    });

    it('has no hour in a title', () => {
      expect(starter.taskTemplates.filter(({ title }) => /\d(:\d\d| ?[ap]m)/.test(title))).toEqual(
        []
      );
    });

    it('gives every medicine to a patient whose options are unanswered', () => {
      expect(
        starter.taskTemplates.filter(({ kind, onlyFor }) => kind === 'medicine' && onlyFor)
      ).toEqual([]);
    });

    it('has a rule for every warning sign', () => {
      const unwatched = starter.assessments.flatMap(({ id, questions }) => {
        const watchedIds = starter.alertRules
          .filter(({ watch }) => watch.assessmentId === id)
          .flatMap(({ optionIds = [] }) => optionIds);
        const signs = questions.find((question) => question.id === idOf('question', 'signs'));
        return signs?.options.filter((sign) => !watchedIds.includes(sign.id)) ?? [];
      });

      expect(unwatched).toEqual([]);
    });

    it('says what to do wherever it gives advice', () => {
      expect(starter.alertRules.filter(({ advice, action }) => advice && !action)).toEqual([]);
    });

    it('names the choices that alert', () => {
      const byPoints = starter.alertRules.filter(
        ({ watch, optionIds }) => hasChoices(watchedBy(starter, watch).question) && !optionIds
      );

      expect(byPoints).toEqual([]);
    });

    it('requires an answer to each question with several choices', () => {
      const questions = starter.assessments.flatMap((assessment) => assessment.questions);

      expect(questions.filter(({ type, required }) => type === 'multi' && !required)).toEqual([]);
    });

    it('gives each task a kind', () => {
      expect(starter.taskTemplates.filter(({ kind }) => !kind)).toEqual([]);
    });

    it('is not changed by being saved', () => {
      expect(tidyDefinition(starter)).toEqual(starter);
    });

    it.each([
      { type: 'glucose', value: 27 },
      { type: 'blood_pressure', value: 178, value2: 140 },
      { type: 'blood_pressure', value: 70, value2: 45 },
      { type: 'heart_rate', value: 28 },
      { type: 'heart_rate', value: 220 },
    ])('raises a high alert, and says to call now, for $type of $value', async (reading) => {
      const { patient, brokenRules } = await patientOn(starter);

      await log(patient, reading);

      expect((await brokenRules())[0]).toMatchObject({ severity: 'high', action: 'call_now' });
    });
  }
);
