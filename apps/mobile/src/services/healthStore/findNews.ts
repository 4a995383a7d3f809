import type { Measurement, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import { addDays } from '@mendalong/shared/rules/calendar';
import { isSameReading } from '@mendalong/shared/rules/measurementChanges';
import {
  isOutOfRange,
  measurementFault,
  timeMeasured,
} from '@mendalong/shared/rules/measurementLimits';
import { calendarDateOf } from '#localization/localDates.ts';
import type { HealthStore, HealthStoreType } from './healthStore';
import { readEntries } from './readEntries';

/** A watch may hand its data over days late. Heart rate is too bulky to read a week of each time. */
const DAYS_READ_AGAIN = { heartRate: 2, others: 7 };

interface Search {
  enrolmentId: string;
  firstDate: string;
  types: HealthStoreType[];
  /** As the last search returned it. `changedAt` is when an entry was found. */
  known: SavedMeasurement[];
  now: number;
}

interface Findings {
  /** New or changed entries. A vital sign among them may be outside the limits. */
  news: SavedMeasurement[];
  /** Everything found so far that the next search will come across again. */
  known: SavedMeasurement[];
  /** False if a type could not be read. The next search covers its days. */
  isComplete: boolean;
}

export async function findNews(store: HealthStore, search: Search): Promise<Findings> {
  const results = await Promise.allSettled(
    search.types.map((type) => newsOfType(store, type, search))
  );
  const changedAt = new Date(search.now).toISOString();
  const news = results
    .flatMap((result) => (result.status === 'fulfilled' ? result.value : []))
    .map((entry) => ({ ...entry, changedAt }));

  return {
    news,
    known: stillInReach(lastOfEachId([...search.known, ...news])),
    isComplete: results.every(({ status }) => status === 'fulfilled'),
  };
}

export function latestOfEachType<Entry extends Measurement>(entries: Entry[]): Entry[] {
  const oldestFirst = [...entries].sort(
    (first, second) => timeMeasured(first) - timeMeasured(second)
  );
  return [...new Map(oldestFirst.map((entry) => [entry.type, entry])).values()];
}

async function newsOfType(
  store: HealthStore,
  type: HealthStoreType,
  search: Search
): Promise<Measurement[]> {
  const { enrolmentId, firstDate, now } = search;
  const today = calendarDateOf(new Date(now));
  const known = search.known.filter((entry) => entry.type === type);

  const bounds = latestOfEachType(known).map(readAgainFrom);
  if (store.daysOfHistory !== null) bounds.push(addDays(today, -store.daysOfHistory));
  const fromDate = bounds.reduce((latest, date) => (date > latest ? date : latest), firstDate);
  if (fromDate > today) return [];

  const canReadSleep = search.types.includes('sleep');
  const entries = await readEntries(store, type, {
    enrolmentId,
    fromDate,
    now,
    known,
    canReadSleep,
  });
  const knownById = new Map(known.map((entry) => [entry.id, entry]));
  return lastOfEachId(entries)
    .filter((entry) => measurementFault(entry) === null || isOutOfRange(entry))
    .filter((entry) => isNews(entry, knownById.get(entry.id), today));
}

function isNews(entry: Measurement, before: SavedMeasurement | undefined, today: string): boolean {
  if (!before || !isSameReading(entry, before)) return true;
  if ((entry.standsFor?.count ?? 1) !== (before.standsFor?.count ?? 1)) return true;
  // The server can judge a day's steps as too few only if they arrive when that day is over.
  const wasStillCounting = calendarDateOf(new Date(before.changedAt)) <= entry.date;
  return entry.type === 'steps' && wasStillCounting && entry.date < today;
}

function readAgainFrom(latest: Measurement): string {
  const days = latest.type === 'heart_rate' ? DAYS_READ_AGAIN.heartRate : DAYS_READ_AGAIN.others;
  return addDays(latest.date, -days);
}

function stillInReach(entries: SavedMeasurement[]): SavedMeasurement[] {
  return latestOfEachType(entries).flatMap((latest) => {
    const fromDate = readAgainFrom(latest);
    return entries.filter(({ type, date }) => type === latest.type && date >= fromDate);
  });
}

function lastOfEachId<Entry extends Measurement>(entries: Entry[]): Entry[] {
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
