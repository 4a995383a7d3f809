import {
  DAYS_BEFORE_PURGE,
  type DeletionReceipt,
  type DeletionRequest,
} from '@mendalong/shared/contracts/deletion';
import type { Page } from '@mendalong/shared/contracts/paging';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { Author, SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { DeparturesService } from '#features/circle/departures.service';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { RosterService } from '#features/staff/roster.service';
import { JobsRepository } from '#jobs/jobs.repository';
import { Clock } from '#services/clock';
import { sendCancellationLinkJob } from './deletion.jobs';
import { DeletionRepository, type Leaver } from './deletion.repository';
import { SuspensionService } from './suspension.service';

@Injectable()
export class DeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly departures: DeparturesService,
    private readonly jobs: JobsRepository,
    private readonly notices: NoticesService,
    private readonly requests: DeletionRepository,
    private readonly roster: RosterService,
    private readonly suspensions: SuspensionService,
    private readonly spaces: SpacesService
  ) {}

  requestOwn(user: SignedInUser): Promise<DeletionReceipt> {
    return this.request(user, { ...user, status: 'active' });
  }

  request(author: Author, user: Leaver): Promise<DeletionReceipt> {
    return this.database.transaction(async (tx) => {
      const receipt = await this.requests.insert(tx, user, {
        ...(await this.suspensions.suspend(tx, author, user)),
        requestedAt: this.clock.now(),
        purgeAt: this.clock.after(DAYS_BEFORE_PURGE * DAY_MS),
      });
      await this.departures.noteAccountClosed(tx, author, user.id);
      await this.spaces.recordForPatient(tx, author, user.id, 'requestedDeletion');
      await this.jobs.add(tx, sendCancellationLinkJob, { userId: user.id });
      for (const adminId of await this.roster.activeAdminIds(tx, user.providerId)) {
        await this.notices.queue(tx, adminId, 'deletionRequested');
      }
      return receipt;
    });
  }

  async pending(admin: SignedInUser, offset: number): Promise<Page<DeletionRequest>> {
    const page = await this.requests.page(this.database, admin.providerId, offset);
    await this.spaces.recordListing(
      admin,
      await this.requests.enrolmentIdsOf(this.database, page.items)
    );
    return page;
  }
}
