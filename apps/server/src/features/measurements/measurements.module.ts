import { Module, type OnModuleInit } from '@nestjs/common';
import { AlertingModule } from '#features/alerting/alerting.module';
import { LiveModule } from '#features/live/live.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RecordSavers } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
import { MeasurementsController } from './measurements.controller';
import { MeasurementsRepository } from './measurements.repository';
import { MeasurementsService } from './measurements.service';
import { ReadingAlertsRepository } from './readingAlerts.repository';
import { ReadingAlertsService } from './readingAlerts.service';

@Module({
  imports: [AlertingModule, LiveModule, PathwaysModule, SpacesModule, SyncModule],
  controllers: [MeasurementsController],
  providers: [
    MeasurementsRepository,
    MeasurementsService,
    ReadingAlertsRepository,
    ReadingAlertsService,
  ],
  exports: [MeasurementsService],
})
export class MeasurementsModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly alerts: ReadingAlertsService,
    private readonly measurements: MeasurementsService
  ) {}

  onModuleInit(): void {
    this.savers.register('measurement', {
      needsTaskPermission: true,
      save: (delivery, records) => this.measurements.save(delivery, records),
    });
    this.savers.register('out_of_range', {
      needsTaskPermission: true,
      save: async (delivery, records) => {
        await this.alerts.reportOutOfRange(delivery, records);
        return [];
      },
    });
  }
}
