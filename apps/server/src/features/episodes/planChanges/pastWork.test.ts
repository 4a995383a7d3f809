import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { summaryOf } from '#dev/people/exports';
import { openClinic } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { noWeightRule } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';
import { gettingReady, pain, painCheck, taskTemplate, testPathway } from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

const baseline = {
  ...painCheck,
  id: randomUUID(),
  stageId: gettingReady.id,
  title: 'Baseline',
  dueDayOffset: -3,
  repeat: null,
};

let clinic;
let patient;

// Every test begins on 1 March.
async function joinOnDay(stageDay, parts = {}) {
  const pathway = { ...testPathway, assessments: [baseline, painCheck], ...parts };
  clinic = await openClinic(server, { pathway });
  patient = await clinic.patient({ stageDay });
}

const changeTo = (startDate) => bodyOf(clinic.nurse.changeStartDate(patient, startDate));
const previewOf = (startDate) =>
  bodyOf(clinic.nurse.get(`/enrolments/${patient.enrolmentId}/start-date/preview`, { startDate }));

async function missedDates() {
  const tasks = await clinic.nurse.tasksOf(patient);
  return tasks.filter(({ state }) => state === 'missed').map(({ dueDate }) => dueDate);
}

describe('a postponement that is recorded on day 4', () => {
  const NEW_DATE = '2027-03-22';
  let pumps;
  let medicine;

  // Of the six tasks so far, one is done and five are missed.
  beforeEach(async () => {
    await joinOnDay(1);
    await patient.complete('Ankle pumps');
    [pumps, medicine] = (await patient.today()).tasks;
    await clinic.daysLater(3);
  });

  it('says first which misses it will withdraw', async () => {
    expect((await previewOf(NEW_DATE)).withdrawnMisses).toEqual({
      count: 5,
      firstDate: '2027-03-01',
      lastDate: '2027-03-03',
    });
  });

  it('leaves only the work that was done', async () => {
    await changeTo(NEW_DATE);

    expect(await clinic.nurse.tasksOf(patient)).toMatchObject([{ state: 'done' }]);
  });

  it('corrects adherence at once', async () => {
    await changeTo(NEW_DATE);

    expect(await clinic.nurse.dashboard()).toMatchObject([{ adherencePct: 100 }]);
  });

  it('corrects Progress', async () => {
    await changeTo(NEW_DATE);

    expect((await patient.get('/progress')).body.completion).toMatchObject([
      { date: '2027-03-01', last: 100 },
    ]);
  });

  it('takes the misses out of the summary', async () => {
    await changeTo(NEW_DATE);

    const text = pagesOf(await summaryOf(clinic.nurse, patient)).join();
    expect(text.match(/Ankle pumps|Take your medicine/g)).toEqual(['Ankle pumps']);
  });

  it('still takes a tick that arrives late', async () => {
    await changeTo(NEW_DATE);

    await patient.sync(await patient.taskRecord(medicine));

    expect(await clinic.nurse.tasksOf(patient)).toMatchObject([
      { state: 'done' },
      { state: 'done' },
    ]);
  });

  it('makes no miss of an undo that arrives late', async () => {
    await changeTo(NEW_DATE);

    await patient.sync(await patient.taskRecord(pumps, { state: 'due' }));

    expect(await clinic.nurse.tasksOf(patient)).toEqual([]);
  });

  it('keeps the misses withdrawn when the new date moves again', async () => {
    await changeTo(NEW_DATE);

    await changeTo('2027-03-10');

    expect(await missedDates()).toEqual([]);
  });

  it('says which misses would return with the old date', async () => {
    await changeTo(NEW_DATE);

    expect((await previewOf('2027-03-01')).returningMisses).toMatchObject({ count: 5 });
  });
});

it('withdraws only one day’s misses when a real operation’s date is corrected by a day', async () => {
  await joinOnDay(1);
  await clinic.daysLater(12);
  const before = await missedDates();

  await changeTo('2027-03-02');

  expect(await missedDates()).toEqual(before.filter((date) => date !== '2027-03-01'));
});

it('keeps a miss of preparation, which was rightly asked for at the time', async () => {
  await joinOnDay(0);
  await clinic.daysLater(2);

  await changeTo('2027-03-22');

  expect(await missedDates()).toEqual(['2027-03-01']);
});

it('keeps a miss that the new date would have asked for on the same day', async () => {
  await joinOnDay(1, { taskTemplates: [taskTemplate('Weigh yourself', { dayFrom: -6 })] });
  await clinic.daysLater(1);

  await changeTo('2027-03-04');

  expect(await missedDates()).toEqual(['2027-03-01']);
});

it('withdraws a miss of preparation for an operation that had already happened', async () => {
  await joinOnDay(-3);
  await clinic.daysLater(1);

  await changeTo('2027-02-28');

  expect(await missedDates()).toEqual([]);
});

describe('a mistyped start date', () => {
  const TRUE_DATE = '2027-03-02';

  async function prepare() {
    await joinOnDay(0);
    await patient.complete('Pack your bag');
    await patient.answer('Baseline', pain(2));
  }

  async function wholeRecord() {
    const { passedOverTasks, adherencePct } = await clinic.nurse.detailOf(patient);
    const { assessments } = await patient.today();
    return {
      passedOverTasks,
      adherencePct,
      assessments,
      tasks: await clinic.nurse.tasksOf(patient),
      plan: await patient.plan(),
      library: await bodyOf(patient.get('/library')),
    };
  }

  it.each([
    ['a year late', 0, '2028-03-02'],
    ['a year late', 4, '2028-03-02'],
    ['a year early', 0, '2026-03-02'],
    ['a year early', 4, '2026-03-02'],
  ])(
    'that is %s, and put back %i days after day 0, leaves everything as it was',
    async (_slip, days, date) => {
      await prepare();
      await clinic.daysLater(days);
      const before = await wholeRecord();
      await changeTo(date);

      await changeTo(TRUE_DATE);

      expect(await wholeRecord()).toEqual(before);
    }
  );

  it('is not said to pass over finished work in the preview of putting it back', async () => {
    await prepare();
    await clinic.daysLater(4);
    await changeTo('2028-03-02');

    expect((await previewOf(TRUE_DATE)).passedOver).toEqual([]);
  });

  it('asks for no preparation again once it is corrected to the day that was meant', async () => {
    await prepare();
    await clinic.daysLater(4);
    await changeTo('2027-04-03');
    await clinic.daysLater(1);

    await changeTo('2027-03-03');

    expect(await wholeRecord()).toMatchObject({
      passedOverTasks: [],
      assessments: [{ title: 'Pain check' }],
    });
  });

  it('does not cost an answer that reached the server while it stood', async () => {
    await joinOnDay(0);
    const answer = await patient.answerRecord('Baseline', pain(2));
    await changeTo('2028-03-02');
    await patient.sync(answer);

    await changeTo(TRUE_DATE);

    expect(titlesOf((await patient.today()).assessments)).toEqual([]);
  });

  it('does not put off the alert about a missing reading', async () => {
    await joinOnDay(0, { taskTemplates: [], alertRules: [noWeightRule] });
    await clinic.daysLater(3);
    await changeTo('2028-03-02');
    await changeTo(TRUE_DATE);

    await clinic.daysLater(1);

    expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1);
  });
});
