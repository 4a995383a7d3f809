import { expect, it } from 'vitest';
import { devicesOf, pair, pairingRecord } from '../../../dev/people/devices';
import { historyOf, log } from '../../../dev/people/readings';
import { openClinic } from '../../../dev/testing/clinic';
import { serverForTests } from '../../../dev/testing/serverForTests';

const server = serverForTests();
const scale = { name: 'Bathroom scale', kind: 'weight', bleId: 'C4:11:22:33:44:55' };

async function patientWithScale() {
  const clinic = await openClinic(server);
  const patient = await clinic.patient();
  const device = await pair(patient, scale);
  const weight = { type: 'weight', value: 71.4, source: 'device', deviceId: device.id };
  return { clinic, patient, device, weight };
}

async function remove(patient, device) {
  await patient.sync({ ...(await pairingRecord(patient, device)), isRemoved: true });
}

it('lists a patient’s device for their carer', async () => {
  const { clinic, patient } = await patientWithScale();

  const listed = await devicesOf(await clinic.carer(patient), patient);

  expect(listed).toMatchObject([{ device: scale, lastReading: null }]);
});

it('gives a device’s own last reading, not a later one entered by hand', async () => {
  const { patient, weight } = await patientWithScale();

  await log(
    patient,
    { ...weight, value: 71.4, start: '2027-02-28T12:00:00Z' },
    { ...weight, value: 71, start: '2027-02-27T12:00:00Z' },
    { type: 'weight', value: 72 }
  );

  expect(await devicesOf(patient, patient)).toMatchObject([{ lastReading: { value: 71.4 } }]);
});

it('tells staff which device a reading came from, even once it is removed', async () => {
  const { clinic, patient, device, weight } = await patientWithScale();
  await log(patient, weight);

  await remove(patient, device);

  expect(await historyOf(clinic.nurse, patient)).toMatchObject([{ deviceName: scale.name }]);
});

it('keeps a device removed when an older change arrives late', async () => {
  const { patient, device } = await patientWithScale();
  await remove(patient, device);

  await patient.sync({
    ...(await pairingRecord(patient, device)),
    changedAt: '2027-02-28T12:00:00Z',
  });

  expect(await devicesOf(patient, patient)).toEqual([]);
});

it('lists a removed device again once it is paired again', async () => {
  const { patient, device } = await patientWithScale();
  await remove(patient, device);

  await pair(patient, device);

  expect(await devicesOf(patient, patient)).toHaveLength(1);
});

it('refuses a pairing by a carer who cannot complete tasks', async () => {
  const { clinic, patient } = await patientWithScale();
  const carer = await clinic.carer(patient, { canCompleteTasks: false });

  const [result] = await carer.sync(await pairingRecord(carer, scale));

  expect(result.status).toBe('refused');
});

it('hides a patient’s devices from another patient', async () => {
  const { clinic, patient } = await patientWithScale();
  const stranger = await clinic.patient();

  const reply = await stranger.get(`/enrolments/${patient.enrolmentId}/devices`);

  expect(reply.status).toBe(404);
});
