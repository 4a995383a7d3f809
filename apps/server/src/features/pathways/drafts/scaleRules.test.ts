import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { rehearse } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain, painCheck, painQuestion, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

const comfort = {
  id: randomUUID(),
  name: 'Comfort',
  memberIds: [painQuestion.id],
  method: 'mean',
  transform: { times: -10, plus: 100 },
};
const watch = { kind: 'score', assessmentId: painCheck.id, scaleId: comfort.id };
const rule = { ...painRule, watch, operator: 'lt', threshold: 30 };
const pathway = {
  ...oneTaskPathway,
  assessments: [{ ...painCheck, scales: [comfort] }],
  alertRules: [rule],
};

it('rehearses a rule on a scale with that scale’s scores', async () => {
  const clinic = await openClinic(server, { pathway });
  await (await clinic.patient()).answer('Pain check', pain(6));
  await (await clinic.patient()).answer('Pain check', pain(5));

  expect(await rehearse(await addAuthor(clinic), { ...rule, threshold: 50 })).toMatchObject({
    alerts: 1,
  });
});

it('judges a scale by the patient’s own threshold', async () => {
  const clinic = await openClinic(server, { pathway });
  const patient = await clinic.patient();
  await clinic.nurse.put(`/enrolments/${patient.enrolmentId}/thresholds/${rule.id}`, {
    threshold: 50,
  });

  await patient.answer('Pain check', pain(6));

  expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ rule: { threshold: 50 } }]);
});

it('names a rule whose scale has been removed', async () => {
  const author = await addAuthor(await openClinic(server, { pathway }));

  await author.edit({ assessments: [painCheck] });

  expect((await author.draft()).problems).toMatchObject([
    { id: rule.id, problem: 'ruleScaleRemoved' },
  ]);
});
