import { Module } from '@nestjs/common';
import { PeopleModule } from '#features/people/people.module';
import { ClinicModule } from '../clinic.module';
import { FoundingRepository } from './founding.repository';
import { FoundingService } from './founding.service';

/** The root of the `create-provider` command. The server has no route that creates a provider. */
@Module({
  imports: [ClinicModule, PeopleModule],
  providers: [FoundingRepository, FoundingService],
})
export class FoundingModule {}
