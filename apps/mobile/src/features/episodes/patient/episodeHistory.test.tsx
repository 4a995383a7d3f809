import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { gettingStronger } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

beforeEach(async () => {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  await clinic.daysLater(2);
  await clinic.nurse.moveStage(patient, gettingStronger.id);
  await openApp(server, clinic.nurse);
});

it('shows the days spent in each stage on Patient Detail', async () => {
  await press(/Margaret Okafor/);

  expect(await screen.findByText('Mar 1, 2027 – Mar 2, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Since Mar 3, 2027')).toBeOnTheScreen();
});

it('lists what happened, newest first', async () => {
  await press(/Margaret Okafor/);

  await press(/Episode history/);

  const events = await screen.findAllByText(/^(Moved to|Joined the app|Enrolled),? /);
  expect(events.map((event) => event.props.children)).toEqual([
    'Moved to “Getting stronger”',
    'Joined the app, in “First week”',
    'Enrolled, with a start date of Mar 1, 2027',
  ]);
});
