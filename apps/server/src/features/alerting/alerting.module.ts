import { Module } from '@nestjs/common';
import { AlertDeliveryModule } from '../alertDelivery/alertDelivery.module';
import { LiveModule } from '../live/live.module';
import { AlertingRepository } from './alerting.repository';
import { AlertingService } from './alerting.service';

@Module({
  imports: [AlertDeliveryModule, LiveModule],
  providers: [AlertingRepository, AlertingService],
  exports: [AlertingService],
})
export class AlertingModule {}
