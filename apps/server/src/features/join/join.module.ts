import { Module } from '@nestjs/common';
import { CircleModule } from '#features/circle/circle.module';
import { LiveModule } from '#features/live/live.module';
import { PlanningModule } from '#features/planning/planning.module';
import { ProfileModule } from '#features/profile/profile.module';
import { RateLimitsModule } from '#features/rateLimits/rateLimits.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { UsersModule } from '#features/users/users.module';
import { InviteProofsService } from './inviteProofs.service';
import { JoinController } from './join.controller';
import { JoinRepository } from './join.repository';
import { JoinService } from './join.service';

@Module({
  imports: [
    CircleModule,
    LiveModule,
    PlanningModule,
    ProfileModule,
    RateLimitsModule,
    SpacesModule,
    UsersModule,
  ],
  controllers: [JoinController],
  providers: [InviteProofsService, JoinRepository, JoinService],
  exports: [InviteProofsService],
})
export class JoinModule {}
