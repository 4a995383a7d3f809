import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { PathwayAuthor } from '../../../dev/people/pathwayAuthor';
import { libraryOf } from '../../../dev/people/reading';
import { openClinic } from '../../../dev/testing/clinic';
import { fastHeartRule } from '../../../dev/testing/readingRules';
import { serverForTests } from '../../../dev/testing/serverForTests';
import {
  contentItem,
  firstWeek,
  gettingReady,
  gettingStronger,
  pain,
  painCheck,
  painQuestion,
  painRule,
  taskTemplate,
} from '../../../dev/testing/testPathway';
import { VersionsRepository } from '../pathways/versions.repository';

const server = serverForTests();

const pumps = taskTemplate('Ankle pumps');
const reworded = { ...pumps, title: 'Foot circles' };
const ice = taskTemplate('Ice your knee');
const pathway = {
  stages: [gettingReady, firstWeek, gettingStronger],
  contentItems: [],
  taskTemplates: [pumps],
  assessments: [painCheck],
  alertRules: [painRule],
};
const withoutLastStage = { stages: [gettingReady, firstWeek] };

const titles = (items) => items.map((item) => item.title);

let clinic;
let author;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway });
  author = await newAuthor();
});

async function newAuthor() {
  return new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), clinic.pathwayId);
}

/** As when the server stops between a publication and the job that follows it. */
function publishWithoutItsJob(lists) {
  const { app, database, clock } = server.running;
  return database.transaction((tx) =>
    app.get(VersionsRepository).publish(tx, clinic.pathwayId, { ...pathway, ...lists }, clock.now())
  );
}

/** Read from the database, because any request for a patient would bring them up to date. */
async function storedTasks() {
  await server.messages();
  return server.sql(
    `select due_date as date, task ->> 'title' as title, task ->> 'state' as state from visible_tasks order by 1, 2`
  );
}

describe('Publishing a pathway', () => {
  it('is what changes a patient’s day, which a saved draft does not', async () => {
    const patient = await clinic.patient();

    await author.edit({ taskTemplates: [ice] });

    expect(titles((await patient.today()).tasks)).toEqual(['Ankle pumps']);
  });

  it('adds, rewords and reorders the tasks still due today', async () => {
    const patient = await clinic.patient();

    await author.editAndPublish({ taskTemplates: [ice, reworded] });

    expect(titles((await patient.today()).tasks)).toEqual(['Ice your knee', 'Foot circles']);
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

    await (
      await newAuthor()
    ).editAndPublish({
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

    expect(await storedTasks()).toEqual([]);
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

    expect(titles(await libraryOf(patient))).toEqual(['Bruising']);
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

    expect(await storedTasks()).toEqual([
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

  it('loses no tick that is synced at the same moment', async () => {
    const patient = await clinic.patient();
    const tick = await patient.taskRecord(await patient.task('Ankle pumps'));
    await author.edit({ taskTemplates: [ice] });

    await Promise.all([author.publish(), patient.sync(tick)]);

    expect(await storedTasks()).toMatchObject([
      { title: 'Ankle pumps', state: 'done' },
      { title: 'Ice your knee', state: 'due' },
    ]);
  });

  it('makes no new task missed on days that the midnight job had yet to plan', async () => {
    await clinic.patient();
    await server.setClock('2027-03-03T15:00:00Z');

    await (await newAuthor()).editAndPublish({ taskTemplates: [ice] });

    expect(await storedTasks()).toEqual([
      { date: '2027-03-01', title: 'Ankle pumps', state: 'missed' },
      { date: '2027-03-02', title: 'Ankle pumps', state: 'missed' },
      { date: '2027-03-03', title: 'Ice your knee', state: 'due' },
    ]);
  });

  it('comes to the same day whether it or the midnight job is first', async () => {
    await clinic.patient();
    await server.setClock('2027-03-02T00:00:05-05:00');
    const lateAuthor = await newAuthor();
    await lateAuthor.edit({ taskTemplates: [ice] });

    await Promise.all([lateAuthor.publish(), server.advance({ seconds: 1 })]);
    await server.advance({ minutes: 1 });

    expect(await storedTasks()).toEqual([
      { date: '2027-03-01', title: 'Ankle pumps', state: 'missed' },
      { date: '2027-03-02', title: 'Ice your knee', state: 'due' },
    ]);
  });

  it('reaches a patient who asks before its job does', async () => {
    const patient = await clinic.patient();

    await publishWithoutItsJob({ taskTemplates: [ice] });

    expect(titles((await patient.today()).tasks)).toEqual(['Ice your knee']);
  });

  it('is finished within a minute if its job is lost', async () => {
    await clinic.patient();
    await publishWithoutItsJob({ taskTemplates: [ice] });

    await server.advance({ minutes: 1 });

    expect(titles(await storedTasks())).toEqual(['Ice your knee']);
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

    expect(titles(await storedTasks())).toEqual(Array(601).fill('Ice your knee'));
  });

  it('moves patients on the dashboard when a stage begins earlier', async () => {
    await clinic.patient({ stageDay: 6 });

    await author.editAndPublish({
      stages: [gettingReady, firstWeek, { ...gettingStronger, startDayOffset: 5 }],
    });
    await server.messages();

    expect(await clinic.nurse.dashboard({ stageId: gettingStronger.id })).toHaveLength(1);
  });

  it('is refused while the draft has a problem', async () => {
    await author.edit({ taskTemplates: [{ ...pumps, dayTo: 0 }] });

    expect(await author.publish()).toMatchObject({
      status: 409,
      body: { code: 'draft_has_problems' },
    });
  });

  it('is refused if a patient has been moved into a stage that the draft removes', async () => {
    await author.edit(withoutLastStage);
    await clinic.nurse.moveStage(await clinic.patient(), gettingStronger.id);

    expect((await author.publish()).body.code).toBe('draft_has_problems');
  });

  it('and a move into a stage that it removes never both succeed', async () => {
    const patient = await clinic.patient();
    const { revision } = await author.edit(withoutLastStage);

    const replies = await Promise.all([
      author.admin.post(`${author.path}/publish`, { revision }),
      clinic.nurse.moveStage(patient, gettingStronger.id),
    ]);

    expect(replies.filter((reply) => reply.status < 400)).toHaveLength(1);
  });

  it('is refused if the draft has changed since it was reviewed', async () => {
    const { revision } = await author.edit({ taskTemplates: [reworded] });
    await author.edit({ alertRules: [] });

    expect((await author.publish({ revision })).body.code).toBe('draft_changed');
  });

  it('is refused when nothing has changed', async () => {
    expect((await author.publish()).body.code).toBe('nothing_to_publish');
  });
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

    expect((await patient.today()).rules).toMatchObject([{ threshold: 9 }]);
  });

  it('keeps it when the question is reworded', async () => {
    await author.editAndPublish({
      assessments: [{ ...painCheck, questions: [{ ...painQuestion, text: 'How sore are you?' }] }],
    });

    expect((await patient.today()).rules).toMatchObject([{ threshold: 9 }]);
  });

  it('drops it when the rule comes to watch something else', async () => {
    await author.editAndPublish({ alertRules: [{ ...fastHeartRule, id: painRule.id }] });

    expect((await patient.today()).rules).toMatchObject([{ threshold: 120 }]);
  });

  it('drops it when “above” becomes “below”', async () => {
    await author.editAndPublish({ alertRules: [{ ...painRule, operator: 'lt', threshold: 2 }] });

    expect((await patient.today()).rules).toMatchObject([{ threshold: 2 }]);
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
