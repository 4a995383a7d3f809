import { Module } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { LibraryModule } from '#features/library/library.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { ReadingsModule } from '#features/readings/readings.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TodayModule } from '#features/today/today.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { WorklistModule } from '#features/worklist/worklist.module';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { EpisodesRepository } from './episodes.repository';
import { ExportsController } from './exports.controller';
import { ExportsService } from './exports.service';
import { BundleService } from './fhir/bundle.service';
import { EntriesRepository } from './fhir/entries.repository';
import { SummaryRepository } from './summary/summary.repository';
import { SummaryService } from './summary/summary.service';
import { TimelineController } from './timeline/timeline.controller';
import { TimelineRepository } from './timeline/timeline.repository';
import { TimelineService } from './timeline/timeline.service';

@Module({
  imports: [
    EnrolmentsModule,
    LibraryModule,
    PathwaysModule,
    RateLimitsModule,
    ReadingsModule,
    SpacesModule,
    TodayModule,
    UpdatesModule,
    WorklistModule,
  ],
  controllers: [ExportsController, TimelineController],
  providers: [
    BundleService,
    EntriesRepository,
    EpisodesRepository,
    ExportsService,
    SummaryRepository,
    SummaryService,
    TimelineRepository,
    TimelineService,
  ],
})
export class RecordsModule {}
