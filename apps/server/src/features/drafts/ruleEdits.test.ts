import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '../../../dev/testing/clinic';
import { addAuthor, oneTaskPathway } from '../../../dev/testing/publishing';
import { fastHeartRule } from '../../../dev/testing/readingRules';
import { serverForTests } from '../../../dev/testing/serverForTests';
import { painCheck, painQuestion, painRule } from '../../../dev/testing/testPathway';

const server = serverForTests();

let clinic;
let author;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: oneTaskPathway });
  author = await addAuthor(clinic);
});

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

  let patient;
  beforeEach(async () => {
    patient = await clinic.patient();
    await server.sql('update enrolments set thresholds = $1', [{ [painRule.id]: 9 }]);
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
