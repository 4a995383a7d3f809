import { Module } from '@nestjs/common';
import { InvitesModule } from '#features/people/invites/invites.module';
import { ProvidersModule } from '#features/people/providers/providers.module';
import { UsersModule } from '#features/people/users/users.module';
import { PlacesModule } from '../places/places.module';
import { FoundingRepository } from './founding.repository';
import { FoundingService } from './founding.service';

/** The root of the `create-provider` command. The server has no route that creates a provider. */
@Module({
  imports: [InvitesModule, PlacesModule, ProvidersModule, UsersModule],
  providers: [FoundingRepository, FoundingService],
})
export class FoundingModule {}
