import type { Language } from '@mendalong/shared/text/language';
import { Controller, Get, StreamableFile } from '@nestjs/common';
import { create as contentDisposition } from 'content-disposition';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam, RequestLanguage } from '#http/parameters';
import { RepliesWithFile } from '#http/replies';
import { exportTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { ExportsService } from './exports.service';

const PDF = 'application/pdf';
const FHIR_JSON = 'application/fhir+json';

@Controller('enrolments/:enrolmentId')
export class ExportsController {
  constructor(private readonly records: ExportsService) {}

  @Get('summary')
  @Allow(['patient', ...STAFF])
  @TakesTurns(exportTurns)
  @RepliesWithFile(PDF)
  async summary(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @RequestLanguage() language: Language
  ): Promise<StreamableFile> {
    const { name, bytes } = await this.records.summary(user, enrolmentId, language);
    return new StreamableFile(bytes, { type: PDF, disposition: contentDisposition(name) });
  }

  @Get('fhir')
  @Allow(['patient', ...STAFF])
  @TakesTurns(exportTurns)
  @RepliesWithFile(FHIR_JSON)
  async fhir(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @RequestLanguage() language: Language
  ): Promise<StreamableFile> {
    const { name, bytes } = await this.records.bundle(user, enrolmentId, language);
    return new StreamableFile(bytes, {
      type: `${FHIR_JSON}; charset=utf-8`,
      disposition: contentDisposition(name),
    });
  }
}
