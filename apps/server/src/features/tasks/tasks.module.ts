import { Module, type OnModuleInit } from '@nestjs/common';
import { AdherenceModule } from '#features/adherence/adherence.module';
import { LiveModule } from '#features/live/live.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RecordSavers } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
import { TaskNotesController } from './taskNotes.controller';
import { TaskNotesRepository } from './taskNotes.repository';
import { TaskNotesService } from './taskNotes.service';
import { TasksController } from './tasks.controller';
import { TasksRepository } from './tasks.repository';
import { TasksService } from './tasks.service';

@Module({
  imports: [AdherenceModule, LiveModule, PathwaysModule, SpacesModule, SyncModule],
  controllers: [TaskNotesController, TasksController],
  providers: [TaskNotesRepository, TaskNotesService, TasksRepository, TasksService],
  exports: [TaskNotesService],
})
export class TasksModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly tasks: TasksService
  ) {}

  onModuleInit(): void {
    this.savers.register('task', {
      needsTaskPermission: true,
      save: (delivery, records) => this.tasks.save(delivery, records),
    });
    this.savers.register('task_note', {
      needsTaskPermission: true,
      save: (delivery, records) => this.tasks.save(delivery, records),
    });
  }
}
