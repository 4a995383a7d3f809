import {
  measurementTypeSchema,
  type MeasurementType,
} from '@mendalong/shared/contracts/measurements';
import { isOnePerDay, isVitalSign } from '@mendalong/shared/readings/catalogue';
import { addDays, DAY_MS } from '@mendalong/shared/rules/calendar';
import {
  isByPerson,
  isSameReading,
  type Revision,
} from '@mendalong/shared/rules/measurementChanges';
import { replacedIds } from '@mendalong/shared/rules/replacedEntries';
import { CLOCK_GAP_MS } from '@mendalong/shared/rules/sameMeasurement';
import { withArrivals } from '@mendalong/shared/rules/withArrivals';
import type { MeasurementRow, Neighbourhood, SignedRevision } from './measurements.repository';

/** What a batch of changes does to the stored entries. */
export interface Settlement {
  rows: MeasurementRow[];
  /** Stored entries that a person has edited or deleted. */
  corrections: Revision[];
  /** New and changed entries, and one entry from each other day whose total changed. */
  toJudge: Revision[];
  /** The entries that are new, or whose reading is not what it was. */
  altered: Revision[];
  /** Those of them that were stored already, as they were. */
  former: Revision[];
  /** The stored form of each changed entry that has left its day's total for another day. */
  elsewhere: Revision[];
}

/** Takes the stored entries that the arrivals name, and those of their `neighbourhoods`. */
export function settle(stored: SignedRevision[], arrivals: SignedRevision[]): Settlement {
  const standing = withArrivals(stored, arrivals);
  const before = new Map(stored.map((entry) => [entry.id, entry]));
  const changes = standing.filter((entry) => entry !== before.get(entry.id));
  const news = changes.filter((change) => isNews(change, before.get(change.id)));
  const altered = changes.filter((change) => differs(change, before.get(change.id)));
  const earlierFormsOf = (entries: Revision[]): Revision[] =>
    entries.flatMap(({ id }) => before.get(id) ?? []);

  const wasReplaced = replacedIds(stored.filter(isLive));
  const replaced = replacedIds(standing.filter(isLive));
  const recounted = standing.filter(({ id }) => replaced.has(id) !== wasReplaced.has(id));
  const counts = (entry: Revision): boolean => isLive(entry) && !replaced.has(entry.id);

  const countedNews = news.filter(counts);
  const otherDays = daysOf([
    ...earlierFormsOf([...news, ...recounted]).filter(({ id }) => !wasReplaced.has(id)),
    ...recounted.filter(counts),
  ]);
  for (const entry of countedNews) otherDays.delete(dayOf(entry));
  const oneOfEachDay = new Map(standing.filter(counts).map((entry) => [dayOf(entry), entry]));
  const arrivalDays = daysOf(arrivals);

  return {
    rows: [...new Set([...changes, ...recounted])].map((entry) => ({
      ...entry,
      isReplaced: replaced.has(entry.id),
    })),
    corrections: news.filter((change) => before.has(change.id) && isByPerson(change)),
    toJudge: [...countedNews, ...[...otherDays].flatMap((day) => oneOfEachDay.get(day) ?? [])],
    altered,
    former: earlierFormsOf(altered).filter(isLive),
    elsewhere: earlierFormsOf(changes).filter(
      (entry) => !isVitalSign(entry.type) && !arrivalDays.has(dayOf(entry))
    ),
  };
}

/** The ranges of time in which a stored entry may duplicate one of these, or replace it. */
export function neighbourhoods(entries: Revision[]): Neighbourhood[] {
  const withNeighbours = entries.filter(
    ({ type, source }) => !isVitalSign(type) || source !== 'manual'
  );
  return measurementTypeSchema.options.flatMap((type) => {
    const ofType = withNeighbours.filter((entry) => entry.type === type);
    const dates = ofType.map(({ date }) => date).sort();
    const [first, last] = [dates[0], dates.at(-1)];
    if (!first || !last) return [];
    const starts = ofType.map(({ start }) => Date.parse(start));
    const { days, ms } = reachOf(type);
    return {
      type,
      first: addDays(first, -days),
      last: addDays(last, days),
      since: new Date(starts.reduce((one, other) => Math.min(one, other)) - ms),
      until: new Date(starts.reduce((one, other) => Math.max(one, other)) + ms),
    };
  });
}

/** How far a neighbour's date, and its start, can be from an entry's own. */
function reachOf(type: MeasurementType): { days: number; ms: number } {
  if (isVitalSign(type)) return { days: 1, ms: CLOCK_GAP_MS };
  // A sleep can overlap one of the next date, which may be replaced by one of the date after.
  return { days: type === 'sleep' ? 2 : 0, ms: 3 * DAY_MS };
}

function isNews(change: Revision, before: Revision | undefined): boolean {
  // An imported total may be the same as when it last came, but its day may have ended since.
  if (isOnePerDay(change.type) && !isByPerson(change)) return true;
  // The built-in limits ignore a pulse from a health store, but not the same one from a device.
  if (change.source === 'device' && before?.source === 'health_store') return true;
  return differs(change, before);
}

function differs(change: Revision, before: Revision | undefined): boolean {
  return !before || before.isDeleted !== change.isDeleted || !isSameReading(before, change);
}

function isLive({ isDeleted }: Revision): boolean {
  return !isDeleted;
}

/** The daily totals to which these entries belong. A vital sign belongs to none. */
function daysOf(entries: Revision[]): Set<string> {
  return new Set(entries.filter(({ type }) => !isVitalSign(type)).map(dayOf));
}

function dayOf({ type, date }: Revision): string {
  return `${type} ${date}`;
}
