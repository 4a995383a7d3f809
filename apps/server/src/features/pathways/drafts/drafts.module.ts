import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { PathwaysModule } from '../pathways.module';
import { DraftsController } from './drafts.controller';
import { DraftsRepository } from './drafts.repository';
import { DraftsService } from './drafts.service';

@Module({
  imports: [LiveModule, PathwaysModule],
  controllers: [DraftsController],
  providers: [DraftsRepository, DraftsService],
  exports: [DraftsService],
})
export class DraftsModule {}
