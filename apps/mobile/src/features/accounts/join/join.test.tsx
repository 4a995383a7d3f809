import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { pickDate, press, type } from '#dev/testing/actions.ts';
import { openApp, openInviteLink } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

describe('a patient’s invite', () => {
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

  it('says why a link has stopped working', async () => {
    const invitation = await (await openClinic(server)).invite();
    await server.advance({ days: 8 });

    await openInviteLink(server, invitation);

    expect(await screen.findByText(/ran out after 7 days/)).toBeOnTheScreen();
  });

  it('says why again in the language that is then chosen', async () => {
    const invitation = await (await openClinic(server)).invite();
    await server.advance({ days: 8 });
    await openInviteLink(server, invitation);
    await screen.findByText(/ran out/);

    await press('Español');

    expect(await screen.findByText(/caducó a los 7 días/)).toBeOnTheScreen();
  });

  it('says why a typed code has stopped working', async () => {
    const { code } = await (await openClinic(server)).invite();
    await server.advance({ days: 8 });
    await openApp(server);

    await press('I have an invite code');
    await type('Invite code', code);
    await press('Continue');

    expect(await screen.findByText(/for a new invite\. This one ran out/)).toBeOnTheScreen();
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
