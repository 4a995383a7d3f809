import { mediaFileSchema } from '@mendalong/shared/contracts/uploads';
import { Controller, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Allow, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { LibraryService } from './library.service';

// By default a file would be marked public, and a proxy could hand it to anyone.
const PRIVATELY = { cacheControl: false };

@Controller()
export class MediaController {
  constructor(private readonly library: LibraryService) {}

  /** iOS streams only from an address that has the file's extension, and that honours Range. */
  @Get('videos/:fileName')
  @Allow(EVERYONE)
  async sendVideo(
    @CurrentUser() user: SignedInUser,
    @Param('fileName', { schema: mediaFileSchema.shape.fileName }) fileName: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    await this.library.requireMaySee(user, fileName);
    await reply.sendFile(`videos/${fileName}`, PRIVATELY);
  }

  @Get('pictures/:fileName')
  @Allow(EVERYONE)
  async sendPicture(
    @CurrentUser() user: SignedInUser,
    @Param('fileName', { schema: mediaFileSchema.shape.fileName }) fileName: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    await this.library.requireMaySee(user, fileName);
    await reply.sendFile(`pictures/${fileName}`, PRIVATELY);
  }
}
