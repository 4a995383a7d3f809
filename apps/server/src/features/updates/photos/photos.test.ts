import { UPLOAD_CONTENT_TYPE } from '@mendalong/shared/contracts/uploads';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { request } from 'node:http';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { removeCarer } from '#dev/people/circle';
import { answerReply, feedOf, sendMessage } from '#dev/people/correspondence';
import { photoPath, sendPhoto, uploadPhoto } from '#dev/people/photos';
import { atOnce } from '#dev/testing/atOnce';
import { openClinic } from '#dev/testing/clinic';
import { filesIn } from '#dev/testing/filesIn';
import { photoWithPosition, pngOf } from '#dev/testing/pictures';
import { serverForTests } from '#dev/testing/serverForTests';
import { pain } from '#dev/testing/testPathway';

const server = serverForTests();

const PATIENTLY = { timeout: 15_000 };

const filesOnDisk = () => filesIn(server.running.mediaDir);

let clinic, nurse, patient, message, photoId, path;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient();
  for (const file of await filesOnDisk()) await rm(file);
  photoId = randomUUID();
  message = await sendMessage(patient, { photoIds: [photoId] });
  path = photoPath(patient, photoId);
});

const messageSeenByStaff = async () => (await feedOf(nurse, patient))[0].replies[0];
const download = (reader) => reader.request('GET', path, { responseType: 'arraybuffer' });
const photosLogged = (action) =>
  server.sql(`select actor_id, deed from audit_log where subject = 'photos' and action = $1`, [
    action,
  ]);

/** An upload whose first bytes have reached the server's disk. */
async function beginUpload() {
  const file = await photoWithPosition(40, 30);
  const upload = request(`${server.url}${path}`, {
    method: 'PUT',
    headers: { ...patient.headers, 'content-type': UPLOAD_CONTENT_TYPE },
  }).on('error', () => undefined);
  onTestFinished(() => upload.destroy());
  upload.write(file.subarray(0, 100));
  await expect.poll(filesOnDisk, PATIENTLY).toHaveLength(1);
  return {
    cut: () => upload.destroy(),
    finish: async () => (await once(upload.end(file.subarray(100)), 'response'))[0].statusCode,
  };
}

describe('sending a photo', () => {
  it('leaves it without a size until it has arrived', async () => {
    expect((await messageSeenByStaff()).photos).toEqual([{ id: photoId, size: null }]);
  });

  it('stores it upright and shrunk', async () => {
    await uploadPhoto(patient, path, await photoWithPosition(4000, 3000));

    expect((await messageSeenByStaff()).photos[0].size).toEqual({ width: 1200, height: 1600 });
  });

  it('drops its tags', async () => {
    await uploadPhoto(patient, path);

    const { exif, orientation } = await sharp((await download(nurse)).body).metadata();
    expect([exif, orientation]).toEqual([undefined, undefined]);
  });

  it('stores one file when it is repeated', async () => {
    const replies = [await uploadPhoto(patient, path), await uploadPhoto(patient, path)];

    expect(replies).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(await filesOnDisk()).toHaveLength(1);
  });

  it('stores one file when it is repeated while the first is running', async () => {
    const first = await beginUpload();

    await uploadPhoto(patient, path);

    expect(await first.finish()).toBe(204);
    expect(await filesOnDisk()).toHaveLength(1);
    expect((await download(nurse)).status).toBe(200);
  });

  it('leaves nothing when it is cut off', async () => {
    (await beginUpload()).cut();

    await expect.poll(filesOnDisk, PATIENTLY).toEqual([]);
  });

  it('holds back no alert while it is slow', async () => {
    await beginUpload();

    await patient.answer('Pain check', pain(9));

    expect(await nurse.alertsOf(patient)).toHaveLength(1);
  });

  it('works after a discharge, for a message from before it', async () => {
    await nurse.discharge(patient);

    expect((await uploadPhoto(patient, path)).status).toBe(204);
  });

  it('works under earlier terms', async () => {
    await clinic.publishTerms();

    expect((await uploadPhoto(patient, path)).status).toBe(204);
  });

  it('makes a message that staff have answered wait for them again', async () => {
    await answerReply(nurse, message);

    await uploadPhoto(patient, path);

    expect((await messageSeenByStaff()).needsAnswer).toBe(true);
  });

  it('does not make it wait again by a repeat', async () => {
    await uploadPhoto(patient, path);
    await answerReply(nurse, message);

    await uploadPhoto(patient, path);

    expect((await messageSeenByStaff()).needsAnswer).toBe(false);
  });

  it('is refused to anyone but the message’s author', async () => {
    expect((await uploadPhoto(await clinic.carer(patient), path)).status).toBe(404);
  });

  it.each([
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 'not_a_picture'],
    ['a HEIC photo', () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'not_a_picture'],
    ['half a picture', async () => (await pngOf(400, 400)).subarray(0, 200), 'damaged_picture'],
    ['a file that is too large', () => Buffer.alloc(10_000_001), 'file_too_large'],
  ])('refuses %s, and keeps the words', async (_name, content, code) => {
    const reply = await uploadPhoto(patient, path, Buffer.from(await content()));

    expect(reply.body.code).toBe(code);
    expect(await filesOnDisk()).toEqual([]);
    expect((await messageSeenByStaff()).body).toBe('My calf is swollen.');
  });

  it('is refused past the sixtieth in a day', async () => {
    await sendPhoto(patient);
    await server.sql('update rate_limits set uses = 60');

    const reply = await uploadPhoto(patient, path);

    expect(reply).toMatchObject({ status: 409, body: { code: 'too_many_photos' } });
    expect(await filesOnDisk()).toHaveLength(1);
  });

  it('is logged', async () => {
    await uploadPhoto(patient, path);

    expect(await photosLogged('change')).toEqual([{ actor_id: patient.id, deed: 'sentPhoto' }]);
  });
});

describe('viewing a photo', () => {
  it('lets nothing cache it', async () => {
    await uploadPhoto(patient, path);

    expect((await download(nurse)).headers).toMatchObject({
      'cache-control': 'no-store',
      'content-type': 'image/jpeg',
    });
  });

  it('that a carer sent is open to them, the patient and staff alone', async () => {
    const [carer, otherCarer] = [await clinic.carer(patient), await clinic.carer(patient)];
    path = photoPath(patient, await sendPhoto(carer));

    const replies = await Promise.all([carer, patient, nurse, otherCarer].map(download));

    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 404]);
  });

  it('is refused to the carer who sent it, once they are revoked', async () => {
    const carer = await clinic.carer(patient);
    path = photoPath(patient, await sendPhoto(carer));

    await removeCarer(patient, carer);

    expect((await download(carer)).status).toBe(403);
  });

  it('is refused to another patient who asks for it under their own record', async () => {
    await uploadPhoto(patient, path);
    const neighbour = await clinic.patient();

    expect((await neighbour.get(photoPath(neighbour, photoId))).status).toBe(404);
  });

  it('is logged once for a screenful', async () => {
    await uploadPhoto(patient, path);

    await atOnce(6, () => download(nurse));

    expect(await photosLogged('read')).toEqual([{ actor_id: nurse.id, deed: null }]);
  });

  it('is logged again ten minutes later', async () => {
    await uploadPhoto(patient, path);
    await download(nurse);
    await server.advance({ minutes: 10 });

    await download(nurse);

    expect(await photosLogged('read')).toHaveLength(2);
  });

  it('is not logged when it was refused', async () => {
    await uploadPhoto(patient, path);

    await download(await clinic.carer(patient));

    expect(await photosLogged('read')).toEqual([]);
  });
});

it('lists the photos that have arrived, the latest first', async () => {
  await sendPhoto(patient, { body: 'Morning' });
  await server.advance({ minutes: 5 });
  await sendPhoto(patient, { body: 'Later' });

  const photos = await nurse.firstPage(`/enrolments/${patient.enrolmentId}/photos`);

  expect(photos.map(({ body }) => body)).toEqual(['Later', 'Morning']);
});
