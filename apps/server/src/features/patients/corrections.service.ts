import type { CorrectDetailsRequest } from '@mendalong/shared/contracts/enrolments';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { InvalidInput, Refusal } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { AlertDeliveryService } from '../alertDelivery/alertDelivery.service';
import { ColleaguesRepository } from '../colleagues/colleagues.repository';
import { InvitesService } from '../invites/invites.service';
import { MessagingService } from '../messaging/messaging.service';
import { SpacesService } from '../spaces/spaces.service';
import { refuseFutureBirthDate } from '../users/birthDates';
import { ContactsService } from '../users/contacts.service';
import { UsersRepository } from '../users/users.repository';
import { CorrectionsRepository } from './corrections.repository';

/** Changes who a patient is on record as, and who looks after them. */
@Injectable()
export class CorrectionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly colleagues: ColleaguesRepository,
    private readonly contacts: ContactsService,
    private readonly corrections: CorrectionsRepository,
    private readonly delivery: AlertDeliveryService,
    private readonly invites: InvitesService,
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
    if (details.email === '' && !this.messaging.offersSms)
      throw InvalidInput.at('email', 'required');
    return this.spaces.change(staff, enrolmentId, 'details', async (tx, { patientId }) => {
      const before = await this.users.get(tx, patientId);
      const contact = await this.contacts.read(tx, staff.providerId, details);
      await this.corrections.setDetails(tx, patientId, details, contact);
      await this.corrections.setRecordNumber(tx, patientId, details.recordNumber);

      // A code that went to the wrong address is in a stranger's hands.
      if (contact.email !== before.email) await this.invites.revokeSentBy(tx, patientId, 'email');
      if (contact.phone !== before.phone) await this.invites.revokeSentBy(tx, patientId, 'sms');
    });
  }

  reassign(staff: SignedInUser, enrolmentId: string, colleagueId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const isActive = await this.colleagues.lockActive(tx, staff.providerId, colleagueId);
      if (!isActive) throw new Refusal(notFound);

      await this.spaces.lockForChange(tx, staff, enrolmentId, 'assignment');
      await this.corrections.assign(tx, enrolmentId, colleagueId);
      await this.delivery.handOver(tx, staff.providerId);
    });
  }
}
