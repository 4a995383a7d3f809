import { copyFile, mkdir, rename, rm, rmdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { beforeEach, expect, it } from 'vitest';
import { bodyOf } from '#dev/people/client';
import { photoPath, sendPhoto } from '#dev/people/photos';
import { openClinic } from '#dev/testing/clinic';
import { filesIn } from '#dev/testing/filesIn';
import { tablesHolding } from '#dev/testing/searchDatabase';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();

const filesOnDisk = () => filesIn(server.running.mediaDir);

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  for (const file of await filesOnDisk()) await rm(file);
});

async function purge(person) {
  await bodyOf(person.requestDeletion());
  await server.advance({ days: 28 });
}

it('leaves no photo of a patient on disk, whoever sent it', async () => {
  await sendPhoto(patient);
  await sendPhoto(await clinic.carer(patient));

  await purge(patient);

  expect(await filesOnDisk()).toEqual([]);
});

it('leaves no trace of a photo in any table', async () => {
  const photoId = await sendPhoto(patient);
  const [{ name }] = await server.sql('select file_name as name from photos');

  await purge(patient);

  expect(await tablesHolding(server, [photoId, name])).toEqual([]);
});

it('keeps another patient’s photos', async () => {
  await sendPhoto(await clinic.patient());

  await purge(patient);

  expect(await filesOnDisk()).toHaveLength(1);
});

it('removes on its next run a photo that it could not remove', async () => {
  await sendPhoto(patient);
  const [file] = await filesOnDisk();
  // A folder in the file's place makes its removal fail.
  await rename(file, `${file}.aside`);
  await mkdir(file);
  await purge(patient);
  await rmdir(file);
  await rename(`${file}.aside`, file);

  await server.advance({ minutes: 60 });

  expect(await filesOnDisk()).toEqual([]);
});

it('removes a file that a killed server had stored and not yet given to its photo', async () => {
  await sendPhoto(patient);
  const [kept] = await filesOnDisk();
  await copyFile(kept, join(dirname(kept), 'left.jpg'));
  await server.sql(`insert into loose_photo_files values ('left.jpg', '2027-03-01T17:00:00Z')`);

  await server.advance({ minutes: 180 });

  expect(await filesOnDisk()).toEqual([kept]);
});

it('keeps a carer’s photo in the patient’s record, without their name', async () => {
  const carer = await clinic.carer(patient);
  const photoId = await sendPhoto(carer);

  await purge(carer);

  await clinic.signNurseIn();
  const photos = await clinic.nurse.firstPage(`/enrolments/${patient.enrolmentId}/photos`);
  expect(photos).toMatchObject([{ id: photoId, authorName: null }]);
  expect((await clinic.nurse.get(photoPath(patient, photoId))).status).toBe(200);
});
