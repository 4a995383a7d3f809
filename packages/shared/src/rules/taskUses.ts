import type { TaskUse, TaskUseRecord } from '../contracts/asNeeded';
import type { UseLimits } from '../contracts/taskTiming';
import { DAY_MS, MINUTE_MS } from './calendar';

type Timed = Pick<TaskUse, 'usedAt'>;

/**
 * The instant from which one more use keeps to the limits, or null if they hold none back. Times
 * count in whole minutes, so that "allowed at 10:00" is true from the moment a clock shows 10:00.
 */
export function nextAllowedAt(
  { leastGapMinutes, mostIn24Hours }: UseLimits,
  uses: Timed[]
): number | null {
  const latestFirst = uses.map(minuteOf).sort((first, second) => second - first);
  const [latest] = latestFirst;
  const oldestOfTheMost = mostIn24Hours && latestFirst[mostIn24Hours - 1];
  const waits = [
    ...(latest && leastGapMinutes ? [latest + leastGapMinutes * MINUTE_MS] : []),
    ...(oldestOfTheMost ? [oldestOfTheMost + DAY_MS] : []),
  ];
  return waits.length > 0 ? Math.max(...waits) : null;
}

/** Those of one task's uses that came too soon after earlier ones, each by its own limits. */
export function usesTooSoon<Use extends Timed>(
  uses: Use[],
  limitsOf: (use: Use) => UseLimits
): Use[] {
  const inOrder = [...uses].sort(oldestFirst);
  return inOrder.filter((use, position) => {
    const limits = limitsOf(use);
    const earlier = inOrder.slice(Math.max(0, position - (limits.mostIn24Hours ?? 1)), position);
    const allowedAt = nextAllowedAt(limits, earlier);
    return allowedAt !== null && minuteOf(use) < allowedAt;
  });
}

/** A use at an earlier time can keep to the limits itself, and still make a later one too soon. */
export function wouldPassLimits(limits: UseLimits, uses: Timed[], usedAt: string): boolean {
  const countTooSoon = (all: Timed[]): number => usesTooSoon(all, () => limits).length;
  return countTooSoon([...uses, { usedAt }]) > countTooSoon(uses);
}

/** The record once its `changedAt` is corrected. The use stays as long before the change as it was. */
export function redatedUse(record: TaskUseRecord, changedAt: string): TaskUseRecord {
  const agoMs = Math.max(0, Date.parse(record.changedAt) - Date.parse(timeUsed(record)));
  return { ...record, changedAt, usedAt: new Date(Date.parse(changedAt) - agoMs).toISOString() };
}

export function timeUsed({ usedAt, changedAt }: TaskUseRecord): string {
  return usedAt ?? changedAt;
}

/** The uses, latest first, as they will be once the server has these records, which `author` made. */
export function withUseRecords(
  uses: TaskUse[],
  records: TaskUseRecord[],
  author: TaskUse['author']
): TaskUse[] {
  const byId = new Map(uses.map((use) => [use.id, use]));
  for (const record of records) {
    const { id, templateId, isUndone } = record;
    if (isUndone) byId.delete(id);
    else byId.set(id, { id, templateId, usedAt: timeUsed(record), author });
  }
  return [...byId.values()].sort(oldestFirst).reverse();
}

function minuteOf({ usedAt }: Timed): number {
  return Math.floor(Date.parse(usedAt) / MINUTE_MS) * MINUTE_MS;
}

function oldestFirst(first: Timed, second: Timed): number {
  return Date.parse(first.usedAt) - Date.parse(second.usedAt);
}
