import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { choose, press, type } from '#dev/testing/actions.ts';
import { expectHistory, openLogEntry } from '#dev/testing/logEntry.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const fluidLimit = {
  id: randomUUID(),
  label: 'Daily limit',
  field: 'fluid_in',
  defaultValue: 1500,
};

let patient;
beforeEach(async () => {
  const clinic = await openClinic(server, {
    pathway: { ...pathwayWatching(), targets: [fluidLimit] },
  });
  patient = await clinic.patient();
  await server.sql(`update users set units = '{"temperatureUnit": "°C"}'`);
});

async function openFoldedKind(kind) {
  const phone = await openLogEntry(server, patient, 'Steps');
  await press('Something else');
  await choose(kind);
  return phone;
}

async function save(label, text) {
  await type(label, text);
  await press('Save entry');
}

describe('Fahrenheit is stored as Celsius: 98.9 typed in °C', () => {
  beforeEach(async () => {
    await openFoldedKind('Temperature');
    await save('Temperature (°C)', '98.9');
  });

  it('is asked about, with no alert offered', async () => {
    expect(await screen.findByText('Did you mean 98.9 °F?')).toBeOnTheScreen();
    expect(screen.queryByText('Tell my care team')).toBeNull();
  });

  it('is saved as Fahrenheit once that is confirmed', async () => {
    await press('Yes, save 98.9 °F');

    await expectHistory(patient, [{ value: expect.closeTo(37.167, 3) }]);
  });
});

it('advises on oxygen of 85 with no signal, from the phone’s own limits', async () => {
  const phone = await openFoldedKind('Oxygen');
  await phone.setReception('none');

  await save('Oxygen (%)', '85');

  expect(await screen.findByText(/has not received this yet/)).toBeOnTheScreen();
});

it('adds a drink to today’s total with no signal', async () => {
  await log(patient, ...Array(15).fill({ type: 'fluid_in', value: 10 }));
  const phone = await openLogEntry(server, patient, 'Fluid in');
  await phone.setReception('none');

  await save('Fluid in (mL)', '1,200');

  expect(await screen.findByText('1,350 mL')).toBeOnTheScreen();
});

it('shows the target of the kind that is being logged', async () => {
  await openLogEntry(server, patient, 'Fluid in');

  expect(await screen.findByText('1,500 mL')).toBeOnTheScreen();
});
