import { Module } from '@nestjs/common';
import { AlertingModule } from '#features/monitoring/alerting.module';
import { LiveModule } from '#features/notifications/live/live.module';
import { PathwaysModule } from '#features/pathways/pathways.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { ResponsesController } from './responses.controller';
import { ResponsesRepository } from './responses.repository';
import { ResponsesService } from './responses.service';

@Module({
  imports: [AlertingModule, LiveModule, PathwaysModule, SpacesModule],
  controllers: [ResponsesController],
  providers: [ResponsesRepository, ResponsesService],
  exports: [ResponsesService],
})
export class ResponsesModule {}
