import { Module, type OnModuleInit } from '@nestjs/common';
import { MeasurementsModule } from '../measurements/measurements.module';
import { SpacesModule } from '../spaces/spaces.module';
import { RecordSavers } from '../sync/recordSavers';
import { SyncModule } from '../sync/sync.module';
import { DevicesController } from './devices.controller';
import { DevicesRepository } from './devices.repository';
import { DevicesService } from './devices.service';

@Module({
  imports: [MeasurementsModule, SpacesModule, SyncModule],
  controllers: [DevicesController],
  providers: [DevicesRepository, DevicesService],
})
export class DevicesModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly devices: DevicesService
  ) {}

  onModuleInit(): void {
    this.savers.register('device', {
      needsTaskPermission: true,
      save: (delivery, records) => this.devices.save(delivery, records),
    });
  }
}
