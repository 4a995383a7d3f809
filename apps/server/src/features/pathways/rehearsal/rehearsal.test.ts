import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { rehearse } from '#dev/people/pathwayAuthor';
import { log } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, oneTaskPathway, pumps } from '#dev/testing/publishing';
import {
  fastHeartRule,
  noWeightRule,
  pathwayWatching,
  weightGainRule,
} from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  chestPain,
  fever,
  reportSymptoms,
  symptomPathway,
  symptomRule,
  tiredness,
} from '#dev/testing/symptoms';
import { pain, painCheck, painQuestion, painRule } from '#dev/testing/testPathway';

const server = serverForTests();

it('counts the alerts that a lower threshold would have raised, and for whom', async () => {
  const clinic = await openClinic(server);
  const [sore, comfortable] = [await clinic.patient(), await clinic.patient()];
  await sore.answer('Pain check', pain(6));
  await comfortable.answer('Pain check', pain(5));
  await server.advance({ days: 1 });
  await sore.answer('Pain check', pain(7));

  const rehearsal = await rehearse(await addAuthor(clinic), { ...painRule, threshold: 5 });

  expect(rehearsal).toEqual({ alerts: 2, alertedPatients: 1, triedPatients: 2, patients: 2 });
});

it.each([
  [29, 1],
  [30, 0],
])('counts an answer of %i days ago %i times', async (days, alerts) => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).answer('Pain check', pain(6));
  await server.advance({ days });

  expect(await rehearse(await addAuthor(clinic), { ...painRule, threshold: 5 })).toMatchObject({
    alerts,
  });
});

it('scores past answers with the draft’s weights', async () => {
  const clinic = await openClinic(server);
  await (await clinic.patient()).answer('Pain check', pain(6));
  const author = await addAuthor(clinic);
  await author.edit({
    assessments: [{ ...painCheck, questions: [{ ...painQuestion, weight: 2 }] }],
  });

  const rehearsal = await rehearse(author, {
    watch: { kind: 'score', assessmentId: painCheck.id },
    operator: 'gt',
    threshold: 11,
  });

  expect(rehearsal.alerts).toBe(1);
});

it('counts the answers that include a picked choice', async () => {
  const clinic = await openClinic(server, { pathway: symptomPathway() });
  for (const symptom of [tiredness, tiredness, fever, chestPain]) {
    await reportSymptoms(await clinic.patient(), symptom);
  }
  const optionIds = [tiredness.id, chestPain.id];

  const rehearsal = await rehearse(await addAuthor(clinic), { ...symptomRule, optionIds });

  expect(rehearsal.alerts).toBe(3);
});

it('counts two rises in weight on one day as one alert', async () => {
  const clinic = await openClinic(server);
  await log(
    await clinic.patient(),
    { type: 'weight', value: 70, start: '2027-02-27T12:00:00Z' },
    { type: 'weight', value: 72.5, start: '2027-03-01T12:00:00Z' },
    { type: 'weight', value: 72.6 }
  );

  expect(await rehearse(await addAuthor(clinic), weightGainRule)).toMatchObject({ alerts: 1 });
});

it('counts days with no weight as the live rule did', async () => {
  const clinic = await openClinic(server, { pathway: pathwayWatching(noWeightRule) });
  const patient = await clinic.patient();
  await server.advance({ days: 2 });
  await log(patient, { type: 'weight', value: 70 });
  for (let day = 0; day < 8; day++) await server.advance({ days: 1 });

  const rehearsal = await rehearse(await addAuthor(clinic), noWeightRule);

  expect(rehearsal.alerts).toBe(2);
  expect(await server.sql('select id from alert_breaches')).toHaveLength(2);
});

it('leaves a quiet week between two adherence alerts', async () => {
  const clinic = await openClinic(server);
  await clinic.patient();
  await server.advance({ days: 10 });

  const rehearsal = await rehearse(await addAuthor(clinic), {
    watch: { kind: 'adherence' },
    operator: 'lt',
    threshold: 80,
  });

  expect(rehearsal.alerts).toBe(2);
});

it('refuses a rule that could not be published', async () => {
  const { admin, path } = await addAuthor(await openClinic(server));

  const reply = await admin.get(`${path}/rehearsal`, {
    kind: 'no_reading',
    type: 'weight',
    operator: 'eq',
    threshold: 999_999,
  });

  expect(reply.status).toBe(400);
});

it('counts a run from the response that would have opened its alert', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  for (const level of [8, 2, 8, 9]) {
    await patient.answer('Pain check', pain(level));
    await server.advance({ days: 1 });
  }

  expect((await rehearse(await addAuthor(clinic), { ...painRule, inARow: 2 })).alerts).toBe(1);
});

it('measures past readings from the target that the draft asks for', async () => {
  const clinic = await openClinic(server);
  await log(await clinic.patient(), { type: 'weight', value: 67 });
  const author = await addAuthor(clinic);
  await author.edit({
    targets: [{ id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: 70 }],
  });
  const watch = { kind: 'target', field: 'weight', direction: 'down' };

  expect((await rehearse(author, { watch, operator: 'gte', threshold: 2 })).alerts).toBe(1);
});

it.each([
  ['a missed task', { kind: 'task', templateId: pumps.id }],
  ['an unanswered assessment', { kind: 'unanswered', assessmentId: painCheck.id }],
])('counts %s on its third and sixth days', async (_idea, watch) => {
  const clinic = await openClinic(server, { pathway: oneTaskPathway });
  await clinic.patient();
  await server.advance({ days: 7 });

  const rehearsal = await rehearse(await addAuthor(clinic), {
    watch,
    operator: 'gte',
    threshold: 3,
  });

  expect(rehearsal.alerts).toBe(2);
});

it('tries only a patient’s latest 2,000 readings', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await log(patient, { type: 'heart_rate', value: 125, start: '2027-02-27T12:00:00Z' });
  await server.sql(
    `insert into measurements (enrolment_id, id, type, value, started_at, date, source, changed_at)
     select $1, gen_random_uuid(), 'heart_rate', 125, '2027-02-28T12:00Z', '2027-02-28', 'manual', now()
     from generate_series(1, 2000)`,
    [patient.enrolmentId]
  );

  expect(await rehearse(await addAuthor(clinic), fastHeartRule)).toMatchObject({ alerts: 1 });
});
