import { Module } from '@nestjs/common';
import { AlertDeliveryModule } from '#features/alertDelivery/alertDelivery.module';
import { NoticesModule } from '#features/notices/notices.module';
import { StaffModule } from '#features/staff/staff.module';
import { AvailabilityController } from './availability.controller';
import { AvailabilityRepository } from './availability.repository';
import { AvailabilityService } from './availability.service';

@Module({
  imports: [AlertDeliveryModule, NoticesModule, StaffModule],
  controllers: [AvailabilityController],
  providers: [AvailabilityRepository, AvailabilityService],
})
export class AvailabilityModule {}
