import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import type { Enrolment } from './enrolment';

@Injectable()
export class PlanningRepository {
  list(db: Queryable, enrolmentIds: string[], now: Date): Promise<Enrolment[]> {
    return db.rows(
      `select *, ($2::timestamptz at time zone "timeZone")::date as today
       from enrolment_states where "enrolmentId" = any($1)`,
      [enrolmentIds, now]
    );
  }

  async lock(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run('select from enrolments where id = $1 for no key update', [enrolmentId]);
  }

  pathwaysBehind(db: Queryable, now: Date): Promise<{ pathwayId: string; today: string }[]> {
    return db.rows(
      `select pathway.id as "pathwayId", today
       from pathways pathway
       join providers provider on provider.id = pathway.provider_id
       cross join lateral cast($1::timestamptz at time zone provider.time_zone as date) as today
       where today > (
         select min(planned_through) from enrolments
         where pathway_id = pathway.id and status <> 'discharged'
       )`,
      [now]
    );
  }

  /** A row that is skipped is in the hands of a request or process that brings it up to date. */
  async lockBehind(
    tx: Queryable,
    pathwayId: string,
    today: string,
    limit: number
  ): Promise<string[]> {
    const rows = await tx.rows<{ id: string }>(
      `select id from enrolments
       where pathway_id = $1 and status <> 'discharged' and planned_through < $2
       order by planned_through limit $3
       for no key update skip locked`,
      [pathwayId, today, limit]
    );
    return rows.map((row) => row.id);
  }

  async markPlanned(
    tx: Queryable,
    enrolmentIds: string[],
    stageIds: string[],
    today: string
  ): Promise<void> {
    await tx.run(
      `update enrolments set planned_through = $3, current_stage_id = planned.stage_id
       from unnest($1::uuid[], $2::uuid[]) as planned (id, stage_id)
       where enrolments.id = planned.id`,
      [enrolmentIds, stageIds, today]
    );
  }

  async markPlanChanged(tx: Queryable, enrolmentIds: string[]): Promise<void> {
    await tx.run('update enrolments set plan_changed_on = planned_through where id = any($1)', [
      enrolmentIds,
    ]);
  }
}
