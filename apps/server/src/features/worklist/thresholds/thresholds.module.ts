import { Module } from '@nestjs/common';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { ThresholdsController } from './thresholds.controller';
import { ThresholdsRepository } from './thresholds.repository';
import { ThresholdsService } from './thresholds.service';

@Module({
  imports: [PathwaysModule, SpacesModule],
  controllers: [ThresholdsController],
  providers: [ThresholdsRepository, ThresholdsService],
})
export class ThresholdsModule {}
