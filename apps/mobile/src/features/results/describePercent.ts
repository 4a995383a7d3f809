import type { Share } from '@mendalong/shared/contracts/results';
import type { Reader } from '@mendalong/shared/text/reader';

/** A dash for 0 of 0. Rounding never turns a few into none, or nearly all into all. */
export function describePercent(
  { count, of }: Share,
  { percent }: Pick<Reader, 'percent'>
): string {
  if (of === 0) return percent(null);
  const rounded = Math.round((100 * count) / of);
  if (rounded === 0 && count > 0) return `<${percent(1)}`;
  if (rounded === 100 && count < of) return `>${percent(99)}`;
  return percent(rounded);
}
