import type { AuditSubject } from '@mendalong/shared/contracts/audit';
import { Injectable } from '@nestjs/common';
import type { SignedInUser } from '../../access/signedInUser';
import type { Queryable } from '../../database/database';

@Injectable()
export class AuditRepository {
  async append(
    db: Queryable,
    actor: SignedInUser,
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
}
