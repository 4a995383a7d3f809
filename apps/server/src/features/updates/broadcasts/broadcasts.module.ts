import { Module } from '@nestjs/common';
import { SpacesModule } from '#features/spaces/spaces.module';
import { DashboardModule } from '#features/worklist/dashboard/dashboard.module';
import { UpdatesModule } from '../updates.module';
import { BroadcastsController } from './broadcasts.controller';
import { BroadcastsRepository } from './broadcasts.repository';
import { BroadcastsService } from './broadcasts.service';

@Module({
  imports: [DashboardModule, SpacesModule, UpdatesModule],
  controllers: [BroadcastsController],
  providers: [BroadcastsRepository, BroadcastsService],
})
export class BroadcastsModule {}
