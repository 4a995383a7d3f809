import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pain, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { gone, select } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

async function openDashboardWithAda(clinic) {
  await clinic.patient({ name: 'Ada Byron' });
  await openApp(server, clinic.nurse);
  await screen.findByText('Ada Byron');
}

it('filters by pathway', async () => {
  const clinic = await openClinic(server);
  await clinic.patient({ name: 'Ben Ito', pathwayId: await clinic.addPathway('Hip', testPathway) });
  await openDashboardWithAda(clinic);

  await select('Pathway', 'Hip');

  expect(await gone('Ada Byron')).toBeNull();
  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
});

it('filters by stage', async () => {
  const clinic = await openClinic(server);
  await clinic.patient({ name: 'Ben Ito', stageDay: 9 });
  await openDashboardWithAda(clinic);

  await select('Stage', 'Getting stronger');

  expect(await gone('Ada Byron')).toBeNull();
  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
});

it('filters by alert', async () => {
  const clinic = await openClinic(server);
  const ben = await clinic.patient({ name: 'Ben Ito' });
  await ben.answer('Pain check', pain(9));
  await openDashboardWithAda(clinic);

  await select('Alerts', 'High');

  expect(await gone('Ada Byron')).toBeNull();
  expect(await screen.findByText('Ben Ito')).toBeOnTheScreen();
});
