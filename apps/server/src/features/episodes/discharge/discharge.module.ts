import { Module } from '@nestjs/common';
import { HistoryModule } from '#features/enrolments/history.module';
import { InvitesModule } from '#features/people/invites/invites.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { PlanNoticesModule } from '../planNotices/planNotices.module';
import { DischargeController } from './discharge.controller';
import { DischargeRepository } from './discharge.repository';
import { DischargeService } from './discharge.service';

@Module({
  imports: [HistoryModule, InvitesModule, PlanningModule, PlanNoticesModule, SpacesModule],
  controllers: [DischargeController],
  providers: [DischargeRepository, DischargeService],
})
export class DischargeModule {}
