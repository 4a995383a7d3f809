import { PathwayAuthor } from '@mendalong/server/dev/people/pathwayAuthor';
import { libraryOf } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addPicturePathway } from '@mendalong/server/dev/testing/picturePathway';
import { searchLibrary } from '@mendalong/shared/rules/library';
import { screen, waitFor } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { newPhone, openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, pathwayId, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  pathwayId = await addPicturePathway(clinic);
  patient = await clinic.patient({ pathwayId, stageDay: 3 });
});

const savedOn = (phone) =>
  [...phone.device.mediaFiles.files.keys()].filter((name) => name.endsWith('.jpg'));

async function phoneWithPictures() {
  const phone = await openApp(server, patient);
  await waitFor(() => expect(savedOn(phone)).toHaveLength(2));
  return phone;
}

async function phoneWithoutPictures() {
  const phone = await phoneWithPictures();
  await phone.setReception('none');
  phone.device.mediaFiles.files.clear();
  phone.relaunch();
  await press(/Your wound/);
  return phone;
}

it('shows a picture large after a cold start with no signal', async () => {
  const phone = await phoneWithPictures();
  await phone.setReception('none');
  phone.relaunch();
  await press(/Your wound/);

  await press(/Picture: Redness that spreads/);

  expect(await screen.findByText('Zoom in')).toBeOnTheScreen();
});

it('describes a picture that has not arrived, and says so', async () => {
  await phoneWithoutPictures();

  expect(await screen.findAllByText(/Not on this phone yet/)).toHaveLength(2);
  expect(screen.getByText('Redness that spreads')).toBeOnTheScreen();
});

it('fetches the missing pictures when the signal is back', async () => {
  const phone = await phoneWithoutPictures();

  await phone.setReception('good');

  expect(await screen.findByLabelText(/Picture: Redness that spreads/)).toBeOnTheScreen();
});

it('takes a picture off the phone when it leaves the article', async () => {
  const phone = await phoneWithPictures();
  const author = new PathwayAuthor(await clinic.addStaff({ role: 'admin' }), pathwayId);
  const [article] = (await author.draft()).definition.contentItems;

  await author.editAndPublish({ contentItems: [{ ...article, pictures: [article.pictures[0]] }] });
  phone.returnToApp();

  await waitFor(() => expect(savedOn(phone)).toHaveLength(1));
});

it('fetches no more pictures once the downloads are cleared at signing out', async () => {
  const phone = await newPhone(server, patient);
  const { downloads } = await phone.openStores();
  const { followLibrary, clear } = downloads.getState();
  const items = await libraryOf(patient);

  await Promise.all([followLibrary(patient.enrolmentId, items), clear()]);

  expect(phone.device.mediaFiles.files.size).toBe(0);
});

it('finds an article by what its picture shows', async () => {
  expect(searchLibrary(await libraryOf(patient), 'redness')).toHaveLength(1);
});
