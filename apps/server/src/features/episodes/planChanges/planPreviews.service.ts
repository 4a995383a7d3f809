import type {
  Misses,
  PlanPreview,
  StartDateRequest,
} from '@mendalong/shared/contracts/planChanges';
import { planOf, previewChange, type PatientPlan } from '@mendalong/shared/rules/planPreview';
import { previewProcedureTasks } from '@mendalong/shared/rules/procedurePreview';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { CrossedMiss } from '#features/planning/crossedTasks.repository';
import { GivenWorkRepository } from '#features/planning/givenWork.repository';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { PastWorkService } from './pastWork.service';
import { PlanChangesService } from './planChanges.service';

/** Says what a change of plan would stop and start, and changes nothing. */
@Injectable()
export class PlanPreviewsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly changes: PlanChangesService,
    private readonly givenWork: GivenWorkRepository,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly pastWork: PastWorkService,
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
    { startDate, startTime }: StartDateRequest
  ): Promise<PlanPreview> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const plan = await this.runningPlan(space);
    const schedule = { ...plan.schedule, startDate, startTime };
    if (startDate === plan.schedule.startDate) {
      return this.compareStarts(space, plan, { ...plan, schedule });
    }

    const { given, misses } = await this.pastWork.foresee(this.database, space, startDate);
    // A new date also ends a hold, or the patient would stay in a stage of the old plan.
    const after = planOf({ ...schedule, hold: null }, given);
    return {
      ...(await this.compareStarts(space, plan, after)),
      withdrawnMisses: summaryOf(misses.filter((miss) => !miss.isReturning)),
      returningMisses: summaryOf(misses.filter((miss) => miss.isReturning)),
    };
  }

  async ofResuming(staff: SignedInUser, enrolmentId: string): Promise<PlanPreview> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const plan = await this.runningPlan(space);
    return this.compare(space, { ...plan, schedule: space.schedule }, plan);
  }

  /** A paused plan asks for nothing, so a change to it is shown as it will be once it is resumed. */
  async runningPlan(space: Space): Promise<PatientPlan> {
    const given = await this.givenWork.list(this.database, space.enrolmentId);
    return planOf({ ...space.schedule, isPaused: false }, given);
  }

  private async compareStarts(
    space: Space,
    before: PatientPlan,
    after: PatientPlan
  ): Promise<PlanPreview> {
    const { enrolmentId, today } = space;
    const pathway = await this.versions.getFor(this.database, space);
    const issued = await this.issuedWork.issuedOn(this.database, [enrolmentId], today);
    return {
      ...(await this.compare(space, before, after)),
      ...previewProcedureTasks(pathway, before.schedule, after, {
        today,
        nowMs: this.clock.now().getTime(),
        zone: zoneNamed(space.timeZone),
        issued: issued.get(enrolmentId) ?? [],
      }),
    };
  }

  private async compare(
    space: Space,
    before: PatientPlan,
    after: PatientPlan
  ): Promise<PlanPreview> {
    const pathway = await this.versions.getFor(this.database, space);
    return previewChange(pathway, before, after, space.today, zoneNamed(space.timeZone));
  }
}

function summaryOf(misses: CrossedMiss[]): Misses | undefined {
  const [first, last] = [misses.at(0), misses.at(-1)];
  return (
    first && last && { count: misses.length, firstDate: first.dueDate, lastDate: last.dueDate }
  );
}
