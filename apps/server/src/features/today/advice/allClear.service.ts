import type { AllClear, DaySpan } from '@mendalong/shared/contracts/today';
import { allClearAfter, type Answered } from '@mendalong/shared/rules/allClear';
import { rulesForPatient } from '@mendalong/shared/rules/patientRules';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import { AdviceRepository } from './advice.repository';

@Injectable()
export class AllClearService {
  constructor(
    private readonly advice: AdviceRepository,
    private readonly versions: VersionsRepository
  ) {}

  /** A carer gets none, since it would tell them of answers and alerts that are not theirs to see. */
  async of(db: Queryable, space: Space, day: DaySpan): Promise<AllClear | null> {
    const pathway = await this.versions.getFor(db, space);
    const canReassure = pathway.assessments.some(({ reassurance }) => reassurance);
    if (!canReassure || space.role === 'carer' || space.status === 'discharged') return null;

    const { hasAlert, responses } = await this.advice.since(db, space.enrolmentId, day.startsAt);
    if (hasAlert) return null;
    const answered = responses.map(({ assessmentId, versionId, ...response }): Answered => {
      const asked = pathway.assessments.find(({ id }) => id === assessmentId);
      const isAtHand = asked && versionId === space.versionId;
      return { ...response, assessment: isAtHand ? { ...asked, assessmentId } : undefined };
    });
    return allClearAfter({ words: null }, answered, rulesForPatient(pathway, space));
  }
}
