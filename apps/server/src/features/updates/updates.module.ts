import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '#features/live/live.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RecordSavers, saveEach } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
import { TasksModule } from '#features/tasks/tasks.module';
import { UpdateNoticesModule } from '#features/updateNotices/updateNotices.module';
import { NoteAnswersController } from './noteAnswers.controller';
import { RepliesController } from './replies.controller';
import { RepliesRepository } from './replies.repository';
import { RepliesService } from './replies.service';
import { UpdatesController } from './updates.controller';
import { UpdatesRepository } from './updates.repository';
import { UpdatesService } from './updates.service';

@Module({
  imports: [LiveModule, SpacesModule, SyncModule, TasksModule, UpdateNoticesModule],
  controllers: [NoteAnswersController, RepliesController, UpdatesController],
  providers: [RepliesRepository, RepliesService, UpdatesRepository, UpdatesService],
  exports: [UpdatesService],
})
export class UpdatesModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly replies: RepliesService,
    private readonly updates: UpdatesService
  ) {}

  onModuleInit(): void {
    this.savers.register('reply', {
      needsTaskPermission: false,
      save: (delivery, records) =>
        saveEach(records, (record) => this.replies.save(delivery, record)),
    });
    this.savers.register('update_read', {
      needsTaskPermission: false,
      save: (delivery, records) =>
        saveEach(records, (record) => this.updates.saveRead(delivery, record)),
    });
  }
}
