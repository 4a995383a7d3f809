import { Module } from '@nestjs/common';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { RateLimitsModule } from '#rateLimits/rateLimits.module';
import { FilesController } from './files/files.controller';
import { FilesService } from './files/files.service';
import { PatientRowsRepository } from './files/patientRows.repository';
import { FiguresRepository } from './figures.repository';
import { ProgrammesRepository } from './programmes.repository';
import { ReportQueue } from './reportQueue';
import { ResultsController } from './results.controller';
import { ResultsService } from './results.service';

@Module({
  imports: [PathwaysModule, RateLimitsModule, SpacesModule],
  controllers: [FilesController, ResultsController],
  providers: [
    FiguresRepository,
    FilesService,
    PatientRowsRepository,
    ProgrammesRepository,
    ReportQueue,
    ResultsService,
  ],
})
export class ResultsModule {}
