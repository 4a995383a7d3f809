import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class RosterRepository {
  async lock(tx: Queryable, providerId: string): Promise<void> {
    await tx.run('select from providers where id = $1 for no key update', [providerId]);
  }

  /** Those at work come first, then the longest-serving. */
  async activeAdminIds(db: Queryable, providerId: string): Promise<string[]> {
    const admins = await db.rows<{ id: string }>(
      `select id from users where provider_id = $1 and role = 'admin' and status = 'active'
       order by is_away, created_at, id`,
      [providerId]
    );
    return admins.map((admin) => admin.id);
  }

  async activeCoverId(db: Queryable, staffId: string): Promise<string | undefined> {
    const cover = await db.first<{ id: string }>(
      `select cover.id from users staff join users cover on cover.id = staff.cover_id
       where staff.id = $1 and cover.status = 'active'`,
      [staffId]
    );
    return cover?.id;
  }
}
