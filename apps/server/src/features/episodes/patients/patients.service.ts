import type { PatientDetail } from '@mendalong/shared/contracts/enrolments';
import type { EpisodeEntry } from '@mendalong/shared/contracts/episodeHistory';
import type { ListedChange } from '@mendalong/shared/contracts/listedChanges';
import type { PlanGap } from '@mendalong/shared/contracts/planGaps';
import type { PassedOverTask } from '@mendalong/shared/contracts/tasks';
import { planGaps } from '@mendalong/shared/rules/planGaps';
import { countsFromProcedure } from '@mendalong/shared/rules/procedureTasks';
import { translateHistory } from '@mendalong/shared/rules/storedWords';
import type { PathwayVersion } from '@mendalong/shared/rules/versions';
import { hasHoldRunOut, stageDayOn, stageOn } from '@mendalong/shared/rules/stages';
import { passedOverTemplates } from '@mendalong/shared/rules/taskPlan';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database } from '#database/database';
import { HistoryRepository } from '#features/enrolments/history.repository';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { InvitesService } from '#features/people/invites/invites.service';
import { IssuedWorkRepository } from '#features/planning/issuedWork.repository';
import type { Space } from '#features/spaces/space';
import { SpacesService } from '#features/spaces/spaces.service';
import { ChangesService } from '#features/today/changes/changes.service';
import { PatientsRepository } from './patients.repository';

@Injectable()
export class PatientsService {
  constructor(
    private readonly database: Database,
    private readonly changes: ChangesService,
    private readonly history: HistoryRepository,
    private readonly invites: InvitesService,
    private readonly issuedWork: IssuedWorkRepository,
    private readonly patients: PatientsRepository,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async detail(staff: SignedInUser, enrolmentId: string): Promise<PatientDetail> {
    const space = await this.spaces.read(staff, enrolmentId, 'details');
    const particulars = await this.patients.particulars(this.database, enrolmentId, space.today);
    const { schedule } = space;
    const date = particulars.dischargedOn ?? space.today;
    const pathway = await this.versions.getFor(this.database, space);
    return {
      ...particulars,
      enrolmentId,
      pathwayName: pathway.name,
      status: space.status,
      purgeAt: space.purgeAt,
      startDate: schedule.startDate,
      startTime: schedule.startTime ?? null,
      countsFromProcedure: pathway.taskTemplates.some(countsFromProcedure),
      stageDay: stageDayOn(schedule.startDate, date),
      stage: stageOn(pathway.stages, schedule, date),
      stages: pathway.stages,
      isHeld: schedule.hold !== null,
      hasHoldRunOut: hasHoldRunOut(pathway.stages, schedule, date),
      isPaused: schedule.isPaused,
      adherencePct: space.adherencePct,
      invite: await this.invites.latest(this.database, { userId: space.patientId, enrolmentId }),
      passedOverTasks: await this.passedOverTasks(space, pathway),
      gaps: await this.gaps(space, pathway),
      unconfirmedChangeAt: await this.unconfirmedChangeAt(space),
      unansweredAssessments: await this.unansweredAssessments(space, pathway),
    };
  }

  async historyOf(staff: SignedInUser, enrolmentId: string): Promise<EpisodeEntry[]> {
    const space = await this.spaces.read(staff, enrolmentId, 'plan');
    const history = await this.history.of(this.database, enrolmentId);
    return translateHistory(history, await this.versions.phrasebookFor(this.database, space));
  }

  async changesOf(staff: SignedInUser, enrolmentId: string): Promise<ListedChange[]> {
    return this.changes.list(this.database, await this.spaces.read(staff, enrolmentId, 'plan'));
  }

  private async gaps(space: Space, pathway: PathwayVersion): Promise<PlanGap[]> {
    if (space.status === 'discharged') return [];
    const { enrolmentId, schedule, today } = space;
    const issued = await this.issuedWork.issuedOn(this.database, [enrolmentId], today);
    const callIds = (issued.get(enrolmentId) ?? [])
      .filter(({ needsCall, state }) => needsCall && state === 'due')
      .map(({ templateId }) => templateId);
    return planGaps(pathway, schedule, today, callIds);
  }

  private async unansweredAssessments(space: Space, pathway: PathwayVersion): Promise<string[]> {
    if (space.status !== 'active') return [];
    const ids = await this.patients.owedAssessmentIds(
      this.database,
      space.enrolmentId,
      space.today
    );
    return pathway.assessments.filter(({ id }) => ids.includes(id)).map(({ title }) => title);
  }

  private async unconfirmedChangeAt(space: Space): Promise<string | null> {
    if (space.status !== 'active') return null;
    const changes = await this.changes.list(this.database, space);
    return changes.findLast(({ isUnconfirmed }) => isUnconfirmed)?.madeAt ?? null;
  }

  private async passedOverTasks(space: Space, pathway: PathwayVersion): Promise<PassedOverTask[]> {
    if (space.status !== 'active') return [];
    const { enrolmentId, schedule, today } = space;
    const given = await this.issuedWork.givenTasks(this.database, [enrolmentId]);
    return passedOverTemplates(pathway, schedule, today, given.get(enrolmentId) ?? []).map(
      ({ id, title }) => ({ templateId: id, title })
    );
  }
}
