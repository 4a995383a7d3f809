import { beforeEach, describe, expect, it } from 'vitest';
import { mp4Of, PathwayAuthor, uploadVideo } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import {
  contentItem,
  firstWeek,
  gettingReady,
  painQuestion,
  taskTemplate,
  testPathway,
} from '#dev/testing/testPathway';

const server = serverForTests();

let clinic;
let admin;
let author;
beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
  author = new PathwayAuthor(admin, clinic.pathwayId);
});

const offeredNames = async () => (await clinic.nurse.get('/pathways')).body.map(({ name }) => name);
const strangerAdmin = async () => (await openClinic(server)).addStaff({ role: 'admin' });

describe('a draft', () => {
  it('says what it changes, and for how many patients', async () => {
    await clinic.patient();
    const [bag, pumps, ...others] = testPathway.taskTemplates;

    const draft = await author.edit({
      taskTemplates: [bag, { ...pumps, dayTo: 5 }, ...others, taskTemplate('Ice your knee')],
      alertRules: [],
    });

    expect(draft).toMatchObject({
      patients: 1,
      changes: [
        { kind: 'task', title: 'Ankle pumps', change: 'changed' },
        { kind: 'task', title: 'Ice your knee', change: 'added' },
        { kind: 'rule', title: painQuestion.text, change: 'removed' },
      ],
    });
  });

  it('has no changes once they are undone', async () => {
    await author.edit({ alertRules: [] });

    await author.edit(testPathway);

    expect((await admin.get('/pathways/drafts')).body).toMatchObject([{ hasChanges: false }]);
  });

  it('takes only one of two saves made on the same revision', async () => {
    const draft = await author.draft();

    const replies = await Promise.all(
      ['Knee', 'New knee'].map((name) => author.save({ ...draft, name }))
    );

    expect(replies.map((reply) => reply.status).sort()).toEqual([204, 409]);
  });

  it('puts its stages in the order of their first days', async () => {
    const { definition } = await author.edit({ stages: [firstWeek, gettingReady] });

    expect(definition.stages).toEqual([gettingReady, firstWeek]);
  });

  it('renames the pathway only once it is published', async () => {
    await author.edit({}, { name: 'New knee' });
    const before = await offeredNames();

    await author.publish();

    expect([before, await offeredNames()]).toEqual([['Knee replacement'], ['New knee']]);
  });

  it('goes back to the published version when it is discarded', async () => {
    const { revision } = await author.edit({ taskTemplates: [] });

    await admin.post(`${author.path}/discard`, { revision });

    expect((await author.draft()).definition).toEqual(testPathway);
  });

  it('takes its pathway with it if that was never published', async () => {
    const hip = await PathwayAuthor.create(admin);

    await admin.post(`${hip.path}/discard`, await hip.draft());

    expect((await admin.get(`${hip.path}/draft`)).status).toBe(404);
  });

  it('holds a hundred long articles', async () => {
    const contentItems = Array.from({ length: 100 }, () =>
      contentItem('Long', { body: 'a'.repeat(20_000) })
    );

    expect((await author.edit({ contentItems })).definition.contentItems).toHaveLength(100);
  });

  it.each([
    ['The same item is listed twice.', { stages: [firstWeek, firstWeek] }],
    ['a character that cannot be saved', { stages: [{ ...firstWeek, name: 'First\ud800' }] }],
    [
      'up to 30 stages, 200 tasks',
      { taskTemplates: Array.from({ length: 201 }, () => taskTemplate('Walk')) },
    ],
  ])('is refused with "%s"', async (reason, lists) => {
    const reply = await author.save({
      ...(await author.draft()),
      definition: { ...testPathway, ...lists },
    });

    expect(reply).toMatchObject({ status: 400, body: { reason: expect.stringContaining(reason) } });
  });

  it('cannot use another provider’s video', async () => {
    const {
      body: { mediaId },
    } = await uploadVideo(await strangerAdmin(), mp4Of(100));

    const draft = await author.edit({
      contentItems: [contentItem('Heel slides', { kind: 'video', mediaId })],
    });

    expect(draft.problems).toMatchObject([{ title: 'Heel slides', problem: 'videoFileUnknown' }]);
  });

  it('is closed to a nurse', async () => {
    expect((await clinic.nurse.get(`${author.path}/draft`)).status).toBe(403);
  });

  it('does not exist for another provider’s administrator', async () => {
    const stranger = await strangerAdmin();
    const { path } = author;
    const draft = await author.edit({ alertRules: [] });

    const replies = await Promise.all([
      stranger.get(`${path}/draft`),
      stranger.get(`${path}/rehearsal`, { kind: 'adherence', operator: 'lt', threshold: 50 }),
      stranger.put(`${path}/draft`, draft),
      stranger.put(`${path}/retirement`, { isRetired: true }),
      ...['publish', 'discard', 'duplicate'].map((action) =>
        stranger.post(`${path}/${action}`, draft)
      ),
    ]);

    expect(replies.map((reply) => reply.status)).toEqual(Array(7).fill(404));
  });
});

describe('a retired pathway', () => {
  const setRetired = (isRetired) => admin.put(`${author.path}/retirement`, { isRetired });
  const enrol = async () => clinic.nurse.post('/enrolments', await clinic.enrolRequest());

  it('takes no new patient', async () => {
    await setRetired(true);

    expect((await enrol()).status).toBe(404);
  });

  it('carries on for the patients that it has', async () => {
    const patient = await clinic.patient();
    await setRetired(true);

    await server.advance({ days: 1 });

    expect((await patient.today()).tasks).toHaveLength(2);
  });

  it('can be brought back', async () => {
    await setRetired(true);

    await setRetired(false);

    expect((await enrol()).status).toBe(200);
  });

  describe('whose name a new pathway takes', () => {
    let successor;
    beforeEach(async () => {
      await setRetired(true);
      successor = await PathwayAuthor.create(admin, { name: 'KNEE replacement' });
      await successor.edit({ stages: [firstWeek] });
    });

    it('is not brought back under that name', async () => {
      await successor.publish();

      expect((await setRetired(false)).body.code).toBe('pathway_name_taken');
    });

    it('is brought back once it is renamed', async () => {
      await successor.publish();
      await author.edit({}, { name: 'Old knee' });
      await author.publish();

      await setRetired(false);

      expect((await author.draft()).isRetired).toBe(false);
    });

    it('does not share it when both ask at the same moment', async () => {
      const { revision } = await successor.draft();

      const replies = await Promise.all([
        admin.post(`${successor.path}/publish`, { revision }),
        setRetired(false),
      ]);

      expect(replies.map((reply) => reply.status).sort()).toEqual([204, 409]);
    });
  });
});

describe('a stored pathway with a task that ends before its stage', () => {
  beforeEach(async () => {
    const taskTemplates = [taskTemplate('Stop eating', { dayFrom: 0, dayTo: 0 })];
    clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates } });
  });

  it('goes on giving patients the task', async () => {
    const patient = await clinic.patient({ stageDay: 0 });

    expect((await patient.today()).tasks).toMatchObject([{ title: 'Stop eating' }]);
  });

  it('has the task named in its next review', async () => {
    const { problems } = await (await addAuthor(clinic)).edit({ alertRules: [] });

    expect(problems).toMatchObject([{ title: 'Stop eating', problem: 'daysBeforeStage' }]);
  });
});
