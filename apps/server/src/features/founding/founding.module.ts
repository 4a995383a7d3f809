import { Module } from '@nestjs/common';
import { InvitesModule } from '#features/invites/invites.module';
import { PlacesModule } from '#features/places/places.module';
import { ProvidersModule } from '#features/providers/providers.module';
import { UsersModule } from '#features/users/users.module';
import { FoundingRepository } from './founding.repository';
import { FoundingService } from './founding.service';

/** The root of the `create-provider` command. The server has no route that creates a provider. */
@Module({
  imports: [InvitesModule, PlacesModule, ProvidersModule, UsersModule],
  providers: [FoundingRepository, FoundingService],
})
export class FoundingModule {}
