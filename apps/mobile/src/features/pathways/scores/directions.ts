/** What a higher score means, as a form holds it. */
export const DIRECTIONS = ['better', 'worse', 'unsaid'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function toDirection(isHigherBetter: boolean | undefined): Direction {
  if (isHigherBetter === undefined) return 'unsaid';
  return isHigherBetter ? 'better' : 'worse';
}

export function isHigherBetterIn(direction: Direction): boolean | undefined {
  return direction === 'unsaid' ? undefined : direction === 'better';
}
