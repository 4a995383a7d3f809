import type { DashboardQuery, DashboardRow } from '@mendalong/shared/contracts/dashboard';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { Stage } from '@mendalong/shared/contracts/pathways';
import { hasHoldRunOut, stageDayOn, stageOn } from '@mendalong/shared/rules/stages';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import { Database } from '../../database/database';
import { Clock } from '../../services/clock';
import { PathwaysRepository } from '../pathways/pathways.repository';
import { DashboardRepository, type ListedPatient } from './dashboard.repository';

@Injectable()
export class DashboardService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly dashboard: DashboardRepository,
    private readonly pathways: PathwaysRepository
  ) {}

  async list(staff: SignedInUser, query: DashboardQuery): Promise<Page<DashboardRow>> {
    const page = await this.dashboard.page(
      this.database,
      staff.providerId,
      query,
      this.clock.now()
    );
    const pathways = await this.pathways.listPublished(this.database, staff.providerId);
    const stages = new Map(pathways.map((pathway) => [pathway.id, pathway.stages]));
    return {
      ...page,
      items: page.items.map(({ pathwayId, ...patient }) =>
        toRow(patient, stages.get(pathwayId) ?? [])
      ),
    };
  }
}

function toRow(
  { schedule, today, ...patient }: Omit<ListedPatient, 'pathwayId'>,
  stages: Stage[]
): DashboardRow {
  return {
    ...patient,
    stageName: stageOn(stages, schedule, today).name,
    stageDay: stageDayOn(schedule.startDate, today),
    hasHoldRunOut: hasHoldRunOut(stages, schedule, today),
  };
}
