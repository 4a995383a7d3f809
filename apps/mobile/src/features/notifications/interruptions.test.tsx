import { acceptAsCarer } from '@mendalong/server/dev/people/circle';
import { sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, mother, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  mother = await clinic.patient();
});

/** With no push, it is a reminder that is tapped. */
function tap(push = null) {
  act(() => phone.device.notifications.taps.tell({ push }));
}

describe('in the middle of a note on a task', () => {
  let father, daughter;

  beforeEach(async () => {
    father = await clinic.patient({ name: 'Walter Okafor' });
    daughter = await clinic.carer(father, { canCompleteTasks: true });
    await acceptAsCarer(daughter, await clinic.carerInvite(mother, { email: daughter.email }));
    phone = await openApp(server, daughter);
    await press(/Ankle pumps/);
    await type('Note for your care team (optional)', 'His calf aches.');
  });

  async function tapUpdateAbout(patient) {
    const { notifications } = phone.device;
    await sendUpdate(clinic.nurse, patient, { body: 'Home on Friday.', audience: 'circle' });
    await waitFor(() => expect(notifications.shown).toHaveLength(1));
    tap(notifications.shown[0]);
  }

  async function openInvite() {
    const aunt = await clinic.patient({ name: 'Ada Byron' });
    const { code } = await clinic.carerInvite(aunt, { email: daughter.email });
    phone.openLink(`mendalong://join/${code}`);
  }

  it.each([
    ['the other parent’s update', () => tapUpdateAbout(mother)],
    ['an invite link', openInvite],
  ])('keeps the words of a carer who stays when %s asks', async (_what, interrupt) => {
    await interrupt();

    await press('Stay');

    expect(await screen.findByDisplayValue('His calf aches.')).toBeOnTheScreen();
  });

  it('opens the other parent’s update once she agrees to leave', async () => {
    await tapUpdateAbout(mother);

    await press('Leave');

    await screen.findByLabelText('Your reply');
    expect(screen.getByText('Caring for Margaret Okafor')).toBeOnTheScreen();
  });

  it('opens an invite once she agrees to leave', async () => {
    await openInvite();

    await press('Leave');

    expect(await screen.findByText('The patient’s date of birth')).toBeOnTheScreen();
  });

  it('asks once about a note that another screen covers', async () => {
    await tapUpdateAbout(father);
    await screen.findByLabelText('Your reply');
    tap();

    await press('Leave');

    expect(await screen.findByText('Ankle pumps')).toBeOnTheScreen();
  });
});

it('keeps a half-done check-in that a reminder closes, without asking', async () => {
  phone = await openApp(server, mother);
  await press('Pain check');
  await choose('3');

  tap();

  await press(/Continue/);
  expect(await screen.findByRole('radio', { name: '3' })).toBeChecked();
});

describe('when a notification would close a nurse’s typed update', () => {
  const openModals = () =>
    screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible !== false);

  beforeEach(async () => {
    phone = await openApp(server, clinic.nurse);
    await press(/Margaret Okafor/);
    await press('Send an update');
    await type('Message', 'Keep the leg raised.');
  });

  it('asks in the sheet that is open, because a second modal can freeze iOS', async () => {
    const [sheet] = openModals();

    tap();

    await screen.findByText('Leave without saving?');
    expect(openModals().map((modal) => modal.instance === sheet.instance)).toEqual([true]);
  });

  it('keeps her words if she stays', async () => {
    tap();

    await press('Stay');

    expect(await screen.findByDisplayValue('Keep the leg raised.')).toBeOnTheScreen();
  });
});
