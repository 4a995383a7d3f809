import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@mendalong/shared/contracts/paging';
import { datedPhotoSchema, type DatedPhoto } from '@mendalong/shared/contracts/photos';
import { Controller, Get, Put, Query, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { IncomingMessage } from 'node:http';
import { Allow, EVERYONE, MEMBERS, STAFF } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { TakesUpload, Upload } from '#http/bodies';
import { IdParam } from '#http/parameters';
import { Replies, RepliesWithFile, RepliesWithNothing } from '#http/replies';
import { PHOTO } from './photoFiles.service';
import { PhotosService } from './photos.service';

@Controller('enrolments/:enrolmentId/photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Get()
  @Allow(STAFF)
  @Replies(pageSchema(datedPhotoSchema))
  list(
    @CurrentUser() staff: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @Query({ schema: pageQuerySchema }) { offset }: PageQuery
  ): Promise<Page<DatedPhoto>> {
    return this.photos.list(staff, enrolmentId, offset);
  }

  @Put(':photoId')
  @Allow(MEMBERS)
  @TakesUpload()
  @RepliesWithNothing()
  receive(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('photoId') photoId: string,
    @Upload() upload: IncomingMessage
  ): Promise<void> {
    return this.photos.receive(user, { enrolmentId, photoId }, upload);
  }

  @Get(':photoId')
  @Allow(EVERYONE)
  @RepliesWithFile('image/jpeg')
  async send(
    @CurrentUser() user: SignedInUser,
    @IdParam('enrolmentId') enrolmentId: string,
    @IdParam('photoId') photoId: string,
    @Res() reply: FastifyReply
  ): Promise<void> {
    const fileName = await this.photos.fileNameFor(user, { enrolmentId, photoId });
    // Otherwise the file would be marked public, in place of the `no-store` that every reply has.
    await reply.sendFile(`${PHOTO.folder}/${fileName}`, { cacheControl: false });
  }
}
