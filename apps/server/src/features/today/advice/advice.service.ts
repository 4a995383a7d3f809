import type { AdviceDismissalRecord } from '@mendalong/shared/contracts/advice';
import type { SeenReport } from '@mendalong/shared/contracts/seenReports';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { LiveService } from '#features/notifications/live/live.service';
import { SpacesService } from '#features/spaces/spaces.service';
import type { RefusedRecord, SyncContext } from '#features/spaces/syncedRecords';
import { Clock } from '#services/clock';
import { AdviceRepository } from './advice.repository';

const SHOWN_FOR_MS = 2 * DAY_MS;

@Injectable()
export class AdviceService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly advice: AdviceRepository,
    private readonly live: LiveService,
    private readonly spaces: SpacesService
  ) {}

  /** None is refused, because its entry may still be on the way. `adviceFor` decides which count. */
  async saveDismissals(
    { tx, user, space }: SyncContext,
    records: AdviceDismissalRecord[]
  ): Promise<RefusedRecord[]> {
    await this.advice.insertDismissals(tx, space.enrolmentId, records, user.id);
    await this.live.refreshOtherMembers(tx, space.enrolmentId, user.id);
    return [];
  }

  async seenReports(user: SignedInUser, enrolmentId: string): Promise<SeenReport[]> {
    // Logged like the rest of Today, since it shows a carer none of the patient's own entries.
    const space = await this.spaces.read(user, enrolmentId, 'plan');
    const carerId = space.role === 'carer' ? user.id : null;
    return this.advice.seenReports(
      this.database,
      enrolmentId,
      carerId,
      this.clock.ago(SHOWN_FOR_MS)
    );
  }
}
