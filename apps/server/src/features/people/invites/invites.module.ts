import { Module, type OnModuleInit } from '@nestjs/common';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { sendInviteJob } from './invites.jobs';
import { InvitesRepository } from './invites.repository';
import { InvitesService } from './invites.service';

@Module({
  imports: [MessagingModule, RateLimitsModule],
  providers: [InvitesRepository, InvitesService],
  exports: [InvitesService],
})
export class InvitesModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly invites: InvitesService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(sendInviteJob, ({ inviteId }, channel) =>
      this.invites.send(inviteId, channel)
    );
  }
}
