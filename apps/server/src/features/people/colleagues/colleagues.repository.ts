import type { AvailabilityRequest } from '@mendalong/shared/contracts/availability';
import type { Colleague } from '@mendalong/shared/contracts/colleagues';
import type { StaffRole } from '@mendalong/shared/contracts/staff';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class ColleaguesRepository {
  list(db: Queryable, providerId: string): Promise<Colleague[]> {
    return db.rows(
      `select id, name, is_away as "isAway" from users
       where provider_id = $1 and role in ('staff', 'admin') and status = 'active'
       order by name, id`,
      [providerId]
    );
  }

  /** False if they are not active. The lock stops them being deactivated before the commit. */
  lockActive(tx: Queryable, providerId: string, userId: string): Promise<boolean> {
    return tx.exists(
      `select id from users
       where provider_id = $1 and id = $2 and role in ('staff', 'admin') and status = 'active'
       for share`,
      [providerId, userId]
    );
  }

  async lockRoster(tx: Queryable, providerId: string): Promise<void> {
    await tx.run('select from providers where id = $1 for no key update', [providerId]);
  }

  /** Those at work come first, then the longest-serving. */
  activeAdminIds(db: Queryable, providerId: string): Promise<string[]> {
    return db.ids(
      `select id from users where provider_id = $1 and role = 'admin' and status = 'active'
       order by is_away, created_at, id`,
      [providerId]
    );
  }

  async activeCoverId(db: Queryable, staffId: string): Promise<string | undefined> {
    const cover = await db.first<{ id: string }>(
      `select cover.id from users staff join users cover on cover.id = staff.cover_id
       where staff.id = $1 and cover.status = 'active'`,
      [staffId]
    );
    return cover?.id;
  }

  async setRole(tx: Queryable, staffId: string, role: StaffRole): Promise<void> {
    await tx.run('update users set role = $2 where id = $1', [staffId, role]);
  }

  async setAvailability(
    db: Queryable,
    staffId: string,
    { isAway, coverId }: AvailabilityRequest
  ): Promise<void> {
    await db.run('update users set is_away = $2, cover_id = $3 where id = $1', [
      staffId,
      isAway,
      coverId,
    ]);
  }

  async releaseFromCover(tx: Queryable, staffId: string): Promise<void> {
    await tx.run('update users set cover_id = null where cover_id = $1', [staffId]);
  }

  /** False if they joined in the meantime. */
  async deleteInvited(tx: Queryable, staffId: string): Promise<boolean> {
    // Joining locks the invite before the account, so this does too.
    await tx.run('select from invites where user_id = $1 for update', [staffId]);
    return (
      (await tx.run(`delete from users where id = $1 and status = 'invited'`, [staffId])) === 1
    );
  }
}
