import { feedOf } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '#dev/testing/actions.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { notAPicture, photoOfSide } from '#dev/testing/photos.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

async function beginMessage(words) {
  phone = await openAppAt(server, patient, ['Updates', 'WriteMessage']);
  await type('Your message', words);
}

async function takePhoto(photo, number = 1) {
  phone.device.photoPicker.next = photo;
  await press('Take a photo');
  await screen.findByLabelText(`Remove photo ${number}`);
}

it('adds to a message before it is sent, and both arrive as one thread', async () => {
  phone = await openApp(server, patient);
  await phone.untilStored('/updates');
  await phone.setReception('none');
  await press('Updates');
  await press(/Write to my care team/);
  await type('Your message', 'My calf is swollen.');
  await press('Send');
  await type('Your reply', 'It is warm too.');
  await press('Send');
  await screen.findByText('Offline · 2 entries waiting');

  await phone.setReception('good');

  await waitFor(async () =>
    expect(await feedOf(clinic.nurse, patient)).toMatchObject([
      { replies: [{ body: 'My calf is swollen.' }, { body: 'It is warm too.' }] },
    ])
  );
});

it('does not count a message as unread for its own author', async () => {
  await beginMessage('May I drive?');
  await press('Send');
  await screen.findByText('Sent');
  phone.relaunch();

  await press('Updates');

  await screen.findByText('You, to the care team');
  expect(screen.queryByLabelText(/unread/)).toBeNull();
});

it('sends a photo with no words', async () => {
  await beginMessage('');
  await takePhoto(await photoOfSide(40));

  await press('Send');

  await screen.findByText('Sent');
  expect(await feedOf(clinic.nurse, patient)).toMatchObject([
    { replies: [{ body: '', photos: [{ size: { width: 40 } }] }] },
  ]);
});

it('offers no fourth photo', async () => {
  await beginMessage('');

  for (const number of [1, 2, 3]) await takePhoto(notAPicture, number);

  expect(screen.queryByText('Take a photo')).toBeNull();
});

it('names the photo that the server refuses, and keeps the words', async () => {
  await beginMessage('The wound is red.');
  await takePhoto(notAPicture);

  await press('Send');

  await screen.findByText('Photo 1 was not sent. That file is not a PNG or JPEG picture.');
  expect(await feedOf(clinic.nurse, patient)).toMatchObject([
    { replies: [{ body: 'The wound is red.' }] },
  ]);
});

it('keeps the words and the photo when Android closes the app behind the camera', async () => {
  await beginMessage('The wound is red.');
  Object.assign(phone.device.photoPicker, { next: await photoOfSide(40), closesApp: true });
  await press('Take a photo');
  await screen.findAllByRole('button', { busy: true });
  phone.relaunch();

  await press('Finish it');

  expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('The wound is red.');
  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});

it('leads to the phone’s settings when the camera is refused', async () => {
  await beginMessage('');
  phone.device.photoPicker.next = 'refused';

  await press('Take a photo');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('warns of an unsent photo on signing out, and then deletes it', async () => {
  await beginMessage('The wound is red.');
  await takePhoto(await photoOfSide(40));
  phone.signal.forbiddenWords = 'PUT /enrolments';
  await press('Send');
  await screen.findByText('Not sent yet: 1 photo to go');
  phone.relaunch();

  await press('Account');
  await press('Sign out');
  await press('Delete and sign out');

  await waitFor(() => expect(phone.device.fileStorage.items).toEqual({}));
});

it('offers no writing after a discharge', async () => {
  await clinic.nurse.discharge(patient);

  await openAppAt(server, patient, ['Updates']);

  await screen.findByText('No updates yet');
  expect(screen.queryByText('Write to my care team')).toBeNull();
});
