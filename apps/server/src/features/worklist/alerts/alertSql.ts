import { LISTED_BREACH_IDS } from '#features/monitoring/listedBreaches';

/** Breaches of `alert`, each in the shape of the shared contract. */
const BREACHES = `
  select json_build_object(
    'id', id, 'value', value, 'valueLabel', value_label, 'pressure', pressure,
    'threshold', breach.rule -> 'threshold', 'target', breach.rule -> 'target',
    'occurredAt', occurred_at,
    'entryChange', entry_change, 'date', (
      select date from measurements
      where enrolment_id = alert.enrolment_id and id = breach.entry_id
        and (breach.entry_change is null or coalesce(ended_at, started_at) = breach.occurred_at)
    )
  )
  from alert_breaches breach where alert_id = alert.id`;

export const LATEST_BREACH = `${BREACHES} order by occurred_at desc limit 1`;

export const LISTED_BREACHES = `${BREACHES} and id in (${LISTED_BREACH_IDS}) order by occurred_at desc`;

/** Also those whose ids are in $3, however old they are. */
export const LISTED_AND_NAMED_BREACHES = `${BREACHES}
  and id in (${LISTED_BREACH_IDS} union select unnest($3::uuid[])) order by occurred_at desc`;

export const BREACH_COUNT = `
  alert.dropped_breaches + (select count(*) from alert_breaches where alert_id = alert.id)`;

export const WAITING_SINCE = 'coalesce(alert.reopened_at, alert.created_at)';

/** Orders unresolved alerts: the most severe, then the unacknowledged, then the longest wait. */
export const MOST_URGENT_FIRST = `
  array_position(array['high', 'medium', 'low'], alert.severity), alert.state <> 'open', ${WAITING_SINCE}, alert.id`;
