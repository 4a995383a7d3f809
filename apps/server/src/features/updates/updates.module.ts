import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { UpdateNoticesModule } from '#features/notifications/updateNotices/updateNotices.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TasksModule } from '#features/today/tasks/tasks.module';
import { NoteAnswersController } from './noteAnswers.controller';
import { RepliesController } from './replies.controller';
import { RepliesRepository } from './replies.repository';
import { RepliesService } from './replies.service';
import { UpdatesController } from './updates.controller';
import { UpdatesRepository } from './updates.repository';
import { UpdatesService } from './updates.service';

@Module({
  imports: [LiveModule, SpacesModule, TasksModule, UpdateNoticesModule],
  controllers: [NoteAnswersController, RepliesController, UpdatesController],
  providers: [RepliesRepository, RepliesService, UpdatesRepository, UpdatesService],
  exports: [RepliesService, UpdatesService],
})
export class UpdatesModule {}
