import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, EVERY_MINUTE, JobRunner } from '#jobs/jobRunner';
import { LiveRepository } from './live/live.repository';
import { LiveService } from './live/live.service';
import { MessagingService } from './messaging/messaging.service';
import { PushesRepository } from './messaging/pushes.repository';
import { RecipientsRepository } from './messaging/recipients.repository';
import { pushNoticeJob, sendNoticeJob } from './notices/notices.jobs';
import { NoticesService } from './notices/notices.service';
import { NoticeQueueRepository } from './owedNotices/noticeQueue.repository';
import { OwedNoticesRepository } from './owedNotices/owedNotices.repository';
import { OwedNoticesService } from './owedNotices/owedNotices.service';
import { SendFailuresRepository } from './sending/sendFailures.repository';
import { SendingController } from './sending/sending.controller';
import { SendOutcomesService } from './sending/sendOutcomes.service';
import { NotificationSettingsController } from './updateNotices/notificationSettings.controller';
import { pushLibraryAnswerJob, pushUpdateNoticeJob } from './updateNotices/updateNotices.jobs';
import { UpdateNoticesRepository } from './updateNotices/updateNotices.repository';
import { UpdateNoticesService } from './updateNotices/updateNotices.service';

@Module({
  controllers: [NotificationSettingsController, SendingController],
  providers: [
    LiveRepository,
    LiveService,
    MessagingService,
    NoticeQueueRepository,
    NoticesService,
    OwedNoticesRepository,
    OwedNoticesService,
    PushesRepository,
    RecipientsRepository,
    SendFailuresRepository,
    SendOutcomesService,
    UpdateNoticesRepository,
    UpdateNoticesService,
  ],
  exports: [
    LiveService,
    MessagingService,
    NoticeQueueRepository,
    NoticesService,
    OwedNoticesService,
    PushesRepository,
    RecipientsRepository,
    SendOutcomesService,
    UpdateNoticesService,
  ],
})
export class NotificationsModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly live: LiveService,
    private readonly notices: NoticesService,
    private readonly owed: OwedNoticesService,
    private readonly updateNotices: UpdateNoticesService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('forget_old_pushes', EVERY_HOUR, () => this.live.forgetOldPushes());
    this.runner.repeat('queue_owed_notices', EVERY_MINUTE, () => this.owed.queueDue());
    this.runner.repeat('list_owed_calls', EVERY_MINUTE, () => this.owed.listDueCalls());
    this.runner.handleOnEachChannel(sendNoticeJob, (notice, channel) =>
      this.notices.send(notice, channel)
    );
    this.runner.handle(pushNoticeJob, (notice) => this.notices.push(notice));
    this.runner.handle(pushUpdateNoticeJob, (notice) => this.updateNotices.push(notice));
    this.runner.handle(pushLibraryAnswerJob, (answer) =>
      this.updateNotices.pushLibraryAnswer(answer)
    );
  }
}
