import {
  enrolledRowsSchema,
  enrolRowsRequestSchema,
  ROSTER_LIMIT_MEGABYTES,
  rosterFileQuerySchema,
  rosterPreviewRequestSchema,
  rosterPreviewSchema,
  rosterSchema,
  type EnrolledRows,
  type EnrolRowsRequest,
  type Roster,
  type RosterFileQuery,
  type RosterPreview,
  type RosterPreviewRequest,
} from '@mendalong/shared/contracts/rosters';
import type { Language } from '@mendalong/shared/text/language';
import { Body, Controller, Post, Query } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { BodyLimit, TakesUpload, Upload } from '#http/bodies';
import { RequestLanguage } from '#http/parameters';
import { Replies } from '#http/replies';
import { bytesOf } from '#uploads/uploadStream';
import { documentTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { callerOn } from '#turns/turns';
import { LARGEST_ROSTER_BYTES } from './file/readRosterFile';
import { RosterEnrolmentsService } from './rosterEnrolments.service';
import { RosterPreviewsService } from './rosterPreviews.service';

@Controller('rosters')
export class RostersController {
  constructor(
    private readonly enrolments: RosterEnrolmentsService,
    private readonly previews: RosterPreviewsService
  ) {}

  @Post('read')
  @Allow(STAFF)
  @TakesUpload()
  @Replies(rosterSchema)
  async read(
    @CurrentUser() staff: SignedInUser,
    @Query({ schema: rosterFileQuerySchema }) { pathwayId }: RosterFileQuery,
    @Upload() upload: IncomingMessage
  ): Promise<Roster> {
    const { socket } = upload;
    // The turn is taken once the file has arrived, so that a slow upload holds nobody up.
    const file = await bytesOf(upload, ROSTER_LIMIT_MEGABYTES);
    const caller = callerOn(socket, staff.id);
    return documentTurns.take(() => this.previews.read(staff, pathwayId, file), caller);
  }

  @Post('preview')
  @Allow(STAFF)
  @TakesTurns(documentTurns)
  @BodyLimit(2 * LARGEST_ROSTER_BYTES, STAFF)
  @Replies(rosterPreviewSchema)
  preview(
    @CurrentUser() staff: SignedInUser,
    @Body({ schema: rosterPreviewRequestSchema }) request: RosterPreviewRequest,
    @RequestLanguage() language: Language
  ): Promise<RosterPreview> {
    return this.previews.preview(staff, request, language);
  }

  @Post('enrol')
  @Allow(STAFF)
  @Replies(enrolledRowsSchema)
  enrol(
    @CurrentUser() staff: SignedInUser,
    @Body({ schema: enrolRowsRequestSchema }) request: EnrolRowsRequest,
    @RequestLanguage() language: Language
  ): Promise<EnrolledRows> {
    return this.enrolments.enrol(staff, request, language);
  }
}
