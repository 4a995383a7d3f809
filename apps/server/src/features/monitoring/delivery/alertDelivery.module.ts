import { Module } from '@nestjs/common';
import { LiveModule } from '#features/notifications/live/live.module';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { AlertDeliveryService } from './alertDelivery.service';
import { CallsRepository } from './calls.repository';
import { CallsService } from './calls.service';
import { DeliveryRounds } from './deliveryRounds';
import { EscalationsRepository } from './escalations.repository';
import { FallbacksRepository } from './fallbacks.repository';
import { FallbacksService } from './fallbacks.service';
import { RespondersRepository } from './responders.repository';

@Module({
  imports: [LiveModule, MessagingModule],
  providers: [
    AlertDeliveryService,
    CallsRepository,
    CallsService,
    DeliveryRounds,
    EscalationsRepository,
    FallbacksRepository,
    FallbacksService,
    RespondersRepository,
  ],
  exports: [AlertDeliveryService],
})
export class AlertDeliveryModule {}
