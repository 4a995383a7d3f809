import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import {
  newTermsSchema,
  termsVersionSchema,
  type NewTerms,
  type TermsVersion,
} from '@mendalong/shared/contracts/providerSettings';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { Replies, RepliesWithNothing } from '#http/replies';
import { TermsService } from './terms.service';

@Controller('provider/terms')
export class TermsController {
  constructor(private readonly terms: TermsService) {}

  @Get()
  @Allow(ADMINS)
  @Replies(pageSchema(termsVersionSchema))
  versions(
    @CurrentUser() admin: SignedInUser,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<TermsVersion>> {
    return this.terms.versions(admin, offset);
  }

  @Post()
  @Allow(ADMINS)
  @RepliesWithNothing()
  publish(
    @CurrentUser() admin: SignedInUser,
    @Body({ schema: newTermsSchema }) newTerms: NewTerms
  ): Promise<void> {
    return this.terms.publish(admin, newTerms);
  }
}
