import type { Page } from '@mendalong/shared/contracts/paging';
import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Task, TaskChange, TaskRecord } from '@mendalong/shared/contracts/tasks';
import { buildTask, type TaskInstance } from '@mendalong/shared/rules/buildTask';
import { stageDayOn } from '@mendalong/shared/rules/stages';
import { itemOf } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Enrolment } from '#features/enrolments/enrolment';
import { VersionsRepository } from '#features/pathways/versions.repository';

@Injectable()
export class TasksRepository {
  constructor(private readonly versions: VersionsRepository) {}

  async page(db: Queryable, enrolmentId: string, offset: number): Promise<Page<Task>> {
    const rows = await db.rows<{ instance: TaskInstance }>(
      `select instance from visible_tasks where enrolment_id = $1
       order by due_date desc, position limit $2 offset $3`,
      [enrolmentId, PAGE_LIMIT, offset]
    );
    const instances = rows.map((row) => row.instance);
    return toPage(await this.versions.buildEach(db, instances, buildTask), offset);
  }

  /** Undefined if the patient has no such task. */
  async templateOf(db: Queryable, record: TaskChange): Promise<TaskTemplate | undefined> {
    const task = await db.first<{ versionId: string }>(
      `select version_id as "versionId" from task_instances
       where enrolment_id = $1 and due_date = $2 and template_id = $3`,
      [record.enrolmentId, record.dueDate, record.templateId]
    );
    if (!task) return undefined;
    const { taskTemplates } = await this.versions.get(db, task.versionId);
    return itemOf(taskTemplates, record.templateId);
  }

  /**
   * Stores a task that a phone ticked on an older plan, unless it exists or is not from this
   * pathway. A one-off task that was done before its days, as after a postponement, is asked for
   * again.
   */
  async addAsWithdrawn(tx: Queryable, enrolment: Enrolment, record: TaskChange): Promise<void> {
    const version = await this.versions.findOnPathway(tx, enrolment.pathwayId, record.versionId);
    const template = version?.taskTemplates.find(({ id }) => id === record.templateId);
    if (!template) return;

    const stageDay = stageDayOn(enrolment.schedule.startDate, record.dueDate);
    const isOnlyTurn = template.frequency === 'once' && stageDay >= template.dayFrom;
    await tx.run(
      `insert into task_instances (enrolment_id, due_date, template_id, version_id, is_only_turn, is_withdrawn)
       values ($1, $2, $3, $4, $5, true) on conflict do nothing`,
      [enrolment.enrolmentId, record.dueDate, record.templateId, record.versionId, isOnlyTurn]
    );
  }

  /** The latest change wins, and any tick replaces "missed". An undo on a past day is a miss. */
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
