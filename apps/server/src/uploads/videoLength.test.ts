import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { uploadVideo } from '#dev/people/pathwayAuthor';
import { libraryOf } from '#dev/people/reading';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';
import { addVideoPathway } from '#dev/testing/videoPathway';

const server = serverForTests();

async function patientWithVideo() {
  const clinic = await openClinic(server);
  return clinic.patient({ pathwayId: await addVideoPathway(clinic), stageDay: 3 });
}

async function upgradeFromBeforeLengths() {
  const migration = await readFile('migrations/073_video_lengths.sql', 'utf8');
  await server.sql(`do $$ begin
    alter table media drop column seconds;
    ${migration.replace(/^select/m, 'perform')}
  end $$`);
  await server.advance({ minutes: 1 });
}

it('gives the length of a video that has no sound track', async () => {
  const [{ video }] = await libraryOf(await patientWithVideo());

  expect(video.seconds).toBe(15);
});

it('takes a video whose length cannot be read, and stores none', async () => {
  const admin = await (await openClinic(server)).addStaff({ role: 'admin' });
  const clip = await readFile('dev/demo/clips/heel-slides.mp4');

  const reply = await uploadVideo(admin, clip.subarray(0, 48));

  expect(reply.status).toBe(200);
  expect(await server.sql('select seconds from media')).toEqual([{ seconds: null }]);
});

it('measures the videos that were uploaded before lengths were stored', async () => {
  const patient = await patientWithVideo();

  await upgradeFromBeforeLengths();

  expect(await libraryOf(patient)).toMatchObject([{ video: { seconds: 15 } }]);
});

it('lists an earlier video with no length when its file is missing', async () => {
  const patient = await patientWithVideo();
  await server.sql(`update media set file_name = 'lost.mp4'`);

  await upgradeFromBeforeLengths();

  const [{ video }] = await libraryOf(patient);
  expect(video).toEqual({ fileName: 'lost.mp4', bytes: 42_323 });
});
