import { Module } from '@nestjs/common';
import { AdviceModule } from '#features/advice/advice.module';
import { DevicesModule } from '#features/devices/devices.module';
import { LibraryModule } from '#features/library/library.module';
import { MeasurementsModule } from '#features/measurements/measurements.module';
import { ResponsesModule } from '#features/responses/responses.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TasksModule } from '#features/tasks/tasks.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { ChangeTimesService } from './changeTimes.service';
import { PhoneClocksRepository } from './phoneClocks.repository';
import { ReceiptsRepository } from './receipts.repository';
import { SaversService } from './savers.service';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [
    ResponsesModule,
    TasksModule,
    UpdatesModule,
    MeasurementsModule,
    LibraryModule,
    AdviceModule,
    DevicesModule,
    SpacesModule,
  ],
  controllers: [SyncController],
  providers: [
    ChangeTimesService,
    PhoneClocksRepository,
    ReceiptsRepository,
    SaversService,
    SyncService,
  ],
  exports: [SaversService],
})
export class SyncModule {}
