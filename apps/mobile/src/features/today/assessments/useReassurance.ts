import type { PendingAssessment } from '@mendalong/shared/contracts/responses';
import { allClearAfter, type Answered } from '@mendalong/shared/rules/allClear';
import { timeAnswered } from '@mendalong/shared/rules/timeAnswered';
import { useReadingsToRepeat } from '#features/help/useReadingsToRepeat.ts';
import { useTodayAdvice } from '#features/help/useTodayAdvice.ts';
import { useIsAnyWaiting } from '#features/readings/devices/useIsAnyWaiting.ts';
import { useOutOfRangeImport } from '#features/readings/healthStore/useHealthImport.ts';
import { useCurrentDay } from '#store/day/useCurrentDay.ts';
import { useOutbox } from '#store/hooks.ts';
import { isMissingFromCopy } from '#store/outboxEntry.ts';
import { useOwnRecords } from '#store/useOwnRecords.ts';

/**
 * The pathway's words for answers that broke no rule today, unless something could contradict them.
 * Today may drop an assessment before the reply to its answers comes, so the result hands its own in.
 */
export function useReassurance(justAnswered?: PendingAssessment): string | null {
  const { day, askedAt, rules, latest } = useCurrentDay();
  const records = useOwnRecords('response', askedAt);
  const isInDoubt = useIsInDoubt(askedAt);
  if (!day || !latest?.allClear || isInDoubt) return null;

  const atHand = justAnswered ? [...day.assessments, justAnswered] : day.assessments;
  const answered = records.map((record): Answered => {
    const asked = atHand.find(
      ({ assessmentId, versionId }) =>
        assessmentId === record.assessmentId && versionId === record.versionId
    );
    const isToday = Date.parse(timeAnswered(record)) >= Date.parse(day.startsAt);
    const reassurance = isToday ? asked?.reassurance : undefined;
    return { ...record, assessment: asked && { ...asked, reassurance } };
  });
  const served = latest.date === day.date ? latest.allClear : { words: null };
  return allClearAfter(served, answered, rules)?.words ?? null;
}

/** By what this phone knows and the server may not. Advice that was dismissed still counts. */
function useIsInDoubt(askedAt: number): boolean {
  const hasWarning = useOutbox(({ entries }) =>
    entries.some((entry) => entry.warning && isMissingFromCopy(entry, askedAt))
  );
  const hasAdvice = useTodayAdvice().length > 0;
  const hasReadingToRepeat = useReadingsToRepeat([]).length > 0;
  const hasImportedWarning = useOutOfRangeImport() !== undefined;
  const isReadingWaiting = useIsAnyWaiting();
  return hasWarning || hasAdvice || hasReadingToRepeat || hasImportedWarning || isReadingWaiting;
}
