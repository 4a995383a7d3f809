import type { AlertRule } from '../contracts/alertRules';
import type { SavedMeasurement } from '../contracts/measurements';
import { STORED_DECIMALS } from '../readings/units';
import { isBreachedBy, type Breach } from './breaches';
import { isBuiltInLimit, isIgnoredByBuiltInLimits } from './builtInLimits';
import { addDays } from './calendar';
import { roundTo } from './numbers';
import { readingsOf, type Reading } from './readings';

/** A reading, or its rise over the `baseline` entry. */
interface Watched extends Reading {
  baseline: SavedMeasurement | null;
}

type ReadingBreach = Breach & Watched;

interface Judged {
  /** The changed entries and the patient's others around them. None is deleted. */
  entries: SavedMeasurement[];
  changedIds: Set<string>;
  today: string;
}

/**
 * The breaches that new or edited entries cause. A changed entry also counts as the baseline of a
 * rise, because an entry that arrives late can show that a reading already stored was a rise.
 */
export function readingBreaches(
  rules: AlertRule[],
  { entries, changedIds, today }: Judged
): ReadingBreach[] {
  return rules.flatMap((rule) =>
    watchedReadings(rule, entries)
      .filter(
        ({ entry, baseline }) =>
          changedIds.has(entry.id) || (baseline && changedIds.has(baseline.id))
      )
      .filter(({ entry }) => rule.operator === 'gt' || !isStillCounting(entry, today))
      .filter(({ value }) => isBreachedBy(rule, value))
      .filter(({ entry }) => !(isBuiltInLimit(rule) && isIgnoredByBuiltInLimits(entry)))
      .map((watched) => ({ ...watched, rule, valueLabel: null, subject: null }))
  );
}

function watchedReadings({ watch }: AlertRule, entries: SavedMeasurement[]): Watched[] {
  if (watch.kind === 'rise') return risesWithin(watch.days, readingsOf(watch.field, entries));
  if (watch.kind !== 'reading') return [];
  return readingsOf(watch.field, entries).map((reading) => ({ baseline: null, ...reading }));
}

/** Today's imported steps are still growing, so they cannot yet be judged as too few. */
function isStillCounting({ type, source, date }: SavedMeasurement, today: string): boolean {
  return type === 'steps' && source !== 'manual' && date >= today;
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
    const [lowest] = [...lowestByDate.values()]
      .filter((earlier) => earlier.entry.date >= firstDate)
      .sort((first, second) => first.value - second.value);
    if (lowest) {
      const rise = roundTo(value - lowest.value, STORED_DECIMALS);
      rises.push({ value: rise, entry, baseline: lowest.entry });
    }

    const lowestThatDay = lowestByDate.get(entry.date);
    if (!lowestThatDay || value < lowestThatDay.value) lowestByDate.set(entry.date, reading);
  }
  return rises;
}
