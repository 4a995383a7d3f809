import * as library from '@kingstinct/react-native-healthkit';
import { nativeHealthStore as store } from './nativeHealthStore.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const period = { start: Date.parse('2027-03-01T05:00Z'), end: Date.parse('2027-03-02T05:00Z') };
const at = (hour) => new Date(Date.UTC(2027, 2, 1, hour));

beforeEach(() => jest.resetAllMocks());

async function samplesOf(type) {
  const samples = [];
  await store.readSamples(type, period, (page) => samples.push(...page));
  return samples;
}

function holdPages(...pages) {
  library.queryQuantitySamplesWithAnchor.mockImplementation(
    async (_identifier, { anchor = '0' }) => ({
      samples: [],
      deletedSamples: [],
      ...pages[anchor],
      newAnchor: String(Number(anchor) + 1),
    })
  );
}

it('asks only to read, and for no correlation', async () => {
  await store.askAccess();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: Array(9).fill(expect.stringMatching(/^HK(Quantity|Category)/)),
  });
});

it('lists only the types that the user has been asked about', async () => {
  library.getRequestStatusForAuthorization.mockImplementation(async ({ toRead }) =>
    toRead.includes('HKQuantityTypeIdentifierBodyMass') ? 2 : 1
  );

  expect(await store.readableTypes()).toEqual(['weight']);
});

it('takes the store’s own total of steps, as a whole number', async () => {
  library.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity: { quantity: 4199.7 } });

  expect(await store.stepsDuring(period)).toBe(4200);
});

it('counts neither time in bed nor time awake as sleep', async () => {
  library.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map((value) => ({ value, startDate: at(value), endDate: at(value + 1) }))
  );

  const times = await store.timesAsleep(period);

  expect(times.map(({ start }) => new Date(start).getUTCHours())).toEqual([1, 3, 4, 5]);
});

it.each([
  ['heart_rate', 'count/min'],
  ['weight', 'kg'],
  ['glucose', 'mg/dL'],
  ['temperature', 'degC'],
])('asks for %s in %s', async (type, unit) => {
  holdPages();

  await samplesOf(type);

  expect(library.queryQuantitySamplesWithAnchor.mock.lastCall[1].unit).toBe(unit);
});

it('reads every page, also past one of deletions alone', async () => {
  holdPages(
    { samples: [{ startDate: at(8), quantity: 70 }] },
    { deletedSamples: [{ uuid: 'gone' }] },
    { samples: [{ startDate: at(9), quantity: 140 }] }
  );

  expect(await samplesOf('heart_rate')).toMatchObject([{ value: 70 }, { value: 140 }]);
});

it('pairs each top number with the bottom number of the same moment', async () => {
  const pressure = (hour, quantity) => ({ startDate: at(hour), quantity });
  library.queryQuantitySamples.mockImplementation(async (identifier) =>
    identifier.endsWith('Systolic')
      ? [pressure(7, 110), pressure(8, 122), pressure(9, 168)]
      : [pressure(9, 101), pressure(8, 80)]
  );

  expect(await samplesOf('blood_pressure')).toMatchObject([
    { value: 122, value2: 80 },
    { value: 168, value2: 101 },
  ]);
});

it('Oxygen of 97% arrives as 0.97: reads it as 97', async () => {
  holdPages({ samples: [{ startDate: at(12), quantity: 0.97 }] });

  expect(await samplesOf('oxygen')).toMatchObject([{ value: 97 }]);
});

it('leaves out a temperature that was taken on a finger', async () => {
  const taken = (quantity, location) => ({
    startDate: at(12),
    quantity,
    metadata: { HKBodyTemperatureSensorLocation: location },
  });
  const { finger, mouth } = library.BodyTemperatureSensorLocation;
  holdPages({ samples: [taken(33.8, finger), taken(37.2, mouth)] });

  expect(await samplesOf('temperature')).toMatchObject([{ value: 37.2 }]);
});
