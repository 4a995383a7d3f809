import { Module, type OnModuleInit } from '@nestjs/common';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { UsersModule } from '#features/people/users/users.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { SignInModule } from '../signIn/signIn.module';
import { AccountController } from './account.controller';
import { AccountRepository } from './account.repository';
import { AccountService } from './account.service';
import { sendAddressCodeJob } from './addressChanges.jobs';
import { AddressChangesRepository } from './addressChanges.repository';
import { AddressChangesService } from './addressChanges.service';

@Module({
  imports: [
    MessagingModule,
    NoticesModule,
    RateLimitsModule,
    SignInModule,
    SpacesModule,
    UsersModule,
  ],
  controllers: [AccountController],
  providers: [AccountRepository, AccountService, AddressChangesRepository, AddressChangesService],
})
export class AccountModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly addresses: AddressChangesService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(sendAddressCodeJob, ({ userId }, channel) =>
      this.addresses.sendCode(userId, channel)
    );
    this.runner.repeat('forget_address_changes', EVERY_HOUR, () => this.addresses.forgetExpired());
  }
}
