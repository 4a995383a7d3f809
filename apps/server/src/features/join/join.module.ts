import { Module } from '@nestjs/common';
import { PlanningModule } from '../planning/planning.module';
import { ProfileModule } from '../profile/profile.module';
import { UsersModule } from '../users/users.module';
import { JoinController } from './join.controller';
import { JoinRepository } from './join.repository';
import { JoinService } from './join.service';

@Module({
  imports: [PlanningModule, ProfileModule, UsersModule],
  controllers: [JoinController],
  providers: [JoinRepository, JoinService],
})
export class JoinModule {}
