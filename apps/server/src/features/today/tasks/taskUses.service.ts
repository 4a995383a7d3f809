import type { ListedUse, TaskUseRecord } from '@mendalong/shared/contracts/asNeeded';
import type { Page } from '@mendalong/shared/contracts/paging';
import { usesTooSoon } from '@mendalong/shared/rules/taskUses';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import type { Reason } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { TasksRepository } from '#features/planning/tasks.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { saveEach, type RefusedRecord, type SyncContext } from '#features/spaces/syncedRecords';
import { taskNotInPlan } from './tasks.reasons';
import { TaskUsesRepository } from './taskUses.repository';

@Injectable()
export class TaskUsesService {
  constructor(
    private readonly database: Database,
    private readonly live: LiveService,
    private readonly spaces: SpacesService,
    private readonly tasks: TasksRepository,
    private readonly uses: TaskUsesRepository
  ) {}

  async list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<ListedUse>> {
    const space = await this.spaces.read(staff, enrolmentId, 'tasks');
    return this.uses.page(this.database, space, offset);
  }

  async save(context: SyncContext, records: TaskUseRecord[]): Promise<RefusedRecord[]> {
    const refused = await saveEach(records, (record) => this.saveOne(context, record));
    for (const templateId of new Set(records.map((record) => record.templateId))) {
      await this.judge(context, templateId);
    }
    await this.live.refreshOtherMembers(context.tx, context.space.enrolmentId, context.user.id);
    return refused;
  }

  /** It is kept whatever has become of the task since, because it says what the patient took. */
  private async saveOne(
    { tx, user, space }: SyncContext,
    record: TaskUseRecord
  ): Promise<Reason | null> {
    const shown = await this.tasks.templateAsShown(tx, space, { ...record, dueDate: space.today });
    if (shown?.frequency !== 'as_needed') return taskNotInPlan;
    await this.uses.putIfLatest(tx, space, record, user.id);
    return null;
  }

  /** Judges all of the task's uses again, since one that arrives late or is undone alters the next. */
  private async judge({ tx, space }: SyncContext, templateId: string): Promise<void> {
    const uses = await this.uses.ofTask(tx, space, templateId);
    const ids = usesTooSoon(uses, ({ task }) => task.limits).map(({ id }) => id);
    if (await this.uses.markTooSoon(tx, space.enrolmentId, templateId, ids)) {
      await this.live.refreshStaff(tx, space.providerId);
    }
  }
}
