import { book } from '@mendalong/server/dev/people/appointments';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { PICKER_LABELS } from '#dev/standIns/TypedDatePicker.tsx';
import { press, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

// It is 10:00 on 1 March.
let clinic, patient;
beforeEach(async () => {
  clinic = await openClinic(server);
  patient = await clinic.patient();
});

const openPlan = () => openAppAt(server, clinic.nurse, recordOf(patient, 'PatientPlan'));

async function pickTime(time) {
  await press(/^Time, /);
  await type(PICKER_LABELS.time, time);
}

async function add(date, time) {
  await openPlan();
  await press('Add an appointment');
  await type('What it is for', 'Stitches out');
  await press(/^Date, /);
  await type(PICKER_LABELS.date, date);
  await pickTime(time);
  await press('Save and tell the patient');
}

it('adds an appointment', async () => {
  await add('2027-03-12', '14:15');

  await screen.findByText('Friday, March 12');
  expect((await patient.today()).appointments).toMatchObject([
    { title: 'Stitches out', startsAt: '2027-03-12T19:15:00.000Z' },
  ]);
});

it('says that a time has passed, and keeps what was typed', async () => {
  await add('2027-03-01', '09:00');

  expect(await screen.findByText(/^That time has passed/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Stitches out')).toBeOnTheScreen();
});

describe('with an appointment', () => {
  beforeEach(async () => {
    await book(clinic.nurse, patient, { date: '2027-03-05', time: '10:30' });
    await openPlan();
  });

  it('moves it', async () => {
    await press('Change Wound check, Mar 5');
    await pickTime('15:00');

    await press('Save and tell the patient');

    await screen.findByText('Appointment saved');
    expect((await patient.today()).appointments).toMatchObject([{ time: '15:00' }]);
  });

  it('keeps it among the earlier ones once it is cancelled', async () => {
    await press('Cancel Wound check, Mar 5');
    await press('Cancel the appointment');

    await press('Past and cancelled (1)');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });
});
