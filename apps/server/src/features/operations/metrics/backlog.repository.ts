import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

/** How long the oldest of each has waited, in seconds. Zero where nothing is waiting. */
export interface Backlog {
  undeliveredAlert: number;
  unacknowledgedAlert: number;
  dueJob: number;
  planning: number;
}

@Injectable()
export class BacklogRepository {
  /**
   * An alert is delivered once a phone has shown its push, or an SMS or e-mail about it was accepted.
   * The job queue goes by PostgreSQL's own clock. `greatest` turns a null into the zero.
   */
  read(db: Queryable, now: Date): Promise<Backlog> {
    return db.one(
      `with waiting as not materialized (
         select id, coalesce(reopened_at, created_at) as since from alerts
         where state = 'open' and severity = 'high'
       ), oldest as (
         select
           (select min(since) from waiting) as unacknowledged,
           (select min(since) from waiting
            where not exists (
              select from dispatches dispatch
              where dispatch.alert_id = waiting.id and (
                (select shown_at from pushes where id = dispatch.push_id) >= since
                or (select max(sent_at) from alert_messages where dispatch_id = dispatch.id) >= since
              )
            )) as undelivered,
           (select min(run_at) from graphile_worker.jobs
            where locked_at is null and attempts < max_attempts) as job,
           (select min(day_end(provider, planned.through))
            from pathways pathway
            join providers provider on provider.id = pathway.provider_id
            cross join lateral (
              select min(planned_through) as through from enrolments
              where pathway_id = pathway.id and status <> 'discharged'
            ) planned) as midnight
       )
       select greatest(0, extract(epoch from $1 - undelivered)) as "undeliveredAlert",
              greatest(0, extract(epoch from $1 - unacknowledged)) as "unacknowledgedAlert",
              greatest(0, extract(epoch from now() - job)) as "dueJob",
              greatest(0, extract(epoch from $1 - midnight)) as planning
       from oldest`,
      [now]
    );
  }
}
