import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { AlertDeliveryService } from '../alertDelivery/alertDelivery.service';
import { ColleaguesRepository } from '../colleagues/colleagues.repository';
import { SpacesService } from '../spaces/spaces.service';
import { AssignmentsRepository } from './assignments.repository';

@Injectable()
export class AssignmentsService {
  constructor(
    private readonly database: Database,
    private readonly assignments: AssignmentsRepository,
    private readonly colleagues: ColleaguesRepository,
    private readonly delivery: AlertDeliveryService,
    private readonly spaces: SpacesService
  ) {}

  reassign(staff: SignedInUser, enrolmentId: string, colleagueId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const isActive = await this.colleagues.lockActive(tx, staff.providerId, colleagueId);
      if (!isActive) throw new Refusal(notFound);

      await this.spaces.lockForChange(tx, staff, enrolmentId, 'assignment');
      await this.assignments.assign(tx, enrolmentId, colleagueId);
      await this.delivery.handOver(tx, staff.providerId);
    });
  }
}
