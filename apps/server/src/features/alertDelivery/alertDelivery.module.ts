import { Module, type OnModuleInit } from '@nestjs/common';
import { JobRunner } from '../../jobs/jobRunner';
import { MessagingModule } from '../messaging/messaging.module';
import { pushAlertJob } from './alertDelivery.jobs';
import { AlertDeliveryService } from './alertDelivery.service';
import { RespondersRepository } from './responders.repository';

@Module({
  imports: [MessagingModule],
  providers: [AlertDeliveryService, RespondersRepository],
  exports: [AlertDeliveryService],
})
export class AlertDeliveryModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly delivery: AlertDeliveryService
  ) {}

  onModuleInit(): void {
    this.runner.handle(pushAlertJob, ({ alertId }) => this.delivery.push(alertId));
  }
}
