import { Module } from '@nestjs/common';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TodayController } from './today.controller';
import { TodayRepository } from './today.repository';
import { TodayService } from './today.service';

@Module({
  imports: [PathwaysModule, PlanningModule, SpacesModule],
  controllers: [TodayController],
  providers: [TodayRepository, TodayService],
})
export class TodayModule {}
