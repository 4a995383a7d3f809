import type { ListedUse, TaskUse, TaskUseRecord } from '@mendalong/shared/contracts/asNeeded';
import type { Page } from '@mendalong/shared/contracts/paging';
import { asNeededTask } from '@mendalong/shared/rules/asNeeded';
import { templateAsIssued } from '@mendalong/shared/rules/buildTask';
import { timeUsed } from '@mendalong/shared/rules/taskUses';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';
import type { Enrolment } from '#features/enrolments/enrolment';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';

const USE_COLUMNS = 'use, date, version_id as "versionId", revision, is_too_soon as "isTooSoon"';

const LATEST_FIRST = `select ${USE_COLUMNS} from standing_uses where enrolment_id = $1
  order by used_at desc, id desc limit $2 offset $3`;

interface UseRow extends Pick<ListedUse, 'date' | 'isTooSoon'> {
  use: TaskUse;
  versionId: string;
  revision: number;
}

@Injectable()
export class TaskUsesRepository {
  constructor(private readonly versions: VersionsRepository) {}

  /** Latest first. */
  async page(db: Queryable, space: Space, offset: number): Promise<Page<ListedUse>> {
    const rows = await db.rows<UseRow>(LATEST_FIRST, [space.enrolmentId, PAGE_LIMIT, offset]);
    return toPage(await this.build(db, space, rows), offset);
  }

  /** The latest so many, oldest first. */
  async latest(db: Queryable, space: Space, most: number): Promise<ListedUse[]> {
    const rows = await db.rows<UseRow>(LATEST_FIRST, [space.enrolmentId, most, 0]);
    return this.build(db, space, rows.reverse());
  }

  /** Oldest first. */
  async *allInPages(tx: Queryable, space: Space): AsyncGenerator<ListedUse[]> {
    const pages = tx.pages<UseRow>(
      `select ${USE_COLUMNS} from standing_uses where enrolment_id = $1 order by used_at, id`,
      [space.enrolmentId]
    );
    for await (const rows of pages) yield await this.build(tx, space, rows);
  }

  /** Oldest first. */
  async ofTask(db: Queryable, space: Space, templateId: string): Promise<ListedUse[]> {
    const rows = await db.rows<UseRow>(
      `select ${USE_COLUMNS} from standing_uses
       where enrolment_id = $1 and template_id = $2 order by used_at, id`,
      [space.enrolmentId, templateId]
    );
    return this.build(db, space, rows);
  }

  /** The latest change wins. A use never moves to another task. */
  async putIfLatest(
    tx: Queryable,
    { enrolmentId, timeZone }: Enrolment,
    record: TaskUseRecord,
    userId: string
  ): Promise<void> {
    await tx.run(
      `insert into task_uses as stored (enrolment_id, id, template_id, version_id, revision, used_at,
                                        date, is_undone, changed_at, changed_by)
       values ($1, $2, $3, $4, $5, $6, ($6::timestamptz at time zone $7)::date, $8, $9, $10)
       on conflict (enrolment_id, id) do update
       set version_id = excluded.version_id, revision = excluded.revision, used_at = excluded.used_at,
           date = excluded.date, is_undone = excluded.is_undone, changed_at = excluded.changed_at,
           changed_by = excluded.changed_by
       where stored.template_id = excluded.template_id
         and (stored.changed_at, stored.is_undone) <= (excluded.changed_at, excluded.is_undone)`,
      [
        enrolmentId,
        record.id,
        record.templateId,
        record.versionId,
        record.revision ?? 0,
        timeUsed(record),
        timeZone,
        record.isUndone,
        record.changedAt,
        userId,
      ]
    );
  }

  /** Marks these uses of the task, and no others. Returns whether that changed any. */
  async markTooSoon(
    tx: Queryable,
    enrolmentId: string,
    templateId: string,
    ids: string[]
  ): Promise<boolean> {
    const changed = await tx.run(
      `update task_uses set is_too_soon = not is_too_soon
       where enrolment_id = $1 and template_id = $2
         and is_too_soon <> (id in (select unnest($3::uuid[])))`,
      [enrolmentId, templateId, ids]
    );
    return changed > 0;
  }

  private build(db: Queryable, space: Space, rows: UseRow[]): Promise<ListedUse[]> {
    return this.versions.buildEachFor(
      db,
      space,
      rows,
      (version, { use, date, revision, isTooSoon }) => {
        const template = templateAsIssued(version, space.schedule, {
          ...use,
          dueDate: date,
          revision,
        });
        if (!template) throw new Error(`The plan has no task ${use.templateId}.`);
        return { ...use, date, isTooSoon, task: asNeededTask(version, revision, template) };
      }
    );
  }
}
