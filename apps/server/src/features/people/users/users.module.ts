import { Module } from '@nestjs/common';
import { ProvidersModule } from '../providers/providers.module';
import { ContactsService } from './contacts.service';
import { PasswordsService } from './passwords.service';
import { UsersRepository } from './users.repository';

@Module({
  imports: [ProvidersModule],
  providers: [ContactsService, PasswordsService, UsersRepository],
  exports: [ContactsService, PasswordsService, UsersRepository],
})
export class UsersModule {}
