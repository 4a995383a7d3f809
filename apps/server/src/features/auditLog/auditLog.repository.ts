import type {
  AuditedPerson,
  AuditEntry,
  AuditSearchQuery,
  RecordVisit,
} from '@mendalong/shared/contracts/auditLog';
import type { Page } from '@mendalong/shared/contracts/paging';
import { Injectable } from '@nestjs/common';
import { STAFF } from '../../access/access';
import type { Queryable } from '../../database/database';
import { PAGE_LIMIT, toPage } from '../../database/paging';

const ENTRY_COLUMNS = `id, actor_name as "actorName", actor_role as "actorRole",
  patient_name as "patientName", action, subject, occurred_at as "occurredAt"`;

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

  async isAtProvider(db: Queryable, providerId: string, userId: string): Promise<boolean> {
    const user = await db.first('select id from users where provider_id = $1 and id = $2', [
      providerId,
      userId,
    ]);
    return user !== undefined;
  }

  async aboutPatient(db: Queryable, patientId: string, offset: number): Promise<Page<AuditEntry>> {
    const rows = await db.rows<AuditEntry>(
      // Gathered first: to sort by id, the planner might otherwise walk the whole log backwards.
      `with entries as materialized (select * from audit_entries where patient_id = $1)
       select ${ENTRY_COLUMNS} from entries order by id desc limit $2 offset $3`,
      [patientId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  async byActor(db: Queryable, actorId: string, offset: number): Promise<Page<AuditEntry>> {
    const rows = await db.rows<AuditEntry>(
      `select ${ENTRY_COLUMNS} from audit_entries
       where actor_id = $1 order by id desc limit $2 offset $3`,
      [actorId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }

  async visits(db: Queryable, patientId: string, offset: number): Promise<Page<RecordVisit>> {
    const rows = await db.rows<RecordVisit>(
      `select min(entry.id) as id, actor_name as "actorName", actor_role as "actorRole",
              (occurred_at at time zone provider.time_zone)::date as date,
              array_agg(distinct subject) as subjects
       from audit_entries entry join providers provider on provider.id = entry.provider_id
       where patient_id = $1 and actor_id is distinct from $1
       group by date, actor_id, actor_name, actor_role
       order by date desc, max(entry.id) desc limit $2 offset $3`,
      [patientId, PAGE_LIMIT, offset]
    );
    return toPage(rows, offset);
  }
}
