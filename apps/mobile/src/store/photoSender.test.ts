import { removeCarer } from '@mendalong/server/dev/people/circle';
import { feedOf } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { waitFor } from '@testing-library/react-native';
import { newPhone } from '#dev/testing/phone.tsx';
import { notAPicture, photoOfSide } from '#dev/testing/photos.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { attemptSending, attemptSendingPhotos } from '#dev/testing/stores.ts';
import { finishedEntries, isRefused, isUnsent } from './outboxEntry';
import { downloadCopies } from './useOfflineCopies';

const server = serverForTests();
let clinic, patient, phone, stores;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  await signIn(patient);
});

async function signIn(member) {
  phone = await newPhone(server, member);
  stores = await phone.openStores();
}

const destination = () => ({ enrolmentId: patient.enrolmentId, updateId: null });
const entries = () => stores.outbox.getState().entries;
const sealedFiles = () => Object.values(phone.device.fileStorage.items);
const uploadOf = (photoId) => `PUT /enrolments/${patient.enrolmentId}/photos/${photoId}`;

async function takePhotos(...photos) {
  for (const photo of photos) {
    phone.device.photoPicker.next = photo;
    await stores.unfinishedMessages.getState().addPhoto(destination(), 'camera');
  }
  return stores.unfinishedMessages.getState().all[0].photos;
}

/** Gives the ids of the photos. */
async function writeWith(...picked) {
  const photos = await takePhotos(...picked);
  const photoIds = photos.map(({ id }) => id);
  const draft = { kind: 'message', enrolmentId: patient.enrolmentId, body: 'Red.', photoIds };
  await stores.outbox.getState().add({ title: 'Message', draft, photos });
  stores.unfinishedMessages.getState().forget(destination());
  return photoIds;
}

async function sendEverything() {
  await attemptSending(stores);
  await attemptSendingPhotos(stores);
}

async function widthsSeenByStaff() {
  const feed = await feedOf(clinic.nurse, patient);
  return feed.map(({ replies }) => replies[0].photos.map(({ size }) => size?.width));
}

describe('two photos taken offline, with a restart and one upload cut off', () => {
  beforeEach(async () => {
    await phone.setReception('none');
    const [, secondId] = await writeWith(await photoOfSide(40), await photoOfSide(60));
    await sendEverything();
    stores = await phone.openStores();
    await phone.setReception('good');
    phone.signal.forbiddenWords = uploadOf(secondId);
    await sendEverything();
    phone.signal.forbiddenWords = undefined;
  });

  it('leave the message unsent while one is missing', async () => {
    expect(await widthsSeenByStaff()).toEqual([[40, undefined]]);
    expect(entries().map(isUnsent)).toEqual([true]);
  });

  it('both arrive, each once', async () => {
    await sendEverything();

    expect(await widthsSeenByStaff()).toEqual([[40, 60]]);
    expect(phone.signal.requests.filter((request) => request.startsWith('PUT'))).toHaveLength(2);
    expect(entries().map(isUnsent)).toEqual([false]);
  });
});

it('keeps one photo when the reply to its upload is lost', async () => {
  await writeWith(await photoOfSide(40));
  await attemptSending(stores);
  await phone.setReception('oneWay');
  await attemptSendingPhotos(stores);
  await phone.setReception('good');

  await attemptSendingPhotos(stores);

  expect(await widthsSeenByStaff()).toEqual([[40]]);
  expect(entries().map(isUnsent)).toEqual([false]);
});

it('sends the next photo while the first keeps failing', async () => {
  const [firstId] = await writeWith(await photoOfSide(40), await photoOfSide(60));
  phone.signal.forbiddenWords = uploadOf(firstId);

  await sendEverything();
  await attemptSendingPhotos(stores);

  expect(await widthsSeenByStaff()).toEqual([[undefined, 60]]);
});

it('sends an entry while a photo is stuck on its way', async () => {
  const [photoId] = await writeWith(await photoOfSide(40));
  await attemptSending(stores);
  phone.signal.stalledRequest = uploadOf(photoId);
  const stop = stores.photoSender.start();
  await waitFor(() => expect(phone.signal.requests).toContain(uploadOf(photoId)));

  const task = await patient.task('Ankle pumps');
  const draft = { ...task, enrolmentId: patient.enrolmentId, kind: 'task', state: 'done' };
  await stores.outbox.getState().add({ title: 'Tick', draft });
  await attemptSending(stores);

  expect(entries().map(isUnsent)).toEqual([true, false]);
  stop();
});

describe('an urgent answer given while a photo is stuck on its way', () => {
  let stop;
  beforeEach(async () => {
    const { enrolmentId } = patient;
    await downloadCopies(stores, enrolmentId);
    const [photoId] = await writeWith(await photoOfSide(40));
    await attemptSending(stores);
    phone.signal.stalledRequest = uploadOf(photoId);
    stop = stores.photoSender.start();
    await waitFor(() => expect(phone.signal.requests).toContain(uploadOf(photoId)));
    phone.signal.stalledRequest = undefined;

    const assessment = await patient.assessment('Pain check');
    await stores.outbox.getState().add({
      title: 'Pain check',
      draft: { ...assessment, kind: 'response', answers: pain(9), enrolmentId },
      answered: { ...assessment, rules: (await patient.today()).rules },
    });
  });
  afterEach(() => stop());

  it('stops the upload, to have the signal to itself', async () => {
    await stores.photoSender.sendNow();

    expect(entries().map(isUnsent)).toEqual([true, true]);
  });

  it('is followed by the photo', async () => {
    await attemptSending(stores);

    await waitFor(() => expect(entries().map(isUnsent)).toEqual([false, false]));
  });
});

it('does not take a photo that is cut off for a lost signal', async () => {
  const [photoId] = await writeWith(await photoOfSide(40));
  phone.signal.forbiddenWords = uploadOf(photoId);

  await sendEverything();

  expect(stores.connection.getState().isOffline).toBe(false);
});

it('keeps a waiting photo sealed', async () => {
  await writeWith(notAPicture);

  expect(sealedFiles().map((file) => atob(file).includes('only words'))).toEqual([false]);
});

it('keeps the entry in the outbox until its photo has arrived', async () => {
  await writeWith(await photoOfSide(40));
  await attemptSending(stores);

  expect(finishedEntries(entries(), Infinity)).toEqual([]);
});

it('sends a photo that waited through an expired sign-in', async () => {
  await writeWith(await photoOfSide(40));
  const { token, profile } = stores.session.getState();
  await stores.session.getState().expire();
  await stores.session.getState().begin({ token, profile });

  await sendEverything();

  expect(await widthsSeenByStaff()).toEqual([[40]]);
});

it('sends the other photo when one is refused', async () => {
  await writeWith(notAPicture, await photoOfSide(60));

  await sendEverything();

  expect(await widthsSeenByStaff()).toEqual([[undefined, 60]]);
  expect(entries().map(isRefused)).toEqual([true]);
});

it('tells the user of a photo whose file has gone', async () => {
  const [photoId] = await writeWith(await photoOfSide(40));
  await phone.device.fileStorage.remove(photoId);

  await sendEverything();

  expect(entries().map(isRefused)).toEqual([true]);
});

it('deletes the photos of a discarded message', async () => {
  await writeWith(await photoOfSide(40));

  await stores.outbox.getState().remove(entries());

  expect(sealedFiles()).toEqual([]);
});

it('deletes a carer’s waiting and unfinished photos with the space that they lose', async () => {
  const carer = await clinic.carer(patient);
  await signIn(carer);
  await writeWith(await photoOfSide(40));
  await takePhotos(await photoOfSide(60));
  await removeCarer(patient, carer);

  await stores.session.getState().refreshProfile();

  await waitFor(() => expect(sealedFiles()).toEqual([]));
});

it('does not offer a message again if the app closed just as it was sent', async () => {
  const photos = await takePhotos(await photoOfSide(40));
  const photoIds = photos.map(({ id }) => id);
  const draft = { kind: 'message', enrolmentId: patient.enrolmentId, body: '', photoIds };
  await stores.outbox.getState().add({ title: 'Message', draft, photos });

  stores = await phone.openStores();

  expect(stores.unfinishedMessages.getState().all).toEqual([]);
  expect(sealedFiles()).toHaveLength(1);
});
