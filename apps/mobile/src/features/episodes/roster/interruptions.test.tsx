import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goBack, press } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { chooseRoster, confirmRoster, patientRows, ROSTER_HEADER } from '#dev/testing/roster.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const SEND_PART = 'POST /rosters/enrol';

describe('Roster import of 27 rows, which go in two parts', () => {
  let clinic;
  let phone;
  beforeEach(async () => {
    clinic = await openClinic(server);
    phone = await openAppAt(server, clinic.nurse, ['Dashboard', 'ImportRoster']);
    await chooseRoster(phone, [ROSTER_HEADER, ...patientRows(27)]);
    await press('Check the rows');
    await screen.findByText('Ready: 27');
  });

  const enrolments = () =>
    server.sql('select id from enrolments where pathway_id = $1', [clinic.pathwayId]);

  async function expireSignInAndConfirm() {
    await clinic.nurse.post('/auth/logout');
    await confirmRoster();
    await screen.findByLabelText('Password');
  }

  it('sends each part once after a double tap', async () => {
    await press('Enrol 27 patients');
    const button = await screen.findByRole('button', { name: 'Enrol and send 27 invites' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('27 patients enrolled');
    expect(phone.signal.requests.filter((request) => request === SEND_PART)).toHaveLength(2);
  });

  it('counts the rows whose reply was lost as enrolled', async () => {
    phone.signal.lostRequest = SEND_PART;
    await confirmRoster();
    await screen.findByText('Not confirmed: 25');
    await waitFor(async () => expect(await enrolments()).toHaveLength(25));
    phone.signal.lostRequest = undefined;

    await press('Carry on');

    await screen.findByText('27 patients enrolled');
    expect(await enrolments()).toHaveLength(27);
  });

  it('carries on once the signal is back', async () => {
    await phone.setReception('none');
    await confirmRoster();
    await screen.findByText(/^We cannot reach the server/);
    await phone.setReception('good');

    await press('Carry on');

    expect(await screen.findByText('27 patients enrolled')).toBeOnTheScreen();
  });

  it('stops after the part that is on its way', async () => {
    await confirmRoster();

    await press('Stop');

    await screen.findByText('Not finished yet');
    expect(await enrolments()).toHaveLength(25);
  });

  it('goes on when the nurse leaves the screen', async () => {
    await confirmRoster();

    goBack();
    await press('Enrol');
    await press(/Import a list/);

    expect(await screen.findByText('27 patients enrolled')).toBeOnTheScreen();
  });

  it('carries on after the sign-in has expired', async () => {
    await expireSignInAndConfirm();
    await signIn(clinic.nurse.email, PASSWORD);

    await press('Carry on');

    expect(await screen.findByText('27 patients enrolled')).toBeOnTheScreen();
  });

  it('is not shown to the next person who signs in', async () => {
    const colleague = await clinic.addStaff({ name: 'Priya Shah' });
    await expireSignInAndConfirm();
    await signIn(colleague.email, PASSWORD);

    await press('Enrol');
    await press(/Import a list/);

    expect(await screen.findByText('Choose the pathway and the file')).toBeOnTheScreen();
  });
});
