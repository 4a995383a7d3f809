import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { OLDEST_APP_VERSION } from '@mendalong/shared/contracts/appVersion';
import { screen } from '@testing-library/react-native';
import { choose, gone, press, pullToRefresh, tick, type } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const UPDATE = 'Please update the app';
const server = serverForTests();
let clinic;
let patient;
let phone;

beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

// The server's limit is fixed, so the phone's version moves instead.
function becomeTooOld() {
  phone.setAppVersion('0.1.9');
  phone.returnToApp();
}

describe('a patient whose app is too old', () => {
  beforeEach(async () => {
    phone = await openApp(server, patient);
    await phone.untilStored('/plan');
  });

  async function reportSeverePain() {
    await choose('9');
    await press('Submit');
    await press('Back to Today');
  }

  it('is asked to update, with Get help in reach', async () => {
    becomeTooOld();
    await screen.findByText(UPDATE);

    await press('Help');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  });

  it('finishes a check-in first, and keeps its advice in view', async () => {
    await press('Pain check');
    becomeTooOld();

    await reportSeverePain();

    await screen.findByText(UPDATE);
    expect(screen.getByText('Contact your care team today.')).toBeOnTheScreen();
  });

  it('sees an unsent entry until the app has sent it', async () => {
    phone.signal.forbiddenWords = 'POST /sync';
    await tick('Ankle pumps');
    becomeTooOld();
    const retry = () => {
      phone.signal.forbiddenWords = undefined;
      pullToRefresh();
    };

    await gone(/^Saved on this phone/, { after: retry });

    expect(await patient.task('Ankle pumps')).toMatchObject({ state: 'done' });
  });

  it('has the numbers to call about an urgent entry, once the sign-in has expired', async () => {
    phone.signal.forbiddenWords = 'POST /sync';
    await press('Pain check');
    await reportSeverePain();
    await patient.delete('/account/sessions');
    phone.returnToApp();
    await screen.findByLabelText('Password');

    becomeTooOld();

    await screen.findByText(UPDATE);
    expect(screen.getByRole('button', { name: /911/ })).toBeOnTheScreen();
  });

  it('is back on Today once the server takes the app again', async () => {
    becomeTooOld();
    await screen.findByText(UPDATE);
    await patient.complete('Ankle pumps');

    phone.setAppVersion(OLDEST_APP_VERSION);
    pullToRefresh();

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });
});

describe('a nurse whose app is too old', () => {
  beforeEach(async () => {
    phone = await openApp(server, clinic.nurse);
    await screen.findByText('Margaret Okafor');
  });

  it('keeps what she is typing, and is told why it was not sent', async () => {
    await press(/Margaret Okafor/);
    await press('Send an update');
    await type('Message', 'Keep the leg raised.');
    becomeTooOld();

    await press('Send update');

    await screen.findAllByText('This version of the app is too old. Please update it.');
    expect(screen.getByDisplayValue('Keep the leg raised.')).toBeOnTheScreen();
  });

  it('gets a high alert by the fallback, although her app is open', async () => {
    becomeTooOld();
    await screen.findByText(UPDATE);
    await patient.answer('Pain check', pain(9));

    await server.advance({ seconds: 60 });

    expect(await server.messagesTo(clinic.nurse.email)).toHaveLength(1);
  });
});
