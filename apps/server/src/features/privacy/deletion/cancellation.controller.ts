import type { Language } from '@mendalong/shared/text/language';
import { Controller, Get, Param, Post, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { AllowPublic } from '#access/access';
import { sendBrandedPage } from '#http/brandedPage';
import { RequestLanguage } from '#http/parameters';
import { cancelledPage, deadLinkPage, questionPage } from './cancellation.pages';
import { CancellationService } from './cancellation.service';

@Controller('keep-account/:token')
@ApiProduces('text/html')
export class CancellationController {
  constructor(private readonly cancellations: CancellationService) {}

  /** Only asks, because mail scanners and link previews open every link that they are sent. */
  @Get()
  @AllowPublic()
  async ask(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const request = await this.cancellations.requestFor(token);
    if (request) sendBrandedPage(reply, questionPage(request));
    else sendBrandedPage(reply.status(404), deadLinkPage(language));
  }

  @Post()
  @AllowPublic()
  async cancel(
    @Param('token') token: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const request = await this.cancellations.cancelByLink(token);
    if (request) sendBrandedPage(reply.status(200), cancelledPage(request));
    else sendBrandedPage(reply.status(404), deadLinkPage(language));
  }
}
