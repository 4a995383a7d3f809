import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from './enrolment';

export interface Adherence {
  enrolmentId: string;
  percent: number | null;
}

export interface Standing {
  enrolmentId: string;
  stageId: string;
  hasPlanGaps: boolean;
}

/** Where each patient stands: their stage, adherence, alerts and silence, stored for the dashboard. */
@Injectable()
export class StandingsRepository {
  /** Stores any new adherence in the same update, because each update also writes many indexes. */
  async markPlanned(
    tx: Queryable,
    standings: Standing[],
    adherence: Adherence[],
    { today, versionId }: Pick<Enrolment, 'today' | 'versionId'>
  ): Promise<void> {
    await tx.run(
      `update enrolments
       set planned_through = $3, planned_version_id = $4, current_stage_id = planned.stage_id,
           has_plan_gaps = planned.has_gaps,
           adherence_pct = case when judged.id is null then adherence_pct else judged.percent end
       from unnest($1::uuid[], $2::uuid[], $7::boolean[]) as planned (id, stage_id, has_gaps)
       left join unnest($5::uuid[], $6::integer[]) as judged (id, percent) on judged.id = planned.id
       where enrolments.id = planned.id`,
      [
        standings.map(({ enrolmentId }) => enrolmentId),
        standings.map(({ stageId }) => stageId),
        today,
        versionId,
        adherence.map(({ enrolmentId }) => enrolmentId),
        adherence.map(({ percent }) => percent),
        standings.map(({ hasPlanGaps }) => hasPlanGaps),
      ]
    );
  }

  async markPlanChanged(tx: Queryable, enrolmentIds: string[]): Promise<void> {
    await tx.run('update enrolments set plan_changed_on = planned_through where id = any($1)', [
      enrolmentIds,
    ]);
  }

  async setAdherence(tx: Queryable, { enrolmentId, percent }: Adherence): Promise<void> {
    await tx.run(
      'update enrolments set adherence_pct = $2 where id = $1 and adherence_pct is distinct from $2',
      [enrolmentId, percent]
    );
  }

  async recountAlerts(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run(
      `update enrolments set (high_alerts, medium_alerts, low_alerts, high_waiting_since) = (
         select count(*) filter (where severity = 'high'),
                count(*) filter (where severity = 'medium'),
                count(*) filter (where severity = 'low'),
                min(coalesce(reopened_at, created_at)) filter (where severity = 'high' and state = 'open')
         from alerts where enrolment_id = $1 and state <> 'resolved'
       )
       where id = $1`,
      [enrolmentId]
    );
  }

  async markHeardFrom(tx: Queryable, enrolmentId: string, today: string): Promise<void> {
    await tx.run('update enrolments set quiet_since = $2 where id = $1', [enrolmentId, today]);
  }

  /**
   * A day with no tasks restarts the count of silent days, unless a task was already missed. As with
   * readings, days before the first stage do not count, so a long postponement always restarts it.
   */
  async restartSilentDays(tx: Queryable, enrolmentIds: string[], today: string): Promise<void> {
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

  async excuseReadings(tx: Queryable, enrolmentIds: string[], today: string): Promise<void> {
    await tx.run('update enrolments set readings_excused_through = $2 where id = any($1)', [
      enrolmentIds,
      today,
    ]);
  }
}
