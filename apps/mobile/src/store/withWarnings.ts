import type { SyncRecord } from '@mendalong/shared/contracts/sync';
import { withBuiltInLimits } from '@mendalong/shared/rules/builtInLimits';
import { correctedTime } from '@mendalong/shared/rules/clockSkew';
import { foreseeAdvice, type OpenedAssessment } from '@mendalong/shared/rules/foreseeAdvice';
import { calendarDateOf } from '#localization/localDates.ts';
import { progressQuery } from '#services/api/progress.ts';
import { todayQuery } from '#services/api/today.ts';
import { keptData } from './cache';
import type { Stores } from './createStores';
import { heldMeasurements } from './heldMeasurements';
import type { OutboxEntry } from './outboxEntry';
import { ownRecords } from './useOwnRecords';

/** Judges new entries against what the phone holds, so that advice appears with no signal too. */
export function withWarnings(
  stores: Pick<Stores, 'cache' | 'connection' | 'outbox' | 'session'>,
  added: OutboxEntry[],
  answered?: OpenedAssessment
): OutboxEntry[] {
  const { profile } = stores.session.getState();
  const [first] = added;
  if (!profile || !first) return added;

  const { enrolmentId } = first.record;
  const earlier = stores.outbox
    .getState()
    .entries.filter((entry) => entry.sequence < first.sequence);
  const { skewMs, now } = stores.connection.getState();
  const byServerClock = <Made extends SyncRecord>(record: Made): Made => ({
    ...record,
    changedAt: correctedTime(record, skewMs),
  });

  const progress = keptData(stores.cache, progressQuery(enrolmentId));
  const today = keptData(stores.cache, todayQuery(enrolmentId));
  const todayAskedAt = stores.cache.getState().copies[todayQuery(enrolmentId).url]?.askedAt ?? 0;
  const adviceByClientId = foreseeAdvice(
    added.map(({ record }) => byServerClock(record)),
    {
      rules: today?.rules ?? withBuiltInLimits([]),
      answered,
      responses: {
        runs: today?.responseRuns,
        since: ownRecords(earlier, 'response', enrolmentId, todayAskedAt),
      },
      measurements: heldMeasurements(
        progress,
        ownRecords(earlier, 'measurement', enrolmentId, 0),
        skewMs
      ),
      charts: progress?.readings ?? {},
      today: calendarDateOf(new Date(now())),
    }
  );

  const { careTeamPhone, emergencyPhone, outOfHours } = profile.provider;
  const phones = { careTeamPhone, emergencyPhone, outOfHours };
  return added.map((entry) => {
    const advice = adviceByClientId.get(entry.record.clientId);
    return advice ? { ...entry, warning: { advice, phones } } : entry;
  });
}
