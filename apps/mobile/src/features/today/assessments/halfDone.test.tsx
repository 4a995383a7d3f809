import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { addAuthor } from '@mendalong/server/dev/testing/publishing';
import {
  followUpCheck,
  inPainQuestion,
  no,
  pathwayAsking,
  wordsQuestion,
} from '@mendalong/server/dev/testing/questionnaires';
import { painCheck, painRule } from '@mendalong/server/dev/testing/testPathway';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const emergencyRule = { ...painRule, action: 'emergency', advice: 'Lie down and call now.' };
let clinic, patient, phone;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayAsking(followUpCheck, [emergencyRule]) });
  patient = await clinic.patient();
  phone = await openApp(server, patient);
  await phone.untilStored('/plan');
  await press('Pain check');
  await choose('Yes');
  await press('Next');
});

async function restartApp() {
  // The disk takes its writes in turn, and a restart must not overtake the last answer.
  await phone.setReception('good');
  phone.relaunch();
}

async function restartNextDay() {
  await phone.setReception('none');
  phone.setClock('2027-03-02T15:00:00Z');
  phone.relaunch();
}

it('sends the free text, and not an answer that going back has hidden', async () => {
  await choose('9');
  await press('Back');
  await choose('No');
  await press('Next');
  await screen.findByText('Question 2 of 2');
  await type('Your answer', ' A bit dizzy ');

  await press('Submit');

  await screen.findByText('Your answers have reached your care team.');
  const [{ answers }] = await clinic.nurse.responsesOf(patient);
  expect(answers).toEqual({ [inPainQuestion.id]: no.id, [wordsQuestion.id]: 'A bit dizzy' });
});

describe('a half-done check-in', () => {
  beforeEach(() => choose('3'));

  it('continues at the same question after the app is closed', async () => {
    await restartApp();

    await press(/Continue/);

    expect(await screen.findByRole('radio', { name: '3' })).toBeChecked();
  });

  it('keeps its questions across a publish', async () => {
    await (
      await addAuthor(clinic)
    ).editAndPublish({ assessments: [{ ...painCheck, title: 'Knee check' }] });
    await restartApp();

    await press(/Knee check/);

    expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
  });

  it('waits for the same user when the sign-in expires', async () => {
    await patient.post('/auth/logout');
    await restartApp();

    await signIn(patient.email, PASSWORD);

    expect(await screen.findByText('Continue')).toBeOnTheScreen();
  });

  it('is not offered as the next day’s answers', async () => {
    await restartNextDay();

    await press(/Pain check/);

    expect(await screen.findByRole('radio', { name: 'Yes' })).not.toBeChecked();
  });

  it('goes back to its first question when it was left open overnight', async () => {
    await phone.returnNextDay(server);

    expect(await screen.findByText(/Check that each is still true/)).toBeOnTheScreen();
    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  it('can be submitted once a full disk has room again', async () => {
    phone.device.storage.isFull = true;
    await press('Next');
    await press('Submit');
    await screen.findByText('That did not work. Please try again.');
    phone.device.storage.isFull = false;

    await press('Submit');

    await waitFor(async () =>
      expect(await clinic.nurse.responsesOf(patient)).toMatchObject([{ score: 4 }])
    );
  });

  it('leaves the disk when it is submitted', async () => {
    await phone.untilStored('startedAssessments');
    await press('Next');

    await press('Submit');

    await waitFor(() => expect(phone.storedNames()).not.toContain('startedAssessments'));
  });

  it('leaves the disk on signing out', async () => {
    await restartApp();
    await press('Account');

    await press('Sign out');

    await waitFor(() => expect(phone.storedNames()).not.toContain('startedAssessments'));
  });
});

describe('a dangerous answer that is not submitted', () => {
  beforeEach(() => choose('9'));

  it('brings its emergency advice before the last question', async () => {
    await press('Next');

    expect(await screen.findByText(emergencyRule.advice)).toBeOnTheScreen();
  });

  it('leads back to the next question once its advice is read', async () => {
    await press('Next');

    await press('Back to the questions');

    expect(await screen.findByText('Question 3 of 3')).toBeOnTheScreen();
  });

  it('can be sent from Today, and then alerts', async () => {
    await restartApp();

    await press('Send my answers now');

    await waitFor(async () => expect(await clinic.nurse.alertsOf(patient)).toHaveLength(1));
  });

  it('is warned of on signing out', async () => {
    await restartApp();
    await press('Account');

    await press('Sign out');

    expect(await screen.findByText('1 entry has not reached your care team')).toBeOnTheScreen();
  });

  describe('and is sent the next day', () => {
    beforeEach(async () => {
      await phone.returnNextDay(server);
      await restartApp();
      await press('Send these answers');
      await clinic.signNurseIn();
      await waitFor(async () => expect(await clinic.nurse.responsesOf(patient)).toHaveLength(1));
    });

    it('raises its alert', async () => {
      const alerts = await clinic.nurse.alertsOf(patient);

      expect(alerts.map(({ rule }) => rule.id)).toContain(emergencyRule.id);
    });

    it('is recorded on the day that it was given', async () => {
      const [{ submittedAt }] = await clinic.nurse.responsesOf(patient);

      expect(submittedAt).toMatch(/^2027-03-01/);
    });

    it('leaves the new day’s check-in to be answered', async () => {
      expect(await screen.findByText('Pain check')).toBeOnTheScreen();
    });
  });

  it('is still on Today the next day, but cannot be sent as new', async () => {
    await restartNextDay();

    expect(await screen.findByText(emergencyRule.advice)).toBeOnTheScreen();
    expect(screen.queryByText('Send my answers now')).toBeNull();
  });
});
