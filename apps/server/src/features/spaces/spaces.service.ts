import type { AuditSubject } from '@mendalong/shared/contracts/audit';
import type { Profile } from '@mendalong/shared/contracts/profile';
import { HOUR_MS } from '@mendalong/shared/rules/calendar';
import { translateOwnChange } from '@mendalong/shared/rules/storedWords';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import { notAllowed } from '#access/access.reasons';
import type { Actor, Author, SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { isBehind } from '#features/enrolments/enrolment';
import { LiveService } from '#features/notifications/live/live.service';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { PlanningService } from '#features/planning/planning.service';
import { Clock } from '#services/clock';
import { AuditRepository } from './audit.repository';
import { subjectOf, type Change } from './change';
import type { Space } from './space';
import { accessRevoked, awaitingDeletion } from './spaces.reasons';
import { SpacesRepository } from './spaces.repository';

type SpaceLists = Pick<Profile, 'spaces' | 'archivedSpaces'>;

const SHIFT_MS = 12 * HOUR_MS;

/** Staff may still change these after a deletion request, to close open alerts and questions. */
const OPEN_UNTIL_PURGE: AuditSubject[] = [
  'alerts',
  'assignment',
  'contacts',
  'education',
  'replies',
  'tasks',
];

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
    private readonly spaces: SpacesRepository,
    private readonly versions: VersionsRepository
  ) {}

  async listFor(user: SignedInUser): Promise<SpaceLists> {
    const listed = await this.spaces.listFor(this.database, user.id, this.clock.now());
    const lists: SpaceLists = { spaces: [], archivedSpaces: [] };
    for (const { isArchived, versionId, ...summary } of listed) {
      const { name } = await this.versions.getFor(this.database, {
        versionId,
        language: user.language,
      });
      const space = { ...summary, pathwayName: name };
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
    if (space.role !== 'patient') await this.recordReads(user, [id], subject);
    return this.inReadersWords(await this.upToDate(space));
  }

  /** An export leaves the system, so a carer may not take one, and even the patient's own is logged. */
  async readForExport(user: SignedInUser, enrolmentId: string, language: Language): Promise<Space> {
    const own = await this.spaces.findOwn(this.database, user.id, enrolmentId, this.clock.now());
    const space = own ?? (await this.enter(this.database, user, enrolmentId));
    if (space.role === 'carer') throw new Refusal(notAllowed);
    await this.audit.appendViews(this.database, user, [enrolmentId], 'export', this.clock.now());
    return this.inReadersWords(await this.upToDate({ ...space, language }));
  }

  /** Each photo is a request of its own, so the log keeps one viewing in ten minutes. */
  async readPhotos<Result>(
    user: SignedInUser,
    enrolmentId: string,
    find: (space: Space) => Promise<Result>
  ): Promise<Result> {
    const space = await this.enter(this.database, user, enrolmentId);
    const found = await find(space);
    if (space.role !== 'patient') {
      await this.audit.appendPhotoViewing(this.database, user, enrolmentId, this.clock.now());
    }
    return found;
  }

  /** Refuses an outsider before slow work that ends in a `change`. It reads nothing, so logs nothing. */
  async requireAccess(user: SignedInUser, enrolmentId: string): Promise<void> {
    await this.enter(this.database, user, enrolmentId);
  }

  /** The list refreshes all day, so each patient in it is logged once for a reader's shift. */
  recordListing(staff: SignedInUser, enrolmentIds: string[]): Promise<void> {
    return this.recordOnceAShift(staff, enrolmentIds, 'worklist');
  }

  /** For the patients in a list of results. */
  recordExportedRows(tx: Queryable, admin: Actor, enrolmentIds: string[]): Promise<void> {
    return this.audit.appendExports(tx, admin, enrolmentIds, 'exportedRow', this.clock.now());
  }

  /** The figures name no patient, so they show only in the administrator's own log. */
  recordExportedFigures(admin: Actor): Promise<void> {
    return this.audit.appendExports(
      this.database,
      admin,
      [null],
      'exportedFigures',
      this.clock.now()
    );
  }

  /** A patient's log covers all of their episodes. */
  async recordLogReading(admin: SignedInUser, patientId: string): Promise<void> {
    const enrolmentIds = await this.audit.enrolmentIdsOf(this.database, patientId);
    await this.recordReads(admin, enrolmentIds, 'audit');
  }

  /** For one change to a whole list of the provider's patients, which takes no locks. */
  async recordChangeToMany(
    tx: Queryable,
    author: Author,
    enrolmentIds: string[],
    change: Change
  ): Promise<void> {
    await this.audit.appendChanges(tx, author, enrolmentIds, change, this.clock.now());
    await this.live.refreshMembers(tx, enrolmentIds);
  }

  /** For a change to all of a patient's episodes. Nothing is written for anyone else's account. */
  async recordForPatient(
    tx: Queryable,
    author: Author,
    patientId: string,
    change: Change
  ): Promise<void> {
    const enrolmentIds = await this.audit.enrolmentIdsOf(tx, patientId);
    await this.audit.appendChanges(tx, author, enrolmentIds, change, this.clock.now());
  }

  /** Runs the work in a transaction. Changes to one enrolment take turns. */
  change<Result>(
    user: SignedInUser,
    enrolmentId: string,
    change: Change,
    work: (tx: Queryable, space: Space) => Promise<Result>
  ): Promise<Result> {
    return this.database.transaction(async (tx) =>
      work(tx, await this.lockForChange(tx, user, enrolmentId, change))
    );
  }

  /** As `change`, for work that has a transaction already. */
  async lockForChange(
    tx: Queryable,
    user: Actor,
    enrolmentId: string,
    change: Change
  ): Promise<Space> {
    // Access is read under the lock, so a revocation that was waited for counts.
    await this.planning.lock(tx, enrolmentId);
    const space = await this.enter(tx, user, enrolmentId);
    if (space.purgeAt && !OPEN_UNTIL_PURGE.includes(subjectOf(change))) {
      throw new Refusal(awaitingDeletion);
    }
    await this.audit.appendChanges(tx, user, [enrolmentId], change, this.clock.now());
    if (space.role === 'staff') await this.live.refreshMembers(tx, [enrolmentId]);
    if (!isBehind(space)) return space;
    return { ...space, ...(await this.planning.lockUpToDate(tx, enrolmentId)) };
  }

  private recordReads(
    reader: SignedInUser,
    enrolmentIds: string[],
    subject: AuditSubject
  ): Promise<void> {
    if (reader.isAutomatic) return this.recordOnceAShift(reader, enrolmentIds, subject);
    return this.audit.appendViews(this.database, reader, enrolmentIds, subject, this.clock.now());
  }

  private recordOnceAShift(
    reader: SignedInUser,
    enrolmentIds: string[],
    subject: AuditSubject
  ): Promise<void> {
    return this.audit.appendFirstReads(this.database, reader, enrolmentIds, subject, {
      now: this.clock.now(),
      since: this.clock.ago(SHIFT_MS),
    });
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

  /** A space that is entered for a change keeps the original words, because they may be stored. */
  private async inReadersWords(space: Space): Promise<Space> {
    const { schedule } = space;
    if (!schedule.ownChanges?.length) return space;
    const phrasebook = await this.versions.phrasebookFor(this.database, space);
    const ownChanges = schedule.ownChanges.map((change) => translateOwnChange(change, phrasebook));
    return { ...space, schedule: { ...schedule, ownChanges } };
  }

  private async enter(db: Queryable, user: Actor, enrolmentId: string): Promise<Space> {
    const space = await this.spaces.find(db, user, enrolmentId, this.clock.now());
    if (space) return space;
    const wasRevoked = await this.spaces.wasRevoked(db, user.id, enrolmentId);
    throw new Refusal(wasRevoked ? accessRevoked : notFound);
  }
}
