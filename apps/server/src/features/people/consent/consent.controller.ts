import {
  acceptedTermsSchema,
  consentRequestSchema,
  termsSchema,
  type AcceptedTerms,
  type ConsentRequest,
  type Terms,
} from '@mendalong/shared/contracts/consent';
import type { Language } from '@mendalong/shared/text/language';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow, AllowBeforeConsent, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { RequestLanguage } from '#http/parameters';
import { Replies, RepliesWithNothing } from '#http/replies';
import { ConsentService } from './consent.service';

@Controller()
export class ConsentController {
  constructor(private readonly consent: ConsentService) {}

  @Get('terms')
  @AllowBeforeConsent()
  @Replies(termsSchema)
  terms(@CurrentUser() user: SignedInUser, @RequestLanguage() language: Language): Promise<Terms> {
    return this.consent.currentTerms(user, language);
  }

  @Get('consent')
  @Allow(EVERYONE)
  @Replies(acceptedTermsSchema)
  accepted(
    @CurrentUser() user: SignedInUser,
    @RequestLanguage() language: Language
  ): Promise<AcceptedTerms> {
    return this.consent.acceptedTerms(user, language);
  }

  @Post('consent')
  @AllowBeforeConsent()
  @RepliesWithNothing()
  accept(
    @CurrentUser() user: SignedInUser,
    @Body({ schema: consentRequestSchema }) { version }: ConsentRequest
  ): Promise<void> {
    return this.consent.accept(user, version);
  }
}
