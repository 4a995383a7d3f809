import {
  librarySchema,
  videoFileSchema,
  type LibraryItem,
} from '@mendalong/shared/contracts/library';
import { spaceQuerySchema, type SpaceQuery } from '@mendalong/shared/contracts/spaces';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Allow, EVERYONE, MEMBERS } from '../../access/access';
import { CurrentUser, type SignedInUser } from '../../access/signedInUser';
import { Replies } from '../../http/replies';
import { LibraryService } from './library.service';

@Controller()
export class LibraryController {
  constructor(private readonly library: LibraryService) {}

  @Get('library')
  @Allow(MEMBERS)
  @Replies(librarySchema)
  list(
    @CurrentUser() user: SignedInUser,
    @Query({ schema: spaceQuerySchema }) { enrolmentId }: SpaceQuery
  ): Promise<LibraryItem[]> {
    return this.library.list(user, enrolmentId);
  }

  /** iOS streams only from an address that has the file's extension, and that honours Range. */
  @Get('videos/:fileName')
  @Allow(EVERYONE)
  async sendVideo(
    @CurrentUser() user: SignedInUser,
    @Param('fileName', { schema: videoFileSchema.shape.fileName }) fileName: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    await this.library.requireMayWatch(user, fileName);
    // By default the file would be marked public, and a proxy could hand it to anyone.
    await reply.sendFile(`videos/${fileName}`, { cacheControl: false });
  }
}
