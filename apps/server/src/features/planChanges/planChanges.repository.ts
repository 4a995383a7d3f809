import type { WorkToRepeat } from '@mendalong/shared/rules/newStartDate';
import type { PatientPlan } from '@mendalong/shared/rules/planPreview';
import type { Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import { violatedConstraint } from '../../database/failures';
import { Refusal } from '../../errors/refusal';
import { alreadyEnrolled } from '../enrolments/enrolments.reasons';
import type { Space } from '../spaces/space';

@Injectable()
export class PlanChangesRepository {
  /** A one-off task that is still due today is not yet counted as given: a change may withdraw it. */
  givenSoFar(db: Queryable, space: Space): Promise<Omit<PatientPlan, 'schedule'>> {
    return db.one(
      `select answered,
              array(
                select template_id from task_instances
                where enrolment_id = $1 and is_only_turn and state <> 'due'
              ) as "issuedOnceIds",
              array(
                select content_item_id from content_releases where enrolment_id = $1 and not is_withdrawn
              ) as "releasedIds"
       from answered_turns($1, $2)`,
      [space.enrolmentId, space.versionId]
    );
  }

  async contentAwaitingAnswer(db: Queryable, enrolmentId: string): Promise<string[]> {
    const rows = await db.rows<{ id: string }>(
      'select content_item_id as id from content_releases where enrolment_id = $1 and needs_answer',
      [enrolmentId]
    );
    return rows.map((row) => row.id);
  }

  async setHold(tx: Queryable, enrolmentId: string, hold: Schedule['hold']): Promise<void> {
    await tx.run('update enrolments set held_stage_id = $2, held_since = $3 where id = $1', [
      enrolmentId,
      hold?.stageId,
      hold?.since,
    ]);
  }

  /** An earlier date expects no readings of the days that were spent waiting for the old one. */
  async setStartDate(tx: Queryable, enrolmentId: string, startDate: string): Promise<void> {
    try {
      await tx.run(
        `update enrolments
         set start_date = $2, readings_excused_through = least(
           planned_through, (select through from excused_readings where enrolment_id = $1)
         )
         where id = $1`,
        [enrolmentId, startDate]
      );
    } catch (error) {
      if (violatedConstraint(error) === 'enrolments_not_twice') throw new Refusal(alreadyEnrolled);
      throw error;
    }
  }

  /** Every tick, answer and read mark stays on record. */
  async repeatWork(tx: Queryable, enrolmentId: string, work: WorkToRepeat): Promise<void> {
    await tx.run(
      `update task_instances set is_only_turn = false
       where enrolment_id = $1 and is_only_turn and template_id = any($2)`,
      [enrolmentId, work.templateIds]
    );
    await tx.run(
      `update assessment_responses set closes_turn = false
       where enrolment_id = $1 and assessment_id = any($2)`,
      [enrolmentId, work.assessmentIds]
    );
    await tx.run(
      `update content_releases set is_withdrawn = true
       where enrolment_id = $1 and content_item_id = any($2)`,
      [enrolmentId, work.contentItemIds]
    );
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
}
