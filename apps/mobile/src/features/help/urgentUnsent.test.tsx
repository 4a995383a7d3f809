import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { painRule, testPathway } from '@mendalong/server/dev/testing/testPathway';
import { screen } from '@testing-library/react-native';
import { choose, gone, press, type } from '../../../dev/testing/actions';
import { openLogEntry } from '../../../dev/testing/logEntry';
import { openApp } from '../../../dev/testing/phone';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();

const ALL_SET = "You're all set for today.";
const WARNING = /needs to know about “Pain check”/;

async function reportPainOffline(level) {
  const clinic = await openClinic(server, { pathway: { ...testPathway, taskTemplates: [] } });
  const phone = await openApp(server, await clinic.patient());
  await press('Pain check');
  await phone.setReception('none');
  await choose(level);
  await press('Submit');
  await press('Back to Today');
  return phone;
}

it('warns, in place of "all set", that a serious answer has not reached the care team', async () => {
  await reportPainOffline('9');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  expect(screen.queryByText(ALL_SET)).toBeNull();
});

it('ends the warning once the answer has arrived', async () => {
  const phone = await reportPainOffline('9');
  await screen.findByText(WARNING);

  await phone.setReception('good');

  expect(await gone(WARNING)).toBeNull();
});

it('does not warn of an unsent answer that breaks no rule', async () => {
  await reportPainOffline('3');

  expect(await screen.findByText(ALL_SET)).toBeOnTheScreen();
});

it('warns of a serious unsent reading, also after a restart', async () => {
  const fastPulse = {
    ...painRule,
    watch: { kind: 'reading', field: 'heart_rate' },
    threshold: 120,
  };
  const clinic = await openClinic(server, { pathway: { ...testPathway, alertRules: [fastPulse] } });
  const phone = await openLogEntry(server, await clinic.patient(), 'Heart rate');
  await phone.setReception('none');
  await type(/^Heart rate \(/, '150');
  await press('Save entry');
  await screen.findByText(/has not received this yet/);

  phone.relaunch();

  expect(await screen.findByText(/needs to know about “Heart rate: 150/)).toBeOnTheScreen();
});
