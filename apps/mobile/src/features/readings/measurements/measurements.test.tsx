import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { pathwayWatching, weightGainRule } from '@mendalong/server/dev/testing/readingRules';
import { screen } from '@testing-library/react-native';
import { choose, press, type } from '#dev/testing/actions.ts';
import { expectHistory, openLogEntry } from '#dev/testing/logEntry.ts';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const yesterdaysWeight = { type: 'weight', value: 70, start: '2027-02-28T12:00:00Z' };

async function joinedPatient() {
  const clinic = await openClinic(server, { pathway: pathwayWatching(weightGainRule) });
  const patient = await clinic.patient();
  await server.sql(`update users set units = '{"weightUnit": "kg"}'`);
  return { clinic, patient };
}

async function save(label, text) {
  await type(label, text);
  await press('Save entry');
}

describe('Log Entry', () => {
  it('Decimal commas: saves a weight of 71,4 as 71.4', async () => {
    const { patient } = await joinedPatient();
    await openLogEntry(server, patient, 'Weight');

    await save('Weight (kg)', '71,4');

    await expectHistory(patient, [{ value: 71.4 }]);
  });

  it('Decimal commas: takes a glucose of 5,6 in the patient’s mmol/L', async () => {
    const { patient } = await joinedPatient();
    await server.sql(`update users set units = '{"glucoseUnit": "mmol/L"}'`);
    await openLogEntry(server, patient, 'Glucose');

    await save('Glucose (mmol/L)', '5,6');

    expect(await screen.findByText('5.6 mmol/L')).toBeOnTheScreen();
    await expectHistory(patient, [{ value: expect.closeTo(100.9, 1) }]);
  });

  it('advises on a weight gain with no signal, and says that the care team lacks it', async () => {
    const { patient } = await joinedPatient();
    await log(patient, yesterdaysWeight);
    const phone = await openLogEntry(server, patient, 'Weight');
    await phone.setReception('none');

    await save('Weight (kg)', '72.5');

    expect(await screen.findByText(weightGainRule.advice)).toBeOnTheScreen();
    expect(screen.getByText(/not a diagnosis/)).toBeOnTheScreen();
    expect(screen.getByText(/has not received this yet/)).toBeOnTheScreen();
  });

  it('lets the patient tell the care team of a heart rate outside the limits', async () => {
    const { clinic, patient } = await joinedPatient();
    await openLogEntry(server, patient, 'Heart rate');
    await save('Heart rate (bpm)', '22');

    await press('Tell my care team');
    await screen.findByText('Your care team has been sent this reading.');

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([
      { rule: { severity: 'high' }, breaches: [{ value: 22 }] },
    ]);
  });

  it('edits an entry in place', async () => {
    const { patient } = await joinedPatient();
    await log(patient, yesterdaysWeight);
    await openLogEntry(server, patient, 'Weight');

    await press(/^70 kg/);
    await screen.findByText('Save changes');
    await type('Weight (kg)', '70.6');
    await press('Save changes');

    expect(await screen.findByText('70.6 kg')).toBeOnTheScreen();
    await expectHistory(patient, [{ value: 70.6, date: '2027-02-28' }]);
  });

  it('keeps the hours of an imported night when its quality is rated', async () => {
    const { patient } = await joinedPatient();
    const night = { start: '2027-03-01T03:00:00Z', end: '2027-03-01T12:00:00Z' };
    await log(patient, { type: 'sleep', value: 7.5, source: 'health_store', ...night });
    await openLogEntry(server, patient, 'Sleep');

    await press(/^7 h 30 min/);
    await screen.findByText('Save changes');
    await choose('4');
    await press('Save changes');

    await expectHistory(patient, [{ value: 7.5, quality: 4 }]);
  });
});

describe('a picked date', () => {
  let patient;
  beforeEach(async () => {
    ({ patient } = await joinedPatient());
    await openLogEntry(server, patient, 'Weight');
    await press('Date and time, Mar 1, 2027');
    await type('YYYY-MM-DD', '2026-03-01');
  });

  it('does not carry over to another type', async () => {
    await choose('Heart rate');

    await save('Heart rate (bpm)', '72');

    await expectHistory(patient, [{ date: '2027-03-01' }]);
  });

  it('is asked about if it lies before the episode', async () => {
    await save('Weight (kg)', '70');

    expect(await screen.findByText('Is Mar 1, 2026 the right date?')).toBeOnTheScreen();
    await expectHistory(patient, []);
  });

  it('is saved once it is confirmed, and shown with its year', async () => {
    await save('Weight (kg)', '70');

    await press('Yes, save it');

    expect(await screen.findByText(/^Weight · Mar 1, 2026/)).toBeOnTheScreen();
  });
});
