import { Module } from '@nestjs/common';
import { MessagingModule } from '#features/messaging/messaging.module';
import { ProvidersModule } from '#features/providers/providers.module';
import { SpacesModule } from '#features/spaces/spaces.module';
import { UsersModule } from '#features/users/users.module';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [MessagingModule, ProvidersModule, SpacesModule, UsersModule],
  controllers: [ProfileController],
  providers: [ProfileService],
  exports: [ProfileService],
})
export class ProfileModule {}
