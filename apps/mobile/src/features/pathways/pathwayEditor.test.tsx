import { mp4Of } from '@mendalong/server/dev/people/pathwayAuthor';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import { pain, painCheck, painQuestion } from '@mendalong/server/dev/testing/testPathway';
import { fireEvent, screen } from '@testing-library/react-native';
import { Blob } from 'node:buffer';
import { choose, press, select, tick, type } from '#dev/testing/actions.ts';
import { openFirstWeek, openPathway, saveToDraft } from '#dev/testing/pathwayEditor.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, author;

beforeEach(async () => {
  clinic = await openClinic(server);
  author = await addAuthor(clinic);
});

it('saves the kind of a task', async () => {
  await openFirstWeek(server, author, /Ankle pumps/);
  await choose('Exercise');

  const { taskTemplates } = await saveToDraft(author);

  expect(taskTemplates[1].kind).toBe('exercise');
});

it('names a last day before the first under its field', async () => {
  await openFirstWeek(server, author, /Ankle pumps/);

  await type('First day', '9');
  await press('Save to draft');

  expect(await screen.findByText('The last day comes before the first.')).toBeVisible();
});

it('tells an administrator of another’s change, and then keeps the work of both', async () => {
  const phone = await openFirstWeek(server, author, /Ankle pumps/);
  await type('Title', 'Foot circles');
  await author.edit({ alertRules: [] });
  phone.returnToApp();
  await press('Save to draft');
  await screen.findByText(/This pathway has changed since you opened it/);

  const { alertRules, taskTemplates } = await saveToDraft(author);

  expect([alertRules, taskTemplates[1].title]).toEqual([[], 'Foot circles']);
});

it('asks before a form is left while its save is still under way', async () => {
  const phone = await openFirstWeek(server, author, /Ankle pumps/);
  await type('Title', 'Foot circles');
  await phone.setReception('stalled');
  await press('Save to draft');

  fireEvent(screen.getByLabelText('Title'), 'headerBackButtonClicked');

  expect(await screen.findByRole('button', { name: 'Stay' })).toBeVisible();
});

it('reorders tasks', async () => {
  await openFirstWeek(server, author, 'Reorder: Tasks');

  await press('Move down: Ankle pumps');

  expect(await screen.findByRole('button', { name: 'Move up: Ankle pumps' })).toBeVisible();
});

it('repeats a new daily assessment until its stage ends, unless told otherwise', async () => {
  await openFirstWeek(server, author, 'Add an assessment');
  await type('Title', 'Wound check');
  await choose('Every day');

  const { assessments } = await saveToDraft(author);

  expect(assessments[1].repeat).toEqual({ every: 'day', lastDay: 7 });
});

it('saves a question’s choices with points and a weight, as they were typed', async () => {
  await openFirstWeek(server, author, /Pain check/, 'Add a question');
  await type('What do you want to ask?', 'Did you sleep?');
  await type('Choice 1', 'Yes');
  await type('Choice 2', 'No');
  await type('Points for choice 2', '2,5');
  await type('Weight', '1.125');

  const { assessments } = await saveToDraft(author);

  expect(assessments[0].questions[1]).toMatchObject({
    weight: 1.125,
    options: [
      { label: 'Yes', points: 0 },
      { label: 'No', points: 2.5 },
    ],
  });
});

it('names the sums that a half-done conversion table lacks', async () => {
  await openFirstWeek(server, author, /Pain check/, /Conversion table/);
  for (const sum of [0, 1, 2, 3, 4, 5, 6, 7, 8]) await type(`Score for a sum of ${sum}`, '50');

  await saveToDraft(author);

  expect(await screen.findByText(/no score for these sums: 9; 10$/)).toBeVisible();
});

it('keeps a conversion table whose form is saved while no question counts', async () => {
  const conversion = [{ raw: 0, score: 100 }];
  await author.edit({
    assessments: [{ ...painCheck, questions: [{ ...painQuestion, weight: 0 }], conversion }],
  });
  await openFirstWeek(server, author, /Pain check/, /Conversion table/);

  const { assessments } = await saveToDraft(author);

  expect(assessments[0].conversion).toEqual(conversion);
});

it('reads a rule back, with the alerts that it would have raised', async () => {
  await (await clinic.patient()).answer('Pain check', pain(6));
  await openPathway(server, author, /Alert rules/, 'Add a rule');

  await select('Assessment', 'Pain check');
  await select('Question', painQuestion.text);
  await type('Threshold', '5');

  expect(await screen.findByText('It would have raised 1 alert in the last 30 days')).toBeVisible();
  expect(screen.getByText('The answer to “How bad is your pain?” is above 5')).toBeVisible();
});

it('previews a day of the draft, and sends none of its ticks', async () => {
  const { definition } = await author.draft();
  await author.edit({
    taskTemplates: [{ ...definition.taskTemplates[3], title: 'Walk to the shop' }],
  });
  const phone = await openPathway(server, author, /Preview a day/);

  await type('Preview day', '12');
  await tick('Walk to the shop');

  expect(await screen.findByText("You're all set for today.")).toBeVisible();
  expect(phone.signal.requests).not.toContain('POST /sync');
});

describe('a video', () => {
  it('is uploaded, and saved with captions from a SubRip file', async () => {
    const { device } = await openFirstWeek(server, author, 'Add a video or exercise');
    await type('Title', 'Heel slides');
    device.documents.nextFile = new Blob([mp4Of(250_000)]);
    await press('Upload a video');
    await screen.findByText('250 kB');
    device.documents.nextFile = new Blob(['1\r\n00:00:01,255 --> 00:00:04,000\r\nSlide\r\n']);
    await press('Use a .vtt or .srt file');
    await screen.findByLabelText('Caption 1');

    const { contentItems } = await saveToDraft(author);

    expect(contentItems.at(-1)).toMatchObject({
      mediaId: expect.any(String),
      captions: 'WEBVTT\n\n00:00:01.255 --> 00:00:04.000\nSlide',
    });
  });

  it('over the limit is refused before any of it is sent', async () => {
    const phone = await openFirstWeek(server, author, 'Add a video or exercise');
    phone.device.documents.nextFile = { size: 100_000_001 };

    await press('Upload a video');

    expect(await screen.findByText('That file is too large. The limit is 100 MB.')).toBeVisible();
    expect(phone.signal.requests).not.toContain('POST /uploads/videos');
  });

  it('whose upload has stalled can be stopped, without the app taking itself for offline', async () => {
    const phone = await openFirstWeek(server, author, 'Add a video or exercise');
    phone.device.documents.nextFile = new Blob([mp4Of(1000)]);
    await phone.setReception('stalled');
    await press('Upload a video');

    await press('Stop the upload');

    expect(await screen.findByRole('button', { name: 'Upload a video' })).toBeVisible();
    expect(screen.queryByText(/cannot reach the server/)).toBeNull();
  });
});
