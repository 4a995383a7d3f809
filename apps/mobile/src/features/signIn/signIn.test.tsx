import { latestCodeIn } from '@mendalong/server/dev/people/codes';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { pickDate, press, tick, type } from '../../../dev/testing/actions';
import { signIn, signOut } from '../../../dev/testing/journeys';
import { openApp, openInviteLink } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function signInByCode() {
  await press('Text me a code instead');
  await type('Phone number', '(202) 555-0143');
  await press('Send the code');
  await screen.findByText('Type the code');
  await type('Six-digit code', latestCodeIn(await server.messagesTo('+12025550143')));
  await press('Sign in');
}

describe('joining', () => {
  async function giveBirthDate(date) {
    await pickDate('Your date of birth', date);
    await press('Continue');
  }

  async function setPassword(password) {
    await type('New password', password);
    await press('Create my account');
  }

  it('opens a link that arrives while the app is open', async () => {
    const clinic = await openClinic(server);
    const { code } = await clinic.invite();
    const phone = await openApp(server);
    await screen.findByText('Welcome to Mendalong');

    phone.openLink(`mendalong://join/${code}`);

    expect(await screen.findByText('Alder Clinic')).toBeOnTheScreen();
  });

  it('takes a code typed in lower case with a space', async () => {
    const clinic = await openClinic(server);
    const { code } = await clinic.invite();
    await openApp(server);

    await press('I have an invite code');
    await type('Invite code', `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
    await press('Continue');

    expect(await screen.findByText('Alder Clinic')).toBeOnTheScreen();
  });

  it('says so when the date of birth is wrong', async () => {
    const clinic = await openClinic(server);
    await openInviteLink(server, await clinic.invite());

    await giveBirthDate('1999-09-09');

    expect(await screen.findByText(/date of birth does not match/)).toBeOnTheScreen();
  });

  it('leads from Consent to Today', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.invite({ stageDay: 3 });
    await openInviteLink(server, invitation);
    await giveBirthDate(invitation.dateOfBirth);
    await setPassword(PASSWORD);

    await press('I accept');

    expect(await screen.findByText('Day 3')).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  it('takes a nurse to the dashboard', async () => {
    const { nurse } = await openClinic(server);
    await openApp(server);

    await signIn(nurse.email, PASSWORD);

    expect(await screen.findByText('You have no patients yet')).toBeOnTheScreen();
  });

  it('shows the reason for a refusal', async () => {
    const { nurse } = await openClinic(server);
    await openApp(server);

    await signIn(nurse.email, 'not the password');

    expect(await screen.findByText(/do not match an account/)).toBeOnTheScreen();
  });

  it('says so when the server cannot be reached', async () => {
    const phone = await openApp(server);
    await phone.setReception('none');

    await signIn('ada@example.test', PASSWORD);

    expect(await screen.findByText(/cannot reach the server/)).toBeOnTheScreen();
  });

  it('works with a code by text message', async () => {
    await (
      await openClinic(server)
    ).patient({ channel: 'sms', phone: '+12025550143', stageDay: 2 });
    await openApp(server);

    await signInByCode();

    expect(await screen.findByText('Day 2')).toBeOnTheScreen();
  });

  it('asks for the date of birth with the first code to a number that staff typed', async () => {
    await (await openClinic(server)).patient({ phone: '+12025550143', dateOfBirth: '1950-12-10' });
    await openApp(server);
    await signInByCode();

    await pickDate('Your date of birth', '1950-12-10');
    await press('Continue');

    expect(await screen.findByText('Day 1')).toBeOnTheScreen();
  });

  it('works after replacing a forgotten password', async () => {
    const { email } = await (await openClinic(server)).patient({ stageDay: 2 });
    await openApp(server);

    await type('E-mail or phone number', email);
    await press('Forgot your password?');
    await press('Send the code');
    await screen.findByText('Type the code');
    await type('Code', latestCodeIn(await server.messagesTo(email)).toLowerCase());
    await type('New password', 'copper kettle morning');
    await press('Save and sign in');

    expect(await screen.findByText('Day 2')).toBeOnTheScreen();
  });

  it('asks which provider when the details fit two', async () => {
    const alder = await openClinic(server);
    const birch = await openClinic(server, { name: 'Birch Clinic' });
    await alder.patient({ email: 'ada@example.test', stageDay: 2 });
    await birch.patient({ email: 'ada@example.test', stageDay: 5 });
    await openApp(server);

    await signIn('ada@example.test', PASSWORD);
    await press('Birch Clinic');

    expect(await screen.findByText('Day 5')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('ends the sign-in on the server', async () => {
    const { nurse } = await openClinic(server);
    await openApp(server, nurse);

    await signOut();

    await waitFor(async () => expect((await nurse.get('/profile')).status).toBe(401));
  });

  it('with no signal ends the sign-in on the server later, even after a restart', async () => {
    const patient = await (await openClinic(server)).patient();
    const phone = await openApp(server, patient);
    await press('Account');
    await phone.setReception('none');
    await press('Sign out');
    await screen.findByText('Welcome to Mendalong');
    phone.relaunch();
    await screen.findByText('Welcome to Mendalong');

    await phone.setReception('good');

    await waitFor(async () => expect((await patient.get('/profile')).status).toBe(401));
  });

  it('leaves nothing of the patient on the phone', async () => {
    const clinic = await openClinic(server);
    const phone = await openApp(server, await clinic.patient());
    await tick('Ankle pumps');
    await screen.findByText('1 of 2 done');

    await signOut();

    await waitFor(() => expect(Object.keys(phone.device.storage.items)).toEqual(['installed']));
  });

  it('warns about entries that would be lost', async () => {
    const clinic = await openClinic(server);
    const phone = await openApp(server, await clinic.patient());
    await screen.findByText('Ankle pumps');
    await phone.setReception('none');
    await tick('Ankle pumps');
    await screen.findByText('1 of 2 done');

    await signOut();

    expect(await screen.findByText('1 entry has not reached your care team')).toBeOnTheScreen();
  });
});
