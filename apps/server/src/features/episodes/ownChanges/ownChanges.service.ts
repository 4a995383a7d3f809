import {
  MOST_OWN_CHANGES,
  type CheckedDecision,
  type Decision,
  type OwnChangeRequest,
} from '@mendalong/shared/contracts/ownChanges';
import { appointmentFault, isAboutAppointment } from '@mendalong/shared/rules/appointments';
import { decisionFault } from '@mendalong/shared/rules/decisionFault';
import { revisionOf } from '@mendalong/shared/rules/ownChanges';
import { withMadeFor } from '@mendalong/shared/rules/patientTemplates';
import { overfillsOwnDay } from '@mendalong/shared/rules/phoneSizes';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { InvalidInput, Refusal } from '#errors/refusal';
import { OwnChangesRepository } from '#features/enrolments/ownChanges.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import type { Space } from '#features/spaces/space';
import { episodeEnded } from '#features/spaces/spaces.reasons';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { zoneNamed } from '#services/zones';
import { PlanChangesService } from '../planChanges/planChanges.service';
import { PlanNoticesService } from '../planNotices/planNotices.service';
import { ownTasksTooLarge, planChangedMeanwhile, tooManyChanges } from './ownChanges.reasons';

/** The one way in which staff tailor a patient's plan: tasks, options, targets and appointments. */
@Injectable()
export class OwnChangesService {
  constructor(
    private readonly clock: Clock,
    private readonly changes: OwnChangesRepository,
    private readonly notices: PlanNoticesService,
    private readonly planChanges: PlanChangesService,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  make(staff: SignedInUser, enrolmentId: string, request: OwnChangeRequest): Promise<void> {
    const { clientId: id = randomUUID(), seenRevision, seenVersionId, decision } = request;
    return this.spaces.change(staff, enrolmentId, 'plan', async (tx, space) => {
      const { schedule } = space;
      if (schedule.ownChanges?.some((change) => change.id === id)) return;
      if (seenRevision !== undefined && seenRevision !== revisionOf(schedule)) {
        throw new Refusal(planChangedMeanwhile);
      }
      if (seenVersionId !== undefined && seenVersionId !== space.versionId) {
        throw new Refusal(planChangedMeanwhile);
      }
      const change = { id, decision: await this.check(tx, space, id, decision), staffId: staff.id };
      await this.changes.add(tx, space, change, this.clock.now());
      // An appointment changes no task, and the patient has to hear of it during a pause too.
      if (isAboutAppointment(decision)) await this.notices.announce(tx, enrolmentId, 'appointment');
      else await this.planChanges.applyNewSchedule(tx, space);
    });
  }

  /** Refuses a decision that cannot be made, and gives any other as it is to be stored. */
  async check(
    db: Queryable,
    space: Space,
    id: string,
    decision: Decision
  ): Promise<CheckedDecision> {
    if (space.status === 'discharged') throw new Refusal(episodeEnded);
    if (revisionOf(space.schedule) >= MOST_OWN_CHANGES) throw new Refusal(tooManyChanges);
    const pathway = await this.versions.get(db, space.versionId);
    const { schedule, today, timeZone } = space;
    const fault =
      decisionFault(pathway, schedule, today, decision) ??
      appointmentFault(schedule, decision, zoneNamed(timeZone), this.clock.now().getTime());
    if (fault) throw InvalidInput.at(fault.field, fault.problem);
    if (overfillsOwnDay(pathway, schedule, decision)) throw new Refusal(ownTasksTooLarge);
    // The id of a change that adds a task becomes that task's id.
    if (pathway.taskTemplates.some((task) => task.id === id)) {
      throw InvalidInput.at('clientId', 'invalid');
    }
    return withMadeFor(pathway, schedule, decision);
  }
}
