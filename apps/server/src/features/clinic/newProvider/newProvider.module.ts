import { Module } from '@nestjs/common';
import { PeopleModule } from '#features/people/people.module';
import { ClinicModule } from '../clinic.module';
import { NewProviderService } from './newProvider.service';

/** The root of the `create-provider` command. The server has no route that creates a provider. */
@Module({
  imports: [ClinicModule, PeopleModule],
  providers: [NewProviderService],
})
export class NewProviderModule {}
