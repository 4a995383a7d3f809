import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';
import type { Adherence } from '#features/monitoring/adherence/adherence.repository';

@Injectable()
export class PlanningRepository {
  list(db: Queryable, enrolmentIds: string[], now: Date): Promise<Enrolment[]> {
    return db.rows(
      `select enrolment.*, today_at(provider, $2) as today
       from enrolment_states enrolment
       join providers provider on provider.id = enrolment."providerId"
       where "enrolmentId" = any($1)`,
      [enrolmentIds, now]
    );
  }

  async isAfterMidday(
    db: Queryable,
    { today, timeZone }: Pick<Enrolment, 'today' | 'timeZone'>,
    now: Date
  ): Promise<boolean> {
    const { isAfter } = await db.one<{ isAfter: boolean }>(
      `select $3 > ($1::date + time '12:00') at time zone $2 as "isAfter"`,
      [today, timeZone, now]
    );
    return isAfter;
  }

  /** With `nowait`, the transaction waits its turn without holding a connection. */
  async lock(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run('select from enrolments where id = $1 for no key update nowait', [enrolmentId]);
  }

  pathwaysBehind(db: Queryable, now: Date): Promise<{ pathwayId: string; today: string }[]> {
    return db.rows(
      `select pathway.id as "pathwayId", today
       from pathways pathway
       join providers provider on provider.id = pathway.provider_id
       cross join lateral today_at(provider, $1) as today
       where today > (
         select min(planned_through) from enrolments
         where pathway_id = pathway.id and status <> 'discharged'
       )`,
      [now]
    );
  }

  /** A row that is skipped is brought up to date by whoever holds it, or else by the next run. */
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

  async oldVersionsInUse(db: Queryable): Promise<string[]> {
    const rows = await db.rows<{ id: string }>(
      `select version.id
       from pathway_versions version
       join pathways pathway on pathway.id = version.pathway_id and pathway.version_id <> version.id
       -- The order keeps this in the index. Asked only for a match, PostgreSQL reads every enrolment.
       where version.id = (
         select planned_version_id from enrolments
         where planned_version_id >= version.id and status <> 'discharged'
         order by planned_version_id limit 1
       )`
    );
    return rows.map((row) => row.id);
  }

  /** A row that is skipped is left to its own next request, or to the next run. */
  async lockFollowers(tx: Queryable, versionId: string, limit: number): Promise<string[]> {
    const rows = await tx.rows<{ id: string }>(
      `select id from enrolments where planned_version_id = $1 and status <> 'discharged'
       limit $2 for no key update skip locked`,
      [versionId, limit]
    );
    return rows.map((row) => row.id);
  }

  /** Waits for a publication that is under way, and holds the next one back until the commit. */
  async holdBackPublishing(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run(
      'select from pathways where id = (select pathway_id from enrolments where id = $1) for share',
      [enrolmentId]
    );
  }

  /** It stores any new adherence too, as each write of an enrolment also writes its many indexes. */
  async markPlanned(
    tx: Queryable,
    enrolmentIds: string[],
    stageIds: string[],
    adherence: Adherence[],
    { today, versionId }: Pick<Enrolment, 'today' | 'versionId'>
  ): Promise<void> {
    await tx.run(
      `update enrolments
       set planned_through = $3, planned_version_id = $4, current_stage_id = planned.stage_id,
           adherence_pct = case when judged.id is null then adherence_pct else judged.percent end
       from unnest($1::uuid[], $2::uuid[]) as planned (id, stage_id)
       left join unnest($5::uuid[], $6::integer[]) as judged (id, percent) on judged.id = planned.id
       where enrolments.id = planned.id`,
      [
        enrolmentIds,
        stageIds,
        today,
        versionId,
        adherence.map(({ enrolmentId }) => enrolmentId),
        adherence.map(({ percent }) => percent),
      ]
    );
  }

  /**
   * A free day ends no silence that has let a task go by. As with readings, days before the first
   * stage do not count, so a long postponement does end it.
   */
  async excuseSilence(tx: Queryable, enrolmentIds: string[], today: string): Promise<void> {
    await tx.run(
      `update enrolments set quiet_since = $2
       where id = any($1) and not exists (
         select from task_instances
         where enrolment_id = enrolments.id and not is_withdrawn and due_date > quiet_since
           and due_date > (select through from excused_readings where enrolment_id = enrolments.id)
       )`,
      [enrolmentIds, today]
    );
  }

  async markPlanChanged(tx: Queryable, enrolmentIds: string[]): Promise<void> {
    await tx.run('update enrolments set plan_changed_on = planned_through where id = any($1)', [
      enrolmentIds,
    ]);
  }
}
