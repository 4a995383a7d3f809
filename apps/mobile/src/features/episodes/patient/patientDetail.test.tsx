import { feedOf } from '@mendalong/server/dev/people/correspondence';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain, taskTemplate, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { choose, gone, pickDate, press, type } from '#dev/testing/actions.ts';
import { startAction } from '#dev/testing/journeys.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

function openDetail({ nurse }, patient) {
  return openAppAt(server, nurse, recordOf(patient));
}

async function openAction(clinic, patient, action) {
  await openDetail(clinic, patient);
  await startAction(action);
}

it('asks the nurse to tell a patient whose discharge could not be sent, until they have', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await server.setChannelsDown(['email']);
  await clinic.nurse.discharge(patient);
  await server.messages();
  await openDetail(clinic, patient);

  expect(
    await gone(/^The message about the discharge could not be sent/, {
      after: () => press('I have told the patient'),
    })
  ).toBeNull();
});

it('takes the all-clear back until a return to the app has been answered', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.answer('Pain check', pain(2));
  const phone = await openDetail(clinic, patient);
  await screen.findByText('No open alerts, and nothing is waiting.');
  phone.signal.stalledRequest = `GET /enrolments/${patient.enrolmentId}/alerts`;

  phone.returnToApp();

  expect(await screen.findByText('No open alerts.')).toBeOnTheScreen();
});

describe('a note on a task', () => {
  let patient;
  beforeEach(async () => {
    const pathway = { ...testPathway, taskTemplates: [taskTemplate('Ankle pumps')] };
    const clinic = await openClinic(server, { pathway });
    patient = await clinic.patient();
    await patient.answer('Pain check', pain(2));
    await patient.complete('Ankle pumps', 'My calf hurts.');
    await openDetail(clinic, patient);
  });

  it('is shown with no all-clear above it', async () => {
    await screen.findByText('My calf hurts.');

    expect(await screen.findByText('No open alerts.')).toBeOnTheScreen();
  });

  it('gives way to the all-clear once it is marked as seen', async () => {
    await press('Mark as seen');

    expect(await screen.findByText('No open alerts, and nothing is waiting.')).toBeOnTheScreen();
  });

  it('counts as seen once the nurse has answered it', async () => {
    await press('Answer');
    await type('Your answer', 'Please come in today.');

    await press('Send answer');

    expect(await screen.findByText(/Seen by Nora Lindqvist/)).toBeOnTheScreen();
    expect(await feedOf(patient, patient)).toMatchObject([{ body: 'Please come in today.' }]);
  });
});

it('keeps a colleague’s correction that arrives while another field is being corrected', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openAction(clinic, patient, 'Correct details');
  await type('Phone number', '202 555 0143');
  const details = { ...(await clinic.nurse.detailOf(patient)), phone: '', recordNumber: 'MRN-7' };
  await clinic.nurse.put(`/enrolments/${patient.enrolmentId}/details`, details);
  await screen.findByDisplayValue('MRN-7');

  await press('Save details');

  await waitFor(async () =>
    expect(await clinic.nurse.detailOf(patient)).toMatchObject({
      phone: '+12025550143',
      recordNumber: 'MRN-7',
    })
  );
});

it('warns of an unresolved alert before a discharge', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.answer('Pain check', pain(9));
  await openDetail(clinic, patient);

  await startAction('Discharge');

  expect(await screen.findByText(/^1 alert is not resolved/)).toBeOnTheScreen();
});

it('says whose record a part of it belongs to', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();

  await openDetail(clinic, patient);

  await press('Alert thresholds');

  expect(await screen.findByText('Margaret Okafor · Born Apr 17, 1952')).toBeOnTheScreen();
});

it('loads a list’s next page although a refresh overtakes the request', async () => {
  const taskTemplates = Array.from({ length: 51 }, (_unused, index) =>
    taskTemplate(`Step ${index}`)
  );
  const clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates } });
  const patient = await clinic.patient();
  const phone = await openDetail(clinic, patient);
  await press('Tasks');
  await screen.findByText('Step 0');
  const list = () => screen.UNSAFE_getAllByType(FlatList).at(-1);

  fireEvent(list(), 'endReached');
  phone.returnToApp();

  await waitFor(() => expect(list().props.data).toHaveLength(51));
});

it('shows each answer with its question', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.answer('Pain check', pain(9));
  await openDetail(clinic, patient);

  await press('Answers');

  expect(await screen.findByText('How bad is your pain?')).toBeOnTheScreen();
  expect(screen.getByText('9 / 10')).toBeOnTheScreen();
});

it('shows why a task was skipped', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.skip('Ankle pumps', 'Felt dizzy');
  await openDetail(clinic, patient);

  await press('Tasks');

  expect(await screen.findByText('Felt dizzy')).toBeOnTheScreen();
});

it('Change of start date: the nurse sees what stops and starts before anything changes', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openAction(clinic, patient, 'Change start date');

  await pickDate('New start date', '2027-03-15');

  expect(await screen.findByLabelText('Stops: Ankle pumps, task')).toBeOnTheScreen();
  expect(screen.getByLabelText('Starts Thursday, March 11: Pack your bag, task')).toBeOnTheScreen();
  expect((await patient.today()).stageDay).toBe(1);
});

it('Change of start date: Patient Detail shows the new date once it is confirmed', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openAction(clinic, patient, 'Change start date');
  await pickDate('New start date', '2027-03-15');

  await press('Confirm new date');
  await screen.findByText('The plan has changed');
  await press('Details');

  expect(await screen.findByText('Mar 15, 2027')).toBeOnTheScreen();
});

it('Change of start date: the preview counts the misses that a postponement withdraws', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await clinic.daysLater(2);
  await openAction(clinic, patient, 'Change start date');

  await pickDate('New start date', '2027-03-15');

  expect(
    await screen.findByText(/^4 missed tasks \(Mar 1 – Mar 2\) will be withdrawn/)
  ).toBeOnTheScreen();
});

it('Change of start date: a date a year away is asked about before anything changes', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openAction(clinic, patient, 'Change start date');
  await pickDate('New start date', '2026-03-15');

  await press('Confirm new date');

  expect(await screen.findByText(/Mar 15, 2026, was 351 days ago/)).toBeOnTheScreen();
  expect((await patient.today()).stageDay).toBe(1);
});

it('offers to resume a plan once it is paused', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await openAction(clinic, patient, 'Pause plan');

  await press('Pause now');
  await screen.findByText(/^Paused\./);
  await press('Actions');

  expect(await screen.findByText('Resume plan')).toBeOnTheScreen();
});

it('resends the invite by text, to a number that was just added', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.invite();
  await openAction(clinic, patient, 'Correct details');
  await type('Phone number', '202 555 0143');
  await press('Save details');

  await choose('(202) 555-0143');
  await press('Resend invite');
  await screen.findByText('A new invite is on its way');

  expect(await server.messagesTo('+12025550143')).toHaveLength(1);
});

it('says why a patient with a high alert cannot be discharged', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await patient.answer('Pain check', pain(9));
  await openAction(clinic, patient, 'Discharge');

  await press('Discharge patient');

  expect(await screen.findByText(/^Resolve this patient’s high alerts/)).toBeOnTheScreen();
});
