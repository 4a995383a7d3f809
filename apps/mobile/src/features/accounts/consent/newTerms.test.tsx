import { feedOf } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { act, screen, waitFor } from '@testing-library/react-native';
import { choose, press, tick, type } from '#dev/testing/actions.ts';
import { newPhone, openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const CHANGED = 'The terms have changed';
const ADVICE = 'Contact your care team today.';

let clinic, patient, phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

/** Resolves once the app has heard of them. */
async function publishTerms() {
  await clinic.publishTerms();
  phone.returnToApp();
  await waitFor(async () => expect((await phone.storedProfile()).needsConsent).toBe(true));
}

describe('a patient', () => {
  beforeEach(async () => {
    phone = await openApp(server, patient);
    await phone.untilStored('/plan');
  });

  async function checkInDuringPublication() {
    await press('Pain check');
    await choose('9');
    await publishTerms();
    await press('Submit');
  }

  it('finishes a check-in, and reads its advice', async () => {
    await checkInDuringPublication();

    expect(await screen.findByText(ADVICE)).toBeOnTheScreen();
    expect(screen.queryByText(CHANGED)).toBeNull();
  });

  it('is asked afterwards, with the advice still in view', async () => {
    await checkInDuringPublication();

    await press('Back to Today');

    await screen.findByText(CHANGED);
    expect(screen.getByText(ADVICE)).toBeOnTheScreen();
  });

  it('is left on an open task, with a bar that leads to the terms', async () => {
    await press(/Ankle pumps/);

    await publishTerms();

    await screen.findByRole('button', { name: /Accept the new terms/ });
    expect(screen.getByText('Take your time.')).toBeOnTheScreen();
  });

  it('can get help from Consent', async () => {
    await publishTerms();
    await screen.findByText(CHANGED);

    await press(/help/i);

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  });

  it('is back on Today after accepting', async () => {
    await publishTerms();

    await press('I accept');

    expect(await screen.findByText('Ankle pumps')).toBeOnTheScreen();
  });

  it('is still asked after tapping a reminder', async () => {
    await publishTerms();
    await screen.findByText(CHANGED);

    act(() => phone.device.notifications.taps.tell({ push: null }));

    expect(await screen.findByText(CHANGED)).toBeOnTheScreen();
  });

  it('cannot put the terms off while they can be accepted', async () => {
    await publishTerms();

    await screen.findByText('Our new terms.');

    expect(screen.queryByText('Not now')).toBeNull();
  });

  it.each(['none', 'stalled'])(
    'ticks a task after a restart with reception %s',
    async (reception) => {
      await publishTerms();
      await phone.setReception(reception);
      phone.relaunch();

      await tick('Ankle pumps');

      expect(await screen.findByRole('checkbox', { checked: true })).toBeOnTheScreen();
    }
  );

  describe('whose acceptance does not get through', () => {
    beforeEach(async () => {
      await publishTerms();
      phone.signal.forbiddenWords = 'POST /consent';
      await press('I accept');
      await press('Not now');
    });

    it('still reaches the nurse with a check-in', async () => {
      await clinic.nurse.consent();
      await press('Pain check');
      await choose('9');

      await press('Submit');

      await waitFor(async () => expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1));
    });

    it('can go back to the terms from Today', async () => {
      await press(/Accept the new terms/);

      expect(await screen.findByText(CHANGED)).toBeOnTheScreen();
    });

    it('is asked again on returning to the app', async () => {
      phone.returnToApp();

      expect(await screen.findByText(CHANGED)).toBeOnTheScreen();
    });
  });
});

describe('a nurse', () => {
  let painCheck;

  beforeEach(async () => {
    painCheck = await patient.assessment('Pain check');
    await patient.answer('Pain check', pain(9));
    phone = await openApp(server, clinic.nurse);
  });

  it('sends the update that she was typing, and is then asked', async () => {
    await press(/Margaret Okafor/);
    await press('Send an update');
    await type('Message', 'Keep the leg raised.');
    await publishTerms();

    await press('Send update');

    await screen.findByText(CHANGED);
    const feed = await feedOf(await patient.consent(), patient);
    expect(feed).toMatchObject([{ body: 'Keep the leg raised.' }]);
  });

  it('is asked over a note that is refused, and finds it again after accepting', async () => {
    await press(/Margaret Okafor/);
    await press('Resolve');
    await type('What was done?', 'Phoned her.');
    await publishTerms();
    await patient.sync(await patient.responseRecord(painCheck, pain(10)));
    await press('Mark as resolved');

    await press('I accept');

    expect(await screen.findByDisplayValue('Phoned her.')).toBeOnTheScreen();
  });

  it('reaches the patient of a tapped alert as soon as she accepts', async () => {
    const { notifications } = phone.device;
    await waitFor(() => expect(notifications.shown).toHaveLength(1));
    await clinic.publishTerms();
    act(() => notifications.taps.tell({ push: notifications.shown[0] }));

    await press('I accept');

    expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
  });
});

it('saves the form that an administrator was filling in, and then asks', async () => {
  const admin = await clinic.addStaff({ role: 'admin' });
  phone = await openApp(server, admin);
  await press('Clinic');
  await press('Provider');
  await press('Name, phones and hours');
  await type('Provider’s name', 'Alder Orthopaedics');
  await publishTerms();

  await press('Save');

  await screen.findByText(CHANGED);
  expect((await admin.get('/profile')).body.provider.name).toBe('Alder Orthopaedics');
});

it('stays signed in with a profile that the first release stored', async () => {
  const { body: profile } = await patient.get('/profile');
  delete profile.hasAcceptedEarlierTerms;
  phone = await newPhone(server);
  await (await phone.openStores()).session.getState().begin({ ...patient.signedIn, profile });

  phone.launch();

  expect(await screen.findByText('Ankle pumps')).toBeOnTheScreen();
});
