import { searchLibrary } from '@mendalong/shared/rules/library';
import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { mp4Of, uploadVideo } from '#dev/people/pathwayAuthor';
import { libraryOf } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { addPicture } from '#dev/testing/picturePathway';
import { addAuthor, oneTaskPathway } from '#dev/testing/publishing';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem } from '#dev/testing/testPathway';

const server = serverForTests();

const captionsSaying = (words) => `WEBVTT\n\n00:00.000 --> 00:02.000\n${words}`;

let clinic, author;
beforeEach(async () => {
  clinic = await openClinic(server, { pathway: oneTaskPathway });
  author = await addAuthor(clinic);
});

const libraryIn = async (language) => libraryOf(await clinic.patient({ language }));

async function publishPicture() {
  const picture = await addPicture(author.admin, 'Redness that spreads');
  const article = contentItem('Your wound', { pictures: [picture] });
  const key = `${article.id}/${picture.mediaId}/description`;
  await author.editAndPublish({
    contentItems: [article],
    translations: [{ key, original: picture.description, text: 'Piel roja que se extiende' }],
  });
}

it('describes a picture in the reader’s language', async () => {
  await publishPicture();

  expect(await libraryIn('es')).toMatchObject([
    { pictures: [{ description: 'Piel roja que se extiende' }] },
  ]);
});

it('finds an article by its translated words', async () => {
  await publishPicture();

  expect(searchLibrary(await libraryIn('es'), 'roja')).toHaveLength(1);
});

it('captions a video in the reader’s language', async () => {
  const { mediaId } = await bodyOf(uploadVideo(author.admin, mp4Of(1000)));
  const video = contentItem('Heel slides', {
    kind: 'video',
    mediaId,
    captions: captionsSaying('Bend'),
  });
  const text = captionsSaying('Doble');

  await author.editAndPublish({
    contentItems: [video],
    translations: [{ key: `${video.id}/captions`, original: video.captions, text }],
  });

  expect(await libraryIn('es')).toMatchObject([{ captions: text }]);
});

it('gives each reader their own language of a pathway that is written in Spanish', async () => {
  const article = contentItem('Su herida');

  await author.editAndPublish({
    language: 'es',
    contentItems: [article],
    translations: [{ key: `${article.id}/title`, original: article.title, text: 'Your wound' }],
  });

  expect(await libraryIn('es')).toMatchObject([{ title: 'Su herida' }]);
  expect(await libraryIn('en')).toMatchObject([{ title: 'Your wound' }]);
});
