import { Module } from '@nestjs/common';
import { LibraryModule } from '#features/library/library.module';
import { DevicesModule } from '#features/readings/devices/devices.module';
import { MeasurementsModule } from '#features/readings/measurements/measurements.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AdviceModule } from '#features/today/advice/advice.module';
import { ResponsesModule } from '#features/today/responses/responses.module';
import { TasksModule } from '#features/today/tasks/tasks.module';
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
