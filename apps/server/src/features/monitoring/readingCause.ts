import type { PathwayDefinition } from '@mendalong/shared/contracts/pathways';
import { timeMeasured } from '@mendalong/shared/rules/measurementLimits';
import { subjectOf } from '@mendalong/shared/rules/pathwayParts';
import type { ReadingBreach } from '@mendalong/shared/rules/readingBreaches';
import type { CausedBreach } from './alerting.repository';

/** A breach by a reading, as its alert keeps it. */
export function withReadingAsCause(
  { entry, baseline, ...breach }: ReadingBreach,
  pathway: PathwayDefinition
): CausedBreach {
  return {
    ...breach,
    subject: subjectOf(pathway, breach.rule.watch),
    entryId: entry.id,
    baselineEntryId: baseline?.id,
    pressure: entry.value2 === null ? null : { systolic: entry.value, diastolic: entry.value2 },
    occurredAt: new Date(timeMeasured(entry)).toISOString(),
    enteredAt: laterOf(entry.changedAt, (baseline ?? entry).changedAt),
  };
}

function laterOf(first: string, second: string): string {
  return Date.parse(first) > Date.parse(second) ? first : second;
}
