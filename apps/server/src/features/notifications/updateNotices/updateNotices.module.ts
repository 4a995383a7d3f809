import { Module, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '#jobs/jobRunner';
import { MessagingModule } from '../messaging/messaging.module';
import { NotificationSettingsController } from './notificationSettings.controller';
import { pushLibraryAnswerJob, pushUpdateNoticeJob } from './updateNotices.jobs';
import { UpdateNoticesRepository } from './updateNotices.repository';
import { UpdateNoticesService } from './updateNotices.service';

@Module({
  imports: [MessagingModule],
  controllers: [NotificationSettingsController],
  providers: [UpdateNoticesRepository, UpdateNoticesService],
  exports: [UpdateNoticesService],
})
export class UpdateNoticesModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly notices: UpdateNoticesService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushUpdateNoticeJob, (notice) => this.notices.push(notice));
    this.runner.handle(pushLibraryAnswerJob, (answer) => this.notices.pushLibraryAnswer(answer));
  }
}
