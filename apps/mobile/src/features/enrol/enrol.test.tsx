import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { choose, pickDate, press, type } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function beginEnrolling() {
  const clinic = await openClinic(server);
  await openApp(server, clinic.nurse);
  await press('Enrol');
  await type('Full name', 'Ada Byron');
  await pickDate('Date of birth', '1950-12-10');
  return clinic;
}

it('enrols a patient and e-mails the invite', async () => {
  await beginEnrolling();

  await type('E-mail address', ' Ada@Example.test ');
  await press('Enrol and send invite');
  await screen.findByText('Born Dec 10, 1950');

  expect(await server.messagesTo('ada@example.test')).toMatchObject([{ channel: 'email' }]);
});

it('texts the invite to a patient who has only a phone number', async () => {
  await beginEnrolling();

  await type('Phone number', '202 555 0177');
  await press('Enrol and send invite');
  await screen.findByText('Born Dec 10, 1950');

  expect(await server.messagesTo('+12025550177')).toMatchObject([{ channel: 'sms' }]);
});

it('enrols a discharged patient again, on the account that they have', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient({ stageDay: 5, recordNumber: 'A-1' });
  await clinic.nurse.discharge(patient);
  await openApp(server, clinic.nurse);
  await choose('Discharged');
  await press('Margaret Okafor');

  await press('Enrol again');
  await press('Enrol and send invite');
  await screen.findByText('Margaret Okafor is enrolled');

  expect(
    await server.sql('select id from enrolments where patient_id = $1', [patient.id])
  ).toHaveLength(2);
});

it('points to "Enrol again" when a returning patient’s name is spelt another way', async () => {
  const clinic = await beginEnrolling();
  const { email } = await clinic.patient({ name: 'Ada King Byron', dateOfBirth: '1950-12-10' });

  await type('E-mail address', email);
  await press('Enrol and send invite');

  expect(await screen.findByText(/press “Enrol again”/)).toBeOnTheScreen();
});

it('asks for the address that the invite needs', async () => {
  await beginEnrolling();

  await choose('Text message');
  await press('Enrol and send invite');

  expect(
    await screen.findByText('Enter the phone number to send the invite to.')
  ).toBeOnTheScreen();
});

it('puts a problem that the server finds under its field', async () => {
  await beginEnrolling();

  await choose('Text message');
  await type('Phone number', '555');
  await press('Enrol and send invite');

  expect(
    await screen.findByText('Enter a full phone number, with its area code.')
  ).toBeOnTheScreen();
});
