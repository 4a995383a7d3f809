import { Module } from '@nestjs/common';
import { CircleModule } from '../circle/circle.module';
import { LiveModule } from '../live/live.module';
import { PlanningModule } from '../planning/planning.module';
import { ProfileModule } from '../profile/profile.module';
import { RateLimitsModule } from '../rateLimits/rateLimits.module';
import { SpacesModule } from '../spaces/spaces.module';
import { UsersModule } from '../users/users.module';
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
