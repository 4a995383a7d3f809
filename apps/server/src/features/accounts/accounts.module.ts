import { Module, type OnModuleInit } from '@nestjs/common';
import { CircleModule } from '#features/circle/circle.module';
import { EnrolmentsModule } from '#features/enrolments/enrolments.module';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PeopleModule } from '#features/people/people.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { InvitePageController } from './appLinks/invitePage.controller';
import { OpenPageController } from './appLinks/openPage.controller';
import { WellKnownController } from './appLinks/wellKnown.controller';
import { InviteProofsService } from './join/inviteProofs.service';
import { JoinController } from './join/join.controller';
import { JoinRepository } from './join/join.repository';
import { JoinService } from './join/join.service';
import { ProfileController } from './profile/profile.controller';
import { ProfileService } from './profile/profile.service';
import { AccountController } from './settings/account.controller';
import { AccountService } from './settings/account.service';
import { sendAddressCodeJob } from './settings/addressChanges.jobs';
import { AddressChangesRepository } from './settings/addressChanges.repository';
import { AddressChangesService } from './settings/addressChanges.service';
import { AccountLookupRepository } from './signIn/accountLookup.repository';
import { AccountLookupService } from './signIn/accountLookup.service';
import { AttemptsRepository } from './signIn/attempts.repository';
import { AttemptsService } from './signIn/attempts.service';
import { sendCodeJob } from './signIn/codes.jobs';
import { CodesRepository } from './signIn/codes.repository';
import { CodesService } from './signIn/codes.service';
import { FamiliarNetworksRepository } from './signIn/familiarNetworks.repository';
import { GateService } from './signIn/gate.service';
import { PasswordResetController } from './signIn/passwordReset.controller';
import { PasswordResetService } from './signIn/passwordReset.service';
import { SignInController } from './signIn/signIn.controller';
import { SignInService } from './signIn/signIn.service';

@Module({
  imports: [
    CircleModule,
    EnrolmentsModule,
    NotificationsModule,
    PeopleModule,
    PlanningModule,
    RateLimitsModule,
    SpacesModule,
  ],
  controllers: [
    AccountController,
    InvitePageController,
    OpenPageController,
    JoinController,
    PasswordResetController,
    ProfileController,
    SignInController,
    WellKnownController,
  ],
  providers: [
    AccountLookupRepository,
    AccountLookupService,
    AccountService,
    AddressChangesRepository,
    AddressChangesService,
    AttemptsRepository,
    AttemptsService,
    CodesRepository,
    CodesService,
    FamiliarNetworksRepository,
    GateService,
    InviteProofsService,
    JoinRepository,
    JoinService,
    PasswordResetService,
    ProfileService,
    SignInService,
  ],
  exports: [AccountLookupService, AttemptsRepository],
})
export class AccountsModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly addresses: AddressChangesService,
    private readonly attempts: AttemptsService,
    private readonly codes: CodesService,
    private readonly gate: GateService
  ) {}

  onModuleInit(): void {
    this.runner.handleOnEachChannel(sendAddressCodeJob, ({ userId }, channel) =>
      this.addresses.sendCode(userId, channel)
    );
    this.runner.repeat('forget_address_changes', EVERY_HOUR, () => this.addresses.forgetExpired());
    this.runner.handleOnEachChannel(sendCodeJob, async (order, channel) => {
      if (channel === order.channel) await this.codes.send(order);
    });
    this.runner.repeat('forget_expired_codes', EVERY_HOUR, () => this.codes.forgetExpired());
    this.runner.repeat('forget_old_networks', EVERY_HOUR, () => this.gate.forgetOldNetworks());
    this.runner.repeat('forget_old_sign_in_attempts', EVERY_HOUR, () => this.attempts.forgetOld());
  }
}
