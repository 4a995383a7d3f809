import type { EnrolRequest } from '@mendalong/shared/contracts/enrolments';
import type {
  EnrolledRows,
  EnrolRowsRequest,
  RowOutcome,
} from '@mendalong/shared/contracts/rosters';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { describeInvalidInput } from '#errors/errorReply';
import { InvalidInput, Refusal } from '#errors/refusal';
import { ContactsService } from '#features/people/users/contacts.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { EnrolmentsService } from '../enrolling/enrolments.service';
import { KnownPeopleRepository, type KnownEpisode } from './knownPeople.repository';
import { episodeFromRow } from './verdicts/againstRecords';
import { enrolledBefore } from './verdicts/verdictWords';

type Outcome = Omit<RowOutcome, 'number'>;

/** These say nothing about one row, so they end the whole request. */
const SIGN_IN_OR_PATHWAY_GONE = [401, 404];

@Injectable()
export class RosterEnrolmentsService {
  constructor(
    private readonly database: Database,
    private readonly contacts: ContactsService,
    private readonly enrolments: EnrolmentsService,
    private readonly knownPeople: KnownPeopleRepository,
    private readonly spaces: SpacesService
  ) {}

  async enrol(
    staff: SignedInUser,
    { rows }: EnrolRowsRequest,
    language: Language
  ): Promise<EnrolledRows> {
    const outcomes: RowOutcome[] = [];
    for (const { number, request } of rows) {
      outcomes.push({ number, ...(await this.outcomeOf(staff, request, language)) });
    }
    return { rows: outcomes };
  }

  private async outcomeOf(
    staff: SignedInUser,
    request: EnrolRequest,
    language: Language
  ): Promise<Outcome> {
    try {
      const earlier = await this.enrolUnlessDone(staff, request);
      if (!earlier) return { outcome: 'enrolled', reasons: [] };
      await this.spaces.recordListing(staff, [earlier.enrolmentId]);
      return { outcome: 'already_enrolled', reasons: [enrolledBefore(earlier, request)[language]] };
    } catch (error) {
      if (error instanceof InvalidInput) {
        return { outcome: 'refused', reasons: [describeInvalidInput(error, language).reason] };
      }
      if (error instanceof Refusal && !SIGN_IN_OR_PATHWAY_GONE.includes(error.reason.status)) {
        return { outcome: 'refused', reasons: [error.reason[language]] };
      }
      throw error;
    }
  }

  /** Returns the episode that this row has already made, if there is one. */
  private enrolUnlessDone(
    staff: SignedInUser,
    request: EnrolRequest
  ): Promise<KnownEpisode | undefined> {
    return this.database.transaction(async (tx) => {
      const { phone } = await this.contacts.read(tx, staff.providerId, request);
      const asStored = { ...request, phone: phone ?? '' };
      await this.knownPeople.lockBirthDate(tx, staff.providerId, request.dateOfBirth);
      const known = await this.knownPeople.find(tx, staff.providerId, [asStored]);
      const earlier = episodeFromRow(asStored, known.get(asStored) ?? []);
      if (!earlier) await this.enrolments.enrolInBulk(tx, staff, request);
      return earlier;
    });
  }
}
