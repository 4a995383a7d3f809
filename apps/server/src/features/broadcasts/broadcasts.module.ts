import { Module } from '@nestjs/common';
import { DashboardModule } from '#features/dashboard/dashboard.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { UpdatesModule } from '#features/updates/updates.module';
import { BroadcastsController } from './broadcasts.controller';
import { BroadcastsRepository } from './broadcasts.repository';
import { BroadcastsService } from './broadcasts.service';

@Module({
  imports: [DashboardModule, SpacesModule, UpdatesModule],
  controllers: [BroadcastsController],
  providers: [BroadcastsRepository, BroadcastsService],
})
export class BroadcastsModule {}
