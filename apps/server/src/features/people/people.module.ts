import { Module, type OnModuleInit } from '@nestjs/common';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { JobRunner } from '#jobs/jobRunner';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { ColleaguesController } from './colleagues/colleagues.controller';
import { ColleaguesRepository } from './colleagues/colleagues.repository';
import { ColleaguesService } from './colleagues/colleagues.service';
import { ConsentController } from './consent/consent.controller';
import { ConsentRepository } from './consent/consent.repository';
import { ConsentService } from './consent/consent.service';
import { sendInviteJob } from './invites/invites.jobs';
import { InvitesRepository } from './invites/invites.repository';
import { InvitesService } from './invites/invites.service';
import { OpeningHoursRepository } from './providers/openingHours.repository';
import { ProvidersRepository } from './providers/providers.repository';
import { ContactsService } from './users/contacts.service';
import { DetailsRepository } from './users/details.repository';
import { PasswordsService } from './users/passwords.service';
import { UsersRepository } from './users/users.repository';

@Module({
  imports: [NotificationsModule, RateLimitsModule],
  controllers: [ColleaguesController, ConsentController],
  providers: [
    ColleaguesRepository,
    ColleaguesService,
    ConsentRepository,
    ConsentService,
    ContactsService,
    DetailsRepository,
    InvitesRepository,
    InvitesService,
    OpeningHoursRepository,
    PasswordsService,
    ProvidersRepository,
    UsersRepository,
  ],
  exports: [
    ColleaguesRepository,
    ConsentRepository,
    ContactsService,
    DetailsRepository,
    InvitesRepository,
    InvitesService,
    OpeningHoursRepository,
    PasswordsService,
    ProvidersRepository,
    UsersRepository,
  ],
})
export class PeopleModule implements OnModuleInit {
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
