import type { AuditDeed, AuditSubject } from '@mendalong/shared/contracts/audit';
import { Injectable } from '@nestjs/common';
import type { Actor, Author, SignedInUser } from '#access/signedInUser';
import type { Queryable } from '#database/database';
import { isDeed, subjectOf, type Change } from './change';

@Injectable()
export class AuditRepository {
  async appendViews(
    db: Queryable,
    reader: Actor,
    enrolmentIds: string[],
    subject: AuditSubject,
    now: Date
  ): Promise<void> {
    await db.run(
      `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, occurred_at)
       select $1, $2, unnest($3::uuid[]), 'read', $4, $5`,
      [reader.providerId, reader.id, enrolmentIds, subject, now]
    );
  }

  /**
   * Skips each record for which this reader's read of this subject has been logged after `since`. A
   * person's own view is still logged after an automatic read.
   */
  async appendFirstReads(
    db: Queryable,
    reader: SignedInUser,
    enrolmentIds: string[],
    subject: AuditSubject,
    { now, since }: { now: Date; since: Date }
  ): Promise<void> {
    await db.run(
      // In the order of their ids, so that two lists at once cannot wait for each other.
      `insert into audit_log
         (provider_id, actor_id, enrolment_id, action, subject, is_automatic, occurred_at)
       select $1, $2, record.id, 'read', $4, $5, $6
       from unnest($3::uuid[]) as record (id)
       where $7 >= (
         select coalesce(max(occurred_at), '-infinity') from audit_log
         where action = 'read' and actor_id = $2 and enrolment_id = record.id and subject = $4
           and occurred_at > $7 and ($5 or is_automatic is not true)
       )
       order by record.id
       on conflict do nothing`,
      [reader.providerId, reader.id, enrolmentIds, subject, reader.isAutomatic ?? false, now, since]
    );
  }

  /** The index `audit_log_photo_viewings` drops a repeat, even one that is made at the same moment. */
  async appendPhotoViewing(
    db: Queryable,
    reader: SignedInUser,
    enrolmentId: string,
    now: Date
  ): Promise<void> {
    await db.run(
      `insert into audit_log
         (provider_id, actor_id, enrolment_id, action, subject, is_automatic, occurred_at)
       values ($1, $2, $3, 'read', 'photos', $4, $5)
       on conflict do nothing`,
      [reader.providerId, reader.id, enrolmentId, reader.isAutomatic ?? false, now]
    );
  }

  /** A null in place of an id logs an export that holds no patient's record. */
  async appendExports(
    db: Queryable,
    reader: Actor,
    enrolmentIds: (string | null)[],
    deed: AuditDeed,
    now: Date
  ): Promise<void> {
    await db.run(
      `insert into audit_log (provider_id, actor_id, enrolment_id, action, subject, deed, occurred_at)
       select $1, $2, unnest($3::uuid[]), 'read', $4, $5, $6`,
      [reader.providerId, reader.id, enrolmentIds, subjectOf(deed), deed, now]
    );
  }

  async appendChanges(
    db: Queryable,
    { id, providerId }: Author,
    enrolmentIds: string[],
    change: Change,
    now: Date
  ): Promise<void> {
    const deed = isDeed(change) ? change : null;
    await db.run(
      `insert into audit_log
         (provider_id, actor_id, is_by_operator, enrolment_id, action, subject, deed, occurred_at)
       select $1, $2, $3, unnest($4::uuid[]), 'change', $5, $6, $7`,
      [providerId, id, id === null, enrolmentIds, subjectOf(change), deed, now]
    );
  }

  enrolmentIdsOf(db: Queryable, patientId: string): Promise<string[]> {
    return db.ids('select id from enrolments where patient_id = $1', [patientId]);
  }
}
