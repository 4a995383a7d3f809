import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import { concernsMembers, tellChange } from '@mendalong/shared/rules/toldChanges';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import type { Enrolment } from '#features/enrolments/enrolment';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { ChangesRepository } from './changes.repository';

/** Tells what staff have changed in one patient's plan, and who has confirmed it. */
@Injectable()
export class ChangesService {
  constructor(
    private readonly changes: ChangesRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** As staff see them, oldest first. */
  async list(db: Queryable, enrolment: Enrolment): Promise<ListedChange[]> {
    const revision = revisionOf(enrolment.schedule);
    if (revision === 0) return [];
    const rows = await this.changes.list(db, enrolment, revision);
    return this.versions.buildEach(db, rows, (pathway, row) => {
      const told = tellChange(pathway, enrolment.schedule, row);
      const { madeByName, confirmations, isUnconfirmed } = row;
      return concernsMembers(told)
        ? { ...told, madeByName, confirmations, isUnconfirmed }
        : { ...told, madeByName, confirmations: [], isUnconfirmed: false };
    });
  }
}
