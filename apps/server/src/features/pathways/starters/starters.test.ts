import { NONE_OF_THESE_ID } from '@mendalong/shared/contracts/questions';
import { mostUrgentFirst } from '@mendalong/shared/rules/advice';
import { hasChoices } from '@mendalong/shared/rules/choices';
import { watchedBy } from '@mendalong/shared/rules/pathwayParts';
import { describe, expect, it } from 'vitest';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { tidyDefinition } from '../drafts/tidyDefinition';
import { starters } from './starters';

const server = serverForTests();

async function patientOn(pathway) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  const brokenRules = async () =>
    mostUrgentFirst(await clinic.nurse.alertsOf(patient)).map(({ rule }) => rule);
  return { patient, brokenRules };
}

describe.each(['kneeReplacement', 'heartFailure'])('the %s starter', (name) => {
  const starter = starters[name];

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
});

describe('the knee starter’s red flags', () => {
  const checkIn = starters.kneeReplacement.assessments.find(
    ({ dueDayOffset }) => dueDayOffset === 1
  );
  const [pain, wound, redFlags] = checkIn.questions;
  const [fever, calf, chestPain] = redFlags.options;

  it.each([
    ['chest pain', ['emergency'], [chestPain.id]],
    ['a fever and a painful calf', ['call_now'], [fever.id, calf.id]],
    ['none of them', [], [NONE_OF_THESE_ID]],
  ])('answer %s with %j', async (_name, actions, chosenIds) => {
    const { patient, brokenRules } = await patientOn(starters.kneeReplacement);

    await patient.answer(checkIn.title, {
      [pain.id]: 2,
      [wound.id]: wound.options[0].id,
      [redFlags.id]: chosenIds,
    });

    expect((await brokenRules()).map(({ action }) => action)).toEqual(actions);
  });
});
