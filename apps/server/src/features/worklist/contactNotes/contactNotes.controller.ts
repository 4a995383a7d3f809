import {
  contactNoteRequestSchema,
  contactNoteSchema,
  contactSummarySchema,
  type ContactNote,
  type ContactNoteRequest,
  type ContactSummary,
} from '@mendalong/shared/contracts/contactNotes';
import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Allow, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { ContactNotesService } from './contactNotes.service';

@Controller('enrolments/:enrolmentId/contact-notes')
export class ContactNotesController {
  constructor(private readonly notes: ContactNotesService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(contactNoteSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<ContactNote>> {
    return this.notes.list(staff, enrolmentId, offset);
  }

  @Get('summary')
  @Allow(STAFF)
  @Replies(contactSummarySchema)
  summary(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string
  ): Promise<ContactSummary> {
    return this.notes.summary(staff, enrolmentId);
  }

  @Post()
  @Allow(STAFF)
  @RepliesWithNothing()
  add(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Body({ schema: contactNoteRequestSchema }) request: ContactNoteRequest
  ): Promise<void> {
    return this.notes.add(staff, enrolmentId, request);
  }

  @Post(':contactNoteId/followed-up')
  @Allow(STAFF)
  @RepliesWithNothing()
  markFollowedUp(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('contactNoteId') noteId: string
  ): Promise<void> {
    return this.notes.markFollowedUp(staff, enrolmentId, noteId);
  }
}
