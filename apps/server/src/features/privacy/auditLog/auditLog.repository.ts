import type { AuditedPerson, AuditSearchQuery, Visit } from '@mendalong/shared/contracts/auditLog';
import { PAGE_SIZE, type Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import { STAFF } from '#access/access';
import type { Actor } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { PAGE_LIMIT, toPage } from '#database/paging';

/** Which entries each log holds, given the id of the person whose log it is. */
const ENTRIES_OF = {
  patient: 'patient_id = $2',
  staffMember: 'actor_id = $2',
  patientsVisitors: 'patient_id = $2 and actor_id is distinct from $2',
};

@Injectable()
export class AuditLogRepository {
  async people(
    db: Queryable,
    providerId: string,
    { among, name, offset }: AuditSearchQuery
  ): Promise<Page<AuditedPerson>> {
    const rows = await db.rowsPlannedAfresh<AuditedPerson>(
      `select id, name, role, case role when 'patient' then date_of_birth end as "dateOfBirth"
       from users
       where provider_id = $1 and role = any($2)
         and search_text like '%' || replace(searchable($3), ' ', '%') || '%'
       order by name, id limit $4 offset $5`,
      [providerId, among === 'staff' ? STAFF : ['patient'], name, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  isAtProvider(db: Queryable, providerId: string, userId: string): Promise<boolean> {
    return db.exists('select id from users where provider_id = $1 and id = $2', [
      providerId,
      userId,
    ]);
  }

  /**
   * A visit is what one person did in one patient's record on one day. The newest come first. Each
   * has the id of its first entry, so it keeps its place as the log grows. `lastVisitId` is the last
   * of the previous page, or 0 for the first page.
   */
  async visits(
    db: Queryable,
    reader: Actor,
    log: keyof typeof ENTRIES_OF,
    personId: string,
    lastVisitId: number
  ): Promise<Page<Visit>> {
    const { timeZone } = await db.one<{ timeZone: string }>(
      'select time_zone as "timeZone" from providers where id = $1',
      [reader.providerId]
    );
    const rows = await db.rowsPlannedAfresh<Visit>(
      // A day at a time until the page is full, because a nurse's whole log is too long to group.
      `with entries as not materialized (select * from audit_entries where ${ENTRIES_OF[log]})
       select visit.*, day.date::date
       from generate_series(
         (select date_trunc('day', occurred_at at time zone $1) from entries
          where $3::bigint = 0 or id = $3 order by occurred_at desc limit 1),
         (select date_trunc('day', occurred_at at time zone $1) from entries
          order by occurred_at limit 1),
         '-1 day'
       ) with ordinality as day (date, place),
       lateral (
         select min(id) as id, actor_name as "actorName", actor_role as "actorRole",
                is_by_operator as "isByOperator", patient_name as "patientName",
                json_agg(activity order by id) as activities
         from (
           select min(id) as id, actor_id, actor_name, actor_role, is_by_operator, patient_id, patient_name,
                  -- Figures belong to no record, and must not pass for a purged patient's.
                  deed is not distinct from 'exportedFigures' as is_of_figures,
                  json_build_object(
                    'id', min(id), 'action', action, 'subject', subject, 'deed', deed,
                    'isAutomatic', is_automatic, 'occurredAt', max(occurred_at),
                    'times', array_agg(distinct minute order by minute)
                  ) as activity
           from entries, date_trunc('minute', occurred_at) as minute
           where occurred_at >= day.date at time zone $1
             and occurred_at < (day.date + '1 day') at time zone $1
           group by actor_id, actor_name, actor_role, is_by_operator, patient_id, patient_name,
                    action, subject, deed, is_automatic
         ) activities
         group by actor_id, actor_name, actor_role, is_by_operator, patient_id, patient_name, is_of_figures
       ) visit
       where $3 = 0 or day.place > 1 or visit.id < $3
       order by day.place, visit.id desc limit $4`,
      [timeZone, personId, lastVisitId, PAGE_LIMIT]
    );
    const items = rows.slice(0, PAGE_SIZE);
    const last = items.at(-1);
    return { items, nextOffset: last && rows.length > PAGE_SIZE ? last.id : null };
  }
}
