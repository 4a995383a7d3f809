import * as library from 'react-native-health-connect';
import { nativeHealthStore as store } from './nativeHealthStore.android';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const period = { start: Date.parse('2027-03-01T05:00Z'), end: Date.parse('2027-03-02T05:00Z') };
const time = '2027-03-01T12:00:00Z';

beforeEach(() => jest.resetAllMocks());

async function samplesOf(type) {
  const samples = [];
  await store.readSamples(type, period, (page) => samples.push(...page));
  return samples;
}

it('asks only to read', async () => {
  await store.askAccess();

  const [permissions] = library.requestPermission.mock.lastCall;
  expect(permissions.map(({ accessType }) => accessType)).toEqual(Array(8).fill('read'));
});

it('lists only the types that were granted', async () => {
  library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Weight' }]);

  expect(await store.readableTypes()).toEqual(['weight']);
});

it('says when Health Connect has to be installed or updated', async () => {
  library.getSdkStatus.mockResolvedValue(2);

  expect(await store.availability()).toBe('needsUpdate');
});

it('Steps counted twice: takes the store’s total, not the sum of phone and watch', async () => {
  library.readRecords.mockResolvedValue({ records: [{ count: 4000 }, { count: 4200 }] });
  library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 4200 });

  expect(await store.stepsDuring(period)).toBe(4200);
});

it('Only the first page is read: reads the last of 1,200 heart-rate records', async () => {
  const beat = (beatsPerMinute) => ({ samples: [{ time, beatsPerMinute }] });
  library.readRecords.mockImplementation(async (_type, { pageToken }) =>
    pageToken === 'second'
      ? { records: [...Array(199).fill(beat(70)), beat(140)], pageToken: '' }
      : { records: Array(1000).fill(beat(70)), pageToken: 'second' }
  );

  expect((await samplesOf('heart_rate'))[1199].value).toBe(140);
});

it.each([
  ['weight', { weight: { inKilograms: 70, inPounds: 154.3 } }, { value: 70 }],
  [
    'glucose',
    { level: { inMilligramsPerDeciliter: 99, inMillimolesPerLiter: 5.5 } },
    { value: 99 },
  ],
  [
    'blood_pressure',
    { systolic: { inMillimetersOfMercury: 128 }, diastolic: { inMillimetersOfMercury: 82 } },
    { value: 128, value2: 82 },
  ],
  ['temperature', { temperature: { inCelsius: 37, inFahrenheit: 98.6 } }, { value: 37 }],
  ['oxygen', { percentage: 97 }, { value: 97 }],
])('reads %s in the stored unit', async (type, record, sample) => {
  library.readRecords.mockResolvedValue({ records: [{ time, ...record }] });

  expect(await samplesOf(type)).toMatchObject([sample]);
});

describe('a sleep session', () => {
  const hours = (from, to) => ({
    startTime: `2027-03-01T0${from}:00:00Z`,
    endTime: `2027-03-01T0${to}:00:00Z`,
  });

  async function hoursAsleep(stages) {
    library.readRecords.mockResolvedValue({ records: [{ ...hours(5, 9), stages }] });
    return (await store.timesAsleep(period)).map(({ start, end }) => (end - start) / 3_600_000);
  }

  it.each([1, 3, 7])('leaves out the waking stage %i', async (stage) => {
    expect(
      await hoursAsleep([
        { ...hours(5, 6), stage },
        { ...hours(6, 9), stage: 4 },
      ])
    ).toEqual([3]);
  });

  it('counts whole when it has no stages', async () => {
    expect(await hoursAsleep([])).toEqual([4]);
  });
});

it.each([
  ['on the wrist', { measurementLocation: 9 }],
  ['by a ring', { measurementLocation: 0, metadata: { device: { type: 4 } } }],
])('leaves out a temperature that was taken %s', async (_where, origin) => {
  library.readRecords.mockResolvedValue({
    records: [{ time, temperature: { inCelsius: 33.8 }, ...origin }],
  });

  expect(await samplesOf('temperature')).toEqual([]);
});
