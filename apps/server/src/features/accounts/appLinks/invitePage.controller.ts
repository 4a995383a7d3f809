import { longCodeSchema } from '@mendalong/shared/contracts/codes';
import type { Language } from '@mendalong/shared/text/language';
import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { AllowPublic } from '#access/access';
import { Config } from '#config/config';
import { Refusal } from '#errors/refusal';
import { sendBrandedPage } from '#http/brandedPage';
import { RequestLanguage } from '#http/parameters';
import { CallerNetwork } from '#rateLimits/network';
import { InviteProofsService } from '../join/inviteProofs.service';
import { invitePage, unusableInvitePage } from './appLinks.pages';

@Controller('join')
@ApiProduces('text/html')
export class InvitePageController {
  constructor(
    private readonly config: Config,
    private readonly proofs: InviteProofsService
  ) {}

  /** What an invite link shows on a phone without the app. Opening it does not use the invite up. */
  @Get(':code')
  @AllowPublic()
  async show(
    @Param('code') typed: string,
    @CallerNetwork() network: string,
    @RequestLanguage() language: Language,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const code = longCodeSchema.safeParse(typed).data ?? typed;
    try {
      const { provider } = await this.proofs.lookUp(code, network);
      sendBrandedPage(reply, { ...invitePage(code, this.config, language), provider });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason } = error;
      // To a browser, 401 would mean that it should ask for a password.
      reply.status(reason.status === 401 ? 404 : reason.status);
      sendBrandedPage(reply, unusableInvitePage(reason, language));
    }
  }
}
