import { Module, type OnModuleInit } from '@nestjs/common';
import { LiveModule } from '#features/live/live.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RecordSavers } from '#features/sync/recordSavers';
import { SyncModule } from '#features/sync/sync.module';
import { UpdateNoticesModule } from '#features/updateNotices/updateNotices.module';
import { EducationController } from './education.controller';
import { EducationRepository } from './education.repository';
import { EducationService } from './education.service';
import { LibraryController } from './library.controller';
import { LibraryRepository } from './library.repository';
import { LibraryService } from './library.service';
import { MarksRepository } from './marks.repository';
import { MarksService } from './marks.service';
import { VideosController } from './videos.controller';
import { VideosRepository } from './videos.repository';
import { VideosService } from './videos.service';

@Module({
  imports: [LiveModule, SpacesModule, SyncModule, UpdateNoticesModule],
  controllers: [EducationController, LibraryController, VideosController],
  providers: [
    EducationRepository,
    EducationService,
    LibraryRepository,
    LibraryService,
    MarksRepository,
    MarksService,
    VideosRepository,
    VideosService,
  ],
  exports: [EducationRepository],
})
export class LibraryModule implements OnModuleInit {
  constructor(
    private readonly savers: RecordSavers,
    private readonly marks: MarksService
  ) {}

  onModuleInit(): void {
    this.savers.register('content_mark', {
      needsTaskPermission: false,
      save: (delivery, records) => this.marks.save(delivery, records),
    });
  }
}
