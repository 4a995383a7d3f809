import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type {
  DashboardFilter,
  DashboardQuery,
  DashboardRow,
  DashboardTile,
  TileCounts,
} from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import { hasHoldRunOut, stageDayOn, stageOn } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { DashboardRepository, type ListedPatient } from './dashboard.repository';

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

    const patients = await this.dashboard.patients(this.database, page.items, viewpoint.today);
    const items: DashboardRow[] = [];
    for (const { versionId, ...patient } of patients) {
      const version = await this.versions.getFor(this.database, {
        versionId,
        language: staff.language,
      });
      items.push(toRow(patient, version, viewpoint.today));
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
