import type { AlertRule, ReadingField } from '../contracts/alertRules';
import type { SavedMeasurement } from '../contracts/measurements';
import { dangerousReadingAdvice } from '../text/dangerousReadingAdvice';
import { DAY_MS } from './calendar';
import { timeMeasured } from './measurementLimits';

/** The pulse figures are the outer bands of NEWS2. The others are model-chosen. */
const BUILT_IN_LIMITS = [
  limit('00000000-0000-4000-8000-000000000201', 'heart_rate', 'lt', 41),
  limit('00000000-0000-4000-8000-000000000202', 'heart_rate', 'gt', 130),
  limit('00000000-0000-4000-8000-000000000203', 'systolic', 'lt', 80),
  limit('00000000-0000-4000-8000-000000000204', 'systolic', 'gt', 180),
  limit('00000000-0000-4000-8000-000000000205', 'diastolic', 'gt', 120),
  limit('00000000-0000-4000-8000-000000000206', 'glucose', 'lt', 54),
  limit('00000000-0000-4000-8000-000000000207', 'glucose', 'gt', 400),
];

/** A built-in limit guards each side of a reading that none of the pathway's high rules guards. */
export function builtInLimitsFor(pathwayRules: AlertRule[]): AlertRule[] {
  const guardedSides = pathwayRules.filter(({ severity }) => severity === 'high').map(sideOf);
  return BUILT_IN_LIMITS.filter((builtIn) => !guardedSides.includes(sideOf(builtIn)));
}

export function withBuiltInLimits(pathwayRules: AlertRule[]): AlertRule[] {
  return [...pathwayRules, ...builtInLimitsFor(pathwayRules)];
}

export function isBuiltInLimit(rule: AlertRule): boolean {
  return BUILT_IN_LIMITS.some(({ id }) => id === rule.id);
}

/** A watch also takes the pulse in sleep and exercise, and an old import is no emergency now. */
export function isIgnoredByBuiltInLimits(entry: SavedMeasurement): boolean {
  if (entry.source === 'manual') return false;
  if (entry.source === 'health_store' && entry.type === 'heart_rate') return true;
  return Date.parse(entry.changedAt) - timeMeasured(entry) > DAY_MS;
}

/** Null for a rule that does not judge a single reading. */
function sideOf({ watch, operator }: AlertRule): string | null {
  return watch.kind === 'reading' ? `${watch.field} ${operator}` : null;
}

function limit(
  id: string,
  field: ReadingField,
  operator: 'gt' | 'lt',
  threshold: number
): AlertRule {
  return {
    id,
    watch: { kind: 'reading', field },
    operator,
    threshold,
    severity: 'high',
    advice: dangerousReadingAdvice.en,
    action: 'call_now',
  };
}
