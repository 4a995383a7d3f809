import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { LiveGateway } from './live.gateway';
import { LiveRepository } from './live.repository';
import { LiveService } from './live.service';

@Module({ providers: [LiveGateway, LiveRepository, LiveService], exports: [LiveService] })
export class LiveModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly live: LiveService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('forget_old_pushes', EVERY_HOUR, () => this.live.forgetOldPushes());
  }
}
