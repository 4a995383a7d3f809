import type { Page } from '@mendalong/shared/contracts/paging';
import type {
  AnswerReplyRequest,
  SendUpdateRequest,
  Update,
  UpdateReadRecord,
} from '@mendalong/shared/contracts/updates';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal, type Reason } from '#errors/refusal';
import { UpdateNoticesService } from '#features/notifications/updateNotices/updateNotices.service';
import { episodeEnded } from '#features/spaces/spaces.reasons';
import { SpacesService } from '#features/spaces/spaces.service';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { TaskNotesService } from '#features/today/tasks/taskNotes.service';
import { Clock } from '#services/clock';
import { UpdatesRepository, type Sending } from './updates.repository';

@Injectable()
export class UpdatesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notes: TaskNotesService,
    private readonly notices: UpdateNoticesService,
    private readonly spaces: SpacesService,
    private readonly updates: UpdatesRepository
  ) {}

  async list(user: SignedInUser, enrolmentId: string, offset: number): Promise<Page<Update>> {
    const space = await this.spaces.read(user, enrolmentId, 'updates');
    return this.updates.page(this.database, space, user.id, offset);
  }

  send(staff: SignedInUser, enrolmentId: string, request: SendUpdateRequest): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'sentUpdate', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(episodeEnded);
      await this.post(tx, staff, [enrolmentId], request);
    });
  }

  /** The answer may repeat the note's words, so it goes only to those who may read the note. */
  answerNote(
    staff: SignedInUser,
    enrolmentId: string,
    noteId: string,
    request: AnswerReplyRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'answeredMessage', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(episodeEnded);
      const { authorId } = await this.notes.close(tx, staff, enrolmentId, noteId);
      const carerId = authorId === space.patientId ? null : authorId;
      await this.post(tx, staff, [enrolmentId], { ...request, audience: 'patient', carerId });
    });
  }

  /** The caller checks access. Returns the enrolments that did not have the update already. */
  async post(
    tx: Queryable,
    staff: SignedInUser,
    enrolmentIds: string[],
    sending: Sending
  ): Promise<string[]> {
    const added = await this.updates.add(tx, enrolmentIds, staff.id, sending, this.clock.now());
    const updateIds = added.map((update) => update.id);
    await this.notices.announceUpdates(tx, updateIds, sending.isUrgent);
    return added.map((update) => update.enrolmentId);
  }

  async saveRead(
    { tx, user, space }: SyncContext,
    record: UpdateReadRecord
  ): Promise<Reason | null> {
    if (!(await this.updates.isVisible(tx, space, user.id, record.updateId))) return notFound;
    await this.updates.markRead(tx, user.id, record);
    return null;
  }
}
