import { Module } from '@nestjs/common';
import { ProvidersModule } from '../providers/providers.module';
import { ContactsService } from './contacts.service';
import { UsersRepository } from './users.repository';

@Module({
  imports: [ProvidersModule],
  providers: [ContactsService, UsersRepository],
  exports: [ContactsService, UsersRepository],
})
export class UsersModule {}
