import { bodyOf } from '@mendalong/server/dev/people/client';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { newPhone } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';
import { attemptSending } from '#dev/testing/stores.ts';
import { downloadCopies } from './useOfflineCopies';

const server = serverForTests();
let clinic, patient, phone, stores;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
  phone = await newPhone(server, patient);
  stores = await phone.openStores();
  await downloadCopies(stores, patient.enrolmentId);
});

async function reportPain(level) {
  const assessment = await patient.assessment('Pain check');
  const { enrolmentId } = patient;
  await stores.outbox.getState().add({
    title: 'Pain check',
    draft: { ...assessment, kind: 'response', answers: pain(level), enrolmentId },
    answered: { ...assessment, rules: (await patient.today()).rules },
  });
}

const notification = () => phone.device.notifications.local.get('urgentUnsent');
const timesRung = () => phone.device.notifications.timesRungLocally;
const untilItSays = (words) => waitFor(() => expect(notification()?.body).toContain(words));
const untilItHasGone = () => waitFor(() => expect(notification()).toBeUndefined());

it('shows nothing for an entry that is not urgent', async () => {
  await reportPain(2);

  await stores.urgentUnsent.getState().announce();

  expect(notification()).toBeUndefined();
});

it('never rings for an urgent entry that is sent at once', async () => {
  await reportPain(9);
  await untilItSays('has not reached the care team');

  await attemptSending(stores);

  await untilItHasGone();
  expect(timesRung()).toBe(0);
});

describe('an urgent entry that cannot get through', () => {
  beforeEach(async () => {
    await phone.setReception('none');
    await reportPain(9);
    await attemptSending(stores);
    await waitFor(() => expect(timesRung()).toBe(1));
  });

  it('has a notification that says what to do, and nothing of the person or their health', () => {
    expect(notification()).toMatchObject({
      title: 'Urgent entry not sent',
      body: 'It has not reached the care team. To send it, have Mendalong open where there is a signal. If help is needed now, call.',
    });
  });

  it('does not ring again at a retry', async () => {
    await attemptSending(stores, 3);
    await stores.urgentUnsent.getState().announce();

    expect(timesRung()).toBe(1);
  });

  it('has its notification put back silently after the phone restarts', async () => {
    phone.device.notifications.local.clear();

    await phone.runInBackground();

    expect(notification()).toMatchObject({ rings: false });
  });

  it('loses its notification once a background run has sent it', async () => {
    await phone.setReception('good');

    await phone.runInBackground();

    expect(notification()).toBeUndefined();
  });

  it('asks for a sign-in once the last one has expired', async () => {
    await stores.session.getState().expire();

    await untilItSays('Sign in to send it.');
  });

  it('keeps its notification while someone else is signed in', async () => {
    const carer = await clinic.carer(patient);
    const profile = await bodyOf(carer.get('/profile'));

    await stores.session.getState().begin({ ...carer.signedIn, profile });

    await untilItSays('Someone else made it on this phone');
  });

  it('opens Unsent entries, with the numbers to call, when its notification is tapped', async () => {
    phone.device.notifications.startingTap = { isOnUrgentUnsent: true };

    phone.launch();

    expect(await screen.findByRole('button', { name: 'Try sending now' })).toBeOnTheScreen();
    expect(screen.getByText('Urgent entry not sent')).toBeOnTheScreen();
  });
});

describe('an urgent entry that is refused', () => {
  beforeEach(async () => {
    await reportPain(9);
    const [{ record }] = stores.outbox.getState().entries;
    stores.outbox
      .getState()
      .noteAnswers([{ clientId: record.clientId, status: 'refused', reason: 'Not allowed.' }]);
    await untilItSays('Call them instead.');
  });

  it('rings', () => {
    expect(timesRung()).toBe(1);
  });

  it('loses its notification when it is discarded', async () => {
    await stores.outbox.getState().remove(stores.outbox.getState().entries);

    await untilItHasGone();
  });
});
