import { Module } from '@nestjs/common';
import { HistoryModule } from '#features/enrolments/history.module';
import { LibraryModule } from '#features/library/library.module';
import { ProgressModule } from '#features/readings/progress/progress.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AlertsModule } from '#features/worklist/alerts/alerts.module';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { EpisodesRepository } from './episodes.repository';
import { ExportsController } from './exports.controller';
import { ExportsService } from './exports.service';
import { EntriesRepository } from './fhir/entries.repository';
import { SummaryRepository } from './summary/summary.repository';
import { SummaryService } from './summary/summary.service';

@Module({
  imports: [
    AlertsModule,
    HistoryModule,
    LibraryModule,
    ProgressModule,
    RateLimitsModule,
    SpacesModule,
  ],
  controllers: [ExportsController],
  providers: [
    EntriesRepository,
    EpisodesRepository,
    ExportsService,
    SummaryRepository,
    SummaryService,
  ],
})
export class ExportsModule {}
