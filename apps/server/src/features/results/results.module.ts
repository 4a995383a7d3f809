import { Module } from '@nestjs/common';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { FiguresRepository } from './figures.repository';
import { ProgrammesRepository } from './programmes.repository';
import { ReportQueue } from './reportQueue';
import { ResultsController } from './results.controller';
import { ResultsService } from './results.service';

@Module({
  imports: [PathwaysModule],
  controllers: [ResultsController],
  providers: [FiguresRepository, ProgrammesRepository, ReportQueue, ResultsService],
})
export class ResultsModule {}
