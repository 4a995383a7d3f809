import { Module, type OnModuleInit } from '@nestjs/common';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { ProvidersModule } from '#features/people/providers/providers.module';
import { UsersModule } from '#features/people/users/users.module';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { ProfileModule } from '../profile/profile.module';
import { AccountLookupRepository } from './accountLookup.repository';
import { AccountLookupService } from './accountLookup.service';
import { AttemptsRepository } from './attempts.repository';
import { AttemptsService } from './attempts.service';
import { sendCodeJob } from './codes.jobs';
import { CodesRepository } from './codes.repository';
import { CodesService } from './codes.service';
import { FamiliarNetworksRepository } from './familiarNetworks.repository';
import { GateService } from './gate.service';
import { OwnershipService } from './ownership.service';
import { PasswordResetController } from './passwordReset.controller';
import { PasswordResetService } from './passwordReset.service';
import { SignInController } from './signIn.controller';
import { SignInService } from './signIn.service';

@Module({
  imports: [
    MessagingModule,
    NoticesModule,
    ProfileModule,
    ProvidersModule,
    RateLimitsModule,
    UsersModule,
  ],
  controllers: [PasswordResetController, SignInController],
  providers: [
    AccountLookupRepository,
    AccountLookupService,
    AttemptsRepository,
    AttemptsService,
    CodesRepository,
    CodesService,
    FamiliarNetworksRepository,
    GateService,
    OwnershipService,
    PasswordResetService,
    SignInService,
  ],
  exports: [AttemptsService],
})
export class SignInModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
    private readonly gate: GateService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(sendCodeJob, async (order, channel) => {
      if (channel === order.channel) await this.codes.send(order);
    });
    this.runner.repeat('forget_expired_codes', EVERY_HOUR, () => this.codes.forgetExpired());
    this.runner.repeat('forget_old_networks', EVERY_HOUR, () => this.gate.forgetOldNetworks());
    this.runner.repeat('forget_old_sign_in_attempts', EVERY_HOUR, () => this.attempts.forgetOld());
  }
}
