import type { SignedIn } from '@mendalong/shared/contracts/auth';
import type {
  AcceptedInvite,
  InviteDetails,
  InvitePreview,
  InviteProof,
  RedeemRequest,
} from '@mendalong/shared/contracts/invites';
import { firstNameOf } from '@mendalong/shared/rules/names';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '#access/sessions.service';
import type { Actor, SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { Refusal, type Reason } from '#errors/refusal';
import { CircleService } from '#features/circle/circle.service';
import { EnrolmentsRepository } from '#features/enrolments/enrolments.repository';
import { LiveService } from '#features/notifications/live/live.service';
import { InvitesRepository } from '#features/people/invites/invites.repository';
import { PasswordsService } from '#features/people/users/passwords.service';
import { UsersRepository } from '#features/people/users/users.repository';
import { PlanningService } from '#features/planning/planning.service';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { ProfileService } from '../profile/profile.service';
import type { Account, CarerInvite, Invite } from './invite';
import { InviteProofsService } from './inviteProofs.service';
import {
  accountExists,
  addressCannotJoin,
  inviteForSomeoneElse,
  ownInviteWaiting,
} from './join.reasons';

@Injectable()
export class JoinService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly circle: CircleService,
    private readonly enrolments: EnrolmentsRepository,
    private readonly invites: InvitesRepository,
    private readonly live: LiveService,
    private readonly planning: PlanningService,
    private readonly profiles: ProfileService,
    private readonly proofs: InviteProofsService,
    private readonly passwords: PasswordsService,
    private readonly sessions: SessionsService,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository
  ) {}

  async preview(code: string, network: string): Promise<InvitePreview> {
    const invite = await this.proofs.lookUp(code, network);
    const invitedBy = invite.purpose === 'carer' ? firstNameOf(invite.patientName) : null;
    return { provider: invite.provider, purpose: invite.purpose, invitedBy };
  }

  async verify(proof: InviteProof, network: string): Promise<InviteDetails> {
    const { inviteeName, address, account } = await this.proofs.prove(proof, network);
    const hasAccount = account?.status === 'active' && !isOnStaff(account.role);
    return { name: inviteeName, address, hasAccount };
  }

  /** For someone new, who chooses a password. */
  async redeem(request: RedeemRequest, network: string): Promise<SignedIn> {
    const proven = await this.proofs.prove(request, network);
    const passwordHash = await this.passwords.hashNew(request.password);

    const token = await this.database.transaction(async (tx) => {
      const invite = await this.proofs.lock(tx, proven, request.code);
      const user =
        invite.purpose === 'carer' ? await this.addCarer(tx, invite, request.name) : invite.account;
      const isNewAccount = await this.users.activate(tx, user.id, passwordHash);
      if (!isNewAccount) throw new Refusal(accountExists);
      await this.users.markAddressProven(tx, user.id, invite.address);
      await this.grant(tx, invite, user);
      return this.sessions.start(tx, user);
    });
    return this.profiles.signedInReply(token, request.language);
  }

  /** For someone who has an account, and has signed in to it. */
  async accept(user: SignedInUser, proof: InviteProof, network: string): Promise<AcceptedInvite> {
    const invite = await this.proofs.prove(proof, network);
    const { enrolmentId } = invite;
    if (!enrolmentId || !mayAccept(user, invite)) throw new Refusal(inviteForSomeoneElse);

    await this.database.transaction(async (tx) =>
      this.grant(tx, await this.proofs.lock(tx, invite, proof.code), user)
    );
    return { enrolmentId, profile: await this.profiles.get(user) };
  }

  /** The account gets the one address that the code has just proved, and no other. */
  private async addCarer(
    tx: Queryable,
    invite: CarerInvite,
    name = invite.inviteeName
  ): Promise<Actor> {
    if (invite.account) throw new Refusal(reasonAddressIsTaken(invite.account));
    const carer = {
      providerId: invite.provider.id,
      role: 'carer',
      name,
      email: invite.channel === 'email' ? invite.address : null,
      phone: invite.channel === 'sms' ? invite.address : null,
      dateOfBirth: null,
      language: invite.patientLanguage,
    } as const;
    return { ...carer, id: await this.users.insertInvited(tx, carer, this.clock.now()) };
  }

  private async grant(tx: Queryable, invite: Invite, user: Actor): Promise<void> {
    await this.invites.markAccepted(tx, invite.id);
    if (invite.purpose === 'carer') await this.circle.admit(tx, user, invite);
    else if (invite.enrolmentId) await this.beginEpisode(tx, user, invite.enrolmentId);
  }

  private async beginEpisode(tx: Queryable, patient: Actor, enrolmentId: string): Promise<void> {
    // Brought up to today while still only invited, so that nothing is missed before joining.
    await this.planning.lockUpToDate(tx, enrolmentId);
    await this.enrolments.markJoined(tx, enrolmentId, this.clock.now());
    await this.planning.planJoined(tx, enrolmentId);
    await this.spaces.recordChangeToMany(tx, patient, [enrolmentId], 'joined');
    await this.live.refreshStaff(tx, patient.providerId);
  }
}

/** A carer may accept with any account, as patients may know them by different addresses. */
function mayAccept(user: Actor, invite: Invite): boolean {
  if (invite.purpose !== 'carer') return user.id === invite.account.id;
  return user.providerId === invite.provider.id && !isOnStaff(user.role);
}

function reasonAddressIsTaken({ role, status, hasEpisodeToJoin }: Account): Reason {
  if (isOnStaff(role)) return addressCannotJoin;
  if (status === 'invited' && hasEpisodeToJoin) return ownInviteWaiting;
  return status === 'active' ? accountExists : addressCannotJoin;
}
