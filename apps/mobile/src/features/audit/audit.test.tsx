import { openClinic, PASSWORD } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { gone, press, type } from '../../../dev/testing/actions';
import { signIn } from '../../../dev/testing/journeys';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

it('finds out who viewed a patient’s record', async () => {
  const clinic = await openClinic(server);
  await clinic.nurse.tasksOf(await clinic.invite());
  await clinic.invite({ name: 'Walter Brandt' });
  await openApp(server, await clinic.addStaff({ role: 'admin' }));
  await press('Clinic');
  await press('Audit log');
  await screen.findByText('Walter Brandt');

  await type('Search by name', 'okafor');
  await gone('Walter Brandt');
  await press('Margaret Okafor');

  expect(await screen.findByText(/Viewed · Tasks$/)).toBeOnTheScreen();
});

it('shows a patient whose space has been archived who viewed their record', async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await clinic.nurse.discharge(patient);
  await server.advance({ days: 91 });
  await openApp(server);
  await signIn(patient.email, PASSWORD);

  await press('Who has viewed my record');

  expect(await screen.findByText('Nora Lindqvist')).toBeOnTheScreen();
});
