import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { libraryOf } from '#dev/people/reading';
import { log } from '#dev/people/readings';
import { planOf, previewOf } from '#dev/people/tailoring';
import { openClinic } from '#dev/testing/clinic';
import { fastHeartRule } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem, painCheck, taskTemplate, testPathway } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

const stoma = { id: randomUUID(), label: 'Has a stoma' };
const withStoma = { onlyFor: { match: 'any', optionIds: [stoma.id] } };
const withoutStoma = { onlyFor: { match: 'none', optionIds: [stoma.id] } };
const stomaRule = { ...fastHeartRule, ...withStoma, id: randomUUID(), threshold: 100 };
const otherRule = {
  ...fastHeartRule,
  ...withoutStoma,
  id: randomUUID(),
  threshold: 105,
  severity: 'medium',
};
const dryWeight = { id: randomUUID(), label: 'Dry weight', field: 'weight', defaultValue: 70 };

const pathway = {
  stages: testPathway.stages,
  options: [stoma],
  targets: [dryWeight],
  taskTemplates: [
    taskTemplate('Empty the bag', withStoma),
    taskTemplate('Eat fibre', withoutStoma),
  ],
  contentItems: [
    contentItem('Your stoma', withStoma),
    contentItem('Travel with a stoma', { ...withStoma, releaseDayOffset: 7 }),
    contentItem('Your bowels', withoutStoma),
  ],
  assessments: [{ ...painCheck, ...withStoma, title: 'Stoma check' }],
  alertRules: [stomaRule, otherRule],
};

const answering = (answer) => ({ action: 'answer_options', answers: { [stoma.id]: answer } });

async function answered(...answers) {
  const clinic = await openClinic(server, { pathway });
  const { nurse } = clinic;
  const patient = await clinic.patient();
  for (const answer of answers) await bodyOf(nurse.decide(patient, answering(answer)));
  return { clinic, nurse, patient };
}

async function givenTo(patient) {
  const { tasks, assessments } = await patient.today();
  return titlesOf([...tasks, ...assessments, ...(await libraryOf(patient))]);
}

async function alertsOnPulse({ nurse, patient }, value) {
  await log(patient, { type: 'heart_rate', value });
  return (await nurse.alertsOf(patient)).map(({ rule }) => rule.id).sort();
}

describe('an unanswered option', () => {
  it('gives neither side’s tasks, content or assessments', async () => {
    const { patient } = await answered();

    expect(await givenTo(patient)).toEqual([]);
  });

  it('applies both sides’ rules', async () => {
    expect(await alertsOnPulse(await answered(), 110)).toEqual([stomaRule.id, otherRule.id].sort());
  });

  it('is shown to staff with the tasks that wait for it', async () => {
    const { nurse, patient } = await answered();

    expect(await planOf(nurse, patient)).toMatchObject({
      options: [{ label: 'Has a stoma', answer: null }],
      tasks: [{ standing: 'awaits_answer' }, { standing: 'awaits_answer' }],
    });
  });
});

describe('an answer', () => {
  it('adds its side’s tasks, content and assessments', async () => {
    const { patient } = await answered(true);

    expect(await givenTo(patient)).toEqual(['Empty the bag', 'Stoma check', 'Your stoma']);
  });

  it('withdraws what an earlier answer gave, released content too', async () => {
    const { patient } = await answered(true, false);

    expect(await givenTo(patient)).toEqual(['Eat fibre', 'Your bowels']);
  });

  it('can be cleared again', async () => {
    const { patient } = await answered(true, null);

    expect(await givenTo(patient)).toEqual([]);
  });

  it('releases no later content of the other side', async () => {
    const { clinic, patient } = await answered(false);

    await clinic.daysLater(6);

    expect(titlesOf(await libraryOf(patient))).toEqual(['Your bowels']);
  });

  it('silences the other side’s rule', async () => {
    expect(await alertsOnPulse(await answered(false), 110)).toEqual([otherRule.id]);
  });

  it('leaves a built-in limit to cover what a silenced rule covered', async () => {
    const { nurse, patient } = await answered(false);

    await log(patient, { type: 'heart_rate', value: 170 });

    expect((await nurse.alertsOf(patient)).map(({ rule }) => rule.severity)).toContain('high');
  });

  it('leaves the other side’s rule out of the patient’s thresholds', async () => {
    const { nurse, patient } = await answered(true);

    const rules = await bodyOf(nurse.get(`/enrolments/${patient.enrolmentId}/thresholds`));

    const ids = rules.map(({ rule }) => rule.id);
    expect([ids.includes(stomaRule.id), ids.includes(otherRule.id)]).toEqual([true, false]);
  });

  it('is previewed with all that comes and goes, however far ahead', async () => {
    const { nurse, patient } = await answered(false);

    expect(await previewOf(nurse, patient, answering(true))).toMatchObject({
      tasks: [
        { title: 'Empty the bag', days: 7, before: null },
        { title: 'Eat fibre', days: 7, after: null },
      ],
      stops: [{ title: 'Your bowels' }],
      starts: [
        { title: 'Stoma check' },
        { title: 'Your stoma' },
        { title: 'Travel with a stoma', date: '2027-03-07' },
      ],
      startingRules: [{ rule: { id: stomaRule.id } }],
      stoppingRules: expect.arrayContaining([expect.objectContaining({ rule: otherRule })]),
    });
  });
});

describe('a target', () => {
  const setting = (value) => ({ action: 'set_target', field: 'weight', value });

  it.each([
    ['is set for one patient', [72.5], 72.5],
    ['is cleared', [72.5, null], null],
  ])('%s', async (_case, values, ownValue) => {
    const { nurse, patient } = await answered();

    for (const value of values) await nurse.decide(patient, setting(value));

    expect((await planOf(nurse, patient)).targets).toEqual([{ ...dryWeight, ownValue }]);
  });

  it('is refused where nobody could weigh it', async () => {
    const { nurse, patient } = await answered();

    const reply = await nurse.decide(patient, setting(7000));

    expect(reply.body.fields).toMatchObject([{ path: 'value' }]);
  });
});
