import { historyOf } from '@mendalong/server/dev/people/readings';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, gone, pickDate, pickTime, press, type } from '#dev/testing/actions.ts';
import { requestDeletion, signIn, startAction } from '#dev/testing/journeys.ts';
import { openLogEntry } from '#dev/testing/logEntry.ts';
import { openApp, openInviteLink } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

it('Join by invite: the right date of birth and a password lead to Consent, and use the invite up', async () => {
  const clinic = await openClinic(server);
  const invitation = await clinic.invite();
  await openInviteLink(server, invitation);

  await pickDate('Your date of birth', invitation.dateOfBirth);
  await press('Continue');
  await type('New password', PASSWORD);
  await press('Create my account');

  expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
  expect((await clinic.nurse.detailOf(invitation)).invite.state).toBe('accepted');
});

it('Expired invite: a link that is 8 days old shows the expiry message, and makes no account', async () => {
  const clinic = await openClinic(server);
  const invitation = await clinic.invite();
  await clinic.daysLater(8);

  await openInviteLink(server, invitation);

  expect(await screen.findByText('Ask your care team for a new invite.')).toBeOnTheScreen();
  expect(await server.sql(`select password_hash from users where role = 'patient'`)).toEqual([
    { password_hash: null },
  ]);
});

it('Empty day: with nothing due, Today says that the patient is all set', async () => {
  const clinic = await openClinic(server);

  await openApp(server, await clinic.patient({ stageDay: 30 }));

  expect(await screen.findByText("You're all set for today.")).toBeOnTheScreen();
});

it('Complete a task: Done records who did it, and recalculates adherence', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openApp(server, patient);

  await press('Ankle pumps');
  await press('Done');

  await waitFor(async () =>
    expect(await patient.today()).toMatchObject({
      adherencePct: 100,
      tasks: [{ state: 'done', completedBy: { id: patient.id } }, { state: 'due' }],
    })
  );
});

it('Assessment alert: pain 9 puts an open high alert on the dashboard, and the nurse gets a push', async () => {
  const clinic = await openClinic(server);
  await openApp(server, await clinic.patient());

  await press('Pain check');
  await choose('9');
  await press('Submit');
  await screen.findByText('Your answers have reached your care team.');
  await openApp(server, clinic.nurse);

  expect(await screen.findByText('1 high')).toBeOnTheScreen();
  expect(await server.messagesTo(clinic.nurse.id)).toMatchObject([{ channel: 'push' }]);
});

it('Staged release: an item for day 5 is hidden from the Library on day 3, and appears on day 5', async () => {
  const clinic = await openClinic(server);
  const phone = await openApp(server, await clinic.patient({ stageDay: 3 }));

  await press('Library');
  await screen.findByLabelText('Search the library');
  await screen.findByText('Your first days');
  expect(screen.queryByText('Caring for your wound')).toBeNull();

  await clinic.daysLater(2);
  phone.returnToApp();

  expect(await screen.findByText('Caring for your wound')).toBeOnTheScreen();
});

it('Circle limit: with 5 active members, inviting a sixth says that the circle is full', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await Promise.all(Array.from({ length: 5 }, () => clinic.carer(patient)));
  await openApp(server, patient);
  await press('Account');
  await press(/Care Circle/);

  await press('Invite someone');

  expect(await screen.findByText('Care circle is full.')).toBeOnTheScreen();
});

it('Carer permission: a carer without task permission opens a task, and there is no Done button', async () => {
  const clinic = await openClinic(server);
  await openApp(server, await clinic.carer(await clinic.patient(), { canCompleteTasks: false }));

  await press(/Ankle pumps/);

  expect(
    await screen.findByText('You can follow this task, but not complete it.')
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

it('Offline sync: 6,000 steps logged in airplane mode are one measurement after reconnecting', async () => {
  const patient = await (await openClinic(server)).patient();
  const phone = await openLogEntry(server, patient, 'Steps');
  await phone.setReception('none');
  await type('Number of steps', '6,000');
  await press('Save entry');

  await gone('Not sent yet', { after: () => phone.setReception('good') });

  expect(await historyOf(patient, patient)).toMatchObject([
    { type: 'steps', value: 6000, date: '2027-03-01' },
  ]);
});

it('Sleep validation: a wake time before the bedtime is blocked with an error', async () => {
  const patient = await (await openClinic(server)).patient();
  await openLogEntry(server, patient, 'Sleep');

  await pickTime('Bedtime', '22:00');
  await pickTime('Wake time', '07:00');
  await press('Wake time, Mar 1, 2027');
  await type('YYYY-MM-DD', '2027-02-28');
  await press('Save entry');

  expect(await screen.findByText(/^Wake time must be after bedtime/)).toBeOnTheScreen();
  expect(screen.getByText('No entries yet.')).toBeOnTheScreen();
});

it('Staff stage change: after a move, the patient’s Today shows the new stage’s tasks', async () => {
  const clinic = await openClinic(server);
  const patientsPhone = await openApp(server, await clinic.patient());
  await screen.findByText('Ankle pumps');
  await openApp(server, clinic.nurse);
  await press('Margaret Okafor');

  await startAction('Move stage');
  await choose('Getting stronger');
  await press('Move patient');
  await screen.findByText('The plan has changed');
  patientsPhone.relaunch();

  expect(await screen.findByText('Walk outside')).toBeOnTheScreen();
  expect(screen.queryByText('Ankle pumps')).toBeNull();
});

it('Data deletion: after confirming, the user is signed out, cannot sign in again, and the request is pending', async () => {
  const patient = await (await openClinic(server)).patient();
  await openApp(server, patient);

  await press('Account');
  await requestDeletion();
  await screen.findByText(/your data will be deleted on Mar 29, 2027/);
  await signIn(patient.email, PASSWORD);

  expect(await screen.findByText(/Those details do not match an account/)).toBeOnTheScreen();
  expect(await server.sql('select user_id, state from deletion_requests')).toEqual([
    { user_id: patient.id, state: 'pending' },
  ]);
});
