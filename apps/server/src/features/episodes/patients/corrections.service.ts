import type { CorrectDetailsRequest } from '@mendalong/shared/contracts/enrolments';
import {
  changedFields,
  clashingFields,
  detailsAsShown,
  withFieldsFrom,
  type StoredDetails,
} from '@mendalong/shared/rules/corrections';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { InvalidInput, Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { MessagingService } from '#features/notifications/messaging/messaging.service';
import { InvitesRepository } from '#features/people/invites/invites.repository';
import { refuseFutureBirthDate } from '#features/people/users/birthDates';
import { ContactsService } from '#features/people/users/contacts.service';
import { DetailsRepository } from '#features/people/users/details.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { detailsChanged } from './corrections.reasons';

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly clock: Clock,
    private readonly contacts: ContactsService,
    private readonly details: DetailsRepository,
    private readonly invites: InvitesRepository,
    private readonly live: LiveService,
    private readonly messaging: MessagingService,
    private readonly spaces: SpacesService
  ) {}

  correctDetails(
    staff: SignedInUser,
    enrolmentId: string,
    { seen, ...typed }: CorrectDetailsRequest
  ): Promise<void> {
    refuseFutureBirthDate(typed.dateOfBirth, this.clock.now());
    return this.spaces.change(staff, enrolmentId, 'details', async (tx, { patientId }) => {
      const { country, ...stored } = await this.details.lock(tx, patientId);
      const contact = await this.contacts.read(tx, staff.providerId, typed);
      const details = merge(seen ?? stored, { ...typed, ...contact }, stored, country);
      this.refuseUnreachable(details);

      await this.details.correct(tx, patientId, details);
      await this.details.setRecordNumber(tx, patientId, details.recordNumber ?? '');
      await this.live.refreshStaff(tx, staff.providerId);

      // The old address may be a stranger's, so any invite that went there is revoked.
      if (details.email !== stored.email) await this.invites.revokeSentBy(tx, patientId, 'email');
      if (details.phone !== stored.phone) await this.invites.revokeSentBy(tx, patientId, 'sms');
    });
  }

  private refuseUnreachable({ email, phone }: StoredDetails): void {
    if (email !== null) return;
    // With no SMS gateway, e-mail is the only way to tell the patient that their plan has changed.
    if (!this.messaging.offersSms) throw InvalidInput.at('email', 'required');
    if (phone === null) throw InvalidInput.at('email', 'emailOrPhoneNeeded');
  }
}

/** Lays what was changed in the form over what is stored now, so that no newer change is undone. */
function merge(
  seen: StoredDetails,
  typed: StoredDetails,
  stored: StoredDetails,
  country: string
): StoredDetails {
  const before = detailsAsShown(seen, country);
  const after = detailsAsShown(typed, country);
  const clashes = clashingFields(before, after, detailsAsShown(stored, country));
  if (clashes.length > 0) throw new Refusal(detailsChanged);
  return withFieldsFrom(stored, typed, changedFields(before, after));
}
