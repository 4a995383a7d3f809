import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module';
import { InvitesModule } from '../invites/invites.module';
import { PlanningModule } from '../planning/planning.module';
import { PlanNoticesModule } from '../planNotices/planNotices.module';
import { SpacesModule } from '../spaces/spaces.module';
import { DischargeController } from './discharge.controller';
import { DischargeRepository } from './discharge.repository';
import { DischargeService } from './discharge.service';

@Module({
  imports: [HistoryModule, InvitesModule, PlanningModule, PlanNoticesModule, SpacesModule],
  controllers: [DischargeController],
  providers: [DischargeRepository, DischargeService],
})
export class DischargeModule {}
