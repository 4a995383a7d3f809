import type { Reach } from '@mendalong/shared/contracts/broadcasts';
import type {
  DashboardFilter,
  DashboardQuery,
  DashboardRow,
  DashboardTile,
  TileCounts,
} from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import { translateAlert } from '@mendalong/shared/rules/storedWords';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '#access/signedInUser';
import { Database, type Queryable } from '#database/database';
import { VersionsRepository } from '#features/pathways/versions.repository';
import { SpacesService } from '#features/spaces/spaces.service';
import { Clock } from '#services/clock';
import { DashboardRepository } from './dashboard.repository';
import { describeOwed, shortNameOf, toRow } from './rows';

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
    for (const { versionId, urgentAlert, ...patient } of patients) {
      const reader = { versionId, language: staff.language };
      const version = await this.versions.getFor(this.database, reader);
      const row = toRow(patient, version, viewpoint.today);
      if (urgentAlert) {
        const phrasebook = await this.versions.phrasebookFor(this.database, reader);
        row.urgentAlert = translateAlert(urgentAlert, phrasebook);
        row.urgentAlert.shortName = shortNameOf(urgentAlert.rule.watch, version);
      }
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
