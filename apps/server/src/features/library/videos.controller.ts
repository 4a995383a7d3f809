import { videoFileSchema } from '@mendalong/shared/contracts/library';
import { Controller, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Allow, EVERYONE } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { LibraryService } from './library.service';

@Controller('videos')
export class VideosController {
  constructor(private readonly library: LibraryService) {}

  /** iOS streams only from an address that has the file's extension, and that honours Range. */
  @Get(':fileName')
  @Allow(EVERYONE)
  async send(
    @CurrentUser() user: SignedInUser,
    @Param('fileName', { schema: videoFileSchema.shape.fileName }) fileName: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    await this.library.requireMayWatch(user, fileName);
    // By default the file would be marked public, and a proxy could hand it to anyone.
    await reply.sendFile(`videos/${fileName}`, { cacheControl: false });
  }
}
