import { Module } from '@nestjs/common';
import { InvitesModule } from '../invites/invites.module';
import { LiveModule } from '../live/live.module';
import { SpacesModule } from '../spaces/spaces.module';
import { UsersModule } from '../users/users.module';
import { CircleController } from './circle.controller';
import { CircleRepository } from './circle.repository';
import { CircleService } from './circle.service';

@Module({
  imports: [InvitesModule, LiveModule, SpacesModule, UsersModule],
  controllers: [CircleController],
  providers: [CircleRepository, CircleService],
  exports: [CircleService],
})
export class CircleModule {}
