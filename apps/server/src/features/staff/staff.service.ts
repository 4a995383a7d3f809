import type { Page } from '@mendalong/shared/contracts/paging';
import type {
  Deactivation,
  StaffDetail,
  StaffInvite,
  StaffInvited,
  StaffRole,
  StaffSummary,
} from '@mendalong/shared/contracts/staff';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '#access/sessions.service';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { ColleaguesRepository } from '#features/people/colleagues/colleagues.repository';
import { InvitesService } from '#features/people/invites/invites.service';
import { refuseFutureBirthDate } from '#features/people/users/birthDates';
import { ContactsService } from '#features/people/users/contacts.service';
import { UsersRepository } from '#features/people/users/users.repository';
import { Clock } from '#services/clock';
import { RosterService } from './roster.service';
import { staffStatusChanged, successorUnavailable } from './staff.reasons';
import { StaffRepository, type StaffAccount } from './staff.repository';

@Injectable()
export class StaffService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly colleagues: ColleaguesRepository,
    private readonly contacts: ContactsService,
    private readonly invites: InvitesService,
    private readonly roster: RosterService,
    private readonly sessions: SessionsService,
    private readonly staff: StaffRepository,
    private readonly users: UsersRepository
  ) {}

  list(admin: SignedInUser, offset: number): Promise<Page<StaffSummary>> {
    return this.staff.page(this.database, admin.providerId, offset);
  }

  async detail(admin: SignedInUser, staffId: string): Promise<StaffDetail> {
    return {
      ...(await this.get(this.database, admin, staffId)),
      invite: await this.invites.latest(this.database, { userId: staffId, enrolmentId: null }),
    };
  }

  invite(providerId: string, request: StaffInvite): Promise<StaffInvited> {
    refuseFutureBirthDate(request.dateOfBirth, this.clock.now());
    return this.database.transaction(async (tx) => {
      const contact = await this.contacts.read(tx, providerId, request);
      const userId = await this.users.insertInvited(
        tx,
        { ...request, ...contact, providerId },
        this.clock.now()
      );
      await this.invites.issue(tx, { userId, enrolmentId: null, channel: request.channel });
      return { staffId: userId };
    });
  }

  resendInvite(admin: SignedInUser, staffId: string): Promise<void> {
    return this.change(admin, staffId, async (tx, member) => {
      const target = { userId: staffId, enrolmentId: null };
      const earlier = await this.invites.latest(tx, target);
      if (!earlier || member.status !== 'invited') throw new Refusal(staffStatusChanged);
      await this.invites.issue(tx, { ...target, channel: earlier.channel });
    });
  }

  /** Removes the unused account too, so that a mistyped invite can be made again. */
  cancelInvite(admin: SignedInUser, staffId: string): Promise<void> {
    return this.change(admin, staffId, async (tx) => {
      if (!(await this.colleagues.deleteInvited(tx, staffId))) {
        throw new Refusal(staffStatusChanged);
      }
    });
  }

  setRole(admin: SignedInUser, staffId: string, role: StaffRole): Promise<void> {
    return this.change(admin, staffId, async (tx) => {
      if (role !== 'admin') await this.roster.requireAnotherAdmin(tx, admin.providerId, staffId);
      await this.colleagues.setRole(tx, staffId, role);
    });
  }

  deactivate(admin: SignedInUser, staffId: string, { successorId }: Deactivation): Promise<void> {
    const { providerId } = admin;
    return this.change(admin, staffId, async (tx, member) => {
      if (member.status !== 'active') throw new Refusal(staffStatusChanged);
      await this.roster.requireAnotherAdmin(tx, providerId, staffId);
      await this.users.setStatus(tx, staffId, 'deactivated');
      await this.sessions.endAll(tx, staffId);
      await this.colleagues.releaseFromCover(tx, staffId);

      const toId = successorId ?? (await this.roster.defaultSuccessor(tx, providerId, staffId));
      const canTakeOver = await this.colleagues.lockActive(tx, providerId, toId);
      if (!canTakeOver) throw new Refusal(successorUnavailable);
      await this.roster.handOverEverything(tx, admin, { fromId: staffId, toId });
    });
  }

  reactivate(admin: SignedInUser, staffId: string): Promise<void> {
    return this.change(admin, staffId, async (tx, member) => {
      if (member.status !== 'deactivated') throw new Refusal(staffStatusChanged);
      await this.users.setStatus(tx, staffId, 'active');
    });
  }

  private change(
    admin: SignedInUser,
    staffId: string,
    work: (tx: Queryable, member: StaffAccount) => Promise<void>
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.roster.lock(tx, admin.providerId);
      await work(tx, await this.get(tx, admin, staffId));
    });
  }

  private async get(db: Queryable, admin: SignedInUser, staffId: string): Promise<StaffAccount> {
    const member = await this.staff.find(db, admin.providerId, staffId);
    if (!member) throw new Refusal(notFound);
    return member;
  }
}
