import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import type { Period } from './healthStore';

/** Lying awake for up to this long does not end a sleep. */
const LONGEST_BREAK_MS = 2 * HOUR_MS;
const NIGHT = { fromHour: 21, untilHour: 5 };

interface Sleep extends Period {
  asleepMs: number;
}

/** Joins stretches into sleeps. A minute that several sources recorded counts once. */
export function sleepsFrom(timesAsleep: Period[]): Sleep[] {
  const sleeps: Sleep[] = [];
  const inOrder = [...timesAsleep].sort((first, second) => first.start - second.start);
  for (const { start, end } of inOrder) {
    const current = sleeps.at(-1);
    if (!current || start > current.end + LONGEST_BREAK_MS) {
      sleeps.push({ start, end, asleepMs: end - start });
    } else if (end > current.end) {
      current.asleepMs += end - Math.max(start, current.end);
      current.end = end;
    }
  }
  return sleeps;
}

/** Whether the sleep may resume. Someone who looks at their phone at 3:00 has not had a short night. */
export function mayGoOn(sleep: Sleep, now: number): boolean {
  const hour = new Date(now).getHours();
  const isNight = hour >= NIGHT.fromHour || hour < NIGHT.untilHour;
  return isNight && now <= sleep.end + LONGEST_BREAK_MS;
}
