import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_MINUTE, JobRunner } from '../../jobs/jobRunner';
import { AdherenceModule } from '../adherence/adherence.module';
import { MissingReadingsModule } from '../missingReadings/missingReadings.module';
import { spreadVersionJob } from '../pathways/pathways.jobs';
import { PathwaysModule } from '../pathways/pathways.module';
import { IssuedWorkRepository } from './issuedWork.repository';
import { PlanningRepository } from './planning.repository';
import { PlanningService } from './planning.service';

@Module({
  imports: [AdherenceModule, MissingReadingsModule, PathwaysModule],
  providers: [IssuedWorkRepository, PlanningRepository, PlanningService],
  exports: [IssuedWorkRepository, PlanningService],
})
export class PlanningModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly planning: PlanningService
  ) {}

  onModuleInit(): void {
    // Every minute, because each provider has a midnight of its own.
    this.runner.repeat('begin_new_days', EVERY_MINUTE, () => this.planning.beginNewDays());

    this.runner.handle(spreadVersionJob, () => this.planning.spreadNewVersions());
    // For patients who were locked when that job came by, or whom a stopped server left.
    this.runner.repeat('finish_spreading_versions', EVERY_MINUTE, () =>
      this.planning.spreadNewVersions()
    );
  }
}
