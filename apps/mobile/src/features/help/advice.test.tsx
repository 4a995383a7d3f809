import { adviceOf } from '@mendalong/server/dev/people/advice';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { addAuthor, ice } from '@mendalong/server/dev/testing/publishing';
import { pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { pain, painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, gone, press, type } from '#dev/testing/actions.ts';
import { openLogEntry } from '#dev/testing/logEntry.ts';
import { reportPainOffline, untilOutboxIsEmpty } from '#dev/testing/offlineReport.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let clinic, patient;

const ALL_SET = "You're all set for today.";
const EMERGENCY = 'Get emergency help now';
const NOT_RECEIVED = /has not received this yet/;

const callTodayRule = { ...painRule, action: 'call_today' };
const emergencyRule = {
  ...painRule,
  id: randomUUID(),
  action: 'emergency',
  advice: 'Do not drive yourself.',
};

async function follow(...rules) {
  clinic = await openClinic(server, { pathway: pathwayWatching(...rules) });
  patient = await clinic.patient();
}

async function openLiveApp() {
  const phone = await openApp(server, patient);
  await waitFor(() => expect(phone.signal.requests).toContain('GET /live'));
  return phone;
}

/** Resolves to the alert, once Today shows its advice. */
async function openTodayAfterReporting() {
  await patient.answer('Pain check', pain(9));
  await openLiveApp();
  await screen.findByText(/not a diagnosis/);
  return (await clinic.nurse.alertsOf(patient))[0];
}

const callButtons = () =>
  screen.getAllByRole('button', { name: /Call / }).map(({ props }) => props.accessibilityLabel);

it('keeps the advice on Today, in place of "all set", once the answer has arrived', async () => {
  await follow(emergencyRule);
  const phone = await reportPainOffline(server, patient);

  await gone(NOT_RECEIVED, { after: () => phone.setReception('good') });

  await untilOutboxIsEmpty(phone);
  expect(screen.getByText(emergencyRule.advice)).toBeOnTheScreen();
  expect(screen.queryByText(ALL_SET)).toBeNull();
});

it('says "all set" after an unsent answer that breaks no rule', async () => {
  await follow(emergencyRule);

  await reportPainOffline(server, patient, '3');

  expect(await screen.findByText(ALL_SET)).toBeOnTheScreen();
});

it('keeps the advice on an unsent reading through a restart on the next day', async () => {
  await follow();
  const phone = await openLogEntry(server, patient, 'Heart rate');
  await phone.setReception('none');
  await type(/^Heart rate \(/, '150');
  await press('Save entry');
  await screen.findByText(NOT_RECEIVED);

  phone.setClock('2027-03-02T07:00:00-05:00');
  phone.relaunch();

  expect(await screen.findByText(/^Heart rate: 150 bpm · Mar 1/)).toBeOnTheScreen();
});

it('advises by the plan that a check-in was opened with, though a new one has arrived', async () => {
  await follow(emergencyRule);
  const author = await addAuthor(clinic);
  const phone = await openLiveApp();
  await press(/^Pain check/);
  await author.editAndPublish({ assessments: [], alertRules: [], taskTemplates: [ice] });
  await screen.findByText(ice.title, { includeHiddenElements: true });
  await phone.setReception('none');

  await choose('9');
  await press('Submit');

  expect(await screen.findByText(emergencyRule.advice)).toBeOnTheScreen();
});

it.each([
  ['an emergency', [callTodayRule, emergencyRule], EMERGENCY, ['Call 911', 'Call the care team']],
  [
    'a call today',
    [callTodayRule],
    'Call the care team today',
    ['Call the care team', 'Emergency? Call 911'],
  ],
  [
    'a high rule with no action',
    [painRule],
    'This needs attention',
    ['Emergency? Call 911', 'Call the care team'],
  ],
  [
    'a medium rule with no action',
    [{ ...painRule, severity: 'medium' }],
    'What to do next',
    ['Call the care team'],
  ],
])('leads with the right call for %s', async (_urgency, rules, headline, buttons) => {
  await follow(...rules);

  await openTodayAfterReporting();

  expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
  expect(callButtons()).toEqual(buttons);
});

describe('a typed pulse', () => {
  async function savePulse(value) {
    await follow();
    await openLogEntry(server, patient, 'Heart rate');
    await type(/^Heart rate \(/, value);
    await press('Save entry');
  }

  it('gets a green "Saved" if it breaks no rule', async () => {
    await savePulse('70');

    expect(await screen.findByText('Saved: 70 bpm')).toBeOnTheScreen();
  });

  it('gets its advice in place of that if it is dangerous', async () => {
    await savePulse('28');

    await screen.findByText('Call the care team now');
    expect(screen.queryByText(/^Saved/, { includeHiddenElements: true })).toBeNull();
  });

  it('is offered the emergency number if it is too low to be stored', async () => {
    await savePulse('22');

    expect(await screen.findByRole('button', { name: 'Emergency? Call 911' })).toBeOnTheScreen();
  });
});

describe('"I have called"', () => {
  it('leaves the call to the care team standing after one to the emergency number', async () => {
    await follow(callTodayRule, emergencyRule);
    await openTodayAfterReporting();

    await press('I have called');

    expect(await screen.findByText('Call the care team today')).toBeOnTheScreen();
  });

  it('works with no signal, and reaches the server later', async () => {
    await follow(emergencyRule);
    const phone = await reportPainOffline(server, patient);
    await press('I have called');
    await screen.findByText(ALL_SET);

    await phone.setReception('good');

    await waitFor(async () => expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1));
    await waitFor(async () => expect(await adviceOf(patient)).toEqual([]));
  });

  it('becomes "Dismiss" on an open Today, when staff acknowledge the alert', async () => {
    await follow(emergencyRule);

    await clinic.nurse.acknowledge(patient, await openTodayAfterReporting());

    await screen.findByText('Your care team has seen this.');
    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeOnTheScreen();
  });
});

describe('Sign in, after the sign-in has expired and the app has restarted', () => {
  async function restartSignedOutWithPain(level) {
    await follow(emergencyRule);
    const phone = await reportPainOffline(server, patient, level);
    await patient.post('/auth/logout');
    await phone.setReception('good');
    await screen.findByText(/^Your sign-in has ended/);
    phone.relaunch();
    await screen.findByRole('button', { name: 'Text me a code instead' });
  }

  it('warns of an urgent unsent entry, with both call buttons', async () => {
    await restartSignedOutWithPain('9');

    await screen.findByText('Urgent entry not sent');
    expect(callButtons()).toEqual(['Emergency? Call 911', 'Call the care team']);
  });

  it('says neither whose entry it is nor what', async () => {
    await restartSignedOutWithPain('9');

    await screen.findByText('Urgent entry not sent');
    expect(screen.queryByText(/Margaret|pain|drive/i)).toBeNull();
  });

  it('does not warn of an ordinary unsent entry', async () => {
    await restartSignedOutWithPain('3');

    expect(screen.queryByText('Urgent entry not sent')).toBeNull();
  });
});
