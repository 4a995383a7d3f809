/** In SQL: the day of a `breach`, or on which its `alert` was resolved, for a `provider`. */
export const NOTICED_ON = `(greatest(
  breach.occurred_at, case alert.state when 'resolved' then alert.handled_at end
) at time zone provider.time_zone)::date`;
