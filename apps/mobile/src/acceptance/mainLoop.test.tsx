import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, pickDate, press, type } from '../../dev/testing/actions';
import { openApp, openInviteLink } from '../../dev/testing/phone';
import { serverForTests } from '../../dev/testing/serverForTests';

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

it('Staff stage change: after a move, the patient’s Today shows the new stage’s tasks', async () => {
  const clinic = await openClinic(server);
  const patientsPhone = await openApp(server, await clinic.patient());
  await screen.findByText('Ankle pumps');
  await openApp(server, clinic.nurse);
  await press('Margaret Okafor');

  await press('Move stage');
  await choose('Getting stronger');
  await press('Move patient');
  await screen.findByText('The plan has changed');
  patientsPhone.relaunch();

  expect(await screen.findByText('Walk outside')).toBeOnTheScreen();
  expect(screen.queryByText('Ankle pumps')).toBeNull();
});
