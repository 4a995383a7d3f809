import type { OwnThreshold } from '@mendalong/shared/rules/patientRules';
import type { Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { violatedConstraint } from '#database/failures';
import { Refusal } from '#errors/refusal';
import { alreadyEnrolled } from './enrolments.reasons';

/** What can be set for one patient: their schedule and their own thresholds. */
@Injectable()
export class PlanChangesRepository {
  async setHold(tx: Queryable, enrolmentId: string, hold: Schedule['hold']): Promise<void> {
    await tx.run('update enrolments set held_stage_id = $2, held_since = $3 where id = $1', [
      enrolmentId,
      hold?.stageId,
      hold?.since,
    ]);
  }

  /**
   * Also excuses the days spent waiting for the old date, so that moving it earlier raises no alert
   * about missing readings. If the old date was only set today, there are no such days.
   */
  async setStartDate(tx: Queryable, enrolmentId: string, startDate: string): Promise<void> {
    try {
      await tx.run(
        `update enrolments
         set start_date = $2, readings_excused_through = case
           when exists (
             select from episode_events
             where enrolment_id = $1 and date = planned_through
               and event ->> 'kind' = 'start_date_changed'
           ) then readings_excused_through
           else least(planned_through, (select through from excused_readings where enrolment_id = $1))
         end
         where id = $1`,
        [enrolmentId, startDate]
      );
    } catch (error) {
      if (violatedConstraint(error) === 'enrolments_not_twice') throw new Refusal(alreadyEnrolled);
      throw error;
    }
  }

  async setStartTime(tx: Queryable, enrolmentId: string, startTime?: string): Promise<void> {
    await tx.run('update enrolments set start_time = $2 where id = $1', [enrolmentId, startTime]);
  }

  async pause(tx: Queryable, enrolmentId: string): Promise<void> {
    await tx.run('update enrolments set is_paused = true where id = $1', [enrolmentId]);
  }

  /** Nothing was asked during the pause, so it does not count as silence. */
  async resume(tx: Queryable, enrolmentId: string, today: string): Promise<void> {
    await tx.run('update enrolments set is_paused = false, quiet_since = $2 where id = $1', [
      enrolmentId,
      today,
    ]);
  }

  /** Null removes the patient's own threshold. */
  async setThreshold(
    tx: Queryable,
    enrolmentId: string,
    ruleId: string,
    threshold: OwnThreshold | null
  ): Promise<void> {
    await tx.run(
      'update enrolments set thresholds = jsonb_strip_nulls(thresholds || $2) where id = $1',
      [enrolmentId, { [ruleId]: threshold }]
    );
  }
}
