import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, JobRunner } from '../../jobs/jobRunner';
import { ProfileModule } from '../profile/profile.module';
import { ProvidersModule } from '../providers/providers.module';
import { AccountsRepository } from './accounts.repository';
import { AttemptsRepository } from './attempts.repository';
import { AttemptsService } from './attempts.service';
import { SignInController } from './signIn.controller';
import { SignInService } from './signIn.service';

@Module({
  imports: [ProfileModule, ProvidersModule],
  controllers: [SignInController],
  providers: [AccountsRepository, AttemptsRepository, AttemptsService, SignInService],
})
export class SignInModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly attempts: AttemptsService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('forget_old_sign_in_attempts', EVERY_HOUR, () => this.attempts.forgetOld());
  }
}
