import type { EnrolmentMatches, EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { ContactsService } from '#features/people/users/contacts.service';
import { UsersRepository } from '#features/people/users/users.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { MatchesRepository } from './matches.repository';
import { isSamePerson } from './returning';

/** Says who is on record already, and enrols nobody. Two patients can share a name and a birthday. */
@Injectable()
export class MatchesService {
  constructor(
    private readonly database: Database,
    private readonly contacts: ContactsService,
    private readonly matches: MatchesRepository,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository
  ) {}

  async find(staff: SignedInUser, request: EnrolRequest): Promise<EnrolmentMatches> {
    const contact = await this.contacts.read(this.database, staff.providerId, request);
    const holders = await this.users.findByContact(this.database, staff.providerId, contact);
    const returning = holders.find((holder) => isSamePerson(holder, request));

    const episodes = returning
      ? await this.matches.currentOnPathway(this.database, returning.id, request.pathwayId)
      : await this.matches.latestOfNamesakes(this.database, staff.providerId, request);
    await this.spaces.recordListing(
      staff,
      episodes.map(({ enrolmentId }) => enrolmentId)
    );
    return { isReturning: returning !== undefined, episodes };
  }
}
