import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen, waitFor } from '@testing-library/react-native';
import { choose, pickDate, press, type } from '#dev/testing/actions.ts';
import { startAction } from '#dev/testing/journeys.ts';
import { openApp, openAppAt } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const ADA = { name: 'Ada Byron', dateOfBirth: '1950-12-10' };

async function beginEnrolling() {
  const clinic = await openClinic(server);
  const phone = await openAppAt(server, clinic.nurse, ['Dashboard', 'EnrolPatient']);
  await type('Full name', ADA.name);
  await pickDate('Date of birth', ADA.dateOfBirth);
  return { clinic, phone };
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

  await startAction('Enrol again');
  await press('Enrol and send invite');
  await screen.findByText('Margaret Okafor is enrolled');

  expect(
    await server.sql('select id from enrolments where patient_id = $1', [patient.id])
  ).toHaveLength(2);
});

it('points to "Enrol again" when a returning patient’s name is spelt another way', async () => {
  const { clinic } = await beginEnrolling();
  const { email } = await clinic.patient({ name: 'Ada King Byron', dateOfBirth: '1950-12-10' });

  await type('E-mail address', email);
  await press('Enrol and send invite');
  await press('Enrol anyway');

  expect(await screen.findByText(/find their record and press “Enrol again”/)).toBeOnTheScreen();
});

it('leaves a returning patient their language when the nurse picks none', async () => {
  const { clinic } = await beginEnrolling();
  const patient = await clinic.patient({ ...ADA, language: 'es' });
  await clinic.nurse.discharge(patient);
  await type('E-mail address', patient.email);

  await press('Enrol and send invite');
  await screen.findByText('Ada Byron is enrolled');

  expect((await clinic.nurse.detailOf(patient)).language).toBe('es');
});

describe('a name and date of birth that are on record', () => {
  let clinic;
  beforeEach(async () => {
    ({ clinic } = await beginEnrolling());
    await clinic.invite({ ...ADA, name: 'Byron, Ada' });
    await type('E-mail address', 'ada@example.test');
    await press('Enrol and send invite');
  });

  it('enrols nobody when the nurse goes back to the form', async () => {
    await press('Keep editing');
    await screen.findByRole('button', { name: 'Enrol and send invite', busy: false });

    expect(await clinic.nurse.dashboard()).toHaveLength(1);
  });

  it('enrols a second person when the nurse says so', async () => {
    await press('Enrol anyway');
    await screen.findByText('Ada Byron is enrolled');

    expect(await clinic.nurse.dashboard()).toHaveLength(2);
  });
});

it('leads a second try, after a lost reply, to the record that the first one made', async () => {
  const { clinic, phone } = await beginEnrolling();
  await type('E-mail address', 'ada@example.test');
  phone.signal.lostRequest = 'POST /enrolments';
  await press('Enrol and send invite');
  await screen.findByText(/^We cannot reach the server/);
  await waitFor(async () => expect(await clinic.nurse.dashboard()).toHaveLength(1));

  await press('Enrol and send invite');
  await press(/Knee replacement from Mar 1, 2027/);

  expect(await screen.findByText('Born Dec 10, 1950')).toBeOnTheScreen();
});

it.each([
  ['Date of birth', '2026-12-10', 'Born on Dec 10, 2026, this person is under a year old.'],
  ['Start date', '2028-03-08', 'The start date, Mar 8, 2028, is 373 days from now.'],
])('asks about a %s of %s', async (field, date, question) => {
  await beginEnrolling();
  await type('E-mail address', 'ada@example.test');
  await pickDate(field, date);

  await press('Enrol and send invite');

  expect(await screen.findByText(question)).toBeOnTheScreen();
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
