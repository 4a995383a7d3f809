import { Module } from '@nestjs/common';
import { AdherenceModule } from '#features/monitoring/adherence/adherence.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TaskNotesController } from './taskNotes.controller';
import { TaskNotesRepository } from './taskNotes.repository';
import { TaskNotesService } from './taskNotes.service';
import { TasksController } from './tasks.controller';
import { TasksRepository } from './tasks.repository';
import { TasksService } from './tasks.service';

@Module({
  imports: [AdherenceModule, LiveModule, PathwaysModule, SpacesModule],
  controllers: [TaskNotesController, TasksController],
  providers: [TaskNotesRepository, TaskNotesService, TasksRepository, TasksService],
  exports: [TasksService, TaskNotesService],
})
export class TasksModule {}
