import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '../live/live.module';
import { SpacesModule } from '../spaces/spaces.module';
import { RecordSavers } from '../sync/recordSavers';
import { SyncModule } from '../sync/sync.module';
import { UpdateNoticesModule } from '../updateNotices/updateNotices.module';
import { EducationController } from './education.controller';
import { EducationRepository } from './education.repository';
import { EducationService } from './education.service';
import { LibraryController } from './library.controller';
import { LibraryRepository } from './library.repository';
import { LibraryService } from './library.service';
import { MarksRepository } from './marks.repository';

@Module({
  imports: [LiveModule, SpacesModule, SyncModule, UpdateNoticesModule],
  controllers: [EducationController, LibraryController],
  providers: [
    EducationRepository,
    EducationService,
    LibraryRepository,
    LibraryService,
    MarksRepository,
  ],
  exports: [EducationRepository],
})
export class LibraryModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly library: LibraryService
  ) {}

  onModuleInit(): void {
    this.savers.register('content_mark', {
      needsTaskPermission: false,
      save: (delivery, records) => this.library.saveMarks(delivery, records),
    });
  }
}
