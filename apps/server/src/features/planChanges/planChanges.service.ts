import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { notFound } from '../../errors/reasons';
import { Refusal } from '../../errors/refusal';
import { VersionsRepository } from '../pathways/versions.repository';
import { PlanningService } from '../planning/planning.service';
import { SpacesService } from '../spaces/spaces.service';
import { notUnderWay } from './planChanges.reasons';
import { PlanChangesRepository } from './planChanges.repository';

@Injectable()
export class PlanChangesService {
  constructor(
    private readonly changes: PlanChangesRepository,
    private readonly planning: PlanningService,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  /** Null returns the patient to the schedule. */
  moveStage(staff: SignedInUser, enrolmentId: string, stageId: string | null): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'plan', async (tx, space) => {
      if (space.status !== 'active') throw new Refusal(notUnderWay);
      const { stages } = await this.versions.get(tx, space.versionId);
      if (stageId && !stages.some((stage) => stage.id === stageId)) throw new Refusal(notFound);

      await this.changes.setHold(tx, enrolmentId, stageId ? { stageId, since: space.today } : null);
      await this.planning.replan(tx, enrolmentId);
    });
  }
}
