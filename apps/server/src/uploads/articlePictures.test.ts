import { readFile, rm } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { mp4Of, PathwayAuthor, uploadPicture } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { filesIn } from '#dev/testing/filesIn';
import { addPicture } from '#dev/testing/picturePathway';
import { photoWithPosition, pngOf } from '#dev/testing/pictures';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem } from '#dev/testing/testPathway';

const server = serverForTests();

const filesOnDisk = () => filesIn(server.running.mediaDir);

let clinic;
let admin;
beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
  for (const file of await filesOnDisk()) await rm(file);
});

async function storedPicture() {
  const [file] = await filesOnDisk();
  return sharp(await readFile(file)).metadata();
}

async function draftWithPicture() {
  const pictures = [await addPicture(admin, 'A closed wound')];
  const author = new PathwayAuthor(admin, clinic.pathwayId);
  await author.edit({ contentItems: [contentItem('Your wound', { pictures })] });
  return author;
}

it('turns a photo upright, and shrinks it to 1,280 pixels', async () => {
  const { body } = await uploadPicture(admin, await photoWithPosition(2000, 1500));

  expect(body).toMatchObject({ width: 960, height: 1280 });
});

it('drops the tags that say where a photo was taken', async () => {
  await uploadPicture(admin, await photoWithPosition(40, 30));

  expect((await storedPicture()).exif).toBeUndefined();
});

it('stores a PNG as a JPEG', async () => {
  const { body } = await uploadPicture(admin, await pngOf(40, 30));

  expect([body.fileName.slice(-4), (await storedPicture()).format]).toEqual(['.jpg', 'jpeg']);
});

it.each([
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 'not a PNG or JPEG'],
  ['a HEIC photo', () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'in the HEIC format'],
  ['a video', () => mp4Of(100), 'not a PNG or JPEG'],
  ['an empty file', () => '', 'not a PNG or JPEG'],
  ['half a picture', async () => (await pngOf(400, 400)).subarray(0, 200), 'may be damaged'],
  ['a file that is too large', () => Buffer.alloc(15_000_001), 'The limit is 15 MB'],
])('refuses %s with its cause, and keeps nothing of it', async (_name, content, cause) => {
  const reply = await uploadPicture(admin, Buffer.from(await content()));

  expect(reply.body.reason).toContain(cause);
  expect(await filesOnDisk()).toEqual([]);
});

it('removes a picture that no pathway has come to use', async () => {
  await addPicture(admin, 'A closed wound');

  await server.advance({ days: 2 });

  expect(await filesOnDisk()).toEqual([]);
});

it('keeps a picture that only a draft uses', async () => {
  await draftWithPicture();

  await server.advance({ days: 2 });

  expect(await filesOnDisk()).toHaveLength(1);
});

it('keeps a picture that only an earlier version uses', async () => {
  const author = await draftWithPicture();
  await author.publish();
  await author.editAndPublish({ contentItems: [] });

  await server.advance({ days: 2 });

  expect(await filesOnDisk()).toHaveLength(1);
});
