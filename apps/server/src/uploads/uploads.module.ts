import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { MediaFiles } from './mediaFiles';
import { UploadedVideosRepository } from './uploadedVideos.repository';
import { UploadedVideosService } from './uploadedVideos.service';
import { UploadsController } from './uploads.controller';

@Module({
  controllers: [UploadsController],
  providers: [MediaFiles, UploadedVideosRepository, UploadedVideosService],
  exports: [MediaFiles],
})
export class UploadsModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly videos: UploadedVideosService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('remove_unused_uploads', EVERY_HOUR, () => this.videos.removeUnused());
  }
}
