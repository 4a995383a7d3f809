import { Module } from '@nestjs/common';
import { MessagingModule } from '#features/notifications/messaging/messaging.module';
import { ProvidersModule } from '#features/people/providers/providers.module';
import { UsersModule } from '#features/people/users/users.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [MessagingModule, ProvidersModule, SpacesModule, UsersModule],
  controllers: [ProfileController],
  providers: [ProfileService],
  exports: [ProfileService],
})
export class ProfileModule {}
