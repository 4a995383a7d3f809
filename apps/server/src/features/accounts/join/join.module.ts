import { Module } from '@nestjs/common';
import { CircleModule } from '#features/circle/circle.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { UsersModule } from '#features/people/users/users.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { ProfileModule } from '../profile/profile.module';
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
