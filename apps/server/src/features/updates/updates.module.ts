import { Module } from '@nestjs/common';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TodayModule } from '#features/today/today.module';
import { WorklistModule } from '#features/worklist/worklist.module';
import { BroadcastsController } from './broadcasts/broadcasts.controller';
import { BroadcastsService } from './broadcasts/broadcasts.service';
import { NoteAnswersController } from './noteAnswers.controller';
import { RepliesController } from './replies.controller';
import { RepliesRepository } from './replies.repository';
import { RepliesService } from './replies.service';
import { UpdatesController } from './updates.controller';
import { UpdatesRepository } from './updates.repository';
import { UpdatesService } from './updates.service';

@Module({
  imports: [NotificationsModule, SpacesModule, TodayModule, WorklistModule],
  controllers: [BroadcastsController, NoteAnswersController, RepliesController, UpdatesController],
  providers: [
    BroadcastsService,
    RepliesRepository,
    RepliesService,
    UpdatesRepository,
    UpdatesService,
  ],
  exports: [RepliesService, UpdatesService],
})
export class UpdatesModule {}
