import { Module } from '@nestjs/common';
import { EnrolmentsRepository } from './enrolments.repository';
import { HistoryRepository } from './history.repository';
import { PlanChangesRepository } from './planChanges.repository';
import { StandingsRepository } from './standings.repository';

@Module({
  providers: [EnrolmentsRepository, HistoryRepository, PlanChangesRepository, StandingsRepository],
  exports: [EnrolmentsRepository, HistoryRepository, PlanChangesRepository, StandingsRepository],
})
export class EnrolmentsModule {}
