import { Global, Module, type OnModuleInit } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { AccessGuard } from './access.guard';
import { PhoneClocksRepository } from './phoneClocks.repository';
import { SessionsRepository } from './sessions.repository';
import { SessionsService } from './sessions.service';

@Global()
@Module({
  providers: [
    PhoneClocksRepository,
    SessionsRepository,
    SessionsService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [PhoneClocksRepository, SessionsService],
})
export class AccessModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly sessions: SessionsService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('forget_expired_sessions', EVERY_HOUR, () => this.sessions.forgetExpired());
  }
}
