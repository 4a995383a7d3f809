import type { MeasurementType } from '../contracts/measurements';
import { roundTo } from '../rules/numbers';
import { fieldOf, isVitalSign, kindOf, mainFieldOf } from './catalogue';
import { showThreshold, toShown, type Unit } from './units';

const MOST_STEPS = 5;
const ROUND_STEPS = [1, 2, 5];
/** Keeps the marks on the axis of a small score to whole numbers. */
const LEAST_SCORE_SPAN = 4;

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

export function axisOfScale(range: Bounds | undefined): AxisRule {
  return range && range.min < range.max
    ? { kind: 'scale', range }
    : { kind: 'from_zero', leastSpan: LEAST_SCORE_SPAN };
}

export function axisOfReading(type: MeasurementType, unit: Unit): AxisRule {
  const leastSpan = showThreshold(kindOf(type).leastSpan, 'rise', unit);
  if (!isVitalSign(type)) return { kind: 'from_zero', leastSpan };
  const { min, max } = fieldOf(mainFieldOf(type));
  const possible = { min: toShown(min, unit), max: toShown(max, unit) };
  return { kind: 'around_values', leastSpan, possible };
}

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
