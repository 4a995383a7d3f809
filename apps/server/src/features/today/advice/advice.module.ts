import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { DismissalsRepository } from './dismissals.repository';
import { DismissalsService } from './dismissals.service';

@Module({
  imports: [LiveModule],
  providers: [DismissalsRepository, DismissalsService],
  exports: [DismissalsService],
})
export class AdviceModule {}
