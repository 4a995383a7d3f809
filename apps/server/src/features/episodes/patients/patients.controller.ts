import { patientDetailSchema, type PatientDetail } from '@mendalong/shared/contracts/enrolments';
import {
  episodeHistorySchema,
  type EpisodeEntry,
} from '@mendalong/shared/contracts/episodeHistory';
import { listedChangesSchema, type ListedChange } from '@mendalong/shared/contracts/listedChanges';
import { Controller, Get } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies } from '#http/replies';
import { PatientsService } from './patients.service';

@Controller('enrolments/:enrolmentId')
export class PatientsController {
  constructor(private readonly patients: PatientsService) {}

  @Get()
  @Allow(STAFF)
  @Replies(patientDetailSchema)
  detail(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<PatientDetail> {
    return this.patients.detail(staff, enrolmentId);
  }

  @Get('history')
  @Allow(STAFF)
  @Replies(episodeHistorySchema)
  history(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<EpisodeEntry[]> {
    return this.patients.historyOf(staff, enrolmentId);
  }

  @Get('plan/changes')
  @Allow(STAFF)
  @Replies(listedChangesSchema)
  changes(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<ListedChange[]> {
    return this.patients.changesOf(staff, enrolmentId);
  }
}
