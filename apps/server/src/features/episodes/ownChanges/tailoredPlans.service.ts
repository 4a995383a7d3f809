import type { TailoredPlan } from '@mendalong/shared/contracts/tailoredPlan';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import { optionAnswersOf } from '@mendalong/shared/rules/patientOptions';
import { planOf } from '@mendalong/shared/rules/planPreview';
import { tailoredTasks } from '@mendalong/shared/rules/tailoredTasks';
import { ownTargetOf } from '@mendalong/shared/rules/targets';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { GivenWorkRepository } from '#features/planning/givenWork.repository';
import { SpacesService } from '#features/spaces/spaces.service';

/** What the staff's Plan screen shows of one patient. */
@Injectable()
export class TailoredPlansService {
  constructor(
    private readonly database: Database,
    private readonly givenWork: GivenWorkRepository,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async read(staff: SignedInUser, enrolmentId: string): Promise<TailoredPlan> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const { schedule, today } = space;
    const pathway = await this.versions.getFor(this.database, space);
    const { givenTasks } = planOf(schedule, await this.givenWork.list(this.database, enrolmentId));
    const { options = [], targets = [] } = pathway;
    const answers = optionAnswersOf(schedule);
    return {
      revision: revisionOf(schedule),
      versionId: space.versionId,
      today,
      canChange: space.status !== 'discharged' && !space.purgeAt,
      tasks: tailoredTasks(pathway, schedule, today, givenTasks),
      options: options.map((option) => ({ ...option, answer: answers[option.id] ?? null })),
      targets: targets.map((target) => ({
        ...target,
        ownValue: ownTargetOf(schedule, target.field),
      })),
    };
  }
}
