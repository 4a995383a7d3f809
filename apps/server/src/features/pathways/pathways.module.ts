import { Module } from '@nestjs/common';
import { PathwaysController } from './pathways.controller';
import { PathwaysRepository } from './pathways.repository';
import { PathwaysService } from './pathways.service';
import { VersionsRepository } from './versions.repository';

@Module({
  controllers: [PathwaysController],
  providers: [PathwaysRepository, PathwaysService, VersionsRepository],
  exports: [PathwaysRepository, VersionsRepository],
})
export class PathwaysModule {}
