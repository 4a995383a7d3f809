import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { pickDate, press, type } from '#dev/testing/actions.ts';
import { signIn } from '#dev/testing/journeys.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

async function openForm() {
  const clinic = await openClinic(server);
  const colleague = await clinic.addStaff({ name: 'Priya Nair' });
  const patient = await clinic.patient({ recordNumber: 'A-1', phone: '202 555 0143' });
  const phone = await openAppAt(server, clinic.nurse, recordOf(patient, 'CorrectDetails'));

  const stored = () => colleague.detailOf(patient);
  const colleagueSaves = async (change) =>
    colleague.put(`/enrolments/${patient.enrolmentId}/details`, { ...(await stored()), ...change });
  return { nurse: clinic.nurse, phone, stored, colleagueSaves };
}

describe('a detail that a colleague corrects while it is being typed', () => {
  let form;
  beforeEach(async () => {
    form = await openForm();
    await type('Phone number', '202 555 0177');
    await form.colleagueSaves({ phone: '202 555 0199', recordNumber: 'A-2' });
    await screen.findByDisplayValue('A-2');
    await press('Save details');
    await screen.findByText(/someone else changed the phone number to \(202\) 555-0199/);
  });

  it('keeps the typing for a nurse who goes back to the form', async () => {
    await press('Keep editing');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('202 555 0177');
  });

  it('is replaced once the nurse says so', async () => {
    await press('Save what I typed');
    await screen.findByText('The details are saved');

    expect(await form.stored()).toMatchObject({ phone: '+12025550177', recordNumber: 'A-2' });
  });
});

it('keeps a colleague’s correction that was made while the sign-in had expired', async () => {
  const { nurse, phone, stored, colleagueSaves } = await openForm();
  await type('Phone number', '202 555 0177');
  await nurse.post('/auth/logout');
  phone.returnToApp();
  await screen.findByLabelText('Password');
  await colleagueSaves({ recordNumber: 'A-2' });
  await signIn(nurse.email, PASSWORD);

  await press('Save details');
  await screen.findByText('The details are saved');

  expect(await stored()).toMatchObject({ phone: '+12025550177', recordNumber: 'A-2' });
});

it('asks about a corrected date of birth that is barely possible', async () => {
  await openForm();
  await pickDate('Date of birth', '1912-01-17');

  await press('Save details');

  expect(await screen.findByText(/this person is 115 years old/)).toBeOnTheScreen();
});
