import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { signIn as signInToServer } from '@mendalong/server/dev/people/client';
import {
  answerReply,
  feedOf,
  sendMessage,
  sendUpdate,
} from '@mendalong/server/dev/people/correspondence';
import { Member } from '@mendalong/server/dev/people/member';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { appLinkPath } from '@mendalong/shared/rules/appLinks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '#dev/testing/actions.ts';
import { newPhone, openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { recordOf } from '#dev/testing/screenStack.ts';

const server = serverForTests();
const NO_UPDATES = 'No updates yet';

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

const linkTo = ({ enrolmentId }) =>
  `https://care.mendalong.test${appLinkPath('updates', enrolmentId)}`;

it('opens Updates from a link that starts the app, once the patient has signed in', async () => {
  const phone = await newPhone(server);
  phone.device.system.startingLink = linkTo(patient);
  phone.launch();

  await signIn(patient.email, PASSWORD);

  expect(await screen.findByText(NO_UPDATES)).toBeOnTheScreen();
});

it('opens the Updates of the patient that a carer’s link is about', async () => {
  const carer = await clinic.carer(patient);
  const other = await clinic.patient({ name: 'Henry Walsh' });
  await acceptAsCarer(carer, await clinic.carerInvite(other, { email: carer.email }));
  const signedIn = await signInToServer(server.url, carer.email, PASSWORD);
  const [first, second] = signedIn.profile.spaces;
  await sendUpdate(clinic.nurse, first);
  const phone = await openApp(server, new Member(server.url, signedIn, first.enrolmentId));
  await screen.findByText('Your X-ray looks good.');

  phone.openLink(linkTo(second));

  expect(await screen.findByText(NO_UPDATES)).toBeOnTheScreen();
});

it('asks on Today for an urgent update to be read, although a newer one has come', async () => {
  await sendUpdate(clinic.nurse, patient, { body: 'Please stop the aspirin.', isUrgent: true });
  await sendUpdate(clinic.nurse, patient);

  await openApp(server, patient);

  expect(await screen.findByText(/Please read it now/)).toBeOnTheScreen();
  expect(screen.getByText('Please stop the aspirin.')).toBeOnTheScreen();
});

it('lets a nurse mark an update as urgent', async () => {
  await openAppAt(server, clinic.nurse, recordOf(patient));
  await press('Send an update');
  await type('Message', 'Please stop the aspirin.');
  fireEvent(screen.getByLabelText('Urgent'), 'valueChange', true);

  await press('Send update');

  await screen.findByText('Update sent');
  expect(await feedOf(patient, patient)).toMatchObject([{ isUrgent: true }]);
});

describe('an urgent answer that reaches a thread left open in the background', () => {
  const answersSeen = async () => (await feedOf(patient, patient))[0].seenAnswers;
  let phone;

  beforeEach(async () => {
    const message = await sendMessage(patient, { body: 'My gums are bleeding.' });
    phone = await openAppAt(server, patient, [
      'Updates',
      { name: 'UpdateThread', params: { updateId: message.clientId } },
    ]);
    await screen.findByText('My gums are bleeding.');
    phone.leaveApp();

    await answerReply(clinic.nurse, message, { body: 'Please stop the aspirin.', isUrgent: true });
    await server.advance({ minutes: 61 });
    phone.setClock(await server.visitor.serverTime());
    await act(() => phone.runInBackground());
    await screen.findByText('Please stop the aspirin.');
    // This run would send a read mark, if the thread had made one.
    await act(() => phone.runInBackground());
  });

  it('stays unread', async () => {
    expect(await answersSeen()).toBeNull();
  });

  it('is read once the patient returns', async () => {
    phone.returnToApp();

    await waitFor(async () => expect(await answersSeen()).toBe(1));
  });
});
