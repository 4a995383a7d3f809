import type { Page } from '@mendalong/shared/contracts/paging';
import type { TaskTemplate } from '@mendalong/shared/contracts/pathways';
import type { ListedNote } from '@mendalong/shared/contracts/taskNotes';
import type { TaskNoteRecord, TaskRecord } from '@mendalong/shared/contracts/tasks';
import { taskKindOf, noteIn, waitsForStaff } from '@mendalong/shared/rules/taskNotes';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { SpacesService } from '#features/spaces/spaces.service';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { Clock } from '#services/clock';
import { TaskNotesRepository, type StoredNote } from './taskNotes.repository';

@Injectable()
export class TaskNotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly live: LiveService,
    private readonly notes: TaskNotesRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(staff: SignedInUser, enrolmentId: string, offset: number): Promise<Page<ListedNote>> {
    const space = await this.spaces.read(staff, enrolmentId, 'tasks');
    return this.notes.page(this.database, space, offset);
  }

  /** Keeps the record's words, even if its tick has lost to a later change. */
  async keep(
    { tx, user, space }: SyncContext,
    record: TaskRecord | TaskNoteRecord,
    template: TaskTemplate
  ): Promise<void> {
    const note = noteIn(record);
    if (!note) return;

    const needsAnswer = waitsForStaff(note, taskKindOf(template));
    await this.notes.add(tx, record, { ...note, authorId: user.id, needsAnswer });
    if (needsAnswer) await this.live.refreshStaff(tx, space.providerId);
  }

  async markSeen(staff: SignedInUser, enrolmentId: string, noteId: string): Promise<void> {
    await this.spaces.change(staff, enrolmentId, 'markedNoteSeen', (tx) =>
      this.close(tx, staff, enrolmentId, noteId)
    );
  }

  /** The caller checks access. */
  async close(
    tx: Queryable,
    staff: SignedInUser,
    enrolmentId: string,
    noteId: string
  ): Promise<StoredNote> {
    const note = await this.notes.find(tx, enrolmentId, noteId);
    if (!note) throw new Refusal(notFound);

    await this.notes.markSeen(tx, note, staff.id, this.clock.now());
    await this.live.refreshStaff(tx, staff.providerId);
    return note;
  }
}
