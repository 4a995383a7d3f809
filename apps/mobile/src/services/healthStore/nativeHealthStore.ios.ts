import {
  AuthorizationRequestStatus,
  BodyTemperatureSensorLocation,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryStatisticsForQuantity,
  requestAuthorization,
  type FilterForSamples,
  type QuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { HEALTH_STORE_TYPES, type HealthStore, type Period, type Sample } from './healthStore';

const PAGE_SIZE = 1000;

// Asking for blood pressure as a correlation, rather than as its two numbers, crashes the app.
const IDENTIFIERS = {
  steps: ['HKQuantityTypeIdentifierStepCount'],
  sleep: ['HKCategoryTypeIdentifierSleepAnalysis'],
  heart_rate: ['HKQuantityTypeIdentifierHeartRate'],
  blood_pressure: [
    'HKQuantityTypeIdentifierBloodPressureSystolic',
    'HKQuantityTypeIdentifierBloodPressureDiastolic',
  ],
  weight: ['HKQuantityTypeIdentifierBodyMass'],
  glucose: ['HKQuantityTypeIdentifierBloodGlucose'],
  temperature: ['HKQuantityTypeIdentifierBodyTemperature'],
  oxygen: ['HKQuantityTypeIdentifierOxygenSaturation'],
} as const;

/** With no unit, HealthKit answers in whichever the user prefers. */
const UNITS = {
  heart_rate: 'count/min',
  weight: 'kg',
  glucose: 'mg/dL',
  temperature: 'degC',
  oxygen: '%',
} as const;

const NOT_ASLEEP = [CategoryValueSleepAnalysis.inBed, CategoryValueSleepAnalysis.awake];

const ON_THE_SKIN = [BodyTemperatureSensorLocation.finger, BodyTemperatureSensorLocation.toe];

export const nativeHealthStore: HealthStore = {
  name: 'appleHealth',
  daysOfHistory: null,

  async availability() {
    return (await isHealthDataAvailableAsync()) ? 'available' : 'unavailable';
  },

  async askAccess() {
    await requestAuthorization({ toRead: Object.values(IDENTIFIERS).flat() });
  },

  // Querying a type that the user has not been asked about can crash the app.
  async readableTypes() {
    const types = HEALTH_STORE_TYPES;
    const statuses = await Promise.all(
      types.map((type) => getRequestStatusForAuthorization({ toRead: IDENTIFIERS[type] }))
    );
    return types.filter(
      (_type, index) => statuses[index] === AuthorizationRequestStatus.unnecessary
    );
  },

  async stepsDuring(period) {
    const { sumQuantity } = await queryStatisticsForQuantity(
      IDENTIFIERS.steps[0],
      ['cumulativeSum'],
      { filter: startingIn(period), unit: 'count' }
    );
    // Merging a phone's steps with a watch's leaves fractions.
    return Math.round(sumQuantity?.quantity ?? 0);
  },

  async timesAsleep(period) {
    const samples = await queryCategorySamples(IDENTIFIERS.sleep[0], {
      filter: startingIn(period),
      limit: 0,
    });
    return samples
      .filter(({ value }) => !NOT_ASLEEP.includes(value))
      .map(({ startDate, endDate }) => ({ start: startDate.getTime(), end: endDate.getTime() }));
  },

  async readSamples(type, period, onPage) {
    if (type === 'blood_pressure') return onPage(await pressuresDuring(period));

    const query = { filter: startingIn(period), unit: UNITS[type], limit: PAGE_SIZE };
    const [identifier] = IDENTIFIERS[type];
    let page = await queryQuantitySamplesWithAnchor(identifier, query);
    // Deleted samples count towards a page, so one that has only those is not the last.
    while (page.samples.length + page.deletedSamples.length > 0) {
      onPage(
        page.samples
          .filter((sample) => !isOfSkin(sample))
          .map(({ startDate, quantity }) => ({
            time: startDate.getTime(),
            // HealthKit's percentages run from 0 to 1.
            value: type === 'oxygen' ? Math.round(quantity * 100) : quantity,
            value2: null,
          }))
      );
      page = await queryQuantitySamplesWithAnchor(identifier, { ...query, anchor: page.newAnchor });
    }
  },

  openSettings: () => Linking.openSettings(),
};

function isOfSkin({ metadata }: QuantitySample): boolean {
  return ON_THE_SKIN.some((location) => location === metadata?.HKBodyTemperatureSensorLocation);
}

/** Without the strict start, a walk across midnight would count on both days. */
function startingIn({ start, end }: Period): FilterForSamples {
  return { date: { startDate: new Date(start), endDate: new Date(end), strictStartDate: true } };
}

/** The numbers are paired by time, because the library's query for pairs takes no unit. */
async function pressuresDuring(period: Period): Promise<Sample[]> {
  const query = { filter: startingIn(period), unit: 'mmHg', limit: 0 } as const;
  const [systolic, diastolic] = IDENTIFIERS.blood_pressure;
  const tops = await queryQuantitySamples(systolic, query);
  const unpaired = new Set(await queryQuantitySamples(diastolic, query));

  return tops.flatMap((top) => {
    const time = top.startDate.getTime();
    const bottom = [...unpaired].find(({ startDate }) => startDate.getTime() === time);
    if (!bottom) return [];
    unpaired.delete(bottom);
    return { time, value: top.quantity, value2: bottom.quantity };
  });
}
