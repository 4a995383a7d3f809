import { Module, type OnModuleInit } from '@nestjs/common';
import { MeasurementsModule } from '#features/measurements/measurements.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RecordSavers } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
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
