import type { Language } from '@mendalong/shared/text/language';
import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { AllowPublic } from '#access/access';
import { Config } from '#config/config';
import { sendBrandedPage } from '#http/brandedPage';
import { RequestLanguage } from '#http/parameters';
import { openAppPage } from './appLinks.pages';

@Controller('open')
@ApiProduces('text/html')
export class OpenPageController {
  constructor(private readonly config: Config) {}

  /** What the link in a notice shows where it does not open the app. It looks nothing up. */
  @Get(':place')
  @AllowPublic()
  show(
    @Param('place') place: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply
  ): void {
    sendBrandedPage(reply, openAppPage(place, this.config, language));
  }
}
