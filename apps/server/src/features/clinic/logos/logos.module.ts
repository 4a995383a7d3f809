import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { ProvidersModule } from '#features/people/providers/providers.module';
import { JobRunner } from '#jobs/jobRunner';
import { UploadsModule } from '#uploads/uploads.module';
import { LogosController } from './logos.controller';
import { redrawLogoJob } from './logos.jobs';
import { LogosRepository } from './logos.repository';
import { LogosService } from './logos.service';

@Module({
  imports: [LiveModule, ProvidersModule, UploadsModule],
  controllers: [LogosController],
  providers: [LogosRepository, LogosService],
})
export class LogosModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly logos: LogosService
  ) {}

  onModuleInit(): void {
    this.runner.handle(redrawLogoJob, ({ providerId }) => this.logos.redrawStored(providerId));
  }
}
