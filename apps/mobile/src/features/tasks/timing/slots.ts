import { MOST_TIMES, type Times } from '@mendalong/shared/contracts/taskTiming';
import { MINUTE_MS } from '@mendalong/shared/rules/calendar';
import type { Problem } from '@mendalong/shared/text/problems';
import { calendarDateOf, clockMoment, clockTimeOf } from '#localization/localDates.ts';

interface Slotted {
  slot: number;
}

/** A time repeated `count` times in all, the first being the one that is listed already. */
export interface Repeat {
  gapMinutes: number;
  count: number;
}

/** A removed time's slot is not used again, or its tick would count for the new time. */
export function freeSlot(listed: Slotted[], saved: Slotted[]): number {
  return Math.max(-1, ...[...listed, ...saved].map(({ slot }) => slot)) + 1;
}

/** How many minutes after the first each repeat comes. */
export function repeatGaps({ gapMinutes, count }: Repeat): number[] {
  return Array.from({ length: count - 1 }, (_unused, index) => (index + 1) * gapMinutes);
}

/** Adds the repeats of the last time. One that the task had before gets its old slot back. */
export function withRepeatedTimes(
  times: Times,
  saved: Times,
  repeat: Repeat
): { times: Times } | { problem: Problem } {
  const last = times.at(-1)?.at;
  if (!last) return { problem: 'timeRequired' };
  const first = clockMoment(last);
  const moments = repeatGaps(repeat).map((gap) => new Date(first.getTime() + gap * MINUTE_MS));
  if (moments.some((moment) => calendarDateOf(moment) !== calendarDateOf(first))) {
    return { problem: 'repeatsPassMidnight' };
  }

  const filled = [...times];
  for (const at of moments.map(clockTimeOf)) {
    if (times.some((time) => time.at === at)) continue;
    const removed = saved.find(
      (time) => time.at === at && !times.some(({ slot }) => slot === time.slot)
    );
    filled.push(removed ?? { slot: freeSlot(filled, saved), at });
  }
  return filled.length > MOST_TIMES ? { problem: 'tooManyTimes' } : { times: filled };
}
