import { acceptAsCarer, circleSeenBy, removeCarer } from '@mendalong/server/dev/people/circle';
import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { fireEvent, screen } from '@testing-library/react-native';
import { choose, gone, pickDate, press, tick, type } from '#dev/testing/actions.ts';
import { openApp, openAppAt, openInviteLink } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function family() {
  const clinic = await openClinic(server);
  const mother = await clinic.patient();
  return { clinic, mother, daughter: await clinic.carer(mother, { canCompleteTasks: true }) };
}

async function inviteFromFather({ clinic, daughter }) {
  const father = await clinic.patient({ name: 'Walter Okafor', dateOfBirth: '1949-11-02' });
  return { father, invitation: await clinic.carerInvite(father, { email: daughter.email }) };
}

async function openCircle(patient) {
  await openAppAt(server, patient, ['Account', 'CareCircle']);
}

async function giveBirthDate({ dateOfBirth }) {
  await pickDate('The patient’s date of birth', dateOfBirth);
  await press('Continue');
}

describe('a patient', () => {
  it('invites someone by text message, after starting on an e-mail address', async () => {
    const patient = await (await openClinic(server)).patient();
    await openCircle(patient);
    await press('Invite someone');

    await type('Their full name', 'Sam Reyes');
    await choose('Friend');
    await type('E-mail address', 'sam@');
    await choose('Text message');
    await type('Phone number', '(202) 555-0143');
    fireEvent.press(screen.getByRole('switch', { name: 'Can complete tasks' }));
    await press('Send invite');

    await screen.findByText('An invite is on its way to Sam Reyes');
    expect(await circleSeenBy(patient, patient)).toMatchObject([
      { relation: 'friend', address: '+12025550143', canCompleteTasks: true },
    ]);
  });

  it('removes a member, after being asked', async () => {
    const { mother } = await family();
    await openCircle(mother);

    await press('Remove from circle');
    await press('Yes, remove');

    expect(await screen.findByText('Nobody here yet')).toBeOnTheScreen();
  });
});

describe('a carer', () => {
  it('joins with the patient’s date of birth, and is told whose space it is', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.carerInvite(await clinic.patient());
    await openInviteLink(server, invitation);

    await giveBirthDate(invitation);
    await type('New password', PASSWORD);
    await press('Create my account');
    await press('I accept');

    expect(await screen.findByText('Caring for Margaret Okafor')).toBeOnTheScreen();
  });

  it('is told before joining that the care team can see their number', async () => {
    const clinic = await openClinic(server);
    const invitation = await clinic.carerInvite(await clinic.patient());
    await openInviteLink(server, invitation);

    await giveBirthDate(invitation);

    expect(await screen.findByText(/^The care team can see your name and phone/)).toBeOnTheScreen();
  });

  it('who has an account signs in to accept a second invite', async () => {
    const { invitation } = await inviteFromFather(await family());
    await openInviteLink(server, invitation);

    await giveBirthDate(invitation);
    await press('Sign in to accept');
    await type('Password', PASSWORD);
    await press('Sign in');
    await press('Accept the invite');

    expect(await screen.findByText('Caring for Walter Okafor')).toBeOnTheScreen();
  });

  it('who is signed in accepts it without a password', async () => {
    const household = await family();
    const { invitation } = await inviteFromFather(household);
    const phone = await openApp(server, household.daughter);
    await screen.findByText('Caring for Margaret Okafor');

    phone.openLink(`mendalong://join/${invitation.code}`);
    await giveBirthDate(invitation);
    await press('Accept the invite');

    expect(await screen.findByText('Caring for Walter Okafor')).toBeOnTheScreen();
  });

  it('is still in the space that she chose after a restart', async () => {
    const household = await family();
    const { invitation } = await inviteFromFather(household);
    const phone = await openApp(server, await acceptAsCarer(household.daughter, invitation));
    await press('Caring for Walter Okafor');
    await choose(/Margaret Okafor/);
    await screen.findByText('Ankle pumps');

    phone.relaunch();

    expect(await screen.findByText('Caring for Margaret Okafor')).toBeOnTheScreen();
  });

  it('sees the patient’s tick on a Today that is already open', async () => {
    const { mother, daughter } = await family();
    await openApp(server, daughter);
    await screen.findByText('Take your medicine');

    await mother.complete('Take your medicine');

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('can tick as soon as the patient allows it', async () => {
    const clinic = await openClinic(server);
    const mother = await clinic.patient();
    const son = await clinic.carer(mother, { canCompleteTasks: false });
    await openApp(server, son);
    await screen.findByText('Ankle pumps');

    await mother.put(`/enrolments/${mother.enrolmentId}/circle/${son.memberId}`, {
      canCompleteTasks: true,
    });

    expect(await screen.findByRole('checkbox', { name: /Ankle pumps/ })).toBeEnabled();
  });
});

describe('a revoked carer', () => {
  it('is told so at once, and keeps nothing of the patient on the phone', async () => {
    const { mother, daughter } = await family();
    const phone = await openApp(server, daughter);
    await screen.findByText('Ankle pumps');

    await removeCarer(mother, daughter);

    await screen.findByText('You can no longer see Margaret Okafor’s care plan.');
    expect(phone.storedNames()).not.toContain(mother.enrolmentId);
  });

  it('is no longer told so once she is let back in', async () => {
    const { clinic, mother, daughter } = await family();
    const phone = await openApp(server, daughter);
    await screen.findByText('Ankle pumps');
    await removeCarer(mother, daughter);
    const rejoin = async () => {
      await acceptAsCarer(daughter, await clinic.carerInvite(mother, { email: daughter.email }));
      phone.returnToApp();
    };

    expect(await gone(/no longer see Margaret/, { after: rejoin })).toBeNull();
  });

  it('is shown an entry that came too late, even after a restart', async () => {
    const { mother, daughter } = await family();
    const phone = await openApp(server, daughter);
    await screen.findByText('Ankle pumps');
    await phone.setReception('none');
    await tick('Ankle pumps');
    await removeCarer(mother, daughter);
    await phone.setReception('good');
    await screen.findByText(/no longer see Margaret/);

    phone.relaunch();
    await press(/no longer see Margaret/);

    expect(await screen.findByText(/Ankle pumps/)).toBeOnTheScreen();
  });

  it('does not carry an open task over into her other parent’s space', async () => {
    const household = await family();
    const { father, invitation } = await inviteFromFather(household);
    await openApp(server, await acceptAsCarer(household.daughter, invitation));
    await press(/Ankle pumps/);
    await screen.findByText('Take your time.');

    await removeCarer(father, invitation);

    await screen.findByText('Caring for Margaret Okafor');
    // On Today, only the medicine's card has these instructions.
    expect(await screen.findByText('Take your medicine')).toBeOnTheScreen();
    expect(screen.getAllByText('Take your time.')).toHaveLength(1);
  });
});
