import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { EnrolmentsRepository } from '#features/enrolments/enrolments.repository';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { ColleaguesRepository } from '#features/people/colleagues/colleagues.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { RosterService } from '#features/staff/roster.service';
import { Clock } from '#services/clock';

@Injectable()
export class AssignmentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly colleagues: ColleaguesRepository,
    private readonly enrolments: EnrolmentsRepository,
    private readonly history: HistoryRepository,
    private readonly notices: NoticesService,
    private readonly roster: RosterService,
    private readonly spaces: SpacesService
  ) {}

  reassign(staff: SignedInUser, enrolmentId: string, colleagueId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const isActive = await this.colleagues.lockActive(tx, staff.providerId, colleagueId);
      if (!isActive) throw new Refusal(notFound);

      await this.spaces.lockForChange(tx, staff, enrolmentId, 'assignment');
      const hasMoved = await this.enrolments.assign(tx, enrolmentId, colleagueId);
      if (!hasMoved) return;

      await this.history.recordHandOvers(tx, [enrolmentId], staff.id, this.clock.now());
      await this.roster.announceDutyChange(tx, staff.providerId);
      if (colleagueId === staff.id) return;
      await this.notices.queueWithPush(tx, {
        userId: colleagueId,
        enrolmentId,
        notice: 'patientAssigned',
      });
    });
  }
}
