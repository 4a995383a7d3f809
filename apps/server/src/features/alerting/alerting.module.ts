import { Module } from '@nestjs/common';
import { AlertDeliveryModule } from '#features/alertDelivery/alertDelivery.module';
import { LiveModule } from '#features/live/live.module';
import { AlertEventsRepository } from './alertEvents.repository';
import { AlertingRepository } from './alerting.repository';
import { AlertingService } from './alerting.service';

@Module({
  imports: [AlertDeliveryModule, LiveModule],
  providers: [AlertEventsRepository, AlertingRepository, AlertingService],
  exports: [AlertEventsRepository, AlertingService],
})
export class AlertingModule {}
