import { librarySchema } from '@mendalong/shared/contracts/library';
import { planSchema } from '@mendalong/shared/contracts/today';
import { LARGEST, phoneSizesOf } from '@mendalong/shared/rules/phoneSizes';
import { textsOf } from '@mendalong/shared/rules/translations';
import { describe, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem, painRule, taskTemplate, testPathway } from '#dev/testing/testPathway';
import { starters } from '../starters/starters';
import { sizeProblems } from './sizeProblems';

const server = serverForTests();

const LARGEST_COPY_ON_A_PHONE = 1_400_000;

const several = (count, make) => Array.from({ length: count }, make);
const longTasks = (count) =>
  several(count, () => taskTemplate('Walk', { instructions: 'x'.repeat(2000), dayTo: 30 }));
const longArticles = (count) =>
  several(count, () => contentItem('Your knee', { body: 'x'.repeat(20_000) }));
const longRules = (count) =>
  several(count, () => ({ ...painRule, id: crypto.randomUUID(), advice: 'x'.repeat(2000) }));
const problemsWith = (lists) =>
  sizeProblems({ name: 'Knee', definition: { ...testPathway, ...lists } });
const bytesOf = (reply) => Buffer.byteLength(JSON.stringify(reply));

it.each(Object.keys(starters))('leaves the %s starter under a quarter of each limit', (name) => {
  const { day, rules, library } = phoneSizesOf(starters[name]);

  const shares = [day.bytes / LARGEST.day, rules / LARGEST.rules, library / LARGEST.library];

  expect(Math.max(...shares)).toBeLessThan(0.25);
});

it('names the day with too many words, and by how much', () => {
  // Each is 2,411 bytes with its ids, so 100 are 101,100 bytes over, and no assessments add two.
  expect(problemsWith({ taskTemplates: longTasks(100), assessments: [] })).toMatchObject([
    { problem: 'dayTooLarge', day: 1, excessKilobytes: 102 },
  ]);
});

it('counts a video’s steps in each task that opens it', () => {
  const video = contentItem('Squats', { kind: 'video', steps: Array(30).fill('x'.repeat(2000)) });
  const taskTemplates = several(3, () => taskTemplate('Squat', { contentItemId: video.id }));

  expect(problemsWith({ contentItems: [video], taskTemplates })).toMatchObject([
    { problem: 'dayTooLarge' },
  ]);
});

it('does not add up tasks that fall on different days', () => {
  const taskTemplates = longTasks(100).map((task, day) => ({ ...task, dayFrom: day, dayTo: day }));

  expect(problemsWith({ taskTemplates })).toEqual([]);
});

it('measures the translation where that is longer', () => {
  const contentItems = several(70, () => contentItem('Your knee'));
  const translations = textsOf({
    name: 'Knee',
    treatment: '',
    definition: { ...testPathway, contentItems },
  })
    .filter(({ original }) => original === contentItems[0].body)
    .map(({ key, original }) => ({ key, original, text: 'x'.repeat(20_000) }));

  expect(problemsWith({ contentItems, translations })).toMatchObject([
    { problem: 'libraryTooLarge' },
  ]);
});

it('names rules with too much advice', () => {
  expect(problemsWith({ alertRules: longRules(60) })).toMatchObject([{ problem: 'rulesTooLarge' }]);
});

it('refuses to publish a pathway that is too large', async () => {
  const author = await addAuthor(await openClinic(server));
  await author.edit({ contentItems: longArticles(70) });

  expect((await author.publish()).body.code).toBe('draft_has_problems');
});

describe('the largest pathway that can be published', () => {
  async function itsPatient() {
    const clinic = await openClinic(server);
    const author = await addAuthor(clinic);
    await author.editAndPublish({
      taskTemplates: longTasks(57),
      contentItems: longArticles(58),
      alertRules: longRules(44),
    });
    return { clinic, patient: await clinic.patient() };
  }

  async function addLongTask(clinic, patient) {
    const from = await clinic.today();
    const words = { title: 'Stretch', instructions: 'x'.repeat(2000), frequency: 'daily' };
    const decision = { action: 'add_task', ...words, from, until: null };
    return clinic.nurse.post(`/enrolments/${patient.enrolmentId}/plan/changes`, { decision });
  }

  it('has a plan that a phone can store, with all the own tasks that fit', async () => {
    const { clinic, patient } = await itsPatient();
    await atOnce(16, () => bodyOf(addLongTask(clinic, patient)));

    const plan = await bodyOf(patient.get('/plan'));

    expect(plan.days[6].tasks).toHaveLength(57 + 16);
    expect(bytesOf(plan)).toBeLessThan(LARGEST_COPY_ON_A_PHONE);
  });

  it('has a library that a phone can store', async () => {
    const { patient } = await itsPatient();

    const library = await bodyOf(patient.get('/library'));

    expect(library).toHaveLength(58);
    expect(bytesOf(library)).toBeLessThan(LARGEST_COPY_ON_A_PHONE);
  });

  it('refuses an own task past the limit', async () => {
    const { clinic, patient } = await itsPatient();
    await atOnce(16, () => bodyOf(addLongTask(clinic, patient)));

    expect((await addLongTask(clinic, patient)).body.code).toBe('own_tasks_too_large');
  });
});

it.each([
  ['/plan', planSchema],
  ['/library', librarySchema],
])(
  'streams the whole of %s for a larger pathway that was published earlier',
  async (path, schema) => {
    const pathway = {
      ...testPathway,
      taskTemplates: longTasks(100),
      contentItems: longArticles(30),
    };
    const patient = await (await openClinic(server, { pathway })).patient();

    const { headers, body } = await patient.get(path);

    expect(headers['transfer-encoding']).toBe('chunked');
    expect(schema.safeParse(body).success).toBe(true);
  }
);
