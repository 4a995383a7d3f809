import { sendUpdate } from '@mendalong/server/dev/people/correspondence';
import { sendMark } from '@mendalong/server/dev/people/reading';
import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { gettingStronger, pain, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

const openDetail = () => openAppAt(server, clinic.nurse, recordOf(patient));

describe('after a move to another stage', () => {
  beforeEach(async () => {
    await clinic.daysLater(2);
    await clinic.nurse.moveStage(patient, gettingStronger.id);
    await openDetail();
  });

  it('lists what happened under its day, newest first', async () => {
    const lines = await screen.findAllByText(/^(Moved to|Joined the app|Enrolled|\w+day),? /);

    expect(lines.map((line) => line.props.children)).toEqual([
      'Wednesday, March 3',
      'Moved to “Getting stronger”',
      'Monday, March 1',
      'Joined the app, in “First week”',
      'Enrolled, with a start date of Mar 1, 2027',
    ]);
  });

  it('shows the days spent in each stage under Details', async () => {
    await press('Details');

    expect(await screen.findByText('Mar 1, 2027 – Mar 2, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Since Mar 3, 2027')).toBeOnTheScreen();
  });
});

it('opens the alert that a step was taken for, and no other', async () => {
  await patient.answer('Pain check', pain(9));
  await clinic.nurse.resolve(patient, (await clinic.nurse.alertsOf(patient))[0], 'Phoned her.');
  await log(patient, { type: 'blood_pressure', value: 190, value2: 90 });
  await openDetail();

  await press(/^Resolved by Nora Lindqvist/);

  expect(await screen.findByText('Phoned her.')).toBeOnTheScreen();
  expect(screen.queryByText('190/90 mmHg')).toBeNull();
});

it('opens the answers of a check-in', async () => {
  await patient.answer('Pain check', pain(2));
  await openDetail();

  await press(/^Answered “Pain check”/);

  expect(await screen.findByText('How bad is your pain?')).toBeOnTheScreen();
});

it('opens the information that a question was about', async () => {
  await sendMark(patient, testPathway.contentItems[0], 'question', 'May I shower?');
  await openDetail();

  await press(/^Asked about/);

  expect(await screen.findByText('Does the patient hold the information?')).toBeOnTheScreen();
});

it('opens the thread of an update', async () => {
  await sendUpdate(clinic.nurse, patient, { body: 'Keep the leg up.' });
  await openDetail();

  await press(/^Nora Lindqvist wrote/);

  expect(await screen.findByText('Keep the leg up.')).toBeOnTheScreen();
});
