import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { PathwaysModule } from '../pathways/pathways.module';
import { PlanningModule } from '../planning/planning.module';
import { PlanNoticesModule } from '../planNotices/planNotices.module';
import { SpacesModule } from '../spaces/spaces.module';
import { PlanChangesController } from './planChanges.controller';
import { PlanChangesRepository } from './planChanges.repository';
import { PlanChangesService } from './planChanges.service';
import { PlanPreviewsController } from './planPreviews.controller';
import { PlanPreviewsService } from './planPreviews.service';

@Module({
  imports: [HistoryModule, PathwaysModule, PlanningModule, PlanNoticesModule, SpacesModule],
  controllers: [PlanChangesController, PlanPreviewsController],
  providers: [PlanChangesRepository, PlanChangesService, PlanPreviewsService],
  exports: [PlanChangesRepository],
})
export class PlanChangesModule {}
