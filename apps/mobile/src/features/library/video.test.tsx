import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addVideoPathway } from '@mendalong/server/dev/testing/videoPathway';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import Video from 'react-native-video';
import { press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function openToday() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ pathwayId: await addVideoPathway(clinic), stageDay: 3 });
  const phone = await openApp(server, patient);
  await screen.findByText('Heel slides');
  return { patient, phone };
}

async function play() {
  await press(/^Play video/);
  return loadPlayer();
}

async function loadPlayer() {
  const player = await waitFor(() => screen.UNSAFE_getByType(Video));
  fireEvent(player, 'load', { duration: 15 });
  return player;
}

const openModal = () => screen.UNSAFE_getByType(Modal);

async function playInFullScreenFrom(seconds) {
  await openToday();
  await press(/Heel slides/);
  fireEvent(await play(), 'progress', { currentTime: seconds });
  await press('Full screen');
  await screen.findByText('Exit full screen');
}

it('gives the player an address that the server accepts', async () => {
  await openToday();
  await press(/Heel slides/);

  const { uri, headers } = (await play()).props.source;

  expect((await server.visitor.withHeaders(headers).get(uri)).status).toBe(200);
});

it('shows the caption for the moment that is playing', async () => {
  await openToday();
  await press(/Heel slides/);

  fireEvent(await play(), 'progress', { currentTime: 7 });

  expect(await screen.findByText('Hold for a count of five.')).toBeOnTheScreen();
});

it('keeps its place and its caption in full screen', async () => {
  await playInFullScreenFrom(7);

  fireEvent(screen.UNSAFE_getByType(Video), 'progress', { currentTime: 0 });

  expect(within(openModal()).getByText('Hold for a count of five.')).toBeOnTheScreen();
});

it("leaves full screen with Android's back button", async () => {
  await playInFullScreenFrom(7);

  fireEvent(openModal(), 'requestClose');

  expect(await screen.findByText('Full screen')).toBeOnTheScreen();
});

it('pauses when the headphones are pulled out', async () => {
  await openToday();
  await press(/Heel slides/);

  fireEvent(await play(), 'audioBecomingNoisy');

  await waitFor(() => expect(screen.UNSAFE_getByType(Video).props.paused).toBe(true));
});

it('gives its length in the Library, and says that it needs a signal', async () => {
  await openToday();

  await press('Library');

  expect(await screen.findByText('Needs a signal')).toBeOnTheScreen();
  expect(screen.getByText('Video · 15 sec')).toBeOnTheScreen();
});

it('plays offline after "Download all" in the Library', async () => {
  await openToday();
  await press('Library');
  await press('Downloads');

  await press('Download all (43 kB)');

  expect(await screen.findByText(/Every video is on this phone/)).toBeOnTheScreen();
});

it('completes the linked task with "Mark exercise done"', async () => {
  const { patient } = await openToday();
  await press(/Heel slides/);

  await press('Mark exercise done');

  await waitFor(async () => expect((await patient.task('Bend your knee')).state).toBe('done'));
});

it("plays a task's downloaded video after a cold start with no signal", async () => {
  const { phone } = await openToday();
  await press(/Heel slides/);
  await press('Download (43 kB)');
  await screen.findByText('On this phone (43 kB)');
  await phone.setReception('none');
  phone.relaunch();

  await press('Bend your knee');

  const [name] = await phone.device.mediaFiles.open();
  expect((await play()).props.source).toEqual({ uri: phone.device.mediaFiles.uriOf(name) });
});

it('shows the written steps of a task whose video is not downloaded', async () => {
  const { phone } = await openToday();
  await screen.findByText('Bend your knee');
  await phone.untilStored('/library');
  await phone.setReception('none');

  await press('Bend your knee');

  expect(await screen.findByText(/not on your phone/)).toBeOnTheScreen();
  expect(screen.getByText('Slide your heel towards you.')).toBeOnTheScreen();
});
