import type {
  ChangeConfirmationRecord,
  ListedChange,
  ToldChange,
} from '@mendalong/shared/contracts/listedChanges';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import { asMembersSeeIt, concernsMembers, tellChange } from '@mendalong/shared/rules/toldChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { ChangesRepository, type MadeOnVersion } from './changes.repository';

/** Tells what staff have changed in one patient's plan, and who has confirmed it. */
@Injectable()
export class ChangesService {
  constructor(
    private readonly changes: ChangesRepository,
    private readonly live: LiveService,
    private readonly versions: VersionsRepository
  ) {}

  /** As staff see them, oldest first. */
  async list(db: Queryable, space: Space): Promise<ListedChange[]> {
    const revision = revisionOf(space.schedule);
    if (revision === 0) return [];
    const rows = await this.changes.list(db, space, revision);
    return this.versions.buildEachFor(db, space, rows, (pathway, row) => {
      const told = tellChange(pathway, space.schedule, row);
      const { madeByName, confirmations, isUnconfirmed } = row;
      return concernsMembers(told)
        ? { ...told, madeByName, confirmations, isUnconfirmed }
        : { ...told, madeByName, confirmations: [], isUnconfirmed: false };
    });
  }

  /** For Today. After a discharge there is no plan to follow, and so nothing to confirm. */
  async tellMember(db: Queryable, space: Space, changes: MadeOnVersion[]): Promise<ToldChange[]> {
    if (space.status === 'discharged') return [];
    const told = await this.versions.buildEachFor(db, space, changes, (pathway, change) =>
      tellChange(pathway, space.schedule, change)
    );
    return told.filter(concernsMembers).map(asMembersSeeIt);
  }

  async saveConfirmations(
    { tx, user, space }: SyncContext,
    records: ChangeConfirmationRecord[]
  ): Promise<void> {
    for (const record of records) await this.changes.confirm(tx, user.id, record);
    await this.live.refreshStaffOf(tx, space.enrolmentId);
  }
}
