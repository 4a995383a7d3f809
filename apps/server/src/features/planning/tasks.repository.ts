import type { Page } from '@mendalong/shared/contracts/paging';
import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Task, TaskChange, TaskRecord } from '@mendalong/shared/contracts/tasks';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Enrolment } from '#features/enrolments/enrolment';

type TemplateTraits = Pick<TaskTemplate, 'kind' | 'keepsDates'>;

@Injectable()
export class TasksRepository {
  async page(db: Queryable, enrolmentId: string, offset: number): Promise<Page<Task>> {
    const rows = await db.rows<{ task: Task }>(
      `select task from visible_tasks where enrolment_id = $1
       order by due_date desc, position limit $2 offset $3`,
      [enrolmentId, PAGE_LIMIT, offset]
    );
    return toPage(
      rows.map((row) => row.task),
      offset
    );
  }

  async exists(db: Queryable, record: TaskChange): Promise<boolean> {
    const task = await db.first(
      `select state from task_instances
       where enrolment_id = $1 and due_date = $2 and template_id = $3`,
      [record.enrolmentId, record.dueDate, record.templateId]
    );
    return task !== undefined;
  }

  async templateOf(db: Queryable, record: TaskChange): Promise<TemplateTraits> {
    const { template } = await db.one<{ template: TemplateTraits }>(
      `select json_strip_nulls(json_build_object('kind', kind, 'keepsDates', keeps_dates)) as template
       from task_instances task
       join task_templates template on template.version_id = task.version_id and template.id = task.template_id
       where enrolment_id = $1 and due_date = $2 and template_id = $3`,
      [record.enrolmentId, record.dueDate, record.templateId]
    );
    return template;
  }

  /**
   * Adds nothing if the task exists, or its template was never on the patient's pathway. A one-off
   * that was done for a start date since put back is still asked for when its days come.
   */
  async addAsWithdrawn(tx: Queryable, enrolment: Enrolment, record: TaskChange): Promise<void> {
    await tx.run(
      `insert into task_instances (enrolment_id, due_date, template_id, version_id, is_only_turn, is_withdrawn)
       select enrolment.id, $2, template.id, template.version_id,
              template.frequency = 'once' and $2::date - enrolment.start_date + 1 >= template.day_from, true
       from task_templates template
       join enrolments enrolment on enrolment.id = $1
       join pathway_versions version on version.id = template.version_id
       where template.id = $3 and version.id = $4 and version.pathway_id = $5
       on conflict do nothing`,
      [
        enrolment.enrolmentId,
        record.dueDate,
        record.templateId,
        record.versionId,
        enrolment.pathwayId,
      ]
    );
  }

  /** Being missed is no change by a person, so any tick beats it. A past day's undo is a miss. */
  async applyIfLatest(
    tx: Queryable,
    record: TaskRecord,
    userId: string,
    today: string
  ): Promise<void> {
    const isUndo = record.state === 'due';
    await tx.run(
      `update task_instances
       set state = case when $4 = 'due' and due_date < $7 and not is_withdrawn then 'missed' else $4 end,
           completed_by = $5, changed_at = $6
       where enrolment_id = $1 and due_date = $2 and template_id = $3
         and (changed_at is null or changed_at <= $6)`,
      [
        record.enrolmentId,
        record.dueDate,
        record.templateId,
        record.state,
        isUndo ? null : userId,
        record.changedAt,
        today,
      ]
    );
  }
}
