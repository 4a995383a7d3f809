import { removeCarer } from '@mendalong/server/dev/people/circle';
import { libraryOf } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addVideoPathway } from '@mendalong/server/dev/testing/videoPathway';
import { waitFor } from '@testing-library/react-native';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function patientWithVideo() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ pathwayId: await addVideoPathway(clinic), stageDay: 3 });
  return { clinic, patient };
}

async function phoneOf(member) {
  const phone = await newPhone(server, member);
  const { downloads, session } = await phone.openStores();
  const [{ video }] = await libraryOf(member);
  const { start, remove, followLibrary } = downloads.getState();
  return {
    phone,
    session,
    download: (fields = {}) => start(member.enrolmentId, { ...video, ...fields }),
    remove: () => remove(member.enrolmentId, video),
    follow: (items) => followLibrary(member.enrolmentId, items),
    status: () => Object.values(downloads.getState().byName)[0]?.status,
    files: phone.device.mediaFiles.files,
  };
}

const patientsPhone = async () => phoneOf((await patientWithVideo()).patient);

it.each([
  ['cut short', { bytes: 1_000_000 }],
  ['refused', { fileName: 'unknown.mp4' }],
])('keeps nothing of a download that is %s', async (_how, fields) => {
  const { download, status, files } = await patientsPhone();

  await download(fields);

  expect([status(), files.size]).toEqual(['failed', 0]);
});

it('downloads at a second try, after the signal was lost', async () => {
  const { phone, download, status } = await patientsPhone();
  await phone.setReception('none');
  await download();
  await phone.setReception('good');

  await download();

  expect(status()).toBe('saved');
});

it('keeps nothing of a cancelled download, and does not call it failed', async () => {
  const { phone, download, remove, status, files } = await patientsPhone();
  await phone.setReception('stalled');

  await Promise.all([download(), remove()]);

  expect([status(), files.size]).toEqual([undefined, 0]);
});

describe('the screen', () => {
  it('stays awake while a video downloads, also after a second press', async () => {
    const { phone, download } = await patientsPhone();
    await phone.setReception('stalled');
    void download();

    await download();

    expect(phone.device.keepAwake.isHeld).toBe(true);
  });

  it.each([
    ['finished', {}],
    ['failed', { fileName: 'unknown.mp4' }],
  ])('may lock again once the download has %s', async (_how, fields) => {
    const { phone, download } = await patientsPhone();

    await download(fields);

    expect(phone.device.keepAwake.isHeld).toBe(false);
  });

  it('may lock again once the download is cancelled', async () => {
    const { phone, download, remove } = await patientsPhone();
    await phone.setReception('stalled');

    await Promise.all([download(), remove()]);

    expect(phone.device.keepAwake.isHeld).toBe(false);
  });
});

it('sweeps up a download that was running when the app was killed', async () => {
  const { phone, download, files } = await patientsPhone();
  await phone.setReception('stalled');
  void download();

  const { downloads } = await phone.openStores();

  expect([downloads.getState().byName, files.size]).toEqual([{}, 0]);
});

it.each(['end', 'expire'])('clears the videos at the session’s %s', async (ending) => {
  const { session, download, files } = await patientsPhone();
  await download();

  await session.getState()[ending]();

  expect(files.size).toBe(0);
});

it('drops a video that has left the library', async () => {
  const { download, follow, files } = await patientsPhone();
  await download();

  await follow([{ video: { fileName: 'replacement.mp4', bytes: 1 } }]);

  expect(files.size).toBe(0);
});

it('takes the videos off a carer’s phone when their access ends', async () => {
  const { clinic, patient } = await patientWithVideo();
  const carer = await clinic.carer(patient);
  const { phone, download, files } = await phoneOf(carer);
  await download();
  expect(files.size).toBe(1);

  await removeCarer(patient, carer);
  phone.launch();

  await waitFor(() => expect(files.size).toBe(0));
});
