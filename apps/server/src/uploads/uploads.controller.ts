import {
  uploadedPictureSchema,
  uploadedVideoSchema,
  type UploadedPicture,
  type UploadedVideo,
} from '@mendalong/shared/contracts/uploads';
import { Controller, Post } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { TakesUpload, Upload } from '#http/bodies';
import { Replies } from '#http/replies';
import { MediaService } from './media.service';

@Controller('uploads')
export class UploadsController {
  constructor(private readonly media: MediaService) {}

  @Post('videos')
  @Allow(ADMINS)
  @TakesUpload()
  @Replies(uploadedVideoSchema)
  uploadVideo(
    @CurrentUser() admin: SignedInUser,
    @Upload() upload: IncomingMessage
  ): Promise<UploadedVideo> {
    return this.media.receiveVideo(admin, upload);
  }

  @Post('pictures')
  @Allow(ADMINS)
  @TakesUpload()
  @Replies(uploadedPictureSchema)
  uploadPicture(
    @CurrentUser() admin: SignedInUser,
    @Upload() upload: IncomingMessage
  ): Promise<UploadedPicture> {
    return this.media.receivePicture(admin, upload);
  }
}
