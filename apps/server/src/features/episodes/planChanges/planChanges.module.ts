import { Module } from '@nestjs/common';
import { HistoryModule } from '#features/enrolments/history.module';
import { AdherenceModule } from '#features/monitoring/adherence/adherence.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { PlanNoticesModule } from '../planNotices/planNotices.module';
import { CrossedTasksRepository } from './crossedTasks.repository';
import { GivenWorkRepository } from './givenWork.repository';
import { PastWorkService } from './pastWork.service';
import { PlanChangesController } from './planChanges.controller';
import { PlanChangesRepository } from './planChanges.repository';
import { PlanChangesService } from './planChanges.service';
import { PlanPreviewsController } from './planPreviews.controller';
import { PlanPreviewsService } from './planPreviews.service';

@Module({
  imports: [
    AdherenceModule,
    HistoryModule,
    PathwaysModule,
    PlanningModule,
    PlanNoticesModule,
    SpacesModule,
  ],
  controllers: [PlanChangesController, PlanPreviewsController],
  providers: [
    CrossedTasksRepository,
    GivenWorkRepository,
    PastWorkService,
    PlanChangesRepository,
    PlanChangesService,
    PlanPreviewsService,
  ],
  exports: [PlanChangesRepository],
})
export class PlanChangesModule {}
