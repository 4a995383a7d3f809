import { devicesOf, pair } from '@mendalong/server/dev/people/devices';
import { openClinic } from '@mendalong/server/dev/testing/clinic';
import { fastHeartRule, pathwayWatching } from '@mendalong/server/dev/testing/readingRules';
import { screen, waitFor } from '@testing-library/react-native';
import { glucosePacket, pressurePacket, weightPacket } from '#dev/standIns/packets.ts';
import { press } from '#dev/testing/actions.ts';
import { expectHistory, openLogEntry } from '#dev/testing/logEntry.ts';
import { openApp } from '#dev/testing/phone.tsx';
import { serverForTests } from '#dev/testing/serverForTests.ts';

const server = serverForTests();

const YESTERDAY = new Date(2027, 1, 28, 7);
const THIS_MORNING = new Date(2027, 2, 1, 7);
const JUST_NOW = new Date(2027, 2, 1, 10);
const pressureRule = { ...fastHeartRule, watch: { kind: 'reading', field: 'systolic' } };

const cuff = { bleId: 'cuff', name: 'Alder BP', kind: 'blood_pressure' };
const meter = { bleId: 'meter', name: 'Hazel Gluco', kind: 'glucose' };
const scale = { bleId: 'scale', name: 'Larch Scale', kind: 'weight' };
const usedScale = { ...scale, memory: [weightPacket(71.4, { at: JUST_NOW })] };

async function patientWith(...devices) {
  const clinic = await openClinic(server, { pathway: pathwayWatching(pressureRule) });
  const patient = await clinic.patient({ stageDay: 3 });
  await server.sql(`update users set units = '{"weightUnit": "kg"}'`);
  for (const device of devices) await pair(patient, device);
  return { clinic, patient };
}

async function openDevices(member, ...inRange) {
  const phone = await openApp(server, member);
  phone.device.bluetooth.inRange = inRange;
  await press(/^Account/);
  await press(/^Devices/);
  return phone;
}

const takeReading = () => press(/^Take a reading/);

function expectAlerts({ nurse }, patient, alerts) {
  return waitFor(async () => expect(await nurse.alertsOf(patient)).toMatchObject(alerts));
}

it('pairs a scale, whose weight reaches the server under its name', async () => {
  const { patient } = await patientWith();
  await openDevices(patient, usedScale);

  await press('Add a device');
  await press(/^Larch Scale/);

  await expectHistory(patient, [{ value: 71.4, source: 'device', deviceName: 'Larch Scale' }]);
});

it('takes a reading after a cold start with no signal, and shows it as the last one', async () => {
  const { patient } = await patientWith(scale);
  const phone = await openDevices(patient, usedScale);
  await phone.untilStored('/devices');
  await phone.setReception('none');
  phone.relaunch();
  await press(/^Account/);
  await press(/^Devices/);

  await takeReading();
  await press('Done');

  expect(await screen.findByText(/^Last reading, Mar 1/)).toBeOnTheScreen();
  expect(screen.getByText('71.4 kg')).toBeOnTheScreen();
});

it('The oldest stored reading is imported again: keeps and judges each reading once', async () => {
  const { clinic, patient } = await patientWith({ ...cuff, pairedAt: YESTERDAY.toISOString() });
  const memory = [pressurePacket(122, 80, { at: YESTERDAY })];
  await openDevices(patient, { ...cuff, memory });
  await takeReading();
  await press('Yes, save it');
  await screen.findByText(pressureRule.advice);

  memory.push(pressurePacket(168, 101, { at: THIS_MORNING }));
  await press('Take another reading');

  await expectHistory(patient, [
    { value: 168, value2: 101, start: '2027-03-01T12:00:00+00:00' },
    { value: 122, value2: 80, start: '2027-02-28T12:00:00+00:00' },
  ]);
  await expectAlerts(clinic, patient, [{ breaches: [{ value: 168 }, { value: 122 }] }]);
});

it('opens a high alert by itself when the meter says "high"', async () => {
  const { clinic, patient } = await patientWith(meter);
  await openDevices(patient, { ...meter, memory: [glucosePacket('high', 0, JUST_NOW)] });

  await takeReading();

  expect(await screen.findByText(/measure again.*call your care team/)).toBeOnTheScreen();
  await expectAlerts(clinic, patient, [
    { rule: { severity: 'high' }, breaches: [{ valueLabel: 'high' }] },
  ]);
});

it('offers to tell the care team of a pressure outside the limits', async () => {
  const { clinic, patient } = await patientWith(cuff);
  await openDevices(patient, { ...cuff, memory: [pressurePacket(270, 120)] });
  await takeReading();

  await press('Tell my care team');

  await expectAlerts(clinic, patient, [{ breaches: [{ valueLabel: '270/120 mmHg' }] }]);
});

it('asks which user of a shared scale is the patient', async () => {
  const { patient } = await patientWith(scale);
  const memory = [94, 71.4, 95].map((value, turn) =>
    weightPacket(value, { at: THIS_MORNING, user: turn % 2 })
  );
  await openDevices(patient, { ...scale, memory });
  await takeReading();
  await press('Tick all of user 1');

  await press('Save 1, leave out 2');

  await expectHistory(patient, [{ value: 71.4 }]);
});

it('saves a misdated reading as today’s once the patient confirms it, from Log Entry', async () => {
  const { patient } = await patientWith(scale);
  const phone = await openLogEntry(server, patient, 'Weight');
  const memory = [weightPacket(71.4, { at: new Date(2015, 0, 1) })];
  phone.device.bluetooth.inRange = [{ ...scale, memory }];
  await takeReading();

  await press('Yes, save it');

  await expectHistory(patient, [{ value: 71.4, date: '2027-03-01' }]);
});

it('lets a carer point out the scale when their phone knows it by another id', async () => {
  const { clinic, patient } = await patientWith(scale);
  const carer = await clinic.carer(patient, { canCompleteTasks: true });
  await openDevices(carer, { ...usedScale, bleId: 'as-the-carer-sees-it' });
  await takeReading();

  await press(/^Larch Scale/);

  await waitFor(async () =>
    expect(await devicesOf(patient, patient)).toMatchObject([
      {
        device: { bleId: 'scale', otherBleIds: ['as-the-carer-sees-it'] },
        lastReading: { value: 71.4 },
      },
    ])
  );
});

it('offers no reading to a carer who cannot complete tasks', async () => {
  const { clinic, patient } = await patientWith(scale);

  await openDevices(await clinic.carer(patient, { canCompleteTasks: false }));

  await screen.findByText('Larch Scale');
  expect(screen.queryByRole('button', { name: /Take a reading|Add a device|Remove/ })).toBeNull();
});

it('removes a device', async () => {
  const { patient } = await patientWith(scale);
  await openDevices(patient);

  await press('Remove Larch Scale');
  await press('Remove device');

  await waitFor(async () => expect(await devicesOf(patient, patient)).toEqual([]));
});

it.each([
  ['Bluetooth is off', { fault: 'off' }, /^Turn Bluetooth on/],
  ['permission is denied', { fault: 'denied' }, 'Open Settings'],
  ['nothing is found', { inRange: [] }, /^Check that it is switched on/],
  ['the connection drops', { inRange: [{ ...usedScale, dropsAfter: 0 }] }, /^Bring the device/],
])('says what to do when %s, with manual entry a tap away', async (_idea, radio, advice) => {
  const { patient } = await patientWith(scale);
  const phone = await openDevices(patient);
  Object.assign(phone.device.bluetooth, radio);
  await takeReading();
  await screen.findByText(advice);

  await press('Enter a reading by hand');

  expect(await screen.findByLabelText('Weight (kg)')).toBeOnTheScreen();
});
