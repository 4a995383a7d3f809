import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

interface Namesake {
  id: string;
  /** Whether anyone has ever joined it. */
  isOpen: boolean;
}

@Injectable()
export class NewProviderRepository {
  /** Until the commit, anyone else who is creating a provider of this name waits. */
  async lockNamesake(tx: Queryable, name: string): Promise<Namesake | undefined> {
    await tx.run('select pg_advisory_xact_lock(hashtext(lower($1)))', [name]);
    return tx.first(
      `select id, exists (
                select from users where provider_id = providers.id and status <> 'invited'
              ) as "isOpen"
       from providers where lower(name) = lower($1)
       order by "isOpen" limit 1`,
      [name]
    );
  }

  /** Fails on a foreign key if the administrator has joined meanwhile. */
  async deleteUnopened(tx: Queryable, providerId: string): Promise<void> {
    await tx.run(`delete from users where provider_id = $1 and status = 'invited'`, [providerId]);
    await tx.run('delete from terms where provider_id = $1', [providerId]);
    await tx.run('delete from providers where id = $1', [providerId]);
  }
}
