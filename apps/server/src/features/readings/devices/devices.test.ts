import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { devicesOf, pair, pairingRecord } from '#dev/people/devices';
import { historyOf, log, measurementRecords } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { serverForTests } from '#dev/testing/serverForTests';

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

it('keeps what is known of a device’s sharing when a change says nothing of it', async () => {
  const { patient, device } = await patientWithScale();
  const known = { isShared: true, declinedRecordIds: [randomUUID()] };
  await pair(patient, { ...device, ...known });

  await pair(patient, device);

  expect(await devicesOf(patient, patient)).toMatchObject([{ device: known }]);
});

describe('withdrawing a user', () => {
  async function patientTakenForUserTwo() {
    const clinic = await openClinic(server);
    const patient = await clinic.patient();
    const cuff = { name: 'Cuff', kind: 'blood_pressure', bleId: 'cuff', userNumber: 2 };
    const device = await pair(patient, cuff);
    const origin = { source: 'device', deviceId: device.id, deviceUser: 2 };
    const pressure = { type: 'blood_pressure', value: 130, value2: 80, ...origin };

    async function withdraw() {
      const record = await pairingRecord(patient, { ...device, userNumber: 1 });
      await patient.sync({ ...record, withdrawnUser: 2 });
    }
    return { clinic, patient, pressure, withdraw };
  }

  it('deletes all of their readings', async () => {
    const { patient, pressure, withdraw } = await patientTakenForUserTwo();
    await log(patient, ...Array(60).fill(pressure));

    await withdraw();

    expect(await historyOf(patient, patient)).toEqual([]);
  });

  it('deletes a reading of the device that names no user', async () => {
    const { patient, pressure, withdraw } = await patientTakenForUserTwo();
    await log(patient, { ...pressure, deviceUser: undefined });

    await withdraw();

    expect(await historyOf(patient, patient)).toEqual([]);
  });

  it.each([
    ['another user', { deviceUser: 1 }],
    ['another device', { deviceId: randomUUID() }],
    ['the keyboard', { source: 'manual', deviceId: null, deviceUser: undefined }],
  ])('keeps a reading from %s', async (_idea, origin) => {
    const { patient, pressure, withdraw } = await patientTakenForUserTwo();
    await log(patient, { ...pressure, ...origin });

    await withdraw();

    expect(await historyOf(patient, patient)).toHaveLength(1);
  });

  it('marks their alert, which stays open', async () => {
    const { clinic, patient, pressure, withdraw } = await patientTakenForUserTwo();
    await log(patient, { ...pressure, value: 195 });

    await withdraw();

    expect(await clinic.nurse.alertsOf(patient)).toMatchObject([
      { state: 'open', breaches: [{ value: 195, entryChange: 'deleted' }] },
    ]);
  });

  it('covers a reading that was still waiting on another phone', async () => {
    const { clinic, patient, pressure, withdraw } = await patientTakenForUserTwo();
    const waiting = await measurementRecords(patient, [{ ...pressure, value: 195 }]);
    await withdraw();

    await patient.sync(...waiting);

    expect(await historyOf(patient, patient)).toEqual([]);
    expect(await clinic.nurse.alertsOf(patient)).toEqual([]);
  });

  it('does not cover a reading that somebody saves afterwards', async () => {
    const { patient, pressure, withdraw } = await patientTakenForUserTwo();
    await withdraw();

    await log(patient, pressure);

    expect(await historyOf(patient, patient)).toHaveLength(1);
  });
});
