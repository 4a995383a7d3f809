import type { Availability, AvailabilityRequest } from '@mendalong/shared/contracts/availability';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { Refusal } from '#errors/refusal';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { ColleaguesRepository } from '#features/people/colleagues/colleagues.repository';
import { Clock } from '#services/clock';
import { RosterService } from '../roster.service';
import { StaffRepository } from '../staff.repository';
import { coverNotAvailable } from './availability.reasons';

@Injectable()
export class AvailabilityService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly staff: StaffRepository,
    private readonly colleagues: ColleaguesRepository,
    private readonly notices: NoticesService,
    private readonly roster: RosterService
  ) {}

  async get(staff: SignedInUser): Promise<Availability> {
    return {
      ...(await this.staff.availability(this.database, staff.id)),
      outOfHours: (await this.staff.nightDuty(this.database, staff.id, this.clock.now())) ?? null,
    };
  }

  set(staff: SignedInUser, request: AvailabilityRequest): Promise<void> {
    const coverId = request.isAway ? request.coverId : null;
    return this.database.transaction(async (tx) => {
      await this.roster.lock(tx, staff.providerId);
      if (coverId !== null) await this.requireAvailable(tx, staff, coverId);
      await this.colleagues.setAvailability(tx, staff.id, { isAway: request.isAway, coverId });
      await this.roster.announceDutyChange(tx, staff.providerId);
      if (coverId !== null) await this.notices.queue(tx, coverId, 'coverBegun');
    });
  }

  private async requireAvailable(
    tx: Queryable,
    staff: SignedInUser,
    coverId: string
  ): Promise<void> {
    const { colleagues } = await this.staff.availability(tx, staff.id);
    const cover = colleagues.find((colleague) => colleague.id === coverId);
    if (!cover || cover.isAway) throw new Refusal(coverNotAvailable);
  }
}
