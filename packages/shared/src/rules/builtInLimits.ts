import type { AlertRule, Watch } from '../contracts/alertRules';
import type { OutOfRangeReport, SavedMeasurement } from '../contracts/measurements';
import { outOfRangeRuleOf, VITAL_SIGNS } from '../readings/catalogue';
import { dangerousReadingAdvice } from '../text/dangerousReadingAdvice';
import { sideOf, type Breach, type Comparison } from './breaches';
import { DAY_MS } from './calendar';
import { timeMeasured } from './measurementLimits';
import { needsRun } from './runs';

const BUILT_IN_LIMITS = VITAL_SIGNS.flatMap(({ builtInLimits }) =>
  builtInLimits.map(({ rule, field, ...comparison }) =>
    builtInRule(rule, { kind: 'reading', field }, comparison)
  )
);

/** `number` is the rule's number in the catalogue of readings. */
function builtInRule(number: number, watch: Watch, comparison: Comparison): AlertRule {
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    watch,
    ...comparison,
    severity: 'high',
    advice: dangerousReadingAdvice.en,
    action: 'call_now',
  };
}

/** A built-in limit applies unless a high rule of the pathway guards the same side of its field. */
export function builtInLimitsFor(pathwayRules: AlertRule[]): AlertRule[] {
  const guardedSides = pathwayRules
    .filter(({ severity }) => severity === 'high')
    .map(sideGuardedBy);
  return BUILT_IN_LIMITS.filter((builtIn) => !guardedSides.includes(sideGuardedBy(builtIn)));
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
function sideGuardedBy(rule: AlertRule): string | null {
  const { watch } = rule;
  return watch.kind === 'reading' && !needsRun(rule) ? `${watch.field} ${sideOf(rule)}` : null;
}

/** Each vital sign has its own rule, so that a glucose report does not join an open weight alert. */
export function outOfRangeBreach({ type, value, value2, meterSays }: OutOfRangeReport): Breach {
  const number = outOfRangeRuleOf(type);
  const isPressure = type === 'blood_pressure' && value !== null && value2 !== null;
  return {
    // The report itself is the breach, so the comparison is never made.
    rule: builtInRule(number, { kind: 'out_of_range', type }, { operator: 'gt', threshold: 0 }),
    value,
    valueLabel: isPressure ? `${Math.round(value)}/${Math.round(value2)} mmHg` : meterSays,
    subject: null,
  };
}
