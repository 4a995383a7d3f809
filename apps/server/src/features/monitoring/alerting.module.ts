import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { AlertEventsRepository } from './alertEvents.repository';
import { AlertingRepository } from './alerting.repository';
import { AlertingService } from './alerting.service';
import { AlertDeliveryModule } from './delivery/alertDelivery.module';

@Module({
  imports: [AlertDeliveryModule, LiveModule],
  providers: [AlertEventsRepository, AlertingRepository, AlertingService],
  exports: [AlertEventsRepository, AlertingService],
})
export class AlertingModule {}
