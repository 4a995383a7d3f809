import { LATEST_BREACHES_LISTED } from '@mendalong/shared/contracts/alerts';

/** The latest breaches of `alert`, and its lowest and highest, so that the worst is never hidden. */
export const LISTED_BREACH_IDS = `
  (select id from alert_breaches where alert_id = alert.id
   order by occurred_at desc, id limit ${LATEST_BREACHES_LISTED})
  union
  (select id from alert_breaches where alert_id = alert.id
   order by value, occurred_at desc, id limit 1)
  union
  (select id from alert_breaches where alert_id = alert.id
   order by value desc nulls last, occurred_at desc, id limit 1)`;
