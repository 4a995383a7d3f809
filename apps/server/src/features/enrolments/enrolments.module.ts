import { Module } from '@nestjs/common';
import { EndingsRepository } from './endings.repository';
import { EnrolmentsRepository } from './enrolments.repository';
import { HistoryRepository } from './history.repository';
import { OwnChangesRepository } from './ownChanges.repository';
import { PlanChangesRepository } from './planChanges.repository';
import { ReadmissionsRepository } from './readmissions.repository';
import { StandingsRepository } from './standings.repository';

@Module({
  providers: [
    EndingsRepository,
    EnrolmentsRepository,
    HistoryRepository,
    OwnChangesRepository,
    PlanChangesRepository,
    ReadmissionsRepository,
    StandingsRepository,
  ],
  exports: [
    EndingsRepository,
    EnrolmentsRepository,
    HistoryRepository,
    OwnChangesRepository,
    PlanChangesRepository,
    ReadmissionsRepository,
    StandingsRepository,
  ],
})
export class EnrolmentsModule {}
