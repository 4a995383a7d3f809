import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayWatching, weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import { screen } from '@testing-library/react-native';
import { press, type } from '../../../dev/testing/actions';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

it('stores a threshold that a nurse types in pounds as kilograms', async () => {
  const clinic = await openClinic(server, { pathway: pathwayWatching(weightGainRule) });
  const patient = await clinic.patient();
  await server.sql(`update users set weight_unit = 'lb'`);
  await openApp(server, clinic.nurse);
  await press(/Margaret Okafor/);
  await press('Alert thresholds');
  await press('Weight rises by more than 4.4 lb within 3 days');

  await type('Threshold (lb)', '3');
  await press('Save threshold');
  await screen.findByText('Threshold saved');

  expect((await patient.today()).rules[0].threshold).toBeCloseTo(1.361, 3);
});
