import { Module } from '@nestjs/common';
import { AlertDeliveryModule } from '../alertDelivery/alertDelivery.module';
import { StaffModule } from '../staff/staff.module';
import { NoticesModule } from '../notices/notices.module';
import { AvailabilityController } from './availability.controller';
import { AvailabilityRepository } from './availability.repository';
import { AvailabilityService } from './availability.service';

@Module({
  imports: [AlertDeliveryModule, NoticesModule, StaffModule],
  controllers: [AvailabilityController],
  providers: [AvailabilityRepository, AvailabilityService],
})
export class AvailabilityModule {}
