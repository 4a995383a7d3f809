import type { StartDateRequest } from '@mendalong/shared/contracts/planChanges';
import { stageOn, type Schedule } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { notFound } from '#errors/reasons';
import { Refusal } from '#errors/refusal';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { PlanChangesRepository } from '#features/enrolments/planChanges.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { PlanningService } from '#features/planning/planning.service';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { alreadyDischarged } from '../discharge/discharge.reasons';
import { PlanNoticesService } from '../planNotices/planNotices.service';
import { PastWorkService } from './pastWork.service';
import { notUnderWay } from './planChanges.reasons';

@Injectable()
export class PlanChangesService {
  constructor(
    private readonly changes: PlanChangesRepository,
    private readonly history: HistoryRepository,
    private readonly notices: PlanNoticesService,
    private readonly pastWork: PastWorkService,
    private readonly planning: PlanningService,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  /** Null returns the patient to the schedule. */
  moveStage(staff: SignedInUser, enrolmentId: string, stageId: string | null): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'plan', async (tx, space) => {
      if (space.status !== 'active') throw new Refusal(notUnderWay);
      const hold = await this.holdFor(tx, space, stageId);
      if (isDeepStrictEqual(hold, space.schedule.hold)) return;

      await this.changes.setHold(tx, enrolmentId, hold);
      await this.recordMove(tx, staff, space, hold);
      await this.applyNewSchedule(tx, space);
    });
  }

  /** A new time on the same date keeps a hold, and asks for nothing again. */
  changeStartDate(
    staff: SignedInUser,
    enrolmentId: string,
    start: StartDateRequest
  ): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'plan', async (tx, space) => {
      if (space.status === 'discharged') throw new Refusal(alreadyDischarged);
      const dates = { from: space.schedule.startDate, to: start.startDate };
      const times = { fromTime: space.schedule.startTime ?? undefined, toTime: start.startTime };
      if (dates.from === dates.to && times.fromTime === times.toTime) return;

      await this.changes.setStartTime(tx, enrolmentId, start.startTime);
      if (dates.from === dates.to) {
        await this.history.record(tx, space, staff.id, { kind: 'start_time_changed', ...times });
      } else {
        await this.changes.setStartDate(tx, enrolmentId, start.startDate);
        await this.changes.setHold(tx, enrolmentId, null);
        await this.pastWork.carryOver(tx, space, start.startDate);
        // Only now, because `setStartDate` looks in the history for an earlier change today.
        await this.history.record(tx, space, staff.id, {
          kind: 'start_date_changed',
          ...dates,
          ...times,
        });
      }
      await this.applyNewSchedule(tx, space);
    });
  }

  pause(staff: SignedInUser, enrolmentId: string): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'plan', async (tx, space) => {
      if (space.status !== 'active') throw new Refusal(notUnderWay);
      if (space.schedule.isPaused) return;
      await this.changes.pause(tx, enrolmentId);
      await this.history.record(tx, space, staff.id, { kind: 'paused', isForDeletion: false });
      await this.takeEffect(tx, enrolmentId);
    });
  }

  resume(staff: SignedInUser, enrolmentId: string): Promise<void> {
    return this.spaces.change(staff, enrolmentId, 'plan', async (tx, space) => {
      if (space.status !== 'active') throw new Refusal(notUnderWay);
      if (!space.schedule.isPaused) return;
      await this.changes.resume(tx, enrolmentId, space.today);
      await this.history.record(tx, space, staff.id, { kind: 'resumed' });
      await this.takeEffect(tx, enrolmentId);
    });
  }

  /** The hold that a move to this stage would set today. */
  async holdFor(db: Queryable, space: Space, stageId: string | null): Promise<Schedule['hold']> {
    if (stageId === null) return null;
    const { stages } = await this.versions.get(db, space.versionId);
    if (!stages.some((stage) => stage.id === stageId)) throw new Refusal(notFound);
    return { stageId, since: space.today };
  }

  private async recordMove(
    tx: Queryable,
    staff: SignedInUser,
    space: Space,
    hold: Schedule['hold']
  ): Promise<void> {
    const { stages } = await this.versions.get(tx, space.versionId);
    await this.history.record(tx, space, staff.id, {
      kind: hold ? 'stage_moved' : 'returned_to_schedule',
      stage: stageOn(stages, { ...space.schedule, hold }, space.today),
    });
  }

  /** A paused patient gets no message, as it could only say "paused" again. They get one on resuming. */
  async applyNewSchedule(tx: Queryable, space: Space): Promise<void> {
    if (!space.schedule.isPaused) return this.takeEffect(tx, space.enrolmentId);
    await this.planning.replan(tx, space.enrolmentId);
  }

  private async takeEffect(tx: Queryable, enrolmentId: string): Promise<void> {
    await this.planning.replan(tx, enrolmentId);
    await this.notices.announce(tx, enrolmentId);
  }
}
