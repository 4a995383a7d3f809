import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import {
  followUpCheck,
  inPainQuestion,
  no,
  pathwayAsking,
  wordsQuestion,
  yes,
} from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painQuestion, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

const scaleOf = (name, { id }) => ({ id: randomUUID(), name, memberIds: [id], method: 'sum' });
const presence = scaleOf('Presence', inPainQuestion);
const strength = scaleOf('Strength', painQuestion);
const anyPainRule = {
  ...painRule,
  id: randomUUID(),
  watch: { ...painRule.watch, questionId: inPainQuestion.id },
  threshold: 0,
};
const pathway = pathwayAsking({ ...followUpCheck, scales: [presence, strength] }, [
  painRule,
  anyPainRule,
]);

async function answered(choice, others) {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  await patient.answer('Pain check', { [inPainQuestion.id]: choice.id, ...others });
  const [response] = await clinic.nurse.responsesOf(patient);
  const alerts = await clinic.nurse.alertsOf(patient);
  return { patient, response, ruleIds: alerts.map(({ rule }) => rule.id) };
}

describe('a pain of 9 that a change to "No" has hidden', () => {
  it('is not stored', async () => {
    const { response } = await answered(no, pain(9));

    expect(response.answers).toEqual({ [inPainQuestion.id]: no.id });
  });

  it('adds to no score', async () => {
    const { response } = await answered(no, pain(9));

    expect([response.score, response.scaleScores]).toEqual([0, { [presence.id]: 0 }]);
  });

  it('raises no alert', async () => {
    expect((await answered(no, pain(9))).ruleIds).toEqual([]);
  });

  it('brings no advice', async () => {
    const { patient } = await answered(no, pain(9));

    expect((await patient.today()).advice).toEqual([]);
  });
});

describe('a follow-up that was asked', () => {
  it('adds to the total', async () => {
    expect((await answered(yes, pain(9))).response.score).toBe(10);
  });

  it('raises its alert', async () => {
    expect((await answered(yes, pain(9))).ruleIds).toContain(painRule.id);
  });
});

describe.each([
  ['missing', {}],
  ['out of range', pain(-3)],
  ['of the wrong type', pain('Bad')],
])('a response with one answer %s', (_fault, faulty) => {
  it('is stored, without the scores that depend on that answer', async () => {
    const { response } = await answered(yes, faulty);

    expect([response.score, response.scaleScores]).toEqual([null, { [presence.id]: 1 }]);
  });

  it('raises the alert of its other answer', async () => {
    expect((await answered(yes, faulty)).ruleIds).toEqual([anyPainRule.id]);
  });
});

it('keeps free text as it was written', async () => {
  const { response } = await answered(no, { [wordsQuestion.id]: 'Dizzy.\nSince 3 o’clock.' });

  expect(response.answers[wordsQuestion.id]).toBe('Dizzy.\nSince 3 o’clock.');
});

describe.each([
  ['missing', {}],
  ['no choice of the question', { [inPainQuestion.id]: randomUUID() }],
])('a pain of 9 that follows an answer which is %s', (_fault, earlier) => {
  const afterFault = () =>
    answered(yes, { [inPainQuestion.id]: undefined, ...earlier, ...pain(9) });

  it('raises its alert', async () => {
    expect((await afterFault()).ruleIds).toEqual([painRule.id]);
  });

  it('is stored, with no score', async () => {
    const { response } = await afterFault();

    expect([response.answers[painQuestion.id], response.scaleScores]).toEqual([9, {}]);
  });
});
