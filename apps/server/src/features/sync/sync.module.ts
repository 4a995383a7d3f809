import { Module } from '@nestjs/common';
import { SpacesModule } from '#features/spaces/spaces.module';
import { ChangeTimesService } from './changeTimes.service';
import { PhoneClocksRepository } from './phoneClocks.repository';
import { ReceiptsRepository } from './receipts.repository';
import { RecordSavers } from './recordSavers';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [SpacesModule],
  controllers: [SyncController],
  providers: [
    ChangeTimesService,
    PhoneClocksRepository,
    ReceiptsRepository,
    RecordSavers,
    SyncService,
  ],
  exports: [RecordSavers],
})
export class SyncModule {}
