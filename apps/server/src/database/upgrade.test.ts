import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { bodyOf, signIn } from '#dev/people/client';
import { feedOf } from '#dev/people/correspondence';
import { fhirBundleOf, summaryOf } from '#dev/people/exports';
import { Member } from '#dev/people/member';
import { libraryOf } from '#dev/people/reading';
import { resultsOf } from '#dev/people/results';
import { StaffMember } from '#dev/people/staffMember';
import { PASSWORD } from '#dev/testing/clinic';
import { pagesOf } from '#dev/testing/pdfText';
import { startUpgradedServer } from '#dev/testing/releasedDatabase';
import { TestServer } from '#dev/testing/testServer';

const server = new TestServer();
let running;
let admin;
let margaret;

beforeAll(async () => {
  running = await startUpgradedServer();
  const { url } = running;
  server.url = url;
  admin = new StaffMember(url, await signIn(url, 'alan@example.test', PASSWORD));
  const signedIn = await signIn(url, 'margaret@example.test', PASSWORD);
  margaret = new Member(url, signedIn, signedIn.profile.spaces[0].enrolmentId);
});
afterAll(() => running.stop());

describe('a database that release 0.1.0 left', () => {
  it('serves Today', async () => {
    expect(await margaret.today()).toMatchObject({
      stageDay: 2,
      tasks: [{ title: 'Ankle pumps', state: 'due' }],
      assessments: [{ title: 'Pain check' }],
    });
  });

  it('lists a patient whose questionnaire is open, within a minute', async () => {
    await server.advance({ minutes: 1 });

    expect(await admin.dashboard({ questionnaire: 'open' })).toMatchObject([
      { enrolmentId: margaret.enrolmentId, owed: [{ title: 'Pain check' }] },
    ]);
  });

  it('counts the earlier tasks in a pathway’s adherence', async () => {
    const [pathway] = await bodyOf(admin.get('/pathways'));

    expect((await resultsOf(admin, pathway.id)).adherencePct).toEqual({ value: 0, of: 2 });
  });

  it('serves the library', async () => {
    expect(await libraryOf(margaret)).toMatchObject([
      { questions: [{ words: 'How long for?', answer: { words: 'Ten days.' } }] },
      { title: 'Heel slides', steps: ['Slide your heel.'], video: { bytes: 1000 } },
    ]);
  });

  it('serves a resolved alert', async () => {
    expect(await admin.alertsOf(margaret)).toContainEqual(
      expect.objectContaining({ state: 'resolved', note: 'Phoned the patient.' })
    );
  });

  it('serves the notes on tasks', async () => {
    const notes = await admin.firstPage(`/enrolments/${margaret.enrolmentId}/task-notes`);

    expect(notes).toMatchObject([{ taskTitle: 'Ankle pumps', words: 'Too sore' }]);
  });

  it('serves the updates', async () => {
    expect(await feedOf(margaret, margaret)).toMatchObject([{ body: 'Your X-ray looks good.' }]);
  });

  it('serves the PDF', async () => {
    const text = pagesOf(await summaryOf(admin, margaret)).join(' ');

    expect(text).toContain('Phoned the patient.');
  });

  it('serves the FHIR bundle', async () => {
    const { entry } = await fhirBundleOf(admin, margaret);

    expect(entry.map(({ resource }) => resource.valueQuantity?.value)).toContain(71.4);
  });

  it('serves an unpublished draft', async () => {
    const [{ id }] = await bodyOf(admin.get('/pathways/drafts'));

    expect(await bodyOf(admin.get(`/pathways/${id}/draft`))).toMatchObject({
      treatment: 'Knee surgery',
      changes: [{ change: 'changed' }],
    });
  });

  it.each([
    ['invite', 'omar@example.test', '/join/'],
    ['sign-in code', '+12025550142', 'code'],
    ['code for a new address', 'margaret.new@example.test', 'code'],
    ['cancellation link', 'ada@example.test', '/keep-account/'],
    ['notice of a deletion request', 'alan@example.test', 'delet'],
    ['notice of a pause', 'walter@example.test', 'plan'],
  ])('sends its queued %s', async (_what, address, words) => {
    const messages = await server.messagesTo(address);

    expect(messages.map(({ body }) => body).join()).toContain(words);
  });

  it('e-mails the nurse a high alert whose push was not confirmed', async () => {
    await server.advance({ minutes: 1 });

    expect(await server.messagesTo('nora@example.test')).toMatchObject([{ title: 'High alert' }]);
  });

  it('is left with no job that nothing can run', async () => {
    await server.messages();

    expect(
      await server.sql('select task_identifier from graphile_worker.jobs where key is null')
    ).toEqual([]);
  });
});
