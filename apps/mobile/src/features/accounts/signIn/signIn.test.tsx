import { latestCodeIn } from '@mendalong/server/dev/people/codes';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { pickDate, press, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function signInByCode() {
  await press('Text me a code instead');
  await type('Phone number', '(202) 555-0143');
  await press('Send the code');
  await screen.findByText('Type the code');
  await type('Six-digit code', latestCodeIn(await server.messagesTo('+12025550143')));
  await press('Sign in');
}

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
