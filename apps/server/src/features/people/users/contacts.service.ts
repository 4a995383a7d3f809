import type { Invitee } from '@mendalong/shared/contracts/invitee';
import { phoneToStore } from '@mendalong/shared/rules/phoneToStore';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { InvalidInput } from '#errors/refusal';
import { ProvidersRepository } from '../providers/providers.repository';
import type { Contact } from './users.repository';

@Injectable()
export class ContactsService {
  constructor(private readonly providers: ProvidersRepository) {}

  /** Turns a form's address fields, either of which may be empty, into their stored spelling. */
  async read(
    db: Queryable,
    providerId: string,
    typed: { email: string; phone: string }
  ): Promise<Contact> {
    const email = typed.email === '' ? null : typed.email;
    if (typed.phone === '') return { email, phone: null };
    return { email, phone: await this.readPhone(db, providerId, typed.phone) };
  }

  /** The one address that an invite goes to, in its stored spelling. */
  async readChosen(db: Queryable, providerId: string, invitee: Invitee): Promise<string> {
    if (invitee.channel === 'email') return invitee.email;
    return this.readPhone(db, providerId, invitee.phone);
  }

  async readPhone(
    db: Queryable,
    providerId: string,
    typed: string,
    field = 'phone'
  ): Promise<string> {
    const country = await this.providers.country(db, providerId);
    const phone = phoneToStore(typed, country);
    if (!phone) throw InvalidInput.at(field, 'phoneInvalid');
    return phone;
  }
}
