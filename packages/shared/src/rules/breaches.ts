import type { AlertRule } from '../contracts/alertRules';
import { roundTo } from './numbers';

export interface Breach {
  rule: AlertRule;
  /** Null if a meter gave only `high` or `low`. That word is then in `valueLabel`. */
  value: number | null;
  /** The chosen answers in words, where the value is only their points. */
  valueLabel: string | null;
  /** The question, assessment, task or target that the rule watches. */
  subject: string | null;
}

export type Comparison = Pick<AlertRule, 'operator' | 'threshold'>;

export function isBreachedBy({ operator, threshold }: Comparison, value: number): boolean {
  // Rounding hides conversion errors, so that a rise of exactly 2 °F is not "above 2 °F".
  const excess = roundTo(value - threshold, 8);
  switch (operator) {
    case 'gt':
      return excess > 0;
    case 'gte':
      return excess >= 0;
    case 'lt':
      return excess < 0;
    case 'lte':
      return excess <= 0;
    case 'eq':
      return excess === 0;
  }
}

/** Which values a comparison catches. Null for "exactly". */
export function sideOf({ operator }: Comparison): 'high' | 'low' | null {
  if (operator === 'eq') return null;
  return operator === 'gt' || operator === 'gte' ? 'high' : 'low';
}
