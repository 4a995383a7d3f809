import { Module, type OnModuleInit } from '@nestjs/common';
import { EVERY_HOUR, JobRunner } from '#jobs/jobRunner';
import { MediaRepository } from './media.repository';
import { MediaService } from './media.service';
import { MediaFiles } from './mediaFiles';
import { UploadsController } from './uploads.controller';
import { measureVideoJob } from './uploads.jobs';

@Module({
  controllers: [UploadsController],
  providers: [MediaFiles, MediaRepository, MediaService],
  exports: [MediaFiles],
})
export class UploadsModule implements OnModuleInit {
  constructor(
    private readonly runner: JobRunner,
    private readonly media: MediaService
  ) {}

  onModuleInit(): void {
    this.runner.repeat('remove_unused_uploads', EVERY_HOUR, () => this.media.removeUnused());
    this.runner.handle(measureVideoJob, ({ mediaId }) => this.media.measureVideo(mediaId));
  }
}
