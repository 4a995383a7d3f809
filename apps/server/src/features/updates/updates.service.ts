import type { Page } from '@mendalong/shared/contracts/paging';
import type {
  SendUpdateRequest,
  Update,
  UpdateReadRecord,
} from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database, type Queryable } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal, type Reason } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { episodeEnded } from '../spaces/spaces.reasons';
import { SpacesService } from '../spaces/spaces.service';
import type { Delivery } from '../sync/recordSavers';
import { UpdateNoticesService } from '../updateNotices/updateNotices.service';
import { UpdatesRepository } from './updates.repository';

@Injectable()
export class UpdatesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notices: UpdateNoticesService,
    private readonly spaces: SpacesService,
    private readonly updates: UpdatesRepository
  ) {}

  async list(user: SignedInUser, enrolmentId: string, offset: number): Promise<Page<Update>> {
    const space = await this.spaces.read(user, enrolmentId, 'updates');
    return this.updates.page(this.database, space, user.id, offset);
  }

  send(staff: SignedInUser, enrolmentId: string, request: SendUpdateRequest): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'updates', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(episodeEnded);
      await this.post(tx, staff, [enrolmentId], request);
    });
  }

  /** The caller checks access. Returns the enrolments that did not have the update already. */
  async post(
    tx: Queryable,
    staff: SignedInUser,
    enrolmentIds: string[],
    request: SendUpdateRequest
  ): Promise<string[]> {
    const added = await this.updates.add(tx, enrolmentIds, staff.id, request, this.clock.now());
    const updateIds = added.map((update) => update.id);
    await this.notices.announceUpdates(tx, updateIds);
    return added.map((update) => update.enrolmentId);
  }

  async saveRead({ tx, user, space }: Delivery, record: UpdateReadRecord): Promise<Reason | null> {
    if (!(await this.updates.isVisible(tx, space, record.updateId))) return notFound;
    await this.updates.markRead(tx, user.id, record);
    return null;
  }
}
