import type { BroadcastRequest, Reach } from '@mendalong/shared/contracts/broadcasts';
import type { DashboardFilter } from '@mendalong/shared/contracts/dashboard';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { Refusal } from '#errors/refusal';
import { SpacesService } from '#features/spaces/spaces.service';
import { DashboardService } from '#features/worklist/dashboard/dashboard.service';
import { UpdatesRepository } from '../updates.repository';
import { UpdatesService } from '../updates.service';
import { listChanged, listTooLong } from './broadcasts.reasons';

/** One transaction has to end well within the app's 15-second timeout. */
const MOST_PATIENTS = 10_000;

/** Sends one update to all in the dashboard's filtered list. Each patient gets a thread of their own. */
@Injectable()
export class BroadcastsService {
  constructor(
    private readonly database: Database,
    private readonly sent: UpdatesRepository,
    private readonly dashboard: DashboardService,
    private readonly spaces: SpacesService,
    private readonly updates: UpdatesService
  ) {}

  reach(staff: SignedInUser, filter: DashboardFilter): Promise<Reach> {
    return this.dashboard.countReachable(staff, filter);
  }

  async send(staff: SignedInUser, request: BroadcastRequest): Promise<Reach> {
    if (request.patients > MOST_PATIENTS) throw new Refusal(listTooLong);

    return this.database.transaction(async (tx) => {
      const alreadySent = await this.sent.countBroadcast(tx, staff.id, request.clientId);
      if (alreadySent.patients > 0) return alreadySent;

      const enrolmentIds = await this.dashboard.reachableIds(
        tx,
        staff,
        request.filter,
        MOST_PATIENTS + 1
      );
      if (enrolmentIds.length !== request.patients) throw new Refusal(listChanged);

      const reachedIds = await this.updates.post(tx, staff, enrolmentIds, request);
      await this.spaces.recordChangeToMany(tx, staff, reachedIds, 'sentUpdate');
      return this.sent.countBroadcast(tx, staff.id, request.clientId);
    });
  }
}
