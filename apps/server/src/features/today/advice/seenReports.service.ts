import type { SeenReport } from '@mendalong/shared/contracts/seenReports';
import { DAY_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { SeenReportsRepository } from './seenReports.repository';

const SHOWN_FOR_MS = 2 * DAY_MS;

@Injectable()
export class SeenReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reports: SeenReportsRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(user: SignedInUser, enrolmentId: string): Promise<SeenReport[]> {
    // Logged like the rest of Today, since it shows a carer none of the patient's own entries.
    const space = await this.spaces.read(user, enrolmentId, 'plan');
    const carerId = space.role === 'carer' ? user.id : null;
    return this.reports.latest(this.database, enrolmentId, carerId, this.clock.ago(SHOWN_FOR_MS));
  }
}
