import {
  createdPathwaySchema,
  draftSchema,
  draftSummarySchema,
  duplicateRequestSchema,
  newPathwayRequestSchema,
  publishRequestSchema,
  retirementSchema,
  revisionSchema,
  saveDraftRequestSchema,
  type CreatedPathway,
  type Draft,
  type DraftSummary,
  type DuplicateRequest,
  type NewPathwayRequest,
  type PublishRequest,
  type Retirement,
  type Revision,
  type SaveDraftRequest,
} from '@mendalong/shared/contracts/drafts';
import { shapeOf } from '@mendalong/shared/contracts/stored';
import { MEGABYTE } from '@mendalong/shared/contracts/uploads';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { BodyLimit } from '#http/bodies';
import { ForFirstApp, MayBeFirstApp } from '#http/firstApp';
import { withoutNewerChanges } from '#http/firstAppReplies';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { documentTurns } from '#turns/queues';
import { TakesTurns } from '#turns/takesTurns';
import { DraftsService } from './drafts.service';

/**
 * The API's description states every limit, but only the shape is checked here. The service checks
 * the limits, because that needs the stored draft. `~standard` is the part of a schema that Nest uses.
 */
const draftBodySchema = {
  '~standard': {
    ...saveDraftRequestSchema['~standard'],
    validate: shapeOf(saveDraftRequestSchema)['~standard'].validate,
  },
};

@Controller('pathways')
export class DraftsController {
  constructor(private readonly drafts: DraftsService) {}

  @Get('drafts')
  @Allow(ADMINS)
  @Replies(draftSummarySchema.array())
  list(@CurrentUser() admin: SignedInUser): Promise<DraftSummary[]> {
    return this.drafts.list(admin);
  }

  @Post()
  @Allow(ADMINS)
  @TakesTurns(documentTurns)
  @Replies(createdPathwaySchema)
  create(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: newPathwayRequestSchema }) request: NewPathwayRequest
  ): Promise<CreatedPathway> {
    return this.drafts.create(admin, request);
  }

  @Post(':pathwayId/duplicate')
  @Allow(ADMINS)
  @TakesTurns(documentTurns)
  @Replies(createdPathwaySchema)
  duplicate(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Body({ schema: duplicateRequestSchema }) request: DuplicateRequest
  ): Promise<CreatedPathway> {
    return this.drafts.duplicate(admin, pathwayId, request);
  }

  @Get(':pathwayId/draft')
  @Allow(ADMINS)
  @TakesTurns(documentTurns)
  @Replies(draftSchema)
  @ForFirstApp(withoutNewerChanges)
  get(@CurrentUser() admin: SignedInUser, @IdParam('pathwayId') pathwayId: string): Promise<Draft> {
    return this.drafts.get(admin, pathwayId);
  }

  @Put(':pathwayId/draft')
  @Allow(ADMINS)
  @TakesTurns(documentTurns)
  // A translated text travels three times: itself, its translation, and the original beside that.
  @BodyLimit(16 * MEGABYTE, ADMINS)
  @RepliesWithNothing()
  save(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Body({ schema: draftBodySchema }) request: SaveDraftRequest,
    @MayBeFirstApp() mayBeFirstApp: boolean
  ): Promise<void> {
    return this.drafts.save(admin, pathwayId, request, mayBeFirstApp);
  }

  @Post(':pathwayId/discard')
  @Allow(ADMINS)
  @TakesTurns(documentTurns)
  @RepliesWithNothing()
  discard(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Body({ schema: revisionSchema }) { revision }: Revision
  ): Promise<void> {
    return this.drafts.discard(admin, pathwayId, revision);
  }

  @Post(':pathwayId/publish')
  @Allow(ADMINS)
  @TakesTurns(documentTurns)
  @RepliesWithNothing()
  publish(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Body({ schema: publishRequestSchema }) request: PublishRequest
  ): Promise<void> {
    return this.drafts.publish(admin, pathwayId, request);
  }

  @Put(':pathwayId/retirement')
  @Allow(ADMINS)
  @RepliesWithNothing()
  setRetired(
    @CurrentUser() admin: SignedInUser,
    @IdParam('pathwayId') pathwayId: string,
    @Body({ schema: retirementSchema }) { isRetired }: Retirement
  ): Promise<void> {
    return this.drafts.setRetired(admin, pathwayId, isRetired);
  }
}
