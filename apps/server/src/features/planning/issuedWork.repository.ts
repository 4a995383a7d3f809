import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { PlannedTask } from '@mendalong/shared/rules/taskPlan';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface Release {
  enrolmentId: string;
  item: ContentItem;
}

/** The tasks and content that planning hands to patients, many enrolments to a statement. */
@Injectable()
export class IssuedWorkRepository {
  /** The ids of the one-off templates already given, by enrolment. */
  async issuedOnceBefore(
    db: Queryable,
    enrolmentIds: string[],
    date: string
  ): Promise<Map<string, string[]>> {
    const rows = await db.rows<{ enrolmentId: string; templateIds: string[] }>(
      `select enrolment_id as "enrolmentId", array_agg(template_id) as "templateIds"
       from task_instances
       where enrolment_id = any($1) and is_only_turn and due_date < $2
         and not (is_withdrawn and state = 'due')
       group by enrolment_id`,
      [enrolmentIds, date]
    );
    return new Map(rows.map((row) => [row.enrolmentId, row.templateIds]));
  }

  /**
   * A task that exists already is put back in the plan, with the new wording if it is still due. It
   * does not count as added late if it was in the plan before midday.
   */
  async issueTasks(
    tx: Queryable,
    versionId: string,
    tasks: (PlannedTask & { enrolmentId: string })[],
    { isAddedLate }: { isAddedLate: boolean }
  ): Promise<void> {
    await tx.run(
      `insert into task_instances as task (version_id, is_added_late, enrolment_id, due_date,
                                           template_id, is_only_turn)
       select $1, $6, * from unnest($2::uuid[], $3::date[], $4::uuid[], $5::boolean[])
       on conflict (enrolment_id, due_date, template_id) do update
       set is_withdrawn = false,
           is_added_late = task.is_added_late and excluded.is_added_late,
           is_only_turn = excluded.is_only_turn,
           version_id = case task.state when 'due' then excluded.version_id else task.version_id end`,
      [
        versionId,
        tasks.map((task) => task.enrolmentId),
        tasks.map((task) => task.dueDate),
        tasks.map((task) => task.templateId),
        tasks.map((task) => task.template.frequency === 'once'),
        isAddedLate,
      ]
    );
  }

  /** A task that is withdrawn twice is flagged, so that it counts as late if it returns after midday. */
  async withdrawTasks(tx: Queryable, enrolmentIds: string[], date: string): Promise<void> {
    await tx.run(
      `update task_instances set is_added_late = is_added_late or is_withdrawn, is_withdrawn = true
       where enrolment_id = any($1) and due_date = $2`,
      [enrolmentIds, date]
    );
  }

  /** A finished task stays visible. It is flagged too, so that a later undo is not a miss. */
  async withdrawLateTasks(tx: Queryable, enrolmentIds: string[]): Promise<void> {
    await tx.run(
      `update task_instances task set is_withdrawn = true
       from enrolments enrolment
       where enrolment.id = any($1) and task.enrolment_id = enrolment.id
         and task.due_date = enrolment.planned_through and task.is_added_late`,
      [enrolmentIds]
    );
  }

  /** Starts at the last planned day, because earlier days were handled on earlier nights. */
  async markMissed(tx: Queryable, enrolmentIds: string[], today: string): Promise<void> {
    await tx.run(
      `update task_instances task set state = 'missed'
       from enrolments enrolment
       where enrolment.id = any($1) and task.enrolment_id = enrolment.id
         and task.due_date >= enrolment.planned_through and task.due_date < $2
         and task.state = 'due' and not task.is_withdrawn`,
      [enrolmentIds, today]
    );
  }

  async release(tx: Queryable, releases: Release[], today: string): Promise<void> {
    await tx.run(
      `insert into content_releases (enrolment_id, content_item_id, released_on)
       select *, $3::date from unnest($1::uuid[], $2::uuid[])
       on conflict (enrolment_id, content_item_id) do update
       set is_withdrawn = false, released_on = excluded.released_on
       where content_releases.is_withdrawn`,
      [
        releases.map((release) => release.enrolmentId),
        releases.map((release) => release.item.id),
        today,
      ]
    );
  }

  /** Stores whether any question about the item is still unanswered. */
  async recountQuestions(tx: Queryable, enrolmentId: string, itemId: string): Promise<void> {
    await tx.run(
      `update content_releases set needs_answer = exists (
         select from content_questions
         where enrolment_id = $1 and content_item_id = $2 and answered_at is null
       )
       where enrolment_id = $1 and content_item_id = $2`,
      [enrolmentId, itemId]
    );
  }
}
