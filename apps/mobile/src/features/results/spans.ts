import type { ResultsQuery } from '@mendalong/shared/contracts/results';
import { addDays } from '@mendalong/shared/rules/calendar';

export const SPAN_CHOICES = ['all', 'last90Days', 'last365Days', 'lastYear', 'dates'] as const;
export type SpanChoice = (typeof SPAN_CHOICES)[number];

/** The start dates that a choice covers. `dates` are the ones that were picked by hand. */
export function spanOf(choice: SpanChoice, today: string, dates: ResultsQuery): ResultsQuery {
  const lastYear = Number(today.slice(0, 4)) - 1;
  switch (choice) {
    case 'all':
      return {};
    case 'last90Days':
      return { from: addDays(today, -89), to: today };
    case 'last365Days':
      return { from: addDays(today, -364), to: today };
    case 'lastYear':
      return { from: `${lastYear}-01-01`, to: `${lastYear}-12-31` };
    case 'dates':
      return dates;
  }
}

export function isBackwards({ from, to }: ResultsQuery): boolean {
  return from !== undefined && to !== undefined && to < from;
}
