import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painCheck, painQuestion, painRule, testPathway } from '#dev/testing/testPathway';

const server = serverForTests();

const scoreRule = { ...painRule, watch: { kind: 'score', assessmentId: painCheck.id } };
const outOfFive = {
  assessments: [{ ...painCheck, questions: [{ ...painQuestion, weight: 0.5 }] }],
  alertRules: [{ ...scoreRule, threshold: 3.5 }],
};

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...testPathway, alertRules: [scoreRule] } });
  patient = await clinic.patient();
});

async function alertsOnOfflineAnswer(level, publishedMeanwhile) {
  const record = await patient.responseRecord(await patient.assessment('Pain check'), pain(level));
  await (await addAuthor(clinic)).editAndPublish(publishedMeanwhile);
  await patient.sync(record);
  return clinic.nurse.alertsOf(patient);
}

describe('an answer that an earlier version scored', () => {
  it('is not judged by a rule for the new scale', async () => {
    expect(await alertsOnOfflineAnswer(4, outOfFive)).toEqual([]);
  });

  it('is judged by its own version’s rule', async () => {
    expect(await alertsOnOfflineAnswer(8, outOfFive)).toMatchObject([{ rule: { threshold: 7 } }]);
  });

  it.each([
    ['tightened', [{ ...scoreRule, threshold: 3 }]],
    ['new', [scoreRule, { ...painRule, id: randomUUID(), threshold: 3 }]],
  ])('is judged by a %s rule where the scoring is the same', async (_how, alertRules) => {
    expect(await alertsOnOfflineAnswer(4, { alertRules })).toMatchObject([
      { rule: { threshold: 3 } },
    ]);
  });

  it('raises one alert where it breaks both versions of a rule', async () => {
    const alertRules = [{ ...scoreRule, threshold: 3 }];

    expect(await alertsOnOfflineAnswer(8, { alertRules })).toMatchObject([
      { rule: { threshold: 3 } },
    ]);
  });
});
