import { Module } from '@nestjs/common';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { DashboardController } from './dashboard.controller';
import { DashboardRepository } from './dashboard.repository';
import { DashboardService } from './dashboard.service';

@Module({
  imports: [PathwaysModule, SpacesModule],
  controllers: [DashboardController],
  providers: [DashboardRepository, DashboardService],
  exports: [DashboardService],
})
export class DashboardModule {}
