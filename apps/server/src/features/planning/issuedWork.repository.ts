import type { ContentItem } from '@mendalong/shared/contracts/pathways';
import type { GivenTask, PlannedTask } from '@mendalong/shared/rules/plannedTask';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import type { IssuedTask } from '@mendalong/shared/rules/restOfToday';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

interface OfEnrolment {
  enrolmentId: string;
}

export interface TaskToIssue extends PlannedTask, OfEnrolment {
  versionId: string;
  revision: number;
}

export interface Release extends OfEnrolment {
  item: ContentItem;
}

/** The tasks and content that planning hands to patients, many enrolments to a statement. */
@Injectable()
export class IssuedWorkRepository {
  /** The one-off tasks that each patient has been asked for, by enrolment. */
  givenTasks(db: Queryable, enrolmentIds: string[]): Promise<Map<string, GivenTask[]>> {
    return byEnrolment(
      db.rows<GivenTask & OfEnrolment>(
        `select enrolment_id as "enrolmentId", template_id as "templateId", due_date as "dueDate", slot,
                state in ('done', 'skipped') as "isSettled"
         from task_instances
         where enrolment_id = any($1) and is_only_turn
           and not (state = 'due' and (is_withdrawn or needs_call))`,
        [enrolmentIds]
      )
    );
  }

  /** The tasks that each patient sees on a date, by enrolment. */
  issuedOn(
    db: Queryable,
    enrolmentIds: string[],
    date: string
  ): Promise<Map<string, IssuedTask[]>> {
    return byEnrolment(
      db.rows<IssuedTask & OfEnrolment>(
        `select enrolment_id as "enrolmentId", template_id as "templateId", due_date as "dueDate", slot,
                version_id as "versionId", state, due_at as "dueAt", needs_call as "needsCall"
         from task_instances
         where enrolment_id = any($1) and due_date = $2 and not (state = 'due' and is_withdrawn)`,
        [enrolmentIds, date]
      )
    );
  }

  /**
   * A task that exists already is put back in the plan, with the new wording and time if it is still
   * due. It does not count as added late if it was in the plan before midday.
   */
  async issueTasks(
    tx: Queryable,
    tasks: TaskToIssue[],
    { isAddedLate }: { isAddedLate: boolean }
  ): Promise<void> {
    await tx.run(
      `insert into task_instances as task (is_added_late, enrolment_id, due_date, template_id, slot,
                                           version_id, revision, due_at, needs_call, is_only_turn, reading)
       select $1, * from unnest($2::uuid[], $3::date[], $4::uuid[], $5::integer[], $6::uuid[],
                                $7::integer[], $8::timestamptz[], $9::boolean[], $10::boolean[], $11::text[])
       on conflict (enrolment_id, due_date, template_id, slot) do update
         set is_withdrawn = false,
             is_added_late = task.is_added_late and excluded.is_added_late,
             is_only_turn = excluded.is_only_turn,
             version_id = case task.state when 'due' then excluded.version_id else task.version_id end,
             revision = case task.state when 'due' then excluded.revision else task.revision end,
             reading = case task.state when 'due' then excluded.reading else task.reading end,
           due_at = case task.state when 'due' then excluded.due_at else task.due_at end,
             needs_call = case task.state when 'due' then excluded.needs_call else task.needs_call end`,
      [
        isAddedLate,
        tasks.map((task) => task.enrolmentId),
        tasks.map((task) => task.dueDate),
        tasks.map((task) => task.templateId),
        tasks.map((task) => task.slot),
        tasks.map((task) => task.versionId),
        tasks.map((task) => task.revision),
        tasks.map((task) => task.dueAt),
        tasks.map((task) => task.needsCall),
        tasks.map((task) => task.template.frequency === 'once'),
        tasks.map((task) => readingAskedBy(task.template)),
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

  /**
   * Withdraws the past tasks that must not count as missed: those added late, and those that said to
   * call. A finished task stays visible. It is flagged too, so that a later undo is not a miss.
   */
  async withdrawExcused(tx: Queryable, enrolmentIds: string[]): Promise<void> {
    await tx.run(
      `update task_instances task set is_withdrawn = true
       from enrolments enrolment
       where enrolment.id = any($1) and task.enrolment_id = enrolment.id
         and task.due_date = enrolment.planned_through and (task.is_added_late or task.needs_call)`,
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

  async withdrawContent(tx: Queryable, releases: Release[]): Promise<void> {
    if (releases.length === 0) return;
    await tx.run(
      `update content_releases set is_withdrawn = true
       where (enrolment_id, content_item_id) in (select * from unnest($1::uuid[], $2::uuid[]))`,
      [releases.map((release) => release.enrolmentId), releases.map((release) => release.item.id)]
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

async function byEnrolment<Row extends OfEnrolment>(
  rows: Promise<Row[]>
): Promise<Map<string, Row[]>> {
  const grouped = new Map<string, Row[]>();
  for (const row of await rows) {
    grouped.set(row.enrolmentId, [...(grouped.get(row.enrolmentId) ?? []), row]);
  }
  return grouped;
}
