import {
  MEGABYTE,
  UPLOAD_CONTENT_TYPE,
  VIDEO_LIMIT_MEGABYTES,
} from '@mendalong/shared/contracts/uploads';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { mp4Of, PathwayAuthor, uploadVideo } from '#dev/people/pathwayAuthor';
import { openClinic } from '#dev/testing/clinic';
import { filesIn } from '#dev/testing/filesIn';
import { serverForTests } from '#dev/testing/serverForTests';
import { contentItem } from '#dev/testing/testPathway';

const server = serverForTests();

const TOO_MANY_BYTES = VIDEO_LIMIT_MEGABYTES * MEGABYTE + 1;

const filesOnDisk = () => filesIn(server.running.mediaDir);

let clinic;
let admin;
beforeEach(async () => {
  clinic = await openClinic(server);
  admin = await clinic.addStaff({ role: 'admin' });
  for (const file of await filesOnDisk()) await rm(file);
});

/** An upload whose body the test writes itself. */
function beginUpload(headers = {}) {
  const upload = request(`${server.url}/uploads/videos`, {
    method: 'POST',
    headers: { ...admin.headers, 'content-type': UPLOAD_CONTENT_TYPE, ...headers },
  });
  onTestFinished(() => upload.destroy());
  return upload.on('error', () => undefined);
}

async function draftWithVideo() {
  const {
    body: { mediaId },
  } = await uploadVideo(admin, mp4Of(5000));
  const author = new PathwayAuthor(admin, clinic.pathwayId);
  await author.edit({ contentItems: [contentItem('Heel slides', { kind: 'video', mediaId })] });
  return author;
}

it('stores a video whole, under the name that its row has', async () => {
  const video = mp4Of(3 * MEGABYTE);

  await uploadVideo(admin, video);

  const [{ name }] = await server.sql('select file_name as name from media where bytes = $1', [
    video.length,
  ]);
  expect(video.equals(await readFile(join(server.running.mediaDir, 'videos', name)))).toBe(true);
});

it('takes an iPhone’s recording for what it is', async () => {
  await uploadVideo(admin, Buffer.from('\0\0\0\x14ftypqt  \0\0\0\0qt  '));

  expect(await filesOnDisk()).toEqual([expect.stringMatching(/\.mov$/)]);
});

it('lets the administrator play a video before it is in any pathway', async () => {
  const { body } = await uploadVideo(admin, mp4Of(5000));

  expect((await admin.get(`/videos/${body.fileName}`)).status).toBe(200);
});

it('lets a patient play the video once it is published', async () => {
  const patient = await clinic.patient();
  await (await draftWithVideo()).publish();
  await patient.today();
  const [{ name }] = await server.sql('select file_name as name from media');

  const reply = await patient.get(`/videos/${name}`);

  expect(reply).toMatchObject({ status: 200, headers: { 'content-length': '5000' } });
});

it.each([
  ['a web page', '<html><body>Heel slides</body></html>'],
  ['a sound recording', '\0\0\0\x14ftypM4A \0\0\0\0M4A '],
  ['an empty file', ''],
])('refuses %s, and keeps nothing of it', async (_name, content) => {
  const reply = await uploadVideo(admin, Buffer.from(content));

  expect(reply).toMatchObject({ status: 415, body: { code: 'not_a_video' } });
  expect(await filesOnDisk()).toEqual([]);
});

it('refuses JSON in place of a file', async () => {
  expect((await admin.post('/uploads/videos', { uri: 'clip.mp4' })).status).toBe(415);
});

it('refuses a file that says it is too large before it has been sent', async () => {
  const upload = beginUpload({ 'content-length': TOO_MANY_BYTES });

  upload.write(mp4Of(100));

  const [reply] = await once(upload, 'response');
  expect(await json(reply)).toMatchObject({
    reason: 'That file is too large. The limit is 100 MB.',
  });
});

it('stops a file of undeclared length at the limit, and keeps nothing of it', async () => {
  const upload = beginUpload();

  upload.write(mp4Of(TOO_MANY_BYTES));

  const [reply] = await once(upload, 'response');
  expect(reply.statusCode).toBe(413);
  expect(await filesOnDisk()).toEqual([]);
});

it('keeps nothing of an upload whose connection is lost', async () => {
  const upload = beginUpload({ 'content-length': MEGABYTE });
  upload.write(mp4Of(5000));
  await expect.poll(filesOnDisk, { timeout: 15_000 }).toHaveLength(1);

  upload.destroy();

  await expect.poll(filesOnDisk, { timeout: 15_000 }).toEqual([]);
});

it('removes a video that no pathway has come to use', async () => {
  await uploadVideo(admin, mp4Of(100));

  await server.advance({ days: 2 });

  expect(await filesOnDisk()).toEqual([]);
});

it('keeps a video that only a draft uses', async () => {
  await draftWithVideo();

  await server.advance({ days: 2 });

  expect(await filesOnDisk()).toHaveLength(1);
});

it('keeps a video that has been published', async () => {
  await (await draftWithVideo()).publish();

  await server.advance({ days: 2 });

  expect(await filesOnDisk()).toHaveLength(1);
});

it('removes half a file that a killed server left, within three hours', async () => {
  await server.advance({ minutes: 1 });
  const begunAt = Date.parse(await admin.serverTime());
  await writeFile(join(server.running.mediaDir, 'arriving', `${begunAt}-half`), mp4Of(100));

  await server.advance({ minutes: 180 });

  expect(await filesOnDisk()).toEqual([]);
});
