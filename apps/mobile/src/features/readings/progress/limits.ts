import type { AlertRule } from '@mendalong/shared/contracts/alertRules';
import type { Limit } from '@mendalong/shared/contracts/progress';
import { readingLimit } from '@mendalong/shared/rules/patientLimits';
import type { Measure, MeasureLimit } from './measure';

const SIDE: Record<Limit['operator'], number> = { gt: 1, gte: 1, lt: -1, lte: -1, eq: 0 };

/** Of several limits on one side of a number, only the one that is crossed first. */
export function nearestLimits(limits: MeasureLimit[]): MeasureLimit[] {
  const nearest = new Map<string, MeasureLimit>();
  for (const limit of limits) {
    const side = SIDE[limit.operator];
    const key = [limit.field, side === 0 ? `at ${limit.threshold}` : side].join();
    const kept = nearest.get(key);
    if (!kept || side * limit.threshold < side * kept.threshold) nearest.set(key, limit);
  }
  return [...nearest.values()];
}

/** The value at which a rule is broken. A rise or a silence has none. */
export function limitsOfRule(rule: AlertRule, { targets }: Measure): MeasureLimit[] {
  const { watch, operator, threshold } = rule;
  switch (watch.kind) {
    case 'score':
    case 'answer':
    case 'adherence':
      return [{ operator, threshold }];
    case 'reading':
    case 'target': {
      // The chart draws today's target, so the limit is measured from that one.
      const target = targets.find(({ field }) => field === watch.field)?.value;
      return readingLimit({ ...rule, target }).map((limit) => ({ ...limit, field: watch.field }));
    }
    default:
      return [];
  }
}
