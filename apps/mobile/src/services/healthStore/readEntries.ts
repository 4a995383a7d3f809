import type { Measurement } from '@mendalong/shared/contracts/measurements';
import { STORED_DECIMALS } from '@mendalong/shared/readings/units';
import { addDays, datesFromTo, HOUR_MS } from '@mendalong/shared/rules/calendar';
import { sumsUpSamples } from '@mendalong/shared/rules/measurementChanges';
import { isOutOfRange, timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { roundTo } from '@mendalong/shared/rules/numbers';
import { calendarDateOf, startOfDay } from '#localization/localDates.ts';
import { contentId } from '../crypto/contentId';
import type { HealthStore, HealthStoreType, Period, Sample, SampledType } from './healthStore';
import { Leftovers } from './leftovers';
import { SampleSieve, type CountedSample } from './sampleSieve';
import { mayGoOn, sleepsFrom } from './sleeps';

const IMPORTED = {
  source: 'health_store',
  value2: null,
  end: null,
  quality: null,
  deviceId: null,
} as const;

interface Reach {
  enrolmentId: string;
  fromDate: string;
  now: number;
  /** What earlier imports found of this type. */
  known: Measurement[];
  canReadSleep: boolean;
}

/** What the store holds of one type, as entries. They have not been checked against the limits. */
export function readEntries(
  store: HealthStore,
  type: HealthStoreType,
  reach: Reach
): Promise<Measurement[]> {
  if (type === 'steps') return readSteps(store, reach);
  if (type === 'sleep') return readSleeps(store, reach);
  return readVitalSigns(store, type, reach);
}

async function readSteps(
  store: HealthStore,
  { enrolmentId, fromDate, now }: Reach
): Promise<Measurement[]> {
  const today = calendarDateOf(new Date(now));
  const entries: Measurement[] = [];
  for (const date of datesFromTo(fromDate, today)) {
    const value = await store.stepsDuring(wholeDays(date, date));
    if (value > 0) {
      const id = contentId(enrolmentId, 'steps', date);
      const start = startOfDay(date).toISOString();
      entries.push({ ...IMPORTED, id, type: 'steps', value, start, date });
    } else if ((await store.stepsDuring(wholeDays(date, today))) === 0) {
      // Health Connect limits calls, so stop once no day from here to today has any steps.
      break;
    }
  }
  return entries;
}

async function readSleeps(store: HealthStore, reach: Reach): Promise<Measurement[]> {
  const { enrolmentId, fromDate, now, known } = reach;
  return sleepsFrom(await timesAsleep(store, reach))
    .filter((sleep) => sleep.end <= now && !mayGoOn(sleep, now))
    .map((sleep): Measurement => ({
      ...IMPORTED,
      // A night grows at either end as more sources report it, and has to stay one entry.
      id:
        known.find((entry) => overlaps(entry, sleep))?.id ??
        contentId(enrolmentId, 'sleep', sleep.start),
      type: 'sleep',
      value: roundTo(sleep.asleepMs / HOUR_MS, STORED_DECIMALS),
      start: new Date(sleep.start).toISOString(),
      end: new Date(sleep.end).toISOString(),
      date: calendarDateOf(new Date(sleep.end)),
    }))
    .filter(({ date }) => date >= fromDate);
}

function timesAsleep(store: HealthStore, { fromDate, now }: Reach): Promise<Period[]> {
  // The sleep that ends on the first day began on the day before.
  return store.timesAsleep({ start: startOfDay(addDays(fromDate, -1)).getTime(), end: now });
}

async function readVitalSigns(
  store: HealthStore,
  type: SampledType,
  reach: Reach
): Promise<Measurement[]> {
  const { enrolmentId, fromDate, now, known, canReadSleep } = reach;
  // A watch reads low on an arm that is slept on, and limits on oxygen are meant for someone awake.
  const leftOut = type === 'oxygen' && canReadSleep ? await timesAsleep(store, reach) : [];
  const isWanted = ({ time, value }: Sample): boolean =>
    // Zero is how some sources write that nothing was measured.
    value > 0 && !leftOut.some(({ start, end }) => start <= time && time < end);
  // One entry a day is revised by each import, so that opening the app adds no row.
  const leftoversIdAt = (time: number): string =>
    contentId(enrolmentId, type, calendarDateOf(new Date(time)));
  // A sample that was an extreme in an earlier import has an entry, and must not count twice.
  const timesWithEntry = new Set(known.filter((entry) => !sumsUpSamples(entry)).map(timeMeasured));
  // Out-of-range samples have their own sieve, so that a glitch cannot displace a real extreme.
  const withinLimits = new SampleSieve();
  const outOfRange = new SampleSieve();
  const leftovers = new Leftovers();

  function sift(sample: Sample): void {
    for (const fallen of withinLimits.add(sample)) {
      if (!timesWithEntry.has(fallen.time)) leftovers.add(fallen);
    }
  }
  await store.readSamples(type, { start: startOfDay(fromDate).getTime(), end: now }, (samples) => {
    for (const sample of samples.filter(isWanted)) {
      if (isOutOfRange({ type, ...sample })) outOfRange.add(sample);
      else sift(sample);
    }
  });

  return [
    ...[...withinLimits.kept(), ...outOfRange.kept()].map((sample) =>
      entryOf(type, sample, contentId(enrolmentId, type, sample.time, sample.value, sample.value2))
    ),
    ...leftovers
      .latestOfEachDay()
      .map((sample) => entryOf(type, sample, leftoversIdAt(sample.time))),
  ].sort((first, second) => timeMeasured(first) - timeMeasured(second));
}

function entryOf(type: SampledType, sample: CountedSample, id: string): Measurement {
  const { time, value, value2, standsFor } = sample;
  return {
    ...IMPORTED,
    id,
    type,
    // A store's unit conversion can turn 120 into 120.00000000000001, which is above 120.
    value: roundTo(value, STORED_DECIMALS),
    value2: value2 === null ? null : roundTo(value2, STORED_DECIMALS),
    start: new Date(time).toISOString(),
    date: calendarDateOf(new Date(time)),
    standsFor,
  };
}

function wholeDays(first: string, last: string): Period {
  return { start: startOfDay(first).getTime(), end: startOfDay(addDays(last, 1)).getTime() };
}

function overlaps(entry: Measurement, { start, end }: Period): boolean {
  return Date.parse(entry.start) < end && start < timeMeasured(entry);
}
