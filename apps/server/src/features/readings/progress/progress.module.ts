import { Module } from '@nestjs/common';
import { SpacesModule } from '#features/spaces/spaces.module';
import { ProgressController } from './progress.controller';
import { ProgressRepository } from './progress.repository';
import { ProgressService } from './progress.service';

@Module({
  imports: [SpacesModule],
  controllers: [ProgressController],
  providers: [ProgressRepository, ProgressService],
  exports: [ProgressRepository],
})
export class ProgressModule {}
