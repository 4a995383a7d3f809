import { Module } from '@nestjs/common';
import { SpacesModule } from '../spaces/spaces.module';
import { ReceiptsRepository } from './receipts.repository';
import { RecordSavers } from './recordSavers';
import { SyncController } from './sync.controller';
import { SyncService } from './sync.service';

@Module({
  imports: [SpacesModule],
  controllers: [SyncController],
  providers: [ReceiptsRepository, RecordSavers, SyncService],
  exports: [RecordSavers],
})
export class SyncModule {}
