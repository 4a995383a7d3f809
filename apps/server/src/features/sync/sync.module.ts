import { Module } from '@nestjs/common';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { LibraryModule } from '#features/library/library.module';
import { ReadingsModule } from '#features/readings/readings.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TodayModule } from '#features/today/today.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { ChangeTimesService } from './changeTimes.service';
import { ReceiptsRepository } from './receipts.repository';
import { SaversService } from './savers.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [
    EnrolmentsModule,
    LibraryModule,
    ReadingsModule,
    SpacesModule,
    TodayModule,
    UpdatesModule,
  ],
  controllers: [SyncController],
  providers: [ChangeTimesService, ReceiptsRepository, SaversService, SyncService],
})
export class SyncModule {}
