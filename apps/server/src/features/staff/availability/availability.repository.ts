import type { Availability } from '@mendalong/shared/contracts/availability';
import { Injectable } from '@nestjs/common';
import type { Queryable } from '#database/database';

@Injectable()
export class AvailabilityRepository {
  get(db: Queryable, staffId: string): Promise<Availability> {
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
}
