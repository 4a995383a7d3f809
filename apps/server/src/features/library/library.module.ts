import { Module } from '@nestjs/common';
import { NotificationsModule } from '#features/notifications/notifications.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { PlanningModule } from '#features/planning/planning.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { EducationController } from './education.controller';
import { EducationRepository } from './education.repository';
import { EducationService } from './education.service';
import { LibraryController } from './library.controller';
import { LibraryRepository } from './library.repository';
import { LibraryService } from './library.service';
import { MarksRepository } from './marks.repository';
import { MarksService } from './marks.service';
import { MediaController } from './media.controller';

@Module({
  imports: [NotificationsModule, PathwaysModule, PlanningModule, SpacesModule],
  controllers: [EducationController, LibraryController, MediaController],
  providers: [
    EducationRepository,
    EducationService,
    LibraryRepository,
    LibraryService,
    MarksRepository,
    MarksService,
  ],
  exports: [EducationRepository, MarksService],
})
export class LibraryModule {}
