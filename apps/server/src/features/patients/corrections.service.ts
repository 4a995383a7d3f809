import type { CorrectDetailsRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { InvalidInput } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { InvitesService } from '../invites/invites.service';
import { LiveService } from '../live/live.service';
import { MessagingService } from '../messaging/messaging.service';
import { SpacesService } from '../spaces/spaces.service';
import { refuseFutureBirthDate } from '../users/birthDates';
import { ContactsService } from '../users/contacts.service';
import { UsersRepository } from '../users/users.repository';
import { CorrectionsRepository } from './corrections.repository';

@Injectable()
export class CorrectionsService {
  constructor(
    private readonly clock: Clock,
    private readonly contacts: ContactsService,
    private readonly corrections: CorrectionsRepository,
    private readonly invites: InvitesService,
    private readonly live: LiveService,
    private readonly messaging: MessagingService,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository
  ) {}

  correctDetails(
    staff: SignedInUser,
    enrolmentId: string,
    details: CorrectDetailsRequest
  ): Promise<void> {
    refuseFutureBirthDate(details.dateOfBirth, this.clock.now());
    // With no SMS gateway, e-mail is the only way to tell the patient that their plan has changed.
    if (details.email === '' && !this.messaging.offersSms) {
      throw InvalidInput.at('email', 'required');
    }
    return this.spaces.change(staff, enrolmentId, 'details', async (tx, { patientId }) => {
      const before = await this.users.get(tx, patientId);
      const contact = await this.contacts.read(tx, staff.providerId, details);
      await this.corrections.setDetails(tx, patientId, details, contact);
      await this.users.setRecordNumber(tx, patientId, details.recordNumber);
      await this.live.refreshStaff(tx, staff.providerId);

      // A code that went to the wrong address is in a stranger's hands.
      if (contact.email !== before.email) await this.invites.revokeSentBy(tx, patientId, 'email');
      if (contact.phone !== before.phone) await this.invites.revokeSentBy(tx, patientId, 'sms');
    });
  }
}
