import { Linking } from 'react-native';
import {
  aggregateRecord,
  DeviceType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  TemperatureMeasurementLocation,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import {
  HEALTH_STORE_TYPES,
  type Availability,
  type HealthStore,
  type Period,
  type Sample,
} from './healthStore';

const PLAY_STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

const RECORD_TYPES = {
  steps: 'Steps',
  sleep: 'SleepSession',
  heart_rate: 'HeartRate',
  blood_pressure: 'BloodPressure',
  weight: 'Weight',
  glucose: 'BloodGlucose',
  temperature: 'BodyTemperature',
  oxygen: 'OxygenSaturation',
} as const;

/** The library's constants leave this stage out. */
const AWAKE_IN_BED = 7;
const NOT_ASLEEP: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

/** The library's constants leave these two out as well. */
const WRIST = 9;
const WATCH = 1;
const ON_THE_SKIN: number[] = [
  TemperatureMeasurementLocation.FINGER,
  TemperatureMeasurementLocation.TOE,
  WRIST,
];
const WORN_DEVICES: number[] = [WATCH, DeviceType.TYPE_RING, DeviceType.TYPE_FITNESS_BAND];

type VitalRecord =
  | RecordResult<'HeartRate'>
  | RecordResult<'BloodPressure'>
  | RecordResult<'Weight'>
  | RecordResult<'BloodGlucose'>
  | RecordResult<'BodyTemperature'>
  | RecordResult<'OxygenSaturation'>;

export const nativeHealthStore: HealthStore = {
  name: 'healthConnect',
  // Health Connect shows an app the 30 days before it was granted access, counted to the minute.
  daysOfHistory: 29,
  availability,

  async askAccess() {
    await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType }))
    );
  },

  async readableTypes() {
    const granted = await getGrantedPermissions();
    return HEALTH_STORE_TYPES.filter((type) =>
      granted.some(({ recordType }) => recordType === RECORD_TYPES[type])
    );
  },

  async stepsDuring(period) {
    const total = await aggregateRecord({ recordType: RECORD_TYPES.steps, ...during(period) });
    return total.COUNT_TOTAL;
  },

  async timesAsleep(period) {
    const times: Period[] = [];
    await readPages(RECORD_TYPES.sleep, period, (sessions) =>
      times.push(...sessions.flatMap(timesAsleepIn))
    );
    return times;
  },

  readSamples(type, period, onPage) {
    const take = (records: VitalRecord[]): void => onPage(records.flatMap(samplesIn));
    switch (type) {
      case 'heart_rate':
        return readPages(RECORD_TYPES.heart_rate, period, take);
      case 'blood_pressure':
        return readPages(RECORD_TYPES.blood_pressure, period, take);
      case 'weight':
        return readPages(RECORD_TYPES.weight, period, take);
      case 'glucose':
        return readPages(RECORD_TYPES.glucose, period, take);
      case 'temperature':
        return readPages(RECORD_TYPES.temperature, period, take);
      case 'oxygen':
        return readPages(RECORD_TYPES.oxygen, period, take);
    }
  },

  async openSettings() {
    if ((await availability()) === 'available') openHealthConnectSettings();
    else await Linking.openURL(PLAY_STORE_PAGE);
  },
};

async function availability(): Promise<Availability> {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      await initialize();
      return 'available';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'needsUpdate';
    default:
      return 'unavailable';
  }
}

function during({ start, end }: Period): Pick<ReadRecordsOptions, 'timeRangeFilter'> {
  const startTime = new Date(start).toISOString();
  const endTime = new Date(end).toISOString();
  return { timeRangeFilter: { operator: 'between', startTime, endTime } };
}

async function readPages<Type extends RecordType>(
  recordType: Type,
  period: Period,
  onPage: (records: RecordResult<Type>[]) => void
): Promise<void> {
  let page = await readRecords(recordType, during(period));
  onPage(page.records);
  while (page.pageToken) {
    page = await readRecords(recordType, { ...during(period), pageToken: page.pageToken });
    onPage(page.records);
  }
}

/** A source that records no stages counts the whole session as sleep. */
function timesAsleepIn(session: RecordResult<'SleepSession'>): Period[] {
  const { stages = [] } = session;
  const asleep =
    stages.length === 0 ? [session] : stages.filter(({ stage }) => !NOT_ASLEEP.includes(stage));
  return asleep.map(({ startTime, endTime }) => ({
    start: Date.parse(startTime),
    end: Date.parse(endTime),
  }));
}

function samplesIn(record: VitalRecord): Sample[] {
  if ('samples' in record) {
    return record.samples.map(({ time, beatsPerMinute }) => sampleAt(time, beatsPerMinute));
  }
  if ('weight' in record) return [sampleAt(record.time, record.weight.inKilograms)];
  if ('level' in record) return [sampleAt(record.time, record.level.inMilligramsPerDeciliter)];
  if ('percentage' in record) return [sampleAt(record.time, Math.round(record.percentage))];
  if ('temperature' in record) {
    return isOfSkin(record) ? [] : [sampleAt(record.time, record.temperature.inCelsius)];
  }
  const { time, systolic, diastolic } = record;
  return [sampleAt(time, systolic.inMillimetersOfMercury, diastolic.inMillimetersOfMercury)];
}

function isOfSkin({ measurementLocation, metadata }: RecordResult<'BodyTemperature'>): boolean {
  return (
    ON_THE_SKIN.some((location) => location === measurementLocation) ||
    WORN_DEVICES.includes(metadata?.device?.type ?? DeviceType.TYPE_UNKNOWN)
  );
}

function sampleAt(instant: string, value: number, value2: number | null = null): Sample {
  return { time: Date.parse(instant), value, value2 };
}
