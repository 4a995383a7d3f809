import type { Role, Units, User } from '@mendalong/shared/contracts/profile';
import { UNIT_CHOICES } from '@mendalong/shared/readings/units';
import type { Language } from '@mendalong/shared/text/language';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { violatedConstraint } from '#database/failures';
import { Refusal } from '#errors/refusal';
import { emailTaken, phoneTaken } from './users.reasons';

export interface Contact {
  email: string | null;
  phone: string | null;
}

interface NewUser extends Contact {
  providerId: string;
  role: Role;
  name: string;
  dateOfBirth: string | null;
  language: Language;
}

export interface KnownUser {
  id: string;
  role: Role;
  status: 'invited' | 'active' | 'deactivated' | 'deleted';
  name: string;
  dateOfBirth: string | null;
  hasDied: boolean;
}

const STORED_UNITS = Object.fromEntries(UNIT_CHOICES.map((row) => [row.setting, row.units[0]]));
const US_UNITS = Object.fromEntries(UNIT_CHOICES.map((row) => [row.setting, row.usUnit]));

@Injectable()
export class UsersRepository {
  async get(db: Queryable, userId: string): Promise<User> {
    const { units, ...user } = await db.one<User & { units: Units }>(
      'select id, role, name, email, phone, language, units from users where id = $1',
      [userId]
    );
    return { ...user, ...STORED_UNITS, ...units };
  }

  /** May return two accounts, if the e-mail address is one person's and the phone number another's. */
  findByContact(db: Queryable, providerId: string, contact: Contact): Promise<KnownUser[]> {
    return db.rows(
      `select id, role, status, name, date_of_birth as "dateOfBirth", has_died(id) as "hasDied"
       from users where provider_id = $1 and (email = $2 or phone = $3)`,
      [providerId, contact.email, contact.phone]
    );
  }

  /** The account has no credentials until its invite is redeemed. */
  async insertInvited(db: Queryable, user: NewUser, now: Date): Promise<string> {
    const { id } = await db
      .one<{ id: string }>(
        `insert into users (provider_id, role, name, email, phone, date_of_birth, language, created_at, units)
         select id, $2, $3, $4, $5, $6, $7, $8, case country when 'US' then $9::jsonb else '{}' end
         from providers where id = $1
         returning id`,
        [
          user.providerId,
          user.role,
          user.name,
          user.email,
          user.phone,
          user.dateOfBirth,
          user.language,
          now,
          US_UNITS,
        ]
      )
      .catch(refuseTakenContact);
    return id;
  }

  async activate(db: Queryable, userId: string, passwordHash: string): Promise<boolean> {
    const changed = await db.run(
      `update users set status = 'active', password_hash = $2 where id = $1 and status = 'invited'`,
      [userId, passwordHash]
    );
    return changed === 1;
  }

  async markAddressProven(db: Queryable, userId: string, address: string): Promise<void> {
    await db.run(
      'update users set proven_addresses = array_append(proven_addresses, $2) where id = $1',
      [userId, address]
    );
  }

  async lockStatus(tx: Queryable, userId: string): Promise<KnownUser['status']> {
    const { status } = await tx.one<Pick<KnownUser, 'status'>>(
      'select status from users where id = $1 for no key update',
      [userId]
    );
    return status;
  }

  async setStatus(tx: Queryable, userId: string, status: KnownUser['status']): Promise<void> {
    await tx.run('update users set status = $2 where id = $1', [userId, status]);
  }

  async passwordHash(db: Queryable, userId: string): Promise<string> {
    const { hash } = await db.one<{ hash: string }>(
      'select password_hash as hash from users where id = $1',
      [userId]
    );
    return hash;
  }

  async setPassword(db: Queryable, userId: string, passwordHash: string): Promise<void> {
    await db.run('update users set password_hash = $2 where id = $1', [userId, passwordHash]);
  }

  /** An address or a language that staff left out stays as it was. */
  async makePatient(
    db: Queryable,
    userId: string,
    { dateOfBirth, language }: { dateOfBirth: string; language?: Language },
    contact: Contact
  ): Promise<void> {
    await db
      .run(
        `update users
         set role = 'patient', date_of_birth = $2, email = coalesce($3, email),
             phone = coalesce($4, phone), language = coalesce($5, language)
         where id = $1`,
        [userId, dateOfBirth, contact.email, contact.phone, language]
      )
      .catch(refuseTakenContact);
  }

  async delete(tx: Queryable, userId: string): Promise<void> {
    await tx.run('delete from users where id = $1', [userId]);
  }
}

export function refuseTakenContact(error: unknown): never {
  if (violatedConstraint(error) === 'users_email_key') throw new Refusal(emailTaken);
  if (violatedConstraint(error) === 'users_phone_key') throw new Refusal(phoneTaken);
  throw error;
}
