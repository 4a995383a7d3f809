import { resultsQuerySchema, type ResultsQuery } from '@mendalong/shared/contracts/results';
import type { Language } from '@mendalong/shared/text/language';
import { Controller, Get, Query, StreamableFile } from '@nestjs/common';
import { create as contentDisposition } from 'content-disposition';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam, RequestLanguage } from '#http/parameters';
import { RepliesWithFile } from '#http/replies';
import { cohortTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { FilesService, type CsvFile } from './files.service';

const CSV = 'text/csv';

@Controller('pathways/:pathwayId/results')
export class FilesController {
  constructor(private readonly files: FilesService) {}

  @Get('figures.csv')
  @Allow(ADMINS)
  @TakesTurns(cohortTurns)
  @RepliesWithFile(CSV)
  async figures(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Query({ schema: resultsQuerySchema }) span: ResultsQuery,
    @RequestLanguage() language: Language
  ): Promise<StreamableFile> {
    return asDownload(await this.files.figuresFile({ ...admin, language }, pathwayId, span));
  }

  @Get('patients.csv')
  @Allow(ADMINS)
  @TakesTurns(cohortTurns)
  @RepliesWithFile(CSV)
  async patients(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Query({ schema: resultsQuerySchema }) span: ResultsQuery,
    @RequestLanguage() language: Language
  ): Promise<StreamableFile> {
    return asDownload(await this.files.patientsFile({ ...admin, language }, pathwayId, span));
  }
}

function asDownload({ name, content }: CsvFile): StreamableFile {
  const type = `${CSV}; charset=utf-8`;
  return new StreamableFile(content, { type, disposition: contentDisposition(name) });
}
