import type { Measurement, SavedMeasurement } from '@mendalong/shared/contracts/measurements';
import type { Progress } from '@mendalong/shared/contracts/progress';
import type { Breach } from '@mendalong/shared/rules/breaches';
import { mainFieldOf } from '@mendalong/shared/rules/measurementLimits';
import { pointCovering } from '@mendalong/shared/rules/points';
import { readingBreaches } from '@mendalong/shared/rules/readingBreaches';
import { dateAtNoon } from '../../localization/localDates';
import { useConnection } from '../../store/hooks';
import { useAdviceRules } from '../help/useAdviceRules';
import { useOwnProgress } from '../progress/useOwnProgress';

/** Judges a new or edited entry against what the phone holds, for advice alone. */
export function useReadingBreaches(): (measurement: Measurement) => Breach[] {
  const rules = useAdviceRules();
  const { progress } = useOwnProgress();
  const now = useConnection((connection) => connection.now);

  return (measurement) => {
    const entry = { ...measurement, changedAt: new Date(now()).toISOString() };
    const others = progress.recent.filter(({ id }) => id !== entry.id);
    return readingBreaches(rules, {
      entries: [...lowsOfEarlierDays(entry, progress), ...others, entry],
      changedIds: new Set([entry.id]),
      today: progress.today,
    }).filter(isForThePatient);
  };
}

/** A high rule with no advice still has to say so while its entry is unsent. */
function isForThePatient({ rule }: Breach): boolean {
  return rule.advice !== '' || rule.severity === 'high';
}

/** A rise may start before the recent entries do. The charts hold the lowest of each such day. */
function lowsOfEarlierDays(
  entry: SavedMeasurement,
  { recent, readings }: Progress
): SavedMeasurement[] {
  const heldDates = [entry, ...recent]
    .filter(({ type }) => type === entry.type)
    .map(({ date }) => date);
  return (readings[mainFieldOf(entry.type)] ?? [])
    .filter(({ date, days }) => days === 1 && !heldDates.includes(date))
    .map(({ date, low }) => ({
      ...entry,
      id: date,
      value: low,
      value2:
        entry.value2 === null ? null : (pointCovering(readings.diastolic ?? [], date)?.low ?? null),
      start: dateAtNoon(date).toISOString(),
      end: null,
      date,
    }));
}
