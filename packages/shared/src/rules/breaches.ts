import type { AlertRule } from '../contracts/alertRules';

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
  switch (operator) {
    case 'gt':
      return value > threshold;
    case 'lt':
      return value < threshold;
    case 'eq':
      return value === threshold;
  }
}
