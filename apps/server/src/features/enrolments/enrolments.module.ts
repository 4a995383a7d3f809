import { Module } from '@nestjs/common';
import { EnrolmentsRepository } from './enrolments.repository';
import { HistoryRepository } from './history.repository';
import { OwnChangesRepository } from './ownChanges.repository';
import { PlanChangesRepository } from './planChanges.repository';
import { ReadmissionsRepository } from './readmissions.repository';
import { StandingsRepository } from './standings.repository';

@Module({
  providers: [
    EnrolmentsRepository,
    HistoryRepository,
    OwnChangesRepository,
    PlanChangesRepository,
    ReadmissionsRepository,
    StandingsRepository,
  ],
  exports: [
    EnrolmentsRepository,
    HistoryRepository,
    OwnChangesRepository,
    PlanChangesRepository,
    ReadmissionsRepository,
    StandingsRepository,
  ],
})
export class EnrolmentsModule {}
