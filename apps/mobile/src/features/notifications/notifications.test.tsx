import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { answerQuestion, libraryOf, markRecord } from '@mendalong/server/dev/people/reading';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { signOut } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const PAIN_RULE = 'The answer to “How bad is your pain?” is above 7';

async function firstShownOn({ device: { notifications } }) {
  await waitFor(() => expect(notifications.shown).not.toEqual([]));
  return notifications.shown[0];
}

function tap(phone, push) {
  act(() => phone.device.notifications.taps.tell({ push }));
}

async function alertedNurse() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const phone = await openApp(server, clinic.nurse);
  await screen.findByText(patient.name);
  await patient.answer('Pain check', pain(9));
  return { clinic, phone, push: await firstShownOn(phone) };
}

describe('High alert delivery', () => {
  it('opens the patient when the notification is tapped', async () => {
    const { phone, push } = await alertedNurse();

    tap(phone, push);

    expect(await screen.findByText(PAIN_RULE)).toBeOnTheScreen();
  });

  it('opens the patient when the tap starts the app', async () => {
    const { phone, push } = await alertedNurse();
    phone.device.notifications.startingTap = { push };

    phone.relaunch();

    expect(await screen.findByText(PAIN_RULE)).toBeOnTheScreen();
  });

  it('reaches a phone whose signal comes back', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const phone = await openApp(server, clinic.nurse);
    await phone.setReception('none');
    await patient.answer('Pain check', pain(9));

    await phone.setReception('good');

    expect(await firstShownOn(phone)).toMatchObject({ title: 'High alert' });
  });

  it('falls back when the connected phone may not show notifications', async () => {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const phone = await openApp(server, clinic.nurse);
    phone.device.notifications.isAllowed = false;
    await press(new RegExp(patient.name));
    await patient.answer('Pain check', pain(9));
    await press('Who was told');
    await screen.findByText(/^Sent to the app, not confirmed/);

    await server.advance({ seconds: 45 });

    expect(await screen.findByText(/^E-mail sent/)).toBeOnTheScreen();
  });
});

it('shows an alert on the dashboard as it opens', async () => {
  await alertedNurse();

  expect(await screen.findByText('1 high')).toBeOnTheScreen();
});

it('shows a low alert on Patient Detail as it opens', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openApp(server, clinic.nurse);
  await press(new RegExp(patient.name));
  await screen.findByText('No open alerts.');

  await patient.skip('Ankle pumps');

  expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
});

it('opens a tapped update in the space that it belongs to', async () => {
  const clinic = await openClinic(server);
  const daughter = await clinic.carer(await clinic.patient());
  const father = await clinic.patient({ name: 'Walter Okafor' });
  await acceptAsCarer(daughter, await clinic.carerInvite(father, { email: daughter.email }));
  const [, otherSpace] = (await daughter.get('/profile')).body.spaces;
  const phone = await openApp(server, daughter);
  await sendUpdate(clinic.nurse, otherSpace, { body: 'Home on Friday.', audience: 'circle' });

  tap(phone, await firstShownOn(phone));

  await screen.findByLabelText('Your reply');
  expect(screen.getByText('Home on Friday.')).toBeOnTheScreen();
});

it('opens the answer to a question about the library when its push is tapped', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const [article] = await libraryOf(patient);
  const [{ clientId }] = await patient.sync(await markRecord(patient, article, 'question'));
  const phone = await openApp(server, patient);
  await answerQuestion(clinic.nurse, patient, { id: clientId }, 'You may shower from day 3.');

  tap(phone, await firstShownOn(phone));

  expect(await screen.findByText('You may shower from day 3.')).toBeOnTheScreen();
});

it('takes notifications down on signing out', async () => {
  const { phone } = await alertedNurse();

  await signOut();

  await waitFor(() => expect(phone.device.notifications.shown).toEqual([]));
});

it('opens the home screen from a notification that was for another account', async () => {
  const { clinic, phone, push } = await alertedNurse();
  phone.kill();
  const colleaguesPhone = await openApp(server, await clinic.addStaff({ name: 'Priya Raman' }));
  await press('Account');

  tap(colleaguesPhone, push);

  expect(await screen.findByRole('heading', { name: 'Patients' })).toBeOnTheScreen();
});

it('warns a nurse who returns to the app with notifications turned off', async () => {
  const phone = await openApp(server, (await openClinic(server)).nurse);
  await screen.findByRole('heading', { name: 'Patients' });
  phone.device.notifications.isAllowed = false;

  phone.returnToApp();

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});
