import { languageSchema, type Language } from '@mendalong/shared/text/language';
import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { AllowPublic } from '#access/access';
import { Config } from '#config/config';
import { sendBrandedPage } from '#http/brandedPage';
import { RequestLanguage } from '#http/parameters';
import { deleteAccountText } from './deleteAccount.text';
import { privacyText } from './privacy.text';
import { publicPage } from './publicPage';

const languageChoiceSchema = z.object({ language: languageSchema.optional() });
type LanguageChoice = z.infer<typeof languageChoiceSchema>;

/** The pages that the stores' listings link to. */
@Controller()
@ApiProduces('text/html')
export class PublicPagesController {
  constructor(private readonly config: Config) {}

  @Get('privacy')
  @AllowPublic()
  privacy(
    @Query({ schema: languageChoiceSchema }) { language }: LanguageChoice,
    @RequestLanguage() browserLanguage: Language,
    @Res() reply: FastifyReply
  ): void {
    const text = privacyText(this.config.operator ?? {});
    sendBrandedPage(reply, publicPage(text, language ?? browserLanguage));
  }

  @Get('delete-account')
  @AllowPublic()
  deleteAccount(
    @Query({ schema: languageChoiceSchema }) { language }: LanguageChoice,
    @RequestLanguage() browserLanguage: Language,
    @Res() reply: FastifyReply
  ): void {
    const text = deleteAccountText(this.config.operator ?? {});
    sendBrandedPage(reply, publicPage(text, language ?? browserLanguage));
  }
}
