import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { screen } from '@testing-library/react-native';
import { press } from '../../dev/testing/actions';
import { openApp } from '../../dev/testing/phone';
import { serverForTests } from '../../dev/testing/serverForTests';

const server = serverForTests();

it('Staged release: an item for day 5 is hidden from the Library on day 3, and appears on day 5', async () => {
  const clinic = await openClinic(server);
  const phone = await openApp(server, await clinic.patient({ stageDay: 3 }));

  await press('Library');
  await screen.findByLabelText('Search the library');
  await screen.findByText('Your first days');
  expect(screen.queryByText('Caring for your wound')).toBeNull();

  await clinic.daysLater(2);
  phone.returnToApp();

  expect(await screen.findByText('Caring for your wound')).toBeOnTheScreen();
});
