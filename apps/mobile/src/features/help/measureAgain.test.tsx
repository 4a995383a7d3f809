import { log } from '@mendalong/server/dev/people/readings';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { screen } from '@testing-library/react-native';
import { press, type } from '#dev/testing/actions.ts';
import { openLogEntry } from '#dev/testing/logEntry.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();
const MEASURE_AGAIN = 'Please measure again';

async function watchedPatient() {
  const pathway = { ...pathwayWatching({ ...fastHeartRule, inARow: 2 }), assessments: [] };
  return (await openClinic(server, { pathway })).patient();
}

async function savePulseOffline(patient, pulse) {
  const phone = await openLogEntry(server, patient, 'Heart rate');
  await phone.setReception('none');
  await type('Heart rate (bpm)', pulse);
  await press('Save entry');
}

it('asks for another reading at once, with no signal', async () => {
  await savePulseOffline(await watchedPatient(), '125');

  expect(await screen.findAllByText(MEASURE_AGAIN)).not.toEqual([]);
});

it('gives the rule’s advice, with no signal, on the reading that completes the run', async () => {
  const patient = await watchedPatient();
  await log(patient, { type: 'heart_rate', value: 125, start: '2027-03-01T14:00:00Z' });

  await savePulseOffline(patient, '126');

  expect(await screen.findAllByText(fastHeartRule.advice)).not.toEqual([]);
});

it('says to call, and not to measure again, where the reading is dangerous by itself', async () => {
  await savePulseOffline(await watchedPatient(), '150');

  await screen.findAllByText('Call the care team now');
  expect(screen.queryByText(MEASURE_AGAIN)).toBeNull();
});

it('keeps the request on Today, in place of "all set"', async () => {
  const patient = await watchedPatient();
  await log(patient, { type: 'heart_rate', value: 125 });

  await openApp(server, patient);

  expect(await screen.findByText(MEASURE_AGAIN)).toBeOnTheScreen();
  expect(screen.queryByText("You're all set for today.")).toBeNull();
});
