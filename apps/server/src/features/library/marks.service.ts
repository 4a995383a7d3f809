import type { ContentMarkRecord } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { Reason } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import type { SyncContext } from '#features/spaces/syncedRecords';
import { contentNotReleased, onlyPatientMayMark } from './library.reasons';
import { MarksRepository } from './marks.repository';

@Injectable()
export class MarksService {
  constructor(
    private readonly issuedWork: IssuedWorkRepository,
    private readonly live: LiveService,
    private readonly marks: MarksRepository
  ) {}

  async save({ tx, user, space }: SyncContext, record: ContentMarkRecord): Promise<Reason | null> {
    const wording = await this.marks.findWordingRead(tx, space, record);
    if (!wording) return contentNotReleased;
    const mark = { ...record, ...wording, language: (record.shownAs ?? space).language };

    if (record.mark === 'opened') {
      await this.marks.addReader(tx, mark, user.id);
      if (space.role === 'patient') await this.marks.noteFirstOpening(tx, mark);
      return null;
    }

    if (space.role !== 'patient') return onlyPatientMayMark;
    await this.marks.setStatusIfLatest(tx, mark);
    // A question waits for staff whatever the patient marks afterwards.
    if (record.mark === 'question') {
      await this.marks.addQuestion(tx, mark);
      await this.issuedWork.recountQuestions(tx, space.enrolmentId, mark.contentItemId);
      await this.live.refreshStaff(tx, space.providerId);
    }
    return null;
  }
}
