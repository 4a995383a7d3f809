import { acceptAsCarer, removeCarer } from '@mendalong/server/dev/people/circle';
import { sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, tick } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, mother, father, daughter, fathersInvite, phone;

async function joinCircleOf(patient) {
  const options = { email: daughter.email, canCompleteTasks: true };
  const invitation = await clinic.carerInvite(patient, options);
  await acceptAsCarer(daughter, invitation);
  return invitation;
}

async function switchTo({ name }) {
  await press(/^Caring for/);
  await choose(new RegExp(name));
  await screen.findByText(`Caring for ${name}`);
}

async function hearOfSpaces(count) {
  phone.returnToApp();
  await waitFor(async () => expect((await phone.storedProfile()).spaces).toHaveLength(count));
}

// A daughter cares for both parents. The app opens in her father's space, which is the newer.
beforeEach(async () => {
  clinic = await openClinic(server);
  mother = await clinic.patient();
  father = await clinic.patient({ name: 'Walter Okafor' });
  daughter = await clinic.carer(mother, { canCompleteTasks: true });
  fathersInvite = await joinCircleOf(father);
  phone = await openApp(server, daughter);
  await phone.untilStored(`/plan?enrolmentId=${mother.enrolmentId}`);
  await phone.untilStored(`/plan?enrolmentId=${father.enrolmentId}`);
});

describe('the space in view', () => {
  it('stays when a lost space returns', async () => {
    await switchTo(mother);
    await switchTo(father);
    await removeCarer(father, fathersInvite);
    await hearOfSpaces(1);

    await joinCircleOf(father);

    await hearOfSpaces(2);
    expect(await screen.findByText('Caring for Margaret Okafor')).toBeOnTheScreen();
  });

  it('stays when its patient is discharged', async () => {
    await clinic.nurse.discharge(father);

    phone.returnToApp();

    await waitFor(async () =>
      expect((await phone.storedProfile()).spaces[1].status).toBe('discharged')
    );
    expect(await screen.findByText('Caring for Walter Okafor')).toBeOnTheScreen();
  });

  it('stays, after a restart too, when an invite is accepted on another phone', async () => {
    await joinCircleOf(await clinic.patient({ name: 'Ada Byron' }));
    await hearOfSpaces(3);

    phone.relaunch();

    expect(await screen.findByText('Caring for Walter Okafor')).toBeOnTheScreen();
  });
});

describe('the other parent’s unsent entry', () => {
  beforeEach(async () => {
    await phone.setReception('none');
    await tick('Ankle pumps');
    await screen.findByText(/1 entry waiting/);
    await switchTo(mother);
  });

  it('is counted under his name', () => {
    expect(screen.getByText('Offline · 1 entry waiting (for Walter Okafor)')).toBeOnTheScreen();
  });

  it('is counted apart from hers', async () => {
    await tick('Ankle pumps');

    expect(
      await screen.findByText(/2 entries waiting \(1 for Walter Okafor, 1 for Margaret Okafor\)/)
    ).toBeOnTheScreen();
  });

  it('is listed under his name alone', async () => {
    await press(/1 entry waiting/);

    expect(await screen.findByText('Caring for Walter Okafor')).toBeOnTheScreen();
    expect(screen.queryByText(/Margaret/)).toBeNull();
  });
});

describe('the other parent’s unread message', () => {
  const MARK = /Unread message about Margaret Okafor/;

  beforeEach(async () => {
    await sendUpdate(clinic.nurse, mother, { body: 'Home on Friday.', audience: 'circle' });
  });

  it('is marked on the bar that opens the switcher', async () => {
    expect(await screen.findByRole('button', { name: MARK })).toBeOnTheScreen();
  });

  it('is marked on her space alone in the switcher', async () => {
    await press(MARK);

    expect(await screen.findByRole('radio', { name: /Unread/ })).toHaveTextContent(/Margaret/);
  });

  it('is no longer marked once it has been read, even with no signal', async () => {
    await screen.findByText(MARK);
    await phone.setReception('none');
    await switchTo(mother);
    await press(/^Updates/);
    await press(/Home on Friday/);
    await phone.untilStored('outbox/');
    phone.relaunch();

    await switchTo(father);

    expect(screen.queryByText(MARK)).toBeNull();
  });
});
