import type { Branding, Role } from '@mendalong/shared/contracts/profile';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

export interface Account {
  id: string;
  role: Role;
  passwordHash: string;
  provider: Branding;
}

@Injectable()
export class AccountsRepository {
  /** One address may have an account at each of several providers. */
  findActive(db: Queryable, addresses: string[], providerId?: string): Promise<Account[]> {
    return db.rows(
      `select users.id, users.role, users.password_hash as "passwordHash", to_json(branding) as provider
       from users join provider_brandings branding on branding.id = users.provider_id
       where (users.email = any($1) or users.phone = any($1))
         and users.status = 'active'
         and ($2::uuid is null or users.provider_id = $2)
       order by branding.name`,
      [addresses, providerId]
    );
  }
}
