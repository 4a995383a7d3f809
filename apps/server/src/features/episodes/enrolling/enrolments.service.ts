import type {
  Enrolled,
  EnrolmentMatches,
  EnrolRequest,
  ResendInviteRequest,
} from '@mendalong/shared/contracts/enrolments';
import { decisionFault } from '@mendalong/shared/rules/decisionFault';
import { isOnStaff } from '@mendalong/shared/rules/roles';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { signInExpired } from '#access/access.reasons';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { InvalidInput, Refusal } from '#errors/refusal';
import {
  alreadyEnrolled,
  noAddress,
  noInviteNeeded,
  patientDied,
} from '#features/enrolments/enrolments.reasons';
import { EnrolmentsRepository } from '#features/enrolments/enrolments.repository';
import { OwnChangesRepository } from '#features/enrolments/ownChanges.repository';
import { NoticesService } from '#features/notifications/notices/notices.service';
import { PathwaysRepository } from '#features/pathways/pathways.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { ColleaguesRepository } from '#features/people/colleagues/colleagues.repository';
import { InvitesService } from '#features/people/invites/invites.service';
import { refuseFutureBirthDate } from '#features/people/users/birthDates';
import { ContactsService } from '#features/people/users/contacts.service';
import { DetailsRepository } from '#features/people/users/details.repository';
import { UsersRepository, type KnownUser } from '#features/people/users/users.repository';
import { PlanningService } from '#features/planning/planning.service';
import type { Space } from '#features/spaces/space';
import { awaitingDeletion } from '#features/spaces/spaces.reasons';
import { SpacesService } from '#features/spaces/spaces.service';
import { RateLimitsService } from '#rateLimits/rateLimits.service';
import { Clock } from '#services/clock';
import { firstDecisions } from './firstDecisions';
import { MatchesRepository } from './matches.repository';

const nameOrder = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

@Injectable()
export class EnrolmentsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly colleagues: ColleaguesRepository,
    private readonly contacts: ContactsService,
    private readonly details: DetailsRepository,
    private readonly enrolments: EnrolmentsRepository,
    private readonly invites: InvitesService,
    private readonly matches: MatchesRepository,
    private readonly notices: NoticesService,
    private readonly ownChanges: OwnChangesRepository,
    private readonly pathways: PathwaysRepository,
    private readonly planning: PlanningService,
    private readonly rateLimits: RateLimitsService,
    private readonly spaces: SpacesService,
    private readonly users: UsersRepository,
    private readonly versions: VersionsRepository
  ) {}

  enrol(staff: SignedInUser, request: EnrolRequest): Promise<Enrolled> {
    return this.database.transaction(async (tx) => {
      const { userId, enrolmentId } = await this.startEpisode(tx, staff, request);
      await this.invites.issue(tx, { userId, enrolmentId, channel: request.channel });
      return { enrolmentId };
    });
  }

  /** As `enrol`, in the caller's transaction, for one row of a roster. */
  async enrolInBulk(tx: Queryable, staff: SignedInUser, request: EnrolRequest): Promise<void> {
    const { userId, enrolmentId } = await this.startEpisode(tx, staff, request);
    await this.invites.issueInBulk(tx, { userId, enrolmentId, channel: request.channel });
  }

  resendInvite(
    staff: SignedInUser,
    enrolmentId: string,
    request: ResendInviteRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'sentInvite', async (tx, space) => {
      const target = { userId: space.patientId, enrolmentId };
      const earlier = await this.invites.latest(tx, target);
      if (!earlier || space.status !== 'invited') throw new Refusal(noInviteNeeded);

      const channel = request.channel ?? earlier.channel;
      const { email, phone } = await this.users.get(tx, space.patientId);
      if (!(channel === 'email' ? email : phone)) throw new Refusal(noAddress);
      await this.invites.issue(tx, { ...target, channel });
    });
  }

  /** Lists who may be on record already. Staff decide, as two patients can share a name and birthday. */
  async findMatches(staff: SignedInUser, request: EnrolRequest): Promise<EnrolmentMatches> {
    const contact = await this.contacts.read(this.database, staff.providerId, request);
    const holders = await this.users.findByContact(this.database, staff.providerId, contact);
    const returning = holders.find((holder) => isSamePerson(holder, request));

    const found = returning
      ? await this.matches.currentOnPathway(this.database, returning.id, request.pathwayId)
      : await this.matches.latestOfNamesakes(this.database, staff.providerId, request);
    const episodes: EnrolmentMatches['episodes'] = [];
    for (const { versionId, ...episode } of found) {
      const { name } = await this.versions.getFor(this.database, {
        versionId,
        language: staff.language,
      });
      episodes.push({ ...episode, pathwayName: name });
    }
    await this.spaces.recordListing(
      staff,
      episodes.map(({ enrolmentId }) => enrolmentId)
    );
    return { isReturning: returning !== undefined, episodes };
  }

  private async startEpisode(
    tx: Queryable,
    staff: SignedInUser,
    request: EnrolRequest
  ): Promise<{ userId: string; enrolmentId: string }> {
    refuseFutureBirthDate(request.dateOfBirth, this.clock.now());
    const isOffered = await this.pathways.takesPatients(tx, staff.providerId, request.pathwayId);
    if (!isOffered) throw new Refusal(notFound);
    const assignee = { providerId: staff.providerId, id: request.assigneeId ?? staff.id };
    await this.lockAssignee(tx, staff, assignee.id);

    const userId = await this.accountFor(tx, staff.providerId, request);
    if (request.recordNumber) {
      await this.details.setRecordNumber(tx, userId, request.recordNumber);
    }
    const enrolmentId = await this.enrolments.insert(
      tx,
      assignee,
      userId,
      request,
      this.clock.now()
    );
    if (!enrolmentId) throw new Refusal(alreadyEnrolled);

    const space = await this.spaces.lockForChange(tx, staff, enrolmentId, 'enrolled');
    await this.planning.planEnrolled(tx, enrolmentId, staff.id);
    await this.tailor(tx, staff, space, request);
    if (assignee.id !== staff.id) await this.tellAssignee(tx, assignee.id, enrolmentId);
    return { userId, enrolmentId };
  }

  /** A deactivation waits for this lock, and then hands the new patient over with the rest. */
  private async lockAssignee(
    tx: Queryable,
    staff: SignedInUser,
    assigneeId: string
  ): Promise<void> {
    const isActive = await this.colleagues.lockActive(tx, staff.providerId, assigneeId);
    if (isActive) return;
    if (assigneeId === staff.id) throw new Refusal(signInExpired);
    throw InvalidInput.at('assigneeId', 'assigneeNotActive');
  }

  /** One notice stands for all the patients who follow within the limit's window, as a roster's do. */
  private async tellAssignee(tx: Queryable, userId: string, enrolmentId: string): Promise<void> {
    const wasJustTold = await this.rateLimits.count(tx, 'enrolmentNoticesByAssignee', userId);
    if (wasJustTold) return;
    await this.notices.queueWithPush(tx, { userId, enrolmentId, notice: 'patientsEnrolled' });
  }

  private async tailor(
    tx: Queryable,
    staff: SignedInUser,
    space: Space,
    request: EnrolRequest
  ): Promise<void> {
    const decisions = firstDecisions(request);
    if (decisions.length === 0) return;
    const pathway = await this.versions.get(tx, space.versionId);
    for (const { path, decision } of decisions) {
      const fault = decisionFault(pathway, space.schedule, space.today, decision);
      if (fault) throw InvalidInput.at(path, fault.problem);
      const change = { id: randomUUID(), decision, staffId: staff.id };
      await this.ownChanges.add(tx, space, change, this.clock.now());
    }
    await this.planning.replan(tx, space.enrolmentId);
  }

  /** A returning patient keeps their account. Anyone else on a taken address is refused. */
  private async accountFor(
    tx: Queryable,
    providerId: string,
    request: EnrolRequest
  ): Promise<string> {
    const { name, dateOfBirth, language = 'en' } = request;
    const contact = await this.contacts.read(tx, providerId, request);
    const holders = await this.users.findByContact(tx, providerId, contact);

    const returning = holders.find((holder) => isSamePerson(holder, request));
    if (returning?.status === 'deleted') throw new Refusal(awaitingDeletion);
    if (returning?.hasDied) throw new Refusal(patientDied(returning.name));
    if (returning) {
      await this.users.makePatient(tx, returning.id, request, contact);
      return returning.id;
    }
    return this.users.insertInvited(
      tx,
      { providerId, role: 'patient', name, dateOfBirth, language, ...contact },
      this.clock.now()
    );
  }
}

/** Whether this account is the patient's. A carer's has no date of birth, so the name decides. */
export function isSamePerson(user: KnownUser, { name, dateOfBirth }: EnrolRequest): boolean {
  if (isOnStaff(user.role)) return false;
  return (
    nameOrder.compare(user.name, name) === 0 && (user.dateOfBirth ?? dateOfBirth) === dateOfBirth
  );
}
