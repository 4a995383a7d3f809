import { beforeEach, describe, expect, it } from 'vitest';
import { mp4Of, uploadVideo } from '#dev/people/pathwayAuthor';
import { answerQuestion, educationOf, libraryOf, markRecord, sendMark } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { addAuthor } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem, gettingReady, testPathway } from '#dev/testing/testPathway';
import { VersionsRepository } from '#features/pathways/versions.repository';

const server = serverForTests();

const wound = contentItem('Your wound', { body: 'Keep it dry.' });
const rewritten = { ...wound, body: 'Wash it daily.' };
const firstEdition = { id: wound.id, edition: 1 };
const secondEdition = { id: wound.id, edition: 2 };

let clinic, author, patient;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: { ...testPathway, contentItems: [wound] } });
  author = await addAuthor(clinic);
  patient = await clinic.patient();
});

const publish = (...contentItems) => author.editAndPublish({ contentItems });
const correct = (item) =>
  author.editAndPublish({ contentItems: [item] }, { smallCorrectionIds: [item.id] });
const asStaffSeeIt = () => educationOf(clinic.nurse, patient);
const dashboardCount = async () => (await clinic.nurse.dashboard())[0].education;

async function storeUncleaned(item) {
  const { app, database, clock } = server.running;
  const definition = { ...testPathway, contentItems: [item] };
  await app
    .get(VersionsRepository)
    .publish(database, clinic.pathwayId, definition, clock.now(), [item.id]);
}

async function readAndUnderstand(edition) {
  await sendMark(patient, edition, 'opened');
  await sendMark(patient, edition, 'understood');
}

describe('an understood item', () => {
  beforeEach(() => readAndUnderstand(firstEdition));

  it.each([
    { title: 'Your scar' },
    { body: 'Wash it daily.' },
    { steps: ['Wash your hands.'] },
    { repetitions: 'Twice a day' },
    { captions: 'WEBVTT' },
  ])('is unread again, and updated, once it says %o', async (change) => {
    await publish({ ...wound, ...change });

    expect(await libraryOf(patient)).toMatchObject([
      { edition: 2, isRead: false, isUnderstood: false, isUpdated: true },
    ]);
  });

  it('is updated by another video file', async () => {
    const { body: video } = await uploadVideo(author.admin, mp4Of(100));

    await publish({ ...wound, kind: 'video', mediaId: video.mediaId });

    expect(await libraryOf(patient)).toMatchObject([{ isUpdated: true }]);
  });

  it('stays understood when only its stage and day change', async () => {
    await publish({ ...wound, stageId: gettingReady.id, releaseDayOffset: 0 });

    expect(await libraryOf(patient)).toMatchObject([{ isRead: true, isUnderstood: true }]);
  });

  it('stays understood when a publish only cleans the spaces in its stored title', async () => {
    await storeUncleaned({ ...wound, title: 'Your  wound' });

    await publish({
      ...wound,
      title: 'Your  wound',
      releaseDayOffset: 0,
      stageId: gettingReady.id,
    });

    expect(await libraryOf(patient)).toMatchObject([{ title: 'Your wound', isUnderstood: true }]);
  });

  it('stays understood after a small correction', async () => {
    await correct(rewritten);

    expect(await libraryOf(patient)).toMatchObject([
      { body: rewritten.body, isRead: true, isUnderstood: true, isUpdated: false },
    ]);
  });

  it('stays updated when a small correction follows the rewrite', async () => {
    await publish(rewritten);

    await correct({ ...rewritten, body: 'Wash it every day.' });

    expect(await libraryOf(patient)).toMatchObject([{ edition: 2, isUpdated: true }]);
  });

  it('shows staff the wording that was understood, beside the unopened new one', async () => {
    const [{ statusChangedAt }] = await asStaffSeeIt();

    await publish(rewritten);

    const [{ earlierEditions, ...item }] = await asStaffSeeIt();
    expect(item).toMatchObject({
      body: rewritten.body,
      status: 'not_opened',
      statusChangedAt: null,
    });
    expect(earlierEditions).toMatchObject([{ body: wound.body, status: 'understood' }]);
    expect(new Date(earlierEditions[0].statusChangedAt)).toEqual(new Date(statusChangedAt));
  });

  it('leaves the dashboard’s count when it is rewritten', async () => {
    await publish(rewritten);

    expect(await dashboardCount()).toEqual({ understood: 0, released: 1 });
  });

  it('counts once when its new edition is understood too', async () => {
    await publish(rewritten);

    await readAndUnderstand(secondEdition);

    expect(await dashboardCount()).toEqual({ understood: 1, released: 1 });
  });

  it('keeps the wording that was read when it is rewritten and then removed', async () => {
    await publish(rewritten);

    await publish();

    expect(await asStaffSeeIt()).toMatchObject([
      { body: wound.body, status: 'understood', isInLibrary: false, earlierEditions: [] },
    ]);
  });

  it('stays in the dashboard’s count when it is removed', async () => {
    await publish();

    expect(await dashboardCount()).toEqual({ understood: 1, released: 1 });
  });

  it('stays in the record when a postponement withdraws it', async () => {
    await clinic.nurse.changeStartDate(patient, '2027-03-20');

    expect(await asStaffSeeIt()).toMatchObject([{ status: 'understood', isInLibrary: false }]);
  });

  it('stays as it was in a discharged patient’s record', async () => {
    await clinic.nurse.discharge(patient);
    const before = await asStaffSeeIt();

    await publish(rewritten);

    expect(await asStaffSeeIt()).toEqual(before);
  });

  it('is not understood when it is removed and comes back with other words', async () => {
    await publish();

    await correct(rewritten);

    expect(await libraryOf(patient)).toMatchObject([{ edition: 2, isUnderstood: false }]);
  });
});

describe('an unopened item', () => {
  it('is only new when it is rewritten, not updated', async () => {
    await publish(rewritten);

    expect(await libraryOf(patient)).toMatchObject([{ isRead: false, isUpdated: false }]);
  });

  it('is opened in its old wording by a patient who was discharged before the rewrite', async () => {
    await clinic.nurse.discharge(patient);
    await publish(rewritten);

    await sendMark(patient, wound, 'opened');

    expect(await libraryOf(patient)).toMatchObject([{ body: wound.body, isRead: true }]);
  });

  it('leaves the staff’s list when it is removed', async () => {
    await publish();

    expect(await asStaffSeeIt()).toEqual([]);
  });
});

describe('for a carer, a rewritten item', () => {
  it('is unread again, and updated, if they had opened it', async () => {
    const carer = await clinic.carer(patient);
    await sendMark(carer, firstEdition, 'opened');

    await publish(rewritten);

    expect(await libraryOf(carer)).toMatchObject([{ isRead: false, isUpdated: true }]);
    expect(await asStaffSeeIt()).toMatchObject([{ openedByCarers: [] }]);
  });

  it('shows nothing of what the patient has read', async () => {
    await readAndUnderstand(firstEdition);
    await publish(rewritten);

    await readAndUnderstand(secondEdition);

    expect(await libraryOf(await clinic.carer(patient))).toMatchObject([
      { isRead: false, isUpdated: false, isUnderstood: false },
    ]);
  });
});

describe('a mark that arrives after a rewrite', () => {
  const onlyForOldText = [{ status: 'not_opened', earlierEditions: [{ status: 'understood' }] }];
  let beforeRewrite;
  beforeEach(async () => {
    beforeRewrite = await patient.serverTime();
    await publish(rewritten);
  });

  it('counts only for the edition that it names', async () => {
    await sendMark(patient, firstEdition, 'understood');

    expect(await asStaffSeeIt()).toMatchObject(onlyForOldText);
  });

  it('counts for the old text if it names no edition, and its phone had not heard of the new', async () => {
    const record = await markRecord(patient, wound, 'understood');

    await patient.sync({ ...record, lastHeardAt: beforeRewrite });

    expect(await asStaffSeeIt()).toMatchObject(onlyForOldText);
  });

  it('counts for the new text if it names no edition, and its phone was online', async () => {
    const record = await markRecord(patient, wound, 'understood');

    await patient.sync({ ...record, lastHeardAt: record.changedAt });

    expect(await asStaffSeeIt()).toMatchObject([{ status: 'understood', earlierEditions: [] }]);
  });

  it('does not undo the reading of the new edition', async () => {
    await readAndUnderstand(secondEdition);

    await sendMark(patient, firstEdition, 'opened');

    expect(await libraryOf(patient)).toMatchObject([{ isRead: true, isUnderstood: true }]);
  });

  it('is refused for an edition that does not exist', async () => {
    const result = await sendMark(patient, { id: wound.id, edition: 3 }, 'understood');

    expect(result.code).toBe('content_not_released');
  });
});

describe('a question about an item that is then rewritten', () => {
  let question;
  beforeEach(async () => {
    question = { id: (await sendMark(patient, firstEdition, 'question')).clientId };
    await publish(rewritten);
  });

  it('waits with the wording that it is about', async () => {
    expect(await asStaffSeeIt()).toMatchObject([
      {
        questions: [{ edition: 1, answer: null }],
        earlierEditions: [{ edition: 1, body: wound.body, status: 'question' }],
      },
    ]);
  });

  it('leaves that wording as opened once it is answered', async () => {
    await answerQuestion(clinic.nurse, patient, question);

    expect(await asStaffSeeIt()).toMatchObject([
      { status: 'not_opened', earlierEditions: [{ status: 'opened' }] },
    ]);
  });
});

it.each([
  [{ body: 'Wash it daily.' }, true],
  [{ releaseDayOffset: 2 }, false],
])('says in the publish review whether %o is a rewrite', async (change, isRewritten) => {
  const { changes } = await author.edit({ contentItems: [{ ...wound, ...change }] });

  expect(changes).toMatchObject([{ id: wound.id, isRewritten }]);
});
