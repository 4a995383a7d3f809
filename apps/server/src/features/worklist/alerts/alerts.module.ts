import { Module } from '@nestjs/common';
import { AlertingModule } from '#features/monitoring/alerting.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { AlertsController } from './alerts.controller';
import { AlertsRepository } from './alerts.repository';
import { AlertsService } from './alerts.service';

@Module({
  imports: [AlertingModule, SpacesModule],
  controllers: [AlertsController],
  providers: [AlertsRepository, AlertsService],
  exports: [AlertsRepository],
})
export class AlertsModule {}
