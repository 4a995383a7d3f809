import {
  deletionReceiptSchema,
  deletionRequestSchema,
  type DeletionReceipt,
  type DeletionRequest,
} from '@mendalong/shared/contracts/deletion';
import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { Controller, Delete, Get, Post, Query } from '@nestjs/common';
import { ADMINS, Allow, AllowBeforeConsent } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { CancellationService } from './cancellation.service';
import { DeletionService } from './deletion.service';

@Controller()
export class DeletionController {
  constructor(
    private readonly cancellations: CancellationService,
    private readonly deletions: DeletionService
  ) {}

  /** Nobody has to accept new terms in order to leave. */
  @Post('account/deletion')
  @AllowBeforeConsent()
  @Replies(deletionReceiptSchema)
  request(@CurrentUser() user: SignedInUser): Promise<DeletionReceipt> {
    return this.deletions.requestOwn(user);
  }

  @Get('deletion-requests')
  @Allow(ADMINS)
  @Replies(pageSchema(deletionRequestSchema))
  pending(
    @CurrentUser() admin: SignedInUser,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<DeletionRequest>> {
    return this.deletions.pending(admin, offset);
  }

  @Delete('deletion-requests/:requestId')
  @Allow(ADMINS)
  @RepliesWithNothing()
  cancel(
    @CurrentUser() admin: SignedInUser,
    @IdParam('requestId') requestId: string
  ): Promise<void> {
    return this.cancellations.cancelAsAdmin(admin, requestId);
  }
}
