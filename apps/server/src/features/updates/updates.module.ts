import { Module, type OnModuleInit } from '@nestjs/common';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { TodayModule } from '#features/today/today.module';
import { WorklistModule } from '#features/worklist/worklist.module';
import { JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { UploadsModule } from '#uploads/uploads.module';
import { BroadcastsController } from './broadcasts/broadcasts.controller';
import { BroadcastsService } from './broadcasts/broadcasts.service';
import { NoteAnswersController } from './noteAnswers.controller';
import { PhotoFilesService } from './photos/photoFiles.service';
import { PhotosController } from './photos/photos.controller';
import { PhotosRepository } from './photos/photos.repository';
import { PhotosService } from './photos/photos.service';
import { RepliesController } from './replies.controller';
import { RepliesRepository } from './replies.repository';
import { RepliesService } from './replies.service';
import { pushToStaffJob } from './staffPushes/staffPushes.jobs';
import { StaffPushesService } from './staffPushes/staffPushes.service';
import { UpdatesController } from './updates.controller';
import { UpdatesRepository } from './updates.repository';
import { UpdatesService } from './updates.service';
import { FollowUpsService } from './followUps/followUps.service';
import { PeopleModule } from '#features/people/people.module';
import { sendOwedNoticeJob } from '#features/notifications/owedNotices/owedNotices.jobs';

@Module({
  imports: [
    NotificationsModule,
    PeopleModule,
    RateLimitsModule,
    SpacesModule,
    TodayModule,
    UploadsModule,
    WorklistModule,
  ],
  controllers: [
    BroadcastsController,
    NoteAnswersController,
    PhotosController,
    RepliesController,
    UpdatesController,
  ],
  providers: [
    BroadcastsService,
    FollowUpsService,
    PhotoFilesService,
    PhotosRepository,
    PhotosService,
    RepliesRepository,
    RepliesService,
    StaffPushesService,
    UpdatesRepository,
    UpdatesService,
  ],
  exports: [PhotoFilesService, RepliesService, UpdatesService],
})
export class UpdatesModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly followUps: FollowUpsService,
    private readonly staffPushes: StaffPushesService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushToStaffJob, (push) => this.staffPushes.push(push));
    this.runner.handleOnEachChannel(sendOwedNoticeJob, ({ noticeId }, channel) =>
      this.followUps.send({ noticeId, channel })
    );
  }
}
