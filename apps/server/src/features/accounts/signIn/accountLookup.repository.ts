import type { Branding, Role } from '@mendalong/shared/contracts/profile';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

export interface Account {
  id: string;
  role: Role;
  /** Whichever of its e-mail address and phone number the account was found by. */
  address: string;
  isAddressProven: boolean;
  dateOfBirth: string | null;
  passwordHash: string;
  provider: Branding;
}

@Injectable()
export class AccountLookupRepository {
  /** One address may have an account at each of several providers. */
  findActive(db: Queryable, addresses: string[]): Promise<Account[]> {
    return db.rows(
      `select users.id, users.role, users.password_hash as "passwordHash", to_json(branding) as provider,
              case when users.email = any($1) then users.email else users.phone end as address,
              users.proven_addresses && $1 as "isAddressProven", users.date_of_birth as "dateOfBirth"
       from users join provider_brandings branding on branding.id = users.provider_id
       where (users.email = any($1) or users.phone = any($1))
         and users.status = 'active'
       order by branding.name`,
      [addresses]
    );
  }

  /** Keeps the password from changing until the commit. False if it has changed already. */
  holdPassword(tx: Queryable, { id, passwordHash }: Account): Promise<boolean> {
    return tx.exists('select id from users where id = $1 and password_hash = $2 for share', [
      id,
      passwordHash,
    ]);
  }
}
