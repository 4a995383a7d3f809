import type { ContentMarkRecord, LibraryItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { notFound } from '../../errors/reasons';
import { Refusal, type Reason } from '../../errors/refusal';
import { Clock } from '../../services/clock';
import { LiveService } from '../live/live.service';
import { SpacesService } from '../spaces/spaces.service';
import { saveEach, type Delivery, type RefusedRecord } from '../sync/recordSavers';
import { contentNotReleased, patientsOwnWord } from './library.reasons';
import { LibraryRepository } from './library.repository';
import { MarksRepository } from './marks.repository';

@Injectable()
export class LibraryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly library: LibraryRepository,
    private readonly live: LiveService,
    private readonly marks: MarksRepository,
    private readonly spaces: SpacesService
  ) {}

  async list(user: SignedInUser, enrolmentId: string | undefined): Promise<LibraryItem[]> {
    const space = await this.spaces.read(user, enrolmentId, 'education');
    const items = await this.library.list(this.database, space, user.id);
    if (space.role === 'patient') return items;
    return items.map((item) => ({ ...item, isUnderstood: false, questions: [] }));
  }

  /** A video that is not released yet gets the same answer as one that does not exist. */
  async requireMayWatch(user: SignedInUser, fileName: string): Promise<void> {
    const mayWatch = await this.library.mayWatch(this.database, user, fileName, this.clock.now());
    if (!mayWatch) throw new Refusal(notFound);
  }

  saveMarks(delivery: Delivery, records: ContentMarkRecord[]): Promise<RefusedRecord[]> {
    return saveEach(records, (record) => this.saveMark(delivery, record));
  }

  private async saveMark(
    { tx, user, space }: Delivery,
    record: ContentMarkRecord
  ): Promise<Reason | null> {
    if (!(await this.marks.isReleased(tx, record))) return contentNotReleased;

    if (record.mark === 'opened') {
      await this.marks.addReader(tx, record, user.id);
      if (space.role === 'patient') await this.marks.noteFirstOpening(tx, record);
      return null;
    }

    if (space.role !== 'patient') return patientsOwnWord;
    // A question waits for staff whatever the patient marks afterwards.
    if (record.mark === 'question') {
      await this.marks.addQuestion(tx, record);
      await this.live.refreshStaff(tx, space.providerId);
    }
    await this.marks.setStatusIfLatest(tx, record);
    return null;
  }
}
