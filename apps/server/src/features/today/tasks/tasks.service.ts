import type { Page } from '@mendalong/shared/contracts/paging';
import type {
  Task,
  TaskChange,
  TaskNoteRecord,
  TaskRecord,
} from '@mendalong/shared/contracts/tasks';
import { PLAN_DAYS } from '@mendalong/shared/contracts/today';
import { addDays } from '@mendalong/shared/rules/calendar';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import { readingAskedBy } from '@mendalong/shared/rules/readingTasks';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import type { Reason } from '#errors/refusal';
import { AdherenceService } from '#features/monitoring/adherence/adherence.service';
import { MissedTasksService } from '#features/monitoring/lapses/missedTasks.service';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { PlanningService } from '#features/planning/planning.service';
import { ReadingTasksService } from '#features/planning/readingTasks.service';
import { TasksRepository } from '#features/planning/tasks.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { saveEach, type SyncContext, type RefusedRecord } from '#features/spaces/syncedRecords';
import { TaskNotesService } from './taskNotes.service';
import { dayNotBegun, taskNotInPlan } from './tasks.reasons';

@Injectable()
export class TasksService {
  constructor(
    private readonly database: Database,
    private readonly adherence: AdherenceService,
    private readonly live: LiveService,
    private readonly missedTasks: MissedTasksService,
    private readonly notes: TaskNotesService,
    private readonly planning: PlanningService,
    private readonly readingTasks: ReadingTasksService,
    private readonly spaces: SpacesService,
    private readonly tasks: TasksRepository,
    private readonly versions: VersionsRepository
  ) {}

  async list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<Task>> {
    const space = await this.spaces.read(staff, enrolmentId, 'tasks');
    return this.tasks.page(this.database, space, offset);
  }

  async save(
    context: SyncContext,
    records: (TaskRecord | TaskNoteRecord)[]
  ): Promise<RefusedRecord[]> {
    const refused = await saveEach(records, (record) => this.saveOne(context, record));

    const { tx, user, space } = context;
    const pathway = await this.versions.get(tx, space.versionId);
    if (records.some((record) => altersToday(space, pathway, record))) {
      await this.planning.refit(tx, space);
    }
    await this.adherence.recalculate(tx, space, pathway, space.plannedThrough);
    await this.missedTasks.judgeChanges(tx, space, pathway, {
      records: records.filter((record) => record.kind === 'task'),
      userId: user.id,
    });
    await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    return refused;
  }

  private async saveOne(
    context: SyncContext,
    record: TaskRecord | TaskNoteRecord
  ): Promise<Reason | null> {
    const { tx, user, space } = context;
    if (record.dueDate > space.today) return dayNotBegun;
    if (mayBeFromEarlierPlan(space, record)) await this.tasks.addAsWithdrawn(tx, space, record);
    const template = await this.tasks.templateOf(tx, space, record);
    if (!template) return taskNotInPlan;

    if (
      record.kind === 'task' &&
      (await this.tasks.applyIfLatest(tx, record, user.id, space.today))
    ) {
      await this.tasks.keepWordingShown(tx, space, record);
      // An undone skip leaves the task open to a reading, and a skip frees the reading that it had.
      if (readingAskedBy(template)) await this.readingTasks.pairAfresh(tx, [record], space.today);
    }
    await this.notes.keep(context, record, template);
    return null;
  }
}

/** Whether an offline phone may still have been following the plan from before its last change. */
function mayBeFromEarlierPlan({ planChangedOn }: Space, { dueDate }: TaskChange): boolean {
  return planChangedOn !== null && dueDate <= addDays(planChangedOn, PLAN_DAYS);
}

/**
 * After a change of plan, today's tasks depend on which are settled: an undone dose takes its new time,
 * and a dose that was taken holds new times back until tomorrow. A step of preparation that was ticked
 * on an earlier day is not asked for again, and one that said to call no longer flags the plan to staff.
 */
function altersToday(
  space: Space,
  { taskTemplates }: PathwayVersion,
  record: TaskRecord | TaskNoteRecord
): boolean {
  if (record.kind !== 'task' || space.status !== 'active') return false;
  const isFromEarlierVersion = record.versionId !== space.versionId;
  const followsChange =
    space.planChangedOn === space.today ||
    (record.dueDate === space.today && mayBeFromEarlierPlan(space, record));
  if (followsChange && (record.state === 'due' || isFromEarlierVersion)) return true;
  const template = taskTemplates.find(({ id }) => id === record.templateId);
  return template !== undefined && countsFromProcedure(template);
}
