import type { AuditSubject } from '@mendalong/shared/contracts/audit';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../../access/signedInUser';
import type { Queryable } from '../../database/database';

@Injectable()
export class AuditRepository {
  async append(
    db: Queryable,
    actor: Actor,
    enrolmentId: string,
    action: 'read' | 'change',
    subject: AuditSubject,
    now: Date
  ): Promise<void> {
    await db.run(
      `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
       values ($1, $2, $3, $4, $5, $6)`,
      [actor.providerId, actor.id, enrolmentId, action, subject, now]
    );
  }

  async appendChanges(
    db: Queryable,
    actor: Actor,
    enrolmentIds: string[],
    subject: AuditSubject,
    now: Date
  ): Promise<void> {
    await db.run(
      `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
       select $1, $2, unnest($3::uuid[]), 'change', $4, $5`,
      [actor.providerId, actor.id, enrolmentIds, subject, now]
    );
  }

  async appendForPatient(
    db: Queryable,
    actor: Actor,
    patientId: string,
    action: 'read' | 'change',
    subject: AuditSubject,
    now: Date
  ): Promise<void> {
    await db.run(
      `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
       select $1, $2, id, $4, $5, $6 from enrolments where patient_id = $3`,
      [actor.providerId, actor.id, patientId, action, subject, now]
    );
  }

  /** Leaves out the patients whom the log already has in a list of this actor's after `since`. */
  async appendListing(
    db: Queryable,
    actor: Actor,
    enrolmentIds: string[],
    { now, since }: { now: Date; since: Date }
  ): Promise<void> {
    await db.run(
      `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
       select $1, $2, listed.id, 'read', 'worklist', $4
       from unnest($3::uuid[]) as listed (id)
       where $5 >= (
         select coalesce(max(occurred_at), '-infinity') from audit_log
         where subject = 'worklist' and actor_id = $2 and enrolment_id = listed.id
       )`,
      [actor.providerId, actor.id, enrolmentIds, now, since]
    );
  }
}
