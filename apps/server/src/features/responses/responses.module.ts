import { Module, type OnModuleInit } from '@nestjs/common';
import { AlertingModule } from '#features/alerting/alerting.module';
import { LiveModule } from '#features/live/live.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RecordSavers } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
import { ResponsesController } from './responses.controller';
import { ResponsesRepository } from './responses.repository';
import { ResponsesService } from './responses.service';

@Module({
  imports: [AlertingModule, LiveModule, PathwaysModule, SpacesModule, SyncModule],
  controllers: [ResponsesController],
  providers: [ResponsesRepository, ResponsesService],
})
export class ResponsesModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly responses: ResponsesService
  ) {}

  onModuleInit(): void {
    this.savers.register('response', {
      needsTaskPermission: true,
      save: (delivery, records) => this.responses.save(delivery, records),
    });
  }
}
