import { Injectable } from '@nestjs/common';
import type { Queryable } from '../../database/database';

@Injectable()
export class RespondersRepository {
  async enrolmentOf(db: Queryable, alertId: string): Promise<string> {
    const { id } = await db.one<{ id: string }>(
      'select enrolment_id as id from alerts where id = $1',
      [alertId]
    );
    return id;
  }

  /** The assigned member of staff; their cover while they are away; failing both, the admins. */
  async forAlert(db: Queryable, alertId: string): Promise<string[]> {
    const rows = await db.rows<{ id: string }>(
      `with assigned as (
         select staff.* from alerts alert
         join enrolments enrolment on enrolment.id = alert.enrolment_id
         join users staff on staff.id = enrolment.assigned_staff_id
         where alert.id = $1
       ), on_duty as (
         select users.id from assigned
         join users on users.id = case when assigned.is_away then assigned.cover_id else assigned.id end
         where users.status = 'active' and not users.is_away
       )
       select id from on_duty
       union all
       select admin.id from assigned
       join users admin on admin.provider_id = assigned.provider_id
       where admin.role = 'admin' and admin.status = 'active' and not exists (select from on_duty)`,
      [alertId]
    );
    return rows.map((row) => row.id);
  }
}
