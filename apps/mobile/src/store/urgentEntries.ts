import type { StandingAdvice } from '@mendalong/shared/contracts/advice';
import { urgencyOf } from '@mendalong/shared/rules/advice';
import { isByPerson } from '@mendalong/shared/rules/measurementChanges';
import { isUnsent, type OutboxEntry } from './outboxEntry';

export function isUrgent({ rule }: StandingAdvice): boolean {
  return rule.severity === 'high' || urgencyOf(rule) !== 'self_care';
}

/** The reading that a person entered, edited or deleted with this entry. */
export function typedReadingId({ record }: OutboxEntry): string | null {
  return record.kind === 'measurement' && isByPerson(record) ? record.id : null;
}

/** Leaves out a reading that has since been corrected, because the server judges only the correction. */
export function urgentAndUnsent(entries: OutboxEntry[]): OutboxEntry[] {
  const isCorrected = ({ entryId }: StandingAdvice, { sequence }: OutboxEntry): boolean =>
    entries.some((later) => later.sequence > sequence && typedReadingId(later) === entryId);
  return entries.filter(
    (entry) =>
      entry.warning?.advice.some((advice) => isUrgent(advice) && !isCorrected(advice, entry)) &&
      isUnsent(entry)
  );
}
