import { beforeEach, describe, expect, it } from 'vitest';
import { removeCarer } from '#dev/people/circle';
import { bodyOf } from '#dev/people/client';
import { mp4Of, PathwayAuthor, uploadVideo } from '#dev/people/pathwayAuthor';
import { libraryOf, markRecord } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { addPicture, addPicturePathway } from '#dev/testing/picturePathway';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

let clinic, author, article, path;
beforeEach(async () => {
  clinic = await openClinic(server);
  const pathwayId = await addPicturePathway(clinic);
  author = new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), pathwayId);
  [article] = (await author.draft()).definition.contentItems;
  path = `/pictures/${article.pictures[0].fileName}`;
});

const patientOnDay = (stageDay) => clinic.patient({ pathwayId: author.pathwayId, stageDay });
const withArticle = (fields) => ({ contentItems: [{ ...article, ...fields }] });
const strangerAdmin = async () => (await openClinic(server)).addStaff({ role: 'admin' });

describe('a picture', () => {
  it('is served to a patient once its article is released, and no proxy may keep it', async () => {
    const patient = await patientOnDay(3);

    expect(await patient.get(path)).toMatchObject({
      status: 200,
      headers: { 'content-type': 'image/jpeg', 'cache-control': 'no-store' },
    });
  });

  it('is refused to a patient before its release', async () => {
    const patient = await patientOnDay(2);

    expect((await patient.get(path)).status).toBe(404);
  });

  it('is refused to a carer who has been removed', async () => {
    const patient = await patientOnDay(3);
    const carer = await clinic.carer(patient);
    await removeCarer(patient, carer);

    expect((await carer.get(path)).status).toBe(404);
  });

  it('is refused to another provider', async () => {
    const stranger = await strangerAdmin();

    expect((await stranger.get(path)).status).toBe(404);
  });

  it('is refused without a token', async () => {
    expect((await server.visitor.get(path)).status).toBe(401);
  });

  it('is not found among the videos', async () => {
    expect((await clinic.nurse.get(path.replace('pictures', 'videos'))).status).toBe(404);
  });
});

describe('the review', () => {
  async function problemsWith(fields) {
    const { problems } = await author.edit(withArticle(fields));
    return problems.map(({ title, problem }) => [title, problem]);
  }

  it('names another provider’s picture', async () => {
    const pictures = [await addPicture(await strangerAdmin(), 'Theirs')];

    expect(await problemsWith({ pictures })).toEqual([['Your wound', 'pictureFileUnknown']]);
  });

  it('names a video that is given as a picture', async () => {
    const video = await bodyOf(uploadVideo(author.admin, mp4Of(100)));
    const pictures = [{ ...article.pictures[0], ...video }];

    expect(await problemsWith({ pictures })).toEqual([['Your wound', 'pictureFileUnknown']]);
  });

  it('names a picture that is given as a video', async () => {
    const fields = { kind: 'video', mediaId: article.pictures[0].mediaId };

    expect(await problemsWith(fields)).toEqual([['Your wound', 'videoFileUnknown']]);
  });

  it('names a picture whose file name is not that of its upload', async () => {
    const pictures = [{ ...article.pictures[0], fileName: article.pictures[1].fileName }];

    expect(await problemsWith({ pictures })).toEqual([['Your wound', 'pictureFileUnknown']]);
  });

  it('finds no change in an empty list of pictures where there was none', async () => {
    await author.editAndPublish(withArticle({ pictures: undefined }));

    const draft = await author.edit(withArticle({ pictures: [] }));

    expect(draft.changes).toEqual([]);
  });
});

it('makes a new edition of an article whose picture is replaced', async () => {
  const patient = await patientOnDay(3);
  const pictures = [await addPicture(author.admin, 'A closed, dry wound'), article.pictures[1]];

  await author.editAndPublish(withArticle({ pictures }));

  expect(await libraryOf(patient)).toMatchObject([{ edition: 2, pictures }]);
});

it('shows staff the pictures of the edition that the patient read', async () => {
  const patient = await patientOnDay(3);
  await patient.sync(await markRecord(patient, article, 'understood'));
  await author.editAndPublish(withArticle({ pictures: [] }));

  const [item] = await bodyOf(clinic.nurse.get(`/enrolments/${patient.enrolmentId}/education`));

  expect(item.earlierEditions).toMatchObject([{ pictures: article.pictures }]);
});

it('keeps the pictures in a duplicate of the pathway', async () => {
  const naming = { name: 'Hip wound care', treatment: '' };

  const { pathwayId } = await bodyOf(author.admin.post(`${author.path}/duplicate`, naming));

  expect(await new PathwayAuthor(author.admin, pathwayId).draft()).toMatchObject({
    problems: [],
    definition: { contentItems: [{ pictures: article.pictures }] },
  });
});
