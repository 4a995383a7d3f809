import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type {
  DashboardFilter,
  DashboardQuery,
  DashboardRow,
  DashboardTile,
  OwedAssessment,
  TileCounts,
} from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Assessment, Stage } from '@mendalong/shared/contracts/pathways';
import { hasHoldRunOut, stageDayOn, stageOn } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { DashboardRepository, type ListedPatient, type OwedTurn } from './dashboard.repository';

@Injectable()
export class DashboardService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly dashboard: DashboardRepository,
    private readonly spaces: SpacesService,
    private readonly versions: VersionsRepository
  ) {}

  async list(staff: SignedInUser, query: DashboardQuery): Promise<Page<DashboardRow>> {
    const viewpoint = await this.dashboard.viewpoint(this.database, staff, this.clock.now());
    const page = await this.dashboard.page(this.database, viewpoint, query);
    await this.spaces.recordListing(staff, page.items);

    const patients = await this.dashboard.patients(this.database, page.items, viewpoint);
    const owed =
      query.questionnaire &&
      (await this.dashboard.owed(this.database, page.items, viewpoint, query));
    const items: DashboardRow[] = [];
    for (const { versionId, ...patient } of patients) {
      const version = await this.versions.getFor(this.database, {
        versionId,
        language: staff.language,
      });
      const row = toRow(patient, version, viewpoint.today);
      row.owed = owed
        ?.filter(({ enrolmentId }) => enrolmentId === patient.enrolmentId)
        .flatMap((turn) => describeOwed(turn, version.assessments) ?? []);
      items.push(row);
    }
    return { ...page, items };
  }

  async tileCounts(staff: SignedInUser, filter: DashboardFilter): Promise<TileCounts> {
    const viewpoint = await this.dashboard.viewpoint(this.database, staff, this.clock.now());
    const count = (tile: DashboardTile): Promise<number> =>
      this.dashboard.count(this.database, viewpoint, { ...filter, tile });
    return {
      alerts: await count('alerts'),
      unanswered: await count('unanswered'),
      followUps: await count('followUps'),
      invited: await count('invited'),
      silent: await count('silent'),
    };
  }

  /** Those in the filtered list, on all its pages, who can still be written to. */
  async reachableIds(
    db: Queryable,
    staff: SignedInUser,
    filter: DashboardFilter,
    limit: number
  ): Promise<string[]> {
    const viewpoint = await this.dashboard.viewpoint(db, staff, this.clock.now());
    return this.dashboard.reachableIds(db, viewpoint, filter, limit);
  }

  async countReachable(staff: SignedInUser, filter: DashboardFilter): Promise<Reach> {
    const viewpoint = await this.dashboard.viewpoint(this.database, staff, this.clock.now());
    return this.dashboard.countReachable(this.database, viewpoint, filter);
  }
}

/** Null if a publish has removed the assessment, and its job has not reached this patient yet. */
function describeOwed(turn: OwedTurn, assessments: Assessment[]): OwedAssessment | null {
  const { assessmentId, timePointId, daysSinceDue, daysLeft, isOverdue } = turn;
  const assessment = assessments.find(({ id }) => id === assessmentId);
  if (!assessment) return null;
  const point = assessment.timePoints?.find(({ id }) => id === timePointId);
  const timePoint = point && daysLeft !== null ? { name: point.name, daysLeft } : null;
  return { title: assessment.title, daysSinceDue, timePoint, isOverdue };
}

function toRow(
  { schedule, ...patient }: Omit<ListedPatient, 'versionId'>,
  { name, stages }: { name: string; stages: Stage[] },
  today: string
): DashboardRow {
  const date = patient.dischargedOn ?? today;
  const isActive = patient.status === 'active';
  return {
    pathwayName: name,
    stageName: stageOn(stages, schedule, date).name,
    stageDay: stageDayOn(schedule.startDate, date),
    isPaused: isActive && schedule.isPaused,
    hasHoldRunOut: isActive && hasHoldRunOut(stages, schedule, date),
    // Last, because V8 makes a new hidden class for every field that follows a leading spread.
    ...patient,
  };
}
