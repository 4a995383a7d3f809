import type { AdviceDismissalRecord } from '@mendalong/shared/contracts/advice';
import { Injectable } from '@nestjs/common';
import { LiveService } from '#features/notifications/live/live.service';
import type { SyncContext, RefusedRecord } from '#features/spaces/syncedRecords';
import { DismissalsRepository } from './dismissals.repository';

@Injectable()
export class DismissalsService {
  constructor(
    private readonly dismissals: DismissalsRepository,
    private readonly live: LiveService
  ) {}

  /** None is refused, because its entry may still be on the way. `adviceFor` decides which count. */
  async save(
    { tx, user, space }: SyncContext,
    records: AdviceDismissalRecord[]
  ): Promise<RefusedRecord[]> {
    await this.dismissals.insert(tx, space.enrolmentId, records, user.id);
    await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    return [];
  }
}
