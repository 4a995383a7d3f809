import type { Page } from '@mendalong/shared/contracts/paging';
import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { Task, TaskChange, TaskRecord } from '@mendalong/shared/contracts/tasks';
import { buildTask, templateAsIssued, type TaskInstance } from '@mendalong/shared/rules/buildTask';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import { stageDayOn } from '@mendalong/shared/rules/stages';
import { slotsOf } from '@mendalong/shared/rules/taskPlan';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Enrolment } from '#features/enrolments/enrolment';
import { VersionsRepository, type Reader } from '#features/pathways/versions.repository';
import { zoneNamed } from '#services/zones';

const IS_TASK = 'enrolment_id = $1 and due_date = $2 and template_id = $3 and slot = $4';

@Injectable()
export class TasksRepository {
  constructor(private readonly versions: VersionsRepository) {}

  async page(db: Queryable, enrolment: Enrolment & Reader, offset: number): Promise<Page<Task>> {
    const rows = await db.rows<{ instance: TaskInstance }>(
      `select instance from visible_tasks where enrolment_id = $1
       order by due_date desc, position, due_at, slot limit $2 offset $3`,
      [enrolment.enrolmentId, PAGE_LIMIT, offset]
    );
    const instances = rows.map((row) => row.instance);
    return toPage(await this.build(db, enrolment, instances), offset);
  }

  build(db: Queryable, reader: Enrolment & Reader, instances: TaskInstance[]): Promise<Task[]> {
    return this.versions.buildEachFor(db, reader, instances, (version, instance) =>
      buildTask(version, reader.schedule, instance)
    );
  }

  /** Undefined if the patient has no such task. */
  async templateOf(
    db: Queryable,
    { schedule }: Enrolment,
    record: TaskChange
  ): Promise<TaskTemplate | undefined> {
    const task = await db.first<{ versionId: string; revision: number }>(
      `select version_id as "versionId", revision from task_instances where ${IS_TASK}`,
      keyOf(record)
    );
    if (!task) return undefined;
    const version = await this.versions.get(db, task.versionId);
    return templateAsIssued(version, schedule, { ...record, ...task });
  }

  /**
   * Stores a task that a phone ticked on an older plan, unless it exists or was never in a plan of
   * this patient's. A one-off task that was done before its days, as after a postponement, is asked
   * for again.
   */
  async addAsWithdrawn(tx: Queryable, enrolment: Enrolment, record: TaskChange): Promise<void> {
    const template = await this.templateWithSlot(tx, enrolment, record);
    if (!template) return;
    const stageDay = stageDayOn(enrolment.schedule.startDate, record.dueDate);
    const isOnlyTurn = template.frequency === 'once' && stageDay >= template.dayFrom;
    const dueAt = timeOfDay(template, record, enrolment);
    await tx.run(
      `insert into task_instances (enrolment_id, due_date, template_id, slot, version_id, revision,
                                   due_at, is_only_turn, is_withdrawn)
       values ($1, $2, $3, $4, $5, $6, $7, $8, true) on conflict do nothing`,
      [...keyOf(record), record.versionId, record.revision ?? 0, dueAt, isOnlyTurn]
    );
  }

  /** The latest change wins, and any tick replaces "missed". An undo on a past day is a miss. */
  async applyIfLatest(
    tx: Queryable,
    record: TaskRecord,
    userId: string,
    today: string
  ): Promise<boolean> {
    const isUndo = record.state === 'due';
    const changed = await tx.run(
      `update task_instances
       set state = case when $5 = 'due' and due_date < $8 and not is_withdrawn then 'missed' else $5 end,
           completed_by = $6, changed_at = $7, measurement_id = null
       where ${IS_TASK} and (changed_at is null or changed_at <= $7)`,
      [...keyOf(record), record.state, isUndo ? null : userId, record.changedAt, today]
    );
    return changed > 0;
  }

  /** A phone with no signal still shows the dose and time from before a change, and that is what was taken. */
  async keepWordingShown(tx: Queryable, enrolment: Enrolment, record: TaskRecord): Promise<void> {
    const latestRevision = revisionOf(enrolment.schedule);
    // Release 0.1.0 of the app sends no revision.
    const { state, versionId, revision = latestRevision } = record;
    const isOnLatestPlan = versionId === enrolment.versionId && revision >= latestRevision;
    if (state === 'due' || isOnLatestPlan) return;
    const shown = await this.templateWithSlot(tx, enrolment, { ...record, revision });
    if (!shown) return;

    await tx.run(
      `update task_instances
       set version_id = $5, revision = $6, due_at = case when $7 then due_at else $8 end
       where ${IS_TASK}`,
      [
        ...keyOf(record),
        versionId,
        revision,
        countsFromProcedure(shown),
        timeOfDay(shown, record, enrolment),
      ]
    );
  }

  /** Undefined if the version and the revision that the phone names gave no such task. */
  async templateAsShown(
    db: Queryable,
    { pathwayId, schedule }: Enrolment,
    shown: Pick<TaskChange, 'templateId' | 'dueDate' | 'versionId' | 'revision'>
  ): Promise<TaskTemplate | undefined> {
    const version = await this.versions.findOnPathway(db, pathwayId, shown.versionId);
    if (!version || (shown.revision ?? 0) > revisionOf(schedule)) return undefined;
    return templateAsIssued(version, schedule, shown);
  }

  private async templateWithSlot(
    db: Queryable,
    enrolment: Enrolment,
    record: TaskChange
  ): Promise<TaskTemplate | undefined> {
    const template = await this.templateAsShown(db, enrolment, record);
    return template && slotsOf(template).includes(record.slot) ? template : undefined;
  }
}

function timeOfDay(
  { times }: TaskTemplate,
  { slot, dueDate }: TaskChange,
  { timeZone }: Enrolment
): Date | undefined {
  const time = times?.find((each) => each.slot === slot);
  return time && new Date(zoneNamed(timeZone).instantAt(dueDate, time.at));
}

function keyOf({ enrolmentId, dueDate, templateId, slot }: TaskChange): unknown[] {
  return [enrolmentId, dueDate, templateId, slot];
}
