import type { Availability, NightDuty } from '@mendalong/shared/contracts/availability';
import type { Page } from '@mendalong/shared/contracts/paging';
import type { StaffDetail, StaffSummary } from '@mendalong/shared/contracts/staff';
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
      `select ${SUMMARY_COLUMNS}, email, phone,
              exists (select from providers where id = $1 and on_call_id = $2) as "isOnCall"
       from users
       where provider_id = $1 and id = $2 and role in ('staff', 'admin')`,
      [providerId, staffId]
    );
  }

  availability(db: Queryable, staffId: string): Promise<Omit<Availability, 'outOfHours'>> {
    return db.one(
      `select staff.is_away as "isAway", staff.cover_id as "coverId",
              (select coalesce(json_agg(json_build_object(
                 'id', id, 'name', name, 'isAway', is_away, 'coverId', cover_id
               ) order by name), '[]')
               from users
               where provider_id = staff.provider_id and role in ('staff', 'admin')
                 and status = 'active' and id <> staff.id) as colleagues,
              (select report from dispatch_reports
               where user_id = staff.id and alert_id is null) as "lastTest"
       from users staff where staff.id = $1`,
      [staffId]
    );
  }

  /** Who is on duty for their patients at the next moment that is out of hours, which may be now. */
  nightDuty(db: Queryable, staffId: string, now: Date): Promise<NightDuty | undefined> {
    return db.first(
      `select closed.at = $2 as "isNow", provider.on_call_id as "onCallId",
              (select json_build_object('id', id, 'name', name)
               from staff_on_duty(closed.at) duty join users on users.id = duty.user_id
               where duty.assigned_staff_id = $1 and duty.reason <> 'stand_in') as "onDuty"
       from users staff
       join providers provider on provider.id = staff.provider_id,
       lateral (select $2::timestamptz as at union select at from openings_and_closings(provider, $2)) closed
       where staff.id = $1 and provider.on_call_id is not null
         and closed.at >= $2 and is_out_of_hours(provider, closed.at)
       order by closed.at limit 1`,
      [staffId, now]
    );
  }
}
