import { uploadedVideoSchema, type UploadedVideo } from '@mendalong/shared/contracts/uploads';
import { Controller, Post } from '@nestjs/common';
import type { IncomingMessage } from 'node:http';
import { ADMINS, Allow } from '#access/access';
import { CurrentUser, type SignedInUser } from '#access/signedInUser';
import { TakesUpload, Upload } from '#http/bodies';
import { Replies } from '#http/replies';
import { UploadedVideosService } from './uploadedVideos.service';

@Controller('uploads')
export class UploadsController {
  constructor(private readonly videos: UploadedVideosService) {}

  @Post('videos')
  @Allow(ADMINS)
  @TakesUpload()
  @Replies(uploadedVideoSchema)
  uploadVideo(
    @CurrentUser() admin: SignedInUser,
    @Upload() upload: IncomingMessage
  ): Promise<UploadedVideo> {
    return this.videos.receive(admin, upload);
  }
}
