import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { checkAtPoints, pathwayAsking } from '@mendalong/server/dev/testing/questionnaires';
import { screen } from '@testing-library/react-native';
import { choose, press } from '#dev/testing/actions.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
let phone;

// On 1 March, the patient's day 2, the first window opens.
beforeEach(async () => {
  const clinic = await openClinic(server, { pathway: pathwayAsking(checkAtPoints) });
  phone = await openApp(server, await clinic.patient({ stageDay: 2 }));
  await phone.untilStored('/plan');
});

async function answerOfflineThenOpenAt(instant) {
  await phone.setReception('none');
  await press(/Pain check/);
  await choose('2');
  await press('Submit');
  await screen.findByText('Thank you');
  phone.setClock(instant);
  phone.relaunch();
  await screen.findByText('Ankle pumps');
}

it('shows the points ahead in the journey', async () => {
  await press(/See journey/);

  expect(await screen.findByText('Mar 5 to Mar 7')).toBeOnTheScreen();
});

it('does not ask again for a point whose answer is unsent', async () => {
  await answerOfflineThenOpenAt('2027-03-02T15:00:00Z');

  expect(screen.queryByText('Pain check')).toBeNull();
});

it('asks at the next point, by its name and last day, while the first is still unsent', async () => {
  await answerOfflineThenOpenAt('2027-03-05T15:00:00Z');

  expect(screen.getByText('1 week · answer by Mar 7')).toBeOnTheScreen();
});
