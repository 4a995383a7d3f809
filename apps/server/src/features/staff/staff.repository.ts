import type { Page } from '@mendalong/shared/contracts/paging';
import type { StaffDetail, StaffRole, StaffSummary } from '@mendalong/shared/contracts/staff';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

export type StaffAccount = Omit<StaffDetail, 'invite'>;

const SUMMARY_COLUMNS = `id, name, role, status, (
  select count(*) from enrolments where assigned_staff_id = users.id and status <> 'discharged'
) as "patientCount"`;

@Injectable()
export class StaffRepository {
  async page(db: Queryable, providerId: string, offset: number): Promise<Page<StaffSummary>> {
    const rows = await db.rows<StaffSummary>(
      `select ${SUMMARY_COLUMNS} from users
       where provider_id = $1 and role in ('staff', 'admin')
       order by array_position(array['invited', 'active', 'deleted', 'deactivated'], status), name, id
       limit $2 offset $3`,
      [providerId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  find(db: Queryable, providerId: string, staffId: string): Promise<StaffAccount | undefined> {
    return db.first(
      `select ${SUMMARY_COLUMNS}, email, phone from users
       where provider_id = $1 and id = $2 and role in ('staff', 'admin')`,
      [providerId, staffId]
    );
  }

  async setRole(tx: Queryable, staffId: string, role: StaffRole): Promise<void> {
    await tx.run('update users set role = $2 where id = $1', [staffId, role]);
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
