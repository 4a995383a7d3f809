import type { AuditSubject } from '@mendalong/shared/contracts/audit';
import type { Profile } from '@mendalong/shared/contracts/profile';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { Injectable } from '@nestjs/common';
import { notAllowed } from '../../access/access.reasons';
import type { Actor, SignedInUser } from '../../access/signedInUser';
import { Database, type Queryable } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { LiveService } from '../live/live.service';
import { isBehind } from '../planning/enrolment';
import { PlanningService } from '../planning/planning.service';
import { AuditRepository } from './audit.repository';
import type { Space } from './space';
import { accessRevoked, awaitingDeletion } from './spaces.reasons';
import { SpacesRepository } from './spaces.repository';

type SpaceLists = Pick<Profile, 'spaces' | 'archivedSpaces'>;

const SHIFT_MS = 12 * HOUR_MS;

/** What was raised or asked before a deletion request still needs someone to close it. */
const OPEN_UNTIL_PURGE: AuditSubject[] = ['alerts', 'assignment', 'education', 'replies', 'tasks'];

/**
 * The one way into a patient's record. It checks that the user belongs there, brings the plan up
 * to today, and writes the audit log. A change by staff also refreshes the space's open apps.
 */
@Injectable()
export class SpacesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditRepository,
    private readonly live: LiveService,
    private readonly planning: PlanningService,
    private readonly spaces: SpacesRepository
  ) {}

  async listFor(user: SignedInUser): Promise<SpaceLists> {
    const listed = await this.spaces.listFor(this.database, user.id, this.clock.now());
    const lists: SpaceLists = { spaces: [], archivedSpaces: [] };
    for (const { isArchived, ...space } of listed) {
      if (!isArchived) lists.spaces.push(space);
      else if (space.role === 'patient') lists.archivedSpaces.push(space);
    }
    return lists;
  }

  /** With no id, the user's first space. */
  async read(
    user: SignedInUser,
    enrolmentId: string | undefined,
    subject: AuditSubject
  ): Promise<Space> {
    const id = enrolmentId ?? (await this.listFor(user)).spaces[0]?.enrolmentId;
    if (!id) throw new Refusal(notFound);

    const space = await this.enter(this.database, user, id);
    if (space.role !== 'patient') {
      await this.audit.append(this.database, user, id, 'read', subject, this.clock.now());
    }
    return this.upToDate(space);
  }

  /** A copy leaves our keeping, so a carer gets none, and even the patient's own is logged. */
  async readForExport(user: SignedInUser, enrolmentId: string): Promise<Space> {
    const own = await this.spaces.findOwn(this.database, user.id, enrolmentId, this.clock.now());
    const space = own ?? (await this.enter(this.database, user, enrolmentId));
    if (space.role === 'carer') throw new Refusal(notAllowed);
    await this.audit.append(this.database, user, enrolmentId, 'read', 'export', this.clock.now());
    return this.upToDate(space);
  }

  /** The list refreshes all day, so each patient in it is logged once for a reader's shift. */
  recordListing(staff: SignedInUser, enrolmentIds: string[]): Promise<void> {
    return this.audit.appendListing(this.database, staff, enrolmentIds, {
      now: this.clock.now(),
      since: this.clock.ago(SHIFT_MS),
    });
  }

  /** For one change to a whole list of the provider's patients, which takes no locks. */
  async recordChangeToMany(
    tx: Queryable,
    staff: Actor,
    enrolmentIds: string[],
    subject: AuditSubject
  ): Promise<void> {
    await this.audit.appendChanges(tx, staff, enrolmentIds, subject, this.clock.now());
    await this.live.refreshMembers(tx, enrolmentIds);
  }

  /** For what concerns all of a patient's episodes. Nothing is written for anyone else's account. */
  recordForPatient(
    db: Queryable,
    user: Actor,
    patientId: string,
    action: 'read' | 'change',
    subject: AuditSubject
  ): Promise<void> {
    return this.audit.appendForPatient(db, user, patientId, action, subject, this.clock.now());
  }

  /** Runs the work in a transaction. Changes to one enrolment take turns. */
  change<Result>(
    user: SignedInUser,
    enrolmentId: string,
    subject: AuditSubject,
    work: (tx: Queryable, space: Space) => Promise<Result>
  ): Promise<Result> {
    return this.database.transaction(async (tx) =>
      work(tx, await this.lockForChange(tx, user, enrolmentId, subject))
    );
  }

  /** As `change`, for work that has a transaction already. */
  async lockForChange(
    tx: Queryable,
    user: Actor,
    enrolmentId: string,
    subject: AuditSubject
  ): Promise<Space> {
    // Access is read under the lock, so a revocation that was waited for counts.
    await this.planning.lock(tx, enrolmentId);
    const space = await this.enter(tx, user, enrolmentId);
    if (space.purgeAt && !OPEN_UNTIL_PURGE.includes(subject)) throw new Refusal(awaitingDeletion);
    await this.audit.append(tx, user, enrolmentId, 'change', subject, this.clock.now());
    if (space.role === 'staff') await this.live.refreshMembers(tx, [enrolmentId]);
    if (!isBehind(space)) return space;
    return { ...space, ...(await this.planning.lockUpToDate(tx, enrolmentId)) };
  }

  private async upToDate(space: Space): Promise<Space> {
    if (!isBehind(space)) return space;
    return {
      ...space,
      ...(await this.database.transaction((tx) =>
        this.planning.lockUpToDate(tx, space.enrolmentId)
      )),
    };
  }

  private async enter(db: Queryable, user: Actor, enrolmentId: string): Promise<Space> {
    const space = await this.spaces.find(db, user, enrolmentId, this.clock.now());
    if (space) return space;
    const wasRevoked = await this.spaces.wasRevoked(db, user.id, enrolmentId);
    throw new Refusal(wasRevoked ? accessRevoked : notFound);
  }
}
