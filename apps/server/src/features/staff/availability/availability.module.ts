import { Module } from '@nestjs/common';
import { AlertDeliveryModule } from '#features/monitoring/delivery/alertDelivery.module';
import { NoticesModule } from '#features/notifications/notices/notices.module';
import { StaffModule } from '../staff.module';
import { AvailabilityController } from './availability.controller';
import { AvailabilityRepository } from './availability.repository';
import { AvailabilityService } from './availability.service';

@Module({
  imports: [AlertDeliveryModule, NoticesModule, StaffModule],
  controllers: [AvailabilityController],
  providers: [AvailabilityRepository, AvailabilityService],
})
export class AvailabilityModule {}
