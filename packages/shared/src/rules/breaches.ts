import type { AlertRule } from '../contracts/alertRules';
import { roundTo } from './numbers';

export interface Breach {
  rule: AlertRule;
  /** Null where a meter said only `high` or `low`, which is then the label. */
  value: number | null;
  /** The chosen answers in words, where the value is only their points. */
  valueLabel: string | null;
  /** The question or the assessment that the rule watches. */
  subject: string | null;
}

export type Comparison = Pick<AlertRule, 'operator' | 'threshold'>;

export function isBreachedBy({ operator, threshold }: Comparison, value: number): boolean {
  // Converted values are rounded when stored, which must not put a rise of 2 °F above 2 °F.
  const excess = roundTo(value - threshold, 8);
  switch (operator) {
    case 'gt':
      return excess > 0;
    case 'lt':
      return excess < 0;
    case 'eq':
      return excess === 0;
  }
}
