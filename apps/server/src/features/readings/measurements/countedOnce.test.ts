import { beforeEach, describe, expect, it } from 'vitest';
import { historyOf, log, progressOf, revise } from '#dev/people/readings';
import { openClinic } from '#dev/testing/clinic';
import { pathwayWatching } from '#dev/testing/readingRules';
import { serverForTests } from '#dev/testing/serverForTests';

const server = serverForTests();
const shortSleepRule = {
  id: crypto.randomUUID(),
  watch: { kind: 'reading', field: 'sleep' },
  operator: 'lt',
  threshold: 4,
  severity: 'low',
  advice: '',
};
let clinic, patient;

beforeEach(async () => {
  clinic = await openClinic(server, { pathway: pathwayWatching(shortSleepRule) });
  patient = await clinic.patient();
});

const history = () => historyOf(clinic.nurse, patient);
const alerts = () => clinic.nurse.alertsOf(patient);

async function totals(field) {
  const points = (await progressOf(patient)).readings[field] ?? [];
  return Object.fromEntries(points.map(({ date, last }) => [date, last]));
}

const pressure = { type: 'blood_pressure', value2: 100 };
const byBluetooth = { ...pressure, source: 'device', value: 189.8, start: '2027-03-01T04:58:00Z' };
const byStore = { ...pressure, source: 'health_store', value: 190, start: '2027-03-01T05:01:00Z' };

describe.each([
  ['Bluetooth, then the health store', byBluetooth, byStore],
  ['the health store, then Bluetooth', byStore, byBluetooth],
])('a reading at midnight that comes by %s,', (_order, one, other) => {
  let first;
  beforeEach(async () => {
    [first] = await log(patient, one);
  });

  it('is listed once, as the device gave it', async () => {
    await log(patient, other);

    expect(await history()).toMatchObject([{ id: first.id, source: 'device', value: 189.8 }]);
  });

  it('is charted once', async () => {
    await log(patient, other);

    expect((await progressOf(patient)).readings.systolic).toMatchObject([{ count: 1 }]);
  });

  it('breaches a rule once', async () => {
    await log(patient, other);

    expect(await alerts()).toMatchObject([{ breaches: [{ entryChange: null }] }]);
  });

  it('stays deleted when its twin comes later', async () => {
    await revise(patient, first, { isDeleted: true });

    await log(patient, other);

    expect(await history()).toEqual([]);
  });

  it('stays as it was edited when its twin comes later', async () => {
    const edit = { source: 'manual', value: 140, date: '2027-02-20' };
    await revise(patient, first, { ...edit, start: '2027-02-20T15:00:00Z' });

    await log(patient, other);

    expect(await history()).toMatchObject([edit]);
  });

  it('is deleted by a phone that knows only its twin', async () => {
    const [twin] = await log(patient, other);

    await revise(patient, twin, { isDeleted: true });

    expect(await history()).toEqual([]);
    expect(await alerts()).toMatchObject([{ breaches: [{ entryChange: 'deleted' }] }]);
  });

  it('is edited by a phone that knows only its twin', async () => {
    const [twin] = await log(patient, other);

    await revise(patient, twin, { source: 'manual', value: 140 });

    expect(await history()).toMatchObject([{ value: 140 }]);
  });
});

it('keeps a carer’s correction, sent with its reading, when the patient’s phone imports the twin', async () => {
  const carer = await clinic.carer(patient, { canCompleteTasks: true });
  const id = crypto.randomUUID();
  await log(carer, { ...byBluetooth, id }, { ...byBluetooth, id, source: 'manual', value: 140 });

  await log(patient, byStore);

  expect(await history()).toMatchObject([{ value: 140, carerName: carer.name }]);
});

it('judges a device’s pulse by the built-in limits, though the health store brought it first', async () => {
  await log(patient, { type: 'heart_rate', value: 150, source: 'health_store' });

  await log(patient, { type: 'heart_rate', value: 150, source: 'device' });

  expect(await alerts()).toMatchObject([{ breaches: [{ value: 150 }] }]);
});

it('leaves another patient’s reading alone, though its twin has the same id', async () => {
  const [, twin] = await log(patient, byBluetooth, byStore);
  const other = await clinic.patient();

  await log(other, { ...byStore, id: twin.id, isDeleted: true });

  expect(await history()).toHaveLength(1);
});

const night = {
  type: 'sleep',
  value: 9,
  start: '2027-03-01T03:00:00Z',
  end: '2027-03-01T12:00:00Z',
};

describe('an imported stretch that ended before midnight', () => {
  const stretch = { ...night, source: 'health_store', value: 1.5, end: '2027-03-01T04:30:00Z' };

  it('is replaced by the typed night', async () => {
    await log(patient, stretch);

    await log(patient, night);

    expect(await totals('sleep')).toEqual({ '2027-03-01': 9 });
  });

  it('is neither counted nor judged when it comes after the typed night', async () => {
    await log(patient, night);

    await log(patient, stretch);

    expect(await totals('sleep')).toEqual({ '2027-03-01': 9 });
    expect(await alerts()).toEqual([]);
  });

  it('counts again, and is judged, when the typed night is deleted', async () => {
    const [typed] = await log(patient, night, stretch);

    await revise(patient, typed, { isDeleted: true });

    expect(await totals('sleep')).toEqual({ '2027-02-28': 1.5 });
    expect(await alerts()).toMatchObject([{ breaches: [{ value: 1.5 }] }]);
  });

  it('counts again when the typed night is moved to another week', async () => {
    const [typed] = await log(patient, night, stretch);

    await revise(patient, typed, {
      start: '2027-02-20T03:00:00Z',
      end: '2027-02-20T12:00:00Z',
      date: '2027-02-20',
    });

    expect(await totals('sleep')).toEqual({ '2027-02-20': 9, '2027-02-28': 1.5 });
  });
});

describe('an imported night that comes again under a new id', () => {
  const imported = { ...night, source: 'health_store' };
  const grown = { ...imported, value: 9.5, start: '2027-03-01T02:30:00Z' };

  it('is stored once', async () => {
    await log(patient, imported);

    await log(patient, grown);

    expect(await history()).toMatchObject([{ value: 9.5 }]);
  });

  it('stays deleted', async () => {
    const [first] = await log(patient, imported);
    await revise(patient, first, { isDeleted: true });

    await log(patient, grown);

    expect(await history()).toEqual([]);
  });
});

it('goes back to the imported steps when the typed ones are deleted', async () => {
  await log(patient, { type: 'steps', value: 4200, source: 'health_store' });
  const [typed] = await log(patient, { type: 'steps', value: 5000 });

  await revise(patient, typed, { isDeleted: true });

  expect(await totals('steps')).toEqual({ '2027-03-01': 4200 });
});
