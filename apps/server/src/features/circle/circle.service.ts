import {
  CIRCLE_SIZE,
  type CarerInviteRequest,
  type CarerRights,
  type Circle,
  type InvitedCarer,
} from '@mendalong/shared/contracts/circle';
import { Injectable } from '@nestjs/common';
import { notAllowed } from '#access/access.reasons';
import type { Actor, SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { InvitesService } from '#features/people/invites/invites.service';
import { ContactsService } from '#features/people/users/contacts.service';
import { UsersRepository } from '#features/people/users/users.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import {
  alreadyInSpace,
  alreadyInvited,
  alreadyJoined,
  circleClosed,
  circleFull,
  ownAddress,
} from './circle.reasons';
import { CircleRepository, type HeldPlace, type Place } from './circle.repository';

@Injectable()
export class CircleService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly circle: CircleRepository,
    private readonly contacts: ContactsService,
    private readonly invites: InvitesService,
    private readonly live: LiveService,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository
  ) {}

  async get(user: SignedInUser, enrolmentId: string): Promise<Circle> {
    const space = await this.spaces.read(user, enrolmentId, 'circle');
    const listed = await this.circle.list(this.database, enrolmentId, this.clock.now());
    const circle: Circle = { members: [], closedAccounts: [] };
    for (const { isAccountClosed, ...member } of listed) {
      if (isAccountClosed) circle.closedAccounts.push(member);
      else circle.members.push(member);
    }
    if (space.role !== 'carer') return circle;

    const joined = circle.members.filter(({ invite }) => invite === null);
    return { members: joined.map((member) => ({ ...member, address: null })), closedAccounts: [] };
  }

  /**
   * No account is looked up or made until the invite is accepted. So a patient learns nothing
   * about an address by inviting it, and cannot keep its owner from being enrolled.
   */
  invite(
    patient: SignedInUser,
    enrolmentId: string,
    request: CarerInviteRequest
  ): Promise<InvitedCarer> {
    return this.changeAsPatient(patient, enrolmentId, async (tx, space) => {
      await this.requireOpen(tx, space);
      const address = await this.contacts.readChosen(tx, patient.providerId, request);
      const { email, phone } = await this.users.get(tx, patient.id);
      if (address === email || address === phone) throw new Refusal(ownAddress);

      const memberId = await this.circle.insertPending(tx, enrolmentId, request, address);
      if (!memberId) throw new Refusal(alreadyInvited);
      const { channel } = request;
      await this.invites.issueToCarer(tx, { enrolmentId, memberId, channel, address });
      return { memberId };
    });
  }

  resendInvite(patient: SignedInUser, place: Place): Promise<void> {
    return this.changeAsPatient(patient, place.enrolmentId, async (tx, space) => {
      const { state, channel, address } = await this.requireHeld(tx, place);
      if (state !== 'pending') throw new Refusal(alreadyJoined);
      await this.requireOpen(tx, space);
      await this.invites.issueToCarer(tx, { ...place, channel, address });
    });
  }

  setRights(patient: SignedInUser, place: Place, rights: CarerRights): Promise<void> {
    return this.changeAsPatient(patient, place.enrolmentId, async (tx) => {
      await this.requireHeld(tx, place);
      await this.circle.setCanCompleteTasks(tx, place.memberId, rights.canCompleteTasks);
      await this.live.refreshOtherMembers(tx, place.enrolmentId, patient.id);
    });
  }

  /** Cancels an invite or, if it has been accepted by now, revokes the carer. */
  remove(patient: SignedInUser, place: Place): Promise<void> {
    return this.changeAsPatient(patient, place.enrolmentId, async (tx) => {
      const { state } = await this.requireHeld(tx, place);
      if (state === 'active') {
        // Before revoking, so that the carer's own phone refreshes too.
        await this.live.refreshOtherMembers(tx, place.enrolmentId, patient.id);
        await this.circle.revoke(tx, place.memberId);
      } else {
        await this.invites.cancelForCarer(tx, place.memberId);
        await this.circle.delete(tx, place.memberId);
      }
    });
  }

  /** The caller holds the enrolment's lock, so two people cannot both take the last place. */
  async admit(tx: Queryable, carer: Actor, place: Place): Promise<void> {
    const { enrolmentId } = place;
    if (await this.circle.isInSpace(tx, enrolmentId, carer.id)) throw new Refusal(alreadyInSpace);
    await this.requireRoom(tx, enrolmentId);
    await this.circle.activate(tx, place, carer.id);
    // Entering the space puts their joining in the audit log.
    await this.spaces.lockForChange(tx, carer, enrolmentId, 'joinedCircle');
    await this.live.refreshOtherMembers(tx, enrolmentId, carer.id);
  }

  private changeAsPatient<Result>(
    user: SignedInUser,
    enrolmentId: string,
    work: (tx: Queryable, space: Space) => Promise<Result>
  ): Promise<Result> {
    return this.spaces.change(user, enrolmentId, 'circle', (tx, space) => {
      if (space.role !== 'patient') throw new Refusal(notAllowed);
      return work(tx, space);
    });
  }

  private async requireHeld(tx: Queryable, place: Place): Promise<HeldPlace> {
    const held = await this.circle.find(tx, place);
    if (!held) throw new Refusal(notFound);
    return held;
  }

  private async requireOpen(tx: Queryable, space: Space): Promise<void> {
    if (space.status !== 'active') throw new Refusal(circleClosed);
    await this.requireRoom(tx, space.enrolmentId);
  }

  private async requireRoom(tx: Queryable, enrolmentId: string): Promise<void> {
    const activeCount = await this.circle.countActive(tx, enrolmentId);
    if (activeCount >= CIRCLE_SIZE) throw new Refusal(circleFull);
  }
}
