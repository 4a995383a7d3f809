import { roundTo } from '@mendalong/shared/rules/numbers';

const MOST_STEPS = 5;
const ROUND_STEPS = [1, 2, 5];

export interface Bounds {
  min: number;
  max: number;
}

/** In the reader's unit. */
export type AxisRule =
  | { kind: 'scale'; range: Bounds }
  | { kind: 'from_zero'; leastSpan: number }
  // A gain of 2 kg would vanish on an axis from zero.
  | { kind: 'around_values'; leastSpan: number; possible: Bounds };

/** The ends of an axis that holds all the values. There must be at least one. */
export function boundsOf(rule: AxisRule, values: number[]): Bounds {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  switch (rule.kind) {
    case 'scale':
      return { min: Math.min(min, rule.range.min), max: Math.max(max, rule.range.max) };
    case 'from_zero':
      return roundedOutwards({ min: Math.min(min, 0), max: Math.max(max, rule.leastSpan) });
    case 'around_values': {
      const { leastSpan, possible } = rule;
      const centred = (min + max - leastSpan) / 2;
      const start = Math.max(possible.min, Math.min(centred, possible.max - leastSpan));
      return roundedOutwards({ min: Math.min(min, start), max: Math.max(max, start + leastSpan) });
    }
  }
}

function roundedOutwards({ min, max }: Bounds): Bounds {
  const least = (max - min) / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * (ROUND_STEPS.find((round) => round * power >= least) ?? 10);
  return {
    min: roundTo(Math.floor(min / step) * step, 2),
    max: roundTo(Math.ceil(max / step) * step, 2),
  };
}
