import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { choose, doubleTap, gone, pickDate, press } from '#dev/testing/actions.ts';
import { startAction } from '#dev/testing/journeys.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const DEATH_QUESTION = 'Record that Margaret Okafor has died?';
const DEATH_NOTICE = /^This patient has died/;

let clinic, nurse, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  nurse = clinic.nurse;
  patient = await clinic.patient({ stageDay: 5 });
});

async function openAction(action) {
  await openAppAt(server, nurse, recordOf(patient));
  await startAction(action);
}

it('discharges with a reason, and shows it', async () => {
  await openAction('Discharge');
  await choose('Transferred');

  await press('Discharge patient');

  expect(await screen.findByText(/^Discharged on/)).toBeOnTheScreen();
  expect((await nurse.detailOf(patient)).dischargeReason).toBe('transferred');
});

it('asks by name before it records a death', async () => {
  await openAction('Discharge');
  await choose('Died');

  await press('Continue');

  expect(await screen.findByText(DEATH_QUESTION)).toBeOnTheScreen();
  expect((await nurse.detailOf(patient)).status).toBe('active');
});

it('gives the date of birth and the record number before it records a death', async () => {
  patient = await clinic.patient({ name: 'Ada Byron', recordNumber: 'RH-7' });
  await openAction('Discharge');
  await choose('Died');

  await press('Continue');

  expect(await screen.findByText(/patient: Ada Byron · Born .+ · RH-7$/)).toBeOnTheScreen();
});

it('asks for a high alert to be resolved before it offers to record a death', async () => {
  await patient.answer('Pain check', pain(9));
  await openAction('Discharge');
  await choose('Died');

  await press('Continue');

  expect(await screen.findByText(/^A high alert is still unresolved/)).toBeOnTheScreen();
  expect(screen.queryByText('Record the death')).toBeNull();
});

it('records no death for a double tap on Continue', async () => {
  await openAction('Discharge');
  await choose('Died');

  await doubleTap('Continue', 'Record the death');

  expect((await nurse.detailOf(patient)).status).toBe('active');
});

it('records a death that becomes known after the discharge', async () => {
  await nurse.discharge(patient, 'completed');
  await openAction('Change discharge reason');
  await choose('Died');
  await press('Continue');

  await press('Record the death');

  expect(await screen.findByText(DEATH_NOTICE)).toBeOnTheScreen();
  await press('Actions');
  await screen.findByText('Correct details');
  expect(screen.queryByText('Enrol again')).toBeNull();
});

it('takes back a death that was recorded by mistake', async () => {
  await nurse.discharge(patient, 'died');
  await openAction('Change discharge reason');
  await choose('Withdrew');

  await gone(DEATH_NOTICE, { after: () => press('Save reason') });

  expect((await nurse.detailOf(patient)).hasDied).toBe(false);
});

it('records a readmission and offers a pause, which it does not make unasked', async () => {
  await openAction('Record a readmission');
  await pickDate('Day of admission', '2027-02-28');

  await press('Save readmission');
  await press('Don’t pause');

  expect(await screen.findByText('Readmitted on Feb 28, 2027')).toBeOnTheScreen();
  expect((await nurse.detailOf(patient)).isPaused).toBe(false);
});

it('takes a readmission back', async () => {
  await nurse.recordReadmission(patient, '2027-02-28');
  await openAppAt(server, nurse, recordOf(patient));
  await press(/^Readmitted on/);

  await press('Take it back');

  expect(await screen.findByText('The readmission is taken back')).toBeOnTheScreen();
  expect((await nurse.detailOf(patient)).readmittedOn).toEqual([]);
});

it('shows the family a quiet Today after a death, which does not break the news', async () => {
  await patient.answer('Pain check', pain(9));
  await nurse.resolve(patient, (await nurse.alertsOf(patient))[0]);
  await nurse.discharge(patient, 'died');

  await openApp(server, patient);

  expect(await screen.findByText(/nothing that you need to do here/)).toBeOnTheScreen();
  expect(screen.queryByText(/call|care team|died|death|good morning/i)).toBeNull();
});

it('still gives a number to a patient who was marked as dead by mistake', async () => {
  await nurse.discharge(patient, 'died');
  const phone = await openApp(server, patient);
  await screen.findByText(/nothing that you need to do here/);

  await press('Get help');
  await press('Call (202) 555-0100');

  expect(phone.device.system.openedUrls).toEqual(['tel:+12025550100']);
});
