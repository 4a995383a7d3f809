import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { RateLimitsRepository } from './rateLimits.repository';
import { RateLimitsService } from './rateLimits.service';

@Module({ providers: [RateLimitsRepository, RateLimitsService], exports: [RateLimitsService] })
export class RateLimitsModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly limits: RateLimitsService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('forget_lapsed_rate_limits', EVERY_HOUR, () => this.limits.forgetLapsed());
  }
}
