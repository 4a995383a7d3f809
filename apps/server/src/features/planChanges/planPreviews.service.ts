import type { PlanPreview } from '@mendalong/shared/contracts/planChanges';
import { withNewStartDate } from '@mendalong/shared/rules/newStartDate';
import { previewChange, type PatientPlan } from '@mendalong/shared/rules/planPreview';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { VersionsRepository } from '../pathways/versions.repository';
import type { Space } from '../spaces/space';
import { SpacesService } from '../spaces/spaces.service';
import { PlanChangesRepository } from './planChanges.repository';
import { PlanChangesService } from './planChanges.service';

/** Says what a change of plan would stop and start, and changes nothing. */
@Injectable()
export class PlanPreviewsService {
  constructor(
    private readonly database: Database,
    private readonly changes: PlanChangesService,
    private readonly plans: PlanChangesRepository,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async ofMove(
    staff: SignedInUser,
    enrolmentId: string,
    stageId: string | null
  ): Promise<PlanPreview> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const plan = await this.runningPlan(space);
    const hold = await this.changes.holdFor(this.database, space, stageId);
    return this.compare(space, plan, { ...plan, schedule: { ...plan.schedule, hold } });
  }

  async ofStartDate(
    staff: SignedInUser,
    enrolmentId: string,
    startDate: string
  ): Promise<PlanPreview> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const plan = await this.runningPlan(space);
    if (startDate === plan.schedule.startDate) return this.compare(space, plan, plan);

    const repeated = await this.changes.repeatsFor(this.database, space, startDate);
    return this.compare(space, plan, withNewStartDate(plan, startDate, repeated));
  }

  async ofResuming(staff: SignedInUser, enrolmentId: string): Promise<PlanPreview> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const plan = await this.runningPlan(space);
    return this.compare(space, { ...plan, schedule: space.schedule }, plan);
  }

  /** A paused plan asks for nothing, so a change to it is shown as it will be once it is resumed. */
  private async runningPlan(space: Space): Promise<PatientPlan> {
    const given = await this.plans.givenSoFar(this.database, space);
    return { ...given, schedule: { ...space.schedule, isPaused: false } };
  }

  private async compare(
    space: Space,
    before: PatientPlan,
    after: PatientPlan
  ): Promise<PlanPreview> {
    const pathway = await this.versions.get(this.database, space.versionId);
    return previewChange(pathway, before, after, space.today);
  }
}
