import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayWatching, weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import { fever, symptomPathway, symptomPointsRule } from '@mendalong/server/dev/testing/symptoms';
import { screen } from '@testing-library/react-native';
import { press, tick, type } from '#dev/testing/actions.ts';
import { openAppAt } from '#dev/testing/phone.tsx';
import { recordOf } from '#dev/testing/screenStack.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

function openThresholds({ nurse }, patient) {
  return openAppAt(server, nurse, recordOf(patient, 'PatientThresholds'));
}

it('stores a threshold that a nurse types in pounds as kilograms', async () => {
  const clinic = await openClinic(server, { pathway: pathwayWatching(weightGainRule) });
  const patient = await clinic.patient();
  await server.sql(`update users set units = '{"weightUnit": "lb"}'`);
  await openThresholds(clinic, patient);
  await press('Weight rises by more than 4.4 lb within 3 days');

  await type('Threshold (lb)', '3');
  await press('Save threshold');
  await screen.findByText('Saved for this patient');

  expect((await patient.today()).rules[0].threshold).toBeCloseTo(1.361, 3);
});

describe('a rule about a question with choices', () => {
  let clinic, patient;

  beforeEach(async () => {
    clinic = await openClinic(server, { pathway: symptomPathway(symptomPointsRule) });
    patient = await clinic.patient();
  });

  async function untickChestPain() {
    await openThresholds(clinic, patient);
    await press(/Do you have any of these/);
    await tick('Chest pain');
  }

  it('spells out what unticking a choice turns off', async () => {
    await untickChestPain();

    expect(
      await screen.findByText(/^“Chest pain” will no longer raise this alert/)
    ).toBeOnTheScreen();
  });

  it('saves the choices that stay ticked', async () => {
    await untickChestPain();

    await press('Save choices');
    await screen.findByText('Saved for this patient');

    expect((await patient.today()).rules[0].optionIds).toEqual([fever.id]);
  });

  it('says which choices a stored number has turned off', async () => {
    await server.sql('update enrolments set thresholds = $1', [{ [symptomPointsRule.id]: 1 }]);

    await openThresholds(clinic, patient);

    expect(
      await screen.findByText(/“Fever” or “Chest pain” alone does not raise/)
    ).toBeOnTheScreen();
  });
});
