import type { AlertRule, Watch } from '../contracts/alertRules';
import type { SavedMeasurement } from '../contracts/measurements';
import { typeOfField } from '../readings/catalogue';
import { STORED_DECIMALS } from '../readings/units';
import { isBreachedBy, sideOf, type Breach } from './breaches';
import { isBuiltInLimit, isIgnoredByBuiltInLimits } from './builtInLimits';
import { addDays } from './calendar';
import { firstWhere } from './firstWhere';
import { timeMeasured } from './measurementLimits';
import { roundTo } from './numbers';
import { isPartOfRunningTotal, readingsOf, watchesDayTotal, type Reading } from './readings';
import { alertingPartOf, needsRun, runsIn } from './runs';

/** Across time zones, a later reading can count on an earlier date. */
const MOST_DAYS_OUT_OF_ORDER = 2;

/** A reading, its distance from the target, or its rise or fall from the `baseline` entry. */
interface Watched {
  /** Null where a rise has no earlier reading to be counted from. */
  value: number | null;
  entry: SavedMeasurement;
  baseline: SavedMeasurement | null;
}

export type ReadingBreach = Breach & Watched;

interface Judged {
  /** The changed entries and the patient's others around them. None is deleted. */
  entries: SavedMeasurement[];
  changedIds: Set<string>;
  /** Edited and deleted entries, as they were before. */
  former?: SavedMeasurement[];
  today: string;
}

/**
 * The breaches that changed entries cause. A changed entry also counts as the baseline of a rise,
 * because an entry that arrives late can show that a reading already stored was a rise.
 */
export function readingBreaches(rules: AlertRule[], judged: Judged): ReadingBreach[] {
  return rules.flatMap((rule) =>
    alertingReadings(rule, judged)
      .filter(({ entry }) => !(isBuiltInLimit(rule) && isIgnoredByBuiltInLimits(entry)))
      .map((watched) => ({ ...watched, rule, valueLabel: null, subject: null }))
  );
}

function alertingReadings(rule: AlertRule, judged: Judged): Watched[] {
  const { entries, changedIds, former = [], today } = judged;
  const isChanged = ({ entry, baseline }: Watched): boolean =>
    changedIds.has(entry.id) || (baseline !== null && changedIds.has(baseline.id));
  const isBreach = (watched: Watched): boolean => breaksRuleBy(today, rule, watched);
  // Taking a good reading from between two bad ones makes a run of them.
  const formerTimes = needsRun(rule) ? timesWatched(rule, former) : [];
  const followsFormer = ({ entry }: Watched, before: Watched | undefined): boolean =>
    before !== undefined && isAnyBetween(formerTimes, before.entry, entry);

  return runsIn(watchedReadings(rule, entries, changedIds), isBreach).flatMap((run) =>
    alertingPartOf(
      run,
      rule,
      (watched, position) => isChanged(watched) || followsFormer(watched, run[position - 1])
    )
  );
}

export function breaksRule(rule: AlertRule, { value }: Watched): boolean {
  return value !== null && isBreachedBy(rule, value);
}

/** As `breaksRule`, but a total that waits for the end of its day breaks nothing until then. */
export function breaksRuleBy(today: string, rule: AlertRule, watched: Watched): boolean {
  const { entry } = watched;
  const isStillGrowing = isPartOfRunningTotal(entry) && entry.date >= today;
  return breaksRule(rule, watched) && !(isStillGrowing && waitsForEndOfDay(rule));
}

/** A total that is still growing can be too much already, but cannot yet be too little. */
export function waitsForEndOfDay(rule: AlertRule): boolean {
  const growingSide = isDownwards(rule.watch) ? 'low' : 'high';
  return watchesDayTotal(rule.watch) && sideOf(rule) !== growingSide;
}

/** The reading that lies this far from a target. */
export function readingAt(distance: number, watch: Watch, target: number): number {
  return roundTo(isDownwards(watch) ? target - distance : target + distance, STORED_DECIMALS);
}

function isDownwards(watch: Watch): boolean {
  return 'direction' in watch && watch.direction === 'down';
}

/** What the rule compares with its threshold, oldest first. A day's total is listed once. */
export function watchedReadings(
  { watch, target }: AlertRule,
  entries: SavedMeasurement[],
  changedIds = new Set<string>()
): Watched[] {
  if (!('field' in watch)) return [];
  const all = readingsOf(watch.field, entries);
  const readings = watchesDayTotal(watch) ? oneForEachDay(all, changedIds) : all;
  // A fall is a rise of the negated readings.
  const sign = isDownwards(watch) ? -1 : 1;

  switch (watch.kind) {
    case 'reading':
      return readings.map((reading) => ({ ...reading, baseline: null }));
    case 'rise':
      return risesWithin(
        watch.days,
        readings.map(({ value, entry }) => ({ value: sign * value, entry }))
      );
    case 'target':
      if (target === undefined) return [];
      return readings.map(({ value, entry }) => ({
        value: roundTo(sign * (value - target), STORED_DECIMALS),
        entry,
        baseline: null,
      }));
  }
}

/** The day's last changed entry stands for its total, or else its last entry does. */
function oneForEachDay(readings: Reading[], changedIds: Set<string>): Reading[] {
  const changed = readings.filter(({ entry }) => changedIds.has(entry.id));
  const byDate = new Map([...readings, ...changed].map((reading) => [reading.entry.date, reading]));
  return [...byDate.values()];
}

/** When the entries of the rule's type were measured, oldest first. */
function timesWatched({ watch }: AlertRule, entries: SavedMeasurement[]): number[] {
  return entries
    .filter(({ type }) => 'field' in watch && type === typeOfField(watch.field))
    .map(timeMeasured)
    .sort((first, second) => first - second);
}

function isAnyBetween(times: number[], first: SavedMeasurement, last: SavedMeasurement): boolean {
  const earliest = times[firstWhere(times, (time) => time >= timeMeasured(first))];
  return earliest !== undefined && earliest <= timeMeasured(last);
}

/**
 * Each reading minus the lowest one before it. Days are calendar days, so Monday at 7:00 and Thursday
 * at 7:30 are within three days.
 */
function risesWithin(days: number, readings: Reading[]): Watched[] {
  const lowestByDate = new Map<string, Reading>();
  const rises: Watched[] = [];
  for (const reading of readings) {
    const { value, entry } = reading;
    const firstDate = addDays(entry.date, -days);
    const outOfReach = addDays(firstDate, -MOST_DAYS_OUT_OF_ORDER);
    for (const date of lowestByDate.keys()) if (date < outOfReach) lowestByDate.delete(date);
    const [lowest] = [...lowestByDate.values()]
      .filter((earlier) => earlier.entry.date >= firstDate)
      .sort((first, second) => first.value - second.value);
    const rise = lowest ? roundTo(value - lowest.value, STORED_DECIMALS) : null;
    rises.push({ value: rise, entry, baseline: lowest?.entry ?? null });

    const lowestThatDay = lowestByDate.get(entry.date);
    if (!lowestThatDay || value < lowestThatDay.value) lowestByDate.set(entry.date, reading);
  }
  return rises;
}
