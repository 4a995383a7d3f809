import { builtInLimitsFor } from '@mendalong/shared/rules/builtInLimits';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway } from '#dev/testing/publishing';
import { fastHeartRule } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  chestPain,
  fever,
  reportSymptoms,
  symptomCheck,
  symptomPathway,
  symptomPointsRule,
  symptomRule,
  tiredness,
} from '#dev/testing/symptoms';
import { painCheck, painQuestion, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

let clinic;
let author;
let patient;

async function enrolOn(pathway) {
  clinic = await openClinic(server, { pathway });
  author = await addAuthor(clinic);
  patient = await clinic.patient();
}

function setOwn(rule, request) {
  const path = `/enrolments/${patient.enrolmentId}/thresholds/${rule.id}`;
  return bodyOf(clinic.nurse.put(path, request));
}

describe('Publishing a pathway, for a patient with a threshold of their own,', () => {
  const [none, severe] = ['None', 'Severe'].map((label, points) => ({
    id: randomUUID(),
    label,
    points,
  }));
  const rescaled = {
    assessments: [
      { ...painCheck, questions: [{ ...painQuestion, type: 'single', options: [none, severe] }] },
    ],
    alertRules: [{ ...painRule, threshold: 0 }],
  };

  beforeEach(async () => {
    await enrolOn(oneTaskPathway);
    await setOwn(painRule, { threshold: 9 });
  });

  it('keeps it when the rule’s threshold changes', async () => {
    await author.editAndPublish({ alertRules: [{ ...painRule, threshold: 6 }] });

    expect((await patient.today()).rules[0].threshold).toBe(9);
  });

  it('keeps it when the question is reworded', async () => {
    await author.editAndPublish({
      assessments: [{ ...painCheck, questions: [{ ...painQuestion, text: 'How sore are you?' }] }],
    });

    expect((await patient.today()).rules[0].threshold).toBe(9);
  });

  it('drops it when the rule comes to watch something else', async () => {
    await author.editAndPublish({ alertRules: [{ ...fastHeartRule, id: painRule.id }] });

    expect((await patient.today()).rules[0].threshold).toBe(120);
  });

  it('drops it when “above” becomes “below”', async () => {
    await author.editAndPublish({ alertRules: [{ ...painRule, operator: 'lt', threshold: 2 }] });

    expect((await patient.today()).rules[0].threshold).toBe(2);
  });

  it('still alerts once the question has a scale that never reaches it', async () => {
    await author.editAndPublish(rescaled);

    await patient.answer('Pain check', { [painQuestion.id]: severe.id });

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('says beforehand that it will be dropped', async () => {
    const { changes } = await author.edit(rescaled);

    expect(changes.at(-1)).toMatchObject({ kind: 'rule', droppedThresholds: 1 });
  });

  it('says so too where only the question was edited', async () => {
    const question = { ...painQuestion, type: 'number', unit: '', min: 0, max: 8 };

    const { changes } = await author.edit({
      assessments: [{ ...painCheck, questions: [question] }],
    });

    expect(changes.at(-1)).toMatchObject({ kind: 'rule', droppedThresholds: 1 });
  });
});

const fainting = { id: randomUUID(), label: 'Fainting', points: 1 };
const withFainting = [symptomCheck(tiredness, fever, chestPain, fainting)];
const alertingOn = (...options) => [{ ...symptomRule, optionIds: options.map(({ id }) => id) }];

describe('Publishing a pathway, for a patient with choices of their own,', () => {
  beforeEach(async () => {
    await enrolOn(symptomPathway(...alertingOn(chestPain)));
    await setOwn(symptomRule, { optionIds: [tiredness.id] });
  });

  it('keeps them when the advice changes', async () => {
    await author.editAndPublish({
      alertRules: [{ ...symptomRule, optionIds: [chestPain.id], action: 'emergency' }],
    });

    expect((await patient.today()).rules[0].optionIds).toEqual([tiredness.id]);
  });

  it('alerts on a choice that the rule has gained', async () => {
    await author.editAndPublish({ alertRules: alertingOn(fever, chestPain) });

    await reportSymptoms(patient, fever);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('alerts on a new choice of the question', async () => {
    await author.editAndPublish({
      assessments: withFainting,
      alertRules: alertingOn(chestPain, fainting),
    });

    await reportSymptoms(patient, fainting);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('drops them when one is removed from the question', async () => {
    await author.editAndPublish({ assessments: [symptomCheck(fever, chestPain)] });

    expect((await patient.today()).rules[0].optionIds).toEqual([chestPain.id]);
  });

  it('says beforehand that they will be dropped', async () => {
    const { changes } = await author.edit({ alertRules: alertingOn(fever, chestPain) });

    expect(changes).toMatchObject([{ kind: 'rule', droppedThresholds: 1 }]);
  });
});

it('says that a patient’s own number is dropped when a rule comes to name its choices', async () => {
  await enrolOn(symptomPathway(symptomPointsRule));
  await server.sql('update enrolments set thresholds = $1', [{ [symptomPointsRule.id]: 1 }]);

  const { changes } = await author.edit({ alertRules: [symptomRule] });

  expect(changes).toMatchObject([{ kind: 'rule', droppedThresholds: 1 }]);
});

describe('Editing a question whose choices a rule names', () => {
  beforeEach(() => enrolOn(symptomPathway(symptomRule)));

  it('points out a new choice on which no rule alerts', async () => {
    const { changes } = await author.edit({ assessments: withFainting });

    expect(changes.at(-1)).toMatchObject({ kind: 'rule', unwatchedChoices: ['Fainting'] });
  });

  it('cannot be published without one of those choices', async () => {
    const { problems } = await author.edit({ assessments: [symptomCheck(tiredness, fever)] });

    expect(problems).toMatchObject([{ problem: 'ruleChoiceRemoved' }]);
  });

  it('keeps the rule’s comparison in step with new points', async () => {
    const raised = [fever, chestPain].map((option) => ({ ...option, points: 5 }));

    const { definition } = await author.edit({ assessments: [symptomCheck(tiredness, ...raised)] });

    expect(definition.alertRules).toMatchObject([{ operator: 'gt', threshold: 4 }]);
  });
});

describe('For a patient whose built-in limit was moved, a draft', () => {
  const [slowPulse] = builtInLimitsFor([]);
  const replacement = { ...slowPulse, id: randomUUID(), threshold: 45 };

  beforeEach(async () => {
    await enrolOn(oneTaskPathway);
    await setOwn(slowPulse, { threshold: 35 });
  });

  it('says that replacing the limit drops their threshold', async () => {
    const { changes } = await author.edit({ alertRules: [painRule, replacement] });

    expect(changes.at(-1)).toMatchObject({
      id: slowPulse.id,
      change: 'removed',
      droppedThresholds: 1,
    });
  });

  it('says that it comes back with the limit', async () => {
    await author.editAndPublish({ alertRules: [painRule, replacement] });

    const { changes } = await author.edit({ alertRules: [painRule] });

    expect(changes).toContainEqual(
      expect.objectContaining({ id: slowPulse.id, change: 'added', restoredThresholds: 1 })
    );
  });
});
