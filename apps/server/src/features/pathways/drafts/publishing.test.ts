import { beforeEach, describe, expect, it } from 'vitest';
import { libraryOf } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor, ice, oneTaskPathway, pumps, storedTasks } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  contentItem,
  firstWeek,
  gettingReady,
  gettingStronger,
  pain,
  painCheck,
  painQuestion,
  painRule,
} from '#dev/testing/testPathway';
import { titlesOf } from '#dev/testing/titles';

const server = serverForTests();

const reworded = { ...pumps, title: 'Foot circles' };

let clinic;
let author;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: oneTaskPathway });
  author = await addAuthor(clinic);
});

describe('Publishing a pathway', () => {
  it('is what changes a patient’s day, which a saved draft does not', async () => {
    const patient = await clinic.patient();

    await author.edit({ taskTemplates: [ice] });

    expect(titlesOf((await patient.today()).tasks)).toEqual(['Ankle pumps']);
  });

  it('adds, rewords and reorders the tasks still due today', async () => {
    const patient = await clinic.patient();

    await author.editAndPublish({ taskTemplates: [ice, reworded] });

    expect(titlesOf((await patient.today()).tasks)).toEqual(['Ice your knee', 'Foot circles']);
  });

  it('changes the coming days', async () => {
    const patient = await clinic.patient();

    await author.editAndPublish({ taskTemplates: [{ ...ice, dayFrom: 3, dayTo: 4 }] });

    expect((await patient.plan()).days.map((day) => day.tasks.length)).toEqual([
      0, 1, 1, 0, 0, 0, 0,
    ]);
  });

  it('leaves past tasks, answers and alerts exactly as they were', async () => {
    const patient = await clinic.patient({ stageDay: 6 });
    await patient.complete('Ankle pumps');
    await patient.answer('Pain check', pain(9));
    await clinic.daysLater(2);
    const { nurse } = clinic;
    const history = () =>
      Promise.all([nurse.tasksOf(patient), nurse.responsesOf(patient), nurse.alertsOf(patient)]);
    const before = await history();

    const lateAuthor = await addAuthor(clinic);
    await lateAuthor.editAndPublish({
      taskTemplates: [reworded, ice],
      assessments: [
        {
          ...painCheck,
          title: 'Comfort',
          questions: [{ ...painQuestion, text: 'Sore?', weight: 2 }],
        },
      ],
      alertRules: [{ ...painRule, threshold: 9, severity: 'low' }],
    });

    expect(before.map((list) => list.length)).toEqual([2, 1, 2]);
    expect(await history()).toEqual(before);
  });

  it('keeps the wording of a task that was done earlier today', async () => {
    const patient = await clinic.patient();
    await patient.complete('Ankle pumps');

    await author.editAndPublish({ taskTemplates: [reworded] });

    expect((await patient.today()).tasks).toMatchObject([{ title: 'Ankle pumps', state: 'done' }]);
  });

  it('withdraws a removed task, so that it is never missed', async () => {
    await clinic.patient();

    await author.editAndPublish({ taskTemplates: [] });
    await server.advance({ days: 1 });

    expect(await storedTasks(server)).toEqual([]);
  });

  it('does not ask again for a check-in that was answered today', async () => {
    const patient = await clinic.patient();
    await patient.answer('Pain check', pain(2));

    await author.editAndPublish({ assessments: [{ ...painCheck, title: 'Comfort' }] });

    expect((await patient.today()).assessments).toEqual([]);
  });

  it('releases a new article at once to patients who are past its day', async () => {
    const patient = await clinic.patient({ stageDay: 4 });

    await author.editAndPublish({
      contentItems: [contentItem('Bruising'), contentItem('Driving', { releaseDayOffset: 5 })],
    });

    expect(titlesOf(await libraryOf(patient))).toEqual(['Bruising']);
  });

  it('judges the next answer by the new rule', async () => {
    const patient = await clinic.patient();

    await author.editAndPublish({ alertRules: [{ ...painRule, threshold: 4 }] });
    await patient.answer('Pain check', pain(5));

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ rule: { threshold: 4 } }]);
  });

  it('keeps a tick that an offline phone made on a task that it removes', async () => {
    const patient = await clinic.patient();
    const [tomorrow] = (await patient.plan()).days;
    await author.editAndPublish({ taskTemplates: [] });
    await server.advance({ days: 1 });

    await patient.sync(await patient.taskRecord(tomorrow.tasks[0]));

    expect(await storedTasks(server)).toEqual([
      { date: '2027-03-02', title: 'Ankle pumps', state: 'done' },
    ]);
  });

  it('still alerts on an offline answer to a question that it removes', async () => {
    const patient = await clinic.patient();
    const record = await patient.responseRecord(await patient.assessment('Pain check'), pain(9));
    await author.editAndPublish({ assessments: [], alertRules: [] });

    await patient.sync(record);

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([{ subject: painQuestion.text }]);
  });

  it('replans more patients than fit in one cohort', async () => {
    await clinic.patient();
    await server.sql(
      `insert into enrolments (provider_id, patient_id, pathway_id, assigned_staff_id, status, start_date,
                               created_at, joined_at, planned_through, planned_version_id)
       select provider_id, patient_id, pathway_id, assigned_staff_id, status, start_date - days,
              created_at, joined_at, planned_through, planned_version_id
       from enrolments, generate_series(1, 600) as days`
    );

    await author.editAndPublish({ taskTemplates: [{ ...ice, dayTo: 1000 }] });

    expect(titlesOf(await storedTasks(server))).toEqual(Array(601).fill('Ice your knee'));
  });

  it('moves patients on the dashboard when a stage begins earlier', async () => {
    await clinic.patient({ stageDay: 6 });

    await author.editAndPublish({
      stages: [gettingReady, firstWeek, { ...gettingStronger, startDayOffset: 5 }],
    });
    await server.messages();

    expect(await clinic.nurse.dashboard({ stageId: gettingStronger.id })).toHaveLength(1);
  });
});
