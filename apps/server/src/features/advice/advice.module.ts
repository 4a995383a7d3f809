import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '#features/live/live.module';
import { RecordSavers } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
import { DismissalsRepository } from './dismissals.repository';
import { DismissalsService } from './dismissals.service';

@Module({ imports: [LiveModule, SyncModule], providers: [DismissalsRepository, DismissalsService] })
export class AdviceModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly dismissals: DismissalsService
  ) {}

  onModuleInit(): void {
    this.savers.register('advice_dismissal', {
      needsTaskPermission: false,
      save: (delivery, records) => this.dismissals.save(delivery, records),
    });
  }
}
