import type { EducationItem } from '@mendalong/shared/contracts/library';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { LiveService } from '#features/notifications/live/live.service';
import { UpdateNoticesService } from '#features/notifications/updateNotices/updateNotices.service';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { EducationRepository } from './education.repository';
import { alreadyAnswered } from './library.reasons';

/** Shows staff what a patient has read and understood, and lets them answer questions about it. */
@Injectable()
export class EducationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly education: EducationRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly live: LiveService,
    private readonly notices: UpdateNoticesService,
    private readonly spaces: SpacesService
  ) {}

  async list(staff: SignedInUser, enrolmentId: string): Promise<EducationItem[]> {
    const space = await this.spaces.read(staff, enrolmentId, 'education');
    return this.education.list(this.database, space);
  }

  answer(
    staff: SignedInUser,
    enrolmentId: string,
    questionId: string,
    words: string
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'answeredQuestion', async (tx, space) => {
      const question = await this.education.findQuestion(tx, enrolmentId, questionId);
      if (!question) throw new Refusal(notFound);
      // A second try after a lost reply.
      if (question.answeredBy === staff.id && question.answer === words) return;
      if (question.isAnswered) throw new Refusal(alreadyAnswered);

      await this.education.saveAnswer(tx, question, words, staff.id, this.clock.now());
      await this.issuedWork.recountQuestions(tx, enrolmentId, question.contentItemId);
      await this.education.closeIfAllAnswered(tx, question);
      await this.education.markUnread(tx, question, space.patientId);
      await this.live.refreshStaff(tx, staff.providerId);
      // With no words, it was answered in person and there is nothing to read.
      if (words === '') return;
      await this.notices.announceLibraryAnswer(tx, { enrolmentId, itemId: question.contentItemId });
    });
  }
}
