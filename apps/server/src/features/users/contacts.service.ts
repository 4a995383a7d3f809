import { normalisePhone } from '@mendalong/shared/rules/phoneNumbers';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';
import { InvalidInput } from '../../errors/refusal';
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

    const { country } = await this.providers.get(db, providerId);
    const phone = normalisePhone(typed.phone, country);
    if (!phone) throw InvalidInput.at('phone', 'phoneInvalid');
    return { email, phone };
  }
}
