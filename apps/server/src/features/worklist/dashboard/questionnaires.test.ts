import { describe, expect, it } from 'vitest';
import { updateRequest } from '#dev/people/correspondence';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { anyTimeCheck, checkAtPoints, pathwayAsking } from '#dev/testing/questionnaires';
import { serverForTests } from '#dev/testing/serverForTests';
import { stoma } from '#dev/testing/tailoredPathway';
import { firstWeek, gettingStronger, pain, painCheck } from '#dev/testing/testPathway';

const server = serverForTests();
const [firstDays, oneWeek] = checkAtPoints.timePoints;
const oneOff = { ...painCheck, repeat: null };
const weekly = { ...painCheck, repeat: { every: 'week', lastDay: 8 } };

/** The patient joins on 1 March, which is day 1 unless `stageDay` says otherwise. */
async function askedFor(assessment, stageDay) {
  const pathway = { ...pathwayAsking(assessment, []), taskTemplates: [], options: [stoma] };
  const clinic = await openClinic(server, { pathway });
  return { clinic, patient: await clinic.patient({ stageDay }) };
}

async function publish(clinic, assessment) {
  const author = await addAuthor(clinic);
  await author.editAndPublish({ ...pathwayAsking(assessment, []), options: [] });
  await server.advance({ minutes: 1 });
}

async function owed(clinic, questionnaire, narrowing) {
  const rows = await clinic.nurse.dashboard({ questionnaire, ...narrowing });
  return rows.map((row) => row.owed[0]);
}

describe('an open questionnaire', () => {
  it('names its time point and the days that are left', async () => {
    const { clinic } = await askedFor(checkAtPoints, 6);

    expect(await owed(clinic, 'open')).toMatchObject([
      { title: 'Pain check', timePoint: { name: '1 week', daysLeft: 2 }, isOverdue: false },
    ]);
  });

  it.each([
    ['time points', checkAtPoints],
    ['a weekly check', weekly],
    ['a daily check', painCheck],
  ])('is listed on just the days on which Today asks for it, with %s', async (_kind, check) => {
    const { clinic, patient } = await askedFor(check, 2);
    await patient.answer('Pain check', pain(2));

    for (const days of [0, 2, 2, 2, 1, 5, 1]) {
      await clinic.daysLater(days);
      expect(await owed(clinic, 'open')).toHaveLength((await patient.today()).assessments.length);
    }
  });

  it('leaves the list once it is answered', async () => {
    const { clinic, patient } = await askedFor(checkAtPoints, 6);

    await patient.answer('Pain check', pain(2));

    expect(await owed(clinic, 'open')).toEqual([]);
  });

  it('can be narrowed to one time point', async () => {
    const { clinic } = await askedFor(checkAtPoints, 2);
    await clinic.patient({ stageDay: 7 });

    expect(await owed(clinic, 'open', { timePointId: firstDays.id })).toMatchObject([
      { timePoint: { name: 'First days' } },
    ]);
  });

  it('is left out when another assessment is looked for', async () => {
    const { clinic } = await askedFor(painCheck);

    expect(await owed(clinic, 'open', { assessmentId: oneWeek.id })).toEqual([]);
  });

  it('is never one for any time', async () => {
    const { clinic } = await askedFor(anyTimeCheck);

    expect(await owed(clinic, 'open')).toEqual([]);
  });

  it('is not owed by someone who has not joined, is paused or is discharged', async () => {
    const { clinic, patient } = await askedFor(painCheck);
    await clinic.invite();
    await clinic.nurse.pause(patient);
    await clinic.nurse.discharge(await clinic.patient());

    expect(await owed(clinic, 'open', { search: 'Okafor' })).toEqual([]);
  });

  it('waits for the option that it depends on', async () => {
    const onlyFor = { match: 'any', optionIds: [stoma.id] };
    const { clinic, patient } = await askedFor({ ...painCheck, onlyFor });
    await clinic.patient();

    await clinic.nurse.decide(patient, { action: 'answer_options', answers: { [stoma.id]: true } });

    expect(await owed(clinic, 'open')).toHaveLength(1);
  });

  it('ends with a hold in another stage', async () => {
    const { clinic, patient } = await askedFor(painCheck);

    await clinic.nurse.moveStage(patient, gettingStronger.id);

    expect(await owed(clinic, 'open')).toEqual([]);
  });

  it('begins again with a move back to its stage', async () => {
    const { clinic, patient } = await askedFor(painCheck, 20);

    await clinic.nurse.moveStage(patient, firstWeek.id);

    expect(await owed(clinic, 'open')).toMatchObject([{ daysSinceDue: 0 }]);
  });

  it('follows a new start date', async () => {
    const { clinic, patient } = await askedFor(checkAtPoints);

    await clinic.nurse.changeStartDate(patient, '2027-02-22');

    expect(await owed(clinic, 'open')).toMatchObject([{ timePoint: { daysLeft: 0 } }]);
  });

  it('follows a publish', async () => {
    const { clinic } = await askedFor(checkAtPoints);

    await publish(clinic, painCheck);

    expect(await owed(clinic, 'open')).toMatchObject([{ timePoint: null }]);
  });
});

describe('an overdue questionnaire', () => {
  it.each([
    ['a one-off', oneOff],
    ['a weekly check', weekly],
  ])('is %s from the day after it was due', async (_kind, check) => {
    const { clinic } = await askedFor(check);
    await clinic.daysLater(1);
    await clinic.patient();

    expect(await owed(clinic, 'overdue')).toMatchObject([{ daysSinceDue: 1, isOverdue: true }]);
  });

  it('is never a daily check, whose turn ends with its day', async () => {
    const { clinic } = await askedFor(painCheck);

    await clinic.daysLater(2);

    expect(await owed(clinic, 'overdue')).toEqual([]);
  });

  it.each([
    ['is not a time point on its last day', 2, []],
    ['is a time point that closed unanswered', 3, [{ name: 'First days', daysLeft: -1 }]],
    ['gives way when the next point opens', 5, []],
    ['stays for 30 days', 37, [{ name: '1 week', daysLeft: -30 }]],
    ['goes after 30 days', 38, []],
  ])('%s', async (_idea, days, points) => {
    const { clinic } = await askedFor(checkAtPoints);

    await clinic.daysLater(days);

    expect((await owed(clinic, 'overdue')).map(({ timePoint }) => timePoint)).toEqual(points);
  });

  it('leaves the list when an answer from inside the window arrives late', async () => {
    const { clinic, patient } = await askedFor(checkAtPoints, 3);
    const record = await patient.answerRecord('Pain check', pain(2));
    await clinic.daysLater(1);

    await patient.sync(record);

    expect(await owed(clinic, 'overdue')).toEqual([]);
  });

  it('is not a window that closed before the patient joined', async () => {
    const { clinic } = await askedFor(checkAtPoints, 4);

    expect(await owed(clinic, 'overdue')).toEqual([]);
  });

  it('is not a window that went by during a pause', async () => {
    const { clinic, patient } = await askedFor(checkAtPoints);
    await clinic.nurse.pause(patient);
    await clinic.daysLater(3);

    await clinic.nurse.resume(patient);

    expect(await owed(clinic, 'overdue')).toEqual([]);
  });

  it('is listed again after a pause that began once it had closed', async () => {
    const { clinic, patient } = await askedFor(checkAtPoints);
    await clinic.daysLater(3);
    await clinic.nurse.pause(patient);

    await clinic.nurse.resume(patient);

    expect(await owed(clinic, 'overdue')).toHaveLength(1);
  });

  it('is not a window that a publish put in the past', async () => {
    const { clinic } = await askedFor(anyTimeCheck);
    await clinic.daysLater(3);

    await publish(clinic, checkAtPoints);

    expect(await owed(clinic, 'overdue')).toEqual([]);
  });
});

it('writes to those who owe a time point, and to nobody else', async () => {
  const { clinic, patient } = await askedFor(checkAtPoints, 6);
  await clinic.patient({ stageDay: 2 });
  const filter = { questionnaire: 'open', assessmentId: painCheck.id, timePointId: oneWeek.id };

  await clinic.nurse.post('/broadcasts', { ...updateRequest(), filter, patients: 1 });

  expect(await server.sql('select enrolment_id as id from updates')).toEqual([
    { id: patient.enrolmentId },
  ]);
});
