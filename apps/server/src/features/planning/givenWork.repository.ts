import type { GivenItem } from '@mendalong/shared/rules/planPreview';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';

/** The one-off tasks, answers and content that a patient gets only once for a start date. */
@Injectable()
export class GivenWorkRepository {
  /**
   * Oldest first. Work that reached the server only after its start date had changed has no former
   * date stored, so that is worked out from the day on which it was due.
   */
  list(db: Queryable, enrolmentId: string): Promise<GivenItem[]> {
    return db.rows(
      `select 'task' as kind, template_id as id, due_date as date, slot, is_only_turn as counts,
              state = 'due' as "isDue", state in ('done', 'skipped') as "isSettled",
              to_json(coalesce(
                former_start_dates,
                array(select due_date - (document -> 'dayFrom')::integer + 1 where not is_only_turn)
              )) as "formerStartDates"
       from task_instances task
       left join task_templates template
         on (template.version_id, template.id) = (task.version_id, template_id)
       where enrolment_id = $1 and (is_only_turn or document ->> 'frequency' = 'once')
       union all
       select 'assessment', assessment.id, due_date, 0, closes_turn, false, false,
              to_json(coalesce(
                former_start_dates,
                array(select due_date - (document -> 'dueDayOffset')::integer + 1 where not closes_turn)
              ))
       from assessment_responses response
       join assessments assessment on (assessment.version_id, assessment.id) = (response.version_id, assessment_id)
       where enrolment_id = $1 and not is_unfinished
       union all
       select 'content', content_item_id, released_on, 0, not is_withdrawn, false, false,
              to_json(coalesce(former_start_dates, '{}'))
       from content_releases where enrolment_id = $1
       order by date`,
      [enrolmentId]
    );
  }

  contentAwaitingAnswer(db: Queryable, enrolmentId: string): Promise<string[]> {
    return db.ids(
      'select content_item_id as id from content_releases where enrolment_id = $1 and needs_answer',
      [enrolmentId]
    );
  }

  /**
   * Notes what counted for the start date that the patient is leaving, and stores what counts from
   * now on. Every tick and read mark stays on record.
   */
  async recount(
    tx: Queryable,
    { enrolmentId, schedule }: Enrolment,
    counted: GivenItem[]
  ): Promise<void> {
    await tx.run(
      `with counted as (
         select * from unnest($3::uuid[], $4::date[]) as item (id, date)
       ), tasks as (
         update task_instances
         set former_start_dates = former_start_dates || case when is_only_turn then array[$2::date] end,
             is_only_turn = (template_id, due_date) in (table counted)
         where enrolment_id = $1 and (is_only_turn or (template_id, due_date) in (table counted))
       )
       update content_releases
       set former_start_dates = former_start_dates || case when not is_withdrawn then array[$2::date] end,
           is_withdrawn = (content_item_id, released_on) not in (table counted)
       where enrolment_id = $1`,
      [
        enrolmentId,
        schedule.startDate,
        counted.map(({ id }) => id),
        counted.map(({ date }) => date),
      ]
    );
  }
}
