import { Module } from '@nestjs/common';
import { SpacesModule } from '#features/spaces/spaces.module';
import { MeasurementsModule } from '../measurements/measurements.module';
import { DevicesController } from './devices.controller';
import { DevicesRepository } from './devices.repository';
import { DevicesService } from './devices.service';

@Module({
  imports: [MeasurementsModule, SpacesModule],
  controllers: [DevicesController],
  providers: [DevicesRepository, DevicesService],
  exports: [DevicesService],
})
export class DevicesModule {}
