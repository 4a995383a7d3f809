/** The breaches of `alert`, newest first, each in the shape of the shared contract. */
export const BREACHES = `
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
  from alert_breaches breach where alert_id = alert.id order by occurred_at desc`;

export const WAITING_SINCE = 'coalesce(alert.reopened_at, alert.created_at)';

/** Orders unresolved alerts: the most severe, then the unacknowledged, then the longest wait. */
export const MOST_URGENT_FIRST = `
  array_position(array['high', 'medium', 'low'], alert.severity), alert.state <> 'open', ${WAITING_SINCE}, alert.id`;
