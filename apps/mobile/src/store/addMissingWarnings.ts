import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import type { OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { planQuery, todayQuery } from '#services/api/today.ts';
import { keptData } from './cache';
import type { Stores } from './createStores';
import { isUnsent, type OutboxEntry } from './outboxEntry';
import { withWarnings } from './withWarnings';

/** Release 0.1.0 stored no advice, so the entries that it left unsent are judged as the app starts. */
export function addMissingWarnings(
  stores: Pick<Stores, 'cache' | 'connection' | 'outbox' | 'session'>,
  enrolmentId: string
): void {
  const { entries, replace } = stores.outbox.getState();
  const unjudged = withoutEarlierEdits(entries).filter(
    (entry) => entry.record.enrolmentId === enrolmentId && isUnsent(entry) && !entry.warning
  );
  const responses = unjudged.filter(({ record }) => record.kind === 'response');
  const others = unjudged.filter(({ record }) => record.kind !== 'response');
  const judged = [
    ...responses.flatMap((entry) =>
      withWarnings(stores, [entry], answeredBy(entry.record, stores))
    ),
    ...withWarnings(stores, others),
  ];
  replace(judged.filter(({ warning }) => warning));
}

function withoutEarlierEdits(entries: OutboxEntry[]): OutboxEntry[] {
  const idOf = ({ record }: OutboxEntry): string =>
    record.kind === 'measurement' ? record.id : record.clientId;
  const latest = new Map(entries.map((entry) => [idOf(entry), entry]));
  return entries.filter((entry) => entry === latest.get(idOf(entry)));
}

/** The questions and rules that the phone holds for a response. */
function answeredBy(
  record: SyncRecord,
  { cache }: Pick<Stores, 'cache'>
): OpenedAssessment | undefined {
  const today = keptData(cache, todayQuery(record.enrolmentId));
  if (!today || record.kind !== 'response') return undefined;
  const daysAhead = keptData(cache, planQuery(record.enrolmentId))?.days ?? [];
  const assessment = [today, ...daysAhead]
    .flatMap((day) => day.assessments)
    .find(({ assessmentId }) => assessmentId === record.assessmentId);
  return assessment && { ...assessment, rules: today.rules };
}
