import type { AdviceKey, StandingAdvice } from '@mendalong/shared/contracts/advice';
import { hasAdvice, latestOfEachRule, mostUrgentFirst } from '@mendalong/shared/rules/advice';
import type { Outbox } from '#store/outbox.ts';
import { isMissingFromCopy, isRefused, isUnsent, type OutboxEntry } from '#store/outboxEntry.ts';
import { typedReadingId } from '#store/urgentEntries.ts';

export interface ShownAdvice extends StandingAdvice {
  /** The care team has not received its entry. */
  isUnsent: boolean;
}

/** The part of the outbox that belongs to one space. */
type OwnEntries = Pick<Outbox, 'entries' | 'isStalled'>;

/** The server's advice as of `askedAt`, with this phone's entries and dismissals laid over it. */
export function standingAdvice(
  served: StandingAdvice[],
  askedAt: number,
  { entries, isStalled }: OwnEntries
): ShownAdvice[] {
  const notInCopy = entries.filter((entry) => isUnsent(entry) || isMissingFromCopy(entry, askedAt));
  const dismissals = entries
    .map(({ record }) => record)
    .filter((record) => record.kind === 'advice_dismissal');
  return withOwnAdvice(served, { entries: notInCopy, isStalled }).filter(
    (advice) => !dismissals.some((dismissal) => hasKey(advice, dismissal))
  );
}

/** The advice on these entries only, including any that has since been dismissed. */
export function adviceOnEntries(
  served: StandingAdvice[],
  clientIds: string[],
  own: OwnEntries
): ShownAdvice[] {
  const entries = own.entries.filter(({ record }) => clientIds.includes(record.clientId));
  const foreseen = entries.flatMap(({ warning }) => warning?.advice ?? []);
  // A response's id is its client id.
  const confirmed = served.filter(
    (advice) => clientIds.includes(advice.entryId) || isAmong(advice, foreseen)
  );
  return withOwnAdvice(confirmed, { ...own, entries });
}

/** Whether an entry can change the advice. Screens watch only these, so a tick redraws nothing. */
export function bearsOnAdvice(entry: OutboxEntry): boolean {
  return (
    Boolean(entry.warning ?? typedReadingId(entry)) || entry.record.kind === 'advice_dismissal'
  );
}

export function keyOf({ entryId, rule, value }: StandingAdvice): AdviceKey {
  return { entryId, ruleId: rule.id, value };
}

/** The latest advice of each rule, most urgent first. Rules with no advice text come last. */
function withOwnAdvice(served: StandingAdvice[], own: OwnEntries): ShownAdvice[] {
  const latest = mostUrgentFirst(
    latestOfEachRule([
      ...served.map((advice) => ({ ...advice, isUnsent: false })),
      ...ownAdvice(own).filter((advice) => !isAmong(advice, served)),
    ])
  );
  return [...latest.filter(hasAdvice), ...latest.filter((advice) => !hasAdvice(advice))];
}

function ownAdvice({ entries, isStalled }: OwnEntries): ShownAdvice[] {
  const lastChanges = new Map(entries.map((entry) => [typedReadingId(entry), entry.sequence]));
  return (
    entries
      .flatMap((entry) => {
        const isHeldUp = isRefused(entry) || (isUnsent(entry) && isStalled);
        return (entry.warning?.advice ?? [])
          .filter((advice) => hasAdvice(advice) || isHeldUp)
          .map((advice) => ({
            ...advice,
            isCorrected: (lastChanges.get(advice.entryId) ?? 0) > entry.sequence,
            isUnsent: isUnsent(entry),
          }));
      })
      // If a reading and its correction are sent together, the server judges only the correction.
      .filter((advice) => !(advice.isCorrected && advice.isUnsent))
  );
}

function isAmong(advice: StandingAdvice, others: StandingAdvice[]): boolean {
  return others.some((other) => hasKey(advice, keyOf(other)));
}

function hasKey({ entryId, rule, value }: StandingAdvice, key: AdviceKey): boolean {
  return entryId === key.entryId && rule.id === key.ruleId && value === key.value;
}
