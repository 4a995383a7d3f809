import { providerSchema, type Provider } from '@mendalong/shared/contracts/profile';
import { Controller, Delete, Get, Param, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { IncomingMessage } from 'node:http';
import { z } from 'zod';
import { ADMINS, Allow, AllowPublic } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { TakesUpload, Upload } from '#http/bodies';
import { Replies } from '#http/replies';
import { ProviderSettingsService } from '../settings/providerSettings.service';

const fileNameSchema = z.string().regex(/^[\w-]+\.(png|jpg)$/);

@Controller()
export class LogosController {
  constructor(private readonly settings: ProviderSettingsService) {}

  @Post('provider/logo')
  @Allow(ADMINS)
  @TakesUpload()
  @Replies(providerSchema)
  set(@CurrentUser() admin: SignedInUser, @Upload() upload: IncomingMessage): Promise<Provider> {
    return this.settings.setLogo(admin.providerId, upload);
  }

  @Delete('provider/logo')
  @Allow(ADMINS)
  @Replies(providerSchema)
  remove(@CurrentUser() admin: SignedInUser): Promise<Provider> {
    return this.settings.removeLogo(admin.providerId);
  }

  /** Public, because Join shows the logo before anyone has signed in. A new logo gets a new name. */
  @Get('logos/:fileName')
  @AllowPublic()
  send(
    @Param('fileName', { schema: fileNameSchema }) fileName: string,
    @Res() reply: FastifyReply
  ): void {
    reply.sendFile(`logos/${fileName}`, { maxAge: '365d', immutable: true });
  }
}
