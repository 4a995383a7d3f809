import type { Page } from '@mendalong/shared/contracts/paging';
import type {
  SendUpdateRequest,
  Update,
  UpdateReadRecord,
} from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal, type Reason } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { SpacesService } from '../spaces/spaces.service';
import type { Delivery } from '../sync/recordSavers';
import { episodeEnded } from '../sync/sync.reasons';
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
      const newIds = await this.updates.add(tx, [enrolmentId], staff.id, request, this.clock.now());
      await this.notices.announceUpdates(tx, newIds);
    });
  }

  async saveRead({ tx, user, space }: Delivery, record: UpdateReadRecord): Promise<Reason | null> {
    if (!(await this.updates.isVisible(tx, space, record.updateId))) return notFound;
    await this.updates.markRead(tx, user.id, record);
    return null;
  }
}
